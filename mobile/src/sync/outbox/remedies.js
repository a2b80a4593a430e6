import { followResend, RECORDING } from '../captures/recordingOp.js';
import { discardPhoto, retryUpload } from '../captures/remedies.js';
import { IN_LIST } from '../database/connection.js';
import { withDependants } from './dependants.js';
import { enqueue } from './enqueue.js';
import { selectOps, UNSENT } from './table.js';

// The server keeps a refusal under its op id, so a second try needs a new one.
const requeue = async (vault, sql, ops) => {
  await sql.run(
    `DELETE FROM outbox WHERE id ${IN_LIST}`,
    ops.map((op) => op.id),
  );
  await followResend(sql, ops);
  await enqueue(
    vault,
    sql,
    ops.map((op) => ({ ...op, state: 'waiting' })),
    { regardless: true },
  );
  await vault.overlay.rebase(sql);
};

/** `id` is an entry's: an op's id or a photo's. */
export const retryEntry = (vault, id) =>
  vault.rewrite(async (sql) => {
    const [op] = await selectOps(sql, `${RECORDING} OR id = ?`, id, id);
    if (['acked', 'settled'].includes(op?.state)) await retryUpload(sql, id);
    const refused = await selectOps(sql, `state = 'refused' ORDER BY seq`);
    await requeue(
      vault,
      sql,
      withDependants(refused, (each) => each.id === op?.id),
    );
  });

export const discardEntry = async (vault, id) => {
  await discardPhoto(vault, id);
  await vault.rewrite(async (sql) => {
    await sql.run(`DELETE FROM outbox WHERE id = ? AND (${UNSENT} OR state = 'refused')`, id);
    await vault.overlay.rebase(sql);
  });
};
