import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, MINUTE_MS } from '#core';
import { addressLimit, countFailure } from '../../auth/attempts.js';
import { issueResetCode } from '../../auth/resetCodes.js';
import {
  createClient,
  createClock,
  createTeam,
  invite,
  PASSWORD,
  refusalOf,
  serverFor,
  signIn,
  signUp,
  times,
} from '../../../tests/support/index.js';

const { attemptsPerSecret, attemptsPerAddress } = LIMITS;
const WINDOW_MS = LIMITS.attemptWindowMinutes * MINUTE_MS;
const LIMITED = { code: 'too_many_attempts' };

const countOf = (list, value) => list.filter((each) => each === value).length;

test('guesses sent at once get ten verdicts, and the account rests for the window', async (t) => {
  const clock = createClock();
  const server = await serverFor(t, { now: clock.now });
  const [client, colleague] = [await signUp(server), await signUp(server)];
  const guess = () => signIn(server, { ...client, password: 'wrong' }).catch(({ code }) => code);
  const codes = await Promise.all(times(attemptsPerSecret + 5, guess));
  assert.equal(countOf(codes, 'wrong_credentials'), attemptsPerSecret);

  await assert.rejects(signIn(server, client), LIMITED);
  const reply = await client.request('DELETE', '/account', { password: PASSWORD });
  assert.deepEqual(refusalOf(reply), [429, 'too_many_attempts']);
  assert.equal(reply.headers.get('retry-after'), '900');
  await signIn(server, colleague);
  clock.advance(WINDOW_MS);
  await signIn(server, client);
});

test('right passwords never count', async (t) => {
  const server = await serverFor(t);
  const client = await signUp(server);
  const devices = await Promise.all(times(attemptsPerSecret + 2, () => signIn(server, client)));
  assert.equal(new Set(devices.map(({ token }) => token)).size, attemptsPerSecret + 2);
});

test('an invite takes ten wrong codes, even in one push', async (t) => {
  const clock = createClock();
  const server = await serverFor(t, { now: clock.now });
  const { owner, workspaceId } = await createTeam(server, { roles: [] });
  const [invitee, stranger] = [await signUp(server), await signUp(server)];
  const { id, code } = await invite(owner, invitee.email, 'cleaner');
  const guess = async (client, codes) => {
    const ops = codes.map((each) =>
      client.op('member.accept', { id, code: each }, { workspaceId }),
    );
    return (await client.push(ops)).results.map(({ error, status }) => error?.code ?? status);
  };
  const wrong = times(attemptsPerSecret, () => 'WRONG');

  // Someone else can neither use the code nor use up the invitee's attempts.
  assert.deepEqual(new Set(await guess(stranger, [...wrong, code])), new Set(['not_found']));
  assert.deepEqual(await guess(invitee, [...wrong, code]), [
    ...wrong.map(() => 'invite_code_wrong'),
    'too_many_attempts',
  ]);
  clock.advance(WINDOW_MS);
  assert.deepEqual(await guess(invitee, [code]), ['applied']);
});

test('a reset takes ten wrong codes', async (t) => {
  const server = await serverFor(t);
  const { email } = await signUp(server);
  const right = await issueResetCode(server.app.db, email, Date.now());
  const reset = (code) =>
    createClient(server).request('POST', '/auth/reset', { email, code, newPassword: PASSWORD });
  await Promise.all(times(attemptsPerSecret, () => reset('WRONG')));
  assert.deepEqual(refusalOf(await reset(right)), [429, 'too_many_attempts']);
});

const statusesAfterSpending = async (t, options, address) => {
  const server = await serverFor(t, options);
  const { email } = await signUp(server);
  for (let count = 1; count < attemptsPerAddress; count += 1) {
    await countFailure(server.app.db, [addressLimit(address)], Date.now());
  }
  const from = async (forwarded, password) => {
    const headers = { 'x-forwarded-for': forwarded };
    return (
      await createClient(server).request('POST', '/auth/signin', { email, password }, headers)
    ).status;
  };
  return [
    await from('192.0.2.1', 'wrong'),
    await from('192.0.2.1', PASSWORD),
    await from('192.0.2.2', PASSWORD),
  ];
};

test('an address gets a hundred failures, and cannot claim to be another', async (t) => {
  assert.deepEqual(await statusesAfterSpending(t, {}, '127.0.0.1'), [401, 429, 429]);
});

test('behind a trusted proxy, each client has its own count', async (t) => {
  const options = { trustProxy: ['127.0.0.1'] };
  assert.deepEqual(await statusesAfterSpending(t, options, '192.0.2.1'), [401, 429, 200]);
});
