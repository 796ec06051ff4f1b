import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { fontAssets } from '@/constants/fonts';

type SplashGateProps = PropsWithChildren<{ isReady: boolean }>;

/** Shows the splash screen until the fonts have loaded and `isReady` is true. */
export function SplashGate({ isReady, children }: SplashGateProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const canRender = isReady && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (canRender) hideSplashScreen();
  }, [canRender]);

  return canRender ? children : null;
}
