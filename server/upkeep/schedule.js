import { HOUR_MS } from '#core';
import { isPostgres } from '../db/dialect.js';
import { purgeExpired } from './purge.js';

/** Purges and tidies at start, and every hour after. */
export const scheduleUpkeep = (app) => {
  let running = Promise.resolve();
  let timer;

  const run = () => {
    running = running
      .then(() => app.photoStore.sweep(HOUR_MS))
      .then(() => purgeExpired(app))
      .catch((err) => app.log.error({ err }, 'upkeep failed, and will be tried again'));
  };

  app.addHook('onReady', async () => {
    // With PostgreSQL, a young temporary file may be another process's upload.
    if (!isPostgres(app.db)) await app.photoStore.sweep(0);
    run();
    timer = setInterval(run, HOUR_MS).unref();
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
};
