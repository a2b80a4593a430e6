// The system's background task, which has about half a minute and no screen.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '#core';
import { scheduleTurnover } from '../support/index.js';
import { htmlPage } from './support/network.js';
import { goOffline, goOnline, onPath, startWorld } from './support/world.js';

const TIME_ALLOWED_MS = 30 * SECOND_MS;

/** A cleaner has finished offline, and the system has since ended the app. */
const closedWithWork = async (t) => {
  const world = await startWorld(t);
  const phone = await world.phoneOf(world.team.cleaner, { allowsNotifications: true });
  goOffline(phone);
  const photos = await world.runTurnover(phone);
  phone.kill();
  return { world, phone, photos };
};

/** Starts the app for the task alone, and ends it the moment that the task says it is done. */
const runTask = async (world, phone) => {
  phone.launch();
  phone.setInFront(false);
  phone.engine.syncInBackground().then(phone.kill);
  await world.pass(TIME_ALLOWED_MS);
  assert.equal(phone.isRunning(), false, 'the task outlasted its time');
};

test('it stays until the waiting work is sent, and announces what is new', async (t) => {
  const { world, phone, photos } = await closedWithWork(t);
  const next = await scheduleTurnover(world.team, world.checklist);
  goOnline(phone);
  phone.transport.fault = onPath('/photos', { delayMs: 5 * SECOND_MS });
  await runTask(world, phone);
  await world.assertArrived(photos);
  assert.equal((await world.serverRow('turnovers', world.turnover.id)).state, 'submitted');
  assert.deepEqual(
    phone.systemNotifications.map(({ type, targetId }) => [type, targetId]),
    [['turnover_assigned', next.id]],
  );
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
  test(`with ${obstacle} it ends in time, and the next run sends the work`, async (t) => {
    const { world, phone, photos } = await closedWithWork(t);
    arrange(phone);
    await runTask(world, phone);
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
