import {
  columns,
  columnWidth,
  eachAs,
  labelled,
  layered,
  moved,
  notice,
  rule,
  space,
  stack,
  text,
} from './boxes.js';
import { photoFacts, photoLabel, picture } from './photo.js';
import { BODY, COLORS, muted, TEXT, tinted, TONES } from './style.js';

const GAP = 10;
const MIN_PHOTO_HEIGHT = 105;
const MIN_FACTS_WIDTH = 165;
const MIN_HEIGHT_FOR_FACTS_BELOW = 190;
const LABEL_HEIGHT = 11;
const MARGIN_BELOW = 7;

const STATUS_TONES = {
  pending: TONES.warning,
  done: TONES.plain,
  na: TONES.warning,
  ok: TONES.good,
  flagged: TONES.bad,
};

export const itemTitle = (item) => `${item.roomName} › ${item.title}`;

const heading = (item, number, { t }) => {
  // The reviewer's note stays on an item while it is redone; then it belongs to the timeline.
  const reviewNote = item.reviewerId && item.reviewNote;
  const tone = STATUS_TONES[item.status];
  const remark = (key, values, color) => text(t(key, values), tinted(TEXT.note, color));
  return stack(
    [
      rule(),
      labelled(`${number}. ${itemTitle(item)}`, TEXT.item, t(`trail.status.${item.status}`), tone),
      item.naReason && remark('trail.naReason', { reason: item.naReason }, TONES.warning.ink),
      reviewNote && remark('trail.reviewNote', { note: reviewNote }, tone.ink),
    ],
    3,
  );
};

const label = (photo, width, context) => {
  const color = photo.kind === 'reference' ? COLORS.body : COLORS.accent;
  return text(photoLabel(photo, context), tinted(TEXT.label, color), width);
};

const framed = (photo, width, height, context) => {
  const title = stack([label(photo, width, context), space(1.4)]);
  return stack([title, picture(photo, width, height - title.height, context)]);
};

/** The result gets the width that its height allows, the reference what the facts can spare. */
const factsBeside = (photos, shape, height, context) => {
  const spare = BODY.width - MIN_FACTS_WIDTH - photos.length * GAP;
  const result = Math.min((height - LABEL_HEIGHT) * shape, spare / (photos.length > 1 ? 1.5 : 1));
  let left = 0;
  const frames = photos.map((photo) => {
    const width = photo.kind === 'reference' ? Math.min(result, spare - result) : result;
    const frame = moved(framed(photo, width, height, context), left);
    left += width + GAP;
    return frame;
  });
  const width = BODY.width - left;
  const about = (photo) =>
    stack([label(photo, width, context), photoFacts(photo, width, context)], 1.5);
  return layered(...frames, moved(stack(photos.map(about), 8), left));
};

const factsBelow = (photos, height, context) => {
  const width = columnWidth(2, GAP);
  const below = columns(
    photos.map((photo) => photoFacts(photo, width, context)),
    width + GAP,
  );
  const frameHeight = Math.max(MIN_PHOTO_HEIGHT, height - below.height - 3);
  const frames = photos.map((photo) => framed(photo, width, frameHeight, context));
  return stack([columns(frames, width + GAP), below], 3);
};

const comparison = (photos, available, context) => {
  const height = Math.max(MIN_PHOTO_HEIGHT, available);
  const { width: pixelsWide, height: pixelsHigh } = photos.at(-1);
  const shape = Math.min(Math.max(pixelsWide / pixelsHigh, 3 / 4), 16 / 9);
  const roomy = photos.length > 1 && shape >= 1 && height >= MIN_HEIGHT_FOR_FACTS_BELOW;
  return roomy ? factsBelow(photos, height, context) : factsBeside(photos, shape, height, context);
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
    moved(label(reference, factsWidth, context), left),
    moved(photoFacts(reference, factsWidth, context), left, LABEL_HEIGHT),
  );
};

const photosOf = (reference, actual, height, context) => {
  if (actual) return comparison([reference, actual].filter(Boolean), height, context);
  if (reference) return referenceOnly(reference, context);
  return text(context.t('trail.noPhoto'), muted(TEXT.note));
};

/** One box for each item. Photos give way to text, so that `pairsPerPage` of them fill a page. */
export const pairs = (context, { pairsPerPage }) => {
  const { items, photos } = context.record;
  const photoById = new Map(photos.map((photo) => [photo.id, photo]));
  return eachAs(items, (item, index) => {
    const top = heading(item, index + 1, context);
    const height = Math.floor(BODY.height / pairsPerPage) - top.height - MARGIN_BELOW - 2;
    const [reference, actual] = [item.referencePhotoId, item.photoId].map((id) =>
      photoById.get(id),
    );
    const body = photosOf(reference, actual, height, context);
    const opensRoom = item.roomId !== items[index - 1]?.roomId;
    return {
      ...stack([top, space(2), body, space(MARGIN_BELOW)]),
      bookmark: opensRoom && item.roomName,
    };
  });
};
