import { createReadStream, existsSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { sha256OfStream, writeSums } from '../checksums.js';
import { isPostgres, readSnapshot } from '../db/dialect.js';
import { migrate, readVersion } from '../db/migrate.js';
import { makeDatabaseFile, openDatabase } from '../db/open.js';
import { markRestored } from '../db/restoreMark.js';
import { examineKeyFile, KEY_FILE, lostKeyError } from '../evidence/key.js';
import { flushPath } from '../photos/photoStore.js';
import { copyTables } from './copyTables.js';
import {
  DATA_ENTRIES,
  DATABASE_FILE,
  ensureWritableFolder,
  openExistingDatabase,
} from './dataFolder.js';
import { copyFile, readPhotoHashes, SUMS_FILE } from './files.js';
import { findPrevious } from './previousBackup.js';
import { savePhotos } from './savePhotos.js';

/** Writes one moment of the database as SQLite, and resolves to the photos stored by then. */
const saveDatabase = async (db, folder) => {
  if (!isPostgres(db)) await sql`vacuum into ${makeDatabaseFile(folder)}`.execute(db);
  // The copy keeps the data's version, so that the release which wrote it can restore it too.
  const version = await readVersion(db);
  const copy = await openDatabase({ dataDir: folder }, (opened) => migrate(opened, version));
  try {
    await copy.transaction().execute(async (target) => {
      if (isPostgres(db)) await readSnapshot(db, (source) => copyTables(source, target));
      // Devices then notice a backup that is put in place by hand, too.
      await markRestored(target);
    });
    return await readPhotoHashes(copy);
  } finally {
    await copy.destroy();
  }
};

/** With no key a backup could not be restored. With a wrong one, the rest is still worth saving. */
const findKeyFaults = async (db, dataDir) => {
  const path = join(dataDir, KEY_FILE);
  const { problem } = await examineKeyFile(db, path);
  if (!existsSync(path)) throw lostKeyError(path, problem);
  return problem ? [{ file: KEY_FILE, problem: 'changed' }] : [];
};

const withoutPurged = async (db, faults) => {
  const stored = faults.length > 0 && (await readPhotoHashes(db));
  return faults.filter(({ file }) => stored.has(file));
};

const save = async (db, dataDir, folder, options) => {
  const keyFaults = await findKeyFaults(db, dataDir);
  const hashes = await saveDatabase(db, folder);
  const previous = await findPrevious(folder, hashes, options.previous);
  const { sums, faults, ...rest } = await savePhotos({ dataDir, folder, hashes, previous });
  const text = writeSums([
    ...sums,
    [KEY_FILE, await copyFile(KEY_FILE, dataDir, folder)],
    [DATABASE_FILE, await sha256OfStream(createReadStream(join(folder, DATABASE_FILE)))],
  ]);
  await writeFile(join(folder, SUMS_FILE), text, { mode: 0o600, flush: true });
  await flushPath(folder);
  return {
    ...rest,
    photos: sums.length,
    faults: [...keyFaults, ...(await withoutPurged(db, faults))],
  };
};

/**
 * Fills `folder` with a data folder for SQLite and its checksums, whichever database is in use.
 * A photo that is already damaged on the server is listed in `faults`, and stops nothing.
 */
export const makeBackup = async (settings, folder, options = {}) => {
  const db = await openExistingDatabase(settings);
  try {
    ensureWritableFolder(folder);
    if ((await readdir(folder)).length > 0) {
      throw new Error(`${folder} is not empty. Give a new folder for each backup.`);
    }
    return await save(db, settings.dataDir, folder, options).catch(async (error) => {
      for (const name of [SUMS_FILE, ...DATA_ENTRIES]) {
        await rm(join(folder, name), { recursive: true, force: true });
      }
      throw error;
    });
  } finally {
    await db.destroy();
  }
};
