import { sql } from 'kysely';
import { lock } from '../db/dialect.js';
import { selectRows } from '../db/rows.js';

/** The user's active member in a workspace, or null. */
export const findMember = async (db, userId, workspaceId) => {
  const members = await selectRows(db, 'members', sql`"userId" = ${userId} and "state" = 'active'`);
  return members.find((member) => member.workspaceId === workspaceId) ?? null;
};

export const workspaceIdsOf = (members) => members.map((member) => member.workspaceId);

/** The members that meet `condition`, as they are once their workspaces are locked. */
export const lockMembers = async (trx, condition) => {
  await lock(trx, workspaceIdsOf(await selectRows(trx, 'members', condition)));
  return selectRows(trx, 'members', condition);
};

/** A change for `storeChanges`. */
export const memberChange = (before, fields) => ({
  table: 'members',
  before,
  after: { ...before, ...fields },
});
