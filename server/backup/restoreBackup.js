import { existsSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from '../db/open.js';
import { markRestored } from '../db/restoreMark.js';
import { flushPath } from '../photos/photoStore.js';
import { copyTables } from './copyTables.js';
import { DATA_ENTRIES, DATABASE_FILE, ensureWritableFolder } from './dataFolder.js';
import { ensurePostgresVacant, ensureSqliteClosed } from './ensureVacant.js';
import { copyFile, forEachPhoto, readBackupSums, readPhotoHashes, statusOfCopy } from './files.js';
import { whileStopped } from './folderLock.js';

const STAGE_PREFIX = '.restoring-';

const entriesIn = (folder) => DATA_ENTRIES.filter((name) => existsSync(join(folder, name)));
const remove = (path) => rmSync(path, { recursive: true, force: true });

const makeStage = (dataDir) => {
  // Left by a restore that was killed.
  for (const name of readdirSync(dataDir)) {
    if (name.startsWith(STAGE_PREFIX)) remove(join(dataDir, name));
  }
  return mkdtempSync(join(dataDir, STAGE_PREFIX));
};

const copyKeyAndDatabase = async (sums, folder, stage) => {
  for (const [file, expected] of sums.slice(-2)) {
    const sum = await copyFile(file, folder, stage);
    if (sum === expected) continue;
    throw new Error(`The backup's ${file} is ${sum ? 'damaged' : 'missing'}. Nothing was changed.`);
  }
};

/** A photo that lacks its recorded hash is left out, and listed in `faults`. */
const copyPhotos = async (hashes, folder, stage) => {
  const faults = [];
  await forEachPhoto([...hashes.keys()], stage, async (file) => {
    const problem = statusOfCopy(await copyFile(file, folder, stage), hashes.get(file));
    if (problem === 'intact') return;
    remove(join(stage, file));
    faults.push({ file, problem });
  });
  return { photos: hashes.size - faults.length, faults };
};

/** Renames that can all be taken back. */
const createMover = () => {
  const done = [];
  return {
    move(names, from, to) {
      for (const name of names) {
        renameSync(join(from, name), join(to, name));
        done.unshift([join(to, name), join(from, name)]);
      }
    },
    undo: () => done.forEach((paths) => renameSync(...paths)),
  };
};

// Opening the staged copy also migrates a backup made by an older version.
const withStagedDatabase = async (stage, work) => {
  const staged = await openDatabase({ dataDir: stage });
  return staged
    .transaction()
    .execute(work)
    .finally(() => staged.destroy());
};

/**
 * Checks a backup while copying it beside the data, and only then swaps it in. Nothing is deleted:
 * with `replace`, the present files move to the folder that the result names as `setAside`.
 */
export const restoreBackup = async (settings, folder, { replace = false } = {}) => {
  const { dataDir, databaseUrl } = settings;
  const sums = await readBackupSums(folder);
  const ensureVacant = () => {
    if (!replace && entriesIn(dataDir).length > 0) {
      throw new Error(`${dataDir} already holds data. Choose another DATA_DIR, or add --replace.`);
    }
    ensureSqliteClosed(dataDir);
  };
  ensureVacant();
  ensureWritableFolder(dataDir);

  const postgres = databaseUrl && (await openDatabase(settings));
  const mover = createMover();
  let stage;
  let setAside;

  const swapIn = async () => {
    // Copying may have taken long enough for someone to start a server.
    ensureVacant();
    const present = entriesIn(dataDir);
    if (present.length > 0) {
      setAside = mkdtempSync(join(dataDir, `replaced-${new Date().toISOString().slice(0, 10)}-`));
      mover.move(present, dataDir, setAside);
    }
    const staged = entriesIn(stage).filter((name) => !postgres || !name.startsWith(DATABASE_FILE));
    mover.move(staged, stage, dataDir);
    await flushPath(dataDir);
  };

  try {
    if (postgres) await ensurePostgresVacant(postgres);
    stage = makeStage(dataDir);
    await copyKeyAndDatabase(sums, folder, stage);
    const copied = await copyPhotos(
      await withStagedDatabase(stage, readPhotoHashes),
      folder,
      stage,
    );
    if (postgres) {
      await postgres.transaction().execute(async (target) => {
        await target.deleteFrom('publicKeys').execute();
        await withStagedDatabase(stage, (source) => copyTables(source, target));
        await markRestored(target);
        await whileStopped(dataDir, swapIn);
      });
    } else {
      await withStagedDatabase(stage, markRestored);
      await whileStopped(dataDir, swapIn);
    }
    return { ...copied, setAside };
  } catch (error) {
    mover.undo();
    throw error;
  } finally {
    if (stage) remove(stage);
    if (postgres) await postgres.destroy();
  }
};
