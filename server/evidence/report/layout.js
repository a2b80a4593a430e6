import { appendix, howToCheck } from './appendix.js';
import { collect, framePages, lacksGlyph, paginate, titlesOn, turnoverFrame } from './pages.js';
import { pairs } from './pairs.js';
import { summary } from './summary.js';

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

const arrange = async (context, density) => {
  const boxes = await collect([pairs(context, density), ...appendix(context, density)], context);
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

/** The report as pages of `{marks, bookmarks}`, as roomy as its page limit allows. */
export const layOutReport = async (dossier, wording) => {
  const context = { ...dossier, ...wording };
  let pages;
  for (const density of DENSITIES) {
    pages = await arrange(context, density);
    if (pages.length <= limitsFor(dossier.evidence).pages) break;
  }
  return framePages(pages, turnoverFrame(context), context);
};
