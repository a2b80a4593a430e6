import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  ERRORS,
  FIELD_PROBLEMS,
  ISSUE_STATUSES,
  LANGUAGES,
  NOTIFICATION_TYPES,
  OPS,
  PHOTO_PARENTS,
  PRIORITIES,
  ROLES,
  TURNOVER_STATES,
} from '@rental-checklist/core';
import i18n, { AREAS } from '../src/locales';

const flatten = (texts, prefix) =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[`${prefix}.${key}`, text]] : flatten(text, `${prefix}.${key}`),
  );

const placeholdersByKey = (language) =>
  Object.fromEntries(
    Object.entries(AREAS)
      .flatMap(([area, texts]) => flatten(texts[language], area))
      .map(([key, text]) => [key, text ? (text.match(/{{.*?}}/g) ?? []).sort() : 'empty']),
  );

const isMissing = (key) => !i18n.exists(key, { count: 2, lng: 'en' });

test.each(LANGUAGES.slice(1))('%s has every text, with the same placeholders', (language) => {
  expect(placeholdersByKey(language)).toEqual(placeholdersByKey('en'));
});

test.each([
  ['errors', Object.keys(ERRORS)],
  ['errors.field', Object.keys(FIELD_PROBLEMS)],
  ['common.role', ROLES],
  ['team.about', ROLES],
  ['common.state', [...TURNOVER_STATES, 'waiting_upload', 'cancelled']],
  ['issues.priorities', PRIORITIES],
  ['issues.statuses', ISSUE_STATUSES],
  ['inbox.type', NOTIFICATION_TYPES],
  ['outbox.what', Object.keys(OPS).map((op) => op.split('.')[0])],
  ['outbox.photo', Object.keys(PHOTO_PARENTS)],
])('%s has words for every value', (prefix, values) => {
  expect(values.map((value) => `${prefix}.${value}`).filter(isMissing)).toEqual([]);
});

const SOURCES = readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => [file, readFileSync(join('src', file), 'utf8')]);

const inSources = (pattern) =>
  SOURCES.flatMap(([, code]) => [...code.matchAll(new RegExp(pattern, 'g'))]).map(([, key]) => key);

const AREA = `(?:${Object.keys(AREAS).join('|')})`;

test('every key that the code names exists', () => {
  const keys = [...inSources(`\\bt\\('([\\w.]+)'`), ...inSources(`'(${AREA}\\.[\\w.]+)'`)];
  expect(keys.length).toBeGreaterThan(100);
  expect(keys.filter((key) => !OPS[key] && isMissing(key))).toEqual([]);
});

test('every key that the code builds can exist', () => {
  const keys = Object.keys(placeholdersByKey('en')).map((key) => key.replace(/_other$/, ''));
  const templates = inSources(`\\bt\\(\\[?\`(${AREA}\\.[^\`]+)\``);
  const fitsNone = (template) => {
    const shape = new RegExp(`^${template.replace(/\${.*?}/g, '.+')}$`);
    return !keys.some((key) => shape.test(key));
  };
  expect(templates.length).toBeGreaterThan(20);
  expect(templates.filter(fitsNone)).toEqual([]);
});

test('a text that is missing at run time is reported', () => {
  const reportError = jest.fn();
  Object.assign(globalThis, { reportError });
  // An instance of its own, or the check that follows every test would fail this one.
  jest.isolateModules(() => require('../src/locales').default.t('inbox.type.none'));
  delete globalThis.reportError;
  expect(reportError).toHaveBeenCalledWith(new Error('Missing text: inbox.type.none'));
});

test('a memoised component that writes dates or names follows the language', () => {
  const writes = /from '(i18next|.*utils\/(dates|memberName))'/;
  const stale = SOURCES.filter(
    ([, code]) => /\bmemo\(/.test(code) && writes.test(code) && !/useTra(nslation|il)\(/.test(code),
  );
  expect(stale.map(([file]) => file)).toEqual([]);
});

test('fault 25: without Intl.PluralRules, 0, 1 and 2 read correctly in six languages', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  jest.isolateModules(() => {
    const { t } = require('../src/locales').default;
    const nouns = LANGUAGES.map((lng) =>
      [0, 1, 2].map((count) => t('outbox.changesWaiting', { lng, count }).split(' ')[1]).join(' '),
    );
    expect(nouns).toEqual([
      'changes change changes',
      'cambios cambio cambios',
      'modification modification modifications',
      'Änderungen Änderung Änderungen',
      'modifiche modifica modifiche',
      'alteração alteração alterações',
    ]);
  });
  Intl.PluralRules = PluralRules;
});
