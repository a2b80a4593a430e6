import { ensure, fields, HOUR_MS, parseInput } from '#core';
import { forgetFailures, resetLimit } from './attempts.js';
import { digest, newCode } from './secrets.js';

export const RESET_CODE_HOURS = 24;

/** A one-time code for a forgotten password; it replaces any earlier one. `now` is in ms. */
export const issueResetCode = async (db, address, now) => {
  const email = parseInput(fields.email, address);
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  ensure(user, 'not_found');
  const code = newCode(12);
  const expiresAt = new Date(now + RESET_CODE_HOURS * HOUR_MS).toISOString();
  await db
    .insertInto('resetCodes')
    .values({ userId: user.id, hash: digest(code), expiresAt })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ hash: digest(code), expiresAt }),
    )
    .execute();
  await forgetFailures(db, [resetLimit(email)]);
  return code;
};

/** Uses the code up. True if it was the user's and still valid. */
export const redeemResetCode = async (db, userId, code, now) => {
  const { numDeletedRows } = await db
    .deleteFrom('resetCodes')
    .where('userId', '=', userId)
    .where('hash', '=', digest(code))
    .where('expiresAt', '>', new Date(now).toISOString())
    .executeTakeFirst();
  return numDeletedRows > 0;
};
