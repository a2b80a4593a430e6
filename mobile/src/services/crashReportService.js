import * as Sentry from '@sentry/react-native';
import { FAILED_OP, filterReport } from './crashReportFilter';
import webAppService from './webAppService';

/** Reports go out in the background. Without a DSN, or when Sentry is unreachable, they are dropped. */
const crashReportService = {
  start: () => {
    const dsn = webAppService.sentryDsn();
    if (!dsn) return;
    Sentry.init({
      dsn,
      beforeSend: filterReport,
      // Native crash reports bypass beforeSend, so nothing private may be collected at all.
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      sendClientReports: false,
    });
  },

  reportError: (error) => {
    Sentry.captureException(error);
  },

  reportFailedOp: ({ op, code, attempts }) => {
    Sentry.captureMessage(FAILED_OP, {
      level: 'warning',
      tags: { op, code, attempts },
      // Without it, the SDK would drop a different op's failure as a repeat.
      fingerprint: [op, code],
    });
  },
};

export default crashReportService;
