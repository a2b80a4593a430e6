import { sql } from 'kysely';
import { ANONYMOUS_MEMBER, can, ensure } from '#core';
import { flushDeleted, lock } from '../db/dialect.js';
import { readRows, selectRows } from '../db/rows.js';
import { storeChanges } from '../sync/storeChanges.js';
import { withPassword } from './accounts.js';
import { forgetFailures, passwordLimit, resetLimit } from './attempts.js';

const membersOf = (trx, { id, email }) =>
  selectRows(trx, 'members', sql`"userId" = ${id} or "email" = ${email}`);

const workspaceIdsOf = (members) => members.map((member) => member.workspaceId);

const eraseUser = async (trx, user, wake) => {
  await lock(trx, workspaceIdsOf(await membersOf(trx, user)));
  const members = await membersOf(trx, user);
  const ownedIds = workspaceIdsOf(members.filter((member) => can(member, 'own')));
  const owned = await readRows(trx, 'workspaces', 'id', ownedIds);
  ensure(!owned.some((workspace) => !workspace.deletedAt), 'owns_workspace');

  const changes = members.map((before) => ({
    table: 'members',
    before,
    after: { ...before, ...ANONYMOUS_MEMBER, fieldClocks: {} },
  }));
  await storeChanges(trx, changes, wake);
  for (const table of ['tokens', 'resetCodes', 'opResults']) {
    await trx.deleteFrom(table).where('userId', '=', user.id).execute();
  }
  await forgetFailures(trx, [passwordLimit(user.email), resetLimit(user.email)]);
  await trx.deleteFrom('users').where('id', '=', user.id).execute();
  wake([user.email]);
  return true;
};

export const deleteAccount = async (app, { body: { password }, ip, user: { email } }) => {
  await withPassword(app, { email, password, ip, refusal: 'wrong_password' }, eraseUser);
  await flushDeleted(app.db);
  return {};
};
