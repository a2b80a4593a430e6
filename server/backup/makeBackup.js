import { createReadStream } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { sha256OfStream, writeSums } from '../checksums.js';
import { isPostgres, readSnapshot } from '../db/dialect.js';
import { migrate, readVersion } from '../db/migrate.js';
import { makeDatabaseFile, openDatabase } from '../db/open.js';
import { markRestored } from '../db/restoreMark.js';
import { readRows } from '../db/rows.js';
import { KEY_FILE, lostKeyError } from '../evidence/key.js';
import { readKeyFile } from '../evidence/keyFile.js';
import { copyTables } from './copyTables.js';
import {
  DATA_ENTRIES,
  DATABASE_FILE,
  ensureWritableFolder,
  openExistingDatabase,
} from './dataFolder.js';
import { copyFile, forEachFile, SUMS_FILE } from './files.js';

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
    return await copy
      .selectFrom('photos')
      .select(['id', 'storagePath', 'sha256'])
      .where('storagePath', 'is not', null)
      .execute();
  } finally {
    await copy.destroy();
  }
};

const save = async (db, dataDir, folder) => {
  const keyFile = join(dataDir, KEY_FILE);
  const { problem } = await readKeyFile(keyFile);
  if (problem) throw lostKeyError(keyFile, problem);
  const sums = [];
  const faults = [];
  // A copied reference shares its file with the result.
  const files = new Map(
    (await saveDatabase(db, folder)).map((photo) => [photo.storagePath, photo]),
  );
  await forEachFile(files.values(), async ({ id, storagePath, sha256 }) => {
    const file = `photos/${storagePath}`;
    const sum = await copyFile(file, dataDir, folder);
    if (sum) sums.push([file, sum]);
    // A photo that was purged since the snapshot is no fault: a restored server purges its row too.
    if (sum !== sha256 && (await readRows(db, 'photos', 'id', [id])).length > 0) {
      faults.push({ file, problem: sum ? 'changed' : 'missing' });
    }
  });
  const text = writeSums([
    ...sums,
    [KEY_FILE, await copyFile(KEY_FILE, dataDir, folder)],
    [DATABASE_FILE, await sha256OfStream(createReadStream(join(folder, DATABASE_FILE)))],
  ]);
  await writeFile(join(folder, SUMS_FILE), text, { mode: 0o600, flush: true });
  return { photos: sums.length, faults };
};

/**
 * Fills `folder` with a data folder for SQLite and its checksums, whichever database is in use.
 * A photo that is already damaged on the server is listed in `faults`, and stops nothing.
 */
export const makeBackup = async (settings, folder) => {
  const db = await openExistingDatabase(settings);
  try {
    ensureWritableFolder(folder);
    if ((await readdir(folder)).length > 0) {
      throw new Error(`${folder} is not empty. Give a new folder for each backup.`);
    }
    return await save(db, settings.dataDir, folder).catch(async (error) => {
      for (const name of [SUMS_FILE, ...DATA_ENTRIES]) {
        await rm(join(folder, name), { recursive: true, force: true });
      }
      throw error;
    });
  } finally {
    await db.destroy();
  }
};
