import { mapInSteps } from '../../turns.js';
import { layered, moved, rectangle, stack, text } from './boxes.js';
import { BODY, muted, PAGE, SEAL_TONES, TEXT, tinted } from './style.js';
import { STAND_IN } from './type.js';

export const paginate = (boxes) => {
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

export const titlesOn = (page) => page.map((box) => box.bookmark).filter(Boolean);

// A box takes a millisecond or so, and there may be thousands: other requests run in between.
export const collect = async (parts, { parties }) => {
  const boxes = [];
  for (const part of parts) boxes.push(await mapInSteps(parties, part));
  return boxes.flat();
};

export const lacksGlyph = (box) => box.marks.some((mark) => mark.text?.includes(STAND_IN));

export const turnoverFrame = ({ evidence: { seal }, t }) => ({
  state: t(`trail.seal.${seal.state}.title`),
  warning: seal.state !== 'sealed' && SEAL_TONES[seal.state],
});

// Pages get separated, so each one says whose it is and whether it is sealed.
const frame = ({ state, warning }, { home, issuer, t }, page, pages) => {
  const names = [state, home.propertyName, t('issuer.name', issuer)].join(' · ');
  const whose = text(names, muted(TEXT.small), BODY.width - 90);
  const footer = layered(
    { ...whose, marks: whose.marks.slice(0, 1) },
    text(t('page', { page, pages }), muted(TEXT.small), BODY.width, 1),
  );
  const placedFooter = moved(footer, PAGE.margin, PAGE.height - PAGE.bottom + 8);
  if (!warning) return placedFooter;
  const words = text(state.toUpperCase(), tinted(TEXT.item, warning.ink), PAGE.width, 0.5);
  return layered(rectangle(PAGE.width, 30, warning.fill), moved(words, 0, 12), placedFooter);
};

/** Pages of boxes as `{marks, bookmarks}`. `seal` is its `state` in words, and a `warning` tone. */
export const framePages = (pages, seal, context) =>
  pages.map((boxes, index) => ({
    bookmarks: titlesOn(boxes),
    marks: layered(
      moved(stack(boxes), PAGE.margin, PAGE.top),
      frame(seal, context, index + 1, pages.length),
    ).marks,
  }));
