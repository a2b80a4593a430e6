import { moveCaptures, UNDELIVERED } from '../captures/table.js';
import { IN_LIST } from '../database/connection.js';

/** Every photo file on the device: those taken here, and the downloads in `cache`. */
export const HELD_FILES = `(
  SELECT id AS photoId, fileName, bytes, true AS own, rowid AS turn FROM captures
    WHERE state NOT IN ('evicted', 'discarded')
  UNION ALL SELECT photoId, fileName, bytes, false, rowid FROM cache)`;

/** Those that the server also holds. */
export const EVICTABLE = `(SELECT * FROM ${HELD_FILES}
  WHERE photoId NOT IN (SELECT id FROM captures WHERE ${UNDELIVERED}))`;

export const forgetFiles = async (vault, sql, names) => {
  // A turnover may need one of them as a reference.
  vault.uncheckedTurnovers.addAll();
  await sql.run(`DELETE FROM cache WHERE fileName ${IN_LIST}`, names);
  const own = `SELECT id FROM captures WHERE state = 'delivered' AND fileName ${IN_LIST}`;
  await moveCaptures(sql, await sql.column(own, names), 'evicted');
};
