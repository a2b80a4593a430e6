import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { URL } from 'node:url';
import { buildEvidence, formatOf, newRow, SEAL_FORMATS } from '../index.js';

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
});

const ISSUE = newRow('issues', { id: 'tile', title: 'Cracked tile', photoIds: ['crack'] });
const SEALS = [
  APPROVED,
  {
    ...APPROVED,
    sealFormat: 2,
    issuesAtSeal: [ISSUE],
    missingAtSeal: ['first', 'model', 'stuck'],
    damagedAtSeal: ['first'],
  },
];
const DIGESTS = ['8ac4c56b4bf0e7bc', 'a1f9e59b8bedeff6'];

for (const [index, seal] of SEALS.entries()) {
  test(`nothing that can happen after the seal changes a record of format ${index + 1}`, () => {
    const [then, rows] = [rowsOf(seal), rowsOf(seal)];
    const row = (id, { photos } = rows) => photos.find((each) => each.id === id);
    row('first', then).damagedAt = at(20);
    // The server's clock may have been set back, so a late arrival can bear any time.
    const file = { fileWidth: 4, fileHeight: 3, undecodable: true, resentAfterRestore: true };
    Object.assign(row('stuck'), { uploadedAt: at(19), ...file });
    Object.assign(row('model'), { lostAt: at(22) });
    Object.assign(row('redo'), { damagedAt: at(22) });
    rows.turnover.sealBrokenAt = at(22);
    rows.photos.push(
      photo('complaint', 23, { issueId: 'guest', afterSeal: true, recordedAt: at(23) }),
    );
    rows.photos.reverse();
    rows.events.reverse();
    const [before, after] = [then, { ...rows, issues: [] }].map(buildEvidence);

    assert.deepEqual(after.record, before.record);
    assert.deepEqual(before.laterPhotos, []);
    assert.deepEqual(
      after.laterPhotos.map(({ id }) => id),
      ['stuck', 'complaint', ...rows.turnover.damagedAtSeal],
    );
  });

  test(`format ${index + 1} keeps its record, because stored seals are compared with it`, () => {
    const text = JSON.stringify(buildEvidence(rowsOf(seal)).record);
    assert.equal(createHash('sha256').update(text).digest('hex').slice(0, 16), DIGESTS[index]);
  });
}

test("format 2's manifest has every field of format 1's", () => {
  const [first, second] = SEALS.map((seal) => {
    const rows = rowsOf(seal);
    const manifest = JSON.parse(formatOf(rows.turnover).writeManifest(buildEvidence(rows).record));
    const { turnover, items, photos, timeline } = manifest;
    return [manifest, turnover, items[0], photos[0], timeline[0]];
  });
  assert.deepEqual(
    first.flatMap((part, index) => Object.keys(part).filter((field) => !(field in second[index]))),
    [],
  );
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
