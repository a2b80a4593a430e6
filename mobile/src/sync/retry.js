import { MINUTE_MS, SECOND_MS } from '@rental-checklist/core';
import { forgetUploadAttempts } from './captures/table.js';
import { UNSENT } from './outbox/table.js';

/** The first try and eight retries. */
export const MAX_ATTEMPTS = 9;

export const backoffMs = (failures, capMs = 5 * MINUTE_MS) =>
  Math.min(2 ** failures * SECOND_MS, capMs);

/** The count restarts with the backoff, or a flapping network would use it up in seconds. */
export const reviveFailed = ({ db }) =>
  db.write(async (sql) => {
    await sql.run(
      `UPDATE outbox SET state = 'waiting', attempts = 0 WHERE ${UNSENT} AND attempts > 0`,
    );
    await forgetUploadAttempts(sql);
  });
