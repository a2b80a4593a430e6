import { can, HOUR_MS, isActive } from '@rental-checklist/core';
import { addDays, dayOf, moveToDay } from '../../utils/wallClock.js';

const HOURS_TO_CLEAN = 4;

export const canClean = (member) => can(member, 'clean');
export const canInspect = (member) => can(member, 'review');
export const isCleaner = (member) => isActive(member) && member.role === 'cleaner';

const suggestDueTime = ({ previous, scheduled, timeZone, now }) => {
  if (!previous) {
    const hour = Math.round(Date.parse(now) / HOUR_MS) + HOURS_TO_CLEAN;
    return new Date(hour * HOUR_MS).toISOString();
  }
  const taken = [previous, ...scheduled].map(({ dueAt }) => dayOf(dueAt, timeZone));
  for (let day = dayOf(now, timeZone); ; day = addDays(day, 1)) {
    const dueAt = moveToDay(previous.dueAt, day, timeZone);
    if (dueAt > now && !taken.includes(day)) return dueAt;
  }
};

/** The people and the hour of the `previous` turnover, on the first free day. */
export const suggestPlan = (facts) => {
  const { members, previous } = facts;
  const again = (id, eligible) => members.find((member) => member.id === id && eligible(member));
  const cleaners = members.filter(isCleaner);
  const onlyCleaner = cleaners.length === 1 ? cleaners[0] : null;
  return {
    cleanerId: (again(previous?.cleanerId, canClean) ?? onlyCleaner)?.id ?? null,
    inspectorId: again(previous?.inspectorId, canInspect)?.id ?? null,
    dueAt: suggestDueTime(facts),
  };
};
