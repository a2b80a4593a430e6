export const TURNOVER_STATES = ['scheduled', 'in_progress', 'submitted', 'needs_fixes', 'approved'];

export const TRANSITIONS = {
  scheduled: ['in_progress'],
  in_progress: ['submitted'],
  submitted: ['approved', 'needs_fixes'],
  needs_fixes: ['in_progress'],
  approved: [],
};

export const isOpenWork = (turnover) => turnover.state !== 'approved' && !turnover.cancelledAt;

export const isItemComplete = (item) => ['done', 'na', 'ok'].includes(item.status);

export const progressOf = (items) => ({
  completed: items.filter(isItemComplete).length,
  total: items.length,
});

export const itemsBlockingFinish = (items) =>
  items.filter((item) => item.photoRequired && item.status === 'pending');

/** The photos of this round that approval and the host's notification wait for. */
export const awaitedPhotos = (turnover, photos) =>
  photos.filter(
    (photo) =>
      photo.turnoverItemId && photo.round === turnover.round && !photo.uploadedAt && !photo.lostAt,
  );

/** The state as people read it: the five stored ones, `waiting_upload` or `cancelled`. */
export const displayState = (turnover, photos) => {
  if (turnover.cancelledAt) return 'cancelled';
  const waiting = turnover.state === 'submitted' && awaitedPhotos(turnover, photos).length > 0;
  return waiting ? 'waiting_upload' : turnover.state;
};

/** What "Request fixes" would send back: flagged items, and those whose photo never arrived. */
export const itemsNeedingFixes = (items, photos) => {
  const missing = new Set(photos.filter((photo) => !photo.uploadedAt).map((photo) => photo.id));
  return items.filter((item) => item.status === 'flagged' || missing.has(item.photoId));
};

/** The items that the cleaner was asked to redo; empty in the first round. */
export const itemsToRedo = (turnover, items) => {
  const round = turnover.state === 'needs_fixes' ? turnover.round + 1 : turnover.round;
  return items.filter((item) => item.redoRound === round);
};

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
