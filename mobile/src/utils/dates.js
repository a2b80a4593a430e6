import { endOfGrace, knownZone, zonedTime } from '@rental-checklist/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';

const formats = new Map();

// The device's region decides the order of day and month, if it speaks the chosen language.
const localeFor = (language) =>
  getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;

const formatIn = (language) => {
  if (!formats.has(language)) {
    const options = { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' };
    formats.set(language, new Intl.DateTimeFormat(localeFor(language), options));
  }
  return formats.get(language);
};

/**
 * In the app's language; in `timeZone` if given, else the device's. Where the device's has to stand
 * in for a zone that it does not know, the offset says so.
 */
export const formatDateTime = (iso, timeZone) => {
  const { day, clock, offset } = zonedTime(iso, timeZone);
  const shown = formatIn(i18next.language).format(new Date(`${day}T${clock}Z`));
  return timeZone && !knownZone(timeZone) ? `${shown} UTC${offset}` : shown;
};

/** Until when something that was deleted can be restored. */
export const formatEndOfGrace = (row) => formatDateTime(endOfGrace(row));
