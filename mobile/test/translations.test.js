import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ERRORS, FIELD_PROBLEMS, LANGUAGES } from '@rental-checklist/core';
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

test('every refusal and field problem has words', () => {
  const keys = [
    ...Object.keys(ERRORS).map((code) => `errors.${code}`),
    ...Object.keys(FIELD_PROBLEMS).map((problem) => `errors.field.${problem}`),
  ];
  expect(keys.filter(isMissing)).toEqual([]);
});

test('every key that the code names exists', () => {
  const keys = readdirSync('src', { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [...readFileSync(join('src', file), 'utf8').matchAll(/\bt\('([\w.]+)'/g)])
    .map(([, key]) => key);
  expect(keys.length).toBeGreaterThan(100);
  expect(keys.filter(isMissing)).toEqual([]);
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
