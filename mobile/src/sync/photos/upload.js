import { IN_LIST, LIMIT } from '../database/connection.js';
import { readMeta } from '../database/meta.js';
import { getRow } from '../database/rows.js';
import { codeOf } from '../../utils/syncError.js';
import { enqueue } from '../outbox/enqueue.js';
import { COUNT_ATTEMPT } from '../retry.js';

// What the server says of bytes that were cut short on the way, and of a damaged file alike.
const BAD_BYTES = ['photo_mismatch', 'not_jpeg', 'invalid_input', 'malformed_request'];

/** Photos whose record the server has, oldest first, leaving out those in `busyIds`. */
export const readUploads = ({ db }, busyIds, limit) =>
  db.read(async (sql) => {
    const rows = await sql.all(
      `SELECT uploads.*, workspaceId, turnoverId, payload->>'capturedAt' AS capturedAt,
         payload->>'sha256' AS sha256
       FROM uploads CROSS JOIN outbox ON outbox.photoId = uploads.photoId AND op = 'photo.add'
       WHERE uploads.state = 'waiting' AND uploads.photoId NOT ${IN_LIST}
       ORDER BY uploads.rowid ${LIMIT}`,
      busyIds,
      limit,
    );
    if (rows.length === 0) return [];
    const { restores, historyLoaded } = await readMeta(sql);
    // After a restore, the pull tells which photos the backup already had.
    return rows.filter((row) => historyLoaded || !row.resent).map((row) => ({ ...row, restores }));
  });

// An answer from before a restore says nothing about the server as it is now.
const conclude = (account, { restores }, work) =>
  account.db.write(async (sql) => (await readMeta(sql)).restores === restores && work(sql));

const setState = (sql, { photoId }, state, lastError = null) =>
  sql.run(
    `UPDATE uploads SET state = ?, lastError = ? WHERE photoId = ? AND state = 'waiting'`,
    state,
    lastError,
    photoId,
  );

/** Moves photos that the server now holds into the cache. */
export const markUploaded = ({ db }, uploads) =>
  db.write(async (sql) => {
    const { restores } = await readMeta(sql);
    const ids = uploads.filter((upload) => upload.restores === restores).map((up) => up.photoId);
    const delivered = `state = 'waiting' AND photoId ${IN_LIST}`;
    await sql.run(
      `INSERT OR REPLACE INTO cache SELECT fileName, photoId, bytes FROM uploads WHERE ${delivered}`,
      ids,
    );
    await sql.run(
      `UPDATE uploads SET state = 'uploaded', lastError = NULL WHERE ${delivered}`,
      ids,
    );
  });

export const reportLost = (account, sql, { photoId, workspaceId, turnoverId }) => {
  const draft = { op: 'photo.reportLost', payload: { id: photoId }, workspaceId, turnoverId };
  return enqueue(account, sql, [draft], { regardless: true });
};

export const markFileGone = (account, upload) =>
  conclude(account, upload, async (sql) => {
    // A resent photo may have left the cache long ago; the cleaner can do nothing about that.
    const [state, code] = upload.resent ? ['uploaded', null] : ['file_gone', 'file_gone'];
    if (await setState(sql, upload, state, code)) await reportLost(account, sql, upload);
  });

export const isOnServer = async ({ db }, { photoId }) =>
  Boolean((await db.read((sql) => getRow(sql, 'photos', photoId)))?.uploadedAt);

/** Records a failed upload, and resolves to its new `{state, attempts, lastError}`. */
export const noteUploadFault = async (account, upload, error) => {
  const code = codeOf(error);
  const badBytes = BAD_BYTES.includes(code);
  const bytes = badBytes && (await account.files.read(upload.fileName));
  if (badBytes && (!bytes || (await account.platform.sha256(bytes)) !== upload.sha256)) {
    await markFileGone(account, upload);
    return { ...upload, state: 'file_gone', lastError: 'file_gone' };
  }
  return conclude(account, upload, async (sql) => {
    if (error.final && !badBytes) {
      await setState(sql, upload, 'refused', code);
    } else {
      await sql.run(
        `UPDATE uploads SET ${COUNT_ATTEMPT} WHERE photoId = ? AND state = 'waiting'`,
        badBytes ? 'upload_incomplete' : code,
        upload.photoId,
      );
    }
    return sql.first('SELECT * FROM uploads WHERE photoId = ?', upload.photoId);
  });
};
