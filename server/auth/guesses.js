import { hash, verify } from '@node-rs/argon2';
import { ensure } from '#core';
import { transact } from '../sync/transact.js';
import { turns } from '../turns.js';
import { countFailure, ensureAttemptsLeft, networkOf, subjectsOf } from './attempts.js';
import { guessLimits } from './sources.js';

const inSendersTurn = ({ user, body, ip }, work) =>
  turns.threads([(user ?? body).email, networkOf(ip)], work);

export const hashPassword = (request, password) => inSendersTurn(request, () => hash(password));

export const findUser = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

// An unknown address costs the same time as a wrong password.
const passwordMatches = ({ passwordHash }, request) =>
  passwordHash
    ? inSendersTurn(request, () => verify(passwordHash, request.body.password))
    : hashPassword(request, request.body.password).then(() => false);

/**
 * Settles one guess at a secret: `judge(trx)` gives the reply, or nothing if the guess is wrong.
 * The limit is checked under a lock, so guesses sent at once get no more verdicts than in turn.
 */
export const settleGuess = async (app, { limits, lockKeys = [], refusal }, judge) => {
  const reply = await transact(app, [...subjectsOf(limits), ...lockKeys], async (trx, wake) => {
    await ensureAttemptsLeft(trx, limits, app.now());
    const granted = await judge(trx, wake);
    if (!granted) await countFailure(trx, limits, app.now());
    return granted;
  });
  ensure(reply, refusal);
  return reply;
};

/** Runs `work(trx, user, wake)` if the request's password is right, and still is by then. */
export const withPassword = async (app, request, work) => {
  const { email } = request.user ?? request.body;
  const { user, limits } = await turns.visitors([networkOf(request.ip)], async () => {
    const user = (await findUser(app.db, email)) ?? { email };
    const limits = await guessLimits(app.db, user, `password:${user.passwordHash}`, request);
    await ensureAttemptsLeft(app.db, limits, app.now());
    return { user, limits };
  });
  const matches = await passwordMatches(user, request);
  // A 401 would sign the user out.
  const refusal = request.user ? 'wrong_password' : 'wrong_credentials';
  return settleGuess(app, { limits, lockKeys: [email], refusal }, async (trx, wake) => {
    const current = matches && (await findUser(trx, email))?.passwordHash === user.passwordHash;
    return current && work(trx, user, wake);
  });
};
