import { sql } from 'kysely';
import { oneOf, selectGiven } from '../db/dialect.js';
import { insertMany } from '../db/rows.js';
import { whoSees } from './whoSees.js';

/**
 * A grant records that its holder had a row, and all that hangs on it, from one value of the
 * workspace's counter until another. Pulls read them to tell what a cleaner or inspector has gained
 * or lost. They are kept whatever the holder's role is, because roles change.
 */
const holdersOf = (table, row) => {
  const { holders, team } = whoSees(table);
  if (row && team?.(row)) return [row.workspaceId];
  return [...new Set(row && holders?.(row))].filter(Boolean);
};

/** Brings the grants in line with numbered changes. Resolves to the holders that lost one. */
export const updateGrants = async (trx, changes) => {
  const begun = [];
  const ended = [];
  for (const { table, before, after } of changes) {
    const { id: targetId, workspaceId, seq } = after;
    const [earlier, current] = [holdersOf(table, before), holdersOf(table, after)];
    for (const holderId of current.filter((id) => !earlier.includes(id))) {
      begun.push({ targetId, holderId, workspaceId, fromSeq: seq });
    }
    for (const holderId of earlier.filter((id) => !current.includes(id))) {
      ended.push({ targetId, holderId, untilSeq: seq });
    }
  }
  if (ended.length > 0) {
    await sql`update "grants" set "untilSeq" = ended."untilSeq"
      from (${selectGiven(trx, 'grants', Object.keys(ended[0]), ended)}) as ended
      where "grants"."targetId" = ended."targetId" and "grants"."holderId" = ended."holderId"
        and "grants"."untilSeq" is null`.execute(trx);
  }
  await insertMany(trx, 'grants', begun);
  return ended.map((grant) => grant.holderId);
};

export const currentHolders = async (trx, targetIds) => {
  const { rows } = await sql`select "holderId" from "grants"
    where ${oneOf(trx, 'targetId', targetIds)} and "untilSeq" is null`.execute(trx);
  return rows.map((grant) => grant.holderId);
};
