import webAppService from './webAppService';

let loading;

/** The SDK is a sixth of the app's script, so a browser fetches it only if there is a DSN. */
export const withSentry = (work) => {
  if (!webAppService.sentryDsn()) return;
  loading ??= import('./sentry');
  loading.then(work, () => {});
};
