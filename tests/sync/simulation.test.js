import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSeeds, seedRange } from './simulation/run.js';

const firstFailureWith = async (tamper) =>
  (await runSeeds(seedRange(1, 100), { tamper, stopAtFirst: true })).failures[0]?.message;

test('a few seeded runs keep every promise, and a seed repeats exactly', async () => {
  const first = await runSeeds(seedRange(1, 3));
  assert.deepEqual(first.failures, []);
  assert.deepEqual(await runSeeds(seedRange(1, 3)), first);
});

test('the simulation catches a server without replay protection', async () => {
  const message = await firstFailureWith(({ app, network }) => {
    network.beforeServe = () => app.db.deleteFrom('opResults').execute();
  });
  assert.match(message, /untrue reason: id_taken/);
});

test('the simulation catches pulls that never take lost rows away', async () => {
  const message = await firstFailureWith(({ network }) => {
    const { afterServe } = network;
    network.afterServe = (request, response) => {
      if (response.data.removed) Object.assign(response.data, { removed: {}, resetWorkspaces: [] });
      return afterServe(request, response);
    };
  });
  assert.match(message, /that it may not see/);
});

test('the simulation catches phones that keep no safety copies', async () => {
  const message = await firstFailureWith(({ phones }) => {
    for (const phone of phones) phone.trustsItsFiles = true;
  });
  assert.match(message, /untrue reason: (file_gone|photo_unreadable)|lost its file/);
});
