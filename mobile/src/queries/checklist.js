import { arrangeChecklist } from '@rental-checklist/core';
import { getInWorkspace } from './getInWorkspace.js';
import { readProperties } from './propertyList.js';

/** The rooms, each with its items, of one property or of a list of them. */
export const readRooms = async (db, propertyId) => {
  const where = { propertyId, archived: false };
  return arrangeChecklist(await db.find('rooms', { where }), await db.find('items', { where }));
};

export const nextSortOrder = (rows) => Math.max(-1, ...rows.map((row) => row.sortOrder)) + 1;

export const checklistQuery = async (db, { workspaceId, propertyId }) =>
  (await getInWorkspace(db, 'properties', propertyId, workspaceId)) && readRooms(db, propertyId);

/** The properties that have a checklist to copy. */
export const copySourcesQuery = async (db, workspaceId) => {
  const { live } = await readProperties(db, workspaceId);
  const where = { propertyId: live.map(({ id }) => id), archived: false };
  const roomCounts = await db.countBy('rooms', 'propertyId', where);
  return live.filter(({ id }) => roomCounts[id]);
};

/** An item in whichever room it is by now. Without `itemId`, the room that a new item goes into. */
export const itemQuery = async (db, { workspaceId, roomId, itemId }) => {
  const item = await getInWorkspace(db, 'items', itemId, workspaceId);
  if (itemId && (!item || item.archived)) return null;
  const room = await getInWorkspace(db, 'rooms', item?.roomId ?? roomId, workspaceId);
  if (!room || room.archived) return null;
  const items = await db.find('items', { where: { roomId: room.id, archived: false } });
  return { room, item, sortOrder: nextSortOrder(items) };
};
