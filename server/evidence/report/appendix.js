import { condenseTimeline, describeEvent } from '#core';
import {
  columns,
  columnWidth,
  eachAs,
  inRows,
  labelled,
  layered,
  moved,
  rule,
  section,
  space,
  stack,
  text,
} from './boxes.js';
import { itemTitle } from './pairs.js';
import { photoFacts, photoLabel, picture } from './photo.js';
import { BODY, COLORS, muted, TEXT, tinted, TONES } from './style.js';

const GAP = 10;
const MIN_PHOTO_HEIGHT = 80;

const numberOf = (turnoverItemId, items) => items.findIndex(({ id }) => id === turnoverItemId) + 1;

const subjectOf = (photo, { record: { items }, later, t }) => {
  const number = numberOf(photo.turnoverItemId, items);
  if (number) return `${number}. ${itemTitle(items[number - 1])}`;
  return later.issues.find(({ id }) => id === photo.issueId)?.title ?? t('trail.kind.issue');
};

const gallery = (photos, context, { grid }) => {
  const width = columnWidth(grid, GAP);
  return eachAs(inRows(photos, grid), (row) => {
    const across = (cell) => columns(row.map(cell), width + GAP);
    const above = across((photo) =>
      stack([
        text(subjectOf(photo, context), TEXT.tiny, width),
        text(photoLabel(photo, context), tinted(TEXT.label, COLORS.accent), width),
      ]),
    );
    const below = stack([across((photo) => photoFacts(photo, width, context)), space(8)]);
    const free = Math.floor(BODY.height / grid) - above.height - below.height - 4;
    const wanted = Math.max(...row.map((photo) => (width * photo.height) / photo.width));
    const height = Math.max(MIN_PHOTO_HEIGHT, Math.min(free, wanted));
    return stack([above, across((photo) => picture(photo, width, height, context)), below], 2);
  });
};

const issueRow = ({ title, note, status, turnoverItemId }, { record: { items }, t }) => {
  const number = numberOf(turnoverItemId, items);
  const place = number ? `${number}. ${items[number - 1].roomName} › ` : '';
  const line = [place + title, note && t('trail.quoted', { text: note })]
    .filter(Boolean)
    .join(' – ');
  const tone = status === 'resolved' ? TONES.good : TONES.warning;
  return stack([labelled(line, TEXT.note, t(`issues.${status}`), tone), space(3)]);
};

const TIME_WIDTH = 142;
const SENTENCE_WIDTH = BODY.width - 2 * TIME_WIDTH - GAP;

const timelineRow = (sentence, device, server) =>
  layered(sentence, moved(columns([device, server], TIME_WIDTH), SENTENCE_WIDTH + GAP));

const eventRow = (event, { record, t, time, nameOf }) => {
  const times = (field) =>
    stack(
      [...new Set([time(event[field]), time(event.last[field])])].map((moment, index) =>
        text(`${index ? '– ' : ''}${moment}`, TEXT.small, TIME_WIDTH),
      ),
    );
  const sentence = describeEvent(event, { items: record.items, nameOf, t });
  const row = timelineRow(
    text(sentence, TEXT.small, SENTENCE_WIDTH),
    times('deviceAt'),
    times('serverAt'),
  );
  const note = event.note && text(t('trail.quoted', { text: event.note }), muted(TEXT.small));
  return stack([rule(), space(2.5), row, note, space(2.5)]);
};

const timeline = (context) => {
  const title = (key) => text(context.t(key), muted(TEXT.label), TIME_WIDTH);
  const header = timelineRow(space(0), title('trail.deviceTime'), title('trail.serverTime'));
  return eachAs(condenseTimeline(context.record.timeline), (event, index) =>
    stack([index === 0 && header, eventRow(event, context)], 2),
  );
};

/** What follows the checklist: replaced photos, issues, the timeline, and what came later. */
export const appendix = (context, density) => {
  const { record, later, t } = context;
  const show = (photos) => gallery(photos, context, density);
  const issueRows = eachAs(later.issues, (issue) => issueRow(issue, context));
  const issuePhotos = show(record.photos.filter((photo) => photo.kind === 'issue'));
  return [
    section(t('replacedPhotos'), null, show(record.photos.filter((photo) => photo.replaced))),
    section(t('issues.title'), record.sealed && t('issues.body'), issueRows, issuePhotos),
    section(t('trail.timeline'), null, timeline(context)),
    section(t('trail.later.title'), t('trail.later.body'), show(later.photos)),
  ];
};
