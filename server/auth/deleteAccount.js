import { sql } from 'kysely';
import { ANONYMOUS_MEMBER, can, ensure, isHost } from '#core';
import { flushDeleted, oneOf } from '../db/dialect.js';
import { readRows } from '../db/rows.js';
import { revokeLinks } from '../links/revoke.js';
import { forgetOutcomes } from '../sync/opResults.js';
import { storeChanges } from '../sync/storeChanges.js';
import { withPassword } from './guesses.js';
import { renewInviteCodes } from './invites.js';
import { lockMembers, memberChange, workspaceIdsOf } from './membership.js';

const eraseUser = async (trx, user, wake, now) => {
  const members = await lockMembers(trx, sql`"userId" = ${user.id} or "email" = ${user.email}`);
  const ownedIds = workspaceIdsOf(members.filter((member) => can(member, 'own')));
  const owned = await readRows(trx, 'workspaces', 'id', ownedIds);
  ensure(!owned.some((workspace) => !workspace.deletedAt), 'owns_workspace');

  const anonymous = { ...ANONYMOUS_MEMBER, fieldClocks: {} };
  await storeChanges(
    trx,
    members.map((member) => memberChange(member, anonymous)),
    wake,
  );
  const hosted = oneOf(trx, 'workspaceId', workspaceIdsOf(members.filter(isHost)));
  await renewInviteCodes(trx, wake, hosted, 'host_left');
  const madeByUser = oneOf(
    trx,
    'createdBy',
    members.map(({ id }) => id),
  );
  await revokeLinks(trx, wake, madeByUser, 'host_left', now);
  for (const table of ['tokens', 'resetCodes', 'knownSources']) {
    await trx.deleteFrom(table).where('userId', '=', user.id).execute();
  }
  await trx.deleteFrom('users').where('id', '=', user.id).execute();
  wake([user.email]);
  return true;
};

export const deleteAccount = async (app, request) => {
  await withPassword(app, request, (trx, user, wake) => eraseUser(trx, user, wake, app.now()));
  await forgetOutcomes(app.db, request.user.id);
  await flushDeleted(app.db);
  return {};
};
