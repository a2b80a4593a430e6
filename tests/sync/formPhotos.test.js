// Reference and issue photos, from the shutter to their form's Save.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#core';
import { drawPhoto, PASSWORD } from '../support/index.js';
import { shootInForm } from './formShot.js';
import { startWorld, stopAtStep } from './support/world.js';

const hostInItemForm = async (t) => {
  const world = await startWorld(t);
  const { owner } = world.team;
  const phone = await world.phoneOf(owner);
  const [{ id: itemId }] = world.checklist.items;
  const place = { roomId: world.checklist.rooms[0].id, itemId };
  const save = (id) => phone.actions.saveForm({ photoIds: [id], place: { itemId } });
  const shoot = async () => {
    const bytes = await drawPhoto('reference', 16);
    return { id: await shootInForm(phone, place, bytes), bytes };
  };
  return { world, owner, phone, place, shoot, save };
};

const notSentOn = async (phone) =>
  (await phone.outbox()).notSent.map(({ id, state }) => [id, state]);

test('the app is killed at any step from a form’s shutter to acknowledgement', async (t) => {
  const { world, owner, phone, place, save } = await hostInItemForm(t);
  const taken = [];
  let resumed = 0;
  for (let killAt = 1, killed = true; killed; killAt += 1) {
    const bytes = await drawPhoto(killAt, 16);
    const capturedAt = new Date(phone.now()).toISOString();
    killed = await stopAtStep(phone, killAt, phone.kill, async () => {
      phone.cameraRoll.clear();
      shootInForm(phone, place, bytes).then((id) => phone.isRunning() && save(id));
      await world.pass(SECOND_MS / 2);
      if (phone.cameraRoll.size === 0) taken.push({ bytes, capturedAt });
    });
    await world.pass(SECOND_MS / 2);

    for (const { id, state, ...entry } of (await phone.outbox()).notSent) {
      assert.deepEqual([state, entry.place], ['unsaved', place]);
      await save(id);
      resumed += 1;
    }
    await world.pass(SECOND_MS / 2);
  }
  await world.assertInSync(phone, owner);
  const photos = (await phone.find('photos', { itemId: place.itemId }))
    .filter(({ id }) => id !== world.checklist.items[0].reference.id)
    .sort((a, b) => a.capturedAt.localeCompare(b.capturedAt));
  assert.ok(resumed > 5 && taken.length > resumed);
  const timesOf = (list) => list.map(({ capturedAt }) => capturedAt);
  assert.deepEqual(timesOf(photos), timesOf(taken));
  await world.assertArrived(photos.map(({ id }, index) => ({ id, bytes: taken[index].bytes })));
});

test('an unsaved photo is in "Not sent" just while no form shows it, and is never sent', async (t) => {
  const { world, phone, shoot } = await hostInItemForm(t);
  const { id, bytes } = await shoot();
  await world.pass(HOUR_MS);
  assert.deepEqual(await phone.outbox(), { waiting: [], notSent: [] });
  assert.deepEqual(await phone.actions.readPhotoBytes(id), bytes);

  phone.actions.leaveUnsaved(id);
  await world.pass(HOUR_MS);
  assert.deepEqual(await notSentOn(phone), [[id, 'unsaved']]);
  assert.equal(phone.status().notSentCount, 1);
  assert.equal(await world.serverRow('photos', id), undefined);

  assert.equal(await phone.actions.showInForm(id), true);
  await world.pass(SECOND_MS);
  assert.equal(phone.status().notSentCount, 0);
});

test('an unsaved photo outlives a sign-out, and another user does not see it', async (t) => {
  const { world, owner, phone, shoot, save } = await hostInItemForm(t);
  const switchTo = async ({ email }) => {
    await phone.actions.signOut();
    await world.finish(phone.actions.signIn({ email, password: PASSWORD }));
    await world.pass(SECOND_MS);
  };
  const photo = await shoot();
  await switchTo(owner);
  assert.deepEqual(await notSentOn(phone), [[photo.id, 'unsaved']]);
  await switchTo(world.team.cleaner);
  assert.deepEqual(await notSentOn(phone), []);

  await switchTo(owner);
  await save(photo.id);
  await world.assertInSync(phone, owner);
  await world.assertArrived([photo]);
});

test('a Save that is refused, or does not fit on the disk, keeps the photo', async (t) => {
  const { world, owner, phone, shoot, save } = await hostInItemForm(t);
  const photo = await shoot();
  const form = { photoIds: [photo.id], place: { itemId: phone.newId() } };
  await assert.rejects(phone.actions.saveForm(form), { code: 'not_found' });
  phone.diskFull = true;
  await assert.rejects(save(photo.id), { code: 'device_full' });
  phone.actions.leaveUnsaved(photo.id);
  await world.pass(SECOND_MS);

  phone.diskFull = false;
  await world.pass(MINUTE_MS);
  assert.deepEqual(await notSentOn(phone), [[photo.id, 'unsaved']]);
  await save(photo.id);
  await world.assertInSync(phone, owner);
  await world.assertArrived([photo]);
});

test('a discarded photo is gone for good, but a saved one cannot be discarded', async (t) => {
  const { world, owner, phone, shoot, save } = await hostInItemForm(t);
  const [discarded, saved] = [await shoot(), await shoot()];
  await phone.actions.discardUnsaved(discarded.id);
  await save(saved.id);
  await phone.actions.discardUnsaved(saved.id);
  assert.equal(await phone.actions.showInForm(saved.id), false);
  await assert.rejects(save(discarded.id), { code: 'file_gone' });

  phone.kill();
  await phone.launch();
  await world.assertInSync(phone, owner);
  await world.assertArrived([saved]);
  const files = phone.folder().list();
  assert.ok(!files.some((name) => name.includes(discarded.id) || name.startsWith('raw_')));
});

test('an unsaved photo whose discard is killed at any step is whole or gone', async (t) => {
  const { world, phone, shoot } = await hostInItemForm(t);
  for (let killAt = 1, killed = true; killed; killAt += 1) {
    const { id, bytes } = await shoot();
    killed = await stopAtStep(phone, killAt, phone.kill, async () => {
      phone.actions.discardUnsaved(id);
      await world.pass(SECOND_MS);
    });
    await world.pass(SECOND_MS);
    if ((await notSentOn(phone)).length > 0) {
      assert.deepEqual(await phone.actions.readPhotoBytes(id), bytes);
      await phone.actions.discardEntry(id);
    }
    assert.deepEqual([await notSentOn(phone), phone.folder().list()], [[], []]);
  }
});
