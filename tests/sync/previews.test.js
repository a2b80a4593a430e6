import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '#core';
import { trimCache } from '../../mobile/src/sync/photos/cache.js';
import { readNotHeld } from '../../mobile/src/sync/photos/previews.js';
import { runTurnover, uploadAll } from '../support/index.js';
import { onPath, startWorld } from './support/world.js';

const lacks = async (phone, { photos, items }) => {
  const ids = [...photos, ...items.map((item) => item.reference)].map(({ id }) => id);
  return (await phone.read((sql) => readNotHeld(sql, ids))).length;
};

test('previews download ahead for those who may review, also late ones and after a fault', async (t) => {
  const world = await startWorld(t, { roles: ['cleaner', 'inspector'] });
  const { team, turnover } = world;
  const phones = [await world.phoneOf(team.owner), await world.phoneOf(team.inspector)];
  const lacking = () => Promise.all(phones.map((phone) => lacks(phone, turnover)));
  await runTurnover(team.cleaner, turnover, { submit: false, upload: false });
  await uploadAll(team.cleaner, [turnover.photos[0]]);
  await world.pass(SECOND_MS);
  assert.deepEqual(await lacking(), [4, 2], 'before Finish, only the inspector’s references');

  await team.cleaner.perform('turnover.submit', { id: turnover.id, round: 1 });
  await world.pass(SECOND_MS);
  assert.deepEqual(await lacking(), [1, 1]);

  phones[0].transport.fault = onPath('/photos/', { reset: true }, 3);
  await uploadAll(team.cleaner, [turnover.photos[1]]);
  await world.pass(MINUTE_MS);
  assert.deepEqual(await lacking(), [0, 0]);
});

test('a full cache keeps the previews of work to review, and a full device gives them up', async (t) => {
  const world = await startWorld(t);
  const turnover = await runTurnover(world.team.cleaner, world.turnover);
  const phone = await world.phoneOf(world.team.owner);
  const { vault } = phone.engine.session();
  await trimCache(vault, 1);
  assert.equal(await lacks(phone, turnover), 0);
  await trimCache(vault, 0);
  assert.equal(await lacks(phone, turnover), 4);
});
