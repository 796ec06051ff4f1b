import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { InvalidApiUrlScreen } from '@/app/InvalidApiUrlScreen';
import { parseApiUrl } from '@/lib/api/apiUrl';
import { startCrashReporting } from '@/lib/device/native/crashReporting';
import { createNativeDevice } from '@/lib/device/native/nativeDevice';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
void preventAutoHideAsync();

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);
const device = createNativeDevice();

function Root(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {apiUrl ? <App apiUrl={apiUrl} device={device} /> : <InvalidApiUrlScreen />}
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
