import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createChecklist, createTeam, invite, scheduleTurnover } from '../tests/support/index.js';
import {
  button,
  card,
  eventually,
  field,
  goBack,
  onServer,
  phoneOf,
  tab,
  text,
} from './hostSteps.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

test('a switched-off notification is listed without a toast, and opens its issue', async (t) => {
  const { owner, cleaner } = await createTeam(world.server);
  const { propertyId } = await createChecklist(owner, { references: false });
  const { page } = await phoneOf(t, world, cleaner);
  await tab(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Issue assigned to you' }).uncheck();
  await tab(page, 'Inbox').click();
  await text(page, 'No notifications yet').waitFor();

  const issue = { id: randomUUID(), propertyId, title: 'Tap drips', assigneeId: cleaner.memberId };
  await owner.perform('issue.save', issue);
  await tab(page, 'Inbox').getByText('1', { exact: true }).waitFor();
  assert.equal(await page.getByRole('alert').count(), 0);
  await checkScreen(page, 'inbox');
  await card(page, 'Tap drips').click();
  assert.equal(await field(page, 'Title').inputValue(), 'Tap drips');
  await onServer(cleaner, ({ notifications }) => Boolean(notifications[0].readAt), true);
});

test('the Inbox tells of changed plans in every workspace, and old news does not mislead', async (t) => {
  const team = await createTeam(world.server);
  const { owner, cleaner } = team;
  const { owner: neighbour } = await createTeam(world.server, { name: 'City Lofts', roles: [] });
  const invitation = await invite(neighbour, cleaner.email, 'cohost');
  cleaner.workspaceId = neighbour.workspaceId;
  await cleaner.perform('member.accept', invitation);
  cleaner.workspaceId = owner.workspaceId;
  const { id } = await scheduleTurnover(team, await createChecklist(owner));
  const { page } = await phoneOf(t, world, cleaner);
  const row = (words) => card(page, words).filter({ hasText: /Seaside Stays|City Lofts/ });
  await tab(page, 'Settings').click();
  for (const name of ['Due time changed', 'Turnover withdrawn from you', 'High or urgent issue']) {
    await page.getByRole('switch', { name }).uncheck();
  }
  await card(page, 'Workspaces').click();
  await card(page, 'Seaside Stays').filter({ visible: true }).click();
  await tab(page, 'Inbox').click();

  await owner.perform('turnover.reassign', { id, dueAt: '2040-03-02T10:00:00.000Z' });
  await row('Due time changed').getByText('Casa Azul · Due Mar 2, 2040').waitFor();
  await row('Turnover assigned to you').getByText('Now due Mar 2, 2040').waitFor();

  await owner.perform('turnover.reassign', { id, cleanerId: owner.memberId });
  const { propertyId } = await createChecklist(neighbour, { name: 'Loft', references: false });
  const issue = { id: randomUUID(), propertyId, title: 'Gas smell', priority: 'urgent' };
  await neighbour.perform('issue.save', issue);
  await row('High or urgent issue').getByText('City Lofts').waitFor();
  await row('Earlier assignment').getByText('No longer yours').waitFor();
  assert.equal(await row('assigned to you').count(), 0);
  await tab(page, 'Inbox').getByText('2', { exact: true }).waitFor();
  await checkScreen(page, 'inbox-plans');

  await row('Turnover withdrawn from you').getByText('Casa Azul').click();
  await page.getByRole('alert').getByText('given to someone else').click();
  await row('Gas smell').click();
  await eventually(() => field(page, 'Title').inputValue(), 'Gas smell');
  await goBack(page);

  await tab(page, 'Inbox').click();
  await owner.perform('turnover.reassign', { id, cleanerId: cleaner.memberId });
  await row('Turnover withdrawn from you').getByText('Assigned to you again').waitFor();
  await owner.perform('turnover.cancel', { id });
  await eventually(() => row('Earlier assignment').filter({ hasText: 'Cancelled' }).count(), 2);
  await button(page, 'Mark all as read').click();
  await onServer(cleaner, ({ notifications }) => notifications.every((news) => news.readAt), true);
  await row('Turnover withdrawn from you').first().click();
  await text(page, 'Towels folded').waitFor();
  await checkScreen(page, 'inbox-opened-cancelled');
});
