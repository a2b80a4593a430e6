import { canRun, DAY_MS, groupBy, isItemComplete, isOpenWork } from '@rental-checklist/core';

export const canWorkOn = (member, turnover) =>
  canRun(member, turnover) && turnover.state === 'in_progress' && isOpenWork(turnover);

export const canStart = (member, turnover) =>
  canRun(member, turnover) &&
  ['scheduled', 'needs_fixes'].includes(turnover.state) &&
  isOpenWork(turnover);

export const isFarAhead = ({ state, dueAt }) =>
  state === 'scheduled' && Date.parse(dueAt) - Date.now() > DAY_MS;

/** It joined the checklist after the turnover was planned, and is still to do. */
export const isNewlyAdded = ({ addedAt, status, redoRound }) =>
  Boolean(addedAt) && status === 'pending' && !redoRound;

/** Sent back for this round, and not touched since. */
export const isUnanswered = ({ round }, item) =>
  item.status === 'pending' && item.redoRound === round;

/** The items that the camera visits for their result. */
export const itemsToShoot = (turnover, items) =>
  items.filter(
    (item) => (item.photoRequired && item.status === 'pending') || isUnanswered(turnover, item),
  );

/** The as-found and extra photos, by item, oldest first. */
export const furtherPhotos = (photos) => {
  const further = photos
    .filter(({ purpose, lostAt }) => ['found', 'extra'].includes(purpose) && !lostAt)
    .sort((a, b) => Date.parse(a.capturedAt) - Date.parse(b.capturedAt));
  return groupBy(further, (photo) => photo.turnoverItemId);
};

/** The items that still lack their as-found photo. Once one is cleaned, it is too late for that. */
export const itemsToFind = ({ round }, items, photos) => {
  const found = new Set(
    photos
      .filter(({ purpose, lostAt }) => purpose === 'found' && !lostAt)
      .map((photo) => photo.turnoverItemId),
  );
  return items.filter(
    (item) => round === 1 && item.photoOnArrival && !isItemComplete(item) && !found.has(item.id),
  );
};

const NAMED = 3;

export const titlesOf = (items, limit = NAMED) =>
  items
    .slice(0, limit)
    .map((item) => item.titleSnapshot)
    .concat(items.length > limit ? '…' : [])
    .join(', ');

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

/** The first of the `wanted` after `current`, going round the end, except those `passed`. */
export const nextToShoot = (wanted, current, passed = new Set()) => {
  const open = wanted.filter(({ id }) => id !== current.id && !passed.has(id));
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
