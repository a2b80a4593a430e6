import { byPosition, displayState, isOpenWork, partsToReassign } from '@rental-checklist/core';
import { spanOfDay } from '../utils/wallClock.js';
import { readRooms } from './checklist.js';
import { getInWorkspace } from './getInWorkspace.js';

/** The states of a turnover that its cleaner has yet to hand in. */
export const TO_CLEAN = ['scheduled', 'in_progress'];
export const BEGUN = ['in_progress', 'submitted', 'needs_fixes'];
/** A filter for the turnovers that have not been called off. */
export const STANDING = { cancelledAt: null, withdrawnAt: null };

export const isOverdue = (turnover, now) =>
  TO_CLEAN.includes(turnover.state) && isOpenWork(turnover) && turnover.dueAt <= now;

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

/** By turnover id, who finished it. That can differ from its cleaner only after a reassignment. */
const readFinishers = async (db, turnovers) => {
  const turnoverId = turnovers
    .filter(({ state }) => ['submitted', 'approved'].includes(state))
    .filter(({ formerCleanerIds }) => formerCleanerIds.length > 0)
    .map(({ id }) => id);
  const where = { turnoverId, type: 'submitted' };
  const finishes = turnoverId.length > 0 ? await db.find('events', { where }) : [];
  return new Map(finishes.sort(byPosition).map((event) => [event.turnoverId, event.actorId]));
};

/** Also adds the `cleaner`, and the parts that are `vacant`. Submitted work needs no cleaner. */
export const describeTurnovers = async (db, turnovers, members) => {
  const finishers = await readFinishers(db, turnovers);
  return (await withShownState(db, turnovers)).map((turnover) => ({
    ...turnover,
    cleaner: members.find(({ id }) => id === (finishers.get(turnover.id) ?? turnover.cleanerId)),
    vacant: partsToReassign(turnover, members).filter(
      (part) => part !== 'cleanerId' || turnover.state !== 'submitted',
    ),
  }));
};

/** A property's earliest turnover in one of these states. */
export const readFirstTurnover = async (db, propertyId, state) => {
  const where = { propertyId, state, ...STANDING };
  const [first = null] = await db.find('turnovers', { where, orderBy: 'dueAt', limit: 1 });
  return first;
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
  return { rows: await describeTurnovers(db, turnovers, members) };
};

/** Another turnover at the property on the day of `dueAt`, or null. */
export const sameDayQuery = async (db, { propertyId, turnoverId, dueAt, timeZone }) => {
  const where = { propertyId, dueAt: { between: spanOfDay(dueAt, timeZone) }, cancelledAt: null };
  const turnovers = await db.find('turnovers', { where, orderBy: 'dueAt' });
  return turnovers.find(({ id }) => id !== turnoverId) ?? null;
};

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
    scheduled: await db.find('turnovers', {
      where: { propertyId: id, state: 'scheduled', ...STANDING },
    }),
    itemCount: (await readRooms(db, id)).flatMap((room) => room.items).length,
  };
};
