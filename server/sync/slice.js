import { sql } from 'kysely';
import { applyOp, createWorkingSet, followChecklist, OPS, preloadOps, Refusal } from '#core';
import { countFailure, hasAttemptsLeft, inviteLimit } from '../auth/attempts.js';
import { listTable } from '../db/dialect.js';
import { readRows, selectRows } from '../db/rows.js';
import { sealTurnover } from '../evidence/seal.js';
import { readOutcomes, storeOutcomes } from './opResults.js';
import { storeChanges } from './storeChanges.js';
import { createTally } from './tally.js';

/** A slice is what one transaction does of a push. An ordinary turnover fits into one. */
export const SLICE = { ops: 100, effort: 250 };

// To spot a reused file, the photos from its lowest and highest turnover id are as good as all.
const readSameFiles = (trx, workspaceId, hashes) => {
  const end = (direction) => sql`select (
      select "id" from "photos"
      where "sha256" = hashes.value and "workspaceId" = ${workspaceId} and "turnoverId" is not null
      order by "turnoverId" ${direction} limit 1)
    from ${listTable(trx, hashes)} as hashes`;
  return selectRows(trx, 'photos', sql`"id" in (${end(sql`asc`)} union ${end(sql`desc`)})`);
};

const readerOf = (trx, workspaceId) => (table, field, values, only) =>
  field === 'sha256'
    ? readSameFiles(trx, workspaceId, values)
    : readRows(trx, table, field, values, only);

const applyWithinLimits = async (trx, rows, op, context) => {
  const { wrongGuess } = OPS[op.op];
  if (!wrongGuess) return applyOp(rows, op, context);
  const limits = [inviteLimit(op.payload.id)];
  const now = Date.parse(context.now);
  if (!(await hasAttemptsLeft(trx, limits, now))) {
    return { error: new Refusal('too_many_attempts').toJSON() };
  }
  const result = await applyOp(rows, op, context);
  if (result.error?.code === wrongGuess) await countFailure(trx, limits, now);
  return result;
};

const isFull = (rows) => rows.effort() >= SLICE.effort;

/**
 * Runs as many of one workspace's `ops` as make a slice. `store` stores their results with their
 * effects, and resolves to the error, or null, of each op that it got to. An op that seals comes alone.
 */
export const planOps = async (app, planTrx, ops, context) => {
  const userId = context.user.id;
  const outcomes = await readOutcomes(planTrx, userId, ops);
  const isNew = (op) => !outcomes.has(op.id);
  const tally = createTally(planTrx);
  const rows = createWorkingSet(readerOf(planTrx, ops[0].workspaceId), tally.admit);
  await preloadOps(rows, ops.filter(isNew), context);

  const [errors, fresh] = [[], []];
  for (const op of ops) {
    if (isNew(op)) {
      if (fresh.length > 0 && rows.effort() + tally.effort() >= SLICE.effort) break;
      outcomes.set(op.id, (await applyWithinLimits(planTrx, rows, op, context)).error ?? null);
      fresh.push(op);
    }
    errors.push(outcomes.get(op.id));
  }
  const sealing = fresh.find((op) => OPS[op.op].seals && !outcomes.get(op.id));
  const store = async (trx, wake) => {
    await storeChanges(trx, rows.changes(), wake);
    if (sealing) {
      await sealTurnover({ trx, signingKey: app.signingKey, turnoverId: sealing.payload.id });
    }
    await storeOutcomes(trx, userId, fresh, outcomes);
    return errors;
  };
  return { isLarge: Boolean(sealing) || isFull(rows), store };
};

/** The ids of some turnovers that have yet to get their edited checklist. */
export const readOutdatedTurnovers = async (db, workspaceId) => {
  const { rows } = await sql`select "id" from "turnovers"
    where "workspaceId" = ${workspaceId} and "checklistChanged" = 1
    limit ${sql.lit(SLICE.ops)}`.execute(db);
  return rows.map((row) => row.id);
};

/** Copies edited checklists to as many turnovers as make a slice. */
export const planFollowing = async (planTrx, workspaceId, now) => {
  const rows = createWorkingSet(readerOf(planTrx, workspaceId));
  for (const id of await readOutdatedTurnovers(planTrx, workspaceId)) {
    if (isFull(rows)) break;
    await followChecklist(rows, id, now);
  }
  return { isLarge: isFull(rows), store: (trx, wake) => storeChanges(trx, rows.changes(), wake) };
};
