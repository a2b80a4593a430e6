import { IN_LIST } from '../database/connection.js';
import { isDraftName, isRawName } from '../photos/fileNames.js';
import { reportLost } from '../photos/upload.js';
import { withDependants } from './dependants.js';
import { enqueue } from './enqueue.js';
import { selectOps, selectPhotoOp } from './table.js';

const uploadOf = (sql, photoId) => sql.first('SELECT * FROM uploads WHERE photoId = ?', photoId);

const withRefusedDependants = async (sql, { id, seq }) =>
  withDependants(
    await selectOps(sql, `state = 'refused' AND seq >= ? ORDER BY seq`, seq),
    (op) => op.id === id,
  );

// The server keeps a refusal under its op id, so a second try needs a new one.
const requeue = async (account, sql, ops) => {
  const ids = ops.map((op) => op.id);
  await sql.run(`DELETE FROM outbox WHERE id ${IN_LIST}`, ids);
  const drafts = [];
  for (const { op, payload, workspaceId, at, turnoverId, photoId, resent } of ops) {
    const upload = op === 'photo.add' && (await uploadOf(sql, photoId));
    if (upload) await sql.run(`UPDATE uploads SET state = 'local' WHERE photoId = ?`, photoId);
    const state = upload && isRawName(upload.fileName) ? 'held' : 'waiting';
    drafts.push({ op, payload, workspaceId, at, turnoverId, resent, state });
  }
  await enqueue(account, sql, drafts, { regardless: true });
  await account.overlay.rebase(sql);
};

/** `id` is an entry's: an op's id or a photo's. */
export const retryEntry = (account, id) =>
  account.rewrite(async (sql) => {
    const op = (await selectPhotoOp(sql, id)) ?? (await selectOps(sql, 'id = ?', id))[0];
    if (op?.state === 'refused') return requeue(account, sql, await withRefusedDependants(sql, op));
    await sql.run(
      `UPDATE uploads SET state = 'waiting', attempts = 0
       WHERE photoId = ? AND state IN ('refused', 'file_gone')`,
      id,
    );
  });

const discardPhoto = async (account, { photoId, fileName }) => {
  // A shot that outlived its row would be sent after the next launch; a draft only shows again.
  if (isRawName(fileName) && !isDraftName(fileName)) await account.files.remove([fileName]);
  const discarded = await account.rewrite(async (sql) => {
    const { state } = (await uploadOf(sql, photoId)) ?? {};
    if (!state || state === 'uploaded') return false;
    const op = await selectPhotoOp(sql, photoId);
    await sql.run('DELETE FROM uploads WHERE photoId = ?', photoId);
    await sql.run(
      `DELETE FROM outbox WHERE photoId = ? AND state NOT IN ('acked', 'settled')`,
      photoId,
    );
    // The server may hold its record, and must not wait for its bytes.
    const mayBeRecorded = !['refused', 'unsaved'].includes(op.state);
    if (mayBeRecorded && state !== 'file_gone') await reportLost(account, sql, op);
    await account.overlay.rebase(sql);
    return true;
  });
  if (discarded) await account.files.remove([fileName]);
};

export const discardEntry = async (account, id) => {
  const upload = await account.db.read((sql) => uploadOf(sql, id));
  if (upload) return discardPhoto(account, upload);
  await account.rewrite(async (sql) => {
    await sql.run(`DELETE FROM outbox WHERE id = ? AND state IN ('refused', 'failed')`, id);
    await account.overlay.rebase(sql);
  });
};
