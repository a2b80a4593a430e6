import { can, displayState, isHost } from '@rental-checklist/core';
import { readRooms } from './checklist.js';
import { getInWorkspace } from './getInWorkspace.js';

/** Adds `shownState`. Only a submitted turnover's depends on photos, so only those are read. */
export const withShownState = async (db, turnovers) => {
  const turnoverId = turnovers.filter(({ state }) => state === 'submitted').map(({ id }) => id);
  const unsent =
    turnoverId.length > 0
      ? await db.find('photos', { where: { turnoverId, uploadedAt: null } })
      : [];
  return turnovers.map((turnover) => ({
    ...turnover,
    shownState: displayState(
      turnover,
      unsent.filter((photo) => photo.turnoverId === turnover.id),
    ),
  }));
};

export const readLastTurnover = async (db, propertyId) => {
  const where = { propertyId, cancelledAt: null };
  const [last = null] = await db.find('turnovers', { where, orderBy: 'dueAt desc', limit: 1 });
  return last;
};

const stateFilter = (state) => {
  if (state === 'cancelled') return { cancelledAt: { not: null } };
  return state ? { state, cancelledAt: null } : {};
};

export const historyQuery = async (db, { workspaceId, propertyId, state, limit }) => {
  const where = { propertyId, ...stateFilter(state) };
  const turnovers = await db.find('turnovers', { where, orderBy: 'dueAt desc', limit });
  const members = await db.find('members', { where: { workspaceId } });
  const rows = (await withShownState(db, turnovers)).map((turnover) => ({
    ...turnover,
    cleaner: members.find(({ id }) => id === turnover.cleanerId),
  }));
  return { rows };
};

const readToClean = async (db, { id, workspaceId }, deletedIds) => {
  const state = ['scheduled', 'in_progress', 'needs_fixes'];
  const where = { workspaceId, state, cleanerId: id, cancelledAt: null };
  const turnovers = await db.find('turnovers', { where, orderBy: 'dueAt' });
  // Work begun at a property that was then deleted can still be finished.
  return turnovers.filter(
    (turnover) => turnover.state !== 'scheduled' || !deletedIds.includes(turnover.propertyId),
  );
};

const readToReview = (db, member, limit) => {
  if (!can(member, 'review')) return [];
  const where = {
    workspaceId: member.workspaceId,
    state: 'submitted',
    cancelledAt: null,
    ...(!isHost(member) && { inspectorId: member.id }),
  };
  return db.find('turnovers', { where, orderBy: 'dueAt', limit });
};

/** The turnovers that wait for this member, soonest first, at most `limit` of each kind. */
export const readAgenda = async (db, member, deletedIds, limit) => ({
  toClean: await withShownState(db, (await readToClean(db, member, deletedIds)).slice(0, limit)),
  toReview: await withShownState(db, await readToReview(db, member, limit)),
});

/** What it takes to start a turnover at `propertyId`, or to reassign `turnoverId`. */
export const planQuery = async (db, { workspaceId, propertyId, turnoverId }) => {
  const turnover = await getInWorkspace(db, 'turnovers', turnoverId, workspaceId);
  const id = turnover?.propertyId ?? propertyId;
  const property = await getInWorkspace(db, 'properties', id, workspaceId);
  if (!property) return null;
  return {
    property,
    turnover,
    members: await db.find('members', { where: { workspaceId } }),
    previous: await readLastTurnover(db, id),
    itemCount: (await readRooms(db, id)).flatMap((room) => room.items).length,
  };
};
