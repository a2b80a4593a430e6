import { findLastApproved } from '@rental-checklist/core';
import { getInWorkspace } from './getInWorkspace.js';

/**
 * Every row of one turnover, in the shape that core's `describeEvidence` takes, with the team.
 * `complete` is false while some of them have yet to reach this device.
 */
export const turnoverInFull = async (db, { turnoverId, workspaceId }) => {
  const turnover = await getInWorkspace(db, 'turnovers', turnoverId, workspaceId);
  if (!turnover) return null;
  const [turnoverItems, ownPhotos, events, issues] = await Promise.all(
    ['turnoverItems', 'photos', 'events', 'issues'].map((table) =>
      db.find(table, { where: { turnoverId } }),
    ),
  );
  const referenceIds = turnoverItems.map((item) => item.referencePhotoIdSnapshot);
  const photos = [...ownPhotos, ...(await db.getMany('photos', referenceIds))];
  const members = await db.find('members', { where: { workspaceId } });

  const heldIds = new Set([...photos, ...turnoverItems].map(({ id }) => id));
  const namedIds = [...events, ...turnoverItems]
    .flatMap((row) => [row.photoId, row.turnoverItemId, row.referencePhotoIdSnapshot])
    .filter(Boolean);
  const complete =
    turnoverItems.length > 0 &&
    events.length >= turnover.eventCount &&
    namedIds.every((id) => heldIds.has(id));
  return { turnover, turnoverItems, photos, events, issues, members, complete };
};

/** `{photo}`: how this item was last left and approved before its turnover began, or null. */
export const lastApprovedQuery = async (db, turnoverItemId) => {
  const item = await db.get('turnoverItems', turnoverItemId);
  const turnover = await db.get('turnovers', item?.turnoverId);
  if (!turnover) return null;
  const { id, propertyId, startedAt, dueAt } = turnover;
  const turnovers = await db.find('turnovers', { where: { propertyId, id: { not: id } } });
  const wanted = { turnovers, itemId: item.itemId, before: startedAt ?? dueAt };
  return { photo: await findLastApproved(db.getMany, wanted) };
};

export const photoRow = (db, photoId) => db.get('photos', photoId);
