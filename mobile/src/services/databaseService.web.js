import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { TUNING } from './databasePragmas';
import { SyncError } from '../utils/syncError';

// In a browser expo-sqlite keeps each database in one file of a pool, and needs one more for the
// journal. It reads the pool's folder once per page load, and gives an empty one six files.
const POOL_FOLDER = 'expo-sqlite';
const DEFAULT_POOL_FILES = 6;
const SPARE_DATABASES = 4;
const KEY = 'rental-checklist-databases';

const namesBesides = (name) =>
  (JSON.parse(localStorage.getItem(KEY)) ?? []).filter((other) => other !== name);

/** Adds files to the pool ahead of need. Resolves to the number of databases that it can hold. */
const growPool = async (databases) => {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  let files = 0;
  for (const names = folder.keys(); !(await names.next()).done;) files += 1;
  if (files === 0) return DEFAULT_POOL_FILES - 1;
  for (; files - 1 < databases + SPARE_DATABASES; files += 1) {
    await folder.getFileHandle(crypto.randomUUID(), { create: true });
  }
  return files - 1;
};

let capacity = null;

const databaseService = {
  async open(name) {
    const others = namesBesides(name);
    capacity ??= await growPool(others.length);
    // Taking the journal's file would leave every account unable to save.
    if (others.length >= capacity) throw new SyncError('reload_needed');
    localStorage.setItem(KEY, JSON.stringify([...others, name]));
    const database = await openDatabaseAsync(`${name}.db`);
    await database.execAsync(TUNING);
    return database;
  },

  async remove(name) {
    await deleteDatabaseAsync(`${name}.db`);
    localStorage.setItem(KEY, JSON.stringify(namesBesides(name)));
  },
};

export default databaseService;
