import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { chmod, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { readRows } from '../../db/rows.js';
import { openDossier } from '../../evidence/dossier.js';
import { layOutReport } from '../../evidence/report/layout.js';
import { wordingFor } from '../../evidence/wording.js';
import { addPhoto, bodyOf } from '../../../tests/support/index.js';

export const fetchEvidence = (client, turnover, what, headers) =>
  client.request('GET', `/turnovers/${turnover.id}/${what}`, undefined, headers);

export const evidenceOf = async (...request) => bodyOf(await fetchEvidence(...request));

/** A ZIP's files as a Map from name to bytes. */
export const unpack = async (bytes) => {
  const zip = await yauzl.fromBufferPromise(bytes);
  const files = new Map();
  for await (const entry of zip.eachEntry()) {
    files.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
  }
  return files;
};

export const filesOf = async (client, turnover) =>
  unpack(await evidenceOf(client, turnover, 'evidence.zip'));

export const manifestIn = (files) => JSON.parse(files.get('manifest.json'));

/** Writes `[name, bytes]` pairs as a ZIP in the server's temporary folder, and gives its path. */
export const pack = async (server, entries) => {
  const path = join(server.dataDir, `${randomUUID()}.zip`);
  const zip = new yazl.ZipFile();
  for (const [name, bytes] of entries) {
    if (name.endsWith('/')) zip.addEmptyDirectory(name);
    else zip.addBuffer(Buffer.from(bytes), name);
  }
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(path));
  return path;
};

export const withFlippedBit = (bytes) => {
  const copy = Buffer.from(bytes);
  copy[copy.length >> 1] ^= 1;
  return copy;
};

export const storedPath = (server, photo) => server.app.photoStore.pathOf(photo.storagePath);

/** Does what a failing disk, or someone with a shell on the server, would. */
export const damageStored = async (server, photo) => {
  const path = storedPath(server, photo);
  await chmod(path, 0o600);
  await writeFile(path, withFlippedBit(await readFile(path)));
};

/** The report's pages as laid out: each one's text, and its photo marks. */
export const reportPages = async ({ app }, { id }, language = 'en') => {
  const [turnover] = await readRows(app.db, 'turnovers', 'id', [id]);
  const dossier = await openDossier(app, turnover);
  const pages = await layOutReport(dossier, wordingFor(dossier, language));
  return pages.map(({ marks }) => ({
    marks,
    text: marks.flatMap((mark) => mark.text ?? []).join(' '),
    photos: marks.filter((mark) => mark.kind === 'photo'),
  }));
};

export const pageCount = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

/** Photographs an item of a running turnover again. */
export const retake = async (cleaner, item, options) => {
  const photo = await addPhoto(cleaner, { turnoverItemId: item.id }, options);
  await cleaner.perform('turnoverItem.complete', { id: item.id, photoId: photo.id });
  return photo;
};

/** Flags `items` of a submitted turnover, has them redone and submitted, and gives the new photos. */
export const secondRound = async ({ owner, cleaner }, { id }, items, options = {}) => {
  const { note = 'Stain on towel', photoFor } = options;
  await owner.performAll([
    ...items.map((item) => ['turnoverItem.review', { id: item.id, verdict: 'flagged', note }]),
    ['turnover.requestFixes', { id, round: 1 }],
  ]);
  await cleaner.perform('turnover.open', { id, round: 1 });
  const photos = [];
  for (const [index, item] of items.entries()) {
    photos.push(await retake(cleaner, item, { bytes: await photoFor?.(item, index) }));
  }
  await cleaner.perform('turnover.submit', { id, round: 2 });
  return photos;
};

export const raiseIssue = async (client, turnover, fields, photoOptions) => {
  const id = randomUUID();
  const place = { propertyId: turnover.propertyId, turnoverId: turnover.id };
  await client.perform('issue.save', { id, ...place, title: 'Cracked tile', ...fields });
  const photo = await addPhoto(client, { issueId: id }, photoOptions);
  await client.perform('issue.save', { id, photoIds: [photo.id] });
  return { id, photo };
};
