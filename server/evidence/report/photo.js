import { describeNote, isDamaged, photoWords, shapeOf } from '#core';
import {
  columns,
  columnWidth,
  eachAs,
  facts,
  inRows,
  notice,
  space,
  stack,
  text,
} from './boxes.js';
import { BODY, COLORS, TEXT, tinted, TONES } from './style.js';

/** The size at which a photo fills `width` or `height`. */
export const fitted = (photo, width, height) => ({
  width: Math.max(1, Math.min(width, height * shapeOf(photo))),
  height: Math.max(1, Math.min(height, width / shapeOf(photo))),
});

/** The whole photo, never cropped, within `width` by `height`; or the reason that it is absent. */
export const picture = (photo, width, height, { t, pathOf }) => {
  const tone = isDamaged(photo) ? TONES.bad : TONES.warning;
  const instead = notice(t(`trail.absence.${photo.absence ?? 'undecodable'}`), tone, width, height);
  if (photo.absence) return instead;
  const size = fitted(photo, width, height);
  const path = pathOf(photo);
  return { height, marks: [{ kind: 'photo', photo, path, x: 0, y: 0, ...size, instead }] };
};

/** Such as "Turnover photo · Round 2". */
export const photoLabel = (photo, width, context) => {
  const { name, tags } = photoWords(photo, context);
  const color = photo.kind === 'reference' ? COLORS.body : COLORS.accent;
  return text([name, ...tags].join(' · '), tinted(TEXT.label, color), width);
};

const HASH_LINE_WIDTH = 240;
const NARROW = 170;

/** Both times, who took it, the notes and the fingerprint. */
export const photoFacts = (photo, width, context) => {
  const notes = photo.notes.map((code) => describeNote(code, photo, context.t)).join(' · ');
  const hash = width < HASH_LINE_WIDTH ? photo.sha256.replace(/.{32}/, '$& ') : photo.sha256;
  const style = width < NARROW ? TEXT.tiny : TEXT.small;
  return stack([
    facts(photoWords(photo, context).facts, style, width),
    notes && text(notes, tinted(style, TONES.warning.ink), width),
    text(hash, TEXT.hash, width),
  ]);
};

const GAP = 10;
const MIN_PHOTO_HEIGHT = 64;

/** Photos in `count` columns, each under its `caption` and over its facts, in `height` if they fit. */
export const photoRow = (photos, { count, height, caption = photoLabel }, context) => {
  const width = columnWidth(count, GAP);
  const across = (cell) => columns(photos.map(cell), width + GAP);
  const above = across((photo) => caption(photo, width, context));
  const below = across((photo) => photoFacts(photo, width, context));
  const free = height - above.height - below.height - 4;
  const wanted = Math.max(...photos.map((photo) => width / shapeOf(photo)));
  const tall = Math.max(MIN_PHOTO_HEIGHT, Math.min(free, wanted));
  return stack([above, across((photo) => picture(photo, width, tall, context)), below], 2);
};

const withSubject = (photo, width, context) =>
  stack([
    photo.heading && text(photo.heading, TEXT.tiny, width),
    photoLabel(photo, width, context),
  ]);

/** Rows of photos that each name their subject, since a page may end between them. */
export const gallery = (photos, context, { grid }) => {
  const row = { count: grid, height: Math.floor(BODY.height / grid) - 8, caption: withSubject };
  return eachAs(inRows(photos, grid), (some) => stack([photoRow(some, row, context), space(8)]));
};
