import { isDeviceFull } from '../../utils/syncError.js';
import { withRoom } from '../photos/cache.js';
import { photoFileName } from '../photos/fileNames.js';
import { RECORDING } from './recordingOp.js';
import { countAttempt, moveCaptures, selectCaptures } from './table.js';

const DECODE_ATTEMPTS = 3;

const giveUp = (vault, { id }, state, lastError) =>
  vault.rewrite(async (sql) => {
    await moveCaptures(sql, [id], state, { lastError });
    await sql.run(`UPDATE outbox SET state = 'refused' WHERE ${RECORDING}`, id);
    await vault.overlay.rebase(sql);
  });

const compress = async (vault, capture) => {
  const { db, files, platform } = vault;
  const { id } = capture;
  const uri = await files.uriOf(capture.fileName);
  if (!uri) return giveUp(vault, capture, 'lost', 'file_gone');
  // The file of a gallery pick must not claim the time of the pick.
  const capturedAt = capture.source === 'camera' ? capture.capturedAt : null;
  const { bytes, width, height } = await platform.prepareImage(uri, capturedAt);
  const [fileName, sha256] = [photoFileName(id), await platform.sha256(bytes)];
  await withRoom(vault, () => files.write(fileName, bytes));
  await db.write(async (sql) => {
    const found = { sha256, width, height };
    await sql.run(
      `UPDATE outbox SET payload = json_patch(payload, ?) WHERE ${RECORDING}`,
      found,
      id,
    );
    await sql.run('UPDATE photos SET data = json_patch(data, ?) WHERE id = ?', found, id);
    await moveCaptures(sql, [id], 'ready', { fileName, sha256, bytes: bytes.length });
  });
  vault.photoChanges.emit([id]);
  // If this fails, the next launch clears it away.
  await files.remove([capture.fileName]).catch(() => {});
};

const noteFault = async (vault, capture, error) => {
  // A full disk passes. A shot that cannot be decoded must not hold up the ops behind it.
  const [code, tries] = isDeviceFull(error) ? ['device_full', 0] : ['photo_unreadable', 1];
  if (capture.attempts + tries >= DECODE_ATTEMPTS) return giveUp(vault, capture, 'refused', code);
  await vault.db.write((sql) => countAttempt(sql, capture, code, tries));
  throw error;
};

/** Compresses the oldest raw shot. Resolves to false if there is none. */
export const compressNextShot = (vault) =>
  vault.oneDecodeAtATime(async () => {
    const [capture] = await vault.db.read((sql) => selectCaptures(sql, `state = 'raw' LIMIT 1`));
    if (capture) await compress(vault, capture).catch((error) => noteFault(vault, capture, error));
    return Boolean(capture);
  });
