import { DAY_MS } from '@rental-checklist/core';
import { IN_LIST } from '../database/connection.js';

const KEEP_MS = 30 * DAY_MS;

/** After a restore, all that the server once acknowledged goes again, ahead of newer ops. */
export const resendHistory = async (sql) => {
  const acknowledged = `state IN ('acked', 'settled')`;
  const photos = `SELECT photoId FROM outbox WHERE ${acknowledged} AND op = 'photo.add'`;
  await sql.run(`DELETE FROM cache WHERE fileName IN
    (SELECT fileName FROM uploads WHERE photoId IN (${photos}))`);
  await sql.run(`UPDATE uploads SET resent = resent OR state = 'uploaded', state = 'local',
    attempts = 0, lastError = NULL WHERE photoId IN (${photos})`);
  await sql.run(`UPDATE outbox SET state = 'waiting', resent = 1, attempts = 0
    WHERE ${acknowledged}`);
};

/** Parked ops keep their place. They need new ids, since the server remembers each refusal. */
export const retryParked = async (sql, newId) => {
  const ids = await sql.column(`SELECT id FROM outbox WHERE state = 'refused' AND parked`);
  for (const id of ids) {
    await sql.run(`UPDATE outbox SET state = 'waiting', id = ? WHERE id = ?`, newId(), id);
  }
  return ids.length > 0;
};

export const pruneHistory = ({ db, platform }) =>
  db.write(async (sql) => {
    const before = new Date(platform.clock.now() - KEEP_MS).toISOString();
    const old = await sql.all(
      `SELECT outbox.id, photoId FROM outbox LEFT JOIN uploads USING (photoId)
       WHERE outbox.state = 'settled' AND ackedAt < ?
         AND coalesce(uploads.state, 'uploaded') = 'uploaded'`,
      before,
    );
    const [ids, photoIds] = ['id', 'photoId'].map((field) => old.map((op) => op[field]));
    await sql.run(`DELETE FROM outbox WHERE id ${IN_LIST}`, ids);
    await sql.run(
      `DELETE FROM uploads WHERE photoId ${IN_LIST} AND NOT EXISTS
       (SELECT 1 FROM outbox WHERE outbox.photoId = uploads.photoId AND op = 'photo.add')`,
      photoIds,
    );
  });
