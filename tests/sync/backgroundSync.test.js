// The system's background task, which has some minutes and no screen.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '#core';
import { createChecklist, scheduleTurnover } from '../support/index.js';
import { htmlPage } from './support/network.js';
import { goOffline, goOnline, onPath, startWorld } from './support/world.js';

// By Android.
const TIME_ALLOWED_MS = 10 * MINUTE_MS;

/** A cleaner has finished offline, and the system has since ended the app. */
const closedWithWork = async (t, itemCount = 2) => {
  const world = await startWorld(t);
  const rooms = { Hall: Array.from({ length: itemCount }, (_, index) => `Item ${index}`) };
  const checklist = await createChecklist(world.team.owner, { rooms, references: false });
  const turnover = await scheduleTurnover(world.team, checklist);
  const phone = await world.phoneOf(world.team.cleaner, { allowsNotifications: true });
  goOffline(phone);
  const photos = await world.runTurnover(phone, turnover);
  phone.kill();
  return { world, phone, photos, turnover };
};

/** Starts the app for the task alone, and ends it the moment that the task says it is done. */
const runTask = async (world, phone, withinMs = MINUTE_MS) => {
  phone.launch();
  phone.setInFront(false);
  phone.engine.syncInBackground().then(phone.kill);
  await world.pass(withinMs);
  assert.equal(phone.isRunning(), false, 'the task outlasted its time');
};

test('it stays until the waiting work is sent, and announces what is new', async (t) => {
  const { world, phone, photos, turnover } = await closedWithWork(t);
  const next = await scheduleTurnover(world.team, world.checklist);
  goOnline(phone);
  phone.transport.fault = onPath('/photos', { delayMs: 5 * SECOND_MS });
  await runTask(world, phone);
  await world.assertArrived(photos);
  assert.equal((await world.serverRow('turnovers', turnover.id)).state, 'submitted');
  assert.deepEqual(
    phone.systemNotifications.map(({ type, targetId }) => [type, targetId]),
    [['turnover_assigned', next.id]],
  );
});

test('it outlasts a cut that takes its first pull and two minutes', async (t) => {
  const { world, phone, photos } = await closedWithWork(t);
  goOnline(phone);
  const backAt = world.clock.now() + 2 * MINUTE_MS;
  phone.transport.fault = () => (world.clock.now() < backAt ? { reset: true } : null);
  await runTask(world, phone, 4 * MINUTE_MS);
  await world.assertArrived(photos);
});

test('while photos trickle through it uses its time, and ends before it is stopped', async (t) => {
  const { world, phone, photos, turnover } = await closedWithWork(t, 14);
  goOnline(phone);
  // The link carries one photo a minute.
  let carried;
  let freeAt = 0;
  phone.transport.fault = (request) => {
    if (request.url !== '/photos' || request === carried) return null;
    if (world.clock.now() < freeAt) return { reset: true };
    [carried, freeAt] = [request, world.clock.now() + MINUTE_MS];
    world.clock.setTimeout(() => void (phone.isRunning() && phone.actions.syncNow()), MINUTE_MS);
    return null;
  };
  await runTask(world, phone, TIME_ALLOWED_MS);
  const stored = await world.onServer('photos', 'turnoverId', turnover.id);
  const arrived = stored.filter(({ uploadedAt }) => uploadedAt).length;
  assert.ok(arrived >= 8 && arrived < photos.length, `${arrived} arrived`);
});

const OBSTACLES = {
  'no connection': () => {},
  'failing uploads': (phone) => {
    goOnline(phone);
    phone.transport.fault = onPath('/photos', { answer: htmlPage(502) });
  },
  'a server that never answers': (phone) => {
    goOnline(phone);
    phone.transport.fault = () => ({ vanish: true });
  },
};

for (const [obstacle, arrange] of Object.entries(OBSTACLES)) {
  test(`with ${obstacle} it gives up early, and the next run sends the work`, async (t) => {
    const { world, phone, photos } = await closedWithWork(t);
    arrange(phone);
    await runTask(world, phone, 5 * MINUTE_MS);
    goOnline(phone);
    await runTask(world, phone);
    await world.assertArrived(photos);
  });
}

test('with nobody signed in it sends nothing', async (t) => {
  const world = await startWorld(t);
  const phone = world.newPhone();
  await runTask(world, phone);
  assert.deepEqual(phone.transport.sent, []);
});
