import { sql } from 'kysely';
import { oneOf } from '../db/dialect.js';
import { insertMany } from '../db/rows.js';

/** The error of each op that this user has sent before, by op id; null if it was applied. */
export const readOutcomes = async (trx, userId, ops) => {
  const opIds = ops.map((op) => op.id);
  const { rows } = await sql`select "opId", "error" from "opResults"
    where "userId" = ${userId} and ${oneOf(trx, 'opId', opIds)}`.execute(trx);
  return new Map(rows.map(({ opId, error }) => [opId, JSON.parse(error)]));
};

export const storeOutcomes = async (trx, userId, ops, outcomes) => {
  const results = ops.map(({ id, workspaceId }) => {
    const error = outcomes.get(id);
    return { userId, opId: id, workspaceId, error: error && JSON.stringify(error) };
  });
  await insertMany(trx, 'opResults', results);
};
