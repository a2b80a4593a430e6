import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { Refusal } from '#core';
import { sha256 } from '../checksums.js';
import { decodeInTurn } from './decodeInTurn.js';

const LONG_EDGE = 560;
const QUALITY = 65;
const HASH_LENGTH = 64;

// Each file is read once, so libvips' cache would only hold memory and open files.
sharp.cache(false);

const shrink = (path) =>
  sharp(path, { autoOrient: true, failOn: 'none' })
    .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: QUALITY })
    .toBuffer()
    .catch(() => {
      throw new Refusal('photo_damaged');
    });

// A cached file ends with the hash of what comes before, so one that has rotted is made again.
const readCached = async (path) => {
  const file = await readFile(path).catch(() => null);
  const bytes = file?.subarray(0, -HASH_LENGTH);
  return file && sha256(bytes) === String(file.subarray(-HASH_LENGTH)) ? bytes : null;
};

/** Small copies of photos, made when first asked for. The folder is a cache and can be emptied. */
export const createPreviews = ({ dataDir, photoStore, log }) => {
  const pathOf = (storagePath) => join(dataDir, 'previews', storagePath);
  const inProgress = new Map();

  const save = async (path, bytes) => {
    const temporary = `${path}.${randomUUID()}`;
    try {
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(temporary, [bytes, sha256(bytes)]);
      await rename(temporary, path);
    } catch (err) {
      log.warn({ err }, 'could not cache a preview');
      await rm(temporary, { force: true }).catch(() => {});
    }
  };

  const make = async (storagePath) => {
    const bytes = await decodeInTurn(photoStore.pathOf(storagePath), shrink);
    await save(pathOf(storagePath), bytes);
    return bytes;
  };

  const makeOnce = (storagePath) => {
    if (!inProgress.has(storagePath)) {
      inProgress.set(
        storagePath,
        make(storagePath).finally(() => inProgress.delete(storagePath)),
      );
    }
    return inProgress.get(storagePath);
  };

  return {
    read: async (storagePath) => (await readCached(pathOf(storagePath))) ?? makeOnce(storagePath),
    erase: (storagePath) => rm(pathOf(storagePath), { recursive: true, force: true }),
  };
};
