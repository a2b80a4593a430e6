import { createPublicKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';

/** The keys in a PEM file. A server that has lost a key publishes several. */
export const readPublicKeys = async (file) => {
  const text = await readFile(file, 'utf8');
  try {
    return text.match(/-----BEGIN [^]+?-----END .+/g).map((pem) => createPublicKey(pem));
  } catch {
    throw new Error(`${file} is not a public key in PEM form.`);
  }
};
