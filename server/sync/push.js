import { sql } from 'kysely';
import {
  applyOp,
  createWorkingSet,
  ensure,
  followChecklist,
  LIMITS,
  OPS,
  parseOp,
  preloadOps,
  Refusal,
} from '#core';
import { addressLimit, countFailure, hasAttemptsLeft, inviteLimit } from '../auth/attempts.js';
import { newCode } from '../auth/secrets.js';
import { needTokenUser } from '../auth/tokens.js';
import { listTable, oneOf } from '../db/dialect.js';
import { insertMany, readRows, selectRows } from '../db/rows.js';
import { sealTurnover } from '../evidence/seal.js';
import { openCursor } from './cursor.js';
import { storeChanges } from './storeChanges.js';
import { transact } from './transact.js';

// One op can copy a whole checklist, so a small push may touch a quarter of a million rows.
const ROWS_IN_MEMORY = 5000;

const newInviteCode = () => newCode(8);

/** The error of each op that this user has sent before, by op id; null if it was applied. */
const readOutcomes = async (trx, userId, ops) => {
  const opIds = ops.map((op) => op.id);
  const { rows } = await sql`select "opId", "error" from "opResults"
    where "userId" = ${userId} and ${oneOf(trx, 'opId', opIds)}`.execute(trx);
  return new Map(rows.map(({ opId, error }) => [opId, JSON.parse(error)]));
};

// To spot a reused file, the photos from its lowest and highest turnover id are as good as all.
const readSameFiles = (trx, workspaceIds, hashes) => {
  const end = (direction) => sql`select (
      select "id" from "photos"
      where "sha256" = hashes.value and "workspaceId" = places.value and "turnoverId" is not null
      order by "turnoverId" ${direction} limit 1)
    from ${listTable(trx, hashes)} as hashes, ${listTable(trx, workspaceIds)} as places`;
  return selectRows(trx, 'photos', sql`"id" in (${end(sql`asc`)} union ${end(sql`desc`)})`);
};

const workspaceIdsOf = (ops) => [...new Set(ops.map((op) => op.workspaceId))];

const openRows = (trx, ops) =>
  createWorkingSet((table, field, values) =>
    field === 'sha256'
      ? readSameFiles(trx, workspaceIdsOf(ops), values)
      : readRows(trx, table, field, values),
  );

// A seal is made from stored rows, so an op that seals ends its batch.
const splitAfterSeals = (ops) => {
  const batches = [[]];
  for (const op of ops) {
    batches.at(-1).push(op);
    if (OPS[op.op].seals) batches.push([]);
  }
  return batches.filter((batch) => batch.length > 0);
};

const applyWithinLimits = async (trx, rows, op, context) => {
  const { wrongGuess } = OPS[op.op];
  if (!wrongGuess) return applyOp(rows, op, context);
  const limits = [inviteLimit(op.payload.id), addressLimit(context.ip)];
  const now = Date.parse(context.now);
  if (!(await hasAttemptsLeft(trx, limits, now))) {
    return { error: new Refusal('too_many_attempts').toJSON() };
  }
  const result = await applyOp(rows, op, context);
  if (result.error?.code === wrongGuess) await countFailure(trx, limits, now);
  return result;
};

const followChecklists = async (trx, wake, ops, now) => {
  const { rows: marked } = await sql`select "id" from "turnovers"
    where ${oneOf(trx, 'workspaceId', workspaceIdsOf(ops))} and "checklistChanged" = 1`.execute(
    trx,
  );
  for (const { id } of marked) {
    const rows = openRows(trx, ops);
    await followChecklist(rows, id, now);
    await storeChanges(trx, rows.changes(), wake);
  }
};

const applyNewOps = async (app, trx, wake, ops, context) => {
  const userId = context.user.id;
  const outcomes = await readOutcomes(trx, userId, ops);
  const fresh = ops.filter(({ id }) => !outcomes.has(id) && outcomes.set(id, null));

  for (const batch of splitAfterSeals(fresh)) {
    const left = [...batch];
    while (left.length > 0) {
      const rows = openRows(trx, batch);
      await preloadOps(rows, left, context);
      do {
        const op = left.shift();
        outcomes.set(op.id, (await applyWithinLimits(trx, rows, op, context)).error ?? null);
      } while (left.length > 0 && rows.size() < ROWS_IN_MEMORY);
      await storeChanges(trx, rows.changes(), wake);
    }
    const last = batch.at(-1);
    if (OPS[last.op].seals && !outcomes.get(last.id)) {
      await sealTurnover({ trx, signingKey: app.signingKey, turnoverId: last.payload.id });
    }
  }

  await followChecklists(trx, wake, ops, context.now);

  const results = fresh.map(({ id, workspaceId }) => {
    const error = outcomes.get(id);
    return { userId, opId: id, workspaceId, error: error && JSON.stringify(error) };
  });
  await insertMany(trx, 'opResults', results);
  return outcomes;
};

/** Applies a push in one transaction, so that each op's effect and result commit together. */
export const answerPush = async (app, { user, tokenHash, ip, body }) => {
  ensure(body.ops.length <= LIMITS.pushOps, 'too_many_ops');
  const clockErrorMs = Date.parse(body.sentAt) - app.now();
  const ops = body.ops.map(parseOp);
  const wellFormed = ops.filter((op) => !op.refusal);

  return transact(app, [user.email, ...workspaceIdsOf(wellFormed)], async (trx, wake) => {
    // The account may have been deleted while the body was on its way.
    await needTokenUser(trx, tokenHash);
    if (body.since && (await openCursor(trx, user.id, body.since)).restored) {
      return { results: [], restored: true };
    }
    const outcomes = await applyNewOps(app, trx, wake, wellFormed, {
      user,
      ip,
      now: new Date(app.now()).toISOString(),
      deviceId: body.deviceId ?? tokenHash.slice(0, 12),
      clockErrorMs,
      onServer: true,
      newInviteCode,
    });
    const results = ops.map((op, index) => {
      const id = op.id && body.ops[index].id;
      const error = op.refusal?.toJSON() ?? outcomes.get(op.id);
      return error ? { id, status: 'rejected', error } : { id, status: 'applied' };
    });
    return { results };
  });
};
