import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replies } from '#core';
import { markRestored } from '../../db/restoreMark.js';
import {
  addMember,
  approvedTurnover,
  createChecklist,
  createReplica,
  createTeam,
  invite,
  refusalOf,
  runTurnover,
  scheduleTurnover,
  serverFor,
  signIn,
  signUp,
} from '../../../tests/support/index.js';

const idsOf = (rows) => rows.map((row) => row.id).sort();
const allOf = (byTable) => Object.values(byTable).flat();

const setUp = async (t, options) => {
  const server = await serverFor(t, options);
  const team = await createTeam(server);
  return { server, team, ...team, checklist: await createChecklist(team.owner) };
};

test('a pull follows the wire contract, and has nothing new the second time', async (t) => {
  const { owner, team, checklist } = await setUp(t);
  await approvedTurnover(team, checklist);
  const first = replies.pull.parse(await owner.pull());
  assert.equal(first.more, false);
  assert.equal(first.records.items[0].photoRequired, true);
  assert.deepEqual(first.records.turnovers[0].missingAtSeal, []);
  assert.doesNotMatch(JSON.stringify(first), /fieldClocks|"seq"|passwordHash/);

  const second = await owner.pull({ since: first.cursor });
  assert.deepEqual([allOf(second.records), allOf(second.removed)], [[], []]);
});

test('`limit` makes pages smaller, never larger, and they add up to the same rows', async (t) => {
  const { owner, team, checklist } = await setUp(t, { pageSizes: { first: 5, later: 5 } });
  await approvedTurnover(team, checklist);
  const replica = createReplica();
  const sizes = [];
  for (const limit of [1, 3, 1000]) {
    const page = await owner.pull({ since: replica.cursor, limit });
    replica.apply(page);
    sizes.push(allOf(page.records).length);
  }
  assert.deepEqual(sizes, [1, 3, 5]);
  assert.deepEqual(await owner.sync(replica), await owner.sync(createReplica()));
  for (const limit of [0, 1.5, 'many']) {
    await assert.rejects(owner.pull({ limit }), { code: 'invalid_input' });
  }
});

test('an old property comes with an assignment, and leaves with it', async (t) => {
  const { owner, cleaner, team, checklist } = await setUp(t);
  const other = await addMember(owner, 'cleaner');
  assert.deepEqual((await cleaner.sync()).properties, []);

  const turnover = await scheduleTurnover(team, checklist);
  const held = await cleaner.sync();
  assert.deepEqual(idsOf(held.properties), [checklist.propertyId]);
  assert.deepEqual(idsOf(held.photos), idsOf(checklist.items.map((item) => item.reference)));

  await owner.perform('turnover.reassign', { id: turnover.id, cleanerId: other.memberId });
  await runTurnover(other, turnover);
  const { removed, records } = await cleaner.pull({ since: cleaner.replica.cursor });
  const { workspaces, members, notifications, ...lost } = held;
  // Exactly what was held: none of the photos and events that came after.
  assert.deepEqual(allOf(removed).sort(), idsOf(allOf(lost)));
  assert.deepEqual(allOf(records), records.notifications);
});

test('a turnover that came and went between two pulls is never named', async (t) => {
  const { owner, cleaner, team, checklist } = await setUp(t);
  await cleaner.sync();
  const { id } = await scheduleTurnover(team, checklist);
  await owner.perform('turnover.reassign', { id, cleanerId: owner.memberId });
  assert.deepEqual(allOf((await cleaner.pull({ since: cleaner.replica.cursor })).removed), []);
});

test('a removed member is told to drop exactly what they held, and stays signed in', async (t) => {
  const { owner, team, checklist } = await setUp(t);
  const cohost = await addMember(owner, 'cohost');
  const held = await cohost.sync();
  await owner.perform('member.remove', { id: cohost.memberId });
  await scheduleTurnover(team, checklist);

  const { removed, records, cursor } = await cohost.pull({ since: cohost.replica.cursor });
  assert.deepEqual(allOf(removed).sort(), idsOf(allOf(held)));
  assert.deepEqual(allOf(records), []);
  assert.deepEqual(allOf((await cohost.pull({ since: cursor })).removed), []);
});

test('someone who signs up after being invited sees the name and role, not the code', async (t) => {
  const { server, owner } = await setUp(t);
  await invite(owner, ' Late@Example.com', 'inspector');
  const late = await signUp(server, { email: 'late@EXAMPLE.com' });
  const { workspaces, members, ...rest } = await late.sync();
  assert.deepEqual([workspaces[0].name, workspaces[0].ownerId], ['Seaside Stays', null]);
  assert.deepEqual(
    members.map(({ role, inviteCode }) => [role, inviteCode]),
    [['inspector', null]],
  );
  assert.deepEqual(allOf(rest), []);
});

test('a first sync brings open work before any history', async (t) => {
  const { owner, team, checklist } = await setUp(t, { pageSizes: { first: 4, later: 1 } });
  const old = await approvedTurnover(team, checklist);
  const open = await scheduleTurnover(team, checklist);

  let page = await owner.pull();
  assert.deepEqual([page.records.workspaces.length, page.records.members.length], [1, 2]);
  const order = allOf(page.records);
  while (page.more) {
    page = await owner.pull({ since: page.cursor });
    order.push(...allOf(page.records));
  }
  const of = (turnover) => (row) => row.id === turnover.id || row.turnoverId === turnover.id;
  assert.ok(order.findLastIndex(of(open)) < order.findIndex(of(old)));
  assert.equal(new Set(idsOf(order)).size, order.length);
});

test('a forged or borrowed cursor reveals nothing', async (t) => {
  const { server, owner, cleaner, workspaceId } = await setUp(t);
  const stranger = await signUp(server);
  const borrowed = (await owner.pull()).cursor;
  const claim = { [workspaceId]: { held: { memberId: owner.memberId, view: 'host', seq: 99 } } };
  const signature = (await cleaner.pull()).cursor.split('.')[1];
  const forged = `${Buffer.from(JSON.stringify(claim)).toString('base64url')}.${signature}`;

  for (const client of [stranger, cleaner]) {
    for (const since of [borrowed, forged]) {
      const page = await client.pull({ since });
      assert.deepEqual(page.records, (await client.pull()).records);
      assert.deepEqual([allOf(page.removed), page.resetWorkspaces], [[], []]);
    }
  }
  const garbled = await owner.request('GET', '/sync/pull?since=%00nonsense');
  assert.deepEqual(refusalOf(garbled), [400, 'invalid_input']);
});

test('after a restore, an old cursor starts over and its push is held back', async (t) => {
  const { server, team } = await setUp(t);
  const rows = await team.owner.sync();
  const since = team.owner.replica.cursor;
  await markRestored(server.app.db);
  const owner = await signIn(server, team.owner);

  const rename = owner.op('workspace.save', { name: 'Renamed' });
  const held = await owner.push([rename], { since });
  assert.deepEqual([held.restored, held.results], [true, []]);
  const page = await owner.pull({ since, wait: 30 });
  assert.equal(page.restored, true);
  const fresh = createReplica();
  fresh.apply(page);
  assert.deepEqual(fresh.rows(), rows);
  assert.equal((await owner.push([rename], { since: page.cursor })).results[0].status, 'applied');
});
