import { DAY_MS } from '@rental-checklist/core';
import { followResend } from '../captures/recordingOp.js';
import { pruneCaptures, UNDELIVERED } from '../captures/table.js';

const KEEP_MS = 30 * DAY_MS;

/** After a restore, all that the server once acknowledged goes again, ahead of newer ops. */
export const resendHistory = async (sql) => {
  const acknowledged = `state IN ('acked', 'settled')`;
  await followResend(sql, await sql.all(`SELECT op, photoId FROM outbox WHERE ${acknowledged}`));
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
    await sql.run(
      `DELETE FROM outbox WHERE state = 'settled' AND ackedAt < ? AND NOT EXISTS
       (SELECT 1 FROM captures WHERE id = photoId AND ${UNDELIVERED})`,
      before,
    );
    await pruneCaptures(sql);
  });
