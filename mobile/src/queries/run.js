import { bySortOrder } from '@rental-checklist/core';
import { readAbout } from '../sync/outbox/about.js';
import { selectOps } from '../sync/outbox/table.js';
import { getInWorkspace } from './getInWorkspace.js';

/** All that the camera needs. It runs again after every shot, so it reads nothing else. */
export const runItemsQuery = async (db, { turnoverId, workspaceId }) => {
  const turnover = await getInWorkspace(db, 'turnovers', turnoverId, workspaceId);
  if (!turnover) return null;
  const items = await db.find('turnoverItems', { where: { turnoverId } });
  // A pull may bring the turnover a page ahead of its items.
  if (items.length === 0) return null;
  return { turnover, items: items.sort(bySortOrder) };
};

// An item whose photo file is gone is open again, for as long as it can be retaken.
const withoutLostPhoto = (item, turnover) => {
  const reopened = turnover.state === 'in_progress' && item.status === 'done';
  return { ...item, photoId: null, photoLost: true, ...(reopened && { status: 'pending' }) };
};

export const runQuery = async (db, params) => {
  const run = await runItemsQuery(db, params);
  if (!run) return null;
  const { turnover } = run;
  const ofTurnover = { where: { turnoverId: turnover.id } };
  const [property, photos, issues] = await Promise.all([
    db.get('properties', turnover.propertyId),
    db.find('photos', ofTurnover),
    db.find('issues', ofTurnover),
  ]);
  const lost = new Set(photos.filter((photo) => photo.lostAt).map((photo) => photo.id));
  const items = run.items.map((item) =>
    lost.has(item.photoId) ? withoutLostPhoto(item, turnover) : item,
  );
  return { turnover, property, items, photos, issues };
};

/** Those of these photos that were taken with the phone upright. */
export const portraitIdsQuery = async (db, photoIds) =>
  (await db.getMany('photos', photoIds))
    .filter(({ width, height }) => height > width)
    .map((photo) => photo.id);

/** The ids and names of the item at which an issue is being reported. */
export const reportPlaceQuery = async (db, { turnoverItemId, workspaceId }) => {
  const get = (table, id) => getInWorkspace(db, table, id, workspaceId);
  const about = await readAbout(get, { turnoverItemId });
  return about.propertyId ? about : null;
};

/** The ids of this turnover's Finishes that the server refused, as over an item added meanwhile. */
export const refusedFinishesQuery = (db, turnoverId) =>
  db.direct(['outbox'], async (sql) => {
    const refused = `state = 'refused' AND op = 'turnover.submit' AND turnoverId = ?`;
    return (await selectOps(sql, refused, turnoverId)).map((op) => op.id);
  });
