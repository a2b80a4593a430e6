import { FIRST_RELEASE_OPS, LIMITS, OPS } from '@rental-checklist/core';
import { followAnswers } from '../captures/recordingOp.js';
import { IN_LIST } from '../database/connection.js';
import { readMeta } from '../database/meta.js';
import { MAX_ATTEMPTS } from '../retry.js';
import { fittedTo, NEEDS_NEWER_SERVER, tooNewFor } from './olderServer.js';
import { isNews, selectOps, toWire, UNSENT } from './table.js';

// UTF-8 takes at most three bytes for each unit of a JavaScript string.
const MAX_BATCH_LENGTH = LIMITS.pushBytes / 3 - 20_000;

/** The ops to send next, in order, with the state that the reply will be judged against. */
export const readBatch = ({ db }, failures) =>
  db.read(async (sql) => {
    // Each failure halves the batch, in case it is the size that a proxy or a weak signal drops.
    const limit = Math.ceil(LIMITS.pushOps / 2 ** Math.min(failures, 9));
    if (!(await sql.first(`SELECT 1 FROM outbox WHERE state = 'waiting' LIMIT 1`))) return null;
    const meta = await readMeta(sql);
    const unsent = await selectOps(sql, `${UNSENT} ORDER BY seq`);
    const serverOps = meta.serverOps ?? FIRST_RELEASE_OPS;
    const tooNew = new Set(tooNewFor(serverOps, unsent));
    // The ops behind a photo that is not compressed yet keep their place.
    const raw = await sql.column(`SELECT id FROM captures WHERE state = 'raw'`);
    const ops = [];
    let length = 0;
    for (const op of unsent.filter((each) => !tooNew.has(each)).slice(0, limit)) {
      length += JSON.stringify(toWire(op)).length;
      if (raw.includes(op.photoId) || length > MAX_BATCH_LENGTH) break;
      ops.push(fittedTo(serverOps, op));
    }
    // Without a cursor, a restore between this push and the first pull would go unnoticed.
    return meta.cursor && ops.length > 0 ? { ops, meta } : null;
  });

export const pushRequest = (vault, { ops, meta }) => ({
  sentAt: vault.nowIso(),
  deviceId: meta.deviceId,
  since: meta.cursor ?? undefined,
  ops: ops.map(toWire),
});

const storeRefusal = async (sql, op, code) => {
  // After a restore, what an op builds on may be with another device that has yet to resend it.
  const parked =
    code !== OPS[op.op].wrongGuess &&
    (op.resent ||
      NEEDS_NEWER_SERVER.includes(code) ||
      (await sql.first(
        `SELECT 1 FROM outbox WHERE state = 'refused' AND parked AND workspaceId = ?
         AND (resent OR lastError ${IN_LIST})
         AND (turnoverId IS ? OR ? = 'not_a_member') LIMIT 1`,
        op.workspaceId,
        NEEDS_NEWER_SERVER,
        op.turnoverId,
        code,
      )));
  if (!parked && !isNews(op)) {
    await sql.run('DELETE FROM outbox WHERE id = ?', op.id);
    return;
  }
  await sql.run(
    `UPDATE outbox SET state = 'refused', lastError = ?, parked = ? WHERE id = ?`,
    code,
    parked ? 1 : 0,
    op.id,
  );
};

/** Records the server's answers, and resolves to the ops that it refused for the first time. */
export const storeResults = (vault, { ops, meta }, results) =>
  vault.rewrite(async (sql) => {
    if ((await readMeta(sql)).restores !== meta.restores) return [];
    const resultOf = new Map(results.map((result) => [result.id, result]));
    const withStatus = (status) => ops.filter((op) => resultOf.get(op.id).status === status);
    const applied = withStatus('applied');
    await sql.run(
      `UPDATE outbox SET state = 'acked', lastError = NULL, parked = 0, ackedAt = ?
       WHERE id ${IN_LIST}`,
      vault.nowIso(),
      applied.map((op) => op.id),
    );
    const refused = withStatus('rejected').map((op) => ({
      ...op,
      lastError: resultOf.get(op.id).error?.code ?? 'invalid_input',
    }));
    await followAnswers(sql, applied, refused);
    for (const op of refused) await storeRefusal(sql, op, op.lastError);
    if (refused.length > 0) await vault.overlay.rebase(sql);
    return refused.filter((op) => !op.parked && !op.resent && isNews(op));
  });

/** Counts a failed try against the whole queue, and resolves to the ops that have now failed. */
export const countPushFailure = ({ db }, code) =>
  db.write(async (sql) => {
    const ids = await sql.column(`SELECT id FROM outbox WHERE state = 'waiting'`);
    await sql.run(
      `UPDATE outbox SET attempts = attempts + 1, lastError = ?,
       state = iif(attempts + 1 >= ${MAX_ATTEMPTS}, 'failed', state) WHERE state = 'waiting'`,
      code,
    );
    return selectOps(sql, `state = 'failed' AND id ${IN_LIST}`, ids);
  });
