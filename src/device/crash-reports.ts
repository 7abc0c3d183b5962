import { captureException, init } from '@sentry/react-native';

import { withoutReaderData } from '@/utils/crash-event';

/** Returns the function that reports a fault. Without a DSN, nothing starts and nothing is sent. */
export function startCrashReports(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return () => {};
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses and touched text, and native crashes bypass `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: withoutReaderData,
  });
  return (error) => void captureException(error);
}
