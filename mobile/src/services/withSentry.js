import * as Sentry from './sentry';

export const withSentry = (work) => void work(Sentry);
