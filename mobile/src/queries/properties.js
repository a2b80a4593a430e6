import { isHost } from '@rental-checklist/core';
import { matchSorter, rankings } from 'match-sorter';
import { readAgenda } from './agenda.js';
import { readRooms } from './checklist.js';
import { getInWorkspace } from './getInWorkspace.js';
import { readProperties } from './propertyList.js';
import { UNRESOLVED } from './issues.js';
import { BEGUN, readFirstTurnover, readLastTurnover, withShownState } from './turnovers.js';

const readChecklistCovers = async (db, propertyIds) => {
  const rooms = await readRooms(db, propertyIds);
  return propertyIds.map(
    (id) =>
      rooms
        .filter((room) => room.propertyId === id)
        .flatMap((room) => room.items)
        .find((item) => item.referencePhotoId)?.referencePhotoId,
  );
};

// Cleaners and inspectors never receive a checklist, only their turnovers' copies of it.
const readSnapshotCover = async (db, turnover) => {
  if (!turnover) return undefined;
  const where = { turnoverId: turnover.id, referencePhotoIdSnapshot: { not: null } };
  const [item] = await db.find('turnoverItems', { where, orderBy: 'sortOrder', limit: 1 });
  return item?.referencePhotoIdSnapshot;
};

// The open one that is due first, so that next week's never hides yesterday's.
const readCurrentTurnover = async (db, propertyId) =>
  (await readFirstTurnover(db, propertyId, ['scheduled', ...BEGUN])) ??
  readLastTurnover(db, propertyId);

const summarise = async (db, member, properties) => {
  const ids = properties.map(({ id }) => id);
  const current = await Promise.all(ids.map((id) => readCurrentTurnover(db, id)));
  const turnovers = await withShownState(db, current.filter(Boolean));
  const counts = await db.countBy('issues', 'propertyId', { propertyId: ids, status: UNRESOLVED });
  const coverIds = isHost(member)
    ? await readChecklistCovers(db, ids)
    : await Promise.all(current.map((turnover) => readSnapshotCover(db, turnover)));
  return properties.map((property, index) => ({
    ...property,
    turnover: turnovers.find(({ propertyId }) => propertyId === property.id),
    coverId: coverIds[index],
    openIssues: counts[property.id] ?? 0,
  }));
};

const matching = (properties, search) =>
  matchSorter(properties, search, {
    keys: ['name', 'address'],
    threshold: rankings.CONTAINS,
    baseSort: (a, b) => a.index - b.index,
  });

/** A page of properties under the agenda, or of those that a `search` finds, without it. */
export const homeQuery = async (db, { member, search, now, lengths, limit }) => {
  const { all, live, deletedIds } = await readProperties(db, member.workspaceId);
  return {
    rows: await summarise(db, member, (search ? matching(live, search) : live).slice(0, limit)),
    agenda: search ? null : await readAgenda(db, { member, properties: all, now, lengths }),
    liveCount: live.length,
    deletedCount: deletedIds.length,
  };
};

export const propertyQuery = async (db, { workspaceId, propertyId }) => {
  const property = await getInWorkspace(db, 'properties', propertyId, workspaceId);
  if (!property) return null;
  return {
    property,
    hasHistory: Boolean(await readLastTurnover(db, propertyId)),
    hasScheduled: Boolean(await readFirstTurnover(db, propertyId, 'scheduled')),
    begun: await readFirstTurnover(db, propertyId, BEGUN),
  };
};

export const deletedPropertiesQuery = (db, { workspaceId }) =>
  db.find('properties', {
    where: { workspaceId, deletedAt: { not: null } },
    orderBy: 'deletedAt desc',
  });
