import { canReview, describeEvidence, findLastApproved, isOnServer } from '@rental-checklist/core';
import { HELD_TABLES, readNotHeld } from '../sync/photos/previews.js';
import { getInWorkspace } from './getInWorkspace.js';
import { describeReview } from './reviewEntries.js';
import { withShownState } from './turnovers.js';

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

const NEXT_CANDIDATES = 20;

/** The earliest due turnover that waits for this member's review, those with all their photos first. */
const readNextToReview = async (db, member) => {
  const where = { workspaceId: member.workspaceId, state: 'submitted', cancelledAt: null };
  const submitted = await db.find('turnovers', { where, orderBy: 'dueAt' });
  const own = submitted.filter((turnover) => canReview(member, turnover));
  const first = await withShownState(db, own.slice(0, NEXT_CANDIDATES));
  return first.find(({ shownState }) => shownState === 'submitted') ?? first[0] ?? null;
};

/** `turnoverInFull` with its `evidence`, `describeReview`'s parts and, once it is decided, the `next`. */
export const reviewQuery = async (db, { viewerId, ...wanted }) => {
  const rows = await turnoverInFull(db, wanted);
  const viewer = rows?.members.find(({ id }) => id === viewerId);
  if (!viewer) return null;
  const evidence = describeEvidence(rows);
  const decided = ['approved', 'needs_fixes'].includes(rows.turnover.state);
  return {
    ...rows,
    ...describeReview(rows, evidence, viewerId),
    evidence,
    next: decided ? await readNextToReview(db, viewer) : null,
  };
};

export const notHeldQuery = (db, photoIds) =>
  db.direct(HELD_TABLES, (sql) => readNotHeld(sql, photoIds));

/** `{photo}`: how this item was last left and approved before its turnover began, or null. */
export const lastApprovedQuery = async (db, turnoverItemId) => {
  const item = await db.get('turnoverItems', turnoverItemId);
  const turnover = await db.get('turnovers', item?.turnoverId);
  if (!turnover) return null;
  const { id, propertyId, startedAt, dueAt } = turnover;
  const turnovers = await db.find('turnovers', { where: { propertyId, id: { not: id } } });
  const wanted = { turnovers, itemId: item.itemId, before: startedAt ?? dueAt };
  return { turnoverItemId, photo: await findLastApproved(db.getMany, wanted) };
};

/** For an approved result whose item is still on the checklist: that item, and if it has this reference. */
export const referenceOfferQuery = async (db, photoId) => {
  const photo = await db.get('photos', photoId);
  const result = await db.get('turnoverItems', photo?.turnoverItemId);
  if (result?.photoId !== photoId || !isOnServer(photo) || photo.undecodable) return null;
  const turnover = await db.get('turnovers', result.turnoverId);
  const item = await db.get('items', result.itemId);
  const room = await db.get('rooms', item?.roomId);
  if (turnover?.state !== 'approved' || !room || room.archived || item.archived) return null;
  const reference = await db.get('photos', item.referencePhotoId);
  return { photoId, item, isCurrent: reference?.sha256 === photo.sha256 };
};

export const photoRow = (db, photoId) => db.get('photos', photoId);
