import { HOUR_MS, MINUTE_MS } from '#core';
import { redateTokens } from '../auth/tokens.js';
import { isPostgres } from '../db/dialect.js';
import { noticeMendedPhotos } from '../photos/damage.js';
import { noteTime, readNotedTime } from './grace.js';
import { purgeExpired } from './purge.js';

// The noted time is used in place of the clock, which may jump between the two steps.
export const eraseWhatIsDue = (app) => noteTime(app).then(() => purgeExpired(app, readNotedTime));

const CHORES = [
  [eraseWhatIsDue, HOUR_MS],
  [(app) => app.photoStore.sweep(HOUR_MS), HOUR_MS],
  [(app) => redateTokens(app.db, app.now()), HOUR_MS],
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
