import { existsSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { STORED_TABLES } from '../db/schema.js';
import { DATABASE_FILE } from './dataFolder.js';
import { STILL_RUNNING } from './folderLock.js';

/** A damaged database passes: replacing one is what a restore is for. */
export const ensureSqliteClosed = (dataDir) => {
  const file = join(dataDir, DATABASE_FILE);
  if (!existsSync(file)) return;
  const database = new Database(file, { timeout: 0 });
  try {
    // In WAL mode this fails while any other connection is open, even an idle one.
    database.exec('pragma locking_mode = exclusive; begin exclusive; rollback');
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') throw new Error(STILL_RUNNING);
  } finally {
    database.close();
  }
};

export const ensurePostgresVacant = async (db) => {
  // Every server process keeps one connection listening for wake-ups.
  const { rows: listeners } = await sql`select 1 from pg_stat_activity
    where datname = current_database() and query like 'listen %'`.execute(db);
  if (listeners.length > 0) throw new Error(STILL_RUNNING);

  // A server lists its key as soon as it starts, which is no data yet.
  for (const table of STORED_TABLES.filter((name) => name !== 'publicKeys')) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new Error('The database at DATABASE_URL holds data. Restore into a new, empty one.');
    }
  }
};
