import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { ensure } from '#core';
import { writeLocked } from '../db/dialect.js';
import { transact } from '../sync/transact.js';
import {
  addressLimit,
  countFailure,
  ensureAttemptsLeft,
  forgetFailures,
  passwordLimit,
  resetLimit,
  subjectsOf,
} from './attempts.js';
import { redeemResetCode } from './resetCodes.js';
import { issueToken, needTokenUser } from './tokens.js';

// Argon2 shares Node's four worker threads with photo writes, which a rush of sign-ins must not stall.
const hashing = pLimit(2);
const hashPassword = (password) => hashing(() => hash(password));

const findUser = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

// An unknown address costs the same time as a wrong password.
const passwordMatches = async (user, password) =>
  user
    ? hashing(() => verify(user.passwordHash, password))
    : hashPassword(password).then(() => false);

/**
 * Settles one guess at a secret: `judge(trx)` gives the reply, or nothing if the guess is wrong.
 * The limit is checked under a lock, so guesses sent at once get no more verdicts than in turn.
 */
const settleGuess = async (app, { limits, lockKeys = [], refusal }, judge) => {
  const reply = await transact(app, [...subjectsOf(limits), ...lockKeys], async (trx, wake) => {
    await ensureAttemptsLeft(trx, limits, app.now());
    const granted = await judge(trx, wake);
    if (!granted) await countFailure(trx, limits, app.now());
    return granted;
  });
  ensure(reply, refusal);
  return reply;
};

/** Runs `work(trx, user, wake)` if the password is right, and is still the password by then. */
export const withPassword = async (app, { email, password, ip, refusal }, work) => {
  const limits = [passwordLimit(email), addressLimit(ip)];
  await ensureAttemptsLeft(app.db, limits, app.now());
  const user = await findUser(app.db, email);
  const matches = await passwordMatches(user, password);
  return settleGuess(app, { limits, lockKeys: [email], refusal }, async (trx, wake) => {
    const current = matches && (await findUser(trx, email))?.passwordHash === user.passwordHash;
    return current && work(trx, user, wake);
  });
};

const replacePassword = async (trx, userId, passwordHash, keptToken = '') => {
  await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await trx.deleteFrom('resetCodes').where('userId', '=', userId).execute();
  await trx
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('hash', '!=', keptToken)
    .execute();
};

export const signUp = async (app, { body: { email, password, displayName } }) => {
  const passwordHash = await hashPassword(password);
  const createdAt = new Date(app.now()).toISOString();
  const user = { id: randomUUID(), email, displayName, passwordHash, createdAt };
  return writeLocked(app.db, [email], async (trx) => {
    ensure(!(await findUser(trx, email)), 'email_taken');
    await trx.insertInto('users').values(user).execute();
    return issueToken(trx, user, app.now());
  });
};

export const signIn = (app, { body, ip }) =>
  withPassword(app, { ...body, ip, refusal: 'wrong_credentials' }, (trx, user) =>
    issueToken(trx, user, app.now()),
  );

export const signOut = (app, { user, tokenHash }) =>
  transact(app, [user.email], async (trx, wake) => {
    await trx.deleteFrom('tokens').where('hash', '=', tokenHash).execute();
    wake([user.email]);
    return {};
  });

export const changePassword = async (app, { body, ip, user: { email }, tokenHash }) => {
  const passwordHash = await hashPassword(body.newPassword);
  const guess = { email, password: body.password, ip, refusal: 'wrong_password' };
  return withPassword(app, guess, async (trx, user, wake) => {
    await needTokenUser(trx, tokenHash);
    await replacePassword(trx, user.id, passwordHash, tokenHash);
    wake([email]);
    return {};
  });
};

export const resetPassword = async (app, { body: { email, code, newPassword }, ip }) => {
  const limits = [resetLimit(email), addressLimit(ip)];
  await ensureAttemptsLeft(app.db, limits, app.now());
  const passwordHash = await hashPassword(newPassword);
  const guess = { limits, lockKeys: [email], refusal: 'wrong_reset_code' };
  return settleGuess(app, guess, async (trx, wake) => {
    const user = await findUser(trx, email);
    if (!user || !(await redeemResetCode(trx, user.id, code, app.now()))) return null;
    await replacePassword(trx, user.id, passwordHash);
    await forgetFailures(trx, [passwordLimit(email)]);
    wake([email]);
    return issueToken(trx, user, app.now());
  });
};
