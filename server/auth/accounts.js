import { transact } from '../sync/transact.js';
import { ensureAttemptsLeft } from './attempts.js';
import { findUser, hashPassword, settleGuess, withPassword } from './guesses.js';
import { findResetCode, isRightResetCode } from './resetCodes.js';
import { guessLimits, rememberSources } from './sources.js';
import { issueToken, needTokenUser, revokeToken } from './tokens.js';

export const admit = async (trx, user, request, now) => {
  await rememberSources(trx, user, request, now);
  return issueToken(trx, user, now);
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

export const signIn = (app, request) =>
  withPassword(app, request, (trx, user) => admit(trx, user, request, app.now()));

export const signOut = (app, { user, tokenHash }) =>
  transact(app, [user.email], async (trx, wake) => {
    await revokeToken(trx, tokenHash);
    wake([user.email]);
    return {};
  });

export const changePassword = async (app, request) => {
  const passwordHash = await hashPassword(request, request.body.newPassword);
  return withPassword(app, request, async (trx, user, wake) => {
    await needTokenUser(trx, request.tokenHash);
    await replacePassword(trx, user.id, passwordHash, request.tokenHash);
    wake([user.email]);
    return {};
  });
};

export const resetPassword = async (app, request) => {
  const { email, code, newPassword } = request.body;
  const user = (await findUser(app.db, email)) ?? { email };
  const secret = `reset:${(await findResetCode(app.db, user))?.hash}`;
  const limits = await guessLimits(app.db, user, secret, request);
  await ensureAttemptsLeft(app.db, limits, app.now());
  const passwordHash = await hashPassword(request, newPassword);
  const guess = { limits, lockKeys: [email], refusal: 'wrong_reset_code' };
  return settleGuess(app, guess, async (trx, wake) => {
    if (!(await isRightResetCode(trx, user, code, app.now()))) return null;
    await replacePassword(trx, user.id, passwordHash);
    wake([email]);
    return admit(trx, user, request, app.now());
  });
};
