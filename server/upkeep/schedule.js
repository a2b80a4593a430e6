import { HOUR_MS, MINUTE_MS } from '#core';
import { isPostgres } from '../db/dialect.js';
import { noticeMendedPhotos } from '../photos/damage.js';
import { purgeExpired } from './purge.js';

const tidy = async (app) => {
  await app.photoStore.sweep(HOUR_MS);
  await purgeExpired(app);
};

const CHORES = [
  [tidy, HOUR_MS],
  [noticeMendedPhotos, MINUTE_MS],
];

/** Runs each chore at start and then at its interval, one at a time. */
export const scheduleUpkeep = (app) => {
  let running = Promise.resolve();
  const timers = [];

  const run = (chore) => {
    running = running
      .then(() => chore(app))
      .catch((err) => app.log.error({ err }, 'upkeep failed, and will be tried again'));
  };

  app.addHook('onReady', async () => {
    // With PostgreSQL, a young temporary file may be another process's upload.
    if (!isPostgres(app.db)) await app.photoStore.sweep(0);
    for (const [chore, intervalMs] of CHORES) {
      run(chore);
      timers.push(setInterval(run, intervalMs, chore).unref());
    }
  });
  app.addHook('preClose', async () => {
    timers.forEach(clearInterval);
    await running;
  });
};
