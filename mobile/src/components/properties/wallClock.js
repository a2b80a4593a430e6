import { DAY_MS, zonedTime } from '@rental-checklist/core';

/** What the clocks of `timeZone` show at an instant, as `2027-03-28T11:00`. */
export const toWallClock = (iso, timeZone) => {
  const { day, clock } = zonedTime(iso, timeZone);
  return `${day}T${clock.slice(0, 5)}`;
};

/**
 * The instant at which the clocks of `timeZone` show `wallClock`. A time that happens twice is the
 * first, and one that daylight saving skips moves on by the length of the skip.
 */
export const fromWallClock = (wallClock, timeZone) => {
  const shown = Date.parse(`${wallClock}Z`);
  const candidates = [shown - DAY_MS, shown + DAY_MS].map((nearby) =>
    new Date(wallClock + zonedTime(nearby, timeZone).offset).toISOString(),
  );
  return candidates.find((iso) => toWallClock(iso, timeZone) === wallClock) ?? candidates[0];
};
