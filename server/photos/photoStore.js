import { createHash, randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, readFile, rename, rm, stat, unlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const WRITE_BYTES = 512 * 1024;

export const syncFolder = async (folder) => {
  const handle = await open(folder, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
};

const writeDurably = async (path, stream) => {
  const hash = createHash('sha256');
  const handle = await open(path, 'wx', 0o400);
  let size = 0;
  let written = 0;
  let chunks = [];
  // `writeFile` appends here, and unlike `write` it fails if only a part fits on the disk.
  const flush = async () => {
    await handle.writeFile(Buffer.concat(chunks));
    [chunks, written] = [[], size];
  };
  try {
    for await (const chunk of stream) {
      hash.update(chunk);
      chunks.push(chunk);
      size += chunk.length;
      if (size - written >= WRITE_BYTES) await flush();
    }
    await flush();
    await handle.sync();
  } finally {
    await handle.close();
  }
  return { size, sha256: hash.digest('hex') };
};

export const storagePathFor = ({ workspaceId, id }) => `${workspaceId}/${id}.jpg`;

/** Photos on disk. A file appears whole or not at all, and its bytes are never changed. */
export const openPhotoStore = async (dataDir) => {
  const root = join(dataDir, 'photos');
  // Inside the photo folder, because a link cannot cross file systems.
  const incoming = join(root, '.incoming');
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  await syncFolder(dataDir);
  const pathOf = (storagePath) => join(root, storagePath);

  const linkInto = (file, path) =>
    link(file.path, path).catch(async (error) => {
      if (error.code !== 'ENOENT') throw error;
      await mkdir(dirname(path), { recursive: true });
      await syncFolder(root);
      await link(file.path, path);
    });

  // The caller has checked the upload against the recorded hash, so any other bytes are damage.
  const mendIfDamaged = async (file, path) => {
    const stored = createHash('sha256').update(await readFile(path));
    if (stored.digest('hex') !== file.sha256) await rename(file.path, path);
  };

  const store = {
    pathOf,

    /** Streams an upload to a temporary file: `{path, size, sha256}`. `discard` it afterwards. */
    async receive(stream) {
      const path = join(incoming, randomUUID());
      try {
        return { path, ...(await writeDurably(path, stream)) };
      } catch (error) {
        await store.discard({ path });
        throw error;
      }
    },

    async keep(file, storagePath) {
      const path = pathOf(storagePath);
      await linkInto(file, path).catch((error) => {
        if (error.code !== 'EEXIST') throw error;
        return mendIfDamaged(file, path);
      });
      await syncFolder(dirname(path));
    },

    discard: ({ path }) => unlink(path).catch(() => {}),

    /** For purges: removes a photo, or a workspace's whole folder. */
    erase: (storagePath) => rm(pathOf(storagePath), { recursive: true, force: true }),

    /** Removes the temporary files that a killed process left, once they are `ageMs` old. */
    async sweep(ageMs) {
      for (const name of await readdir(incoming)) {
        const path = join(incoming, name);
        const file = await stat(path).catch(() => null);
        if (file && Date.now() - Math.floor(file.mtimeMs) >= ageMs) await store.discard({ path });
      }
    },
  };
  return store;
};
