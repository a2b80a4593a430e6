import { mkdirSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { PHONE_PRAGMAS } from '../../../mobile/src/services/databasePragmas.js';

/** A phone's storage: `database(name)` and `folder(name)` outlive the app's launches. */
const createStorage = (openDatabase, openFolder) => {
  const once = (made, make) => (name) => made.get(name) ?? made.set(name, make(name)).get(name);
  const databases = new Map();
  return {
    databases,
    database: once(databases, openDatabase),
    folder: once(new Map(), openFolder),
  };
};

export const memoryStorage = () =>
  createStorage(
    () => new Database(':memory:'),
    () => {
      const files = new Map();
      return {
        write: (name, bytes) => void files.set(name, bytes),
        read: (name) => files.get(name) ?? null,
        remove: (name) => void files.delete(name),
        list: () => [...files.keys()],
      };
    },
  );

/** On disk, with the settings of a phone's database. */
export const diskStorage = (root) =>
  createStorage(
    (name) => {
      mkdirSync(root, { recursive: true });
      const database = new Database(join(root, `${name}.db`));
      database.exec(PHONE_PRAGMAS);
      return database;
    },
    (folderName) => {
      const folder = join(root, folderName);
      mkdirSync(folder, { recursive: true });
      return {
        async write(name, bytes) {
          await writeFile(join(folder, `${name}.part`), bytes);
          await rename(join(folder, `${name}.part`), join(folder, name));
        },
        read: (name) => readFile(join(folder, name)).catch(() => null),
        remove: (name) => rm(join(folder, name), { force: true }),
        list: () => readdir(folder),
      };
    },
  );
