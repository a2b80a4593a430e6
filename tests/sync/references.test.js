import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '#core';
import { isReadyOffline } from '../../mobile/src/sync/photos/references.js';
import { addPhoto, createChecklist, scheduleTurnover, uploadAll } from '../support/index.js';
import { cleanerAtWork, onPath } from './support/world.js';

const isReady = (phone, { id }) => phone.read((sql) => isReadyOffline(sql, id));

test("a new turnover's references download ahead, whatever the pages' size", async (t) => {
  for (const size of [1, 1000]) {
    const { world, phone } = await cleanerAtWork(t, { pageSizes: { first: size, later: size } });
    const turnover = await scheduleTurnover(world.team, await createChecklist(world.team.owner));
    await world.pass(MINUTE_MS);
    assert.equal(await isReady(phone, world.turnover), true);
    assert.equal(await isReady(phone, turnover), true);
  }
});

test('a reference that is uploaded after its turnover came downloads then', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const { owner } = world.team;
  const [{ id }] = world.checklist.items;
  const photo = await addPhoto(owner, { itemId: id }, { upload: false });
  await owner.perform('item.save', { id, referencePhotoId: photo.id });
  const turnover = await scheduleTurnover(world.team, world.checklist);
  await world.pass(MINUTE_MS);
  assert.equal(await isReady(phone, turnover), false);

  await uploadAll(owner, [photo]);
  await world.pass(SECOND_MS);
  assert.equal(await isReady(phone, turnover), true);
});

test('a host who takes over a turnover gets its references, though a download fails', async (t) => {
  const { world } = await cleanerAtWork(t);
  const { team, turnover } = world;
  const phone = await world.phoneOf(team.owner);
  assert.equal(await isReady(phone, turnover), false);

  phone.transport.fault = onPath('/photos/', { reset: true }, 2);
  await team.owner.perform('turnover.reassign', {
    id: turnover.id,
    cleanerId: team.owner.memberId,
  });
  await world.pass(SECOND_MS);
  assert.equal(await isReady(phone, turnover), false);
  await world.pass(MINUTE_MS);
  assert.equal(await isReady(phone, turnover), true);
});

test('a cached reference whose file is gone downloads again at launch', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const folder = phone.folder();
  const names = folder.list().sort();
  phone.kill();
  folder.remove(names[0]);
  await phone.launch();
  await world.pass(SECOND_MS);
  assert.equal(names.length, world.checklist.items.length);
  assert.deepEqual(folder.list().sort(), names);
});
