import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY_MS, LIMITS, SECOND_MS } from '#core';
import { writeLocked } from '../../db/dialect.js';
import { noteTime } from '../../upkeep/grace.js';
import {
  addPhoto,
  approvedTurnover,
  createChecklist,
  createClient,
  createClock,
  createTeam,
  createTestDatabase,
  dumpDatabase,
  encodeUpload,
  listFiles,
  ON_POSTGRES,
  serverFor,
  submittedTurnover,
  until,
} from '../../../tests/support/index.js';
import { commandLine, makeFolder } from './command.js';

const { run, serve } = commandLine();

const WAIT_SECONDS = 50;
const options = { skip: !ON_POSTGRES && 'needs TEST_DATABASE_URL', timeout: 180 * SECOND_MS };

const startPair = (t, { dataDir, databaseUrl }) =>
  Promise.all([1, 2].map(() => serve(t, { DATA_DIR: dataDir, DATABASE_URL: databaseUrl })));

/** Stopping waits for a running purge. A failed one would have been logged. */
const stopQuietly = async (servers) => {
  for (const { code, stdout } of await Promise.all(servers.map((server) => server.stop()))) {
    assert.equal(code, 0);
    assert.doesNotMatch(stdout, /"level":/);
  }
};

const through = (server, { token, workspaceId }) => createClient(server, { token, workspaceId });

/** Resolves once half a photo is on the server's disk, to the function that sends the rest. */
const beginUpload = async (server, dataDir) => {
  const { owner } = await createTeam(server, { roles: [] });
  const { items } = await createChecklist(owner, { references: false });
  const photo = await addPhoto(owner, { itemId: items[0].id }, { upload: false });
  const { body, headers } = await encodeUpload(photo);
  const upload = request(`${server.url}/photos`, {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${owner.token}` },
  }).on('error', () => {});
  upload.write(body.subarray(0, -1000));
  await until(async () => (await listFiles({ dataDir }, 'photos/.incoming')).length === 1);
  return async () => {
    const [response] = await once(upload.end(body.subarray(-1000)), 'response');
    return response.resume().statusCode;
  };
};

test('a second server on one SQLite folder exits, until the first has died', async (t) => {
  const dataDir = makeFolder();
  const first = await serve(t, { DATA_DIR: dataDir });
  const finishUpload = await beginUpload(first, dataDir);
  const { code, stderr } = await run(['serve'], { DATA_DIR: dataDir });
  assert.equal(code, 1);
  assert.match(stderr, /^\S+ is already in use by another server.*\n$/);
  assert.equal(await finishUpload(), 200);

  await beginUpload(first, dataDir);
  await first.stop('SIGKILL');
  await serve(t, { DATA_DIR: dataDir });
  assert.deepEqual(await listFiles({ dataDir }, 'photos/.incoming'), []);
});

test("a starting process leaves another's upload alone", options, async (t) => {
  const first = await serverFor(t);
  const { dataDir, databaseUrl } = first;
  const finishUpload = await beginUpload(first, dataDir);
  await stopQuietly([await serve(t, { DATA_DIR: dataDir, DATABASE_URL: databaseUrl })]);
  assert.match((await run(['serve'], { DATA_DIR: dataDir })).stderr, /already in use/);
  assert.equal(await finishUpload(), 200);
});

test('two processes that start together on an empty database act as one', options, async (t) => {
  const database = await createTestDatabase();
  t.after(database.drop);
  const [first, second] = await startPair(t, { dataDir: makeFolder(), databaseUrl: database.url });
  const team = await createTeam(first);
  const checklist = await createChecklist(team.owner);
  const ownerOnSecond = through(second, team.owner);

  await t.test('a change through one wakes a waiting pull on the other', async () => {
    for (const [writer, reader, name] of [
      [team.owner, ownerOnSecond, 'Casa Verde'],
      [ownerOnSecond, team.owner, 'Casa Rosa'],
    ]) {
      await reader.sync();
      const waitEnds = Date.now() + WAIT_SECONDS * SECOND_MS;
      const waiting = reader.pull({ since: reader.replica.cursor, wait: WAIT_SECONDS });
      assert.equal(await Promise.race([waiting, sleep(SECOND_MS, 'held')]), 'held');
      await writer.perform('property.save', { id: checklist.propertyId, name });
      assert.equal((await waiting).records.properties[0].name, name);
      assert.ok(Date.now() < waitEnds, 'the pull slept to the end of its wait');
    }
  });

  await t.test('a photo uploaded to one is served and sealed through the other', async () => {
    const { id, round, photos } = await submittedTurnover(team, checklist);
    for (const photo of photos) {
      assert.deepEqual((await ownerOnSecond.download(photo.id)).body, photo.bytes);
    }
    await ownerOnSecond.perform('turnover.approve', { id, round });
    const keys = [];
    for (const owner of [team.owner, ownerOnSecond]) {
      assert.equal((await owner.request('GET', `/turnovers/${id}/verify`)).body.intact, true);
      const { status, body } = await owner.request('GET', '/evidence-key');
      assert.equal(status, 200);
      keys.push(body);
    }
    assert.deepEqual(keys[0], keys[1]);
  });

  await stopQuietly([first, second]);
});

test('two processes that purge at the same moment do it once', options, async (t) => {
  const clock = createClock(Date.now() - LIMITS.graceDays * DAY_MS);
  const past = await serverFor(t, { now: clock.now });
  const { db } = past.app;

  const leaving = await createTeam(past);
  await approvedTurnover(leaving, await createChecklist(leaving.owner));
  await leaving.owner.perform('workspace.delete', { name: 'Seaside Stays' });
  const staying = await createTeam(past);
  const checklist = await createChecklist(staying.owner);
  const sealed = await approvedTurnover(staying, checklist);
  const unsealed = await submittedTurnover(staying, checklist);
  await staying.owner.perform('turnover.cancel', { id: unsealed.id });
  await staying.owner.perform('property.delete', { id: checklist.propertyId });

  for (let day = 0; day < LIMITS.graceDays; day += 1) {
    clock.advance(DAY_MS);
    await noteTime(past.app);
  }

  const counterIn = ({ counters }) =>
    counters.find(({ workspaceId }) => workspaceId === leaving.workspaceId).seq;
  const before = await dumpDatabase(past);

  // Both queue behind the lock held here, and so set out together.
  const pair = await writeLocked(db, [leaving.workspaceId], async () => {
    const servers = await startPair(t, past);
    const queued = sql`select 1 from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`;
    await until(async () => (await queued.execute(db)).rows.length === 2);
    return servers;
  });
  await stopQuietly(pair);

  const after = await dumpDatabase(past);
  assert.equal(counterIn(after), counterIn(before) + 1);
  assert.deepEqual(
    [after.workspaces, after.turnovers].map((rows) => rows.map((row) => row.id)),
    [[staying.workspaceId], [sealed.id]],
  );
  const kept = [...sealed.photos, ...checklist.items.map((item) => item.reference)];
  assert.deepEqual(await listFiles(past, 'photos'), kept.map((each) => each.storagePath).sort());
  assert.deepEqual(after.doomedFiles, []);
});
