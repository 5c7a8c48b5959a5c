import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { setApiBaseUrl } from '@/api/client';
import { QueryProvider } from '@/api/query-provider';
import { ToastHost } from '@/components/toast';
import { type Device, DeviceContext } from '@/device/device';
import { openLink } from '@/navigation/links';
import { useLanguageStore } from '@/session/language';
import { restoreSession, useSessionStore } from '@/session/session';
import { RootNavigator } from '@/shell/root-navigator';
import { FONTS } from '@/theme/fonts';
import { useColors } from '@/theme/use-colors';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  device: Device;
  apiBaseUrl: string;
}

/** Returns true once the fonts, the language and the stored session are loaded. */
function useStartup({ device, apiBaseUrl }: AppProps): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    setApiBaseUrl(apiBaseUrl);
    void Promise.allSettled([
      restoreSession(device.secureStorage),
      useLanguageStore.persist.rehydrate(),
    ]).then(() => setIsRestored(true));
    return device.subscribeToLinks(openLink);
  }, [device, apiBaseUrl]);

  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}

export function App(props: AppProps): ReactNode {
  const isReady = useStartup(props);
  const session = useSessionStore((state) => state.session);
  const { background } = useColors();
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <DeviceContext value={props.device}>
        {/* Every screen has a navy band under the status bar. */}
        <StatusBar style="light" />
        <QueryProvider key={session?.token} session={session}>
          <RootNavigator isSignedIn={session !== null} />
        </QueryProvider>
        <ToastHost />
      </DeviceContext>
    </SafeAreaProvider>
  );
}
