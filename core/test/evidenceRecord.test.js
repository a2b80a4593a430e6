import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { URL } from 'node:url';
import {
  buildEvidence,
  condenseTimeline,
  countEvidence,
  formatOf,
  newRow,
  SEAL_FORMATS,
  sealStateOf,
} from '../index.js';

const at = (hour) => `2027-01-06T${hour}:00:00.000Z`;
const photo = (id, hour, fields) =>
  newRow('photos', { id, turnoverId: 't', round: 1, capturedAt: at(hour), ...fields });
const arrived = { uploadedAt: at(20) };

const rowsOf = (turnover) => ({
  turnover: newRow('turnovers', {
    id: 't',
    cleanerId: 'carla',
    round: 2,
    state: 'submitted',
    createdAt: at(10),
    ...turnover,
  }),
  turnoverItems: [
    newRow('turnoverItems', { id: 'sink', sortOrder: 1, status: 'na', naReason: 'No sink' }),
    newRow('turnoverItems', { id: 'towels', photoId: 'redo', referencePhotoIdSnapshot: 'model' }),
  ],
  photos: [
    photo('crack', 11, { issueId: 'tile', ...arrived }),
    photo('redo', 15, { turnoverItemId: 'towels', round: 2, ...arrived }),
    photo('stuck', 13, { turnoverItemId: 'towels' }),
    photo('first', 12, { turnoverItemId: 'towels', ...arrived }),
    photo('model', '09', { turnoverId: null, round: null, itemId: 'i' }),
  ],
  events: [2, 1].map((position) => newRow('events', { position, type: 'opened', actorId: 'bo' })),
  issues: [newRow('issues', { id: 'tile', title: 'Cracked tile' })],
});

const APPROVED = {
  state: 'approved',
  reviewerId: 'olivia',
  sealedAt: at(21),
  missingAtSeal: ['model', 'stuck'],
};

test('every photo is listed in checklist order, with what became of it', () => {
  const { record } = buildEvidence(rowsOf());
  assert.deepEqual(
    record.photos.map((p) => [p.id, p.kind, p.turnoverItemId, p.replaced, p.neverArrived]),
    [
      ['model', 'reference', 'towels', false, false],
      ['first', 'item', 'towels', true, false],
      ['stuck', 'item', 'towels', true, true],
      ['redo', 'item', 'towels', false, false],
      ['crack', 'issue', null, false, false],
    ],
  );
  assert.deepEqual(countEvidence(record), {
    items: 2,
    withPhoto: 1,
    notApplicable: 1,
    flagged: 0,
    photos: 3,
    replaced: 2,
    neverArrived: 1,
    capturedOffline: 0,
  });
});

test('nothing that can happen after the seal changes the record', () => {
  const before = buildEvidence(rowsOf(APPROVED));
  const rows = rowsOf(APPROVED);
  const row = (id) => rows.photos.find((each) => each.id === id);
  Object.assign(row('stuck'), { uploadedAt: '2027-02-01T00:00:00.000Z', resentAfterRestore: true });
  Object.assign(row('model'), { lostAt: at(22) });
  rows.photos.push(photo('complaint', 23, { issueId: 'guest', afterSeal: true }));
  rows.photos.reverse();
  rows.events.reverse();
  const after = buildEvidence({ ...rows, issues: [] });

  assert.deepEqual(after.record, before.record);
  assert.deepEqual(before.later.photos, []);
  assert.deepEqual(
    after.later.photos.map(({ id, capturedOffline }) => [id, capturedOffline]),
    [
      ['stuck', true],
      ['complaint', false],
    ],
  );
});

test('an approval is not a seal until the server has made one', () => {
  const stateOf = (turnover) => sealStateOf(buildEvidence(rowsOf(turnover)).record);
  assert.deepEqual([{}, { state: 'approved' }, APPROVED].map(stateOf), [
    'unsealed',
    'pending',
    'sealed',
  ]);
});

test('a reviewer who did any of the cleaning is disclosed', () => {
  const selfReviewed = (reviewerId) => buildEvidence(rowsOf({ reviewerId })).record.selfReviewed;
  assert.deepEqual([null, 'olivia', 'carla', 'bo'].map(selfReviewed), [false, false, true, true]);
});

test('the timeline folds routine steps, but never a note or a change of person', () => {
  const steps = [
    ['photo', 'a'],
    ['photo', 'a'],
    ['photo', 'b'],
    ['ok', 'c'],
    ['ok', 'c', 'Well done'],
    ['flagged', 'c'],
    ['flagged', 'c'],
  ].map(([type, actorId, note], position) => ({ type, actorId, note, position, round: 1 }));
  const entries = condenseTimeline(steps);
  assert.deepEqual(
    entries.map(({ total }) => total),
    [2, 1, 1, 1, 1, 1],
  );
  assert.equal(entries[0].last, steps[1]);
});

test('format 1 keeps its record, because stored seals are compared with it', () => {
  const text = JSON.stringify(buildEvidence(rowsOf(APPROVED)).record);
  assert.equal(createHash('sha256').update(text).digest('hex').slice(0, 16), '8ac4c56b4bf0e7bc');
});

test('a turnover is read in the format of its seal, and otherwise in the newest', () => {
  const numberOf = (turnover) => Number(formatOf(turnover).NAME.split('/')[1]);
  const sealedIn = (sealFormat) => numberOf({ ...APPROVED, sealFormat });
  const newest = SEAL_FORMATS.length;
  for (let number = 1; number <= newest; number += 1) assert.equal(sealedIn(number), number);
  assert.deepEqual([undefined, null, newest + 1].map(sealedIn), [1, 1, newest]);
  assert.equal(numberOf({ state: 'approved', sealedAt: null }), newest);
});

test('a format depends on nothing but other formats', () => {
  const folder = new URL('../evidence/formats/', import.meta.url);
  for (const name of readdirSync(folder)) {
    const source = readFileSync(new URL(name, folder), 'utf8');
    assert.doesNotMatch(source, /\bfrom '(?!\.\/format\d+\.js')/, name);
  }
});
