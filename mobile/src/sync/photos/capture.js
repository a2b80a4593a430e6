import { fields, parseInput } from '@rental-checklist/core';
import { readMeta } from '../database/meta.js';
import { getRow } from '../database/rows.js';
import { isDeviceFull } from '../../utils/syncError.js';
import { enqueue } from '../outbox/enqueue.js';
import { selectOps } from '../outbox/table.js';
import { withRoom } from './cache.js';
import { parseShotName, photoFileName, shotFileName } from './fileNames.js';
import { addUpload, heldPhotoOp } from './rawShot.js';

const DECODE_ATTEMPTS = 3;

// The ops take their place in the Outbox at once, so that what the user does next comes after them.
export const recordShot = (account, fileName, { recovered = false } = {}) =>
  account.db.write(async (sql) => {
    const { photoId, workspaceId, turnoverItemId, round, capturedAt } = parseShotName(fileName);
    const { clockErrorMs } = await readMeta(sql);
    const drafts = [heldPhotoOp({ id: photoId, capturedAt, turnoverItemId, round, clockErrorMs })];
    // A recovered shot must not undo what the cleaner has done since.
    if (!recovered || (await getRow(sql, 'turnoverItems', turnoverItemId))?.status === 'pending') {
      drafts.push({ op: 'turnoverItem.complete', payload: { id: turnoverItemId, photoId, round } });
    }
    const placed = drafts.map((draft) => ({ ...draft, workspaceId, at: capturedAt }));
    await enqueue(account, sql, placed, { regardless: true });
    await addUpload(sql, photoId, fileName);
  });

/** The shutter's path: one file move and one transaction. Resolves to the photo's id. */
export const capturePhoto = (account, chosenWorkspaceId, { uri, capturedAt, target }) =>
  account.inUserOrder(async () => {
    const photoId = account.platform.newId();
    const turnoverItemId = parseInput(fields.id, target.turnoverItemId);
    const item = await account.db.read((sql) => getRow(sql, 'turnoverItems', turnoverItemId));
    const fileName = shotFileName({
      photoId,
      workspaceId: item?.workspaceId ?? parseInput(fields.id, chosenWorkspaceId),
      turnoverItemId,
      round: parseInput(fields.round, target.round),
      capturedAt: parseInput(fields.time, capturedAt),
    });
    await withRoom(account, () => account.files.adopt(fileName, uri));
    await withRoom(account, () => recordShot(account, fileName));
    return photoId;
  });

const giveUpOnShot = (account, { id, photoId }, code) =>
  account.rewrite(async (sql) => {
    await sql.run(`UPDATE outbox SET state = 'refused', lastError = ? WHERE id = ?`, code, id);
    if (code === 'file_gone') {
      await sql.run(
        'UPDATE uploads SET state = ?, lastError = ? WHERE photoId = ?',
        code,
        code,
        photoId,
      );
    }
    await account.overlay.rebase(sql);
  });

const compress = async (account, op, shotName) => {
  const { db, files, platform } = account;
  const uri = await files.uriOf(shotName);
  if (!uri) return giveUpOnShot(account, op, 'file_gone');
  const { bytes, width, height } = await platform.prepareImage(uri, op.payload.capturedAt);
  const measured = { sha256: await platform.sha256(bytes), width, height };
  const fileName = photoFileName(op.photoId);
  await withRoom(account, () => files.write(fileName, bytes));
  await db.write(async (sql) => {
    await sql.run(
      `UPDATE outbox SET state = 'waiting', attempts = 0, lastError = NULL,
       payload = json_patch(payload, ?) WHERE id = ?`,
      measured,
      op.id,
    );
    await sql.run(
      'UPDATE photos SET data = json_patch(data, ?) WHERE id = ?',
      measured,
      op.photoId,
    );
    await sql.run(
      'UPDATE uploads SET fileName = ?, bytes = ? WHERE photoId = ?',
      fileName,
      bytes.length,
      op.photoId,
    );
  });
  account.photoChanges.emit([op.photoId]);
  // If this fails, the next launch clears it away.
  await files.remove([shotName]).catch(() => {});
};

const noteCompressionFault = async (account, op, error) => {
  // A full disk passes. A shot that cannot be decoded must not hold up the ops behind it.
  const [code, tries] = isDeviceFull(error) ? ['device_full', 0] : ['photo_unreadable', 1];
  if (op.attempts + tries >= DECODE_ATTEMPTS) return giveUpOnShot(account, op, code);
  await account.db.write((sql) =>
    sql.run(
      'UPDATE outbox SET attempts = attempts + ?, lastError = ? WHERE id = ?',
      tries,
      code,
      op.id,
    ),
  );
  throw error;
};

/** Compresses the oldest raw shot. Resolves to false if there is none. */
export const compressNextShot = (account) =>
  account.oneDecodeAtATime(async () => {
    const shot = await account.db.read(async (sql) => {
      const [op] = await selectOps(sql, `state = 'held' ORDER BY seq LIMIT 1`);
      const upload = 'SELECT fileName FROM uploads WHERE photoId = ?';
      return op && { op, ...(await sql.first(upload, op.photoId)) };
    });
    if (!shot) return false;
    await compress(account, shot.op, shot.fileName).catch((error) =>
      noteCompressionFault(account, shot.op, error),
    );
    return true;
  });
