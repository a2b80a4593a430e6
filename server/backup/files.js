import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { KEY_FILE } from '../evidence/key.js';
import { DATABASE_FILE } from './dataFolder.js';

export const SUMS_FILE = 'SHA256SUMS';

const WORKERS = 8;
const PHOTO_FILE = /^photos\/[\w-]+\/[\w-]+\.jpg$/;

/** Runs `work` on several items at a time. After a failure it starts no more, and lets the rest end. */
export const forEachFile = async (items, work) => {
  const queue = items.values();
  const failures = [];
  const worker = async () => {
    for (const item of queue) {
      await work(item).catch((error) => failures.push(error));
      if (failures.length > 0) return;
    }
  };
  await Promise.all(Array.from({ length: WORKERS }, worker));
  if (failures.length > 0) throw failures[0];
};

export const hashFile = async (path) => {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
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

/** `sums` is `[file, sha256]` pairs, written as `sha256sum -c` reads them. */
export const writeSums = (folder, sums) =>
  writeFile(join(folder, SUMS_FILE), sums.map(([file, sum]) => `${sum}  ${file}\n`).join(''), {
    mode: 0o600,
    flush: true,
  });

/** The list ends with the key and the database, so one that was cut short is refused. */
export const readSums = async (folder) => {
  const text = await readFile(join(folder, SUMS_FILE), 'utf8').catch((error) => {
    if (!['ENOENT', 'ENOTDIR'].includes(error.code)) throw error;
    throw new Error(`${folder} is not a finished backup: it has no ${SUMS_FILE}.`);
  });
  const sums = text
    .trimEnd()
    .split('\n')
    .map((line) => [line.slice(66), line.slice(0, 64)]);
  const files = sums.map(([file]) => file);
  const [key, database] = files.splice(-2);
  const isWhole = key === KEY_FILE && database === DATABASE_FILE;
  if (!isWhole || !files.every((file) => PHOTO_FILE.test(file))) {
    throw new Error(`The backup's ${SUMS_FILE} is damaged. Nothing was changed.`);
  }
  return sums;
};
