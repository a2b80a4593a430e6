// Frozen once released, like format 1, to whose record it adds.
import * as format1 from './format1.js';

export const NAME = 'rental-checklist-evidence/2';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
const codesOf = (applies) => Object.keys(applies).filter((code) => applies[code]);

/** The notes that follow from what the server found in the file. */
export const fileNotes = ({ width, height, fileWidth, fileHeight, undecodable }) =>
  codesOf({
    size_mismatch: fileWidth && (fileWidth !== width || fileHeight !== height),
    undecodable,
  });

const captureTimeOf = (photo) => (photo.fromGallery ? null : photo.capturedAt);

/** The notes that a photo row gives by itself. A record adds those that compare it with others. */
export const photoNotes = (photo, turnover) => [
  ...format1.photoNotes({ ...photo, capturedAt: captureTimeOf(photo) }, turnover),
  ...codesOf({ from_gallery: photo.fromGallery }),
  ...fileNotes(photo),
];

// These are the only fields that a late arrival writes.
const NOT_ARRIVED = {
  uploadedAt: null,
  resentAfterRestore: false,
  fileWidth: null,
  fileHeight: null,
  undecodable: false,
};

/** Gives the function that notes a photo whose file is also another of `photos`. */
const twinNotesAmong = (photos) => {
  const byFile = new Map();
  // On a device, a shot may have no hash until it is sent.
  for (const photo of photos.filter(({ recordedAt }) => recordedAt)) {
    if (!byFile.has(photo.sha256)) byFile.set(photo.sha256, []);
    byFile.get(photo.sha256).push(photo);
  }
  return ({ id, kind, sha256 }) => {
    const twins = (kind !== 'reference' && byFile.get(sha256)) || [];
    return codesOf({
      duplicate: twins.some((twin) => twin.id !== id && twin.kind !== 'reference'),
      same_as_reference: twins.some((twin) => twin.kind === 'reference'),
    });
  };
};

const photoEntry = (entry, stored, { turnover, issues, twinNotes }) => {
  const row = entry.uploadedAt ? stored : { ...stored, ...NOT_ARRIVED };
  const issue = issues.find(({ id }) => id === row.issueId);
  return {
    ...entry,
    kind: ['found', 'extra'].includes(row.purpose) ? row.purpose : entry.kind,
    capturedAt: captureTimeOf(row),
    capturedOffline: entry.capturedOffline && !row.fromGallery,
    notes: [...photoNotes(row, turnover), ...twinNotes(entry)],
    fromGallery: row.fromGallery,
    pickedAt: row.fromGallery ? row.capturedAt : null,
    copiedFromId: row.copiedFromId,
    fileWidth: row.fileWidth,
    fileHeight: row.fileHeight,
    undecodable: row.undecodable,
    removed: Boolean(issue) && !issue.photoIds.includes(row.id),
  };
};

const issueEntry = (issue) => ({
  id: issue.id,
  turnoverItemId: issue.turnoverItemId,
  title: issue.title,
  note: issue.note,
  priority: issue.priority,
  status: issue.status,
  photoIds: issue.photoIds,
  createdBy: issue.createdBy,
  createdAt: issue.createdAt,
});

const byCreation = (a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);

/** Work that was set aside counts if its author had the turnover again before the round ended. */
const eventsThatCount = (timeline) => {
  const turns = timeline.filter(({ type }) => ['reassigned', 'opened', 'submitted'].includes(type));
  const wasGivenBack = ({ actorId, round, position }) => {
    const returns = (turn) =>
      turn.position > position && (turn.memberId ?? turn.actorId) === actorId;
    const first = turns.find(
      (turn) => turn.round === round && (turn.type === 'submitted' || returns(turn)),
    );
    return Boolean(first) && first.type !== 'submitted';
  };
  return timeline.filter((event) => !event.setAside || wasGivenBack(event));
};

/** The items whose tick still stands. A verdict overwrites the status, so only events can tell. */
const tickedItems = (events, lastRound) => {
  const [ticked, flagged] = [new Set(), new Set()];
  for (const { type, round, turnoverItemId } of events) {
    if (type === 'done') ticked.add(turnoverItemId);
    if (type === 'undone') ticked.delete(turnoverItemId);
    if (type === 'flagged') flagged.add(turnoverItemId);
    if (type === 'ok') flagged.delete(turnoverItemId);
    if (type === 'fixes_requested' && round < lastRound) {
      for (const id of flagged) ticked.delete(id);
      flagged.clear();
    }
  }
  return ticked;
};

const outcomeOf = ({ id, status, photoId, naReason }, ticked) => {
  if (photoId) return 'photo';
  if (naReason) return 'na';
  return status === 'done' || (status !== 'pending' && ticked.has(id)) ? 'done' : 'undone';
};

/** Says of each shot that is not its item's result why it is not. */
const withFates = ({ items, photos, timeline }, counted) => {
  const results = new Set(items.map((item) => item.photoId));
  const shotsIn = (events) => events.filter(({ type }) => type === 'photo');
  const positions = new Map(shotsIn(timeline).map((event) => [event.photoId, event.position]));
  const countedIds = new Set(shotsIn(counted).map((event) => event.photoId));
  const isSetAside = ({ id }) => positions.has(id) && !countedIds.has(id) && !results.has(id);
  const latest = new Map(
    photos
      .filter((photo) => photo.kind === 'item' && !isSetAside(photo))
      .sort((a, b) => positions.get(a.id) - positions.get(b.id) || 0)
      .map((photo) => [photo.turnoverItemId, photo.id]),
  );
  return photos.map((photo) => {
    const spare = photo.kind === 'item' && !results.has(photo.id);
    const setAside = isSetAside(photo);
    const replaced = spare && !setAside && latest.get(photo.turnoverItemId) !== photo.id;
    return { ...photo, replaced, unused: spare && !replaced, setAside };
  });
};

/** Whoever gave items their results, or else whoever finished without giving any. */
const workersIn = (events, photos) => {
  const shots = new Set(photos.filter(({ kind }) => kind === 'item').map(({ id }) => id));
  const results = events.filter(
    ({ type, photoId }) =>
      ['done', 'na'].includes(type) || (type === 'photo' && shots.has(photoId)),
  );
  const work = results.length > 0 ? results : events.filter(({ type }) => type === 'submitted');
  return work.map((event) => event.actorId);
};

/** Adds what follows from a record's own timeline. It takes a record of format 1 too. */
export const withConclusions = (record) => {
  const { turnover, items, photos, timeline } = record;
  const counted = eventsThatCount(timeline);
  const ticked = tickedItems(counted, turnover.round);
  const workers = workersIn(counted, photos);
  return {
    ...record,
    turnover: {
      ...turnover,
      cleanerId: workers.at(-1) ?? turnover.cleanerId,
      cleanedBy: [...new Set(workers)],
      assigneeId: turnover.cleanerId,
    },
    selfReviewed: workers.includes(turnover.reviewerId),
    items: items.map((item) => ({ ...item, outcome: outcomeOf(item, ticked) })),
    photos: withFates(record, counted),
  };
};

export const buildRecord = (rows) => {
  const { turnover } = rows;
  const wasDamaged = ({ id }) => turnover.damagedAtSeal.includes(id);
  const missingAtSeal = turnover.missingAtSeal.filter((id) => !wasDamaged({ id }));
  const first = format1.buildRecord({ ...rows, turnover: { ...turnover, missingAtSeal } });

  const [itemRows, photoRows] = [byId(rows.turnoverItems), byId(rows.photos)];
  const eventRows = [...rows.events].sort((a, b) => a.position - b.position);
  const issues = turnover.state === 'approved' ? turnover.issuesAtSeal : rows.issues;
  const context = { turnover, issues, twinNotes: twinNotesAmong(first.record.photos) };

  const record = withConclusions({
    ...first.record,
    turnover: { ...first.record.turnover, address: turnover.addressSnapshot },
    items: first.record.items.map((entry) => {
      const { itemId, photoOnArrival, note } = itemRows.get(entry.id);
      return { ...entry, itemId, photoOnArrival, note };
    }),
    photos: first.record.photos.map((entry) => ({
      ...photoEntry(entry, photoRows.get(entry.id), context),
      damagedAtSeal: wasDamaged(entry),
    })),
    timeline: first.record.timeline.map((entry, index) => {
      const { dueAt, earlierDueAt, setAside } = eventRows[index];
      return { ...entry, dueAt, earlierDueAt, setAside };
    }),
    issues: [...issues].sort(byCreation).map(issueEntry),
  });

  const sealed = byId(record.photos);
  const asItIsNow = (entry) => {
    const now = photoEntry(entry, photoRows.get(entry.id), { ...context, issues: rows.issues });
    const { replaced, unused, setAside, removed } = sealed.get(entry.id) ?? now;
    return { ...now, replaced, unused, setAside, removed };
  };
  const mended = first.record.photos.filter(
    (entry) => wasDamaged(entry) && !photoRows.get(entry.id).damagedAt,
  );
  return { record, laterPhotos: [...first.laterPhotos, ...mended].map(asItIsNow) };
};

/** Gives each photo whose file the server had its place in the ZIP. */
export const withFiles = (photos, items, folder) => {
  const named = photos.map((photo) => (photo.unused ? { ...photo, kind: 'unused' } : photo));
  return format1.withFiles(named, items, folder).map(({ id, file, damagedAtSeal }, index) => ({
    id,
    file: damagedAtSeal ? null : file,
    ...photos[index],
  }));
};

export const writeManifest = (record) => {
  const photos = withFiles(record.photos, record.items, 'photos');
  return `${JSON.stringify({ format: NAME, ...record, photos }, null, 2)}\n`;
};
