import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { APP_VERSION } from '@/constants/appVersion';
import type { CrashReporter } from '@/services/appServices';

import { filterBreadcrumb, filterEvent, SCREEN_CATEGORY } from './crashReportFilter';

/** Starts Sentry when dsn is set. Without one, the reporter does nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: () => undefined, recordScreen: () => undefined };
  }

  Sentry.init({
    dsn,
    release: `hanasa@${APP_VERSION}`,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    // Events of the native SDKs bypass beforeSend, and their messages can quote on-screen text.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeBreadcrumb: filterBreadcrumb,
    beforeSend: filterEvent,
  });

  return {
    reportError: (error) => {
      Sentry.captureException(error, { mechanism: { type: 'react', handled: false } });
    },
    recordScreen: (routeName) =>
      Sentry.addBreadcrumb({ category: SCREEN_CATEGORY, message: routeName }),
  };
}
