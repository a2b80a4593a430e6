import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '#core';
import { turns } from '../../turns.js';
import { purgeExpired } from '../../upkeep/purge.js';
import {
  addPhoto,
  approvedTurnover,
  createChecklist,
  createClock,
  createTeam,
  dumpDatabase,
  listFiles,
  readWorkspace,
  scheduleTurnover,
  serverFor,
  startWaiting,
  submittedTurnover,
} from '../../../tests/support/index.js';

const idsOf = (rows) => rows.map((row) => row.id).sort();

const setUp = async (t) => {
  const clock = createClock();
  const server = await serverFor(t, { now: clock.now });
  const team = await createTeam(server);
  const passDays = (days) => {
    clock.advance(days * DAY_MS);
    return purgeExpired(server.app);
  };
  return { server, clock, team, ...team, passDays, checklist: await createChecklist(team.owner) };
};

test('a purged property keeps its approved turnovers and their photos, and no more', async (t) => {
  const { server, team, owner, cleaner, checklist, passDays } = await setUp(t);
  const { propertyId } = checklist;
  const sealed = await approvedTurnover(team, checklist);
  const unsealed = await submittedTurnover(team, checklist);
  const issue = { id: randomUUID(), propertyId, turnoverId: sealed.id, title: 'Chip' };
  await owner.perform('issue.save', issue);
  await addPhoto(owner, { issueId: issue.id });
  await addPhoto(owner, { itemId: checklist.items[0].id });
  await owner.download(unsealed.photos[0].id, 'thumb');
  await owner.perform('photo.copyAsReference', { id: randomUUID(), photoId: sealed.photos[0].id });
  await owner.perform('turnover.cancel', { id: unsealed.id });
  await owner.perform('property.delete', { id: propertyId });
  await cleaner.sync();
  const during = await owner.sync();

  await passDays(29);
  assert.deepEqual(await owner.sync(), during);
  await passDays(1);

  const kept = [...sealed.photos, ...checklist.items.map((item) => item.reference)];
  for (const client of [owner, cleaner]) {
    const rows = await client.sync();
    assert.deepEqual(idsOf(rows.turnovers), [sealed.id]);
    assert.deepEqual(idsOf(rows.photos), idsOf(kept));
    assert.deepEqual([rows.rooms, rows.items, rows.issues], [[], [], []]);
    assert.ok(rows.notifications.every(({ targetId }) => targetId === sealed.id));
    assert.ok(rows.properties[0].purgedAt);
  }
  assert.deepEqual(await listFiles(server, 'photos'), kept.map((each) => each.storagePath).sort());
  assert.deepEqual(await listFiles(server, 'previews'), []);
  assert.equal((await owner.request('GET', `/turnovers/${sealed.id}/verify`)).body.intact, true);
  assert.equal(await owner.attempt('property.restore', { id: propertyId }), 'property_purged');
});

test('purges that are cut off after any slice cannot be undone, and end at a later run', async (t) => {
  const { server, team, owner, checklist, workspaceId, passDays } = await setUp(t);
  await approvedTurnover(team, checklist);
  await owner.perform('workspace.delete', { name: 'seaside stays' });
  const other = await createTeam(server);
  const house = await createChecklist(other.owner);
  await scheduleTurnover(other, house);
  await other.owner.perform('property.delete', { id: house.propertyId });

  const { longWork } = turns;
  let slices = 0;
  t.mock.method(turns, 'longWork', (...turn) =>
    slices++ % 2 ? Promise.reject(new Error('Killed')) : longWork(...turn),
  );
  const isCutOff = (days) =>
    passDays(days).then(
      () => false,
      ({ message }) => message === 'Killed',
    );
  for (let days = 30; await isCutOff(days); days = 0) {
    assert.deepEqual(Object.values(await owner.sync()).flat(), []);
    assert.notEqual(
      await other.owner.attempt('property.restore', { id: house.propertyId }),
      'applied',
    );
    await other.owner.sync();
  }
  assert.ok(slices > 20);
  const { counters, ...tables } = await dumpDatabase(server);
  for (const id of [workspaceId, house.propertyId]) {
    assert.ok(!JSON.stringify([tables, await other.owner.sync()]).includes(id));
  }
  assert.deepEqual(await listFiles(server, 'photos'), []);
});

test('a deleted property takes offline work, and a restored one is never purged', async (t) => {
  const { team, owner, cleaner, checklist, passDays } = await setUp(t);
  const turnover = await scheduleTurnover(team, checklist);
  await owner.perform('property.delete', { id: checklist.propertyId });
  await passDays(29);
  await addPhoto(cleaner, { turnoverItemId: turnover.items[0].id });
  await owner.perform('property.restore', { id: checklist.propertyId });
  const rows = await owner.sync();
  await passDays(31);
  assert.deepEqual(await owner.sync(), rows);
});

test('an erased workspace leaves no row or file, and its devices are told', async (t) => {
  const { server, team, owner, cleaner, workspaceId, checklist, passDays } = await setUp(t);
  await approvedTurnover(team, checklist);
  const neighbours = await createTeam(server);
  await approvedTurnover(neighbours, await createChecklist(neighbours.owner));
  const untouched = await readWorkspace(server, neighbours.workspaceId);
  await owner.perform('workspace.delete', { name: 'seaside stays' });

  const { reply } = await startWaiting(cleaner);
  await passDays(30);
  assert.deepEqual((await reply).body.resetWorkspaces, [workspaceId]);
  assert.deepEqual(Object.values(await cleaner.sync()).flat(), []);
  const { counters, ...tables } = await dumpDatabase(server);
  assert.ok(!JSON.stringify(tables).includes(workspaceId));
  assert.deepEqual(
    await listFiles(server, 'photos'),
    untouched.photos.map((photo) => photo.storagePath).sort(),
  );
  assert.deepEqual(await readWorkspace(server, neighbours.workspaceId), untouched);
});
