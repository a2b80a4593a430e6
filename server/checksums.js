import { createHash } from 'node:crypto';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const sha256OfStream = async (stream) => {
  const hash = createHash('sha256');
  for await (const chunk of stream) hash.update(chunk);
  return hash.digest('hex');
};

/** `sums` holds `[file, sha256]` pairs; the text is what `sha256sum -c` reads. */
export const writeSums = (sums) => [...sums].map(([file, hash]) => `${hash}  ${file}\n`).join('');

/** A Map from file name to SHA-256. It passes over a damaged line. */
export const readSums = (text) =>
  new Map([...text.matchAll(/^([0-9a-f]{64}) [ *](.+)$/gm)].map(([, hash, file]) => [file, hash]));
