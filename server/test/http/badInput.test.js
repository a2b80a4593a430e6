import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS, OPS, replies } from '#core';
import {
  createChecklist,
  createTeam,
  invite,
  PASSWORD,
  refusalOf,
  serverFor,
  signIn,
  signUp,
  submittedTurnover,
  times,
} from '../../../tests/support/index.js';

const JSON_TYPE = { 'content-type': 'application/json' };

test('each malformed request and passed limit is refused by name', async (t) => {
  const { owner } = await createTeam(await serverFor(t), { roles: [] });
  const sentAt = owner.time();
  const push = (...rest) => ['POST', '/sync/push', ...rest];
  const account = { email: 'new@example.com', password: PASSWORD, displayName: 'New' };
  const signUpWith = (changes) => ['POST', '/auth/signup', { ...account, ...changes }];
  const cases = [
    [400, 'malformed_request', push('{"ops": [', JSON_TYPE)],
    [400, 'malformed_request', push(Buffer.from('{"ops": "é"}', 'latin1'), JSON_TYPE)],
    [400, 'malformed_request', push('<ops/>', { 'content-type': 'text/xml' })],
    [400, 'malformed_request', ['GET', '/photos/%E0%A4%A']],
    [400, 'invalid_input', push()],
    [400, 'invalid_input', push('null', JSON_TYPE)],
    [400, 'invalid_input', push({ sentAt, ops: 'many' })],
    [400, 'invalid_input', push({ sentAt: 5, ops: [] })],
    [400, 'invalid_input', ['GET', '/sync/pull?wait=soon']],
    [400, 'invalid_input', ['GET', '/sync/pull?since=a&since=b']],
    [400, 'invalid_input', ['GET', '/photos/..%2F..%2Fdatabase.sqlite']],
    [400, 'invalid_input', ['GET', `/photos/${randomUUID()}?size=huge`]],
    [400, 'invalid_input', signUpWith({ email: `${'a'.repeat(5000)}@example.com` })],
    [400, 'invalid_input', signUpWith({ password: 'short' })],
    [400, 'invalid_input', signUpWith({ password: PASSWORD + ' '.repeat(1_000_000) })],
    [400, 'invalid_input', signUpWith({ displayName: '\u0000' })],
    [401, 'unauthorized', ['GET', '/sync/pull', undefined, { authorization: 'Bearer nope' }]],
    [404, 'not_found', ['GET', '/sync/nothing']],
    [404, 'not_found', ['DELETE', `/photos/${randomUUID()}`]],
    [413, 'too_many_ops', push({ sentAt, ops: Array(LIMITS.pushOps + 1).fill({}) })],
    [413, 'too_many_ops', push({ sentAt, ops: [Array(LIMITS.jsonValues).fill(0)] })],
    [413, 'request_too_large', signUpWith({ more: Array(LIMITS.jsonValues).fill(0) })],
    [413, 'request_too_large', ['POST', '/auth/signin', '['.repeat(1_000_000), JSON_TYPE]],
    [413, 'request_too_large', push({ sentAt, ops: ['x'.repeat(LIMITS.pushBytes)] })],
  ];
  for (const [status, code, request] of cases) {
    const reply = await owner.request(...request);
    assert.deepEqual(refusalOf(reply), [status, code], request.join(' ').slice(0, 80));
    replies.refusal.parse(reply.body);
  }
  const { results } = await owner.push(Array(LIMITS.pushOps).fill({}));
  assert.equal(results.length, LIMITS.pushOps);
});

test('commas, brackets and padding within a text are no values', async (t) => {
  const { owner } = await createTeam(await serverFor(t), { roles: [] });
  const { propertyId } = await createChecklist(owner, { references: false });
  const note = '\\",[{'.repeat(LIMITS.noteMax / 5);
  const issue = { propertyId, title: `${' '.repeat(10_000)}Padded`, note };
  await owner.performAll(times(100, () => ['issue.save', { id: randomUUID(), ...issue }]));
  const [saved] = (await owner.sync()).issues;
  assert.deepEqual([saved.title, saved.note], ['Padded', note]);
});

test('a refused request names the first wrong field and its problem', async (t) => {
  const client = await signUp(await serverFor(t));
  const messageFor = async (body) =>
    (await client.request('POST', '/auth/signup', body)).body.error.message;
  assert.equal(await messageFor({ email: 'a@example.com' }), 'password: Use 8 to 200 characters.');
  assert.match(await messageFor([]), /^input: .*expected object/);
});

test('no mix of real ids and odd values fails a push', async (t) => {
  const team = await createTeam(await serverFor(t));
  const { owner } = team;
  await submittedTurnover({ ...team, cleaner: owner }, await createChecklist(owner));
  const rows = Object.values(await owner.sync()).flat();
  const odd = fc.oneof(
    fc.constantFrom(null, true, -1, 2 ** 31, 2 ** 53 - 1, 0.5, [], {}, '\u0000', '\ud800abc'),
    fc.constantFrom('0000-01-01T00:00:00+23:00', '9999-12-31T23:59:59-23:00'),
    fc.string({ unit: 'binary' }),
  );
  const usual = (field) => {
    if (/id$/i.test(field))
      return fc.oneof(fc.uuid(), fc.constantFrom(...rows.map(({ id }) => id)));
    return fc.constantFrom(undefined, ...new Set(rows.map((row) => row[field])), 'flagged', 1);
  };
  const anyOp = Object.entries(OPS).map(([op, { payload }]) => {
    const fields = Object.keys(payload.shape).map((field) => [
      field,
      fc.oneof({ arbitrary: usual(field), weight: 6 }, { arbitrary: odd, weight: 1 }),
    ]);
    const sent = fc.record(Object.fromEntries(fields), { requiredKeys: [] });
    return sent.map((each) => owner.op(op, each));
  });
  const ops = fc.sample(fc.oneof(...anyOp), { seed: 1, numRuns: 8 * LIMITS.pushOps });
  while (ops.length > 0) {
    const { results } = await owner.push(ops.splice(0, LIMITS.pushOps));
    assert.equal(results.length, LIMITS.pushOps);
  }
  assert.equal((await owner.sync()).workspaces.length, 1);
});

test('logs hold no password, token, address or code', async (t) => {
  let log = '';
  const server = await serverFor(t, { logger: { stream: { write: (line) => (log += line) } } });
  const { owner } = await createTeam(server, { roles: [] });
  const { code } = await invite(owner, 'guest@example.com', 'cleaner');
  await owner.request('GET', `/invite?code=${code}&email=guest@example.com`);
  await owner.request('GET', `/invite%?code=${code}`);
  await owner.request('POST', '/auth/signin', `{"password": ${PASSWORD}}`, JSON_TYPE);
  const reset = { email: owner.email, code: 'RESETCODE234', newPassword: PASSWORD };
  await owner.request('POST', '/auth/reset', reset);
  await server.app.db.schema.dropTable('tokens').execute();
  await assert.rejects(signIn(server, owner), { code: 'server_error' });
  await assert.rejects(signUp(server), { code: 'server_error' });

  assert.match(log, /"path":"\/invite".*request failed/s);
  for (const secret of [
    code,
    reset.code,
    owner.token,
    PASSWORD.slice(0, 7),
    '@example.com',
    '$argon2',
  ]) {
    assert.ok(!log.includes(secret), secret);
  }
});
