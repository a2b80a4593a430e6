import { arrangeChecklist } from '@rental-checklist/core';
import { getInWorkspace } from './getInWorkspace.js';

/** The rooms, each with its items, of one property or of a list of them. */
export const readRooms = async (db, propertyId) => {
  const where = { propertyId, archived: false };
  return arrangeChecklist(await db.find('rooms', { where }), await db.find('items', { where }));
};

export const nextSortOrder = (rows) => Math.max(-1, ...rows.map((row) => row.sortOrder)) + 1;

export const checklistQuery = async (db, { workspaceId, propertyId }) =>
  (await getInWorkspace(db, 'properties', propertyId, workspaceId)) && readRooms(db, propertyId);

/** Without `itemId`, the room that a new item goes into. */
export const itemQuery = async (db, { workspaceId, roomId, itemId }) => {
  const room = await getInWorkspace(db, 'rooms', roomId, workspaceId);
  if (!room || room.archived) return null;
  const items = await db.find('items', { where: { roomId, archived: false } });
  const item = items.find(({ id }) => id === itemId) ?? null;
  return itemId && !item ? null : { room, item, sortOrder: nextSortOrder(items) };
};
