import { bySortOrder } from '@rental-checklist/core';

export const readRun = async (db, { turnoverId, workspaceId }) => {
  const turnover = await db.get('turnovers', turnoverId);
  if (turnover?.workspaceId !== workspaceId) return null;
  const ofTurnover = { where: { turnoverId } };
  const [property, items, photos, issues] = await Promise.all([
    db.get('properties', turnover.propertyId),
    db.find('turnoverItems', ofTurnover),
    db.find('photos', ofTurnover),
    db.find('issues', ofTurnover),
  ]);
  return { turnover, property, items: [...items].sort(bySortOrder), photos, issues };
};
