import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#core';
import { readMeta } from '../../mobile/src/sync/database/meta.js';
import { listFiles } from '../support/index.js';
import { htmlPage } from './support/network.js';
import { cleanerAtWork, goOffline, goOnline, onPath } from './support/world.js';

const refusal = (status, code) => ({ status, headers: {}, data: { error: { code, message: '' } } });
const sentTo = (phone, path) => phone.transport.sent.filter(({ url }) => url === path);
const states = (entries) => [...new Set(entries.map(({ state }) => state))];
const secondsBetween = (requests) =>
  requests.slice(1).map(({ at }, index) => Math.round((at - requests[index].at) / SECOND_MS));

const BACKOFFS = [2, 4, 8, 16, 32, 64, 128, 256];

test('a turnover run offline arrives whole on reconnect, and the host hears once', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const host = await world.phoneOf(world.team.owner);
  goOffline(phone);
  const photos = await world.runTurnover(phone);
  await world.pass(2 * HOUR_MS);
  assert.deepEqual([phone.status().online, phone.status().pendingPhotos], [false, 2]);
  const { waiting } = await phone.outbox();
  assert.deepEqual(
    waiting.map(({ op, attempts }) => [op, attempts]),
    ['turnover.open', 'photo.add', 'photo.add', 'turnover.submit'].map((op) => [op, 0]),
  );

  goOnline(phone);
  await world.assertInSync(phone, cleaner, SECOND_MS);
  await world.assertArrived(photos);
  assert.deepEqual(
    host.alerts.map(({ notification }) => [notification.type, notification.targetId]),
    [['turnover_submitted', world.turnover.id]],
  );
});

test('retries wait 2 s, doubling, and the work shows as failed after the eighth', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  world.network.latency = () => 0;
  phone.transport.fault = onPath('/sync/push', { answer: refusal(500, 'server_error') });
  await phone.actions.perform('turnover.open', { id: world.turnover.id, round: 1 });
  await world.pass(HOUR_MS);

  assert.deepEqual(secondsBetween(sentTo(phone, '/sync/push')), BACKOFFS);
  const [entry] = (await phone.outbox()).waiting;
  assert.deepEqual([entry.state, entry.lastError], ['failed', 'server_error']);
  assert.deepEqual(phone.failedOps, [{ op: 'turnover.open', code: 'server_error', attempts: 9 }]);

  phone.transport.fault = null;
  await phone.actions.retryEntry(entry.id);
  await world.assertInSync(phone, cleaner, SECOND_MS);
});

for (const [name, plan] of [
  ['answers 500 to', { answer: refusal(500, 'server_error') }],
  ['closes the connection on', { reset: true }],
]) {
  test(`the server ${name} every upload: each photo has the same retries`, async (t) => {
    const { world, phone } = await cleanerAtWork(t);
    phone.transport.fault = onPath('/photos', plan);
    const photos = await world.photograph(phone);
    await world.pass(HOUR_MS);
    for (const { id } of photos) {
      const tries = sentTo(phone, '/photos').filter(({ data }) => data.get('id') === id);
      assert.deepEqual(secondsBetween(tries), BACKOFFS);
    }
    assert.deepEqual(states((await phone.outbox()).waiting), ['failed']);
  });
}

for (const [name, alterFile] of [
  ['cut short', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['empty', () => Buffer.alloc(0)],
]) {
  test(`an upload is ${name}: nothing is kept, and the retry succeeds`, async (t) => {
    const { world, phone, cleaner } = await cleanerAtWork(t);
    const stored = await listFiles(world.server, 'photos');
    phone.transport.fault = onPath('/photos', { alterFile }, 2);
    const photos = await world.runTurnover(phone);
    await world.pass(SECOND_MS);
    assert.equal(sentTo(phone, '/photos').length, 2);
    assert.deepEqual(await listFiles(world.server, 'photos'), stored);

    await world.assertInSync(phone, cleaner);
    await world.assertArrived(photos);
  });
}

test('a Wi-Fi login page answers 200: Outbox, cursor and files are unchanged', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  phone.transport.fault = onPath('/photos', { answer: htmlPage(200) });
  const photos = await world.photograph(phone);
  await world.pass(SECOND_MS);
  phone.transport.fault = () => ({ answer: htmlPage(200) });
  await world.pass(30 * SECOND_MS);
  await phone.actions.perform('turnover.submit', { id: world.turnover.id, round: 1 });
  const snapshot = async () => ({
    entries: (await phone.outbox()).waiting.map(({ id }) => id),
    cursor: (await phone.read(readMeta)).cursor,
    files: phone.folder().list(),
    rows: await phone.rows(),
  });
  const before = await snapshot();
  await world.pass(5 * MINUTE_MS);
  assert.deepEqual(await snapshot(), before);
  assert.equal(before.entries.length, 3);
  assert.equal(phone.status().online, false);

  phone.transport.fault = null;
  await world.assertInSync(phone, cleaner);
  await world.assertArrived(photos);
});

test('a reply is lost and retries race: one record, one notification, one uploadedAt', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const faults = [
    onPath('/sync/push', { loseReply: true, repeatAfterMs: 2010 }, 2),
    onPath('/photos', { loseReply: true, repeatAfterMs: 2010 }, 4),
  ];
  phone.transport.fault = (request) => faults[0](request) ?? faults[1](request);
  const photos = await world.runTurnover(phone);
  await world.assertInSync(phone, cleaner);

  const receipts = world.network.log
    .filter(({ request }) => request.url === '/photos')
    .map(({ response }) => JSON.stringify(response.data));
  assert.ok(receipts.length > 2 * photos.length);
  assert.equal(new Set(receipts).size, photos.length);
  const events = await world.onServer('events', 'turnoverId', world.turnover.id);
  const types = events.map(({ type }) => type).sort();
  assert.deepEqual(types, ['created', 'opened', 'photo', 'photo', 'submitted']);
  const heard = await world.onServer('notifications', 'memberId', world.team.owner.memberId);
  assert.equal(heard.length, 1);
});

for (const [name, answer] of [
  ...[401, 404, 408, 413, 429].map((status) => [`a proxy answers ${status}`, htmlPage(status)]),
  ['the server answers 429', refusal(429, 'too_many_attempts')],
  ["the server's disk is full", refusal(507, 'storage_full')],
  ['a reply fails its schema', { status: 200, headers: {}, data: { results: 'fine' } }],
]) {
  test(`${name}: the work is retried`, async (t) => {
    const { world, phone, cleaner } = await cleanerAtWork(t);
    const faults = ['/sync/push', '/photos'].map((path) => onPath(path, { answer }, 3));
    phone.transport.fault = (request) => faults[0](request) ?? faults[1](request);
    const photos = await world.runTurnover(phone);
    await world.assertInSync(phone, cleaner);
    await world.assertArrived(photos);
  });
}

test('hours on Wi-Fi with no internet: uploads resume with no tap', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  phone.transport.fault = () => ({ vanish: true });
  const photos = await world.runTurnover(phone);
  await world.pass(5 * HOUR_MS);
  assert.deepEqual(states((await phone.outbox()).waiting), ['failed']);

  phone.transport.fault = null;
  await world.assertInSync(phone, cleaner, 30 * SECOND_MS);
  await world.assertArrived(photos);
});

test('one failure, then nobody touches the phone: the queue drains', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const paths = ['/sync/push', '/sync/pull', '/photos'];
  const faults = paths.map((path) => onPath(path, { reset: true }, 1));
  phone.transport.fault = (request) => faults.map((fault) => fault(request)).find(Boolean);
  const photos = await world.runTurnover(phone);
  await world.assertInSync(phone, cleaner, 10 * SECOND_MS);
  await world.assertArrived(photos);
});

for (const [name, nudge] of [
  ['foreground', (phone) => phone.setInFront(true)],
  ['Retry', async (phone) => phone.actions.retryEntry((await phone.outbox()).waiting[0].id)],
]) {
  test(`netinfo says offline and is wrong: ${name} still syncs`, async (t) => {
    const { world, phone, cleaner } = await cleanerAtWork(t);
    goOffline(phone);
    const photos = await world.runTurnover(phone);
    await world.pass(HOUR_MS);
    phone.transport.fault = null;
    await nudge(phone);
    await world.assertInSync(phone, cleaner, SECOND_MS);
    await world.assertArrived(photos);
    assert.equal(phone.status().online, true);
  });
}

test('a request that hangs on the old network does not delay the new one', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  phone.transport.fault = onPath('/photos', { vanish: true });
  const photos = await world.runTurnover(phone);
  await world.pass(SECOND_MS);
  goOffline(phone);
  goOnline(phone);
  await world.assertInSync(phone, cleaner, SECOND_MS);
  await world.assertArrived(photos);
});

test('a proxy that takes only small requests gets smaller batches', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  goOffline(phone);
  await world.runTurnover(phone);
  goOnline(phone);
  phone.transport.fault = ({ data }) => data?.ops?.length > 4 && { answer: htmlPage(413) };
  await world.assertInSync(phone, cleaner, 10 * MINUTE_MS);
});

test('a flapping network does not use up the retries', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  phone.transport.fault = onPath('/sync/push', { reset: true });
  await world.runTurnover(phone);
  for (let flap = 0; flap < 8; flap += 1) {
    await world.pass(SECOND_MS / 2);
    phone.setInFront(true);
  }
  await world.pass(SECOND_MS / 2);
  phone.transport.fault = null;
  await world.assertInSync(phone, cleaner);
});

test('ops fail while pulls work: the app says so until they have gone', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  phone.transport.fault = onPath('/sync/push', { answer: htmlPage(502) });
  await phone.actions.perform('turnover.open', { id: world.turnover.id, round: 1 });
  for (const ms of [SECOND_MS, HOUR_MS]) {
    await world.pass(ms);
    assert.deepEqual([phone.status().online, phone.status().sendFailing], [true, true]);
  }
  phone.transport.fault = null;
  phone.setInFront(true);
  await world.assertInSync(phone, cleaner, SECOND_MS);
  assert.equal(phone.status().sendFailing, false);
});

test('the server is back: photos that wait for their turn are not in trouble', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  phone.transport.fault = onPath('/photos', { answer: htmlPage(502) });
  await world.photograph(phone);
  await world.pass(MINUTE_MS);
  phone.transport.fault = onPath('/photos', { delayMs: 10 * SECOND_MS });
  phone.setInFront(true);
  await world.pass(SECOND_MS);
  assert.deepEqual([phone.status().pendingPhotos, phone.status().sendFailing], [2, false]);
});

test('the server fails every pull: the app says so until one works', async (t) => {
  const { world, phone } = await cleanerAtWork(t);
  phone.transport.fault = onPath('/sync/pull', { answer: refusal(500, 'server_error') });
  await world.pass(MINUTE_MS);
  assert.equal(phone.status().pullFailing, true);
  phone.transport.fault = null;
  await world.pass(30 * SECOND_MS);
  assert.equal(phone.status().pullFailing, false);
});
