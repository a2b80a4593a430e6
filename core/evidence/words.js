// The words for each part of `describeEvidence`. `trail` is `{t, timeOf, nameOf}`, where `t` is
// i18next's, with EVIDENCE_TEXTS mounted under `trail`. Facts are `[label, text]` pairs.
import { MINUTE_MS } from '../limits.js';
import { isActive } from '../roles.js';
import { notableClockError } from './formats/format1.js';

export const evidenceName = (member, t) =>
  isActive(member) ? member.displayName : t('trail.formerMember');

export const describeSpan = (ms, t) => {
  const minutes = Math.round(Math.abs(ms) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return t('trail.span.days', { days: Math.round(hours / 24) });
  return t(hours ? 'trail.span.hours' : 'trail.span.minutes', { hours, minutes: minutes % 60 });
};

/** The words for one of a photo's note codes. */
export const describeNote = (code, photo, t) =>
  t(`trail.note.${code}`, {
    span: describeSpan(notableClockError(photo), t),
    recorded: `${photo.width}×${photo.height}`,
    real: `${photo.fileWidth}×${photo.fileHeight}`,
  });

const remarksOn = (totals, t) =>
  Object.entries(totals).map(([name, total]) => t(`trail.remarks.${name}`, { total }));

export const sealWords = ({ seal: { state, at, faults }, summary }, { t, timeOf }) => ({
  title: t(`trail.seal.${state}.title`),
  body: [
    t(`trail.seal.${state}.body`, { time: state === 'sealed' && timeOf(at) }),
    ...faults.map((test) => t(`trail.seal.failed.${test}`)),
  ].join(' '),
  damage: remarksOn(summary.damage, t),
});

export const summaryWords = ({ people, times, figures, remarks }, { t, timeOf, nameOf }) => {
  const facts = (group, values, write) =>
    Object.entries(values).map(([name, value]) => [t(`trail.${group}.${name}`), write(value)]);
  return {
    people: facts('people', people, (ids) => ids.map(nameOf).join(', ')),
    times: facts('time', times, timeOf),
    figures: facts('count', figures, String),
    remarks: remarksOn(remarks, t),
  };
};

/** `remarks` are `[kind, text]` pairs. */
export const itemWords = ({ status, outcome, accepted, naReason, note, reviewNote }, { t }) => ({
  status: t(`trail.status.${status}`),
  remarks: Object.entries({
    naReason: naReason && t('trail.naReason', { reason: naReason }),
    undone:
      outcome === 'undone' &&
      (accepted || status === 'flagged') &&
      t(accepted ? 'trail.undoneAccepted' : 'trail.status.pending'),
    note: note && t('trail.cleanerNote', { note }),
    reviewNote: reviewNote && t('trail.reviewNote', { note: reviewNote }),
  }).filter(([, text]) => text),
});

/** When a photo was captured, or else when it was picked. It takes rows too. */
export const takenFact = ({ fromGallery, capturedAt, pickedAt }, { t, timeOf }) => [
  t(fromGallery ? 'trail.picked' : 'trail.captured'),
  timeOf(pickedAt ?? capturedAt),
];

/** `absence` says why there is no picture. `describeNote` has the words for its notes. */
export const photoWords = (photo, trail) => {
  const { t, timeOf, nameOf } = trail;
  const { role, round, afterSeal, uploadedAt } = photo;
  const absence = photo.absence && t(`trail.absence.${photo.absence}`);
  return {
    name: t(`trail.kind.${role}`),
    title: photo.title ?? t('trail.issues.untitled'),
    tags: [
      round && t('trail.round', { round }),
      afterSeal && t('trail.seal.unsealed.title'),
    ].filter(Boolean),
    facts: [
      takenFact(photo, trail),
      [t('trail.uploaded'), uploadedAt ? timeOf(uploadedAt) : absence],
      [t(photo.fromGallery ? 'trail.addedBy' : 'trail.takenBy'), nameOf(photo.takenBy)],
    ],
    absence,
  };
};

/** What stands above a sealed turnover's issues. */
export const issuesIntro = ({ sealed, issuesSealed }, { t }) =>
  sealed ? t(`trail.issues.${issuesSealed ? 'sealed' : 'titlesOnly'}`) : null;

/** An issue that the seal does not hold has only its `title`. */
export const issueWords = (issue, { t, timeOf, nameOf }) => {
  const { title, status, note, createdAt, createdBy, priority, itemHeading } = issue;
  const facts = createdAt && [
    [t('trail.issues.item'), itemHeading],
    [t('trail.issues.reported'), timeOf(createdAt)],
    [t('trail.issues.reportedBy'), nameOf(createdBy)],
    [t('trail.issues.priority'), t(`trail.issues.priorities.${priority}`)],
  ];
  return {
    title: title ?? t('trail.issues.untitled'),
    status: status && t(`trail.issues.statuses.${status}`),
    note: note ? t('trail.quoted', { text: note }) : null,
    facts: (facts ?? []).filter(([, text]) => text),
  };
};

/** Each of the two lists of times has the first and, for a run of steps, the last. */
export const eventWords = (event, { t, timeOf, nameOf }) => {
  const { type, total, round, itemTitle, note, last } = event;
  const timeIn = (iso) => (iso ? timeOf(iso) : t('trail.notSentYet'));
  const span = (field) => [...new Set([timeIn(event[field]), timeIn(last[field])])];
  return {
    sentence: t(`trail.${total > 1 ? 'run' : 'event'}.${type}`, {
      actor: nameOf(event.actorId),
      member: event.memberId && nameOf(event.memberId),
      item: itemTitle ? t('trail.quoted', { text: itemTitle }) : t('trail.anIssue'),
      from: event.earlierDueAt && timeOf(event.earlierDueAt),
      to: event.dueAt && timeOf(event.dueAt),
      round,
      total,
    }),
    remarks: [
      note && t('trail.quoted', { text: note }),
      event.setAside && t('trail.note.set_aside'),
    ].filter(Boolean),
    deviceTimes: span('deviceAt'),
    serverTimes: span('serverAt'),
  };
};
