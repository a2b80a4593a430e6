import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { correctedTime, HOUR_MS, mergeFields } from '../index.js';

const SEEDED = { seed: 20270106, numRuns: 300 };
const FIELDS = ['title', 'note', 'priority'];

const write = (writer, time, changes) => ({ changes, stamp: { writer, time } });
const mergeAll = (writes) =>
  writes.reduce((row, { changes, stamp }) => mergeFields(row, changes, stamp), {});
const valuesOf = ({ fieldClocks, ...values }) => values;
const outcomeOf = (...writes) => valuesOf(mergeAll(writes));

test('a late write loses only the fields that a newer one set', () => {
  assert.deepEqual(
    outcomeOf(write('ana', 20, { title: 'New' }), write('bo', 10, { title: 'Old', note: 'Kept' })),
    { title: 'New', note: 'Kept' },
  );
});

test('null clears a field, and undefined leaves it', () => {
  assert.deepEqual(
    outcomeOf(
      write('ana', 1, { title: 'A', note: 'A' }),
      write('bo', 2, { title: undefined, note: null }),
    ),
    { title: 'A', note: null },
  );
});

test('a tie goes to the later arrival', () => {
  assert.equal(
    outcomeOf(write('ana', 5, { title: 'A' }), write('bo', 5, { title: 'B' })).title,
    'B',
  );
});

test('a clock that is set back does not let in an older write from elsewhere', () => {
  const own = [write('ana', 30, { title: 'First' }), write('ana', 10, { title: 'Second' })];
  assert.equal(outcomeOf(...own, write('bo', 20, { title: 'Older' })).title, 'Second');
});

test("an op's time is corrected for the device's clock, and never lies ahead", () => {
  const now = '2027-01-06T12:00:00.000Z';
  const corrected = (at, errorMs) => new Date(correctedTime(at, errorMs, now)).toISOString();
  assert.equal(corrected('2027-01-06T14:00:00Z', 3 * HOUR_MS), '2027-01-06T11:00:00.000Z');
  assert.equal(corrected('2027-01-06T08:00:00Z', -HOUR_MS), '2027-01-06T09:00:00.000Z');
  assert.equal(corrected('2099-01-01T00:00:00Z', 0), now);
});

const anyChanges = fc.dictionary(fc.constantFrom(...FIELDS), fc.nat());
const lastOf = (changesInOrder) => Object.assign({}, ...changesInOrder);

test('however the Outboxes of three devices interleave, the latest write to each field wins', () => {
  const edits = fc.array(fc.tuple(fc.constantFrom('ana', 'bo', 'cy'), anyChanges), {
    maxLength: 20,
  });
  const histories = edits.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );
  const converges = ([list, shuffled]) => {
    const unsent = list.map(([writer, changes], time) => write(writer, time, changes));
    const nextOf = ([writer]) =>
      unsent.splice(
        unsent.findIndex(({ stamp }) => stamp.writer === writer),
        1,
      )[0];
    assert.deepEqual(
      outcomeOf(...shuffled.map(nextOf)),
      lastOf(list.map(([, changes]) => changes)),
    );
  };
  fc.assert(fc.property(histories, converges), SEEDED);
});

test("one device's writes win in their order, whatever its clock does", () => {
  const keepsOrder = (list) => {
    const writes = list.map(([time, changes]) => write('ana', time, changes));
    assert.deepEqual(outcomeOf(...writes), lastOf(writes.map(({ changes }) => changes)));
  };
  fc.assert(fc.property(fc.array(fc.tuple(fc.nat(), anyChanges)), keepsOrder), SEEDED);
});

test("an edit made while the server's clock was in the future loses to a later one", () => {
  const inFuture = mergeFields({}, { name: 'Then' }, { time: 9000, now: 9000, writer: 'a' });
  const later = mergeFields(inFuture, { name: 'Now' }, { time: 100, now: 110, writer: 'b' });
  const stale = mergeFields(later, { name: 'Before' }, { time: 50, now: 120, writer: 'a' });
  assert.deepEqual([later.name, stale.name], ['Now', 'Now']);
});
