import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, before, test } from 'node:test';
import { LIMITS } from '#core';
import {
  addMember,
  approvedTurnover,
  createChecklist,
  createTeam,
  drawPhoto,
  startTestServer,
  until,
} from '../../../tests/support/index.js';
import { turns } from '../../turns.js';

let server, team, neighbour;

const withEvidence = async (photoFor) => {
  const made = await createTeam(server);
  const rooms = { Hall: ['Floor', 'Mat', 'Door'] };
  const checklist = await createChecklist(made.owner, { rooms, references: false });
  const { id } = await approvedTurnover(made, checklist, { photoFor });
  return { ...made, path: `/turnovers/${id}` };
};

// The team's ZIP is larger than what the system buffers for a reader.
before(async () => {
  server = await startTestServer();
  const large = Buffer.concat([await drawPhoto(1)], LIMITS.photoBytes);
  [team, neighbour] = [await withEvidence(() => large), await withEvidence()];
});
after(() => server.close());

/** Sends only a request's head and reads nothing. Resolves to the server's end of it. */
const stall = async (t, { token }, path, { method, headers } = {}) => {
  const arrived = once(server.app.server, 'request');
  const options = {
    method,
    agent: false,
    headers: { authorization: `Bearer ${token}`, ...headers },
  };
  const sent = request(server.url + path, options, () => {}).on('error', () => {});
  sent.flushHeaders();
  const [{ socket }] = await arrived;
  t.after(() => until(() => sent.destroy() && socket.destroy().closed));
  return socket;
};

const stallTwice = async (...how) => [await stall(...how), await stall(...how)];

// As if it had been still for long.
const timeOut = (socket) => socket.emit('timeout') && socket.destroyed;

const statusOf = async (client, path) => (await client.request('GET', path)).status;

test('readers who never read hold up nobody else, and give way once their turn is wanted', async (t) => {
  const { owner, path } = team;
  const [first] = await stallTwice(t, owner, `${path}/evidence.zip`);
  assert.equal(await statusOf(neighbour.owner, `${neighbour.path}/evidence.pdf`), 200);
  assert.equal(await statusOf(owner, `${path}/verify`), 200);
  await until(() => first.writableLength > 0);
  assert.equal(timeOut(first), false);

  const third = statusOf(owner, `${path}/evidence.pdf`);
  await until(() => timeOut(first));
  assert.equal(await third, 200);
});

test('whoever is removed while waiting for an export does not get it', async (t) => {
  const { owner, workspaceId, path } = team;
  const cohost = await addMember(owner, 'cohost');
  const [first] = await stallTwice(t, owner, `${path}/evidence.zip`);
  // After a long wait the reply has begun, and can only be cut short.
  const waiting = statusOf(cohost, `${path}/evidence.zip`).catch(() => 'cut short');
  await until(() => turns.exports.isWanted([owner.user.id, workspaceId]));
  await owner.perform('member.remove', { id: cohost.memberId });
  first.destroy();
  assert.ok([404, 'cut short'].includes(await waiting));
});

test('large pushes that hang hold up no small one, and give way to their retry', async (t) => {
  const { owner } = team;
  const headers = { 'content-type': 'application/json', 'content-length': LIMITS.pushBytes };
  const [first] = await stallTwice(t, owner, '/sync/push', { method: 'POST', headers });
  await owner.perform('workspace.save', { name: 'Small' });
  const large = { name: 'Large'.padEnd(100_000) };
  await neighbour.owner.perform('workspace.save', large);

  const retry = owner.attempt('workspace.save', large);
  await until(() => timeOut(first));
  assert.equal(await retry, 'applied');
});

test('a large body gives its turn back however it is refused', async () => {
  const json = { 'content-type': 'application/json' };
  const refusals = [
    [404, '/nowhere', { text: ' '.repeat(100_000) }],
    [400, '/sync/push', '?'.repeat(100_000), json],
    [400, '/sync/push', ' '.repeat(100_000), { 'content-type': 'text/xml' }],
    [413, '/sync/push', { text: ' '.repeat(LIMITS.pushBytes) }],
  ];
  for (const [status, ...sent] of [...refusals, ...refusals, ...refusals]) {
    assert.equal((await team.owner.request('POST', ...sent)).status, status);
  }
});
