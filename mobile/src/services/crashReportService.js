import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { FAILED_OP, filterReport } from './crashReportFilter';
import webAppService from './webAppService';
import { withSentry } from './withSentry';

const describePhone = () => ({
  os: { name: Platform.OS, version: `${Platform.Version}` },
  device: { model: Platform.constants.Model },
});

/** Reports go out in the background. Without a DSN, or when Sentry is unreachable, they are dropped. */
const crashReportService = {
  start: () => {
    const dsn = webAppService.sentryDsn();
    if (!dsn) return;
    const options = {
      dsn,
      beforeSend: filterReport,
      // The native SDK's reports bypass beforeSend, and it has no switch that stops them all.
      enableNative: false,
      release: `rental-checklist@${Constants.expoConfig?.version}`,
      initialScope: Platform.OS === 'web' ? {} : { contexts: describePhone() },
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      sendClientReports: false,
    };
    withSentry((Sentry) => Sentry.init(options));
  },

  reportError: (error) => {
    withSentry((Sentry) => Sentry.captureException(error));
  },

  reportFailedOp: ({ op, code, attempts }) => {
    const context = {
      level: 'warning',
      tags: { op, code, attempts },
      // Without it, the SDK would drop a different op's failure as a repeat.
      fingerprint: [op, code],
    };
    withSentry((Sentry) => Sentry.captureMessage(FAILED_OP, context));
  },
};

export default crashReportService;
