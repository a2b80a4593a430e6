import { createHash } from 'node:crypto';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pMap from 'p-map';
import { isFaultOfFile, readSums } from '../checksums.js';
import { KEY_FILE } from '../evidence/key.js';
import { flushPath } from '../photos/photoStore.js';
import { DATABASE_FILE } from './dataFolder.js';

export const SUMS_FILE = 'SHA256SUMS';

const FILES_AT_ONCE = 8;
const PHOTO_FILE = /^photos\/[\w-]+\/[\w-]+\.jpg$/;

/** A Map from each stored photo's file to its recorded hash. Several rows may name one file. */
export const readPhotoHashes = async (db) => {
  const rows = await db
    .selectFrom('photos')
    .select(['storagePath', 'sha256'])
    .where('storagePath', 'is not', null)
    .execute();
  const hashes = rows.map(({ storagePath, sha256 }) => [`photos/${storagePath}`, sha256]);
  // A backup's database must not be able to name a path outside the folder.
  return new Map(hashes.filter(([file]) => PHOTO_FILE.test(file)));
};

/**
 * Runs `put(file)` on several photos at a time, between making and flushing their folders in `target`.
 * After a failure it starts no more, and lets the rest end.
 */
export const forEachPhoto = async (files, target, put) => {
  const folders = [...new Set(['photos', ...files.map(dirname)])].map((name) => join(target, name));
  for (const folder of folders) await mkdir(folder, { mode: 0o700 });
  let failure;
  const attempt = (file) => failure ?? put(file).catch((error) => (failure ??= error));
  await pMap(files, attempt, { concurrency: FILES_AT_ONCE });
  if (failure) throw failure;
  for (const folder of folders) await flushPath(folder);
};

/** Copies `file` durably between two folders. Resolves to its SHA-256, or null if it is unreadable. */
export const copyFile = async (file, from, to) => {
  const source = await open(join(from, file)).catch((error) => {
    if (!isFaultOfFile(error)) throw error;
  });
  if (!source) return null;
  const hash = createHash('sha256');
  const hashed = source.createReadStream({ highWaterMark: 1024 * 1024 }).map((part) => {
    hash.update(part);
    return part;
  });
  const mode = PHOTO_FILE.test(file) ? 0o400 : 0o600;
  try {
    await writeFile(join(to, file), hashed, { flag: 'wx', mode, flush: true });
    return hash.digest('hex');
  } catch (error) {
    if (error.syscall !== 'read') throw error;
    await rm(join(to, file));
    return null;
  } finally {
    await source.close();
  }
};

export const statusOfCopy = (sum, expected) => {
  if (!sum) return 'missing';
  return sum === expected ? 'intact' : 'changed';
};

/** The list ends with the key and the database, so one that was cut short is refused. */
export const readBackupSums = async (folder) => {
  const text = await readFile(join(folder, SUMS_FILE), 'utf8').catch((error) => {
    if (!['ENOENT', 'ENOTDIR'].includes(error.code)) throw error;
    throw new Error(`${folder} is not a finished backup: it has no ${SUMS_FILE}.`);
  });
  const sums = [...readSums(text)];
  const files = sums.map(([file]) => file);
  const [key, database] = files.splice(-2);
  const isWhole = key === KEY_FILE && database === DATABASE_FILE;
  const isLegible = sums.length === text.trimEnd().split('\n').length;
  if (!isWhole || !isLegible || !files.every((file) => PHOTO_FILE.test(file))) {
    throw new Error(`The backup's ${SUMS_FILE} is damaged. Nothing was changed.`);
  }
  return sums;
};
