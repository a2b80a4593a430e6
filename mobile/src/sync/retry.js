import { MINUTE_MS, SECOND_MS } from '@rental-checklist/core';

/** The first try and eight retries. */
export const MAX_ATTEMPTS = 9;

export const backoffMs = (failures, capMs = 5 * MINUTE_MS) =>
  Math.min(2 ** failures * SECOND_MS, capMs);

/** The SET clause that counts a failed try; its one parameter is the error's code. */
export const COUNT_ATTEMPT = `attempts = attempts + 1, lastError = ?,
  state = iif(attempts + 1 >= ${MAX_ATTEMPTS}, 'failed', state)`;

/** The count restarts with the backoff, or a flapping network would use it up in seconds. */
export const reviveFailed = ({ db }) =>
  db.write(async (sql) => {
    for (const table of ['outbox', 'uploads']) {
      await sql.run(`UPDATE ${table} SET state = 'waiting', attempts = 0
        WHERE state IN ('waiting', 'failed') AND attempts > 0`);
    }
  });
