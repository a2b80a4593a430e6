import { sql } from 'kysely';
import { selectRows } from '../db/rows.js';

/** The user's active member in a workspace, or null. */
export const findMember = async (db, userId, workspaceId) => {
  const members = await selectRows(db, 'members', sql`"userId" = ${userId} and "state" = 'active'`);
  return members.find((member) => member.workspaceId === workspaceId) ?? null;
};
