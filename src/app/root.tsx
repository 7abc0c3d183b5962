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

// Android remounts the root in the same JavaScript runtime when it recreates the activity (after a
// display size change, for example). Two service instances would overwrite each other's storage.
let servicesPromise: Promise<Services> | undefined;

async function launchApp(device: Device): Promise<Services> {
  servicesPromise ??= startServices(device).catch((error: unknown) => {
    servicesPromise = undefined;
    throw error;
  });
  const [services] = await Promise.all([servicesPromise, loadAsync(FONT_FILES)]);
  return services;
}

type RootProps = { device: Device };

function LaunchedApp({ device }: RootProps) {
  const [services, setServices] = useState<Services>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void launchApp(device).then(setServices, showBoundary), [device, showBoundary]);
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

export function Root({ device }: RootProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
          <StatusBar style="auto" />
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => device.reportError(error)}>
            <LaunchedApp device={device} />
          </ErrorBoundary>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
