import { join } from 'node:path';
import Database from 'better-sqlite3';

const LOCK_FILE = 'in-use.lock';
export const STILL_RUNNING = 'A server is using this data. Stop it first.';

// Of two processes that ask at the same moment, this lets one win.
const WAIT_MS = 200;

/**
 * Claims DATA_DIR, and gives the function that lets go of it, or null if it is taken. Node has no
 * file locks, so this uses SQLite's, on an empty file. The system frees them when a process dies.
 */
const claim = (dataDir, { shared }) => {
  const holder = new Database(join(dataDir, LOCK_FILE), { timeout: WAIT_MS });
  try {
    holder.pragma('journal_mode = memory');
    holder.exec(shared ? 'begin; select 1 from sqlite_schema' : 'begin exclusive');
    return () => void holder.close();
  } catch (error) {
    holder.close();
    if (error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
};

/** Only servers on PostgreSQL share a folder. */
export const claimForServer = ({ dataDir, databaseUrl }) => {
  const release = claim(dataDir, { shared: Boolean(databaseUrl) });
  if (release) return release;
  throw new Error(
    `${dataDir} is already in use by another server, or by a restore. Stop that, or set another DATA_DIR.`,
  );
};

/** Runs `work` while no server uses the folder, or can start on it. */
export const whileStopped = async (dataDir, work) => {
  const release = claim(dataDir, { shared: false });
  if (!release) throw new Error(STILL_RUNNING);
  return work().finally(release);
};
