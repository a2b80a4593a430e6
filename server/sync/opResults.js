import { sql } from 'kysely';
import { LIMITS } from '#core';
import { oneOf, someOf } from '../db/dialect.js';
import { insertMany } from '../db/rows.js';
import { turns } from '../turns.js';

const FORGOTTEN_AT_ONCE = 500;

/** The error of each op that this user has sent before, by op id; null if it was applied. */
export const readOutcomes = async (trx, userId, ops) => {
  const opIds = ops.map((op) => op.id);
  const { rows } = await sql`select "opId", "error" from "opResults"
    where "userId" = ${userId} and ${oneOf(trx, 'opId', opIds)}`.execute(trx);
  return new Map(rows.map(({ opId, error }) => [opId, JSON.parse(error)]));
};

/** Drops a user's oldest refusals so that `count` more fit. Resolves to the last one's number. */
const makeRoomForRefusals = async (trx, userId, count) => {
  const own = sql`from "opResults" where "userId" = ${userId} and "refusalNumber" is not null`;
  const { rows } = await sql`select (select min("refusalNumber") ${own}) as "first",
    (select max("refusalNumber") ${own}) as "last"`.execute(trx);
  const [first, last] = [rows[0].first ?? 0, rows[0].last ?? 0];
  // A pile from before there was a limit goes bit by bit.
  const end = Math.min(last + count - LIMITS.storedRefusals, first + 2 * count);
  await sql`delete ${own} and "refusalNumber" <= ${end}`.execute(trx);
  return last;
};

export const storeOutcomes = async (trx, userId, ops, outcomes) => {
  const refusals = ops.filter(({ id }) => outcomes.get(id)).length;
  let number = refusals && (await makeRoomForRefusals(trx, userId, refusals));
  const results = ops.map(({ id: opId, workspaceId }) => {
    const error = outcomes.get(opId) && JSON.stringify(outcomes.get(opId));
    return { userId, opId, workspaceId, error, refusalNumber: error && ++number };
  });
  await insertMany(trx, 'opResults', results);
};

/** For a deleted account, which may have sent hundreds of thousands of ops. */
export const forgetOutcomes = async (db, userId) => {
  const some = someOf(db, 'opResults', sql`"userId" = ${userId}`, FORGOTTEN_AT_ONCE);
  const forgetSome = () => db.deleteFrom('opResults').where(some).executeTakeFirst();
  while ((await turns.longWork([userId], forgetSome)).numDeletedRows > 0);
};
