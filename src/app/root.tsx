import '@/i18n';

import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmHost } from '@/components/ui/confirm-host';
import { ToastHost } from '@/components/ui/toast-host';
import { FONT_FILES } from '@/constants/font-files';
import { ThemeContext } from '@/hooks/use-palette';
import { ServicesContext } from '@/hooks/use-services';
import { startServices, type Services } from '@/services/compose';
import type { Device } from '@/types/device';

import { RootNavigator } from './root-navigator';
import { CrashScreen } from './screens/crash-screen';

void preventAutoHideAsync();

/** Services start once, however often the screens recover. Only a failed start is tried again. */
function createLauncher(device: Device): () => Promise<Services> {
  let starting: Promise<Services> | undefined;
  return async () => {
    starting ??= startServices(device).catch((error: unknown) => {
      starting = undefined;
      throw error;
    });
    const [services] = await Promise.all([starting, loadAsync(FONT_FILES)]);
    return services;
  };
}

function LaunchedApp({ launch }: { launch(): Promise<Services> }) {
  const [services, setServices] = useState<Services>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void launch().then(setServices, showBoundary), [launch, showBoundary]);
  useEffect(() => services && hide(), [services]);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <RootNavigator />
      <ToastHost />
      <ConfirmHost />
    </ServicesContext>
  );
}

export function Root({ device }: { device: Device }) {
  const [launch] = useState(() => createLauncher(device));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
          <StatusBar style="auto" />
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => device.reportError(error)}>
            <LaunchedApp launch={launch} />
          </ErrorBoundary>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
