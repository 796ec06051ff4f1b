import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Supplies the insets of a phone that has the window's size. A browser reports none. */
export function PhoneSafeArea({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
