import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS } from '@rental-checklist/core';

const offsetMs = (timeZone, time) => tzOffset(timeZone, new Date(time)) * MINUTE_MS;

/** What the clocks of `timeZone` show at an instant, as `2027-03-28T11:00`. */
export const toWallClock = (iso, timeZone) =>
  new Date(Date.parse(iso) + offsetMs(timeZone, iso)).toISOString().slice(0, 16);

/**
 * The instant at which the clocks of `timeZone` show `wallClock`. A time that happens twice is the
 * first, and one that daylight saving skips moves on by the length of the skip.
 */
export const fromWallClock = (wallClock, timeZone) => {
  const shown = Date.parse(`${wallClock}Z`);
  const candidates = [shown - DAY_MS, shown + DAY_MS].map((nearby) =>
    new Date(shown - offsetMs(timeZone, nearby)).toISOString(),
  );
  return candidates.find((iso) => toWallClock(iso, timeZone) === wallClock) ?? candidates[0];
};
