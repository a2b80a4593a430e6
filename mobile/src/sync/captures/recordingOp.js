// Until the server has a photo's hash, the photo stands or falls with the op that records it.
import { moveCaptures } from './table.js';

/** Selects that op in the Outbox, given the photo's id. */
export const RECORDING = `op = 'photo.add' AND photoId = ?`;

const photosRecordedBy = (ops) =>
  ops.filter(({ op }) => op === 'photo.add').map(({ photoId }) => photoId);

export const followAnswers = async (sql, applied, refused) => {
  await moveCaptures(sql, photosRecordedBy(applied), 'recorded');
  for (const op of refused) {
    await moveCaptures(sql, photosRecordedBy([op]), 'refused', { lastError: op.lastError });
  }
};

/** These ops are waiting to be sent again. */
export const followResend = async (sql, ops) => {
  const ids = photosRecordedBy(ops);
  const raw = await sql.column('SELECT id FROM captures WHERE sha256 IS NULL');
  await moveCaptures(
    sql,
    ids.filter((id) => raw.includes(id)),
    'raw',
  );
  await moveCaptures(
    sql,
    ids.filter((id) => !raw.includes(id)),
    'ready',
  );
};
