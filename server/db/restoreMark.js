import { randomBytes } from 'node:crypto';

/** Replaces the key that signs cursors, so that every device learns of the restore. */
export const markRestored = (db) =>
  db
    .updateTable('meta')
    .set({ value: randomBytes(32).toString('hex') })
    .where('name', '=', 'cursorKey')
    .execute();
