import { canRun, itemsBlockingFinish } from '@rental-checklist/core';

export const canWorkOn = (member, turnover) =>
  canRun(member, turnover) && turnover.state === 'in_progress' && !turnover.cancelledAt;

export const canStart = (member, turnover) =>
  canRun(member, turnover) &&
  ['scheduled', 'needs_fixes'].includes(turnover.state) &&
  !turnover.cancelledAt;

/** The Outbox entries of this round's photos that are stuck, by item; the latest of each. */
export const stuckPhotos = ({ id, round }, { waiting, notSent }) =>
  new Map(
    [...notSent, ...waiting]
      .filter(({ kind, turnoverId }) => kind === 'photo' && turnoverId === id)
      .filter(({ state, lastError }) => state !== 'waiting' || lastError === 'device_full')
      .filter(({ purpose, place }) => purpose === 'result' && place.round === round)
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
      .map((entry) => [entry.place.turnoverItemId, entry]),
  );

/** The first item after `current` that needs a photo, going round the end, except those `passed`. */
export const nextToShoot = (items, current, passed) => {
  const open = itemsBlockingFinish(items).filter(({ id }) => id !== current.id && !passed.has(id));
  return open.find((item) => item.sortOrder > current.sortOrder) ?? open[0] ?? null;
};

/** Each item's last photo from before it was sent back. */
export const photosSentBack = (photos, redoRound) =>
  new Map(
    photos
      .filter((photo) => photo.purpose === 'result' && photo.round < redoRound)
      .sort((a, b) => a.round - b.round || Date.parse(a.capturedAt) - Date.parse(b.capturedAt))
      .map((photo) => [photo.turnoverItemId, photo]),
  );
