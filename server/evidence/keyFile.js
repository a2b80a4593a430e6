import { createPrivateKey, generateKeyPairSync, randomUUID } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { flushPath } from '../photos/photoStore.js';

// A hard link appears whole and never replaces a file, so racing processes end up with one key.
export const createKeyFile = async (file) => {
  const temporary = `${file}.${randomUUID()}.tmp`;
  const pem = generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' });
  try {
    await writeFile(temporary, pem, { mode: 0o600, flush: true });
    await link(temporary, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    await rm(temporary, { force: true });
  }
  await flushPath(dirname(file));
};

/** `{privateKey}`, or the file's `{problem}`. */
export const readKeyFile = async (file) => {
  try {
    const privateKey = createPrivateKey(await readFile(file));
    if (privateKey.asymmetricKeyType === 'ed25519') return { privateKey };
  } catch (error) {
    if (error.code === 'ENOENT') return { problem: 'is missing' };
    if (error.syscall) throw error;
  }
  return { problem: 'is not an Ed25519 private key' };
};
