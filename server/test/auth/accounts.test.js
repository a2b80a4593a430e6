import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { HOUR_MS, replies } from '#core';
import { issueResetCode, RESET_CODE_HOURS } from '../../auth/resetCodes.js';
import {
  approvedTurnover,
  createChecklist,
  createClient,
  createClock,
  createTeam,
  dumpDatabase,
  invite,
  listFiles,
  PASSWORD,
  refusalOf,
  serverFor,
  signIn,
  signUp,
} from '../../../tests/support/index.js';

const NEW_PASSWORD = 'a different long one';
const isSignedIn = async (client) => (await client.request('GET', '/sync/pull')).status === 200;

test('an address is one account, whatever its case, and secrets are stored hashed', async (t) => {
  const server = await serverFor(t);
  const account = { email: ' Ana@Example.com ', password: PASSWORD, displayName: 'Ana' };
  const attempts = await Promise.all(
    [account, { ...account, email: 'ana@example.COM' }].map((body) =>
      createClient(server).request('POST', '/auth/signup', body),
    ),
  );
  const [created, refused] = attempts.sort((a, b) => a.status - b.status);
  assert.deepEqual(refusalOf(refused), [409, 'email_taken']);
  const { token, user } = replies.signedIn.parse(created.body);
  assert.equal(user.email, 'ana@example.com');
  assert.deepEqual((await signIn(server, { email: 'ANA@example.com' })).user, user);

  const dump = await dumpDatabase(server);
  assert.match(dump.users[0].passwordHash, /^\$argon2id\$/);
  for (const secret of [token, PASSWORD]) assert.ok(!JSON.stringify(dump).includes(secret));
});

test('a wrong password and an unknown address get the same answer', async (t) => {
  const server = await serverFor(t);
  const { email } = await signUp(server);
  for (const account of [{ email, password: 'wrong' }, { email: 'nobody@example.com' }]) {
    await assert.rejects(signIn(server, account), { code: 'wrong_credentials' });
  }
});

test('signing out revokes that token; a new password revokes the others', async (t) => {
  const server = await serverFor(t);
  const phone = await signUp(server);
  const [laptop, tablet] = [await signIn(server, phone), await signIn(server, phone)];
  const signedIn = () => Promise.all([phone, laptop, tablet].map(isSignedIn));
  await tablet.request('POST', '/auth/signout', undefined, { 'content-type': 'application/json' });
  assert.deepEqual(await signedIn(), [true, true, false]);

  const change = (password) =>
    phone.request('POST', '/auth/password', { password, newPassword: NEW_PASSWORD });
  assert.deepEqual(refusalOf(await change('wrong')), [403, 'wrong_password']);
  await change(PASSWORD);
  assert.deepEqual(await signedIn(), [true, false, false]);
  await assert.rejects(signIn(server, phone), { code: 'wrong_credentials' });
  await signIn(server, { ...phone, password: NEW_PASSWORD });
});

test('a reset code works once, for its account, until it expires', async (t) => {
  const clock = createClock();
  const server = await serverFor(t, { now: clock.now });
  const [client, other] = [await signUp(server), await signUp(server)];
  const issue = (email = client.email) => issueResetCode(server.app.db, email, clock.now());
  const reset = (code, email = client.email) =>
    createClient(server).request('POST', '/auth/reset', { email, code, newPassword: NEW_PASSWORD });
  const WRONG = [403, 'wrong_reset_code'];

  await assert.rejects(issue('nobody@example.com'), { code: 'not_found' });
  const expired = await issue();
  clock.advance(RESET_CODE_HOURS * HOUR_MS + 1);
  assert.deepEqual(refusalOf(await reset(expired)), WRONG);

  const code = await issue();
  assert.deepEqual(refusalOf(await reset(code, other.email)), WRONG);
  const signedIn = (await reset(` ${code.toLowerCase()} `)).body;
  assert.deepEqual(refusalOf(await reset(code)), WRONG);
  assert.equal(await isSignedIn(client), false);
  assert.equal(await isSignedIn(createClient(server, signedIn)), true);
});

test('deleting an account leaves nothing personal, and its evidence intact', async (t) => {
  const server = await serverFor(t);
  const account = { email: 'wilhelmina@example.com', displayName: 'Wilhelmina Quist' };
  const team = await createTeam(server, { accounts: { cleaner: account } });
  const { owner, cleaner } = team;
  const turnover = await approvedTurnover(team, await createChecklist(owner));
  await cleaner.perform('member.savePreferences', { pushToken: 'wilhelmina-phone' });
  await invite((await createTeam(server, { roles: [] })).owner, cleaner.email, 'cohost');
  await issueResetCode(server.app.db, cleaner.email, Date.now());
  await owner.sync();

  const erase = (password) => cleaner.request('DELETE', '/account', { password });
  assert.deepEqual(refusalOf(await erase('wrong')), [403, 'wrong_password']);
  assert.equal((await erase(PASSWORD)).status, 200);

  const personal = new RegExp(`wilhelmina|${cleaner.user.id}`, 'i');
  assert.ok(!personal.test(JSON.stringify(await dumpDatabase(server))));
  for (const file of await listFiles(server, '.')) {
    assert.ok(!personal.test(await readFile(join(server.dataDir, file), 'latin1')), file);
  }
  const rows = await owner.sync();
  assert.ok(!personal.test(JSON.stringify(rows)));
  assert.equal(rows.members.find(({ id }) => id === cleaner.memberId).state, 'removed');
  assert.equal((await owner.request('GET', `/turnovers/${turnover.id}/verify`)).body.intact, true);
  assert.equal(await isSignedIn(cleaner), false);
  assert.deepEqual((await (await signUp(server, account)).sync()).workspaces, []);
});

test('an owner first hands over or deletes the workspace', async (t) => {
  const server = await serverFor(t);
  const { owner, cohost } = await createTeam(server, { roles: ['cohost'] });
  const erase = (client) => client.request('DELETE', '/account', { password: PASSWORD });
  assert.deepEqual(refusalOf(await erase(owner)), [409, 'owns_workspace']);
  await owner.perform('workspace.handOver', { memberId: cohost.memberId });
  assert.equal((await erase(owner)).status, 200);
  assert.deepEqual(refusalOf(await erase(cohost)), [409, 'owns_workspace']);
  await cohost.perform('workspace.delete', { name: 'Seaside Stays' });
  assert.equal((await erase(cohost)).status, 200);
});

test('a new name reaches the account and its workspaces, but not one that it has left', async (t) => {
  const server = await serverFor(t);
  const { owner, cleaner } = await createTeam(server);
  const left = await createTeam(server, { roles: [] });
  const invitation = await invite(left.owner, cleaner.email, 'cleaner');
  await cleaner.attempt('member.accept', invitation, { workspaceId: left.workspaceId });
  await left.owner.perform('member.remove', { id: invitation.id });

  const rename = (displayName) => cleaner.request('PATCH', '/account', { displayName });
  assert.deepEqual(refusalOf(await rename(' ')), [400, 'invalid_input']);
  const user = { ...cleaner.user, displayName: 'Carla Sá' };
  assert.deepEqual((await rename(' Carla  Sá ')).body, { user });
  assert.deepEqual((await signIn(server, cleaner)).user, user);
  const namesSeenBy = async (host) =>
    (await host.sync()).members.map((member) => member.displayName).sort();
  assert.deepEqual(await namesSeenBy(owner), ['Carla Sá', 'Olivia']);
  assert.deepEqual(await namesSeenBy(left.owner), ['', 'Olivia']);
});
