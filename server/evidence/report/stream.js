import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { SECOND_MS } from '#core';
import { mapInSteps, turns } from '../../turns.js';
import { wordingFor } from '../wording.js';
import { moved } from './boxes.js';
import { DAMAGE_LIMITS, layOutDamageReport } from './damage.js';
import { layOutReport, limitsFor } from './layout.js';
import { pixelsOf, reducePhoto } from './reduce.js';
import { layOutShortReport, shortLimitsFor } from './short.js';
import { PAGE } from './style.js';
import { drawLine } from './type.js';

// Upper bounds of what all else adds to the file. Each glyph that is used is embedded once.
const BYTES_PER = { file: 12_000, page: 600, mark: 40, photo: 300, character: 1, glyph: 200 };
const MIN_PHOTO_SHARE = 0.5;

const MAX_SILENCE_MS = 2 * SECOND_MS;

/** Resolves as `work` does, or to null once a downloader needs a sign of life. */
export const unlessSlow = (work) =>
  Promise.race([work, sleep(MAX_SILENCE_MS, null, { ref: false })]);

const PAINTERS = {
  line: drawLine,
  rectangle: (doc, { x, y, width, height, radius, fill }) =>
    doc.roundedRect(x, y, width, height, radius).fill(fill),
  photo(doc, { jpeg, instead, x, y, width, height }) {
    if (jpeg) doc.image(jpeg, x, y, { fit: [width, height] });
    else for (const mark of moved(instead, x, y).marks) paint(doc, mark);
  },
};

const paint = (doc, mark) => PAINTERS[mark.kind](doc, mark);

const isPhoto = (mark) => mark.kind === 'photo';

const bytesBesidePhotos = (pages) => {
  const marks = pages.flatMap((page) => page.marks);
  const lines = marks.filter((mark) => mark.text);
  const glyphs = new Set();
  for (const { text, style } of lines) for (const sign of text) glyphs.add(style.font + sign);
  const totals = {
    file: 1,
    page: pages.length,
    mark: marks.length,
    photo: marks.filter(isPhoto).length,
    character: lines.reduce((sum, { text }) => sum + text.length, 0),
    glyph: glyphs.size,
  };
  return Object.keys(totals).reduce((sum, name) => sum + totals[name] * BYTES_PER[name], 0);
};

const newDocument = (language) =>
  new PDFDocument({
    autoFirstPage: false,
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: null,
    lang: language,
    displayTitle: true,
  });

const unsent = function* (doc) {
  for (let chunk = doc.read(); chunk; chunk = doc.read()) yield chunk;
};

const pdfChunks = async function* (plan, language) {
  const doc = newDocument(language);
  yield* unsent(doc);
  const planning = plan();
  // Empty objects, which readers pass over, keep the download alive meanwhile.
  while (!(await unlessSlow(planning))) {
    doc.ref({}).end();
    yield* unsent(doc);
  }
  const { pages, maxBytes, info, parties } = await planning;
  Object.assign(doc.info, info);

  const photos = pages.flatMap((page) => page.marks.filter(isPhoto));
  const pixels = photos.reduce((sum, mark) => sum + pixelsOf(mark), 0);
  const photoBytes = Math.max(maxBytes - bytesBesidePhotos(pages), maxBytes * MIN_PHOTO_SHARE);
  const bytesPerPixel = photoBytes / pixels;
  const withJpeg = async (mark) =>
    isPhoto(mark)
      ? { ...mark, jpeg: await reducePhoto(mark, pixelsOf(mark) * bytesPerPixel) }
      : mark;
  const prepare = (page) => {
    const marks = Promise.all(page?.marks.map(withJpeg) ?? []);
    // If the reader leaves, nobody awaits the pages that were prepared ahead.
    marks.catch(() => {});
    return marks;
  };

  const ahead = [prepare(pages[0]), prepare(pages[1])];
  // A page is let go once it is drawn, since hundreds of them take tens of megabytes.
  while (pages.length > 0) {
    ahead.push(prepare(pages[2]));
    const { bookmarks } = pages.shift();
    const marks = await ahead.shift();
    doc.addPage();
    await mapInSteps(parties, marks, (mark) => paint(doc, mark));
    bookmarks.forEach((title) => doc.outline.addItem(title));
    yield* unsent(doc);
  }
  await turns.laterSteps(parties, () => doc.end());
  yield* doc;
};

/** A PDF, drawn a page at a time as it is read. `plan()` resolves to `{pages, maxBytes, info, parties}`. */
const streamPdf = (plan, language) =>
  Readable.from(pdfChunks(plan, language), { objectMode: false });

/** Gives `stream(opening, language)` for one kind of report, of what `opening` resolves to. */
const streamOf = (layOut, maxBytesOf, titleKey) => (opening, language) =>
  streamPdf(async () => {
    const dossier = await opening;
    const { home, issuer, madeAt, parties } = dossier;
    const wording = wordingFor(dossier, language);
    return {
      pages: await layOut(dossier, wording),
      maxBytes: maxBytesOf(dossier),
      parties,
      info: {
        Title: `${wording.t(titleKey)}: ${home.propertyName}`,
        Author: issuer.workspace,
        Creator: issuer.product,
        CreationDate: new Date(madeAt),
      },
    };
  }, language);

export const streamReport = streamOf(
  layOutReport,
  ({ evidence }) => limitsFor(evidence).bytes,
  'title',
);

export const streamShortReport = streamOf(
  layOutShortReport,
  ({ excerpt }) => shortLimitsFor(excerpt).bytes,
  'short.title',
);

export const streamDamageReport = streamOf(
  layOutDamageReport,
  () => DAMAGE_LIMITS.bytes,
  'damage.title',
);
