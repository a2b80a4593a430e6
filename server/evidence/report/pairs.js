import { itemWords, shapeOf } from '#core';
import { labelled, layered, moved, notice, rule, space, stack, text, together } from './boxes.js';
import { gallery, photoFacts, photoLabel, photoRow, picture } from './photo.js';
import { BODY, COLORS, muted, STATUS_TONES, TEXT, tinted, TONES } from './style.js';

const GAP = 10;
const MIN_PHOTO_HEIGHT = 105;
const MIN_FACTS_WIDTH = 165;
const MIN_HEIGHT_FOR_FACTS_BELOW = 190;
const LABEL_HEIGHT = 11;
const MARGIN_BELOW = 7;

const heading = (item, context) => {
  const { status, remarks } = itemWords(item, context);
  const tone = STATUS_TONES[item.status];
  const inkOf = (kind) => ({ note: COLORS.ink, reviewNote: tone.ink })[kind] ?? TONES.warning.ink;
  return [
    stack([rule(), labelled(item.heading, TEXT.item, status, tone)], 3),
    ...remarks.map(([kind, words]) => moved(text(words, tinted(TEXT.note, inkOf(kind))), 0, 3)),
  ];
};

const framed = (photo, width, height, context) => {
  const title = stack([photoLabel(photo, width, context), space(1.4)]);
  return stack([title, picture(photo, width, height - title.height, context)]);
};

/** The result gets the width that its height allows, the reference what the facts can spare. */
const factsBeside = (photos, shape, height, context) => {
  const spare = BODY.width - MIN_FACTS_WIDTH - photos.length * GAP;
  const shares = photos[0].kind === 'reference' ? 1.5 : photos.length;
  const result = Math.min((height - LABEL_HEIGHT) * shape, spare / shares);
  let left = 0;
  const frames = photos.map((photo) => {
    const width = photo.kind === 'reference' ? Math.min(result, spare - result) : result;
    const frame = moved(framed(photo, width, height, context), left);
    left += width + GAP;
    return frame;
  });
  const width = BODY.width - left;
  const about = (photo) =>
    stack([photoLabel(photo, width, context), photoFacts(photo, width, context)], 1.5);
  return layered(...frames, moved(stack(photos.map(about), 8), left));
};

const comparison = (photos, available, context) => {
  const height = Math.max(MIN_PHOTO_HEIGHT, available);
  const shape = Math.min(Math.max(shapeOf(photos.at(-1)), 3 / 4), 16 / 9);
  const count = photos.length;
  const roomy = shape >= 1 && height >= MIN_HEIGHT_FOR_FACTS_BELOW;
  if (count === 1 || (count === 2 && !roomy)) return factsBeside(photos, shape, height, context);
  return photoRow(photos, { count, height }, context);
};

// The gap is made plain, so that nobody takes the reference for the result.
const referenceOnly = (reference, context) => {
  const width = 130;
  const gap = notice(context.t('trail.noPhoto'), TONES.plain, width, 85);
  const left = 2 * (width + GAP);
  const factsWidth = BODY.width - left;
  return layered(
    framed(reference, width, 85 + LABEL_HEIGHT, context),
    moved(gap, width + GAP, LABEL_HEIGHT),
    moved(photoLabel(reference, factsWidth, context), left),
    moved(photoFacts(reference, factsWidth, context), left, LABEL_HEIGHT),
  );
};

const photosOf = ({ reference, found, result }, height, context) => {
  if (found || result)
    return comparison([reference, found, result].filter(Boolean), height, context);
  if (reference) return referenceOnly(reference, context);
  return text(context.t('trail.noPhoto'), muted(TEXT.note));
};

/** Each item's boxes. Photos give way to text, so that `pairsPerPage` items fill a page. */
export const pairs = function* (context, density) {
  for (const { name, items } of context.evidence.rooms) {
    for (const item of items) {
      const top = [...heading(item, context), space(2)];
      const share = Math.floor(BODY.height / density.pairsPerPage);
      const body = photosOf(item, share - stack(top).height - MARGIN_BELOW, context);
      const [first, ...rest] = together([...top, stack([body, space(MARGIN_BELOW)])]);
      yield { ...first, bookmark: item === items[0] && name };
      yield* rest;
      yield* gallery(item.further, context, density);
    }
  }
};
