// A turnover's copy of its property's checklist.
import { deriveId, turnoverItemIdFor } from '../ids.js';
import { bySortOrder, isDueOnALaterDay } from '../turnovers.js';
import { hasValues } from '../workingSet.js';
import { createScope } from './scope.js';

const LIVE = { archived: false };

const live = (rows) => rows.filter((row) => !row.archived).sort(bySortOrder);

/** A property's rooms in order, each with its items in order, without the deleted ones. */
export const arrangeChecklist = (rooms, items) =>
  live(rooms).map((room) => ({
    ...room,
    items: live(items.filter((item) => item.roomId === room.id)),
  }));

export const readChecklist = async (scope, propertyId) =>
  arrangeChecklist(
    await scope.where('rooms', 'propertyId', propertyId, LIVE),
    await scope.where('items', 'propertyId', propertyId, LIVE),
  );

export const propertySnapshotOf = ({ name, address, timezone }) => ({
  propertyNameSnapshot: name,
  addressSnapshot: address,
  timezoneSnapshot: timezone,
});

export const readSnapshot = async (scope, turnoverId, propertyId) =>
  (await readChecklist(scope, propertyId))
    .flatMap((room) => room.items.map((item) => ({ room, item })))
    .map(({ room, item }, sortOrder) => ({
      id: turnoverItemIdFor(turnoverId, item.id),
      turnoverId,
      itemId: item.id,
      roomIdSnapshot: room.id,
      roomNameSnapshot: room.name,
      titleSnapshot: item.title,
      instructionSnapshot: item.instruction,
      referencePhotoIdSnapshot: item.referencePhotoId,
      photoRequired: item.photoRequired,
      photoOnArrival: item.photoOnArrival,
      sortOrder,
    }));

const NOT_BEGUN = { state: 'scheduled', cancelledAt: null };

export const hasNotBegun = (turnover) => hasValues(turnover, NOT_BEGUN);

export const turnoversToCome = (scope, propertyId) =>
  scope.where('turnovers', 'propertyId', propertyId, NOT_BEGUN);

/** An op only marks the turnovers, so that a batch of edits copies the checklist to each just once. */
export const markChecklistChanged = (scope, turnovers) => {
  for (const turnover of turnovers.filter((each) => hasNotBegun(each) && !each.checklistChanged)) {
    if (isDueOnALaterDay(turnover, scope.now))
      scope.update('turnovers', turnover, { checklistChanged: true });
  }
};

export const copyChecklistAgain = async (scope, { id, propertyId }) => {
  const wanted = await readSnapshot(scope, id, propertyId);
  // A checklist is empty only while it is being rebuilt, and an empty turnover could not be run.
  if (wanted.length === 0) return;
  const held = new Map(
    (await scope.where('turnoverItems', 'turnoverId', id)).map((item) => [item.id, item]),
  );
  await scope.preload(
    'turnoverItems',
    'id',
    wanted.map((item) => item.id),
  );
  for (const copy of wanted) {
    const item = await scope.find('turnoverItems', copy.id);
    held.delete(copy.id);
    if (!item) await scope.insert('turnoverItems', { ...copy, addedAt: scope.now });
    else if (item.dropped || Object.keys(copy).some((field) => item[field] !== copy[field])) {
      scope.update('turnoverItems', item, { ...copy, dropped: false });
      await keepEarlierReference(scope, item, copy);
    }
  }
  const workedOn = new Set(
    (await scope.where('events', 'turnoverId', id)).map((event) => event.turnoverItemId),
  );
  for (const item of held.values()) {
    if (!workedOn.has(item.id)) scope.update('turnoverItems', item, { dropped: true });
  }
};

// The cleaner may be working from it offline, so a dropped copy of the item goes on naming it.
const keepEarlierReference = async (scope, item, copy) => {
  const photoId = item.referencePhotoIdSnapshot;
  if (!photoId || photoId === copy.referencePhotoIdSnapshot) return;
  const id = deriveId(item.id, photoId);
  if (!(await scope.find('turnoverItems', id)))
    await scope.insert('turnoverItems', { ...item, id, dropped: true });
};

/** Whoever runs ops calls this afterwards, for each turnover whose `checklistChanged`. */
export const followChecklist = async (rows, turnoverId, now) => {
  const turnover = await rows.get('turnovers', turnoverId);
  const scope = createScope(rows, { workspaceId: turnover.workspaceId, now });
  scope.update('turnovers', turnover, { checklistChanged: false });
  if (hasNotBegun(turnover)) await copyChecklistAgain(scope, turnover);
};
