// Frozen. A stored seal is compared byte for byte with what this file makes of its rows, so the file
// imports nothing and its output never changes, not even to mend a fault. Add a format instead.

export const NAME = 'rental-checklist-evidence/1';

const OFFLINE_GAP_MS = 24 * 60 * 60_000;
// Honest clocks differ by seconds, and a quick upload would otherwise seem to precede its capture.
const CLOCK_TOLERANCE_MS = 5 * 60_000;

const elapsed = (from, to) => (from && to ? Date.parse(to) - Date.parse(from) : 0);

export const isCapturedOffline = ({ capturedAt, uploadedAt }) =>
  elapsed(capturedAt, uploadedAt) > OFFLINE_GAP_MS;

/** Device clock minus server clock, where that is worth a note; otherwise 0. */
export const notableClockError = ({ clockErrorAtCaptureMs, clockErrorAtSendMs }) =>
  [clockErrorAtCaptureMs, clockErrorAtSendMs].find((ms) => Math.abs(ms) > CLOCK_TOLERANCE_MS) ?? 0;

/** The codes of what a reader should know about a photo row. No note ever alters a time. */
export const photoNotes = (photo, turnover) => {
  const { capturedAt, recordedAt, uploadedAt, turnoverId } = photo;
  const clockError = notableClockError(photo);
  const applies = {
    captured_offline: isCapturedOffline(photo),
    clock_ahead: clockError > 0,
    clock_behind: clockError < 0,
    // A reference photo has no turnover, and is meant to be older.
    before_turnover: turnoverId && elapsed(capturedAt, turnover.createdAt) > CLOCK_TOLERANCE_MS,
    after_upload: elapsed(recordedAt ?? uploadedAt, capturedAt) > CLOCK_TOLERANCE_MS,
    reused: photo.reused,
    resent: photo.resentAfterRestore,
  };
  return Object.keys(applies).filter((code) => applies[code]);
};

const turnoverEntry = (turnover) => ({
  id: turnover.id,
  workspaceId: turnover.workspaceId,
  propertyId: turnover.propertyId,
  propertyName: turnover.propertyNameSnapshot,
  timezone: turnover.timezoneSnapshot,
  state: turnover.state,
  round: turnover.round,
  cleanerId: turnover.cleanerId,
  inspectorId: turnover.inspectorId,
  reviewerId: turnover.reviewerId,
  createdAt: turnover.createdAt,
  dueAt: turnover.dueAt,
  startedAt: turnover.startedAt,
  submittedAt: turnover.submittedAt,
  reviewedAt: turnover.reviewedAt,
  cancelledAt: turnover.cancelledAt,
  sealedAt: turnover.sealedAt,
});

const itemEntry = (item) => ({
  id: item.id,
  roomId: item.roomIdSnapshot,
  roomName: item.roomNameSnapshot,
  title: item.titleSnapshot,
  instruction: item.instructionSnapshot,
  photoRequired: item.photoRequired,
  status: item.status,
  naReason: item.naReason,
  reviewNote: item.reviewNote,
  reviewerId: item.reviewerId,
  photoId: item.photoId,
  referencePhotoId: item.referencePhotoIdSnapshot,
});

const eventEntry = (event) => ({
  position: event.position,
  type: event.type,
  round: event.round,
  actorId: event.actorId,
  memberId: event.memberId,
  turnoverItemId: event.turnoverItemId,
  photoId: event.photoId,
  note: event.note,
  deviceAt: event.deviceAt,
  serverAt: event.serverAt,
});

const kindOf = (photo) => {
  if (photo.issueId) return 'issue';
  return photo.turnoverItemId ? 'item' : 'reference';
};

const isGivenUp = (photo, turnover) =>
  Boolean(photo.lostAt || (photo.turnoverItemId && photo.round < turnover.round));

const photoEntry = ({ photo, item }, turnover, missing = false) => ({
  id: photo.id,
  kind: kindOf(photo),
  turnoverItemId: item?.id ?? null,
  issueId: photo.issueId,
  round: photo.round,
  replaced: kindOf(photo) === 'item' && item.photoId !== photo.id,
  neverArrived: missing || (!photo.uploadedAt && isGivenUp(photo, turnover)),
  takenBy: photo.takenBy,
  sha256: photo.sha256,
  width: photo.width,
  height: photo.height,
  capturedAt: photo.capturedAt,
  recordedAt: photo.recordedAt,
  uploadedAt: photo.uploadedAt,
  capturedOffline: isCapturedOffline(photo),
  clockErrorAtCaptureMs: photo.clockErrorAtCaptureMs,
  clockErrorAtSendMs: photo.clockErrorAtSendMs,
  notes: photoNotes(photo, turnover),
});

// These are the only fields that a late arrival writes.
const NOT_ARRIVED = { uploadedAt: null, resentAfterRestore: false };

const byId = (a, b) => (a.id < b.id ? -1 : 1);
const byCapture = (a, b) =>
  a.round - b.round || Date.parse(a.capturedAt) - Date.parse(b.capturedAt) || byId(a, b);

const finderBy = (field, photos) => {
  const groups = new Map(photos.map((photo) => [photo[field], []]));
  for (const photo of photos) groups.get(photo[field]).push(photo);
  return (value) => groups.get(value) ?? [];
};

/** Each item's reference and then its shots, in checklist order; the issues' photos last. */
const placePhotos = (items, photos) => {
  const sorted = [...photos].sort(byCapture);
  const [withId, shotsOf] = [finderBy('id', sorted), finderBy('turnoverItemId', sorted)];
  const ofItem = (item) => [...withId(item.referencePhotoIdSnapshot), ...shotsOf(item.id)];
  return [
    ...items.flatMap((item) => ofItem(item).map((photo) => ({ photo, item }))),
    ...sorted.filter((photo) => photo.issueId).map((photo) => ({ photo })),
  ];
};

const CLEANING_EVENTS = ['opened', 'done', 'na', 'submitted'];

/** Also true of someone who did part of the cleaning before the turnover was reassigned. */
const isSelfReviewed = ({ reviewerId, cleanerId }, events) =>
  Boolean(reviewerId) &&
  (reviewerId === cleanerId ||
    events.some(({ type, actorId }) => actorId === reviewerId && CLEANING_EVENTS.includes(type)));

/** The `record` names people and issues by id alone, because all else about them can change. */
export const buildRecord = ({ turnover, turnoverItems, photos, events }) => {
  const items = [...turnoverItems].sort((a, b) => a.sortOrder - b.sortOrder || byId(a, b));
  const placed = placePhotos(items, photos);
  const missingAtSeal = new Set(turnover.missingAtSeal);
  const wasMissing = ({ photo }) => missingAtSeal.has(photo.id);
  const asAtSeal = (place) =>
    wasMissing(place)
      ? photoEntry({ ...place, photo: { ...place.photo, ...NOT_ARRIVED } }, turnover, true)
      : photoEntry(place, turnover);
  const cameLater = (place) =>
    place.photo.afterSeal || (wasMissing(place) && place.photo.uploadedAt);

  return {
    record: {
      sealed: Boolean(turnover.sealedAt),
      turnover: turnoverEntry(turnover),
      selfReviewed: isSelfReviewed(turnover, events),
      items: items.map(itemEntry),
      photos: placed.filter(({ photo }) => !photo.afterSeal).map(asAtSeal),
      timeline: [...events].sort((a, b) => a.position - b.position).map(eventEntry),
    },
    laterPhotos: placed.filter(cameLater).map((place) => photoEntry(place, turnover)),
  };
};

// ASCII, so that `unzip` and `sha256sum` agree on the names in any locale.
const slug = (text) =>
  (
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  )
    .join('-')
    .slice(0, 48)
    .replace(/-$/, '');

/** Gives each photo that has arrived its place in the ZIP. */
export const withFiles = (photos, items, folder) => {
  const titles = new Map(items.map((item) => [item.id, `${item.roomName} ${item.title}`]));
  return photos.map((photo, index) => {
    const name = [
      String(index + 1).padStart(4, '0'),
      slug(titles.get(photo.turnoverItemId) ?? ''),
      photo.kind !== 'item' && photo.kind,
      photo.replaced && 'replaced',
    ];
    const file = photo.uploadedAt && `${folder}/${name.filter(Boolean).join('-')}.jpg`;
    return { id: photo.id, file, ...photo };
  });
};

export const writeManifest = (record) => {
  const photos = withFiles(record.photos, record.items, 'photos');
  return `${JSON.stringify({ format: NAME, ...record, photos }, null, 2)}\n`;
};
