import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, LIMITS, MINUTE_MS, SECOND_MS } from '#core';
import { watchQuery } from '../../mobile/src/sync/database/liveQuery.js';
import { readMeta } from '../../mobile/src/sync/database/meta.js';
import { addMember, createChecklist, scheduleTurnover } from '../support/index.js';
import { purgeExpired } from '../../server/upkeep/purge.js';
import { backlogOn, usualPhotos } from './support/backlog.js';
import { cleanerAtWork, goOffline, goOnline, onPath, startWorld } from './support/world.js';

const SMALL_PAGES = { pageSizes: { first: 3, later: 3 } };

test('photos on a quick link do not cost a pull each', async (t) => {
  const shape = { kbps: 20_000, roundTripMs: 20 };
  const { world, phone, cleaner, drain } = await backlogOn(t, shape, usualPhotos(24));
  const before = world.network.log.length;
  await drain();
  const pulls = world.network.log
    .slice(before)
    .filter(({ request }) => request.url === '/sync/pull');
  assert.ok(pulls.length <= 16, `${pulls.length} pulls`);
  await world.assertInSync(phone, cleaner);
});

test('writers commit while a device pages through a pull', async (t) => {
  const world = await startWorld(t, SMALL_PAGES);
  const { owner } = world.team;
  let writes = 0;
  world.network.afterServe = async () => {
    if ((writes += 1) > 6) return;
    await scheduleTurnover(world.team, world.checklist);
    await owner.perform('property.save', { id: world.checklist.propertyId, name: `${writes}` });
  };
  const phone = await world.phoneOf(owner);
  await world.assertInSync(phone, owner);
  assert.equal((await phone.find('turnovers')).length, 7);
});

test('a synced cleaner is assigned at an old property, then reassigned', async (t) => {
  const world = await startWorld(t);
  const { owner, cleaner } = world.team;
  const newcomer = await addMember(owner, 'cleaner');
  const phone = await world.phoneOf(newcomer);
  const assignTo = async ({ memberId: cleanerId }) => {
    await owner.perform('turnover.reassign', { id: world.turnover.id, cleanerId });
    await world.assertInSync(phone, newcomer);
    return [(await phone.find('properties')).length, phone.folder().list().length];
  };
  assert.deepEqual(await assignTo(newcomer), [1, 2]);
  assert.deepEqual(await assignTo(cleaner), [0, 0]);
});

test('a pull brings a child before its parent, an unknown field and an unknown table', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const child = { ...(await phone.find('turnoverItems'))[0], id: 'x', turnoverId: 'y', aroma: 1 };
  const alterReply = (page) => ({
    ...page,
    records: { ...page.records, turnoverItems: [child], linens: [{ id: 'z' }] },
  });
  phone.transport.fault = onPath('/sync/pull', { alterReply }, 1);
  assert.equal(await world.finish(phone.actions.syncNow()), true);
  assert.deepEqual(await phone.get('turnoverItems', 'x'), child);
});

for (const [fault, row] of [
  ['has no id', '{"turnoverId":"y"}'],
  ['is cut short', '{"id":"x'],
]) {
  test(`a row of a large pull ${fault}: nothing of its page is stored`, async (t) => {
    const { world, phone, cleaner } = await cleanerAtWork(t);
    const stored = async () => [await phone.rows(), await phone.read(readMeta)];
    const before = await stored();
    const records = { turnovers: [{ id: 'y' }], turnoverItems: [{ id: 'w' }, row] };
    const alterReply = (page) => ({ ...page, more: true, cursor: 'further', records });
    phone.transport.fault = onPath('/sync/pull', { alterReply }, 1);
    assert.equal(await world.finish(phone.actions.syncNow()), false);
    assert.deepEqual(await stored(), before);
    assert.match(phone.crashes.pop().code, /^SQLITE_/);
    await world.assertInSync(phone, cleaner);
  });
}

test('text that looks like a line of a pull arrives as text', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t, SMALL_PAGES);
  const instruction = 'Wipe\n"photos":[{"id":"x"}]\n\u2028"events":[{"id":"y"}]';
  await world.team.owner.perform('item.save', { id: world.checklist.items[0].id, instruction });
  await scheduleTurnover(world.team, world.checklist);
  await world.assertInSync(phone, cleaner);
  assert.equal((await phone.find('turnoverItems', { instructionSnapshot: instruction })).length, 1);
});

test('an unsent N/A stays on top of a large pull that brings its item', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t, SMALL_PAGES);
  const [{ id }] = world.turnover.items;
  await phone.actions.perform('turnover.open', { id: world.turnover.id, round: 1 });
  await world.pass(SECOND_MS);
  goOffline(phone);
  await cleaner.perform('turnoverItem.skip', { id, naReason: 'Earlier' });
  await scheduleTurnover(world.team, world.checklist);
  await world.pass(SECOND_MS);
  await phone.actions.perform('turnoverItem.skip', { id, naReason: 'Later' });
  goOnline(phone);
  phone.transport.fault = onPath('/sync/push', { reset: true });
  await world.pass(SECOND_MS);
  assert.equal((await phone.find('turnovers')).length, 2);
  assert.equal((await phone.get('turnoverItems', id)).naReason, 'Later');
});

for (const clockErrorMs of [DAY_MS, -DAY_MS]) {
  test(`a phone's clock is a day ${clockErrorMs > 0 ? 'ahead' : 'behind'}`, async (t) => {
    const world = await startWorld(t);
    const { owner, cleaner } = world.team;
    const id = world.checklist.propertyId;
    const host = await world.phoneOf(owner, { clockErrorMs });
    goOffline(host);
    await host.actions.perform('property.save', { id, name: 'Earlier' });
    await world.pass(MINUTE_MS);
    await owner.perform('property.save', { id, name: 'Later', addressNote: 'Earlier' });
    await world.pass(MINUTE_MS);
    await host.actions.perform('property.save', { id, addressNote: 'Later' });
    goOnline(host);
    await world.assertInSync(host, owner);
    const { name, addressNote } = await host.get('properties', id);
    assert.deepEqual([name, addressNote], ['Later', 'Later']);

    const phone = await world.phoneOf(cleaner, { clockErrorMs });
    const shotAt = new Date(phone.now()).toISOString();
    const [shot] = await world.runTurnover(phone);
    await world.pass(SECOND_MS);
    const photo = await world.serverRow('photos', shot.id);
    assert.equal(photo.capturedAt, shotAt);
    assert.ok(Math.abs(photo.clockErrorAtCaptureMs - clockErrorMs) < SECOND_MS);
  });
}

test('many edits overlap a pull: each shows at once, and never flickers away', async (t) => {
  const world = await startWorld(t, SMALL_PAGES);
  const { owner } = world.team;
  const { propertyId } = world.checklist;
  const phone = await world.phoneOf(owner);
  const counts = [];
  const { db } = phone.engine.session().vault;
  const query = (reader) => reader.count('rooms', { propertyId });
  watchQuery(db, query, ({ data }) => counts.push(data));

  for (let index = 0; index < 20; index += 1) {
    const room = () => ({ id: phone.actions.newId(), propertyId, name: `Room ${index}` });
    await phone.actions.perform('room.save', room());
    const halfValid = [
      ['room.save', room()],
      ['room.delete', { id: propertyId }],
    ];
    await assert.rejects(phone.actions.performAll(halfValid), { code: 'not_found' });
    await owner.perform('property.save', { id: propertyId, name: `Casa ${index}` });
    await world.pass(15);
  }
  await world.assertInSync(phone, owner);
  assert.deepEqual(
    counts,
    Array.from({ length: 21 }, (_, index) => 2 + index),
  );
});

test('a purge makes a device start over: its unsent work stays', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t, SMALL_PAGES);
  const { owner } = world.team;
  const { propertyId } = await createChecklist(owner, { name: 'Sold' });
  await owner.perform('property.delete', { id: propertyId });
  phone.transport.fault = onPath('/sync/push', { reset: true });
  const photos = await world.runTurnover(phone);
  await world.pass(SECOND_MS);
  const { cursor } = await phone.read(readMeta);

  const now = () => world.clock.now() + (LIMITS.graceDays + 1) * DAY_MS;
  await purgeExpired({ ...world.server.app, now });
  assert.deepEqual((await cleaner.pull({ since: cursor })).resetWorkspaces, [owner.workspaceId]);
  await world.pass(MINUTE_MS);
  assert.equal((await phone.get('turnovers', world.turnover.id)).state, 'submitted');

  phone.transport.fault = null;
  await world.assertInSync(phone, cleaner, 5 * MINUTE_MS);
  await world.assertArrived(photos);
});

test('an op that the server turns out not to know is kept, and goes once it is updated', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const issue = { id: phone.newId(), propertyId: world.checklist.propertyId, title: 'Leak' };
  assert.equal(await cleaner.attempt('issue.save', { ...issue, smell: 'gas' }), 'unknown_field');
  world.network.beforeServe = ({ data }) => data?.ops?.forEach((op) => (op.payload.smell = 'gas'));
  await phone.actions.perform('issue.save', issue);
  await world.pass(MINUTE_MS);
  assert.deepEqual(
    (await phone.outbox()).notSent.map((entry) => entry.lastError),
    ['unknown_field'],
  );
  assert.equal(await world.serverRow('issues', issue.id), undefined);

  // Another release on either side has the pull bring every row again.
  world.network.beforeServe = ({ params }) => Object.assign(params ?? {}, { release: 'next' });
  world.network.wakePulls();
  await world.assertInSync(phone, cleaner);
  assert.equal((await world.serverRow('issues', issue.id)).title, 'Leak');
});
