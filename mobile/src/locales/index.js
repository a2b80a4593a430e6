import { EVIDENCE_TEXTS, LANGUAGES } from '@rental-checklist/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { initReactI18next } from 'react-i18next';
import account from './account.json';
import checklist from './checklist.json';
import common from './common.json';
import errors from './errors.json';
import evidence from './evidence.json';
import forms from './forms.json';
import inbox from './inbox.json';
import issues from './issues.json';
import outbox from './outbox.json';
import properties from './properties.json';
import review from './review.json';
import run from './run.json';
import settings from './settings.json';
import team from './team.json';

/** Each area holds its texts by language. A key is `<area>.<text>`. */
export const AREAS = {
  account,
  checklist,
  common,
  errors,
  evidence,
  forms,
  inbox,
  issues,
  outbox,
  properties,
  review,
  run,
  settings,
  team,
  trail: EVIDENCE_TEXTS,
};

const textsIn = (language) =>
  Object.fromEntries(Object.entries(AREAS).map(([area, texts]) => [area, texts[language]]));

const deviceLanguage = () =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? 'en';

// A browser treats this as an uncaught error, which fails its tests, and draws the screen anyway.
const reportMissingText = (languages, namespace, key) =>
  (globalThis.reportError ?? console.warn)(new Error(`Missing text: ${key}`));

i18next.use(initReactI18next).init({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: textsIn(code) }])),
  saveMissing: true,
  missingKeyHandler: reportMissingText,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

/** `chosen` is the language from Settings, or null for the device's. */
export const applyLanguage = (chosen) => {
  const language = chosen ?? deviceLanguage();
  if (language !== i18next.language) i18next.changeLanguage(language);
  globalThis.document?.documentElement.setAttribute('lang', language);
};

export default i18next;
