import { createPrivateKey, createPublicKey, generateKeyPairSync, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { syncFolder } from '../photos/photoStore.js';
import { keyFingerprint } from './format.js';

export const KEY_FILE = 'evidence-key.pem';

// A hard link appears whole and never replaces a file, so racing processes end up with one key.
const createKey = async (file) => {
  const folder = path.dirname(file);
  const temporary = `${file}.${randomUUID()}.tmp`;
  const pem = generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' });
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    await writeFile(temporary, pem, { mode: 0o600, flush: true });
    await link(temporary, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    await rm(temporary, { force: true });
  }
  await syncFolder(folder);
};

const parseKey = (pem, file) => {
  try {
    const key = createPrivateKey(pem);
    if (key.asymmetricKeyType === 'ed25519') return key;
  } catch {
    // Reported below, in words that say what to do.
  }
  throw new Error(`${file} is not an Ed25519 private key. Restore it from a backup.`);
};

/** The server's signing key, made on first use. A damaged one is never replaced: seals need it. */
export const loadSigningKey = async (dataDir) => {
  const file = path.join(dataDir, KEY_FILE);
  if (!existsSync(file)) await createKey(file);
  const privateKey = parseKey(await readFile(file), file);
  const publicKey = createPublicKey(privateKey);
  return {
    privateKey,
    publicKey,
    publicPem: publicKey.export({ type: 'spki', format: 'pem' }),
    fingerprint: keyFingerprint(publicKey),
  };
};
