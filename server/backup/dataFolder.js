import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { readVersion } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { KEY_FILE } from '../evidence/key.js';

export const DATABASE_FILE = 'database.sqlite';

/** Everything that the server keeps in DATA_DIR. */
export const DATA_ENTRIES = [
  DATABASE_FILE,
  `${DATABASE_FILE}-wal`,
  `${DATABASE_FILE}-shm`,
  KEY_FILE,
  'photos',
  'previews',
];

/** Makes a private folder, or checks that the one that is there can be written. */
export const ensureWritableFolder = (path) => {
  // Node's recursive mkdir never returns where the system refuses with ENOENT, as under /proc.
  if (!existsSync(dirname(path))) ensureWritableFolder(dirname(path));
  try {
    mkdirSync(path, { mode: 0o700 });
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
  accessSync(path, constants.W_OK);
};

const wrongPlace = (problem) =>
  new Error(`${problem}. Use the server's DATA_DIR and DATABASE_URL.`);

/**
 * Unlike `openDatabase`, makes nothing new where a mistyped setting points, and migrates nothing,
 * since an older release may still be running on the data.
 */
export const openExistingDatabase = (settings) => {
  const { dataDir, databaseUrl } = settings;
  const name = databaseUrl ? 'photos' : DATABASE_FILE;
  if (!existsSync(join(dataDir, name))) throw wrongPlace(`${dataDir} has no ${name}`);
  return openDatabase(settings, async (db) => {
    if (!(await readVersion(db))) throw wrongPlace('The database is empty');
  });
};
