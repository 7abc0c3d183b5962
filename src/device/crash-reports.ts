import { captureException, init } from '@sentry/react-native';

import { withoutReaderData } from '@/utils/crash-event';

/** Returns the function that reports a fault. Without a DSN, nothing starts and nothing is sent. */
export function startCrashReports(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return () => {};
  init({
    dsn,
    beforeSend: withoutReaderData,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Events created by the native SDKs bypass `beforeSend`, and a native crash report can contain
    // strings from memory. The native SDKs therefore only queue and transmit JavaScript events.
    maxBreadcrumbs: 0,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return (error) => void captureException(error);
}
