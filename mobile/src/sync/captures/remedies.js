import { selectOps } from '../outbox/table.js';
import { RECORDING } from './recordingOp.js';
import { getCapture, moveCaptures } from './table.js';
import { reportLost } from './upload.js';

export const retryUpload = (sql, id) => moveCaptures(sql, [id], 'recorded');

/** Does nothing to a photo that the server has, or that is not `onlyIf` that state. */
export const discardPhoto = async (vault, id, onlyIf) => {
  const discarded = await vault.rewrite(async (sql) => {
    const capture = await getCapture(sql, id);
    if (onlyIf && capture?.state !== onlyIf) return null;
    if (!(await moveCaptures(sql, [id], 'discarded'))) return null;
    const [op] = await selectOps(sql, `${RECORDING} AND state != 'refused'`, id);
    await sql.run(`DELETE FROM outbox WHERE photoId = ? AND state NOT IN ('acked', 'settled')`, id);
    // The server may hold its hash, and must not wait for its bytes.
    if (op && capture.state !== 'lost') await reportLost(vault, sql, capture);
    await vault.overlay.rebase(sql);
    return capture;
  });
  if (discarded) await vault.files.remove([discarded.fileName]);
};
