import { parseOp, Refusal } from '@rental-checklist/core';
import { insertOps } from './table.js';

const turnoverOf = async (rows, { op, payload }) => {
  const parentOf = async (table, id) => (await rows.get(table, id))?.turnoverId ?? null;
  if (op.startsWith('turnover.')) return payload.id;
  if (op.startsWith('turnoverItem.')) return parentOf('turnoverItems', payload.id);
  if (op.startsWith('issue.')) return parentOf('issues', payload.id);
  return op.startsWith('photo.') ? parentOf('photos', payload.id) : null;
};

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
      const { error } = await run(parsed);
      if (error && !regardless) throw new Refusal(error.code, error.message);
      const turnoverId = op.turnoverId ?? (await turnoverOf(rows, parsed));
      ops.push({ ...op, payload: parsed.payload, turnoverId, photoId: photoOf(parsed) });
    }
    await insertOps(sql, ops);
  });

export const draftsIn = (workspaceId, pairs) =>
  pairs.map(([op, payload]) => ({ op, payload, workspaceId }));
