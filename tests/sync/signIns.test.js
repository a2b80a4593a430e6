import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, LIMITS, MINUTE_MS, SECOND_MS } from '#core';
import { createClient, PASSWORD, signIn, times } from '../support/index.js';
import {
  cleanerAtWork,
  goOffline,
  goOnline,
  onPath,
  SERVER_URL,
  startWorld,
  stopAtStep,
} from './support/world.js';

const signInOn = (world, phone, { email }) =>
  world.finish(phone.actions.signIn({ email, password: PASSWORD }));

const works = async ({ server }, token) =>
  (await createClient(server, { token }).request('GET', '/sync/pull')).status === 200;

test('a sign-out with no signal is revoked at the next connection, wherever the app is killed', async (t) => {
  const world = await startWorld(t);
  let signedOut = 0;
  for (let [killAt, killed] = [1, true]; killed; killAt += 1) {
    const phone = await world.phoneOf(world.team.cleaner);
    const { token } = phone.keychain;
    goOffline(phone);
    await world.pass(SECOND_MS);
    killed = await stopAtStep(phone, killAt, phone.kill, () => {
      phone.actions.signOut();
      return world.pass(0);
    });
    assert.equal(await works(world, token), true);
    goOnline(phone);
    await world.pass(SECOND_MS);
    const staysIn = phone.account().status === 'signedIn';
    assert.deepEqual([await works(world, token), Boolean(phone.keychain)], [staysIn, staysIn]);
    assert.ok(!phone.account().endedSignIn);
    if (!staysIn) signedOut += 1;
  }
  assert.ok(signedOut > 1);
});

test('that token goes only to its own server, and the next sign-in keeps its own', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const { token } = phone.keychain;
  // The system never reports this outage.
  phone.transport.fault = onPath('/auth/signout', { reset: true });
  await phone.actions.setServerUrl('https://other.test');
  await signInOn(world, phone, world.team.owner);
  phone.transport.fault = null;
  await world.pass(MINUTE_MS);

  assert.deepEqual(
    [await works(world, token), await works(world, phone.keychain.token)],
    [false, true],
  );
  const withToken = phone.transport.sent.filter(({ headers }) =>
    headers.Authorization?.includes(token),
  );
  assert.ok(withToken.every(({ baseURL }) => baseURL === SERVER_URL));
});

test('a sign-out that the device cannot record still revokes the token', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  const { token } = phone.keychain;
  Object.defineProperty(phone, 'settings', { writable: false });
  await assert.rejects(phone.actions.signOut());
  await world.pass(SECOND_MS);
  assert.equal(await works(world, token), false);
});

test('after 90 days in a drawer, a phone says what waits, and sends it after the sign-in', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  goOffline(phone);
  const photos = await world.runTurnover(phone);
  phone.kill();
  await world.pass(LIMITS.tokenIdleDays * DAY_MS);
  goOnline(phone);
  await phone.launch();
  await world.pass(SECOND_MS);
  phone.kill();
  await phone.launch();
  const { status, endedSignIn } = phone.account();
  assert.deepEqual([status, endedSignIn], ['signedOut', { pendingPhotos: 2, pendingOps: 2 }]);

  await signInOn(world, phone, cleaner);
  await world.pass(MINUTE_MS);
  await world.assertArrived(photos);
  await phone.actions.signOut();
  assert.equal(phone.account().endedSignIn, null);
});

test("a stranger's guesses do not keep a user from signing in again on their phone", async (t) => {
  const world = await startWorld(t);
  const { cleaner } = world.team;
  const [phone, unknown] = [world.newPhone(), world.newPhone()];
  for (const device of [phone, unknown]) await device.launch();
  await signInOn(world, phone, cleaner);
  await phone.actions.signOut();
  await Promise.allSettled(
    times(LIMITS.attemptsPerSecret, () => signIn(world.server, { ...cleaner, password: 'wrong' })),
  );

  await assert.rejects(signInOn(world, unknown, cleaner), { code: 'too_many_attempts' });
  await signInOn(world, phone, { email: cleaner.email.toUpperCase() });
});

test('silenced alerts belong to an account, and its deletion leaves no trace of it', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const isAlerted = () => phone.engine.store.getState().preferences.notify.turnover_assigned;
  const switchTo = async (client) => {
    await phone.actions.signOut();
    await signInOn(world, phone, client);
    phone.kill();
    await phone.launch();
  };
  await phone.actions.setPreferences({ notify: { turnover_assigned: false } });
  await switchTo(world.team.owner);
  assert.equal(isAlerted(), true);
  await switchTo(cleaner);
  assert.equal(isAlerted(), false);

  const { account } = phone.keychain;
  await world.pass(SECOND_MS);
  // So that the waiting pull meets its 401 first.
  phone.transport.fault = onPath('/account', { replyDelayMs: 5 * SECOND_MS });
  await world.finish(phone.actions.deleteAccount({ password: PASSWORD }));
  assert.equal(phone.account().endedSignIn, null);
  assert.doesNotMatch(
    JSON.stringify([phone.settings, phone.keychain]),
    new RegExp([account, cleaner.email, cleaner.user.id, 'pending'].join('|')),
  );
});
