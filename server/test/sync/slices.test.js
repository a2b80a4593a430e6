import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY_MS, parseOp } from '#core';
import {
  createChecklist,
  createTeam,
  ON_POSTGRES,
  readWorkspace,
  refusalOf,
  runTurnover,
  scheduleTurnover,
  signIn,
  startTestServer,
  times,
  until,
} from '../../../tests/support/index.js';
import { lock } from '../../db/dialect.js';
import { readRows } from '../../db/rows.js';
import { runSlice } from '../../sync/runSlice.js';
import { planOps } from '../../sync/slice.js';
import { turns } from '../../turns.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const nextWeek = () => new Date(Date.now() + 7 * DAY_MS).toISOString();

const setUp = async (items = 130) => {
  const team = await createTeam(server);
  const { owner, cleaner, workspaceId } = team;
  const Hall = times(items, (index) => ({ title: `Item ${index}`, photoRequired: false }));
  const checklist = await createChecklist(owner, { rooms: { Hall }, references: false });
  const plan = { propertyId: checklist.propertyId, cleanerId: cleaner.memberId, dueAt: nextWeek() };
  return {
    ...team,
    team,
    checklist,
    plans: (count) =>
      times(count, () => owner.op('turnover.create', { id: randomUUID(), ...plan })),
    stored: (table) => readRows(server.app.db, table, 'workspaceId', [workspaceId]),
  };
};

/** Keeps long work waiting after its first slice, runs `meanwhile`, then lets it go on. */
const interrupt = async (start, meanwhile) => {
  let reply;
  await turns.longWork(['the test'], async () => {
    reply = start();
    await until(() => turns.longWork.isWanted([]));
    await meanwhile();
  });
  return reply;
};

const statusesOf = ({ results }) => results.map(({ status, error }) => error?.code ?? status);

test("an ordinary turnover's push is one transaction", async (t) => {
  const { team, cleaner, checklist } = await setUp(40);
  const turnover = await scheduleTurnover(team, checklist);
  const { mock: commits } = t.mock.method(server.app.wakeUps, 'publish');
  await runTurnover(cleaner, turnover, { upload: false });
  assert.equal(commits.callCount(), 1);
});

test('others are served in the middle of a long push, and see only whole ops', async () => {
  const { owner, cleaner, plans } = await setUp();
  const neighbour = await createTeam(server, { roles: [] });
  const reply = await interrupt(
    () => owner.push(plans(5)),
    async () => {
      await neighbour.owner.perform('workspace.save', { name: 'Next door' });
      await cleaner.perform('member.savePreferences', { language: 'pt' });
      const { turnovers, turnoverItems } = await cleaner.sync();
      assert.ok(turnovers.length < 5);
      assert.equal(turnoverItems.length, 130 * turnovers.length);
    },
  );
  assert.deepEqual(statusesOf(reply), Array(5).fill('applied'));
});

test('a large op is made again if its workspace changed before it could be stored', async () => {
  const { owner, workspaceId, checklist, plans, stored } = await setUp(300);
  const [op] = plans(1);
  const context = { user: owner.user, deviceId: 'phone', onServer: true };
  const edits = [() => owner.perform('item.delete', { id: checklist.items[0].id })];
  const errors = await runSlice(
    server.app,
    { workspaceId, rest: () => edits.pop()?.() },
    (trx, now) => planOps(server.app, trx, [parseOp(op)], { now, ...context }),
  );
  assert.deepEqual(errors, [null]);
  assert.equal((await stored('turnoverItems')).length, 299);
});

test('a push that is cut off keeps what it has done, and its retry does the rest', async () => {
  const { owner, plans, stored } = await setUp();
  const creates = plans(5);
  const ops = [owner.op('turnover.cancel', { id: creates[0].payload.id }), ...creates];
  const cutOff = await interrupt(
    () => owner.request('POST', '/sync/push', { sentAt: owner.time(), ops }),
    () => owner.request('POST', '/auth/signout'),
  );
  assert.deepEqual(refusalOf(cutOff), [401, 'unauthorized']);
  assert.equal((await stored('turnovers')).length, 2);

  const retry = await (await signIn(server, owner)).push(ops);
  assert.deepEqual(statusesOf(retry), ['not_found', ...Array(5).fill('applied')]);
  assert.equal((await stored('notifications')).length, 5);
});

test("a device's next push never overtakes the one that it gave up on", async () => {
  const { owner, plans, stored } = await setUp();
  const givingUp = new AbortController();
  const ops = [...plans(3), owner.op('workspace.save', { name: 'Earlier' })];
  const send = () =>
    fetch(`${server.url}/sync/push`, {
      method: 'POST',
      headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ sentAt: owner.time(), ops }),
      signal: givingUp.signal,
    });
  let later;
  await interrupt(
    () => assert.rejects(send(), { name: 'AbortError' }),
    async () => {
      givingUp.abort();
      later = owner.perform('workspace.save', { name: 'Later' });
      await owner.sync();
    },
  );
  await later;
  assert.equal((await stored('turnovers')).length, 3);
  assert.equal((await stored('workspaces'))[0].name, 'Later');
});

test('a checklist edit reaches planned turnovers in slices, and one opened meanwhile', async () => {
  const { owner, cleaner, checklist, plans, stored } = await setUp();
  const ops = plans(4);
  await owner.push(ops);
  const droppedCount = async () =>
    (await stored('turnoverItems')).filter((row) => row.dropped).length;
  await interrupt(
    () => owner.perform('item.delete', { id: checklist.items[0].id }),
    async () => {
      await cleaner.perform('turnover.open', { id: ops[0].payload.id, round: 1 });
      assert.equal(await droppedCount(), 1);
    },
  );
  assert.equal(await droppedCount(), 4);
});

test('one push can edit a checklist, then clean and approve a turnover that follows it', async () => {
  const { owner, workspaceId, checklist } = await setUp(1);
  const { id } = await scheduleTurnover({ owner, cleaner: owner }, checklist, {
    dueAt: nextWeek(),
  });
  await owner.performAll([
    ['item.save', { id: checklist.items[0].id, title: 'Renamed' }],
    ...['open', 'submit', 'approve'].map((step) => [`turnover.${step}`, { id, round: 1 }]),
  ]);
  const { turnovers, turnoverItems } = await readWorkspace(server, workspaceId);
  assert.deepEqual([turnovers[0].state, turnoverItems[0].titleSnapshot], ['approved', 'Renamed']);
});

test('writes that wait for one lock leave the pool free', { skip: !ON_POSTGRES }, async () => {
  const { owner, workspaceId } = await setUp(1);
  const neighbour = await createTeam(server, { roles: [] });
  let writes;
  await server.app.db.transaction().execute(async (otherProcess) => {
    await lock(otherProcess, [workspaceId]);
    writes = Promise.all(times(30, () => owner.perform('workspace.save', { name: 'Ours' })));
    await neighbour.owner.sync();
    await neighbour.owner.perform('workspace.save', { name: 'Next door' });
  });
  await writes;
});
