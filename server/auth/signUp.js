import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { ensure } from '#core';
import { writeLocked } from '../db/dialect.js';
import { admit } from './accounts.js';
import { countFailure, ensureAttemptsLeft, signUpLimit } from './attempts.js';
import { findUser, hashPassword } from './guesses.js';

// A counter outlasts its workspace, so a server that everyone has left is not new again.
const isInvitedOrFirst = async (db, email, time) => {
  const { rows } = await sql`select 1 where
    (not exists (select 1 from "users") and not exists (select 1 from "counters"))
    or exists (select 1 from "members" as m join "workspaces" as w on w."id" = m."workspaceId"
      where "email" = ${email} and "state" = 'invited' and "inviteExpiresAt" > ${time}
        and "deletedAt" is null)`.execute(db);
  return rows.length > 0;
};

export const signUp = async (app, request) => {
  const { email, password, displayName } = request.body;
  const now = app.now();
  const createdAt = new Date(now).toISOString();
  const limits = [signUpLimit(request.ip)];
  const ensureWelcome = async (db) => {
    await ensureAttemptsLeft(db, limits, now);
    // Ahead of `email_taken`, so that a closed server does not tell who has an account.
    ensure(
      app.signUp === 'open' || (await isInvitedOrFirst(db, email, createdAt)),
      'sign_up_closed',
    );
    ensure(!(await findUser(db, email)), 'email_taken');
  };

  await ensureWelcome(app.db);
  const passwordHash = await hashPassword(request, password);
  const user = { id: randomUUID(), email, displayName, passwordHash, createdAt };
  // One at a time, so that only one account is the first, and each is counted.
  return writeLocked(app.db, ['sign-up'], async (trx) => {
    await ensureWelcome(trx);
    await countFailure(trx, limits, now);
    await trx.insertInto('users').values(user).execute();
    return admit(trx, user, request, now);
  });
};
