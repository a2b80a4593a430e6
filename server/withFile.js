import { open } from 'node:fs/promises';

/** Runs `work(handle)` on a file or folder, opened for reading. */
export const withFile = async (path, work) => {
  const handle = await open(path);
  try {
    return await work(handle);
  } finally {
    // Nothing was written, and on a busy server each wait for the disk is a wait for the thread too.
    handle.close().catch(() => {});
  }
};
