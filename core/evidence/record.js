import { bySortOrder } from '../turnovers.js';
import { isCapturedOffline, photoNotes } from './notes.js';

// Stored seals are compared with what this file builds, so its output is a file format.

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

const byCapture = (a, b) =>
  a.round - b.round ||
  Date.parse(a.capturedAt) - Date.parse(b.capturedAt) ||
  (a.id < b.id ? -1 : 1);

/** Each item's reference and then its shots, in checklist order; the issues' photos last. */
const placePhotos = (items, photos) => {
  const sorted = [...photos].sort(byCapture);
  const ofItem = (item) => [
    ...sorted.filter((photo) => photo.id === item.referencePhotoIdSnapshot),
    ...sorted.filter((photo) => photo.turnoverItemId === item.id),
  ];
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

/**
 * A turnover's evidence. `photos` holds the turnover's own rows and its items' reference photos.
 *
 * `record` is what the seal signs. Once sealed it depends on nothing that can still change, which
 * is why it names people and issues by id alone. `later` is the rest: photos that were added or
 * arrived after the approval, and the issues as they stand now.
 */
export const buildEvidence = ({ turnover, turnoverItems, photos, events, issues = [] }) => {
  const items = [...turnoverItems].sort(bySortOrder);
  const placed = placePhotos(items, photos);
  const wasMissing = ({ photo }) => turnover.missingAtSeal.includes(photo.id);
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
    later: {
      photos: placed.filter(cameLater).map((place) => photoEntry(place, turnover)),
      issues: [...issues].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1)),
    },
  };
};

/** `pending` is an approval made on this device that the server has yet to seal. */
export const sealStateOf = ({ sealed, turnover }) => {
  if (sealed) return 'sealed';
  return turnover.state === 'approved' ? 'pending' : 'unsealed';
};

/** The figures of a record's summary. Photos count once they have arrived, references aside. */
export const countEvidence = ({ items, photos }) => {
  const count = (rows, test) => rows.filter(test).length;
  const taken = photos.filter((photo) => photo.kind !== 'reference');
  return {
    items: items.length,
    withPhoto: count(items, (item) => taken.some((p) => p.id === item.photoId && p.uploadedAt)),
    notApplicable: count(items, (item) => item.naReason),
    flagged: count(items, (item) => item.status === 'flagged'),
    photos: count(taken, (photo) => photo.uploadedAt),
    replaced: count(taken, (photo) => photo.replaced),
    neverArrived: count(taken, (photo) => photo.neverArrived),
    capturedOffline: count(taken, (photo) => photo.capturedOffline),
  };
};
