import { ensure, isLinkLive, LIMITS, Refusal } from '#core';
import {
  countFailure,
  ensureAttemptsLeft,
  linkUseLimit,
  networkOf,
  subjectsOf,
  wrongLinkLimit,
} from '../auth/attempts.js';
import { readRows } from '../db/rows.js';
import { transact } from '../sync/transact.js';
import { turns } from '../turns.js';

const MAX_USES = { page: LIMITS.linkPagesPerAddress, photo: LIMITS.linkPhotosPerAddress };
const TOKEN = /^\w+$/;

const readRow = async (db, table, id) => (await readRows(db, table, 'id', [id]))[0];

/** `{link, turnover}`, or null if the token opens nothing now. */
const findLink = async ({ db, now }, token) => {
  const [link] = TOKEN.test(token) ? await readRows(db, 'links', 'token', [token]) : [];
  if (!link || !isLinkLive(link, new Date(now()).toISOString())) return null;
  const owners = [
    await readRow(db, 'workspaces', link.workspaceId),
    await readRow(db, 'properties', link.propertyId),
  ];
  if (owners.some((owner) => !owner || owner.deletedAt)) return null;
  return { link, turnover: await readRow(db, 'turnovers', link.turnoverId) };
};

const spend = async (app, limits) => {
  // Whoever is past the limit costs a read, and not the lock.
  await ensureAttemptsLeft(app.db, limits, app.now());
  await transact(app, subjectsOf(limits), async (trx) => {
    await ensureAttemptsLeft(trx, limits, app.now());
    await countFailure(trx, limits, app.now());
  });
};

/**
 * Counts a request for a link's `page` or `photo`, and runs `work({link, turnover})` in `lane`.
 * Each link has its own counts, so that neither wrong guesses nor another link's readers close it.
 */
export const useLink = async ({ server: app, params: { token }, ip }, use, lane, work) => {
  const { link } = await turns.visitors([networkOf(ip)], async () => {
    const found = await findLink(app, token);
    const limit = found && linkUseLimit(`${use}:${found.link.id}`, ip, MAX_USES[use]);
    await spend(app, [limit ?? wrongLinkLimit(ip)]);
    if (!found) throw new Refusal('not_found');
    return found;
  });
  return lane([link.id, link.workspaceId], async () => {
    // It may have been revoked during the wait.
    const found = await findLink(app, token);
    ensure(found, 'not_found');
    return work(found);
  });
};
