import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '#core';
import { isReadyOffline } from '../../mobile/src/sync/photos/references.js';
import { createChecklist, scheduleTurnover, times } from '../support/index.js';
import { backlogOn, photoOf, USUAL_BYTES, usualPhotos } from './support/backlog.js';
import { weaken } from './support/weakLink.js';
import { cleanerAtWork, goOffline, goOnline, onPath, startWorld } from './support/world.js';

const itemsOf = (count, fields) => ({
  Room: times(count, (index) => ({ title: `Item ${index}`, ...fields?.() })),
});

/** Gives the cleaner a turnover with `count` references of the usual size. */
const assign = async ({ team }, count) => {
  const options = { rooms: itemsOf(count), photoFor: () => photoOf(USUAL_BYTES) };
  return scheduleTurnover(team, await createChecklist(team.owner, options));
};

const isReady = (phone, { id }) => phone.read((sql) => isReadyOffline(sql, id));

for (const downMs of [0, 5 * SECOND_MS]) {
  const cuts = `cuts of ${downMs / SECOND_MS} s`;

  test(`a first download that no single page could carry finishes between ${cuts}`, async (t) => {
    const world = await startWorld(t);
    const { owner } = world.team;
    // 150 KB that will not compress, where 62 KB fit between two cuts.
    const rooms = itemsOf(400, () => ({ instruction: randomBytes(360).toString('base64') }));
    await createChecklist(owner, { rooms, references: false });
    const phone = world.newPhone();
    weaken(phone, { kbps: 50, cutEveryMs: 10 * SECOND_MS, downMs });
    phone.remember(owner);
    await phone.launch();
    await world.assertInSync(phone, owner, 2 * MINUTE_MS);
  });

  test(`references arrive one by one between ${cuts}`, async (t) => {
    const { world, phone } = await cleanerAtWork(t);
    await world.pass(MINUTE_MS);
    weaken(phone, { kbps: 150, cutEveryMs: 25 * SECOND_MS, downMs });
    const turnover = await assign(world, 8);
    await world.pass(4 * (25 * SECOND_MS + downMs));
    assert.equal(await isReady(phone, turnover), true);
  });

  test(`more ops than fit between two ${cuts} all arrive, and none fails`, async (t) => {
    const world = await startWorld(t);
    const { owner } = world.team;
    const phone = await world.phoneOf(owner);
    goOffline(phone);
    const [{ id }] = world.checklist.items;
    await phone.actions.performAll(
      times(300, (index) => ['item.save', { id, instruction: `${index}`.padEnd(450, '.') }]),
    );
    weaken(phone, { kbps: 20, cutEveryMs: 8 * SECOND_MS, downMs });
    goOnline(phone);
    await world.assertInSync(phone, owner, 8 * MINUTE_MS);
    assert.deepEqual(phone.failedOps, []);
  });
}

test('references hang: the app says so, and fetches them once they move', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  phone.transport.fault = onPath('/photos/', { vanish: true });
  const turnover = await assign(world, 5);
  await world.pass(35 * SECOND_MS);
  assert.deepEqual([phone.status().online, phone.status().referencesFailing], [true, true]);
  phone.transport.fault = null;
  await world.pass(30 * SECOND_MS);
  assert.equal(await isReady(phone, turnover), true);
  assert.equal(phone.status().referencesFailing, false);
});

test('a photo on screen does not wait for all the references', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const link = weaken(phone, { kbps: 150 });
  const { items } = await assign(world, 10);
  await world.pass(2 * SECOND_MS);
  const downloads = () => link.log.filter(({ url }) => url.startsWith('/photos/'));
  const { library } = phone.engine.session();
  assert.ok(await world.finish(library.uriOf(items[5].reference.id, 'thumb')));
  assert.ok(downloads().length <= 5);
});

test('with photos going both ways, no request waits for one of the five connections', async (t) => {
  const shape = { kbps: 20_000, roundTripMs: 400 };
  const { world, phone, link, drain } = await backlogOn(t, shape, usualPhotos(30));
  const turnover = await assign(world, 30);
  for (const language of ['de', 'es', 'fr', 'it', 'pt']) {
    await world.pass(SECOND_MS);
    await phone.actions.perform('member.savePreferences', { language });
  }
  await drain();
  await world.pass(MINUTE_MS);
  assert.equal(await isReady(phone, turnover), true);
  const openAt = (time) => link.log.filter(({ at, endedAt }) => at <= time && time < endedAt);
  assert.equal(Math.max(...link.log.map(({ at }) => openAt(at).length)), 5);
});
