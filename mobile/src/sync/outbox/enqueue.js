import { OPS, parseOp, Refusal } from '@rental-checklist/core';
import { idsIn, readAbout } from './about.js';
import { withoutNewDefaults } from './olderServer.js';
import { insertOps } from './table.js';

const subjectOf = (rows, { op, payload }) =>
  OPS[op].subject && rows.get(OPS[op].subject, payload.id);

/**
 * Applies `given` ops (`{op, payload, workspaceId, at?, photoId?}`) to the local rows and adds them to
 * the Outbox, within the caller's transaction. A local refusal throws, unless `regardless` leaves
 * the decision to the server. `about` names what the ops are about, where the rows no longer can.
 */
export const enqueue = (vault, sql, given, { regardless = false, about: known } = {}) =>
  vault.overlay.extend(sql, async (run, rows) => {
    const ops = [];
    // One time for all, so that they win or lose against another device's together.
    const at = vault.nowIso();
    for (const each of given) {
      const op = { at, ...each, id: vault.platform.newId() };
      const parsed = parseOp({ ...op, resent: Boolean(op.resent) });
      if (parsed.refusal) throw parsed.refusal;
      const before = await subjectOf(rows, parsed);
      const { error } = await run(parsed);
      if (error && !regardless) throw new Refusal(error.code, error.message);
      const row = { ...parsed.payload, ...(await subjectOf(rows, parsed)) };
      const about = op.about ?? {
        creates: !before,
        ...(await readAbout(rows.get, idsIn(OPS[op.op].subject, row), known)),
      };
      ops.push({
        turnoverId: about.turnoverId,
        about,
        ...op,
        payload: withoutNewDefaults(parsed, before),
      });
    }
    await insertOps(sql, ops);
  });

export const opsIn = (workspaceId, pairs) =>
  pairs.map(([op, payload]) => ({ op, payload, workspaceId }));
