import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY_MS, LIMITS, SECOND_MS } from '#core';
import { writeLocked } from '../../db/dialect.js';
import {
  approvedTurnover,
  createChecklist,
  createClient,
  createClock,
  createTeam,
  createTestDatabase,
  dumpDatabase,
  listFiles,
  ON_POSTGRES,
  serverFor,
  submittedTurnover,
  until,
} from '../../../tests/support/index.js';
import { commandLine, makeFolder } from './command.js';

const { serve } = commandLine();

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
  const clock = createClock(Date.now() - (LIMITS.graceDays + 1) * DAY_MS);
  const past = await serverFor(t, { now: clock.now });
  const { db } = past.app;

  const leaving = await createTeam(past);
  await approvedTurnover(leaving, await createChecklist(leaving.owner));
  await leaving.owner.perform('workspace.delete', { name: 'Seaside Stays' });
  const staying = await createTeam(past);
  const checklist = await createChecklist(staying.owner);
  const sealed = await approvedTurnover(staying, checklist);
  await submittedTurnover(staying, checklist);
  await staying.owner.perform('property.delete', { id: checklist.propertyId });

  const counterIn = ({ counters }) =>
    counters.find(({ workspaceId }) => workspaceId === leaving.workspaceId).seq;
  const before = await dumpDatabase(past);

  // Both find the workspace due, and queue behind the lock held here.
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
