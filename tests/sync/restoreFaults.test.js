import assert from 'node:assert/strict';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { MINUTE_MS, SECOND_MS } from '#core';
import { trimCache } from '../../mobile/src/sync/photos/cache.js';
import { finishRestore } from '../../server/auth/afterRestore.js';
import { markRestored } from '../../server/db/restoreMark.js';
import { drawPhoto, invite, serverFor, signUp } from '../support/index.js';
import { cleanerAtWork, goOffline, goOnline, onPath, startWorld } from './support/world.js';

const signInAgain = async ({ clock }, phone, { email, password }) => {
  await clock.finish(phone.until(({ account }) => account.status === 'signedOut'));
  await clock.finish(phone.actions.signIn({ email, password }));
};

/** Resolves to a function that takes the world's server back to this moment. */
const backUp = async (t, { server, clock, network }) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'restored-'));
  await cp(server.dataDir, dataDir, { recursive: true });
  await sql`vacuum into ${join(dataDir, 'database.sqlite')}`.execute(server.app.db);
  return async () => {
    const { app } = await serverFor(t, { dataDir, now: clock.now });
    t.after(() => rm(dataDir, { recursive: true, force: true }));
    await markRestored(app.db);
    await finishRestore(app);
    network.attach(app);
  };
};

const planOn = async (world, host, cleanerId) => {
  const [id, { propertyId }] = [host.actions.newId(), world.checklist];
  const dueAt = world.team.owner.time();
  await host.actions.perform('turnover.create', { id, propertyId, cleanerId, dueAt });
  await world.pass(SECOND_MS);
  return { id, items: await host.find('turnoverItems', { turnoverId: id }) };
};

test('the server is restored from an older backup: devices send what they hold', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const { owner } = world.team;
  const host = await world.phoneOf(owner);
  const restore = await backUp(t, world);

  const turnover = await planOn(world, host, cleaner.memberId);
  const photos = await world.runTurnover(phone, turnover);
  await world.assertInSync(phone, cleaner);

  // The cleaner resends first, while the turnover itself is still only on the host's phone.
  goOffline(host);
  await restore();
  await signInAgain(world, phone, cleaner);
  await world.pass(MINUTE_MS);
  assert.equal((await phone.outbox()).notSent[0].lastError, 'not_found');
  goOnline(host);
  await signInAgain(world, host, owner);
  await world.pass(MINUTE_MS);

  assert.deepEqual(await phone.outbox(), { waiting: [], notSent: [] });
  await world.assertArrived(photos);
  assert.equal((await world.serverRow('photos', photos[0].id)).resentAfterRestore, true);
  assert.equal((await host.get('turnovers', turnover.id)).state, 'submitted');
});

test('a download that lands after a restore is the last copy, and is not evicted', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const { vault, library } = phone.engine.session();
  const restore = await backUp(t, world);
  const [photo] = await world.runTurnover(phone);
  await world.assertInSync(phone, cleaner);
  await trimCache(vault, 0);

  const slowDownload = onPath('/photos/', { replyDelayMs: 10 * SECOND_MS });
  const noPush = onPath('/sync/push', { reset: true });
  phone.transport.fault = (request) => slowDownload(request) ?? noPush(request);
  const shown = library.uriOf(photo.id, 'full');
  await world.pass(SECOND_MS);
  await restore();
  await signInAgain(world, phone, cleaner);
  await world.finish(shown);
  await trimCache(vault, 0);

  goOnline(phone);
  await world.pass(MINUTE_MS);
  await world.assertArrived([photo]);
});

test('work that was never sent outlasts a restore', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const restore = await backUp(t, world);
  goOffline(phone);
  const photos = await world.runTurnover(phone);
  await restore();
  goOnline(phone);
  await signInAgain(world, phone, cleaner);
  await world.pass(MINUTE_MS);
  assert.deepEqual(await phone.outbox(), { waiting: [], notSent: [] });
  await world.assertArrived(photos);
});

test('photos that the backup holds do not make a slow link pass for a fast one', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  await world.photograph(phone);
  await world.assertInSync(phone, cleaner);
  const restore = await backUp(t, world);
  const bytes = await drawPhoto('many', 16);
  for (let shot = 0; shot < 20; shot += 1) await phone.shoot(world.turnover.items[0].id, bytes);
  await world.assertInSync(phone, cleaner);

  world.network.latency = () => 3 * SECOND_MS;
  phone.transport.sent.length = 0;
  await restore();
  await signInAgain(world, phone, cleaner);
  await world.pass(5 * MINUTE_MS);
  const starts = phone.transport.sent.filter(({ url }) => url === '/photos').map(({ at }) => at);
  assert.equal(starts.length, 20);
  assert.equal(new Set(starts).size, 20);
});

test('a cleaner who joined after the backup accepts a new code, and their work follows', async (t) => {
  const world = await startWorld(t);
  const { owner } = world.team;
  const newcomer = await signUp(world.server);
  const { id: cleanerId } = await invite(owner, newcomer.email, 'cleaner');
  const [host, phone] = [await world.phoneOf(owner), await world.phoneOf(newcomer)];
  const accept = async () => {
    const member = await host.get('members', cleanerId);
    await world.finish(phone.actions.acceptInvite({ member, code: member.inviteCode }));
    await world.pass(MINUTE_MS);
  };
  const restore = await backUp(t, world);
  await accept();
  const photos = await world.runTurnover(phone, await planOn(world, host, cleanerId));
  await world.assertInSync(phone, newcomer);

  await restore();
  await signInAgain(world, host, owner);
  await signInAgain(world, phone, newcomer);
  await world.pass(MINUTE_MS);
  assert.equal(phone.account().invites[0].member.inviteRenewedFor, 'restore');
  await accept();
  for (const device of [host, phone])
    assert.deepEqual(await device.outbox(), { waiting: [], notSent: [] });
  await world.assertArrived(photos);
});
