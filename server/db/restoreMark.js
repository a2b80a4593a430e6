import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

export const readCursorKey = async (db) =>
  (await sql`select "value" from "meta" where "name" = 'cursorKey'`.execute(db)).rows[0].value;

// Every device learns of the restore when its cursor no longer fits.
const replaceCursorKey = (db) =>
  db
    .updateTable('meta')
    .set({ value: randomBytes(32).toString('hex') })
    .where('name', '=', 'cursorKey')
    .execute();

/** Ends every cursor, token and reset code, and leaves a mark. Works on any release's schema. */
export const markRestored = async (db) => {
  await replaceCursorKey(db);
  for (const table of ['tokens', 'resetCodes']) await db.deleteFrom(table).execute();
  await db
    .insertInto('meta')
    .values({ name: 'restored' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
};

/** True once after `markRestored`. The key changes again, as one backup may be put in place twice. */
export const takeRestoreMark = async (db) => {
  const mark = db.deleteFrom('meta').where('name', '=', 'restored');
  const wasMarked = (await mark.executeTakeFirst()).numDeletedRows > 0;
  if (wasMarked) await replaceCursorKey(db);
  return wasMarked;
};
