import { DAY_MS, fromWallClock, toWallClock, zonedTime } from '@rental-checklist/core';

// A day is written `2027-03-28`.

export const dayOf = (iso, timeZone) => zonedTime(iso, timeZone).day;

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (day, laterDay) => (Date.parse(laterDay) - Date.parse(day)) / DAY_MS;

/** The first and the last instant of the day that it is in `timeZone` at `iso`. */
export const spanOfDay = (iso, timeZone) => {
  const start = (days) => fromWallClock(`${addDays(dayOf(iso, timeZone), days)}T00:00`, timeZone);
  return [start(0), new Date(Date.parse(start(1)) - 1).toISOString()];
};

/** The instant on `day` at which the clocks of `timeZone` show the same time as at `iso`. */
export const moveToDay = (iso, day, timeZone) =>
  fromWallClock(day + toWallClock(iso, timeZone).slice(day.length), timeZone);
