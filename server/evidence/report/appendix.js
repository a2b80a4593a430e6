import { eventWords, issuesIntro, issueWords } from '#core';
import {
  columns,
  eachAs,
  labelled,
  layered,
  moved,
  rule,
  section,
  space,
  stack,
  text,
  together,
} from './boxes.js';
import { gallery } from './photo.js';
import { BODY, muted, TEXT, TONES } from './style.js';

const GAP = 10;

const issues = function* (context, density) {
  for (const issue of context.evidence.issues) {
    const { title, status, note, facts: about } = issueWords(issue, context);
    const tone = issue.status === 'resolved' ? TONES.good : TONES.warning;
    // Most are flags, which the timeline has too, so one without photos takes little room.
    const isBrief = issue.photos.length === 0;
    const [line, style] = isBrief
      ? [[title, note].filter(Boolean).join(' – '), TEXT.note]
      : [title, TEXT.item];
    const heading = status ? labelled(line, style, status, tone) : text(line, style);
    const [firstRow, ...rows] = gallery(issue.photos, context, density);
    yield* together([
      stack([rule(), heading], 2),
      status && text(about.map((fact) => fact.join(' ')).join(' · '), muted(TEXT.tiny)),
      !isBrief && note && moved(text(note, TEXT.note), 0, 2),
      space(3),
      firstRow,
    ]);
    yield* rows;
  }
};

const TIME_WIDTH = 142;
const SENTENCE_WIDTH = BODY.width - 2 * TIME_WIDTH - GAP;

const timelineRow = (sentence, device, server) =>
  layered(sentence, moved(columns([device, server], TIME_WIDTH), SENTENCE_WIDTH + GAP));

const times = (moments) =>
  stack(
    moments.map((moment, index) => text(`${index ? '– ' : ''}${moment}`, TEXT.small, TIME_WIDTH)),
  );

const eventRow = (event, context) => {
  const { sentence, remarks, deviceTimes, serverTimes } = eventWords(event, context);
  const row = timelineRow(
    text(sentence, TEXT.small, SENTENCE_WIDTH),
    times(deviceTimes),
    times(serverTimes),
  );
  const beneath = remarks.map((remark) => text(remark, muted(TEXT.small)));
  return stack([rule(), space(2.5), row, ...beneath, space(2.5)]);
};

const timeline = (context) => {
  const title = (key) => text(context.t(key), muted(TEXT.label), TIME_WIDTH);
  const header = timelineRow(space(0), title('trail.deviceTime'), title('trail.serverTime'));
  return eachAs(context.evidence.timeline, (event, index) =>
    stack([index === 0 && header, eventRow(event, context)], 2),
  );
};

/** The closing section. `undrawable` says that some character of the report has no glyph. */
export const howToCheck = ({ verdict, t }, undrawable) => {
  const keys = [
    'pairs',
    'times',
    'originals',
    verdict.signatureValid && 'limits',
    undrawable && 'undrawable',
  ];
  const paragraphs = keys.filter(Boolean).map((key) => text(t(`check.${key}`), muted(TEXT.note)));
  return section(t('check.title'), null, [stack(paragraphs, 4)]);
};

/** What follows the checklist: issues, replaced photos, the timeline, and what came later. */
export const appendix = (context, density) => {
  const { evidence, t } = context;
  const show = (photos) => gallery(photos, context, density);
  const spare = evidence.rooms.flatMap(({ items }) => items.flatMap((item) => item.spare));
  const later = evidence.later.flatMap(({ photos }) => photos);
  return [
    section(t('trail.issues.title'), issuesIntro(evidence, context), issues(context, density)),
    section(t('replacedPhotos'), null, show(spare)),
    section(t('trail.timeline'), null, timeline(context)),
    section(t('trail.later.title'), t('trail.later.body'), show(later)),
  ];
};
