import { DAY_MS, MINUTE_MS, SECOND_MS } from '../limits.js';
import { knownZone } from '../timezones.js';

const formatters = new Map();
const formatterFor = (locale, options) => {
  const key = `${locale} ${JSON.stringify(options)}`;
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(locale, options));
  return formatters.get(key);
};

const DATE = { year: 'numeric', month: 'numeric', day: 'numeric' };
const CLOCK = { hour: 'numeric', minute: 'numeric', second: 'numeric', hour12: false };
const secondsOfDay = (hour, minute, second) => (hour % 24) * 3600 + minute * 60 + second;

// Hermes cannot name an offset, so it is worked out from the zone's wall clock.
const offsetMs = (date, zone) => {
  const timeZone = knownZone(zone);
  if (!timeZone) return -date.getTimezoneOffset() * MINUTE_MS;
  const wallClock = formatterFor('en-US', { ...DATE, ...CLOCK, timeZone }).format(date);
  const [, day, , ...clock] = wallClock.match(/\d+/g).map(Number);
  const utc = secondsOfDay(date.getUTCHours(), date.getUTCMinutes(), date.getUTCSeconds());
  const gap = (secondsOfDay(...clock) - utc) * SECOND_MS;
  return day === date.getUTCDate() ? gap : gap - Math.sign(gap) * DAY_MS;
};

const twoDigits = (number) => String(number).padStart(2, '0');

/**
 * An instant as a zone's clocks showed it: `{day: '2027-01-06', clock: '14:03:22', offset: '+01:00'}`.
 * Without a zone that the device knows, it is the device's own clock, with the offset of that one.
 */
export const zonedTime = (iso, timeZone) => {
  const date = new Date(iso);
  const offset = offsetMs(date, timeZone);
  const minutes = Math.round(Math.abs(offset) / MINUTE_MS);
  const [day, clock] = new Date(date.getTime() + offset).toISOString().split(/[T.]/);
  const sign = offset < 0 ? '-' : '+';
  return {
    day,
    clock,
    offset: `${sign}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`,
  };
};

/** Such as "Jan 6, 2027, 14:03:22 UTC+01:00". Clock and offset always name the true instant. */
export const formatEvidenceTime = (iso, timeZone, language) => {
  const { day, clock, offset } = zonedTime(iso, timeZone);
  const dates = formatterFor(language, { ...DATE, month: 'short', timeZone: 'UTC' });
  return `${dates.format(new Date(`${day}T12:00:00Z`))}, ${clock} UTC${offset}`;
};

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
  return (
    candidates.find((iso) => wallClock.startsWith(toWallClock(iso, timeZone))) ?? candidates[0]
  );
};
