import { needTokenUser } from '../auth/tokens.js';
import { checkpoint } from '../db/dialect.js';
import { readCounters } from './cursor.js';
import { transact } from './transact.js';

/**
 * Runs `plan(trx, now)`, and then the `store(trx, wake)` that it resolves to. A plan that `isLarge` may
 * hold a seal or an op of 500 rows, so others get the thread and the database between the two. If the
 * workspace has changed by then, the plan is made again.
 */
export const runSlice = async (app, { workspaceId, email, tokenHash, rest }, plan) => {
  const locked = (work) =>
    transact(app, [email, workspaceId].filter(Boolean), async (trx, wake) => {
      // The account may have been deleted since the push arrived.
      if (tokenHash) await needTokenUser(trx, tokenHash);
      return work(trx, wake);
    });
  const planNow = (trx) => plan(trx, new Date(app.now()).toISOString());
  const readSeq = async (trx) => (await readCounters(trx, [workspaceId])).get(workspaceId)?.seq;

  let { result, waiting } = await locked(async (trx, wake) => {
    const { isLarge, store } = await planNow(trx);
    if (isLarge) return { waiting: { store, seq: await readSeq(trx) } };
    return { result: await store(trx, wake) };
  });
  if (!waiting) return result;

  await rest();
  result = await locked(async (trx, wake) => {
    const isCurrent = waiting && waiting.seq === (await readSeq(trx));
    const { store } = isCurrent ? waiting : await planNow(trx);
    // If this transaction collides with another, its next try plans afresh.
    waiting = null;
    return store(trx, wake);
  });
  await rest();
  await checkpoint(app.db);
  return result;
};
