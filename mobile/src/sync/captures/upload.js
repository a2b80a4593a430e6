import { codeOf } from '../../utils/syncError.js';
import { IN_LIST } from '../database/connection.js';
import { readMeta } from '../database/meta.js';
import { getRow } from '../database/rows.js';
import { enqueue, opsIn } from '../outbox/enqueue.js';
import { MAX_ATTEMPTS } from '../retry.js';
import { countAttempt, getCapture, moveCaptures, selectCaptures } from './table.js';

// What the server says of bytes that were cut short on the way, and of a damaged file alike.
const BAD_BYTES = ['photo_mismatch', 'not_jpeg', 'invalid_input', 'malformed_request'];

/**
 * The next photo whose bytes the server waits for, leaving out those in `busyIds`. Among those that
 * have had the fewest turns, an issue's go first, and then the oldest.
 */
export const readNextUpload = ({ db }, busyIds, turnsTaken) =>
  db.read(async (sql) => {
    const { restores, historyLoaded } = await readMeta(sql);
    // After a restore, the pull tells which photos the backup already had.
    const [upload] = await selectCaptures(
      sql,
      `state = 'recorded' AND attempts < ${MAX_ATTEMPTS} AND id NOT ${IN_LIST}
       AND (? OR NOT sentBefore)
       ORDER BY (SELECT total(value) FROM json_each(?) WHERE key = captures.id),
         purpose != 'issue', rowid LIMIT 1`,
      busyIds,
      Number(historyLoaded),
      turnsTaken,
    );
    return upload && { ...upload, restores };
  });

// An answer from before a restore says nothing about the server as it is now.
const conclude = (vault, { id, restores }, work) =>
  vault.db.write(async (sql) => {
    if ((await readMeta(sql)).restores === restores) await work(sql);
    return getCapture(sql, id);
  });

export const markDelivered = ({ db }, uploads) =>
  db.write(async (sql) => {
    const { restores } = await readMeta(sql);
    const ids = uploads.filter((upload) => upload.restores === restores).map(({ id }) => id);
    await moveCaptures(sql, ids, 'delivered', { sentBefore: 1 });
  });

export const reportLost = (vault, sql, { id, workspaceId }) =>
  enqueue(vault, sql, opsIn(workspaceId, [['photo.reportLost', { id }]]), { regardless: true });

/** This and `noteUploadFault` resolve to the photo as it then is. */
export const markFileGone = (vault, upload) =>
  conclude(vault, upload, async (sql) => {
    // A resent photo may have been evicted long ago; the cleaner can do nothing about that.
    const state = upload.sentBefore ? 'evicted' : 'lost';
    const moved = await moveCaptures(sql, [upload.id], state, { lastError: 'file_gone' });
    if (moved) await reportLost(vault, sql, upload);
  });

export const isOnServer = async ({ db }, { id }) =>
  Boolean((await db.read((sql) => getRow(sql, 'photos', id)))?.uploadedAt);

export const noteUploadFault = async (vault, upload, error) => {
  const lastError = codeOf(error);
  const badBytes = BAD_BYTES.includes(lastError);
  const bytes = badBytes && (await vault.files.read(upload.fileName));
  if (badBytes && (!bytes || (await vault.platform.sha256(bytes)) !== upload.sha256)) {
    return markFileGone(vault, upload);
  }
  return conclude(vault, upload, (sql) =>
    error.final && !badBytes
      ? moveCaptures(sql, [upload.id], 'refused', { lastError })
      : countAttempt(sql, upload, badBytes ? 'upload_incomplete' : lastError),
  );
};
