import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { DAY_MS, TABLE_NAMES, TABLES } from '#core';
import { STORED_TABLES } from '../../db/schema.js';
import {
  addPhoto,
  createChecklist,
  createTeam,
  dumpDatabase,
  ON_POSTGRES,
  startTestServer,
  submittedTurnover,
} from '../../../tests/support/index.js';

const REFUSED = /evidence is immutable/;
const BOOKKEEPING = [
  'damagedAt',
  'sealBrokenAt',
  'seq',
  'firstSeq',
  'fieldClocks',
  'notifiedRound',
];

let server, db, team, sealed, open, issueId, latePhoto, lateReference, sealedRows;

before(async () => {
  server = await startTestServer();
  ({ db } = server.app);
  team = await createTeam(server);
  const { owner } = team;
  const checklist = await createChecklist(owner);
  const itemId = checklist.items[1].id;
  lateReference = await addPhoto(owner, { itemId }, { upload: false });
  await owner.perform('item.save', { id: itemId, referencePhotoId: lateReference.id });
  sealed = await submittedTurnover(team, checklist);
  open = await submittedTurnover(team, checklist);
  issueId = randomUUID();
  const { id: turnoverId, propertyId } = sealed;
  await owner.perform('issue.save', { id: issueId, propertyId, turnoverId, title: 'Chip' });
  const issuePhoto = await addPhoto(owner, { issueId });
  latePhoto = await addPhoto(owner, { issueId }, { upload: false });
  await owner.perform('turnover.approve', { id: turnoverId, round: 1 });

  const photos = [sealed.photos[0], checklist.items[0].reference, issuePhoto];
  sealedRows = [
    ['turnovers', 'id', turnoverId],
    ...['turnoverItems', 'events', 'seals', 'sealedPhotos'].map((table) => [
      table,
      'turnoverId',
      turnoverId,
    ]),
    ...photos.map(({ id }) => ['photos', 'id', id]),
  ];
});
after(() => server.close());

const rowOf = (table, field, value) =>
  db.selectFrom(table).selectAll().where(field, '=', value).executeTakeFirstOrThrow();
const update = (table, field, value, changes) =>
  db.updateTable(table).set(changes).where(field, '=', value).execute();
const remove = (table, field, value) => db.deleteFrom(table).where(field, '=', value).execute();

test("the migrations' tables match core's and the backup's lists", async () => {
  const tables = await db.introspection.getTables();
  assert.deepEqual(tables.map(({ name }) => name).sort(), ['meta', ...STORED_TABLES].sort());
  for (const table of TABLE_NAMES) {
    const columns = tables.find(({ name }) => name === table).columns.map(({ name }) => name);
    assert.deepEqual(
      Object.keys(TABLES[table]).filter((field) => !columns.includes(field)),
      [],
    );
  }
});

test('raw SQL can change no column of a sealed row, and delete none', async () => {
  const dump = await dumpDatabase(server);
  for (const where of sealedRows) {
    const columns = Object.keys(await rowOf(...where)).filter((key) => !BOOKKEEPING.includes(key));
    for (const column of columns) {
      await assert.rejects(update(...where, { [column]: 77 }), REFUSED, `${where[0]}.${column}`);
    }
    await assert.rejects(remove(...where), REFUSED, where[0]);
    if (ON_POSTGRES)
      await assert.rejects(sql`truncate ${sql.table(where[0])}`.execute(db), REFUSED);
  }
  assert.deepEqual(await dumpDatabase(server), dump);
});

test('nothing can be added to a sealed turnover, moved into it or put in its place', async () => {
  for (const table of ['turnoverItems', 'events', 'photos']) {
    const row = await rowOf(table, 'turnoverId', sealed.id);
    const insert = (changes) => db.insertInto(table).values({ ...row, ...changes });
    await assert.rejects(insert({ id: randomUUID() }).execute(), REFUSED, table);
    await assert.rejects(update(table, 'turnoverId', open.id, { turnoverId: sealed.id }), REFUSED);
    if (ON_POSTGRES) continue;
    await assert.rejects(insert({ turnoverId: open.id }).orReplace().execute(), REFUSED, table);
  }
  const itemPhoto = await rowOf('photos', 'id', sealed.photos[0].id);
  const disguised = { ...itemPhoto, id: randomUUID(), afterSeal: 1 };
  await assert.rejects(db.insertInto('photos').values(disguised).execute(), REFUSED);
  const extra = { turnoverId: sealed.id, photoId: open.photos[0].id };
  await assert.rejects(db.insertInto('sealedPhotos').values(extra).execute(), REFUSED);
});

test('events and capture facts are fixed even before approval', async () => {
  await assert.rejects(update('events', 'turnoverId', open.id, { note: 'x' }), REFUSED);
  await assert.rejects(remove('events', 'turnoverId', open.id), REFUSED);
  for (const column of ['capturedAt', 'sha256', 'takenBy', 'uploadedAt']) {
    await assert.rejects(update('photos', 'id', open.photos[0].id, { [column]: 'x' }), REFUSED);
  }
});

test('late bytes arrive once, and later issue photos are taken, outside the seal', async () => {
  const { owner } = team;
  await owner.perform('photo.reportLost', { id: lateReference.id });
  for (const photo of [latePhoto, lateReference]) {
    assert.equal((await owner.upload(photo)).status, 200);
    await assert.rejects(update('photos', 'id', photo.id, { uploadedAt: null }), REFUSED);
  }
  const { id } = await addPhoto(owner, { issueId });
  assert.equal((await rowOf('photos', 'id', id)).afterSeal, 1);
  const { body } = await owner.request('GET', `/turnovers/${sealed.id}/verify`);
  assert.equal(body.intact, true);
});

test('sealed rows can be erased only once the workspace has been deleted for 30 days', async () => {
  const deletedAt = Date.parse('2026-03-15T12:00:00Z');
  const eraseAfter = async (ms) => {
    await update('workspaces', 'id', team.workspaceId, {
      deletedAt: new Date(deletedAt).toISOString(),
      erasingAt: new Date(deletedAt + ms).toISOString(),
    });
    return remove('turnoverItems', 'turnoverId', sealed.id);
  };
  await assert.rejects(eraseAfter(30 * DAY_MS - 1), REFUSED);
  await eraseAfter(30 * DAY_MS);
  await assert.rejects(update('turnovers', 'id', sealed.id, { dueAt: 'x' }), REFUSED);
});
