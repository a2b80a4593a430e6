import { linkSync, lstatSync } from 'node:fs';
import { join } from 'node:path';
import { checkFile } from '../checksums.js';
import { copyFile, forEachPhoto, statusOfCopy } from './files.js';

// Each backup reads a share of the photos that it links, so that all are read within 30 backups.
const BACKUPS_PER_ROUND = 30;
const LEAST_READ = 100;

// These run once for every photo ever stored, and the synchronous calls are several times quicker.
const attempt = (call, ...paths) => {
  try {
    return call(...paths) ?? true;
  } catch {
    return null;
  }
};

const isSameFile = (a, b) => a && b && a.dev === b.dev && a.ino === b.ino;

const looksUntouched = (live, saved, since) =>
  live && live.size === saved?.size && Math.max(live.ctimeMs, saved.mtimeMs) <= since;

/**
 * Puts the photos that `hashes` names into `folder`: as hard links to the `previous` backup where it
 * holds them, or else as copies. It resolves to:
 * - `sums`, in the order in which the next backup should read them again
 * - `faults`, the `{file, problem}` of those that are bad on the server
 * - `rotted`, the paths of those that are bad in the previous backup
 */
export const savePhotos = async ({ dataDir, folder, hashes, previous }) => {
  const held = new Set(previous?.files);
  const files = [...new Set([...held, ...hashes.keys()])];
  const [bad, unread, read, faults, rotted] = [[], [], [], [], []];
  let readsLeft = Math.max(LEAST_READ, Math.ceil(held.size / BACKUPS_PER_ROUND));
  let copied = 0;

  const link = async (file, sum) => {
    const paths = [dataDir, previous.folder].map((root) => join(root, file));
    const [livePath, savedPath] = paths;
    const [live, saved] = paths.map((path) => attempt(lstatSync, path));
    if (isSameFile(live, saved) || saved?.isSymbolicLink()) return null;
    const isRead = readsLeft > 0 || !looksUntouched(live, saved, previous.finishedAt);
    if (isRead) readsLeft -= 1;
    if (isRead && (await checkFile(savedPath, sum)) !== 'intact') {
      rotted.push(savedPath);
      return null;
    }
    // Another disk, or one without hard links, gets a copy.
    if (!attempt(linkSync, savedPath, join(folder, file))) return null;
    return { sum, status: isRead && (await checkFile(livePath, sum)) };
  };

  const copy = async (file, expected) => {
    const sum = await copyFile(file, dataDir, folder);
    if (sum) copied += 1;
    return { sum, status: statusOfCopy(sum, expected) };
  };

  await forEachPhoto(files, folder, async (file) => {
    const expected = hashes.get(file);
    const linked = held.has(file) && (await link(file, expected));
    const { sum, status } = linked || (await copy(file, expected));
    if (!status) unread.push([file, sum]);
    else if (status === 'intact') read.push([file, sum]);
    else {
      // It is read and named again by every backup, which must not hold up the round.
      readsLeft += 1;
      faults.push({ file, problem: status });
      if (sum) bad.push([file, sum]);
    }
  });
  return { sums: [...bad, ...unread, ...read], copied, faults, rotted };
};
