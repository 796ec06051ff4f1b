import { captureException, init } from '@sentry/react-native';

/** Reports crashes and nothing else. Sample rates are omitted: even 0 installs their integrations. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    // Breadcrumbs would record request URLs, which contain authorization IDs.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableCaptureFailedRequests: false,
  });
}

export function reportCrash(error: unknown): void {
  captureException(error);
}
