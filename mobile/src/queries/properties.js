import { isHost } from '@rental-checklist/core';
import { readRooms } from './checklist';
import { getInWorkspace } from './getInWorkspace';
import { readLiveProperties } from './liveProperties';
import { UNRESOLVED } from './issues';
import { readAgenda, readLastTurnover, withShownState } from './turnovers';

const readCoverId = async (db, member, property, lastTurnover) => {
  if (isHost(member)) {
    const items = (await readRooms(db, property.id)).flatMap((room) => room.items);
    return items.find((item) => item.referencePhotoId)?.referencePhotoId;
  }
  // Other roles never receive the checklist itself, only their turnovers' copies of it.
  if (!lastTurnover) return undefined;
  const where = { turnoverId: lastTurnover.id, referencePhotoIdSnapshot: { not: null } };
  const [item] = await db.find('turnoverItems', { where, orderBy: 'sortOrder', limit: 1 });
  return item?.referencePhotoIdSnapshot;
};

const summarise = async (db, member, property) => {
  const last = await readLastTurnover(db, property.id);
  const [lastTurnover] = await withShownState(db, last ? [last] : []);
  return {
    ...property,
    lastTurnover,
    coverId: await readCoverId(db, member, property, last),
    openIssues: await db.count('issues', { propertyId: property.id, status: UNRESOLVED }),
  };
};

export const homeQuery = async (db, { member, agendaLimit, limit }) => {
  const { workspaceId } = member;
  const shown = (await readLiveProperties(db, workspaceId)).slice(0, limit);
  return {
    rows: await Promise.all(shown.map((property) => summarise(db, member, property))),
    agenda: await readAgenda(db, member, agendaLimit),
    deletedCount: await db.count('properties', { workspaceId, deletedAt: { not: null } }),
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
