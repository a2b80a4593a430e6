import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '#core';
import { drawPhoto, PASSWORD, sha256Of } from '../support/index.js';
import { shootInForm } from './formShot.js';
import { cleanerAtWork, goOffline, goOnline, stopAtStep } from './support/world.js';

const cutPowerAndLaunch = (phone) => {
  phone.cutPower();
  return phone.launch();
};

const copiesOn = (phone) => phone.storage.database(`${phone.engine.session().vault.name}-copies`);

test('the power fails at any step after the shutter: each photo shown as saved arrives', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const { id, items } = world.turnover;
  goOffline(phone);
  await phone.actions.perform('turnover.open', { id, round: 1 });
  await world.pass(SECOND_MS);
  const saved = [];
  for (let cutAt = 1, wasCut = true; wasCut; cutAt += 1) {
    const bytes = await drawPhoto(cutAt, 16);
    wasCut = await stopAtStep(phone, cutAt, phone.cutPower, async () => {
      phone.shoot(items[0].id, bytes).then((photoId) => saved.push({ id: photoId, bytes }));
      await world.pass(SECOND_MS / 2);
    });
    await world.pass(10 * SECOND_MS);
  }
  goOnline(phone);
  await world.pass(MINUTE_MS);
  assert.ok(saved.length > 10);
  await world.assertArrived(saved);
  assert.deepEqual((await phone.outbox()).waiting, []);
});

test('reference photos that came just before a power cut still show offline', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  goOffline(phone);
  await cutPowerAndLaunch(phone);
  const references = await phone.find('photos');
  assert.equal(references.length, 2);
  for (const { id, sha256 } of references) {
    assert.equal(sha256Of(await world.finish(phone.actions.readPhotoBytes(id))), sha256);
  }
});

test('a discarded photo does not come back after a power cut', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const before = phone.folder().list().sort();
  const place = { turnoverId: world.turnover.id };
  await phone.actions.discardUnsaved(await shootInForm(phone, place, await drawPhoto('unwanted')));
  await cutPowerAndLaunch(phone);
  await world.assertInSync(phone, cleaner);
  assert.deepEqual(phone.folder().list().sort(), before);
});

test('safety copies give their room back, also after a kill, and go with the account', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const pages = () => copiesOn(phone).pragma('page_count', { simple: true });
  await world.pass(3 * MINUTE_MS);
  const whenEmpty = pages();
  await world.photograph(phone);
  assert.ok(pages() > whenEmpty);
  phone.kill();
  await phone.launch();
  await world.pass(3 * MINUTE_MS);
  assert.equal(pages(), whenEmpty);

  await world.finish(phone.actions.deleteAccount({ password: PASSWORD }));
  assert.equal(phone.storage.databases.size, 0);
});

test('a power cut, then a full disk: whole files go on, and the rest once there is room', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  await world.pass(3 * MINUTE_MS);
  goOffline(phone);
  const photos = await world.runTurnover(phone);
  await world.pass(SECOND_MS);
  phone.diskFull = true;
  await cutPowerAndLaunch(phone);

  const { id, bytes } = world.checklist.items[0].reference;
  assert.equal(sha256Of(await world.finish(phone.actions.readPhotoBytes(id))), sha256Of(bytes));
  goOnline(phone);
  await world.pass(10 * MINUTE_MS);
  phone.diskFull = false;
  await world.assertInSync(phone, cleaner, 10 * MINUTE_MS);
  await world.assertArrived(photos);
});

for (const [trouble, cause] of Object.entries({
  'does not open': (phone) => {
    const { database } = phone.storage;
    phone.storage.database = (name) =>
      name.endsWith('-copies') ? assert.fail('database disk image is malformed') : database(name);
  },
  'takes no writes': (phone) => copiesOn(phone).pragma('query_only = true'),
})) {
  test(`the safety copies' database ${trouble}: photos are saved and sent all the same`, async (t) => {
    const { world, phone, cleaner } = await cleanerAtWork(t);
    cause(phone);
    phone.kill();
    await phone.launch();
    const photos = await world.runTurnover(phone);
    await world.assertInSync(phone, cleaner);
    await world.assertArrived(photos);

    await world.finish(phone.actions.deleteAccount({ password: PASSWORD }));
    assert.equal(phone.storage.databases.size, 0);
    assert.match(phone.crashes.splice(0)[0].message, /malformed|readonly/);
  });
}

test('a removed member keeps no bytes of the safety copies', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const piece = world.checklist.items[0].reference.bytes.subarray(-64);
  assert.ok(copiesOn(phone).serialize().includes(piece));
  await world.team.owner.perform('member.remove', { id: cleaner.memberId });
  await world.pass(10 * SECOND_MS);
  assert.ok(!copiesOn(phone).serialize().includes(piece));
});
