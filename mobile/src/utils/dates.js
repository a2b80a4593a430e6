import { endOfGrace, knownZone, zonedTime } from '@rental-checklist/core';
import { getLocales } from 'expo-localization';
import i18next, { t } from 'i18next';
import { dayOf, daysBetween } from './wallClock';

const STYLES = {
  dateTime: { dateStyle: 'medium', timeStyle: 'short' },
  time: { timeStyle: 'short' },
  weekday: { weekday: 'long' },
  shortDay: { weekday: 'short', month: 'short', day: 'numeric' },
};
const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const DAYS_PER_WEEK = 7;

const formats = new Map();

// The device's region decides the order of day and month, if it speaks the chosen language.
const localeFor = (language) =>
  getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;

const write = (style, { day, clock = '12:00' }) => {
  const key = `${i18next.language} ${style}`;
  if (!formats.has(key)) {
    const options = { ...STYLES[style], timeZone: 'UTC' };
    formats.set(key, new Intl.DateTimeFormat(localeFor(i18next.language), options));
  }
  return formats.get(key).format(new Date(`${day}T${clock}Z`));
};

const writeInZone = (style, iso, timeZone) => {
  const time = zonedTime(iso, timeZone);
  const shown = write(style, time);
  const known = knownZone(timeZone);
  if (!timeZone || (known && time.offset === zonedTime(iso).offset)) return shown;
  const city = known && /^(?!Etc\/).+\/(.+)$/.exec(timeZone)?.[1];
  return city ? `${shown} (${zoneLabel(city)})` : `${shown} UTC${time.offset}`;
};

/**
 * In the app's language; in `timeZone` if given, else the device's. A zone whose clocks differ from
 * the device's is named. Where the device's has to stand in for one that it lacks, the offset says so.
 */
export const formatDateTime = (iso, timeZone) => writeInZone('dateTime', iso, timeZone);

/** `formatDateTime` without the date. */
export const formatTime = (iso, timeZone) => writeInZone('time', iso, timeZone);

/** "Today", "Tomorrow" or "Yesterday", and any other day in `style`. */
export const formatDay = (day, today, style = 'shortDay') => {
  const near = NEAR_DAYS[daysBetween(today, day)];
  return near ? t(`properties.days.${near}`) : write(style, { day });
};

/** The name of the day of `iso`, such as "Today" or "Saturday". Null unless it is within a week. */
export const nameNearDay = (iso, timeZone, now) => {
  const [day, today] = [dayOf(iso, timeZone), dayOf(now, timeZone)];
  const daysAhead = daysBetween(today, day);
  if (daysAhead < -1 || daysAhead >= DAYS_PER_WEEK) return null;
  const name = formatDay(day, today, 'weekday');
  return name[0].toUpperCase() + name.slice(1);
};

/** `formatDateTime`, but "Today, 11:00" or "Saturday, 11:00" from yesterday to a week ahead. */
export const formatNearTime = (iso, timeZone, now) => {
  const day = nameNearDay(iso, timeZone, now);
  return day ? `${day}, ${formatTime(iso, timeZone)}` : formatDateTime(iso, timeZone);
};

/** Until when something that was deleted can be restored. */
export const formatEndOfGrace = (row) => formatDateTime(endOfGrace(row));

export const zoneLabel = (zone) => zone.replaceAll('_', ' ');
