import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, unlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { withFile } from '../withFile.js';

const WRITE_BYTES = 512 * 1024;

// Inside the photo folder, because a rename cannot cross file systems.
export const INCOMING_FOLDER = 'photos/.incoming';

/** Makes a file's bytes, or a folder's names, outlast a power cut. */
export const flushPath = (path) => withFile(path, (handle) => handle.sync());

const writeHashed = async (path, stream) => {
  const hash = createHash('sha256');
  const file = createWriteStream(path, { flags: 'wx', mode: 0o400, highWaterMark: WRITE_BYTES });
  // A stream may fail while the file is still being made, too early to remove it.
  const closed = new Promise((resolve) => file.once('close', resolve));
  stream.on('data', (chunk) => hash.update(chunk));
  await pipeline(stream, file).finally(() => closed);
  return { size: file.bytesWritten, sha256: hash.digest('hex') };
};

// The processes that share a folder may be on machines whose clocks differ.
const readDiskClock = async (folder) => {
  const path = join(folder, randomUUID());
  await writeFile(path, '');
  return (await stat(path).finally(() => unlink(path))).mtimeMs;
};

export const storagePathFor = ({ workspaceId, id }) => `${workspaceId}/${id}.jpg`;

/** Photos on disk. A file appears whole or not at all, and its bytes are never changed. */
export const openPhotoStore = async (dataDir) => {
  const root = join(dataDir, 'photos');
  const incoming = join(dataDir, INCOMING_FOLDER);
  await mkdir(incoming, { recursive: true, mode: 0o700 });
  await flushPath(dataDir);
  const pathOf = (storagePath) => join(root, storagePath);

  const store = {
    pathOf,

    /** Streams an upload to a temporary file: `{path, size, sha256}`. `keep` or `discard` it. */
    async receive(stream) {
      const path = join(incoming, randomUUID());
      try {
        return { path, ...(await writeHashed(path, stream)) };
      } catch (error) {
        await store.discard({ path });
        throw error;
      }
    },

    /**
     * Moves a flushed file that has the photo's recorded hash into place, where it can only replace
     * the same bytes or damaged ones. It outlasts a power cut once its folder is flushed.
     */
    async keep(file, storagePath) {
      const path = pathOf(storagePath);
      await rename(file.path, path).catch(async (error) => {
        if (error.code !== 'ENOENT') throw error;
        await mkdir(dirname(path), { recursive: true });
        await flushPath(root);
        await rename(file.path, path);
      });
    },

    flush: (workspaceId) =>
      flushPath(pathOf(workspaceId)).catch((error) => {
        // The workspace has just been erased.
        if (error.code !== 'ENOENT') throw error;
      }),

    discard: ({ path }) => unlink(path).catch(() => {}),

    /** For purges: removes a photo, or a workspace's whole folder. */
    erase: (storagePath) => rm(pathOf(storagePath), { recursive: true, force: true }),

    /** Removes the temporary files that a killed process left, once they are `ageMs` old. */
    async sweep(ageMs) {
      const names = await readdir(incoming);
      if (names.length === 0) return;
      const now = ageMs === 0 ? Infinity : await readDiskClock(incoming);
      for (const name of names) {
        const path = join(incoming, name);
        const file = await stat(path).catch(() => null);
        if (file && now - file.mtimeMs >= ageMs) await store.discard({ path });
      }
    },
  };
  return store;
};
