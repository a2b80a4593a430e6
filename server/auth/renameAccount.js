import { sql } from 'kysely';
import { storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';
import { lockMembers, memberChange } from './membership.js';

export const renameAccount = (app, { user, body: { displayName } }) =>
  transact(app, [user.email], async (trx, wake) => {
    const members = await lockMembers(trx, sql`"userId" = ${user.id} and "state" = 'active'`);
    const changes = members.map((member) => memberChange(member, { displayName }));
    await storeChanges(trx, changes, wake);
    await trx.updateTable('users').set({ displayName }).where('id', '=', user.id).execute();
    return { user: { ...user, displayName } };
  });
