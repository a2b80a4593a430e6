import { describeSpan, summaryWords } from '#core';
import { flowing, space, stack, text } from './boxes.js';
import { letterhead, statementPanel } from './letterhead.js';
import { muted, TEXT, tinted, TONES } from './style.js';
import { sealBanner } from './summary.js';

const cleaning = ({ people, times }, { t, timeOf, nameOf }) => {
  const names = (people.cleaner ?? people.assignee).map(nameOf).join(', ');
  if (times.finished) {
    return [t('short.cleaned', { names }), t('short.finished', { time: timeOf(times.finished) })];
  }
  if (times.started) return [t('short.started', { names, time: timeOf(times.started) })];
  return [t('short.notStarted')];
};

const beforeCheckIn = ({ finished }, { statement: { checkIn }, t }) => {
  if (!finished || !checkIn) return null;
  const gap = Date.parse(checkIn) - Date.parse(finished);
  return t(gap < 0 ? 'short.afterCheckIn' : 'short.beforeCheckIn', { span: describeSpan(gap, t) });
};

const decision = ({ people, times }, { t, timeOf, nameOf }) => {
  const step = ['cancelled', 'approved', 'fixesRequested'].find((name) => times[name]);
  return (
    step && t(`short.${step}`, { name: nameOf(people.reviewer?.[0]), time: timeOf(times[step]) })
  );
};

// The others count photos that this report leaves out, or marks where it shows them.
const OPENING_REMARKS = ['selfReviewed', 'rounds', 'undone', 'capturedOffline'];

const figures = (summary, context) => {
  const { photos: _, ...counts } = summary.figures;
  const { lastUploaded } = summary.times;
  const words = summaryWords(
    {
      people: {},
      times: lastUploaded ? { lastUploaded } : {},
      figures: counts,
      remarks: Object.fromEntries(
        Object.entries(summary.remarks).filter(([name]) => OPENING_REMARKS.includes(name)),
      ),
    },
    context,
  );
  const inLine = (facts) => facts.map((fact) => fact.join(': ')).join(' · ');
  return [inLine(words.figures), inLine(words.times), ...words.remarks].filter(Boolean);
};

const scope = ({ rooms, leftOut }, t) => {
  const names = (some) => some.map((room) => room.name).join(', ');
  if (leftOut.rooms.length === 0) return null;
  return [
    t('short.someRooms', { shown: rooms.length, total: rooms.length + leftOut.rooms.length }),
    t('short.otherRooms', { names: names(leftOut.rooms) }),
    leftOut.queriedItems > 0 && t('short.otherFlags', { total: leftOut.queriedItems }),
  ]
    .filter(Boolean)
    .join(' ');
};

/** Which home, who cleaned it and when, who approved, and the seal, in plain sentences. */
export const shortOpening = (context) => {
  const { evidence, excerpt, t } = context;
  const { summary } = evidence;
  const story = [
    ...cleaning(summary, context),
    beforeCheckIn(summary.times, context),
    decision(summary, context),
  ];
  const partial = scope(excerpt, t);
  const parts = [
    letterhead(t('short.title'), context),
    stack(
      story.filter(Boolean).map((sentence) => text(sentence, TEXT.lead)),
      1,
    ),
    sealBanner(context),
    statementPanel(context),
    stack(figures(summary, context).map((line) => text(line, muted(TEXT.note)))),
  ];
  return [
    ...parts.filter(Boolean).map((box) => stack([box, space(8)])),
    ...(partial ? [...flowing(partial, tinted(TEXT.body, TONES.warning.ink)), space(8)] : []),
  ];
};
