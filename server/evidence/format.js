import { createHash } from 'node:crypto';

// The evidence ZIP's format, shared by its writer and by the checker that needs no server.

export const FILES = {
  manifest: 'manifest.json',
  manifestSignature: 'manifest.sig',
  publicKey: 'public-key.pem',
  report: 'report.pdf',
  readme: 'README.txt',
  sums: 'SHA256SUMS',
  sumsSignature: 'SHA256SUMS.sig',
};

export const PHOTO_FOLDER = 'photos';
export const AFTER_SEAL_FOLDER = 'after-seal';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const sha256OfStream = async (stream) => {
  const hash = createHash('sha256');
  for await (const chunk of stream) hash.update(chunk);
  return hash.digest('hex');
};

/** The same as `sha256sum public-key.pem`. */
export const keyFingerprint = (publicKey) =>
  sha256(publicKey.export({ type: 'spki', format: 'pem' }));

/** `sums` is a Map from file name to SHA-256; the text is what `sha256sum -c` reads. */
export const writeSums = (sums) => [...sums].map(([file, hash]) => `${hash}  ${file}\n`).join('');

export const readSums = (text) =>
  new Map([...text.matchAll(/^([0-9a-f]{64}) [ *](.+)$/gm)].map(([, hash, file]) => [file, hash]));
