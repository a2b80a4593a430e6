import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { LIMITS, replies } from '#core';
import {
  createReplica,
  createTeam,
  createWorkspace,
  invite,
  PASSWORD,
  refusalOf,
  signUp,
  startTestServer,
  times,
} from '../../../tests/support/index.js';
import { turns } from '../../turns.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const memberSeenBy = async (client, id) =>
  (await client.sync()).members.find((member) => member.id === id);

/** A team, and an `invitee` with their `invitation` to it. */
const teamWithInvitee = async (roles = []) => {
  const team = await createTeam(server, { roles });
  const invitee = Object.assign(await signUp(server), { workspaceId: team.workspaceId });
  return { ...team, invitee, invitation: await invite(team.owner, invitee.email, 'cohost') };
};

const WAYS_OUT = {
  'is removed': (owner, { memberId: id }) => owner.perform('member.remove', { id }),
  'is made an inspector': (owner, { memberId: id }) =>
    owner.perform('member.setRole', { id, role: 'inspector' }),
  leaves: (_, client) => client.perform('member.leave', { id: client.memberId }),
  'deletes their account': (_, client) =>
    client.request('DELETE', '/account', { password: PASSWORD }),
};

for (const [way, go] of Object.entries(WAYS_OUT)) {
  test(`pending codes are renewed when a host ${way}, but not a cleaner`, async () => {
    const { owner, cohost, cleaner, invitee, invitation } = await teamWithInvitee([
      'cohost',
      'cleaner',
    ]);
    const { id } = invitation;
    const pending = await memberSeenBy(owner, id);
    await go(owner, cleaner);
    assert.deepEqual(await memberSeenBy(owner, id), pending);

    await go(owner, cohost);
    const { inviteCode: code, inviteRenewedFor, inviteExpiresAt } = await memberSeenBy(owner, id);
    assert.deepEqual([inviteRenewedFor, inviteExpiresAt], ['host_left', pending.inviteExpiresAt]);
    assert.ok(!JSON.stringify((await cohost.request('GET', '/sync/pull')).body).includes(code));
    assert.equal(await invitee.attempt('member.accept', invitation), 'invite_code_wrong');
    await invitee.perform('member.accept', { id, code });
    assert.equal((await memberSeenBy(owner, id)).inviteRenewedFor, null);
  });
}

test('a declined invite cannot be accepted, and its address can be invited again', async () => {
  const { owner, invitee, invitation } = await teamWithInvitee();
  await invitee.sync();
  await invitee.perform('member.decline', { id: invitation.id });
  assert.deepEqual(Object.values(await invitee.sync()).flat(), []);
  assert.equal(await invitee.attempt('member.accept', invitation), 'not_found');
  const { state, email, inviteCode } = await memberSeenBy(owner, invitation.id);
  assert.deepEqual([state, email, inviteCode], ['removed', invitee.email, null]);
  await invitee.perform('member.accept', await invite(owner, invitee.email, 'cleaner'));
});

test('a whole shared message is taken as the code', async () => {
  const {
    invitee,
    invitation: { id, code },
  } = await teamWithInvitee();
  const link = `https://clean.example.com/invite?${new URLSearchParams({ code, email: invitee.email })}`;
  await invitee.perform('member.accept', {
    id,
    code: `You are invited to Seaside Stays\n${link} `,
  });
});

/** A new account invites `victim` to `count` new workspaces. */
const flood = async (victim, count) => {
  const stranger = await signUp(server);
  const ops = times(count, () => randomUUID()).flatMap((workspaceId) => [
    stranger.op(
      'workspace.create',
      { id: workspaceId, name: 'Spam', memberId: randomUUID() },
      { workspaceId },
    ),
    stranger.op(
      'member.invite',
      { id: randomUUID(), email: victim.email, role: 'cleaner' },
      { workspaceId },
    ),
  ]);
  assert.ok((await stranger.push(ops)).results.every(({ status }) => status === 'applied'));
};

test("a pull that brings strangers' invites does not wait with the long ones", async () => {
  const { cleaner } = await createTeam(server);
  await cleaner.sync();
  await flood(cleaner, 10);
  const { records } = await turns.longReads(['one'], () =>
    turns.longReads(['another'], () => cleaner.pull({ since: cleaner.replica.cursor })),
  );
  assert.equal(records.workspaces.length, 10);
});

test("strangers' invites neither swell a cursor nor hold up work, even a row at a time", async () => {
  const { owner, cleaner } = await createTeam(server);
  const { replica } = cleaner;
  await cleaner.sync();
  for (let wave = 0; wave < 15; wave += 1) {
    await flood(cleaner, 10);
    await owner.perform('workspace.save', { name: `Wave ${wave}` });
    for (const limit of [1, 7]) {
      replica.apply(await cleaner.pull({ since: replica.cursor, limit }));
      assert.equal(replica.tables.workspaces.get(owner.workspaceId).name, `Wave ${wave}`);
      assert.ok(replica.cursor.length < 2000, `${replica.cursor.length} characters`);
    }
  }
  const rows = await cleaner.sync();
  assert.equal(rows.workspaces.length, 1 + LIMITS.invitesShown);
  assert.deepEqual(rows, await cleaner.sync(createReplica()));

  const { id, workspaceId } = rows.members.find(({ state }) => state === 'invited');
  await cleaner.attempt('member.decline', { id }, { workspaceId });
  assert.equal((await cleaner.sync()).workspaces.length, 1 + LIMITS.invitesShown);
  assert.ok(!replica.tables.workspaces.has(workspaceId));
});

test('a real invite shows through a flood, or else is found by its code', async () => {
  const victim = await signUp(server);
  const realInvite = async () =>
    invite(await createWorkspace(await signUp(server)), victim.email, 'cleaner');
  const crowd = () => Promise.all(times(LIMITS.invitesShown / 2, () => flood(victim, 1)));
  const isShown = async ({ id }) => Boolean(await memberSeenBy(victim, id));

  const first = await realInvite();
  await crowd();
  const amid = await realInvite();
  await Promise.all(times(3, () => flood(victim, 10)));
  assert.equal(await isShown(amid), true);
  await crowd();
  const last = await realInvite();
  assert.deepEqual(
    [await isShown(first), await isShown(amid), await isShown(last)],
    [true, false, true],
  );

  const { body } = await victim.request('POST', '/invites/find', { code: amid.code });
  const { member, workspace } = replies.invite.parse(body);
  assert.deepEqual(
    [member.id, member.role, workspace],
    [amid.id, 'cleaner', { name: 'Seaside Stays' }],
  );
  await victim.attempt('member.accept', amid, { workspaceId: member.workspaceId });
  assert.equal((await memberSeenBy(victim, amid.id)).state, 'active');
});

test('only the invitee finds an invite, with ten tries', async () => {
  const { invitee, invitation } = await teamWithInvitee();
  const stranger = await signUp(server);
  const find = async (client) =>
    refusalOf(await client.request('POST', '/invites/find', { code: invitation.code }));
  const codes = (
    await Promise.all(times(LIMITS.attemptsPerSecret + 1, () => find(stranger)))
  ).sort();
  assert.deepEqual(codes, [
    ...times(LIMITS.attemptsPerSecret, () => [403, 'invite_code_wrong']),
    [429, 'too_many_attempts'],
  ]);
  assert.deepEqual(await find(invitee), [200, undefined]);
});
