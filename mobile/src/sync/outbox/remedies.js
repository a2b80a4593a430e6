import { OPS } from '@rental-checklist/core';
import { followResend, RECORDING } from '../captures/recordingOp.js';
import { discardPhoto, retryUpload } from '../captures/remedies.js';
import { IN_LIST } from '../database/connection.js';
import { withDependants } from './dependants.js';
import { enqueue } from './enqueue.js';
import { selectOps, UNSENT } from './table.js';

const isReplaced = async (sql, { op, payload, seq }) => {
  const { sets } = OPS[op];
  const later = `seq > ? AND state != 'refused' AND payload->>'id' = ?`;
  return (
    sets &&
    (await selectOps(sql, later, seq, payload.id)).some((other) => OPS[other.op].sets === sets)
  );
};

// The server keeps a refusal under its op id, so a second try needs a new one.
const requeue = async (vault, sql, ops) => {
  const again = [];
  for (const op of ops) if (!(await isReplaced(sql, op))) again.push({ ...op, state: 'waiting' });
  await sql.run(
    `DELETE FROM outbox WHERE id ${IN_LIST}`,
    ops.map((op) => op.id),
  );
  await followResend(sql, again);
  await enqueue(vault, sql, again, { regardless: true });
  await vault.overlay.rebase(sql);
};

/** `ids` are entries': those of ops or photos. They go in the order in which they were made. */
export const retryEntries = (vault, ids) =>
  vault.rewrite(async (sql) => {
    const opIds = [];
    for (const id of ids) {
      const [op] = await selectOps(sql, `${RECORDING} OR id = ?`, id, id);
      if (['acked', 'settled'].includes(op?.state)) await retryUpload(sql, id);
      opIds.push(op?.id);
    }
    const refused = await selectOps(sql, `state = 'refused' ORDER BY seq`);
    await requeue(
      vault,
      sql,
      withDependants(refused, (op) => opIds.includes(op.id)),
    );
  });

export const discardEntry = async (vault, id) => {
  await discardPhoto(vault, id);
  await vault.rewrite(async (sql) => {
    await sql.run(`DELETE FROM outbox WHERE id = ? AND (${UNSENT} OR state = 'refused')`, id);
    await vault.overlay.rebase(sql);
  });
};
