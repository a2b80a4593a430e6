import assert from 'node:assert/strict';
import { cpSync } from 'node:fs';
import { test } from 'node:test';
import { issueResetCode } from '../../auth/resetCodes.js';
import { makeBackup } from '../../backup/makeBackup.js';
import { restoreBackup } from '../../backup/restoreBackup.js';
import { makeFolder } from '../cli/command.js';
import * as story from '../../../tests/support/index.js';

const { createClient, refusalOf, serverFor, signIn } = story;

const startWithSecrets = async (t) => {
  const server = await serverFor(t);
  const { owner, cleaner, workspaceId } = await story.createTeam(server);
  const invitee = Object.assign(await story.signUp(server), { workspaceId });
  const invitation = await story.invite(owner, invitee.email, 'cohost');
  const resetCode = await issueResetCode(server.app.db, owner.email, Date.now());
  return { server, owner, cleaner, invitee, invitation, resetCode };
};

/** Resolves to the invite's new code. */
const assertSecretsEnded = async (server, { owner, cleaner, invitee, invitation, resetCode }) => {
  const pull = await createClient(server, { token: cleaner.token }).request('GET', '/sync/pull');
  assert.deepEqual(refusalOf(pull), [401, 'unauthorized']);
  const reset = { email: owner.email, code: resetCode, newPassword: 'one that a thief chose' };
  assert.deepEqual(refusalOf(await createClient(server).request('POST', '/auth/reset', reset)), [
    403,
    'wrong_reset_code',
  ]);
  const guest = await signIn(server, invitee);
  assert.equal(await guest.attempt('member.accept', invitation), 'invite_code_wrong');

  const { restored, records } = await (
    await signIn(server, owner)
  ).pull({ since: owner.replica.cursor });
  const {
    id,
    inviteCode: code,
    inviteRenewedFor,
  } = records.members.find((member) => member.id === invitation.id);
  assert.deepEqual([restored, inviteRenewedFor], [true, 'restore']);
  await guest.perform('member.accept', { id, code });
  return code;
};

test('a restore ends every token, reset code and invite code', async (t) => {
  const before = await startWithSecrets(t);
  const backup = makeFolder();
  await makeBackup(before.server, backup);
  const database = story.ON_POSTGRES ? await story.createTestDatabase() : undefined;
  const target = { dataDir: makeFolder(), databaseUrl: database?.url };
  await restoreBackup(target, backup);
  const server = await serverFor(t, target);
  t.after(() => database?.drop());
  await assertSecretsEnded(server, before);
});

test('so does a backup that is copied into place, each time, but not a restart', async (t) => {
  const before = await startWithSecrets(t);
  const backup = makeFolder();
  await makeBackup(before.server, backup);
  const codes = new Set();
  for (const dataDir of [makeFolder(), makeFolder()]) {
    cpSync(backup, dataDir, { recursive: true });
    const server = await story.startTestServer({ dataDir });
    const { token } = await signIn(server, before.owner);
    codes.add(await assertSecretsEnded(server, before).finally(server.close));
    await createClient(await serverFor(t, { dataDir }), { token }).pull();
  }
  assert.equal(codes.size, 2);
});

test('so does data put back from a snapshot, once a device shows that it has seen more', async (t) => {
  const before = await startWithSecrets(t);
  const { server, owner } = before;
  await server.app.db
    .updateTable('counters')
    .set((row) => ({ seq: row('seq', '-', 1) }))
    .execute();
  await assert.rejects(owner.sync(), { code: 'unauthorized' });
  await assertSecretsEnded(server, before);
});
