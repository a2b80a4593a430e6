import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import process from 'node:process';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { isCapturedOffline, photoNotes } from '../evidence/formats/format1.js';
import {
  DAY_MS,
  evidenceFileName,
  formatEvidenceTime,
  MINUTE_MS,
  sharedPhotoFileName,
} from '../index.js';

const CAPTURE = '2027-01-06T10:00:00.000Z';
const plus = (iso, ms) => new Date(Date.parse(iso) + ms).toISOString();
const offline = (capturedAt, uploadedAt) => isCapturedOffline({ capturedAt, uploadedAt });

describe('captured offline', () => {
  test('starts 1 ms after 24 hours', () => {
    assert.equal(offline(CAPTURE, plus(CAPTURE, DAY_MS)), false);
    assert.equal(offline(CAPTURE, plus(CAPTURE, DAY_MS + 1)), true);
  });

  test('counts elapsed time across a daylight-saving change', () => {
    // In spring the clocks show 24.5 hours for 23.5; in autumn 23.5 for 24.5.
    assert.equal(offline('2027-03-27T12:00:00+01:00', '2027-03-28T12:30:00+02:00'), false);
    assert.equal(offline('2027-10-30T12:00:00+02:00', '2027-10-31T11:30:00+01:00'), true);
  });

  test('is not said of a photo that has not arrived, or that claims to be from the future', () => {
    assert.equal(offline(CAPTURE, null), false);
    assert.equal(offline(CAPTURE, plus(CAPTURE, -2 * DAY_MS)), false);
  });
});

describe('notes', () => {
  const LIMIT = 5 * MINUTE_MS;
  const turnover = { createdAt: CAPTURE };
  const ordinary = { turnoverId: 't', capturedAt: CAPTURE, uploadedAt: CAPTURE };
  const cases = [
    [{}, []],
    [{ clockErrorAtCaptureMs: LIMIT, clockErrorAtSendMs: -LIMIT }, []],
    [{ clockErrorAtCaptureMs: LIMIT + 1 }, ['clock_ahead']],
    [{ clockErrorAtCaptureMs: null, clockErrorAtSendMs: -LIMIT - 1 }, ['clock_behind']],
    [{ capturedAt: plus(CAPTURE, 3000) }, []],
    [{ capturedAt: plus(CAPTURE, LIMIT + 1) }, ['after_upload']],
    [
      { capturedAt: plus(CAPTURE, DAY_MS), recordedAt: CAPTURE, uploadedAt: null },
      ['after_upload'],
    ],
    [{ capturedAt: plus(CAPTURE, -LIMIT - 1) }, ['before_turnover']],
    [{ capturedAt: plus(CAPTURE, -LIMIT - 1), turnoverId: null }, []],
    [{ reused: true, resentAfterRestore: true }, ['reused', 'resent']],
    [{ uploadedAt: plus(CAPTURE, 2 * DAY_MS) }, ['captured_offline']],
  ];
  for (const [changes, notes] of cases) {
    test(`${JSON.stringify(changes)} gives [${notes}]`, () =>
      assert.deepEqual(photoNotes({ ...ordinary, ...changes }, turnover), notes));
  }
});

describe('times', () => {
  test("show in the property's zone wherever the viewer is", (t) => {
    const { TZ } = process.env;
    t.after(() => (TZ ? (process.env.TZ = TZ) : delete process.env.TZ));
    for (const viewer of ['Pacific/Kiritimati', 'America/Los_Angeles', 'UTC']) {
      process.env.TZ = viewer;
      assert.equal(
        formatEvidenceTime('2027-01-06T23:30:05.900Z', 'Europe/Berlin', 'en'),
        'Jan 7, 2027, 00:30:05 UTC+01:00',
      );
      assert.equal(offline(CAPTURE, plus(CAPTURE, DAY_MS)), false);
      assert.equal(offline(CAPTURE, plus(CAPTURE, DAY_MS + 1)), true);
    }
  });

  test('tell apart the hour that happens twice', () => {
    const inBerlin = (iso) => formatEvidenceTime(iso, 'Europe/Berlin', 'de');
    assert.equal(inBerlin('2027-10-31T00:30:00Z'), '31. Okt. 2027, 02:30:00 UTC+02:00');
    assert.equal(inBerlin('2027-10-31T01:30:00Z'), '31. Okt. 2027, 02:30:00 UTC+01:00');
  });

  test("agree with Intl's own clock and offset in every zone", () => {
    const instants = fc.date({
      min: new Date('1980-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const agrees = (date, timeZone) => {
      const clock = date.toLocaleTimeString('en-GB', { timeZone, timeZoneName: 'longOffset' });
      const day = date.toLocaleDateString('en', { timeZone, dateStyle: 'medium' });
      assert.equal(
        formatEvidenceTime(date.toISOString(), timeZone, 'en'),
        `${day}, ${clock.replace(/GMT$/, 'GMT+00:00').replace('GMT', 'UTC')}`,
      );
    };
    fc.assert(fc.property(instants, zones, agrees), { seed: 3, numRuns: 200 });
  });

  test('survive the furthest times that a device can send', () => {
    for (const iso of ['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.000Z']) {
      for (const zone of ['Pacific/Auckland', 'America/Lima']) {
        assert.match(formatEvidenceTime(iso, zone, 'en'), /\d\d:\d\d:\d\d UTC[+-]\d\d:\d\d$/);
      }
    }
  });
});

describe('file names', () => {
  const nameOf = (propertyName, title) =>
    sharedPhotoFileName({ propertyName, title, capturedAt: CAPTURE, timezone: 'Asia/Kolkata' });

  test('give the property, the item and the capture time', () => {
    assert.equal(
      nameOf('../Casa "Azul"', 'Łucja/浴室 🧺'),
      'Casa-Azul_Łucja-浴室_2027-01-06_15-30-00_UTC+0530.jpg',
    );
    assert.equal(nameOf('???', null), '2027-01-06_15-30-00_UTC+0530.jpg');
  });

  test('claim no time for a photo from the gallery', () => {
    assert.equal(sharedPhotoFileName({ title: 'Lamp', capturedAt: null }), 'Lamp_gallery.jpg');
  });

  test('are safe on every file system', () => {
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('𠮷'.repeat(80)));
    const isSafe = (property, title) => {
      const name = nameOf(property, title);
      assert.match(name, /^[\p{L}\p{N}][\p{L}\p{N}\p{M}_+-]*\.jpg$/u);
      assert.ok(Buffer.byteLength(name) <= 255);
    };
    fc.assert(fc.property(texts, texts, isSafe), { seed: 3 });
  });

  test('say when an export is unsealed', () => {
    const turnover = { propertyNameSnapshot: 'Casa Azul', dueAt: CAPTURE, timezoneSnapshot: 'UTC' };
    const names = [CAPTURE, null].map((sealedAt) =>
      evidenceFileName({ ...turnover, sealedAt }, 'zip'),
    );
    assert.deepEqual(names, [
      'Casa-Azul_2027-01-06_evidence.zip',
      'Casa-Azul_2027-01-06_evidence_UNSEALED.zip',
    ]);
  });
});
