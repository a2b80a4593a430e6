import { LIMITS, MINUTE_MS, Refusal, SECOND_MS } from '#core';

// The file system's, SQLite's and PostgreSQL's words for a full disk.
const DISK_FULL = ['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL', '53100'];

const asRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (DISK_FULL.includes(error.code)) return new Refusal('storage_full');
  if (error.statusCode === 413) return new Refusal('request_too_large');
  if (error.statusCode === 404) return new Refusal('not_found');
  return new Refusal(error.statusCode < 500 ? 'malformed_request' : 'server_error');
};

/** Gives the reply all of a failure but its body, and returns the failure as a Refusal. */
export const prepareRefusal = (error, request, reply) => {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) request.log.error({ req: request, err: error }, 'request failed');
  if (refusal.code === 'too_many_attempts') {
    reply.header('retry-after', (LIMITS.attemptWindowMinutes * MINUTE_MS) / SECOND_MS);
  }
  // Whatever is left of the body is thrown away, or the client could not finish sending it.
  request.raw.unpipe().resume();
  reply.code(refusal.status).header('cache-control', 'no-store');
  return refusal;
};

/** The API's error handler: every failure leaves as `{error: {code, message}}`. */
export const sendRefusal = (error, request, reply) => {
  const refusal = prepareRefusal(error, request, reply);
  return reply.type('application/json').send({ error: refusal.toJSON() });
};
