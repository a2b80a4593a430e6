import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '#core';
import { readDepartures } from '../../mobile/src/sync/departures.js';
import { invite } from '../support/index.js';
import { cleanerAtWork, goOffline, goOnline } from './support/world.js';

const notesOn = async (phone) =>
  (await phone.read(readDepartures)).map(({ name, reason }) => [name, reason]);

test('a removal leaves a note that outlasts the launch, until the user is back', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  const { owner, workspaceId } = world.team;
  await owner.perform('member.remove', { id: cleaner.memberId });
  await world.pass(MINUTE_MS);
  phone.kill();
  await phone.launch();
  assert.deepEqual(await notesOn(phone), [['Seaside Stays', 'removed']]);

  const { id, code } = await invite(owner, cleaner.email, 'cleaner');
  await world.finish(phone.actions.acceptInvite({ member: { id, workspaceId }, code }));
  assert.deepEqual(await notesOn(phone), []);
});

test('a workspace that is dropped and sent again, a row at a time, never shows one', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t, { pageSizes: { first: 100, later: 1 } });
  await world.server.app.db
    .updateTable('counters')
    .set((row) => ({ purgeSeq: row('seq', '+', 1) }))
    .execute();
  const seen = [];
  phone.engine.session().vault.db.onCommit(() => seen.push(notesOn(phone)));
  await world.team.owner.perform('workspace.save', { name: 'Renamed' });
  await world.assertInSync(phone, cleaner);
  assert.ok(seen.length > 5);
  assert.deepEqual((await Promise.all(seen)).flat(), []);
});

test('leaving with no signal sends the work that came before, and needs no note', async (t) => {
  const { world, phone, cleaner } = await cleanerAtWork(t);
  goOffline(phone);
  const photos = await world.runTurnover(phone);
  await phone.actions.perform('member.leave', { id: cleaner.memberId });
  await world.pass(0);
  assert.deepEqual(phone.account().memberships, []);

  goOnline(phone);
  await world.assertInSync(phone, cleaner);
  await world.assertArrived(photos);
  assert.equal((await world.serverRow('members', cleaner.memberId)).state, 'removed');
  assert.deepEqual(await notesOn(phone), []);
});
