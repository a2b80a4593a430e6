import { groupBy } from '../groupBy.js';
import { fileNotes, photoNotes, withConclusions } from './formats/format2.js';
import { buildEvidence } from './record.js';
import { summarise } from './summary.js';
import { describeTimeline } from './timeline.js';

export const isDamaged = ({ check }) => Boolean(check) && check !== 'intact';

/** Width over height, by the file's own size where that is known. It takes rows too. */
export const shapeOf = ({ width, height, fileWidth, fileHeight }) =>
  fileWidth ? fileWidth / fileHeight : width / height;

const absenceOf = (photo) => {
  if (isDamaged(photo)) return photo.check;
  const lasting = ['neverArrived', 'damagedAtSeal', 'undecodable'].find((why) => photo[why]);
  return lasting ?? (photo.uploadedAt ? null : 'waiting');
};

/** By photo id: the server's marks in the rows, and over them what a check has found. */
const findingsOf = (rows, verdict) => {
  const findings = new Map();
  for (const { id, status, measured } of verdict.photos ?? []) {
    findings.set(id, { ...measured, check: status });
  }
  for (const { id } of rows.photos.filter((photo) => photo.damagedAt)) {
    if (!isDamaged({ ...findings.get(id) })) findings.set(id, { check: 'damaged' });
  }
  return findings;
};

const describePhoto = (entry, { turnover, subjects, findings }) => {
  const hasFile = entry.uploadedAt && !entry.damagedAtSeal;
  const photo = { ...entry, ...(hasFile && findings.get(entry.id)) };
  const subjectId = photo.issueId ?? photo.turnoverItemId;
  // A purge takes the issues that no seal holds, and leaves their sealed photos.
  const { title = null, heading = title, roomName } = subjects.get(subjectId) ?? {};
  return {
    ...photo,
    subjectId,
    title,
    heading,
    roomName,
    role: ['replaced', 'unused', 'removed'].find((fate) => photo[fate]) ?? photo.kind,
    round: turnover.round > 1 && !photo.afterSeal ? photo.round : null,
    notes: [
      ...new Set([...photo.notes, ...fileNotes(photo), ...(photo.setAside ? ['set_aside'] : [])]),
    ],
    absence: absenceOf(photo),
  };
};

/** `{photos}`: photo rows that no turnover holds, as `describeEvidence` would show them. */
export const describeLoosePhotos = (photos, verdict = {}) => {
  const context = { turnover: {}, subjects: new Map(), findings: findingsOf({ photos }, verdict) };
  const entryOf = (row) => ({
    ...row,
    kind: row.purpose,
    capturedAt: row.fromGallery ? null : row.capturedAt,
    pickedAt: row.fromGallery ? row.capturedAt : null,
    neverArrived: Boolean(row.lostAt) && !row.uploadedAt,
    notes: photoNotes(row, {}),
  });
  return { photos: photos.map((row) => describePhoto(entryOf(row), context)) };
};

const describeItem = (item, photos = []) => {
  const ofRole = (...roles) => photos.filter(({ role }) => roles.includes(role));
  const arrivals = ofRole('found');
  const found = arrivals.findLast((photo) => !photo.absence) ?? arrivals.at(-1);
  return {
    ...item,
    status: item.status === 'ok' && item.outcome === 'undone' ? 'pending' : item.status,
    accepted: item.status === 'ok',
    // A redone item keeps the note on its earlier photo, which belongs in the timeline.
    reviewNote: item.reviewerId && item.reviewNote,
    reference: ofRole('reference')[0],
    found,
    result: ofRole('item')[0],
    further: ofRole('found', 'extra').filter((photo) => photo !== found),
    spare: ofRole('replaced', 'unused'),
  };
};

const asEntries = (photos) =>
  [...groupBy(photos, (photo) => photo.subjectId)].map(([id, own]) => ({
    id,
    title: own[0].title,
    photos: own,
  }));

const sealOf = ({ sealed, turnover }, photos, verdict, markedBroken) => {
  const faults = ['signatureValid', 'recordMatches'].filter((test) => verdict[test] === false);
  const broken = faults.length > 0 || (sealed && (markedBroken || photos.some(isDamaged)));
  const states = { broken, sealed, pending: turnover.state === 'approved', unsealed: true };
  const state = Object.keys(states).find((name) => states[name]);
  return { state, at: turnover.sealedAt, faults };
};

/**
 * All that is shown of a turnover, on the Evidence screen and in every export, which may leave out
 * but never add. It holds no words: `words.js` has those, for each part as it is drawn.
 *
 * `verdict` is Verify's reply, if there is one; a photo in it may bring what was `measured` in its file.
 * The server passes `evidence` with the record that it signed.
 */
export const describeEvidence = (rows, verdict = {}, evidence = buildEvidence(rows)) => {
  const hasIssues = 'issues' in evidence.record;
  const record = hasIssues ? evidence.record : withConclusions({ ...evidence.record, issues: [] });
  const { turnover } = record;

  const numbered = record.items.map((item, index) => ({
    ...item,
    heading: `${index + 1}. ${item.roomName} › ${item.title}`,
  }));
  // Of an issue as it stands today, only the title is ever shown, and only if none was sealed.
  const subjects = new Map(
    [...rows.issues, ...record.issues, ...numbered].map((subject) => [subject.id, subject]),
  );
  const context = { turnover, subjects, findings: findingsOf(rows, verdict) };
  const photos = record.photos.map((entry) => describePhoto(entry, context));
  const laterPhotos = evidence.laterPhotos.map((entry) =>
    describePhoto({ ...entry, afterSeal: true }, context),
  );

  const photosOf = groupBy(photos, (photo) => photo.subjectId);
  const items = numbered.map((item) => describeItem(item, photosOf.get(item.id)));
  const issues = hasIssues
    ? record.issues.map((issue) => ({
        ...issue,
        itemHeading: subjects.get(issue.turnoverItemId)?.heading,
        photos: photosOf.get(issue.id) ?? [],
      }))
    : asEntries(photos.filter((photo) => photo.issueId));

  return {
    turnover,
    sealed: record.sealed,
    seal: sealOf(record, photos, verdict, rows.turnover.sealBrokenAt),
    summary: summarise({ ...record, items, photos, issues, laterPhotos }),
    rooms: [...groupBy(items, (item) => item.roomId)].map(([id, own]) => ({
      id,
      name: own[0].roomName,
      items: own,
    })),
    issues,
    issuesSealed: record.sealed && hasIssues,
    later: asEntries(laterPhotos),
    timeline: describeTimeline(record),
    photos: [...photos, ...laterPhotos],
  };
};
