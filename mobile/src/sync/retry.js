import { MINUTE_MS, SECOND_MS } from '@rental-checklist/core';
import { forgetUploadAttempts } from './captures/table.js';
import { UNSENT } from './outbox/table.js';

/** The first try and eight retries. */
export const MAX_ATTEMPTS = 9;

export const backoffMs = (failures, capMs = 5 * MINUTE_MS) =>
  Math.min(2 ** failures * SECOND_MS, capMs);

/** The time that a try spent without an answer counts towards its backoff. */
export const restAfter = ({ tookMs = 0 }, backoff) => Math.max(0, backoff - tookMs);

/** Time offline or signed out uses no retries. */
export const usesARetry = ({ code }) => !['offline', 'unauthorized'].includes(code);

export const forgetPushAttempts = (sql) =>
  sql.run(`UPDATE outbox SET state = 'waiting', attempts = 0, lastError = NULL
    WHERE ${UNSENT} AND attempts > 0`);

/** The count restarts with the backoff, or a flapping network would use it up in seconds. */
export const reviveFailed = ({ db }) =>
  db.write(async (sql) => {
    await forgetPushAttempts(sql);
    await forgetUploadAttempts(sql);
  });
