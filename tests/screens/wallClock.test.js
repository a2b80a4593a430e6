import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import fc from 'fast-check';
import { fields, fromWallClock, toWallClock } from '#core';

const ZONES = createRequire(import.meta.url)('@vvo/tzdb/time-zones-names.json');

test('a due time is read on the property’s clocks, around daylight saving too', () => {
  const cases = [
    ['2031-03-29T11:00', 'Europe/Madrid', '2031-03-29T10:00:00.000Z'],
    ['2031-03-30T11:00', 'Europe/Madrid', '2031-03-30T09:00:00.000Z'],
    // Skipped, so it becomes 03:30.
    ['2031-03-30T02:30', 'Europe/Madrid', '2031-03-30T01:30:00.000Z'],
    // Happens twice, so it is the first.
    ['2031-10-26T02:30', 'Europe/Madrid', '2031-10-26T00:30:00.000Z'],
    ['2031-11-02T01:30', 'America/New_York', '2031-11-02T05:30:00.000Z'],
    ['2031-01-01T00:00', 'Asia/Calcutta', '2030-12-31T18:30:00.000Z'],
    ['2031-01-01T00:00', 'America/St_Johns', '2031-01-01T03:30:00.000Z'],
    ['2031-01-01T00:00', 'UTC', '2031-01-01T00:00:00.000Z'],
  ];
  for (const [wallClock, zone, instant] of cases) {
    assert.equal(fromWallClock(wallClock, zone), instant, `${wallClock} in ${zone}`);
  }
});

test('in every zone on offer, the clock shown is Intl’s and reads back the same', () => {
  const zones = ZONES.filter((zone) => fields.timezone.safeParse(zone).success);
  const instants = fc.date({
    min: new Date('2025-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(fc.constantFrom(...zones), instants, (timeZone, date) => {
      const shown = toWallClock(date.toISOString(), timeZone);
      assert.equal(shown, date.toLocaleString('sv', { timeZone }).replace(' ', 'T').slice(0, 16));
      assert.equal(toWallClock(fromWallClock(shown, timeZone), timeZone), shown);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
