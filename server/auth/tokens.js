import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { ensure } from '#core';
import { digest } from './secrets.js';

export const issueToken = async (db, { id, email, displayName }, now) => {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokens')
    .values({ hash: digest(token), userId: id, createdAt: new Date(now).toISOString() })
    .execute();
  return { token, user: { id, email, displayName } };
};

export const needTokenUser = async (db, tokenHash) => {
  const { rows } = await sql`select "id", "email", "displayName"
    from "tokens" join "users" on "id" = "userId" where "hash" = ${tokenHash}`.execute(db);
  ensure(rows[0], 'unauthorized');
  return rows[0];
};

/** An onRequest hook that sets `request.user` and `request.tokenHash`. */
export const authenticateWith = (db) => async (request) => {
  const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  ensure(token, 'unauthorized');
  request.tokenHash = digest(token);
  request.user = await needTokenUser(db, request.tokenHash);
};
