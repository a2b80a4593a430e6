import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { DAY_MS, ensure, HOUR_MS, LIMITS, Refusal } from '#core';
import { turns } from '../turns.js';
import { digest } from './secrets.js';

export const issueToken = async (db, { id, email, displayName }, now) => {
  const token = randomBytes(32).toString('base64url');
  const createdAt = new Date(now).toISOString();
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), userId: id, createdAt, usedAt: createdAt })
    .execute();
  return { token, user: { id, email, displayName } };
};

export const revokeToken = (db, tokenHash) =>
  db.deleteFrom('tokens').where('hash', '=', tokenHash).execute();

export const needTokenUser = async (db, tokenHash) => {
  const { rows } = await sql`select "id", "email", "displayName", "usedAt"
    from "tokens" join "users" on "id" = "userId" where "hash" = ${tokenHash}`.execute(db);
  ensure(rows[0], 'unauthorized');
  return rows[0];
};

// A clock that reads earlier than the sign-up has been reset. Its time would end the token later.
const markUsed = (db, condition, now) => {
  const time = new Date(now).toISOString();
  return sql`update "tokens" set "usedAt" = ${time} where (${condition})
    and ${time} >= (select "createdAt" from "users" where "id" = "userId")`.execute(db);
};

/** Starts the idle time of tokens that have none, or were last used under a clock that ran ahead. */
export const redateTokens = (db, now) =>
  markUsed(db, sql`"usedAt" is null or "usedAt" > ${new Date(now).toISOString()}`, now);

/**
 * An onRequest hook that sets `request.user` and `request.tokenHash`. An idle token ends here and
 * not in a sweep, so a clock that is ahead for a while signs out only those who connect meanwhile.
 */
export const authenticateWith = (db) => async (request) => {
  const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  ensure(token, 'unauthorized');
  const tokenHash = digest(token);
  const { usedAt, ...user } = await turns.tokens([tokenHash], () => needTokenUser(db, tokenHash));
  const now = request.server.now();
  const idleMs = now - Date.parse(usedAt);
  if (idleMs >= LIMITS.tokenIdleDays * DAY_MS) {
    await revokeToken(db, tokenHash);
    throw new Refusal('unauthorized');
  }
  if (!usedAt || Math.abs(idleMs) > HOUR_MS) {
    // A full disk must not stop anyone from reading.
    await markUsed(db, sql`"hash" = ${tokenHash}`, now).catch((err) =>
      request.log.warn({ err }, "could not record a token's use"),
    );
  }
  Object.assign(request, { user, tokenHash });
};
