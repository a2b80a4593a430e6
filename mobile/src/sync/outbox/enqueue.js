import { OPS, parseOp, Refusal } from '@rental-checklist/core';
import { withoutNewDefaults } from './olderServer.js';
import { insertOps } from './table.js';

const subjectOf = (rows, { op, payload }) =>
  OPS[op].subject && rows.get(OPS[op].subject, payload.id);

const photoOf = ({ op, payload }) =>
  (op === 'photo.add' && payload.id) || (op === 'turnoverItem.complete' && payload.photoId) || null;

/**
 * Applies `drafts` (`{op, payload, workspaceId, at?, state?}`) to the local rows and adds them to
 * the Outbox, within the caller's transaction. A local refusal throws, unless `regardless` leaves
 * the decision to the server.
 */
export const enqueue = (account, sql, drafts, { regardless = false } = {}) =>
  account.overlay.extend(sql, async (run, rows) => {
    const ops = [];
    for (const draft of drafts) {
      const op = { at: account.nowIso(), ...draft, id: account.platform.newId() };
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
        photoId: photoOf(parsed),
      });
    }
    await insertOps(sql, ops);
  });

export const draftsIn = (workspaceId, pairs) =>
  pairs.map(([op, payload]) => ({ op, payload, workspaceId }));
