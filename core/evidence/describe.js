import { MINUTE_MS } from '../limits.js';
import { isActive } from '../roles.js';
import { notableClockError } from './formats/format1.js';

// `t` is i18next's, with EVIDENCE_TEXTS mounted under `trail`.

export const evidenceName = (member, t) =>
  isActive(member) ? member.displayName : t('trail.formerMember');

const describeSpan = (ms, t) => {
  const minutes = Math.round(Math.abs(ms) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return t('trail.span.days', { days: Math.round(hours / 24) });
  return t(hours ? 'trail.span.hours' : 'trail.span.minutes', { hours, minutes: minutes % 60 });
};

/** The words for one of a photo's note codes. */
export const describeNote = (code, photo, t) =>
  t(`trail.note.${code}`, { span: describeSpan(notableClockError(photo), t) });

const ROUTINE_EVENTS = ['photo', 'done', 'ok'];
const isRoutine = (event) => ROUTINE_EVENTS.includes(event.type) && !event.note;

/**
 * Folds each run of one person's routine steps into its first event, which gains `total` and
 * `last`, the run's final event.
 */
export const condenseTimeline = (timeline) => {
  const entries = [];
  for (const event of timeline) {
    const run = entries[entries.length - 1];
    const continues =
      run && ['type', 'actorId', 'round'].every((field) => run[field] === event[field]);
    if (continues && isRoutine(run) && isRoutine(event)) {
      Object.assign(run, { total: run.total + 1, last: event });
    } else {
      entries.push({ ...event, total: 1, last: event });
    }
  }
  return entries;
};

/** The sentence for a timeline event, plain or condensed. Its `note` is shown beside it. */
export const describeEvent = (event, { items, nameOf, t }) => {
  const item = items.find(({ id }) => id === event.turnoverItemId);
  return t(`trail.${event.total > 1 ? 'run' : 'event'}.${event.type}`, {
    actor: nameOf(event.actorId),
    member: event.memberId && nameOf(event.memberId),
    item: item ? t('trail.quoted', { text: item.title }) : t('trail.anIssue'),
    round: event.round,
    total: event.total,
  });
};
