import { DAY_MS, LIMITS } from '@rental-checklist/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';

const formats = new Map();

// The device's region decides the order of day and month, if it speaks the chosen language.
const localeFor = (language) =>
  getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;

/** In the app's language; in `timeZone` if given, else the device's. */
export const formatDateTime = (iso, timeZone) => {
  const key = `${i18next.language} ${timeZone}`;
  if (!formats.has(key)) {
    const options = { dateStyle: 'medium', timeStyle: 'short', timeZone };
    formats.set(key, new Intl.DateTimeFormat(localeFor(i18next.language), options));
  }
  return formats.get(key).format(new Date(iso));
};

/** Until when something that was deleted can be restored. */
export const formatEndOfGrace = ({ deletedAt }) =>
  formatDateTime(Date.parse(deletedAt) + LIMITS.graceDays * DAY_MS);
