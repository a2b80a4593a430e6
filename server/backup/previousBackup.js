import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { INCOMING_FOLDER } from '../photos/photoStore.js';
import { DATABASE_FILE } from './dataFolder.js';
import { readBackupSums, SUMS_FILE } from './files.js';

// A backup on which a server has started is live data.
const isLive = (folder) => existsSync(join(folder, INCOMING_FOLDER));

const openPrevious = async (folder, hashes) => {
  const sums = await readBackupSums(folder);
  if (isLive(folder)) throw new Error(`${folder} is a server's data, and no longer a backup.`);
  return {
    folder,
    finishedAt: (await stat(join(folder, SUMS_FILE))).mtimeMs,
    files: sums.filter(([file, sum]) => hashes.get(file) === sum).map(([file]) => file),
  };
};

/** Newest first. Another user's are left out, since that user could change their files. */
const backupsBeside = async (folder) => {
  const { uid } = await stat(join(folder, DATABASE_FILE));
  const found = [];
  for (const name of await readdir(dirname(folder)).catch(() => [])) {
    const path = join(dirname(folder), name);
    const sums = await stat(join(path, SUMS_FILE)).catch(() => null);
    if (sums?.uid === uid) found.push({ path, finishedAt: sums.mtimeMs });
  }
  return found.sort((a, b) => b.finishedAt - a.finishedAt).map(({ path }) => path);
};

/**
 * The backup that a new one in `folder` builds on, if any: the `given` one, or else the newest beside
 * it that holds some of these photos. It is `{folder, finishedAt, files}`.
 */
export const findPrevious = async (folder, hashes, given) => {
  if (given) return openPrevious(given, hashes);
  for (const path of await backupsBeside(folder)) {
    const previous = await openPrevious(path, hashes).catch(() => null);
    if (previous?.files.length > 0) return previous;
  }
  return null;
};
