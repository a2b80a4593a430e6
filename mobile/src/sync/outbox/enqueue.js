import { OPS, parseOp, Refusal } from '@rental-checklist/core';
import { withoutNewDefaults } from './olderServer.js';
import { insertOps } from './table.js';

const subjectOf = (rows, { op, payload }) =>
  OPS[op].subject && rows.get(OPS[op].subject, payload.id);

/**
 * Applies `given` ops (`{op, payload, workspaceId, at?, photoId?}`) to the local rows and adds them to
 * the Outbox, within the caller's transaction. A local refusal throws, unless `regardless` leaves
 * the decision to the server.
 */
export const enqueue = (vault, sql, given, { regardless = false } = {}) =>
  vault.overlay.extend(sql, async (run, rows) => {
    const ops = [];
    for (const each of given) {
      const op = { at: vault.nowIso(), ...each, id: vault.platform.newId() };
      const parsed = parseOp({ ...op, resent: Boolean(op.resent) });
      if (parsed.refusal) throw parsed.refusal;
      const before = await subjectOf(rows, parsed);
      const { error } = await run(parsed);
      if (error && !regardless) throw new Refusal(error.code, error.message);
      const row = await subjectOf(rows, parsed);
      ops.push({
        turnoverId: OPS[op.op].subject === 'turnovers' ? op.payload.id : row?.turnoverId,
        about: { creates: !before, propertyId: row?.propertyId },
        ...op,
        payload: withoutNewDefaults(parsed, before),
      });
    }
    await insertOps(sql, ops);
  });

export const opsIn = (workspaceId, pairs) =>
  pairs.map(([op, payload]) => ({ op, payload, workspaceId }));
