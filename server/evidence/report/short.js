import { issuesIntro, zonedTime } from '#core';
import { section, space, text } from './boxes.js';
import { closing } from './closing.js';
import { collect, framePages, lacksGlyph, paginate, turnoverFrame } from './pages.js';
import { commonNotes, issuesAsText, itemsAsText, pictureArea, resultGrid } from './results.js';
import { shortOpening } from './shortOpening.js';
import { muted, TEXT } from './style.js';
import { identifiers } from './summary.js';

/** The strictest card disputes take 4 pages and 1 MB. Over 40 items get more in proportion. */
export const shortLimitsFor = ({ items }) => {
  const scale = Math.max(1, items.length / 40);
  return { pages: Math.ceil(4 * scale), bytes: 1_000_000 * scale };
};

const HEIGHTS = [225, 190, 165, 145, 126, 116, 106, 94, 84];
const GRIDS = [2, 3, 4, 5].flatMap((count) => HEIGHTS.map((height) => ({ count, height })));
// No picture is made smaller than in this grid to save a page, since it could not be judged.
const SMALLEST_GRID = { count: 4, height: 84 };
const SMALLEST_UPRIGHT_GRID = { count: 5, height: 116 };

/** The grids worth trying, from the largest pictures down. */
const gridsFor = (items) => {
  if (items.length === 0) return [SMALLEST_GRID];
  const areaIn = (grid) => pictureArea(items, grid);
  const least = Math.max(...[SMALLEST_GRID, SMALLEST_UPRIGHT_GRID].map(areaIn));
  // Of grids that give the same pictures, the one with most columns takes the least room.
  const byArea = new Map(GRIDS.map((grid) => [areaIn(grid), grid]));
  const areas = [...byArea.keys()].filter((area) => area >= least).sort((a, b) => b - a);
  return areas.map((area) => byArea.get(area));
};

/** A grid has no room for a month's name or an offset in every time: the usual offset is said once. */
const withBriefTimes = (context) => {
  const { home, t } = context;
  const usual = zonedTime(home.startedAt ?? home.dueAt, home.timezone).offset;
  const timeOf = (iso) => {
    const { day, clock, offset } = zonedTime(iso, home.timezone);
    return `${day} ${clock}${offset === usual ? '' : ` UTC${offset}`}`;
  };
  const intro = t('short.results', { timezone: home.timezone, offset: `UTC${usual}` });
  return { ...context, timeOf, intro };
};

/** The short report as pages, with the largest pictures that its page limit allows. */
export const layOutShortReport = async (dossier, wording) => {
  const context = { ...dossier, ...wording };
  const { evidence, excerpt, t } = context;
  const pictured = excerpt.items.filter((item) => item.result);
  const others = excerpt.items.filter((item) => !item.result);
  const brief = withBriefTimes(context);
  const { markOf, legend } = commonNotes(pictured, context);
  const rowsIn = resultGrid(pictured, { ...brief, markOf });

  const opening = shortOpening(context);
  if (pictured.length > 0) opening.push(text(brief.intro, muted(TEXT.note)), ...legend, space(4));
  const rest = await collect(
    [
      section(t('short.withoutPhoto'), null, itemsAsText(others, context)),
      section(
        t('trail.issues.title'),
        issuesIntro(evidence, context),
        issuesAsText(excerpt.issues, context),
      ),
    ],
    context,
  );
  const { photos: total } = excerpt.leftOut;
  const leftOut = [t('short.leftOut'), total > 0 && t('short.otherPhotos', { total })];

  let pages;
  for (const grid of gridsFor(pictured)) {
    const boxes = [...opening, ...(await collect([rowsIn(grid)], context)), ...rest];
    const end = closing(leftOut, identifiers(context), context, boxes.some(lacksGlyph));
    pages = paginate([...boxes, end]);
    const isSmallPrintAlone = pages.at(-1).length === 1;
    if (pages.length <= shortLimitsFor(excerpt).pages && !isSmallPrintAlone) break;
  }
  return framePages(pages, turnoverFrame(context), context);
};
