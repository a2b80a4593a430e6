import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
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
const [HOME, ELSEWHERE] = ['2001:db8:0:1::1', '2001:db8:0:2::1'];

const countOf = (list, value) => list.filter((each) => each === value).length;

const spendFailures = async (server, address, count) => {
  for (let spent = 0; spent < count; spent += 1) {
    await countFailure(server.app.db, [addressLimit(address)], Date.now());
  }
};

test('guesses sent at once get ten verdicts, and the account rests for the window', async (t) => {
  const clock = createClock();
  const server = await serverFor(t, { now: clock.now });
  const [client, colleague] = [await signUp(server), await signUp(server)];
  const guess = () => signIn(server, { ...client, password: 'wrong' }).catch(({ code }) => code);
  const codes = await Promise.all(times(attemptsPerSecret + 5, guess));
  assert.equal(countOf(codes, 'wrong_credentials'), attemptsPerSecret);

  const reply = await createClient(server).request('POST', '/auth/signin', {
    email: client.email,
    password: PASSWORD,
  });
  assert.deepEqual(refusalOf(reply), [429, 'too_many_attempts']);
  assert.equal(reply.headers.get('retry-after'), '900');
  await signIn(server, colleague);
  clock.advance(WINDOW_MS);
  await signIn(server, client);
});

/** A server behind a proxy, and an account that has signed up from `HOME` with its `deviceKey`. */
const accountBehindProxy = async (t) => {
  const server = await serverFor(t, { trustProxy: ['127.0.0.1'] });
  const [email, deviceKey] = ['ana@example.com', randomUUID()];
  const send = (path, address, fields) =>
    createClient(server).request(
      'POST',
      path,
      { email, password: PASSWORD, ...fields },
      { 'x-forwarded-for': address },
    );
  const { body } = await send('/auth/signup', HOME, { displayName: 'Ana', deviceKey });
  const signInFrom = async (address, fields) =>
    (await send('/auth/signin', address, fields)).status;
  const guessFrom = (addressOf, fields) =>
    Promise.all(
      times(attemptsPerSecret + 1, (_, index) =>
        signInFrom(addressOf(index), { password: 'wrong', ...fields?.() }),
      ),
    );
  return {
    server,
    client: createClient(server, { email, ...body }),
    deviceKey,
    send,
    signInFrom,
    guessFrom,
  };
};

test("strangers share ten guesses, which cost the user's network and device nothing", async (t) => {
  const { deviceKey, signInFrom, guessFrom } = await accountBehindProxy(t);
  const statuses = await guessFrom(
    (index) => `198.51.100.${index}`,
    () => ({ deviceKey: randomUUID() }),
  );
  assert.equal(countOf(statuses, 401), attemptsPerSecret);
  assert.equal(await signInFrom(ELSEWHERE), 429);
  assert.equal(await signInFrom('2001:db8:0:1::2'), 200);
  assert.equal(await signInFrom(ELSEWHERE, { deviceKey }), 200);

  await guessFrom(
    () => HOME,
    () => ({ deviceKey }),
  );
  assert.equal(await signInFrom(HOME, { deviceKey }), 429);
});

test("a stranger on the user's own network keeps them from nothing", async (t) => {
  const { server, client, deviceKey, send, signInFrom, guessFrom } = await accountBehindProxy(t);
  const { owner, workspaceId } = await createTeam(server, { roles: [] });
  const code = await issueResetCode(server.app.db, client.email, Date.now());
  const reset = async (fields) =>
    (await send('/auth/reset', HOME, { newPassword: PASSWORD, ...fields })).status;
  await guessFrom(() => HOME);
  await Promise.all(times(attemptsPerSecret, () => reset({ code: 'WRONG' })));
  for (const address of [HOME, '127.0.0.1'])
    await spendFailures(server, address, attemptsPerAddress);

  assert.deepEqual([await signInFrom(HOME), await signInFrom(HOME, { deviceKey })], [429, 200]);
  const invitation = await invite(owner, client.email, 'cleaner');
  assert.equal(await client.attempt('member.accept', invitation, { workspaceId }), 'applied');
  assert.deepEqual([await reset({ code }), await reset({ code, deviceKey })], [429, 200]);
});

test('each token has ten guesses of its own at the password', async (t) => {
  const { server, client, guessFrom } = await accountBehindProxy(t);
  const stolen = await signIn(server, client);
  const change = async (device, password) =>
    (await device.request('POST', '/auth/password', { password, newPassword: PASSWORD })).status;
  await guessFrom(() => ELSEWHERE);
  await spendFailures(server, '127.0.0.1', attemptsPerAddress);
  await Promise.all(times(attemptsPerSecret, () => change(stolen, 'wrong')));
  assert.deepEqual([await change(stolen, PASSWORD), await change(client, PASSWORD)], [429, 200]);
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
  await spendFailures(server, address, attemptsPerAddress - 1);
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
