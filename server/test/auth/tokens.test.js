import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, LIMITS } from '#core';
import { redateTokens } from '../../auth/tokens.js';
import { makeFolder } from '../cli/command.js';
import {
  createClient,
  createClock,
  serverFor,
  signIn,
  signUp,
  startTestServer,
} from '../../../tests/support/index.js';

const IDLE_MS = LIMITS.tokenIdleDays * DAY_MS;
const YEAR_MS = 365 * DAY_MS;

const statusOf = async (client) => (await client.request('GET', '/sync/pull')).status;

const twoDevices = async (t) => {
  const clock = createClock();
  const server = await serverFor(t, { now: clock.now });
  const phone = await signUp(server);
  const passWithUpkeep = (ms) => {
    clock.advance(ms);
    return redateTokens(server.app.db, clock.now());
  };
  return { server, phone, drawer: await signIn(server, phone), pass: passWithUpkeep };
};

test('a token ends after 90 days unused, and for good', async (t) => {
  const { phone, drawer, pass } = await twoDevices(t);
  await pass(IDLE_MS - DAY_MS);
  assert.equal(await statusOf(phone), 200);
  await pass(DAY_MS);
  assert.deepEqual([await statusOf(phone), await statusOf(drawer)], [200, 401]);
  await pass(-IDLE_MS);
  assert.equal(await statusOf(drawer), 401);
});

test('a clock that was a year ahead neither ends a token nor lengthens one', async (t) => {
  const { server, drawer, pass } = await twoDevices(t);
  await pass(YEAR_MS);
  const [used, unused] = [await signIn(server, drawer), await signIn(server, drawer)];
  await pass(-YEAR_MS);
  assert.deepEqual([await statusOf(drawer), await statusOf(used)], [200, 200]);
  await pass(IDLE_MS);
  assert.equal(await statusOf(unused), 401);
});

test('a clock that was reset to years ago signs nobody out', async (t) => {
  const { phone, drawer, pass } = await twoDevices(t);
  await pass(-20 * YEAR_MS);
  assert.equal(await statusOf(phone), 200);
  await pass(20 * YEAR_MS);
  assert.deepEqual([await statusOf(phone), await statusOf(drawer)], [200, 200]);
});

test("an earlier release's token has its 90 days from the upgrade", async (t) => {
  const [clock, dataDir] = [createClock(), makeFolder()];
  const earlier = await startTestServer({ dataDir });
  const first = await signUp(earlier);
  const tokens = [first.token, (await signIn(earlier, first)).token];
  await earlier.app.db.updateTable('tokens').set({ usedAt: null }).execute();
  await earlier.close();

  clock.advance(YEAR_MS);
  const server = await serverFor(t, { dataDir, now: clock.now });
  const [phone, drawer] = tokens.map((token) => createClient(server, { token }));
  clock.advance(IDLE_MS - DAY_MS);
  assert.equal(await statusOf(phone), 200);
  clock.advance(DAY_MS);
  assert.equal(await statusOf(drawer), 401);
});
