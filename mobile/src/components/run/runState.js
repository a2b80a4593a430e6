import { canRun, itemsBlockingFinish } from '@rental-checklist/core';

export const canWorkOn = (member, turnover) =>
  canRun(member, turnover) && turnover.state === 'in_progress' && !turnover.cancelledAt;

export const canStart = (member, turnover) =>
  canRun(member, turnover) &&
  ['scheduled', 'needs_fixes'].includes(turnover.state) &&
  !turnover.cancelledAt;

/**
 * The items as the cleaner should see them. A shot that is still being compressed counts as done.
 * An item whose photo file is gone is open again, for as long as it can be retaken.
 */
export const itemsAsShown = ({ turnover, items, photos }, captures) => {
  const shots = new Map(
    captures
      .filter(({ target }) => target.round === turnover.round)
      .map((capture) => [capture.target.turnoverItemId, capture]),
  );
  const lost = new Set(photos.filter((photo) => photo.lostAt).map((photo) => photo.id));
  return items.map((item) => {
    const shot = shots.get(item.id);
    if (shot?.error) return { ...item, saveError: shot.error };
    if (shot) return { ...item, status: 'done', photoId: shot.photoId, naReason: null };
    if (!lost.has(item.photoId)) return item;
    const reopened = turnover.state === 'in_progress' && item.status === 'done';
    return { ...item, photoId: null, photoLost: true, ...(reopened && { status: 'pending' }) };
  });
};

/** The first item after `current` that needs a photo, going round the end, except those `passed`. */
export const nextToShoot = (items, current, passed) => {
  const open = itemsBlockingFinish(items).filter(({ id }) => id !== current.id && !passed.has(id));
  return open.find((item) => item.sortOrder > current.sortOrder) ?? open[0] ?? null;
};

/** Each item's last photo from before it was sent back. */
export const photosSentBack = (photos, redoRound) =>
  new Map(
    photos
      .filter((photo) => photo.turnoverItemId && photo.round < redoRound)
      .sort((a, b) => a.round - b.round || Date.parse(a.capturedAt) - Date.parse(b.capturedAt))
      .map((photo) => [photo.turnoverItemId, photo]),
  );
