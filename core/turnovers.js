import { zonedTime } from './evidence/time.js';
import { assigneesOf, can, everCleanerIds } from './roles.js';

export const TURNOVER_STATES = ['scheduled', 'in_progress', 'submitted', 'needs_fixes', 'approved'];

export const TRANSITIONS = {
  scheduled: ['in_progress'],
  in_progress: ['submitted'],
  submitted: ['approved', 'needs_fixes'],
  needs_fixes: ['in_progress'],
  approved: [],
};

export const isOpenWork = (turnover) =>
  turnover.state !== 'approved' && !turnover.cancelledAt && !turnover.withdrawnAt;

/** Those who have work to do on it. */
export const workersOf = (turnover) => (isOpenWork(turnover) ? assigneesOf(turnover) : []);

/** `cleanerId`, `inspectorId` or both, if open work names someone who has left or changed role. */
export const partsToReassign = (turnover, members) =>
  Object.entries({ cleanerId: 'clean', inspectorId: 'review' })
    .filter(([part]) => isOpenWork(turnover) && turnover[part])
    .filter(
      ([part, right]) =>
        !can(
          members.find(({ id }) => id === turnover[part]),
          right,
        ),
    )
    .map(([part]) => part);

export const isDueOnALaterDay = ({ dueAt, timezoneSnapshot }, now) =>
  dueAt > now && zonedTime(dueAt, timezoneSnapshot).day > zonedTime(now, timezoneSnapshot).day;

/** The round that the cleaner's work belongs to, even before they have opened it. */
export const workingRound = ({ state, round }) => (state === 'needs_fixes' ? round + 1 : round);

export const isItemComplete = (item) => ['done', 'na', 'ok'].includes(item.status);

export const progressOf = (items) => ({
  completed: items.filter(isItemComplete).length,
  total: items.length,
});

export const itemsBlockingFinish = (items) =>
  items.filter((item) => item.photoRequired && item.status === 'pending');

/** The photos that cleaners took in this round, and that the host's notification waits for. */
export const awaitedPhotos = (turnover, photos) =>
  photos.filter(
    ({ round, uploadedAt, lostAt, takenBy }) =>
      round === turnover.round &&
      !uploadedAt &&
      !lostAt &&
      everCleanerIds(turnover).includes(takenBy),
  );

export const isOnServer = (photo) => Boolean(photo.uploadedAt) && !photo.damagedAt;

/** The photos that hold up an approval. A reviewer may expressly do without the `optional` ones. */
export const photosBlockingApproval = (turnover, items, photos) => {
  const resultIds = new Set(items.map((item) => item.photoId));
  const isResult = (photo) => resultIds.has(photo.id);
  const matters = (photo) => isResult(photo) || (photo.round ?? turnover.round) === turnover.round;
  const missing = [
    ...awaitedPhotos(turnover, photos),
    ...photos.filter((photo) => photo.damagedAt && matters(photo)),
  ];
  return {
    needed: missing.filter(isResult),
    optional: missing.filter((photo) => !isResult(photo)),
  };
};

/** The state as people read it: the five stored ones, `waiting_upload` or `cancelled`. */
export const displayState = (turnover, photos) => {
  if (turnover.cancelledAt) return 'cancelled';
  const waiting = turnover.state === 'submitted' && awaitedPhotos(turnover, photos).length > 0;
  return waiting ? 'waiting_upload' : turnover.state;
};

/** What "Request fixes" would send back: flagged items, and those whose photo the server lacks. */
export const itemsNeedingFixes = (items, photos) => {
  const missing = new Set(photos.filter((photo) => !isOnServer(photo)).map((photo) => photo.id));
  return items.filter((item) => item.status === 'flagged' || missing.has(item.photoId));
};

/** The items that the cleaner was asked to redo; empty in the first round. */
export const itemsToRedo = (turnover, items) =>
  items.filter((item) => item.redoRound === workingRound(turnover));

export const byPosition = (a, b) => a.position - b.position;

/** The note of an item's latest flag, which an OK since then has taken off the item. */
export const lastFlagNote = (events, itemId) =>
  events
    .filter(({ type, turnoverItemId }) => type === 'flagged' && turnoverItemId === itemId)
    .sort(byPosition)
    .pop()?.note ?? null;

export const bySortOrder = (a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1);

export const groupByRoom = (turnoverItems) => {
  const rooms = new Map();
  for (const item of [...turnoverItems].sort(bySortOrder)) {
    const id = item.roomIdSnapshot;
    if (!rooms.has(id)) rooms.set(id, { id, name: item.roomNameSnapshot, items: [] });
    rooms.get(id).items.push(item);
  }
  return [...rooms.values()];
};
