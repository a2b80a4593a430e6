import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import pMap from 'p-map';
import { readSums } from '../checksums.js';
import { KEY_FILE } from '../evidence/key.js';
import { DATABASE_FILE } from './dataFolder.js';

export const SUMS_FILE = 'SHA256SUMS';

const FILES_AT_ONCE = 8;
const PHOTO_FILE = /^photos\/[\w-]+\/[\w-]+\.jpg$/;

/** Runs `work` on several items at a time. After a failure it starts no more, and lets the rest end. */
export const forEachFile = async (items, work) => {
  let failure;
  const attempt = (item) => failure ?? work(item).catch((error) => (failure ??= error));
  await pMap(items, attempt, { concurrency: FILES_AT_ONCE });
  if (failure) throw failure;
};

/** Copies `file` durably between two folders. Resolves to its SHA-256, or null if it is missing. */
export const copyFile = async (file, from, to) => {
  const source = await open(join(from, file)).catch((error) => {
    if (error.code !== 'ENOENT') throw error;
  });
  if (!source) return null;
  const hash = createHash('sha256');
  const mode = PHOTO_FILE.test(file) ? 0o400 : 0o600;
  try {
    await mkdir(dirname(join(to, file)), { recursive: true, mode: 0o700 });
    await pipeline(
      source
        .createReadStream({ highWaterMark: 1024 * 1024 })
        .on('data', (part) => hash.update(part)),
      createWriteStream(join(to, file), { flags: 'wx', mode, flush: true }),
    );
  } finally {
    await source.close();
  }
  return hash.digest('hex');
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
