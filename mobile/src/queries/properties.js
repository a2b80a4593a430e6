import { isHost } from '@rental-checklist/core';
import { readRooms } from './checklist.js';
import { getInWorkspace } from './getInWorkspace.js';
import { readProperties } from './propertyList.js';
import { UNRESOLVED } from './issues.js';
import { readAgenda, readLastTurnover, withShownState } from './turnovers.js';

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

const summarise = async (db, member, properties) => {
  const ids = properties.map(({ id }) => id);
  const latest = await Promise.all(ids.map((id) => readLastTurnover(db, id)));
  const turnovers = await withShownState(db, latest.filter(Boolean));
  const counts = await db.countBy('issues', 'propertyId', { propertyId: ids, status: UNRESOLVED });
  const coverIds = isHost(member)
    ? await readChecklistCovers(db, ids)
    : await Promise.all(latest.map((turnover) => readSnapshotCover(db, turnover)));
  return properties.map((property, index) => ({
    ...property,
    lastTurnover: turnovers.find(({ propertyId }) => propertyId === property.id),
    coverId: coverIds[index],
    openIssues: counts[property.id] ?? 0,
  }));
};

export const homeQuery = async (db, { member, agendaLimit, limit }) => {
  const { live, deletedIds } = await readProperties(db, member.workspaceId);
  return {
    rows: await summarise(db, member, live.slice(0, limit)),
    agenda: await readAgenda(db, member, deletedIds, agendaLimit),
    deletedCount: deletedIds.length,
  };
};

export const propertyQuery = async (db, { workspaceId, propertyId }) => {
  const property = await getInWorkspace(db, 'properties', propertyId, workspaceId);
  if (!property) return null;
  const where = { propertyId, state: 'in_progress', cancelledAt: null };
  return {
    property,
    hasHistory: Boolean(await readLastTurnover(db, propertyId)),
    beingCleaned: (await db.count('turnovers', where)) > 0,
  };
};

export const deletedPropertiesQuery = (db, { workspaceId }) =>
  db.find('properties', {
    where: { workspaceId, deletedAt: { not: null } },
    orderBy: 'deletedAt desc',
  });
