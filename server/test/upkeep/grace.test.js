import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, endOfGrace } from '#core';
import { makeBackup } from '../../backup/makeBackup.js';
import { restoreBackup } from '../../backup/restoreBackup.js';
import { readNotedTime } from '../../upkeep/grace.js';
import { purgeExpired } from '../../upkeep/purge.js';
import { eraseWhatIsDue } from '../../upkeep/schedule.js';
import { makeFolder } from '../cli/command.js';
import * as story from '../../../tests/support/index.js';
import { emptyStorage } from '../../../tests/upgrade/support/storage.js';

const ERASED = [];

/** A server on which one team has just deleted a property, and another its workspace. */
const setUp = async (t, { clockErrorDays = 0 } = {}) => {
  const clock = story.createClock();
  let storage = await emptyStorage();
  const server = {};
  const start = async () => {
    Object.assign(server, await story.startTestServer({ ...storage, now: clock.now }));
    await eraseWhatIsDue(server.app);
  };
  await start();
  t.after(() => server.close());

  const [{ owner }, leaving] = await Promise.all(
    story.times(2, () => story.createTeam(server, { roles: [] })),
  );
  const { propertyId } = await story.createChecklist(owner);
  await story.createChecklist(leaving.owner);
  clock.advance(clockErrorDays * DAY_MS);
  await owner.perform('property.delete', { id: propertyId });
  await leaving.owner.perform('workspace.delete', { name: 'Seaside Stays' });
  clock.advance(-clockErrorDays * DAY_MS);

  const jump = (days) => {
    clock.advance(days * DAY_MS);
    return eraseWhatIsDue(server.app);
  };
  return {
    server,
    jump,
    async runFor(days) {
      for (let day = 0; day < days; day += 1) await jump(1);
    },
    async stopFor(days, { restored } = {}) {
      await server.close();
      clock.advance(days * DAY_MS);
      if (restored) {
        const backup = makeFolder();
        await makeBackup(storage, backup);
        await restoreBackup((storage = await emptyStorage()), backup);
      }
      await start();
    },
    /** As the hosts' screens give it. */
    async daysLeft() {
      const rows = [...(await owner.sync()).properties, ...(await leaving.owner.sync()).workspaces];
      return rows.map((row) => Math.round((endOfGrace(row) - clock.now()) / DAY_MS));
    },
    async signInAgain() {
      for (const host of [owner, leaving.owner])
        host.token = (await story.signIn(server, host)).token;
    },
    async undo() {
      await owner.perform('property.restore', { id: propertyId });
      await leaving.owner.perform('workspace.restore', {});
    },
  };
};

test('a server that keeps running erases after 30 days', async (t) => {
  const { server, runFor, daysLeft } = await setUp(t);
  await runFor(29);
  assert.deepEqual(await daysLeft(), [1, 1]);
  await runFor(1);
  assert.deepEqual([await daysLeft(), await story.listFiles(server, 'photos')], [ERASED, []]);
});

test('a server that is mostly off waits one day more, once', async (t) => {
  const { stopFor, daysLeft } = await setUp(t);
  for (let count = 0; count < 11; count += 1) await stopFor(2.8);
  assert.deepEqual(await daysLeft(), [1, 1]);
  await stopFor(2.8);
  assert.deepEqual(await daysLeft(), ERASED);
});

test('a clock that jumps, either way, uses none of the time to undo', async (t) => {
  const { jump, runFor, stopFor, daysLeft } = await setUp(t);
  await runFor(10);
  for (const change of [jump, stopFor]) {
    for (const days of [31, 0, 0, -31, -60, 60]) {
      await change(days);
      assert.ok((await daysLeft()).every((left) => left >= 20 && left <= 30));
      assert.equal((await daysLeft()).length, 2);
    }
  }
  await runFor(30);
  assert.deepEqual(await daysLeft(), ERASED);
});

test('a clock that jumps amid a purge erases nothing', async (t) => {
  const { server, daysLeft } = await setUp(t);
  await purgeExpired({ ...server.app, now: () => Date.now() + 31 * DAY_MS }, readNotedTime);
  assert.deepEqual(await daysLeft(), [30, 30]);
});

test('a deletion under a clock that was briefly behind gets its 30 days', async (t) => {
  const { jump, daysLeft } = await setUp(t, { clockErrorDays: -40 });
  await jump(0);
  assert.deepEqual(await daysLeft(), [30, 30]);
});

test('a long outage leaves a week, in which everything can be taken back', async (t) => {
  const { server, runFor, stopFor, daysLeft, undo } = await setUp(t);
  await runFor(29);
  await stopFor(60);
  assert.deepEqual(await daysLeft(), [7, 7]);
  await runFor(6);
  await undo();
  await runFor(2);
  assert.equal((await story.listFiles(server, 'photos')).length, 4);
});

for (const age of [1, 60]) {
  test(`restoring a backup after ${age} day(s) starts the 30 days over`, async (t) => {
    const { runFor, stopFor, daysLeft, signInAgain } = await setUp(t);
    await runFor(29);
    await stopFor(age, { restored: true });
    await stopFor(0);
    await signInAgain();
    assert.deepEqual(await daysLeft(), [30, 30]);
    await runFor(30);
    assert.deepEqual(await daysLeft(), ERASED);
  });
}

test('a starting server purges by itself', async (t) => {
  const { server, runFor } = await setUp(t);
  await runFor(29);
  await server.close();
  const { dataDir, databaseUrl } = server;
  const now = () => server.now() + DAY_MS;
  await (await story.startTestServer({ dataDir, databaseUrl, now })).close();
  assert.deepEqual(await story.listFiles(server, 'photos'), []);
});
