import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { moved } from './boxes.js';
import { layOutReport, limitsFor } from './layout.js';
import { pixelsOf, reducePhoto } from './reduce.js';
import { PAGE } from './style.js';
import { drawLine, FONT_FILES } from './type.js';

// The rest is for fonts and text.
const PHOTO_SHARE = 0.93;

const PAINTERS = {
  line: drawLine,
  rectangle: (doc, { x, y, width, height, radius, fill }) =>
    doc.roundedRect(x, y, width, height, radius).fill(fill),
  photo(doc, { jpeg, instead, x, y, width, height }) {
    if (jpeg) doc.image(jpeg, x, y, { fit: [width, height] });
    else paint(doc, moved(instead, x, y).marks);
  },
};

const paint = (doc, marks) => marks.forEach((mark) => PAINTERS[mark.kind](doc, mark));

const isPhoto = (mark) => mark.kind === 'photo';

const newDocument = ({ record, checkedAt }, { t, language }) => {
  const doc = new PDFDocument({
    autoFirstPage: false,
    size: [PAGE.width, PAGE.height],
    margin: 0,
    font: FONT_FILES.regular,
    lang: language,
    displayTitle: true,
    info: {
      Title: `${t('title')}: ${record.turnover.propertyName}`,
      CreationDate: new Date(checkedAt),
    },
  });
  Object.entries(FONT_FILES).forEach(([name, file]) => doc.registerFont(name, file));
  return doc;
};

const reportChunks = async function* (dossier, wording) {
  const pages = await layOutReport(dossier, wording);
  const photos = pages.flatMap((page) => page.marks.filter(isPhoto));
  const pixels = photos.reduce((sum, mark) => sum + pixelsOf(mark), 0);
  const bytesPerPixel = (limitsFor(dossier.record).bytes * PHOTO_SHARE) / pixels;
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
  const doc = newDocument(dossier, wording);
  for (const [index, { bookmarks }] of pages.entries()) {
    ahead.push(prepare(pages[index + 2]));
    const marks = await ahead.shift();
    // Drawing blocks the thread, so other requests get a turn between pages.
    await setImmediate();
    paint(doc.addPage(), marks);
    bookmarks.forEach((title) => doc.outline.addItem(title));
    for (let chunk = doc.read(); chunk; chunk = doc.read()) yield chunk;
  }
  doc.end();
  yield* doc;
};

/** The PDF, drawn a page at a time as the reader takes it. */
export const streamReport = (dossier, wording) =>
  Readable.from(reportChunks(dossier, wording), { objectMode: false });
