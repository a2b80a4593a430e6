import { sql } from 'kysely';
import { markRestored, readCursorKey, takeRestoreMark } from '../db/restoreMark.js';
import { revokeLinks } from '../links/revoke.js';
import { transact } from '../sync/transact.js';
import { forgetNotedTime } from '../upkeep/grace.js';
import { renewInviteCodes } from './invites.js';

const renewIfMarked = async (app, trx, wake) => {
  if (!(await takeRestoreMark(trx))) return;
  await forgetNotedTime(trx);
  // Any of these codes and links may have been used or withdrawn since the backup.
  await renewInviteCodes(trx, wake, sql`true`, 'restore');
  await revokeLinks(trx, wake, sql`true`, 'restore', app.now());
};

/** At start: the part of a restore that needs today's schema. */
export const finishRestore = (app) =>
  transact(app, ['restore'], (trx, wake) => renewIfMarked(app, trx, wake));

/**
 * A cursor signed with `key` was ahead of the data, which must have been put back from a disk
 * snapshot or a dump. The key changes with this, so that it happens once.
 */
export const adoptRestore = (app, key) =>
  transact(app, ['restore'], async (trx, wake) => {
    if ((await readCursorKey(trx)) !== key) return;
    app.log.warn('the data is older than a device has seen, so everyone must sign in again');
    const users = await trx.selectFrom('users').select('email').execute();
    wake(users.map(({ email }) => email));
    await markRestored(trx);
    await renewIfMarked(app, trx, wake);
  });
