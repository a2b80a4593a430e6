// The host changes the plan while the cleaner works with no signal.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, SECOND_MS } from '#core';
import { drawPhoto, scheduleTurnover } from '../support/index.js';
import { cleanerAtWork, goOffline, goOnline } from './support/world.js';

const resultsOn = async (phone, { items }) =>
  Promise.all(items.map(async ({ id }) => (await phone.get('turnoverItems', id)).photoId));

const finishedOffline = async (t) => {
  const { world, cleaner, phone } = await cleanerAtWork(t);
  goOffline(phone);
  const photos = await world.runTurnover(phone);
  return { world, cleaner, phone, photos, owner: world.team.owner, id: world.turnover.id };
};

test('cancelled: the photos stay on their items, and nothing is left over', async (t) => {
  const { world, cleaner, phone, photos, owner, id } = await finishedOffline(t);
  await owner.perform('turnover.cancel', { id });
  goOnline(phone);
  await world.assertInSync(phone, cleaner);
  await world.assertArrived(photos);
  assert.deepEqual(
    await resultsOn(phone, world.turnover),
    photos.map((photo) => photo.id),
  );
});

test('reassigned: the host gets the photos, and they return with the turnover', async (t) => {
  const { world, cleaner, phone, photos, owner, id } = await finishedOffline(t);
  await owner.perform('turnover.reassign', { id, cleanerId: owner.memberId });
  goOnline(phone);
  await world.assertInSync(phone, cleaner);
  await world.assertArrived(photos);

  await owner.perform('turnover.reassign', { id, cleanerId: cleaner.memberId });
  await world.assertInSync(phone, cleaner);
  assert.deepEqual(
    await resultsOn(phone, world.turnover),
    photos.map((photo) => photo.id),
  );
});

test('removed: "Not sent" still names the property, room and item', async (t) => {
  const { world, cleaner, phone, owner } = await finishedOffline(t);
  await owner.perform('member.remove', { id: cleaner.memberId });
  goOnline(phone);
  await world.pass(10 * SECOND_MS);
  assert.deepEqual(await phone.find('turnovers'), []);
  const [{ about, lastError }] = (await phone.outbox()).notSent;
  assert.deepEqual(
    [about.property, about.room, about.item, lastError],
    ['Casa Azul', 'Bathroom', 'Towels folded', 'not_a_member'],
  );
});

test('a retried shot never replaces its retake', async (t) => {
  const { world, cleaner, phone } = await cleanerAtWork(t);
  const {
    id,
    items: [item],
  } = world.turnover;
  await phone.actions.perform('turnover.open', { id, round: 1 });
  const { compress } = phone;
  phone.compress = () => compress([]);
  const first = await phone.shoot(item.id, await drawPhoto('first'));
  await world.pass(20 * SECOND_MS);
  phone.compress = compress;
  const retake = await phone.shoot(item.id, await drawPhoto('retake'));
  await world.pass(SECOND_MS);
  await phone.actions.retryEntry(first);
  await world.assertInSync(phone, cleaner);
  assert.ok((await world.serverRow('photos', first)).uploadedAt);
  assert.equal((await phone.get('turnoverItems', item.id)).photoId, retake);
});

test('the checklist loses an item that was shot offline: the work is kept', async (t) => {
  const { world, cleaner, phone } = await cleanerAtWork(t);
  const dueAt = new Date(world.clock.now() + 7 * DAY_MS).toISOString();
  const turnover = await scheduleTurnover(world.team, world.checklist, { dueAt });
  const host = await world.phoneOf(world.team.owner);
  [phone, host].forEach(goOffline);
  const photos = await world.runTurnover(phone, turnover);
  await host.actions.perform('item.delete', { id: world.checklist.items[0].id });
  assert.equal(await host.get('turnoverItems', turnover.items[0].id), undefined);
  goOnline(host);
  await world.assertInSync(host, world.team.owner);
  goOnline(phone);
  await world.assertInSync(phone, cleaner);
  assert.deepEqual(
    await resultsOn(host, turnover),
    photos.map((photo) => photo.id),
  );
});

test('the address note leaves the device with the last open work there', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const { owner } = world.team;
  const id = world.checklist.propertyId;
  const noteAfter = async (work) => {
    await work;
    await world.pass(SECOND_MS);
    return (await phone.get('properties', id)).addressNote;
  };
  assert.equal(
    await noteAfter(owner.perform('property.save', { id, addressNote: '1234' })),
    '1234',
  );
  assert.equal(await noteAfter(owner.perform('turnover.cancel', { id: world.turnover.id })), null);
  assert.equal(await noteAfter(owner.perform('property.save', { id, addressNote: '5678' })), null);
  assert.equal(await noteAfter(scheduleTurnover(world.team, world.checklist)), '5678');
});
