import { createHash } from 'node:crypto';
import { withFile } from './withFile.js';

const READ_BYTES = 256 * 1024;

// These say nothing about the file that was asked for.
const OUT_OF_RESOURCES = ['EMFILE', 'ENFILE', 'ENOMEM'];

export const isFaultOfFile = ({ syscall, code }) =>
  ['open', 'read'].includes(syscall) && !OUT_OF_RESOURCES.includes(code);

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const sha256OfStream = async (stream) => {
  const hash = createHash('sha256');
  for await (const chunk of stream) hash.update(chunk);
  return hash.digest('hex');
};

// Fresh buffers for each of a turnover's files would set off one garbage collection after another.
const spareBuffers = [];

const chunksOf = async function* (file) {
  const buffer = spareBuffers.pop() ?? Buffer.allocUnsafe(READ_BYTES);
  for (let size; (size = (await file.read(buffer)).bytesRead);) yield buffer.subarray(0, size);
  spareBuffers.push(buffer);
};

/** `intact`, `changed`, or `missing`, which includes a file that the disk can no longer read. */
export const checkFile = async (path, expected) => {
  try {
    const found = await withFile(path, (file) => sha256OfStream(chunksOf(file)));
    return found === expected ? 'intact' : 'changed';
  } catch (error) {
    if (!isFaultOfFile(error)) throw error;
    return 'missing';
  }
};

/** `sums` holds `[file, sha256]` pairs; the text is what `sha256sum -c` reads. */
export const writeSums = (sums) => [...sums].map(([file, hash]) => `${hash}  ${file}\n`).join('');

/** A Map from file name to SHA-256. It passes over a damaged line. */
export const readSums = (text) =>
  new Map([...text.matchAll(/^([0-9a-f]{64}) [ *](.+)$/gm)].map(([, hash, file]) => [file, hash]));
