import {captureException, init as initSentry} from '@sentry/react-native';
import type {CrashReporter} from '../crashReporter';
import {scrubErrorEvent} from './scrubErrorEvent';

/** Without a `dsn`, Sentry is not initialised and discards every report. */
export function createNativeCrashReporter(
  dsn: string | undefined,
): CrashReporter {
  if (dsn) {
    initSentry({
      dsn,
      beforeSend: (event, hint) =>
        scrubErrorEvent(event, hint.originalException),
      maxBreadcrumbs: 0,
      sendClientReports: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      // Events that the native SDKs create bypass `beforeSend`.
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
    });
  }
  return {
    reportError(error) {
      captureException(error);
    },
  };
}
