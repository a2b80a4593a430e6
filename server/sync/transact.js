import { writeLocked } from '../db/dialect.js';

/**
 * Runs `work(trx, wake)` holding `lockKeys`: workspace ids, and a user's e-mail for their account.
 * The topics given to `wake` reach waiting pulls once the work has committed.
 */
export const transact = async (app, lockKeys, work) => {
  const topics = new Set();
  const wake = (more) => more.forEach((topic) => topic && topics.add(topic));
  const result = await writeLocked(app.db, lockKeys, (trx) => work(trx, wake));
  if (topics.size > 0) await app.wakeUps.publish([...topics]);
  return result;
};
