import assert from 'node:assert/strict';
import process from 'node:process';
import { test } from 'node:test';
import { formatEvidenceTime } from '../index.js';

// As Hermes does on a phone whose system lacks these names.
const UNLISTED = ['Europe/Kyiv', 'Asia/Kolkata', 'Asia/Saigon', 'America/Ciudad_Juarez'];
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(DateTimeFormat, [locale, options]) {
    if (UNLISTED.includes(options?.timeZone)) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  },
});

const shownIn = (zone) => formatEvidenceTime('2027-07-01T22:30:05.000Z', zone, 'en');

test('a zone that the device knows by its other name shows its own clock', () => {
  assert.equal(shownIn('Europe/Kyiv'), 'Jul 2, 2027, 01:30:05 UTC+03:00');
  assert.equal(shownIn('Asia/Kolkata'), 'Jul 2, 2027, 04:00:05 UTC+05:30');
  assert.equal(shownIn('Asia/Saigon'), 'Jul 2, 2027, 05:30:05 UTC+07:00');
});

test('an unknown zone shows the device’s clock under the device’s offset', () => {
  process.env.TZ = 'America/St_Johns';
  assert.equal(shownIn('America/Ciudad_Juarez'), 'Jul 1, 2027, 20:00:05 UTC-02:30');
  process.env.TZ = 'UTC';
  assert.equal(shownIn('America/Ciudad_Juarez'), 'Jul 1, 2027, 22:30:05 UTC+00:00');
});
