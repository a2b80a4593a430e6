import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { LIMITS } from '#core';
import {
  createChecklist,
  createTeam,
  createWorkspace,
  invite,
  PASSWORD,
  scheduleTurnover,
  signUp,
} from '../tests/support/index.js';
import {
  button,
  card,
  dropdown,
  field,
  goBack,
  onServer,
  phoneOf,
  tab,
  text,
} from './hostSteps.js';
import { checkScreen, signIn, startWorld } from './support/index.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const agree = (page, name) => button(page.getByRole('dialog'), name).click();
const linkOf = ({ code }, { email }) => `/invite?${new URLSearchParams({ code, email })}`;
const roleOf = (id) => (rows) => rows.members.find((member) => member.id === id).role;

const inviteOnScreen = async (page, email) => {
  await button(page, 'Invite someone').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Create invite').click();
};

test('acceptance check 3: an invited cleaner signs up by the link and accepts in one tap', async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  const { page: host } = await phoneOf(t, world, owner);
  const email = `łucja+${randomUUID().slice(0, 8)}@example.com`;
  await tab(host, 'Team').click();
  await inviteOnScreen(host, ` ${email.toUpperCase()} `);
  const link = await host.getByText(/\/invite\?/).textContent();
  await checkScreen(host, 'member-invited');

  const { page, context } = await world.newPhone();
  t.after(() => context.close());
  await page.goto(link);
  await field(page, 'Your name').fill('Łucja');
  assert.equal(await field(page, 'E-mail').inputValue(), email);
  await field(page, 'Password').fill(PASSWORD);
  await checkScreen(page, 'sign-up');
  await button(page, 'Create account').click();
  await text(page, 'You are invited to Seaside Stays').waitFor();
  await checkScreen(page, 'workspaces-invited');
  await button(page, 'Accept invite').click();
  await tab(page, 'Properties').waitFor();

  await goBack(host);
  await card(host, 'Łucja').getByText('Active').waitFor();
  await checkScreen(host, 'team');
  await inviteOnScreen(host, email);
  await text(host, 'Already a member').waitFor();
  await checkScreen(host, 'invite');
});

test('acceptance check 9: a cleaner has no Team, Checklist Builder or unassigned turnover', async (t) => {
  const team = await createTeam(world.server);
  const checklist = await createChecklist(team.owner, { references: false });
  const elsewhere = await createChecklist(team.owner, { name: 'Loft', references: false });
  await scheduleTurnover(team, checklist);
  const other = await scheduleTurnover(team, elsewhere, { cleanerId: team.owner.memberId });
  const { page } = await phoneOf(t, world, team.cleaner);

  for (const path of ['/', '/team', `/checklist/${checklist.propertyId}`]) {
    await page.goto(path);
    await card(page, 'Casa Azul').first().waitFor();
    assert.equal(await tab(page, 'Team').count(), 0);
    assert.equal(await page.getByText(/Checklist Builder|Invite someone|Loft/).count(), 0);
  }
  await page.goto(`/run/${other.id}`);
  await text(page, 'Not available').waitFor();
  assert.equal(await page.getByText('Towels folded').count(), 0);
});

test('a host changes a role, revokes an invite, removes a member and hands over', async (t) => {
  const team = await createTeam(world.server, { roles: ['cleaner', 'cohost'] });
  const { owner, cleaner, cohost } = team;
  const checklist = await createChecklist(owner, { references: false });
  for (const { memberId: cleanerId } of [cleaner, cleaner, cohost]) {
    await scheduleTurnover(team, checklist, { cleanerId });
  }
  await invite(owner, 'late@example.com', 'inspector');
  const { page: leaver } = await phoneOf(t, world, cleaner);
  const { page } = await phoneOf(t, world, owner);
  await tab(page, 'Team').click();

  await card(page, 'late@example.com').click();
  await button(page, 'Revoke invite').click();
  await agree(page, 'Revoke invite');

  await card(page, 'Hugo').click();
  await dropdown(page, 'Role').selectOption('cleaner');
  assert.doesNotMatch(await page.getByRole('dialog').textContent(), /reassigning/);
  await agree(page, 'Cancel');
  assert.equal(await dropdown(page, 'Role').inputValue(), 'cohost');
  await goBack(page);
  assert.equal(await page.getByText(/Former member|late@example/).count(), 0);

  const twoToReassign = page
    .getByRole('dialog')
    .getByText('2 open turnovers will need reassigning.');
  await card(page, 'Carla').click();
  await dropdown(page, 'Role').selectOption('inspector');
  await twoToReassign.waitFor();
  await checkScreen(page, 'member-role-question');
  await agree(page, 'Change role');
  await onServer(owner, roleOf(cleaner.memberId), 'inspector');
  await checkScreen(page, 'member');
  await button(page, 'Remove from team').click();
  await twoToReassign.waitFor();
  await agree(page, 'Remove from team');
  await text(page, 'Former member').first().waitFor();
  const why = text(leaver, 'You are no longer a member of Seaside Stays');
  await button(leaver, 'Create workspace').waitFor();
  await why.waitFor();
  await checkScreen(leaver, 'workspaces-removed');
  await button(leaver, 'Close').click();
  await why.waitFor({ state: 'detached' });

  await card(page, 'Hugo').click();
  await button(page, 'Make owner').click();
  await agree(page, 'Make owner');
  await onServer(owner, roleOf(cohost.memberId), 'owner');
  await onServer(owner, roleOf(owner.memberId), 'cohost');
});

test('a cleaner types a second host’s code, and a notification leads back to the first', async (t) => {
  const team = await createTeam(world.server);
  const checklist = await createChecklist(team.owner, { references: false });
  const second = await createTeam(world.server, { name: 'City Lofts', roles: [] });
  const { code } = await invite(second.owner, team.cleaner.email, 'cleaner');
  const { page } = await phoneOf(t, world, team.cleaner);

  await button(page, 'See workspaces').click();
  await field(page, 'Invite code').fill('WRONG');
  await button(page, 'Accept invite').click();
  await text(page, 'The invite code is wrong.').waitFor();
  await field(page, 'Invite code').fill(` ${code.toLowerCase()} `);
  await button(page, 'Accept invite').click();
  await tab(page, 'Settings').click();
  await card(page, 'City Lofts').waitFor();

  await scheduleTurnover(team, checklist);
  await card(page.getByRole('alert'), 'Turnover assigned to you').click();
  await text(page, 'Towels folded').waitFor();
  await goBack(page);
  await tab(page, 'Settings').click();
  await card(page, 'Seaside Stays').click();
  await card(page, 'City Lofts').click();
  await tab(page, 'Settings').click();
  await card(page, 'City Lofts').waitFor();
});

test('a co-host leaves: Team and the invitee learn of the new code, whose link is pasted', async (t) => {
  const { owner, cohost } = await createTeam(world.server, { roles: ['cohost'] });
  const invitee = await signUp(world.server, { email: 'noa@example.com' });
  const invitation = await invite(owner, invitee.email, 'cleaner');
  const { page: host } = await phoneOf(t, world, owner);
  const { page: leaver } = await phoneOf(t, world, cohost);
  const { page } = await phoneOf(t, world, invitee);
  await page.goto(linkOf(invitation, invitee));
  assert.equal(await field(page, 'Invite code').inputValue(), invitation.code);

  await tab(leaver, 'Settings').click();
  await card(leaver, 'Leave workspace').click();
  await agree(leaver, 'Leave workspace');
  await button(leaver, 'Create workspace').waitFor();
  await text(page, 'This invite link no longer works').waitFor();
  await checkScreen(page, 'workspaces-dead-link');

  await tab(host, 'Team').click();
  await host.getByText('Send a new link to: noa@example.com').waitFor();
  await checkScreen(host, 'team-renewed');
  await card(host, invitee.email).click();
  await field(page, 'Invite code').fill(await host.getByText(/\/invite\?/).textContent());
  await button(page, 'Accept invite').click();
  await tab(page, 'Properties').waitFor();
  await text(host, 'Pending invites have new codes').waitFor({ state: 'detached' });
});

test('among too many invites, one is declined and a hidden one is found by its code', async (t) => {
  const invitee = await signUp(world.server, { email: 'sought@example.com' });
  const sent = [];
  while (sent.length < LIMITS.invitesShown + 5) {
    const owner = await createWorkspace(await signUp(world.server), `Stays ${sent.length}`);
    sent.push({ owner, ...(await invite(owner, invitee.email, 'cleaner')) });
  }
  const { page } = await phoneOf(t, world, invitee);
  await button(page, 'Decline invite').first().click();
  await agree(page, 'Decline invite');
  await text(page, 'You are invited to Stays 0').waitFor({ state: 'detached' });
  const { page: host } = await phoneOf(t, world, sent[0].owner);
  await tab(host, 'Team').click();
  await text(host, 'Declined').waitFor();
  await checkScreen(host, 'team-declined');

  await button(page, 'Find invite').waitFor();
  await checkScreen(page, 'workspaces-many-invites');
  const hidden = text(page, 'You are invited to Stays 12');
  assert.equal(await hidden.count(), 0);
  await field(page, 'Invite code').first().fill(sent[12].code);
  await button(page, 'Find invite').click();
  await hidden.waitFor();
  await button(page, 'Accept invite').first().click();
  await tab(page, 'Settings').click();
  await card(page, 'Stays 12').waitFor();
});

test('no question, toast or invite link outlives its sign-in', async (t) => {
  const { owner, cohost, cleaner } = await createTeam(world.server, {
    roles: ['cohost', 'cleaner'],
  });
  const checklist = await createChecklist(owner, { references: false });
  const other = await createTeam(world.server, { name: 'City Lofts', roles: [] });
  const { page } = await phoneOf(t, world, cohost);
  await page.goto(linkOf(await invite(other.owner, cohost.email, 'cleaner'), cohost));
  await tab(page, 'Team').click();
  await card(page, 'Carla').click();
  await button(page, 'Remove from team').click();
  await scheduleTurnover({ owner, cleaner: cohost }, checklist);
  await text(page, 'Turnover assigned to you').waitFor();

  await cohost.request('POST', '/auth/password', { password: PASSWORD, newPassword: PASSWORD });
  await text(page, 'Your sign-in has ended').waitFor();
  assert.equal(
    await page.getByText(/Remove Carla|assigned to you|You have been invited/).count(),
    0,
  );
  assert.equal(await field(page, 'E-mail').inputValue(), '');
  await checkScreen(page, 'sign-in-ended');

  // Signing out is the way to accept someone else's link, so that one stays.
  await signIn(page, cohost);
  await page.goto(linkOf(await invite(other.owner, cleaner.email, 'cleaner'), cleaner));
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await text(page, 'You have been invited').waitFor();
  assert.equal(
    (await cleaner.sync()).members.find(({ id }) => id === cleaner.memberId).state,
    'active',
  );
});
