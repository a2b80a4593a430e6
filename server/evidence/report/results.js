import { describeNote, eventWords, issueWords, itemWords, photoWords, shapeOf } from '#core';
import { columns, columnWidth, flowing, inRows, space, stack, text } from './boxes.js';
import { fitted, picture } from './photo.js';
import { COLORS, muted, STATUS_TONES, TEXT, tinted, TONES } from './style.js';

// The short report's items: a grid of results, and lines of text for all that has no picture.

const GAP = 8;
const MAX_REMARKS_IN_CELL = 60;
const NARROW = 150;
const MAX_REPEATS = 3;
const BRIEF_NOTE_LENGTH = 30;

const notesOn = (photo, { t }) => photo.notes.map((code) => describeNote(code, photo, t));

/**
 * A wrong clock puts the same sentences on every photo. Such notes are said once, in `legend`, and
 * `markOf(note)` gives what stands for one under a picture.
 */
export const commonNotes = (items, context) => {
  const totals = new Map();
  for (const note of items.flatMap(({ result }) => notesOn(result, context))) {
    totals.set(note, (totals.get(note) ?? 0) + 1);
  }
  const common = [...totals.keys()].filter(
    (note) => totals.get(note) > MAX_REPEATS && note.length > BRIEF_NOTE_LENGTH,
  );
  const markOf = (note) =>
    common.includes(note) ? context.t('short.note', { number: common.indexOf(note) + 1 }) : note;
  const style = tinted(TEXT.note, TONES.warning.ink);
  return { markOf, legend: common.map((note) => text(`${markOf(note)} – ${note}`, style)) };
};

const issueLine = (issue, context) => {
  const { title, status, note } = issueWords(issue, context);
  const label = [context.t('trail.issues.untitled'), status && `(${status})`];
  return `${label.filter(Boolean).join(' ')}: ${[title, note].filter(Boolean).join(' – ')}`;
};

const flagLine = (flag, context) => {
  const { remarks } = eventWords(flag, context);
  return [context.t('short.flaggedIn', flag), ...remarks].join(' – ');
};

/** `[text, colour]` for every flag and note on an item. */
const remarksOn = (item, context) => {
  const { status, remarks } = itemWords(item, context);
  const { ink } = STATUS_TONES[item.status];
  const isPlain = ['done', 'ok', 'na'].includes(item.status);
  return [
    ...(isPlain ? [] : [[status, ink]]),
    ...remarks.map(([kind, words]) => [words, kind === 'reviewNote' ? ink : COLORS.ink]),
    ...item.earlierFlags.map((flag) => [flagLine(flag, context), TONES.warning.ink]),
    ...item.issues.map((issue) => [issueLine(issue, context), TONES.warning.ink]),
  ];
};

const fullWidth = (heading, remarks) => {
  const [first, ...rest] = remarks.flatMap(([words, ink]) =>
    flowing(words, tinted(TEXT.note, ink)),
  );
  return [stack([text(heading, TEXT.label), first], 1), ...rest, space(5)];
};

/** What stands `under` an item's picture, and the remarks too long for that, which go `after` its row. */
const captionOf = (item, width, context) => {
  const photo = item.result;
  const { tags, facts } = photoWords(photo, context);
  const style = width < NARROW ? TEXT.tiny : TEXT.small;
  const [taken, uploaded, author] = facts.map((fact) => fact.join(' '));
  const origin = [author, ...(photo.round > 1 ? tags : [])].join(' · ');
  const notes = notesOn(photo, context).map(context.markOf).join(' · ');
  const remarks = remarksOn(item, context);
  const inCell = stack(remarks.map(([words, ink]) => text(words, tinted(style, ink), width)));
  const fits = inCell.height <= MAX_REMARKS_IN_CELL;
  return {
    under: stack([
      text(item.heading, { ...TEXT.label, size: style.size }, width),
      fits && inCell,
      ...[taken, uploaded, origin].map((line) => text(line, muted(style), width)),
      notes && text(notes, tinted(style, TONES.warning.ink), width),
    ]),
    after: fits ? [] : fullWidth(item.heading, remarks),
  };
};

/** The mean area of the items' pictures in a grid of `count` columns, none taller than `height`. */
export const pictureArea = (items, { count, height }) => {
  const areas = items
    .map(({ result }) => fitted(result, columnWidth(count, GAP), height))
    .map((size) => size.width * size.height);
  return areas.reduce((sum, area) => sum + area, 0) / areas.length;
};

/** Gives `rows(grid)` for items with a result. It is asked for many grids, so it keeps the captions. */
export const resultGrid = (items, context) => {
  const known = new Map();
  return function* ({ count, height }) {
    const width = columnWidth(count, GAP);
    for (const [index, row] of inRows(items, count).entries()) {
      const key = `${count} ${index}`;
      if (!known.has(key))
        known.set(
          key,
          row.map((item) => captionOf(item, width, context)),
        );
      const captions = known.get(key);
      const tall = Math.min(height, Math.max(...row.map(({ result }) => width / shapeOf(result))));
      const cell = ({ result }, column) =>
        stack([picture(result, width, tall, context), captions[column].under], 2.5);
      yield stack([columns(row.map(cell), width + GAP), space(GAP)]);
      yield* captions.flatMap(({ after }) => after);
    }
  };
};

export const itemsAsText = function* (items, context) {
  for (const item of items) {
    const remarks = remarksOn(item, context);
    const isDone = ['done', 'ok'].includes(item.status) && item.outcome === 'done';
    const status = isDone && itemWords(item, context).status;
    yield* fullWidth([item.heading, status].filter(Boolean).join(' · '), remarks);
  }
};

export const issuesAsText = function* (issues, context) {
  for (const issue of issues) yield* [...flowing(issueLine(issue, context), TEXT.note), space(3)];
};
