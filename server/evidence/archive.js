import { createHash, sign } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import yazl from 'yazl';
import { sha256, writeSums } from '../checksums.js';
import { FILES } from './format.js';
import { writeReadme } from './readme.js';
import { streamReport } from './report/stream.js';

const withHash = async function* (stream, onHash) {
  const hash = createHash('sha256');
  for await (const chunk of stream) {
    hash.update(chunk);
    yield chunk;
  }
  onHash(hash.digest('hex'));
};

/** A ZIP whose entries open one at a time, as the reader asks for more, and close if it leaves. */
const lazyZip = (mtime) => {
  const zip = new yazl.ZipFile();
  const output = zip.outputStream;
  const abort = (error) => output.destroy(error);
  let source;
  zip.on('error', abort);
  output.once('close', () => source?.destroy());
  return {
    add: (file, open) =>
      zip.addReadStreamLazy(file, { mtime, compress: false }, (provide) => {
        if (output.destroyed) return;
        source = open().on('error', abort);
        provide(null, source);
      }),
    finish() {
      zip.end();
      return output;
    },
  };
};

const streamOf = (source) => Readable.from(source, { objectMode: false });

/**
 * The evidence ZIP. The report and README are made now, so the seal cannot cover them; instead
 * SHA256SUMS, which lists them, is signed too.
 */
export const streamArchive = (dossier, wording, signingKey) => {
  const { record, later, manifest, signature, earlierKeyPem, checkedAt } = dossier;
  const zip = lazyZip(new Date(checkedAt));
  const sums = new Map();
  const addListed = (file, content) => {
    sums.set(file, sha256(content));
    zip.add(file, () => streamOf(content));
  };

  addListed(FILES.readme, writeReadme(dossier, wording));
  addListed(FILES.manifest, manifest);
  if (signature) addListed(FILES.manifestSignature, signature);
  addListed(FILES.publicKey, signingKey.publicPem);
  if (earlierKeyPem) addListed(FILES.sealKey, earlierKeyPem);
  zip.add(FILES.report, () =>
    streamOf(withHash(streamReport(dossier, wording), (hash) => sums.set(FILES.report, hash))),
  );

  for (const photo of [...record.photos, ...later.photos].filter(({ file }) => file)) {
    // A damaged photo is listed but left out, so that every checker names it.
    sums.set(photo.file, photo.sha256);
    if (photo.status === 'intact') zip.add(photo.file, () => createReadStream(photo.path));
  }

  zip.add(FILES.sums, () => streamOf(writeSums(sums)));
  zip.add(FILES.sumsSignature, () =>
    streamOf(sign(null, Buffer.from(writeSums(sums)), signingKey.privateKey)),
  );
  return zip.finish();
};
