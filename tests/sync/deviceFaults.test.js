import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#core';
import { migrate, MIGRATIONS } from '../../mobile/src/sync/database/migrations.js';
import { trimCache } from '../../mobile/src/sync/photos/cache.js';
import { createLocalPushChannel } from '../../mobile/src/sync/alerts/pushChannel.js';
import { drawPhoto, PASSWORD, scheduleTurnover } from '../support/index.js';
import { htmlPage } from './support/network.js';
import { cleanerAtWork, goOffline, goOnline, startWorld, stopAtStep } from './support/world.js';

const signInOn = (world, phone, { email }) =>
  world.finish(phone.actions.signIn({ email, password: PASSWORD }));

const relaunch = (phone) => {
  phone.kill();
  return phone.launch();
};

test('the app is killed at any step from shutter to acknowledgement', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const { id, items } = world.turnover;
  await phone.actions.perform('turnover.open', { id, round: 1 });
  await world.pass(SECOND_MS);
  const taken = [];
  for (let killAt = 1, killed = true; killed; killAt += 1) {
    const bytes = await drawPhoto(killAt, 16);
    killed = await stopAtStep(phone, killAt, phone.kill, async () => {
      phone.cameraRoll.clear();
      phone.shoot(items[0].id, bytes);
      await world.pass(SECOND_MS / 2);
      // Once the file has left the camera it must arrive, shown as saved or not.
      if (phone.cameraRoll.size === 0) taken.push(bytes);
    });
    await world.pass(SECOND_MS / 2);
  }
  await world.assertInSync(phone, cleaner);
  const photos = await world.onServer('photos', 'turnoverId', id);
  photos.sort((a, b) => a.capturedAt.localeCompare(b.capturedAt));
  assert.ok(taken.length > 50);
  assert.equal(photos.length, taken.length);
  await world.assertArrived(photos.map((photo, index) => ({ ...photo, bytes: taken[index] })));
});

test('clearing away what a kill left spares the photo that is compressed again', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const { id, items } = world.turnover;
  await phone.actions.perform('turnover.open', { id, round: 1 });
  await world.pass(SECOND_MS);
  goOffline(phone);
  const bytes = await drawPhoto('twice');
  const photo = { id: await phone.shoot(items[0].id, bytes), bytes };
  const folder = phone.folder();
  phone.beforeStep = () => void (folder.read(`${photo.id}.jpg`) && phone.kill());
  await world.pass(SECOND_MS);
  assert.equal(phone.isRunning(), false);

  const delays = { compress: 10, 'remove files': 20 };
  phone.beforeStep = (step) => delays[step] && world.clock.sleep(delays[step]);
  await phone.launch();
  await world.pass(SECOND_MS);
  goOnline(phone);
  await world.assertInSync(phone, cleaner);
  await world.assertArrived([photo]);
});

test('fifty shots in quick succession: one decode at a time, and a later N/A wins', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const [item] = world.turnover.items;
  let [decoding, most] = [0, 0];
  phone.compress = async (bytes) => {
    most = Math.max(most, (decoding += 1));
    await world.clock.sleep(400);
    decoding -= 1;
    return { bytes, width: 16, height: 12 };
  };
  await phone.actions.perform('turnover.open', { id: world.turnover.id, round: 1 });
  const bytes = await drawPhoto('burst', 16);
  const shots = Array.from({ length: 50 }, () => phone.shoot(item.id, bytes));
  await phone.actions.perform('turnoverItem.skip', { id: item.id, naReason: 'Locked', round: 1 });
  await world.assertInSync(phone, cleaner);
  await world.assertArrived((await Promise.all(shots)).map((id) => ({ id, bytes })));
  assert.equal(most, 1);
  assert.equal((await phone.get('turnoverItems', item.id)).status, 'na');
});

test('a shot that cannot be decoded is kept, and Retry brings its item and Finish along', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const { compress } = phone;
  const bad = await drawPhoto(world.turnover.items[0].id);
  phone.compress = (bytes) =>
    bad.equals(bytes)
      ? Promise.reject(Object.assign(new Error('decode'), { code: 'photo_unreadable' }))
      : compress(bytes);
  const photos = await world.runTurnover(phone);
  await world.pass(MINUTE_MS);
  phone.crashes.length = 0;
  await world.assertArrived([photos[1]]);
  const reasons = (await phone.outbox()).notSent.map(({ lastError }) => lastError);
  assert.deepEqual(reasons, ['photo_unreadable', 'items_pending']);

  phone.compress = compress;
  await phone.actions.retryEntry(photos[0].id);
  await world.assertInSync(phone, cleaner);
  await world.assertArrived(photos);
  assert.equal((await world.serverRow('turnovers', world.turnover.id)).state, 'submitted');
});

test('the token expires mid-queue: after sign-in everything goes, in order', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  goOffline(phone);
  const photos = await world.runTurnover(phone);
  await cleaner.request('POST', '/auth/password', { password: PASSWORD, newPassword: PASSWORD });
  goOnline(phone);
  await world.pass(SECOND_MS);
  assert.deepEqual([phone.account().status, phone.keychain], ['signedOut', null]);

  await signInOn(world, phone, cleaner);
  await world.assertInSync(phone, cleaner);
  await world.assertArrived(photos);
  assert.equal((await world.serverRow('turnovers', world.turnover.id)).state, 'submitted');
});

test('another user signs in: unsent work stays, and only its owner sees or sends it', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  goOffline(phone);
  const photos = await world.runTurnover(phone);
  await phone.actions.signOut();
  goOnline(phone);
  await signInOn(world, phone, world.team.owner);
  await world.assertInSync(phone, world.team.owner);
  assert.deepEqual(await world.onServer('photos', 'turnoverId', world.turnover.id), []);

  await phone.actions.signOut();
  await signInOn(world, phone, cleaner);
  await world.assertInSync(phone, cleaner);
  await world.assertArrived(photos);
});

test('a migration keeps unsent work, and one that fails changes nothing', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  goOffline(phone);
  const photos = await world.runTurnover(phone);
  const { db } = phone.engine.session().vault;
  await assert.rejects(migrate(db, [...MIGRATIONS, 'DELETE FROM outbox; SELECT nonsense']));
  await migrate(db, [...MIGRATIONS, 'ALTER TABLE captures ADD COLUMN note TEXT']);
  await assert.rejects(migrate(db), /newer version/);
  goOnline(phone);
  await world.assertInSync(phone, cleaner);
  await world.assertArrived(photos);
});

test('one photo always fails: the rest sync, and that one offers Retry', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const [bad, good] = await world.runTurnover(phone);
  phone.transport.fault = ({ data }) => data?.get?.('id') === bad.id && { answer: htmlPage(500) };
  await world.pass(HOUR_MS);
  await world.assertArrived([good]);
  const entries = (await phone.outbox()).waiting.map(({ id, state }) => [id, state]);
  assert.deepEqual(entries, [[bad.id, 'failed']]);

  phone.transport.fault = null;
  await phone.actions.retryEntry(bad.id);
  await world.assertInSync(phone, cleaner);
  await world.assertArrived([bad]);
});

test("one photo's file is gone: the rest sync, and the host is not kept waiting", async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const [gone, good] = await world.runTurnover(phone);
  phone.folder().remove(`${gone.id}.jpg`);
  await world.pass(MINUTE_MS);
  await world.assertArrived([good]);
  const entries = (await phone.outbox()).notSent.map(({ id, state }) => [id, state]);
  assert.deepEqual(entries, [[gone.id, 'lost']]);
  assert.equal((await world.serverRow('turnovers', world.turnover.id)).notifiedRound, 1);
  await phone.actions.discardEntry(gone.id);
  await world.assertInSync(phone, cleaner);
});

test('the keychain is locked: no sign-out, and sync resumes once it opens', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  phone.keychainLocked = true;
  await relaunch(phone);
  const photos = await world.runTurnover(phone);
  await world.pass(HOUR_MS);
  assert.equal(phone.account().status, 'signedIn');
  phone.keychainLocked = false;
  await world.assertInSync(phone, cleaner);
  await world.assertArrived(photos);
});

test('the keychain outlives a reinstall: a clean Sign-in', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const fresh = world.newPhone({ keychain: phone.keychain });
  await fresh.launch();
  await world.pass(MINUTE_MS);
  assert.deepEqual(
    [fresh.account().status, fresh.keychain, fresh.transport.sent],
    ['signedOut', null, []],
  );
});

test('the cache evicts uploaded photos, but no unsent one and no needed reference', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  await world.photograph(phone);
  await world.pass(SECOND_MS);
  goOffline(phone);
  const unsent = await phone.shoot(world.turnover.items[0].id, await drawPhoto('retake'));
  await world.pass(SECOND_MS);
  await trimCache(phone.engine.session().vault, 0);
  const kept = [unsent, ...world.checklist.items.map(({ reference }) => reference.id)];
  assert.deepEqual(phone.folder().list().sort(), kept.map((id) => `${id}.jpg`).sort());
});

test('a message is a toast in front, a system notification behind, or muted', async (t) => {
  const world = await startWorld(t);
  const pushChannel = createLocalPushChannel();
  const phone = await world.phoneOf(world.team.cleaner, { pushChannel });
  await scheduleTurnover(world.team, world.checklist);
  await world.pass(SECOND_MS);
  const [notification] = await phone.find('notifications');
  pushChannel.emit(notification);
  phone.setInFront(false);
  pushChannel.emit(notification);
  phone.tapNotification(phone.systemNotifications[0]);
  await phone.actions.setPreferences({ notify: { turnover_assigned: false } });
  pushChannel.emit(notification);
  assert.deepEqual(phone.systemNotifications, [notification]);
  assert.deepEqual(
    phone.alerts,
    ['notification', 'opened'].map((kind) => ({ kind, notification })),
  );
});
