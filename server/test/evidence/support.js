import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { chmod, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { findMember } from '../../auth/membership.js';
import { readRows } from '../../db/rows.js';
import { openDamageDossier } from '../../evidence/damageDossier.js';
import { openDossier } from '../../evidence/dossier.js';
import { readIssuer } from '../../evidence/issuer.js';
import { layOutDamageReport } from '../../evidence/report/damage.js';
import { layOutReport } from '../../evidence/report/layout.js';
import { layOutShortReport } from '../../evidence/report/short.js';
import { PAGE } from '../../evidence/report/style.js';
import { widthOf } from '../../evidence/report/type.js';
import { openShortDossier } from '../../evidence/shortDossier.js';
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

const openAs = async ({ app }, table, { id }, open, query, client) => {
  const [row] = await readRows(app.db, table, 'id', [id]);
  const member = client && (await findMember(app.db, client.user.id, row.workspaceId));
  const request = { server: app, protocol: 'https', host: 'clean.example.com' };
  const issuer = await readIssuer(request, row.workspaceId);
  return { ...(await open(app, row, query, member)), issuer, parties: [row.workspaceId] };
};

/** What the routes make a turnover's full report and ZIP from. */
export const dossierOf = (server, turnover) => openAs(server, 'turnovers', turnover, openDossier);

/** A report's pages as laid out: each one's text, and its photo marks. */
const pagesOf = async (layOut, dossier, language = 'en') =>
  (await layOut(dossier, wordingFor(dossier, language))).map(({ marks }) => ({
    marks,
    text: marks.flatMap((mark) => mark.text ?? []).join(' '),
    photos: marks.filter((mark) => mark.kind === 'photo'),
  }));

export const reportPages = async (server, turnover, language) =>
  pagesOf(layOutReport, await dossierOf(server, turnover), language);

const claimPages =
  (table, open, layOut) =>
  async (client, row, query = {}) =>
    pagesOf(layOut, await openAs(client.server, table, row, open, query, client), query.lang);

export const shortPages = claimPages('turnovers', openShortDossier, layOutShortReport);
export const damagePages = claimPages('issues', openDamageDossier, layOutDamageReport);

export const textOf = (pages) => pages.map((page) => page.text).join(' ');

export const photoIdsOn = (...pages) =>
  pages.flatMap((page) => page.photos.map(({ photo }) => photo.id));

export const assertInsideMargins = (pages) => {
  for (const mark of pages.flatMap((page) => page.marks)) {
    const width = mark.kind === 'line' ? widthOf(mark.text, mark.style) : mark.width;
    // The warning above a page that is not sealed spans the whole sheet.
    assert.ok(width === PAGE.width || mark.x + width <= PAGE.width - PAGE.margin + 0.01, mark.text);
    assert.ok(mark.y + (mark.height ?? mark.style.size) < PAGE.height - 10, mark.text);
  }
};

/** Cycles through `jpegs`, with a tail that makes each file a different one. */
export const cycle = (jpegs) => {
  let count = 0;
  return () => Buffer.concat([jpegs[count % jpegs.length], Buffer.from(String((count += 1)))]);
};

/** Noise as coarse as a report's own pixels, which no reduction can smooth away. */
export const staticPhoto = (width, height) =>
  sharp(createHash('shake128', { outputLength: width * height * 3 }).digest(), {
    raw: { width, height, channels: 3 },
  })
    .jpeg({ quality: 70 })
    .toBuffer();

/** The room photos in `PHOTO_SAMPLES`. */
export const samplePhotos = async () => {
  const folder = join(process.env.PHOTO_SAMPLES, 'rooms');
  return Promise.all((await readdir(folder)).map((name) => readFile(join(folder, name))));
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
