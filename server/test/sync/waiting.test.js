import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createChecklist,
  createTeam,
  invite,
  refusalOf,
  scheduleTurnover,
  serverFor,
  signIn,
  signUp,
  startTestServer,
  startWaiting,
  submittedTurnover,
  uploadAll,
} from '../../../tests/support/index.js';

// Shorter than the pulls' wait, so a pull that is never woken fails its test.
const PROMPTLY = { timeout: 40_000 };

test('the host hears when the last photo is in, and only then', PROMPTLY, async (t) => {
  const server = await serverFor(t);
  const team = await createTeam(server);
  const checklist = await createChecklist(team.owner);
  const { photos } = await submittedTurnover(team, checklist, { upload: false });
  await uploadAll(team.cleaner, photos.slice(1));

  const { reply } = await startWaiting(team.owner);
  assert.deepEqual(team.owner.replica.rows().notifications, []);
  await uploadAll(team.cleaner, photos.slice(0, 1));
  const { notifications } = (await reply).body.records;
  assert.deepEqual(
    notifications.map(({ type }) => type),
    ['turnover_submitted'],
  );
});

test("a cleaner sleeps through others' work, and wakes for their own", PROMPTLY, async (t) => {
  const server = await serverFor(t);
  const team = await createTeam(server);
  const { reply, wakes } = await startWaiting(team.cleaner);
  const checklist = await createChecklist(team.owner, { references: false });
  await submittedTurnover({ ...team, cleaner: team.owner }, checklist);
  assert.equal(wakes(), 0);

  const { id } = await scheduleTurnover(team, checklist);
  assert.equal((await reply).body.records.turnovers[0].id, id);

  const second = await startWaiting(team.cleaner);
  await team.owner.perform('turnover.reassign', { id, cleanerId: team.owner.memberId });
  assert.deepEqual((await second.reply).body.removed.turnovers, [id]);
});

test('an invite and a removal each end a wait', PROMPTLY, async (t) => {
  const server = await serverFor(t);
  const { owner, workspaceId } = await createTeam(server, { roles: [] });
  const newcomer = await signUp(server);
  const invited = await startWaiting(newcomer);
  const { id } = await invite(owner, newcomer.email, 'cleaner');
  assert.equal((await invited.reply).body.records.members[0].id, id);

  const revoked = await startWaiting(newcomer);
  await owner.perform('member.remove', { id });
  assert.deepEqual((await revoked.reply).body.removed.workspaces, [workspaceId]);
});

test('a wait with no change ends empty', async (t) => {
  const client = await signUp(await serverFor(t));
  const page = await client.pull({ wait: 0.05 });
  assert.deepEqual([page.more, Object.values(page.records).flat()], [false, []]);
});

test('a wait ends with a 401 when its token is revoked', PROMPTLY, async (t) => {
  const server = await serverFor(t);
  const client = await signUp(server);
  const laptop = await signIn(server, client);
  const { reply } = await startWaiting(laptop);
  const change = { password: client.password, newPassword: 'another long one' };
  await client.request('POST', '/auth/password', change);
  assert.deepEqual(refusalOf(await reply), [401, 'unauthorized']);
});

test('shutdown answers the waiting pulls', PROMPTLY, async () => {
  const server = await startTestServer();
  const { reply } = await startWaiting(await signUp(server));
  await server.close();
  assert.equal((await reply).status, 200);
});
