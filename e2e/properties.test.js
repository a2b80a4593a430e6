import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY_MS } from '#core';
import {
  approvedTurnover,
  createChecklist,
  createClock,
  createTeam,
  PASSWORD,
  scheduleTurnover,
  submittedTurnover,
} from '../tests/support/index.js';
import { purgeExpired } from '../server/upkeep/purge.js';
import {
  button,
  card,
  dropdown,
  eventually,
  field,
  goBack,
  onServer,
  phoneOf,
  roomPhoto,
  showsPicture,
  tab,
  text,
} from './hostSteps.js';
import { checkScreen, startWorld } from './support/index.js';

const clock = createClock();
let world;
before(async () => {
  world = await startWorld({ now: clock.now });
});
after(() => world.close());

const photoFor = (_, index) => roomPhoto(index);

test('acceptance 1: a new user creates a workspace and finds the empty list with its "+"', async (t) => {
  const { context, page } = await world.newPhone();
  t.after(() => context.close());
  await page.goto('/sign-up');
  await field(page, 'Your name').fill('Olivia');
  await field(page, 'E-mail').fill('first@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Workspace name').fill('Seaside Stays');
  await button(page, 'Create workspace').click();

  await text(page, 'Add your first property').waitFor();
  await checkScreen(page, 'properties-empty');
  await button(page, 'Add property').click();
  await field(page, 'Name').waitFor();
});

test('a refused name keeps what was typed, and the timezone starts as the device names it', async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  const { page } = await phoneOf(t, world, owner, { timezoneId: 'Asia/Calcutta' });
  await button(page, 'Add property').click();
  assert.equal(await dropdown(page, 'Timezone').inputValue(), 'Asia/Calcutta');

  await field(page, 'Name').fill('x'.repeat(81));
  await field(page, 'Address note').fill('Key box: 4711');
  await button(page, 'Save').click();
  await page.getByRole('alert').getByText('1 to 80').waitFor();
  assert.equal(await field(page, 'Address note').inputValue(), 'Key box: 4711');
  await checkScreen(page, 'property-edit-error');

  await goBack(page);
  await button(page.getByRole('dialog'), 'Cancel').click();
  await field(page, 'Name').fill('  <b>Casa</b> Azul ');
  await dropdown(page, 'Timezone').selectOption('America/New York');
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: '<b>Casa</b> Azul' }).waitFor();
  await text(page, 'No rooms yet').waitFor();
  await checkScreen(page, 'property-new');
  await onServer(
    owner,
    ({ properties }) => properties.map((one) => [one.name, one.addressNote, one.timezone]),
    [['<b>Casa</b> Azul', 'Key box: 4711', 'America/New_York']],
  );
});

test('home shows each role its properties, under what waits for it', async (t) => {
  const team = await createTeam(world.server, { roles: ['cleaner', 'inspector'] });
  const { owner, cleaner, inspector } = team;
  const cleanerPhone = (await phoneOf(t, world, cleaner)).page;
  await text(cleanerPhone, 'Nothing assigned to you yet').waitFor();
  await checkScreen(cleanerPhone, 'properties-cleaner-empty');

  const azul = await createChecklist(owner, { photoFor });
  const loft = await createChecklist(owner, {
    name: 'Harbour Loft',
    photoFor: (_, index) => roomPhoto(index + 1),
  });
  await createChecklist(owner, { name: 'Pine Cabin', references: false });
  await submittedTurnover(team, azul);
  await scheduleTurnover(team, loft, { dueAt: '2031-05-02T10:00:00Z' });
  const soonest = await scheduleTurnover(team, loft, { dueAt: '2031-05-01T10:00:00Z' });
  const issue = { propertyId: azul.propertyId, title: 'Dripping tap' };
  await owner.performAll(
    ['open', 'in_progress', 'resolved'].map((status) => [
      'issue.save',
      { ...issue, id: randomUUID(), status },
    ]),
  );

  const { page } = await phoneOf(t, world, owner);
  await card(page, /Casa Azul.*Submitted.*2 open issues/).waitFor();
  await card(page, /Pine Cabin.*No turnovers yet.*No open issues/).waitFor();
  await showsPicture(card(page, '2 open issues'));
  await checkScreen(page, 'properties-host');
  await page.setViewportSize({ width: 1280, height: 800 });
  await showsPicture(card(page, '2 open issues'));
  await checkScreen(page, 'properties-laptop');

  const toClean = cleanerPhone.getByRole('group', { name: 'To clean' }).getByRole('button');
  await toClean.nth(1).getByText('Ready offline').waitFor();
  assert.match(await toClean.first().innerText(), /Due May 1, 2031, 11:00/);
  await showsPicture(card(cleanerPhone, /Harbour Loft.*No open issues/));
  assert.equal(await card(cleanerPhone, 'Pine Cabin').count(), 0);
  assert.equal(await button(cleanerPhone, 'Add property').count(), 0);
  await checkScreen(cleanerPhone, 'properties-cleaner');
  await card(cleanerPhone, /Harbour Loft.*No open issues/).click();
  await tab(cleanerPhone, 'Turnovers').waitFor();
  assert.equal(await tab(cleanerPhone, 'Checklist').count(), 0);
  assert.equal(await button(cleanerPhone, 'Start turnover').count(), 0);
  await goBack(cleanerPhone);
  await toClean.first().click();
  await cleanerPhone.waitForURL(new RegExp(`/run/${soonest.id}`));

  const inspectorPhone = (await phoneOf(t, world, inspector)).page;
  await card(inspectorPhone.getByRole('group', { name: 'To review' }), 'Casa Azul').click();
  await inspectorPhone.waitForURL(/\/review\//);
});

test('a long list is in natural order, and scrolls to its end', async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  const names = Array.from({ length: 30 }, (_, index) => `Flat ${index + 1}`);
  await owner.performAll(
    names.map((name) => ['property.save', { id: randomUUID(), name, timezone: 'UTC' }]),
  );
  const { page } = await phoneOf(t, world, owner);
  const shown = page.getByText(/^Flat \d+$/);
  await shown.first().hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 600);
    return (await shown.allInnerTexts()).slice(-22);
  }, names.slice(-22));
});

test('deleting waits for the turnover in progress, asks first, and can be undone', async (t) => {
  const team = await createTeam(world.server);
  const { owner, cleaner } = team;
  const checklist = await createChecklist(owner, { photoFor });
  const approved = await approvedTurnover(team, checklist);
  const { id } = await scheduleTurnover(team, checklist);
  await cleaner.perform('turnover.open', { id, round: 1 });
  const isDeleted = ({ properties }) => Boolean(properties[0].deletedAt);

  const { page } = await phoneOf(t, world, owner);
  await card(page, 'Casa Azul').click();
  await button(page, 'Edit property').click();
  await page.getByText('A turnover is in progress').waitFor();
  assert.ok(await button(page, 'Delete property').isDisabled());
  await checkScreen(page, 'property-delete-blocked');

  await owner.perform('turnover.cancel', { id });
  await button(page, 'Delete property').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await text(page, 'Add your first property').waitFor();
  await onServer(owner, isDeleted, true);

  await button(page, 'Deleted properties').click();
  await page.getByText('It can be restored until').waitFor();
  await checkScreen(page, 'properties-deleted');
  await button(page, 'View turnovers').click();
  await card(page, 'Approved').waitFor();
  assert.equal(await button(page, 'Start turnover').count(), 0);
  await checkScreen(page, 'property-deleted');
  await card(page, 'Approved').click();
  await page.waitForURL(new RegExp(`/evidence/${approved.id}`));

  await goBack(page);
  await text(page, 'This property is deleted').waitFor();
  await goBack(page);
  await button(page.getByRole('group', { name: 'Casa Azul' }), 'Restore').click();
  await text(page, 'No deleted properties').waitFor();
  await onServer(owner, isDeleted, false);
});

test('after the purge a property is past restoring, but its approved turnovers open', async (t) => {
  const team = await createTeam(world.server);
  const checklist = await createChecklist(team.owner, { photoFor });
  await approvedTurnover(team, checklist, { photoFor });
  await scheduleTurnover(team, checklist);
  await team.owner.perform('property.delete', { id: checklist.propertyId });
  clock.advance(31 * DAY_MS);
  await purgeExpired(world.server.app);
  clock.advance(-31 * DAY_MS);

  const { page } = await phoneOf(t, world, team.owner);
  await button(page, 'Deleted properties').click();
  await page.getByText('It can no longer be restored').waitFor();
  assert.equal(await button(page, 'Restore').count(), 0);
  await button(page, 'View turnovers').click();
  await card(page, 'Approved').waitFor();
  assert.equal(await card(page, 'Scheduled').count(), 0);
  await card(page, 'Approved').click();
  await showsPicture(page.getByRole('button', { name: /Towels folded/ }));
});
