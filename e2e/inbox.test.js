import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createChecklist, createTeam, scheduleTurnover } from '../tests/support/index.js';
import { button, card, field, goBack, onServer, phoneOf, tab, text } from './hostSteps.js';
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

test('work refused after a reassignment waits in Not sent, and goes on Retry', async (t) => {
  const team = await createTeam(world.server);
  const { owner, cleaner } = team;
  const turnover = await scheduleTurnover(team, await createChecklist(owner));
  const assignTo = ({ memberId }) =>
    owner.perform('turnover.reassign', { id: turnover.id, cleanerId: memberId });
  const { page, context } = await phoneOf(t, world, cleaner);
  await tab(page, 'Inbox').click();
  await card(page, 'Turnover assigned to you').click();
  await onServer(owner, ({ turnovers }) => turnovers[0].state, 'in_progress');

  await context.setOffline(true);
  await page
    .getByRole('button', { name: /Report issue/ })
    .first()
    .click();
  await field(page, 'Title').fill('Mirror cracked');
  await button(page, 'Save').click();
  await text(page, 'Towels folded').waitFor();
  await goBack(page);
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await text(page, 'Sign out with unsent work?').waitFor();
  await button(page, 'Cancel').click();
  await card(page, 'Not sent').click();
  await page.getByText('There is no connection.').waitFor();
  await checkScreen(page, 'outbox-waiting');

  await assignTo(owner);
  await context.setOffline(false);
  await text(page, 'Mirror cracked').waitFor();
  await text(page, 'This turnover is no longer assigned to you.').first().waitFor();
  await checkScreen(page, 'outbox-refused');

  await assignTo(cleaner);
  await button(page, 'Retry').click();
  await text(page, 'Everything is sent').waitFor();
  await onServer(owner, ({ issues }) => issues.map(({ title }) => title), ['Mirror cracked']);
});
