import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, LIMITS, MINUTE_MS } from '#core';
import {
  createClock,
  createWorkspace,
  invite,
  PASSWORD,
  serverFor,
  signIn,
  signUp,
  times,
} from '../../../tests/support/index.js';

const outcomeOf = (server, email) =>
  signUp(server, email && { email }).then(
    () => 'ok',
    ({ code }) => code,
  );

test('SIGN_UP=invited takes one first account, even in a rush', async (t) => {
  const server = await serverFor(t, { signUp: 'invited' });
  const outcomes = await Promise.all(times(4, () => outcomeOf(server)));
  assert.deepEqual(outcomes.sort(), ['ok', ...times(3, () => 'sign_up_closed')]);
});

test('SIGN_UP=invited then takes only an address whose invite can be accepted', async (t) => {
  const clock = createClock();
  const server = await serverFor(t, { signUp: 'invited', now: clock.now });
  const owner = await createWorkspace(await signUp(server));
  await invite(owner, 'expired@example.com', 'cleaner');
  clock.advance(LIMITS.inviteDays * DAY_MS + 1);
  const { id } = await invite(owner, 'revoked@example.com', 'cleaner');
  await owner.perform('member.remove', { id });
  for (const email of ['expired@example.com', 'revoked@example.com', owner.email]) {
    assert.equal(await outcomeOf(server, email), 'sign_up_closed', email);
  }
  await invite(owner, 'carla@example.com', 'cleaner');
  const carla = await signUp(server, { email: ' Carla@Example.com' });

  await invite(owner, 'late@example.com', 'cleaner');
  await owner.perform('workspace.delete', { name: 'Seaside Stays' });
  for (const client of [owner, carla]) {
    assert.equal((await client.request('DELETE', '/account', { password: PASSWORD })).status, 200);
  }
  assert.equal(await outcomeOf(server, 'late@example.com'), 'sign_up_closed');
});

test('an address makes a thousand accounts in the window, and can still sign in', async (t) => {
  const clock = createClock();
  const server = await serverFor(t, { now: clock.now });
  const first = await signUp(server);
  await server.app.db
    .updateTable('attempts')
    .set({ failures: LIMITS.signUpsPerAddress - 1 })
    .execute();
  const outcomes = await Promise.all(times(2, () => outcomeOf(server)));
  assert.deepEqual(outcomes.sort(), ['ok', 'too_many_attempts']);
  await signIn(server, first);
  clock.advance(LIMITS.attemptWindowMinutes * MINUTE_MS);
  assert.equal(await outcomeOf(server), 'ok');
});
