import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { LIMITS, newRow } from '#core';
import {
  addPhoto,
  createChecklist,
  createTeam,
  invite,
  preparePhoto,
  runTurnover,
  scheduleTurnover,
  startTestServer,
  times,
} from '../../../tests/support/index.js';
import { insertMany, insertRows, readRows } from '../../db/rows.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const setUp = async () => {
  const team = await createTeam(server);
  const { workspaceId } = team;
  const checklist = await createChecklist(team.owner, { references: false });
  const turnover = await scheduleTurnover(team, checklist);
  // With no number, these rows are in no pull.
  const pile = (table, count, values) =>
    insertRows(
      server.app.db,
      table,
      times(count, () => newRow(table, { id: randomUUID(), workspaceId, seq: 0, ...values })),
    );
  return { ...team, ...checklist, team, checklist, turnover, turnoverId: turnover.id, pile };
};

/** One push of two new rows, of which only the first fits. Resolves to that one's id. */
const assertOneFits = async (client, op, payload, code) => {
  const ids = times(2, () => randomUUID());
  const { results } = await client.push(ids.map((id) => client.op(op, { ...payload, id })));
  assert.deepEqual(
    results.map(({ error }) => error?.code),
    [undefined, code],
  );
  return ids[0];
};

const newAddress = () => `${randomUUID()}@example.com`;

test('an account makes or joins only so many workspaces', async () => {
  const [{ cleaner, pile }, other] = [await setUp(), await createTeam(server, { roles: [] })];
  const elsewhere = { workspaceId: randomUUID(), userId: cleaner.user.id, state: 'active' };
  await pile('members', LIMITS.workspacesPerAccount - 2, elsewhere);
  const create = (id) =>
    cleaner.attempt('workspace.create', { id, name: 'More', memberId: id }, { workspaceId: id });
  const refusedId = randomUUID();
  assert.equal(await create(randomUUID()), 'applied');
  assert.equal(await create(refusedId), 'too_many_workspaces');
  assert.deepEqual(await readRows(server.app.db, 'workspaces', 'id', [refusedId]), []);

  const invitation = await invite(other.owner, cleaner.email, 'cleaner');
  const accept = () =>
    cleaner.attempt('member.accept', invitation, { workspaceId: other.workspaceId });
  assert.equal(await accept(), 'too_many_workspaces');
  await cleaner.perform('member.leave', { id: cleaner.memberId });
  assert.equal(await accept(), 'applied');
});

test("a team's invites, members and former members are limited", async () => {
  const [{ owner, workspaceId, pile }, other] = [
    await setUp(),
    await createTeam(server, { roles: [] }),
  ];
  const inviteOne = () =>
    owner.attempt('member.invite', { id: randomUUID(), email: newAddress(), role: 'cleaner' });
  await pile('members', LIMITS.pendingInvites - 1, { state: 'invited' });
  const invitation = await invite(owner, other.owner.email, 'cleaner');
  assert.equal(await inviteOne(), 'too_many_invites');

  await pile('members', LIMITS.members - 2, { state: 'active', role: 'cleaner' });
  assert.equal(
    await other.owner.attempt('member.accept', invitation, { workspaceId }),
    'team_full',
  );

  await owner.perform('member.remove', { id: invitation.id });
  await pile('members', LIMITS.membersEver - LIMITS.members - LIMITS.pendingInvites, {
    state: 'removed',
  });
  assert.equal(await inviteOne(), 'team_full');
});

test('properties, rooms, items and turnovers are limited, and room made in a push counts', async () => {
  const { owner, cleaner, propertyId, rooms, pile } = await setUp();
  await pile('properties', LIMITS.properties - 2);
  await assertOneFits(
    owner,
    'property.save',
    { name: 'Loft', timezone: 'UTC' },
    'too_many_properties',
  );

  const room = { propertyId, name: 'Hall' };
  await pile('rooms', LIMITS.checklistRooms - 3, room);
  const id = await assertOneFits(owner, 'room.save', room, 'too_many_rooms');
  await owner.performAll([
    ['room.delete', { id }],
    ['room.save', { ...room, id: randomUUID() }],
  ]);

  await pile('items', LIMITS.checklistRowsEver - 3, { propertyId, archived: true });
  await assertOneFits(owner, 'item.save', { roomId: rooms[0].id, title: 'Mat' }, 'property_full');

  const plan = { propertyId, cleanerId: cleaner.memberId, dueAt: owner.time() };
  await pile('turnovers', LIMITS.plannedTurnovers - 2, plan);
  const last = await assertOneFits(owner, 'turnover.create', plan, 'too_many_planned');
  await owner.perform('turnover.cancel', { id: last });
  await pile('turnovers', LIMITS.turnoversEver - LIMITS.plannedTurnovers, {
    propertyId,
    state: 'approved',
  });
  assert.equal(
    await owner.attempt('turnover.create', { ...plan, id: randomUUID() }),
    'property_full',
  );
});

test('a flood of photos leaves room for other items and other people', async () => {
  const { owner, cleaner, propertyId, items, turnover, turnoverId, pile } = await setUp();
  const issueId = randomUUID();
  await owner.perform('issue.save', { id: issueId, propertyId, title: 'Chip' });
  const fillWithPhotos = async (client, target, count, piled = target) => {
    await pile('photos', count - 1, { takenBy: client.memberId, ...piled });
    const { payload } = await preparePhoto(client, target);
    await assertOneFits(client, 'photo.add', payload, 'photos_full');
  };
  const [towels, sink] = turnover.items.map(({ id }) => ({ turnoverItemId: id }));
  const share = LIMITS.photosPerSubject / 2;
  await fillWithPhotos(owner, { itemId: items[0].id }, share);
  await fillWithPhotos(owner, { issueId }, share);
  await fillWithPhotos(cleaner, towels, share, { turnoverId, ...towels });
  await fillWithPhotos(cleaner, sink, LIMITS.turnoverPhotos / 2 - share, { turnoverId });

  await owner.perform('turnover.reassign', { id: turnoverId, cleanerId: owner.memberId });
  assert.ok((await addPhoto(owner, towels)).uploadedAt);
});

test("one person's issues and notes leave room for another's", async () => {
  const { owner, cleaner, propertyId, turnover, turnoverId, pile } = await setUp();
  const issue = { propertyId, turnoverId, title: 'Chip' };
  const own = { ...issue, createdBy: cleaner.memberId };
  await pile('issues', LIMITS.turnoverIssues / 2 - 2, own);
  const note = '🛁'.repeat(LIMITS.turnoverNoteCharacters / 2 - 1);
  await pile('issues', 1, { ...own, note });
  const id = await assertOneFits(cleaner, 'issue.save', issue, 'too_many_issues');
  await cleaner.perform('issue.save', { id, note: '🛁' });
  assert.equal(await cleaner.attempt('issue.save', { id, note: 'No' }), 'notes_full');

  const elsewhere = { turnoverId: null };
  await pile('issues', (LIMITS.propertyIssues - LIMITS.turnoverIssues) / 2 - 1, {
    ...own,
    ...elsewhere,
  });
  await assertOneFits(cleaner, 'issue.save', { ...issue, ...elsewhere }, 'too_many_issues');
  await owner.perform('issue.save', { ...issue, id: randomUUID(), note: 'Still fits' });

  await pile('events', 1, { turnoverId, actorId: cleaner.memberId, note });
  await cleaner.perform('turnover.open', { id: turnoverId, round: 1 });
  const annotation = { id: turnover.items[0].id, note: 'No' };
  assert.equal(await cleaner.attempt('turnoverItem.annotate', annotation), 'notes_full');
});

test('what is past a limit can still be edited, photographed, finished and sealed', async () => {
  const { owner, cleaner, propertyId, rooms, turnover, turnoverId: id, pile } = await setUp();
  await pile('rooms', LIMITS.checklistRooms, { propertyId });
  await owner.perform('room.save', { id: rooms[0].id, name: 'Renamed' });

  await pile('events', LIMITS.turnoverEvents, {
    turnoverId: id,
    actorId: cleaner.memberId,
    type: 'done',
  });
  const reassignment = { id, cleanerId: owner.memberId };
  assert.equal(await owner.attempt('turnover.reassign', reassignment), 'timeline_full');
  await runTurnover(cleaner, turnover);
  await owner.perform('turnover.approve', { id, round: 1 });
  assert.equal((await owner.request('GET', `/turnovers/${id}/verify`)).body.intact, true);
});

test('only the oldest refusals are forgotten, and never an op that was applied', async () => {
  const { owner } = await createTeam(server, { roles: [] });
  const { db } = server.app;
  const userId = owner.user.id;
  const refuseOne = async () =>
    (await owner.push([owner.op('room.delete', { id: userId })])).results[0].id;
  const oldest = await refuseOne();
  const others = times(LIMITS.storedRefusals - 1, (index) => ({
    userId,
    opId: randomUUID(),
    error: '{}',
    refusalNumber: index + 2,
  }));
  await insertMany(db, 'opResults', others);
  const newest = await refuseOne();

  const kept = await db.selectFrom('opResults').selectAll().where('userId', '=', userId).execute();
  const refused = kept.filter(({ error }) => error).map(({ opId }) => opId);
  assert.deepEqual(
    [refused.length, kept.length],
    [LIMITS.storedRefusals, LIMITS.storedRefusals + 1],
  );
  assert.deepEqual([refused.includes(oldest), refused.includes(newest)], [false, true]);
});
