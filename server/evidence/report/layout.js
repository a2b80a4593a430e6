import { setImmediate } from 'node:timers/promises';
import { appendix, howToCheck } from './appendix.js';
import { layered, moved, rectangle, stack, text } from './boxes.js';
import { pairs } from './pairs.js';
import { BODY, muted, PAGE, SEAL_TONES, TEXT, tinted } from './style.js';
import { summary } from './summary.js';
import { STAND_IN } from './type.js';

/** Card disputes take 19 pages and 4.5 MB. A checklist of over 40 items gets more in proportion. */
export const limitsFor = ({ summary }) => {
  const scale = Math.max(1, summary.figures.items / 40);
  return { pages: 19 * scale, bytes: 4_500_000 * scale };
};

// From the roomiest down. `grid` is the rows and columns of a page of further photos.
const DENSITIES = [
  { pairsPerPage: 3, grid: 3 },
  { pairsPerPage: 3, grid: 4 },
  { pairsPerPage: 4, grid: 3 },
  { pairsPerPage: 4, grid: 4 },
];

const paginate = (boxes) => {
  const pages = [];
  let free = 0;
  for (const box of boxes) {
    if (box.height > free) {
      pages.push([]);
      free = BODY.height;
    }
    pages.at(-1).push(box);
    free -= box.height;
  }
  return pages;
};

const titlesOn = (page) => page.map((box) => box.bookmark).filter(Boolean);

// A box takes a millisecond or so, and there may be thousands: other requests run in between.
const collect = async (parts) => {
  const boxes = [];
  for (const part of parts) {
    for (const box of part) boxes.push(await setImmediate(box));
  }
  return boxes;
};

const lacksGlyph = (box) => box.marks.some((mark) => mark.text?.includes(STAND_IN));

const arrange = async (context, density) => {
  const boxes = await collect([pairs(context, density), ...appendix(context, density)]);
  const undrawable = [...summary(context, []), ...boxes].some(lacksGlyph);
  const body = paginate([...boxes, ...howToCheck(context, undrawable)]);
  const openingOf = (length) => {
    const bookmarks = body.flatMap((page, index) =>
      titlesOn(page).map((title) => ({ title, page: length + index + 1 })),
    );
    return paginate(summary(context, bookmarks));
  };
  // The summary cites page numbers, which depend on its own length.
  return [...openingOf(openingOf(1).length), ...body];
};

// Pages get separated, so each one says whose it is and whether it is sealed.
const frame = ({ evidence: { turnover, seal }, t }, page, pages) => {
  const tone = SEAL_TONES[seal.state];
  const state = t(`trail.seal.${seal.state}.title`);
  const whose = text(`${state} · ${turnover.propertyName}`, muted(TEXT.small), BODY.width - 90);
  const footer = layered(
    { ...whose, marks: whose.marks.slice(0, 1) },
    text(t('page', { page, pages }), muted(TEXT.small), BODY.width, 1),
  );
  const placedFooter = moved(footer, PAGE.margin, PAGE.height - PAGE.bottom + 8);
  if (seal.state === 'sealed') return placedFooter;
  const warning = text(state.toUpperCase(), tinted(TEXT.item, tone.ink), PAGE.width, 0.5);
  return layered(rectangle(PAGE.width, 30, tone.fill), moved(warning, 0, 12), placedFooter);
};

/** The report as pages of `{marks, bookmarks}`, as roomy as its page limit allows. */
export const layOutReport = async (dossier, wording) => {
  const context = { ...dossier, ...wording };
  let pages;
  for (const density of DENSITIES) {
    pages = await arrange(context, density);
    if (pages.length <= limitsFor(dossier.evidence).pages) break;
  }
  return pages.map((boxes, index) => ({
    bookmarks: titlesOn(boxes),
    marks: layered(
      moved(stack(boxes), PAGE.margin, PAGE.top),
      frame(context, index + 1, pages.length),
    ).marks,
  }));
};
