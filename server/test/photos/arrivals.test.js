import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { PassThrough, Readable } from 'node:stream';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#core';
import { createArrivalRecorder } from '../../photos/arrivals.js';
import {
  bodyOf,
  createChecklist,
  createTeam,
  listFiles,
  serverFor,
  submittedTurnover,
  until,
} from '../../../tests/support/index.js';

const ROOMS = { Hall: Array.from({ length: 8 }, (_, index) => `Item ${index}`) };

const awaitingPhotos = async (server) => {
  const team = await createTeam(server);
  const checklist = await createChecklist(team.owner, { rooms: ROOMS, references: false });
  return { ...team, ...(await submittedTurnover(team, checklist, { upload: false })) };
};

test('uploads of several workspaces at once each get their own receipt', async (t) => {
  const server = await serverFor(t);
  const teams = [await awaitingPhotos(server), await awaitingPhotos(server)];
  const send = async ({ cleaner, owner, photos }) => {
    const receipts = await Promise.all(photos.map((photo) => cleaner.upload(photo).then(bodyOf)));
    const rows = await owner.sync();
    const stored = photos.map(({ id }) => rows.photos.find((row) => row.id === id));
    assert.deepEqual(
      receipts,
      stored.map(({ storagePath, uploadedAt }) => ({ storagePath, uploadedAt })),
    );
    assert.deepEqual(
      rows.notifications.map(({ type }) => type),
      ['turnover_submitted'],
    );
  };
  await Promise.all(teams.map(send));
});

test('an arrival in an erased workspace fails no other', async (t) => {
  const server = await serverFor(t);
  const { cleaner, workspaceId, photos } = await awaitingPhotos(server);
  const { storagePath, uploadedAt } = bodyOf(await cleaner.upload(photos[0]));
  const record = createArrivalRecorder(server.app);
  const [erased, kept] = await Promise.all([
    record({ id: randomUUID(), workspaceId: randomUUID() }),
    record({ id: photos[0].id, workspaceId, storagePath }),
  ]);
  assert.deepEqual([erased, kept.uploadedAt], [null, uploadedAt]);
});

test("one workspace's slow recording holds up no other's upload", async (t) => {
  const server = await serverFor(t);
  const [slow, quick] = [await awaitingPhotos(server), await awaitingPhotos(server)];
  let goOn;
  const stalled = new Promise((resolve) => (goOn = resolve));
  const { mock } = t.mock.method(server.app.photoStore, 'flush', () => stalled, { times: 1 });
  const waiting = slow.cleaner.upload(slow.photos[0]);
  await until(() => mock.callCount() === 1);
  assert.ok(bodyOf(await quick.cleaner.upload(quick.photos[0])).uploadedAt);
  goOn();
  assert.ok(bodyOf(await waiting).uploadedAt);
});

test('a stream that fails at once leaves no temporary file', async (t) => {
  const server = await serverFor(t);
  for (let attempt = 0; attempt < 300; attempt += 1) {
    const broken = new PassThrough().destroy(new Error('cut off'));
    await assert.rejects(server.app.photoStore.receive(broken), /cut off/);
  }
  assert.deepEqual(await listFiles(server, 'photos'), []);
});

test("a process whose clock is ahead sweeps old temporary files, and not another's upload", async (t) => {
  const server = await serverFor(t);
  const { photoStore } = server.app;
  const receive = () => photoStore.receive(Readable.from('half a photo'));
  const [old, young] = [await receive(), await receive()];
  await utimes(old.path, 0, new Date(Date.now() - 2 * HOUR_MS));
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + DAY_MS });
  await photoStore.sweep(HOUR_MS);
  assert.deepEqual([existsSync(old.path), existsSync(young.path)], [false, true]);
});
