import assert from 'node:assert/strict';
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
  await field(page, 'Street address').fill('12 Ocean Drive, Miami');
  await button(page, 'Search timezones').click();
  await page.getByRole('searchbox').fill('new');
  await checkScreen(page, 'timezone-search');
  await page.getByRole('searchbox').fill('philadelphia');
  await card(page, 'America/New York').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await checkScreen(page, 'property-edit');
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: '<b>Casa</b> Azul' }).waitFor();
  await text(page, 'No rooms yet').waitFor();
  await checkScreen(page, 'property-new');
  const saved = ({ properties: [one] }) => [
    one?.name,
    one?.address,
    one?.addressNote,
    one?.timezone,
  ];
  const address = '12 Ocean Drive, Miami';
  await onServer(owner, saved, ['<b>Casa</b> Azul', address, 'Key box: 4711', 'America/New_York']);

  // Another host edits it while the form is open.
  const [{ id }] = (await owner.sync()).properties;
  await button(page, 'Edit property').click();
  await field(page, 'Name').fill('Casa Mía');
  await owner.perform('property.save', { id, name: 'Casa Suya', addressNote: 'Key box: 0815' });
  await eventually(() => field(page, 'Address note').inputValue(), 'Key box: 0815');
  await page.getByRole('alert').getByText('Casa Suya').waitFor();
  await button(page, 'Keep mine').click();
  await button(page, 'Save').click();
  await onServer(owner, saved, ['Casa Mía', address, 'Key box: 0815', 'America/New_York']);
});

test('deleting waits for a turnover under review, asks first, and can be undone', async (t) => {
  const team = await createTeam(world.server);
  const { owner } = team;
  const checklist = await createChecklist(owner, { photoFor });
  const approved = await approvedTurnover(team, checklist);
  const { id } = await submittedTurnover(team, checklist);
  await scheduleTurnover(team, checklist);
  const isDeleted = ({ properties }) => Boolean(properties[0].deletedAt);

  const { page } = await phoneOf(t, world, owner);
  await card(page, 'No open issues').click();
  await button(page, 'Edit property').click();
  await page.getByText('is still open (Submitted). Approve or cancel it').waitFor();
  assert.ok(await button(page, 'Delete property').isDisabled());
  await checkScreen(page, 'property-delete-blocked');

  await owner.perform('turnover.cancel', { id });
  await button(page, 'Delete property').click();
  await page.getByRole('dialog').getByText('scheduled turnovers are withdrawn').waitFor();
  await button(page.getByRole('dialog'), 'Delete').click();
  await text(page, 'Add your first property').waitFor();
  await onServer(owner, isDeleted, true);

  await button(page, 'Deleted properties').click();
  await page.getByText('It can be restored until').waitFor();
  await checkScreen(page, 'properties-deleted');
  await button(page, 'View turnovers').click();
  await card(page, 'Approved').waitFor();
  await card(page, 'Withdrawn').waitFor();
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
  assert.equal(await card(page, /Scheduled|Withdrawn/).count(), 0);
  await card(page, 'Approved').click();
  await showsPicture(page.getByRole('button', { name: /Towels folded/ }));
});
