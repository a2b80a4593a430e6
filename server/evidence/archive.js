import { createHash, sign } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import yazl from 'yazl';
import { sha256, writeSums } from '../checksums.js';
import { FILES } from './format.js';
import { writeReadme } from './readme.js';
import { streamReport } from './report/stream.js';
import { wordingFor } from './wording.js';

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
    end: () => zip.end(),
    abort,
    output,
  };
};

const streamOf = (source) => Readable.from(source, { objectMode: false });

const addTheRest = (zip, sums, dossier, { language, signingKey }) => {
  const { files, pathOf, manifest, signature, earlierKeyPem } = dossier;
  const addListed = (file, content) => {
    sums.set(file, sha256(content));
    zip.add(file, () => streamOf(content));
  };

  addListed(FILES.readme, writeReadme(dossier, wordingFor(dossier, language)));
  addListed(FILES.manifest, manifest);
  if (signature) addListed(FILES.manifestSignature, signature);
  addListed(FILES.publicKey, signingKey.publicPem);
  if (earlierKeyPem) addListed(FILES.sealKey, earlierKeyPem);

  for (const photo of files) {
    // A damaged photo is listed but left out, so that every checker names it.
    sums.set(photo.file, photo.sha256);
    if (photo.intact) zip.add(photo.file, () => createReadStream(pathOf(photo)));
  }

  zip.add(FILES.sums, () => streamOf(writeSums(sums)));
  zip.add(FILES.sumsSignature, () =>
    streamOf(sign(null, Buffer.from(writeSums(sums)), signingKey.privateKey)),
  );
};

/**
 * The evidence ZIP. The report and README are made now, so the seal cannot cover them; instead
 * SHA256SUMS, which lists them, is signed too.
 */
export const streamArchive = (opening, language, { signingKey, now }) => {
  const zip = lazyZip(new Date(now()));
  const sums = new Map();
  // First, since it keeps the download alive until the dossier is open.
  zip.add(FILES.report, () =>
    streamOf(withHash(streamReport(opening, language), (hash) => sums.set(FILES.report, hash))),
  );
  opening
    .then((dossier) => addTheRest(zip, sums, dossier, { language, signingKey }))
    .then(zip.end, zip.abort);
  return zip.output;
};
