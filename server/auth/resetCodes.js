import { ensure, fields, HOUR_MS, parseInput } from '#core';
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
  return code;
};

export const findResetCode = (db, { id = '' }) =>
  db.selectFrom('resetCodes').selectAll().where('userId', '=', id).executeTakeFirst();

export const isRightResetCode = async (db, user, code, now) => {
  const issued = await findResetCode(db, user);
  return issued?.hash === digest(code) && Date.parse(issued.expiresAt) > now;
};
