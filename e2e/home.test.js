import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import {
  addMember,
  createChecklist,
  createClock,
  createTeam,
  runTurnover,
  scheduleTurnover,
  submittedTurnover,
} from '../tests/support/index.js';
import {
  button,
  card,
  dropdown,
  eventually,
  goBack,
  onServer,
  phoneOf,
  roomPhoto,
  showsPicture,
  tab,
  text,
} from './hostSteps.js';
import { checkScreen, signIn, startWorld } from './support/index.js';

const clock = createClock();
let world;
before(async () => {
  world = await startWorld({ now: clock.now });
});
after(() => world.close());

const photoFor = (_, index) => roomPhoto(index);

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
  await card(page, '2 open issues').click();
  await tab(page, 'Issues').click();
  await eventually(() => card(page, 'Dripping tap').count(), 2);
  assert.equal(await dropdown(page, 'Status').locator(':checked').innerText(), 'Open');

  const toClean = cleanerPhone.getByRole('group', { name: 'Later' }).getByRole('button');
  await toClean.nth(1).getByText('Ready offline').waitFor();
  assert.match(await toClean.first().innerText(), /May 1, 2031, 11:00/);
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

test('home lists the day’s trouble worst first, stays true offline, and reassigns from a row', async (t) => {
  const team = await createTeam(world.server);
  const { owner, cleaner } = team;
  const leaver = await addMember(owner, 'cleaner', { displayName: 'Lena' });
  const flat = (name, index) => createChecklist(owner, { name, photoFor: () => roomPhoto(index) });
  const names = ['Casa Azul', 'Harbour Loft', 'Pine Cabin', 'Dune House'];
  const [azul, loft, cabin, dune] = await Promise.all(names.map(flat));
  // Lisbon's winter clocks show UTC. The 6th is a Monday.
  const at = (day, hour) => ({ dueAt: `2031-01-${day}T${hour}:00:00Z` });
  const morningOf = async (client) => {
    const phone = await world.newPhone();
    t.after(() => phone.context.close());
    await phone.page.clock.install({ time: '2031-01-06T09:00:00Z' });
    await signIn(phone.page, client);
    return phone;
  };
  await scheduleTurnover(team, azul, at('05', 11));
  await scheduleTurnover(team, azul, at(11, 11));
  await runTurnover(cleaner, await scheduleTurnover(team, dune, at('05', 15)));
  const begun = await scheduleTurnover(team, loft, at('06', 11));
  await runTurnover(cleaner, { ...begun, items: begun.items.slice(1) }, { submit: false });
  const left = await scheduleTurnover({ owner, cleaner: leaver }, cabin, at('07', 15));
  const gas = { id: randomUUID(), propertyId: dune.propertyId, title: 'Gas smell' };
  await owner.performAll([
    ['member.remove', { id: leaver.memberId }],
    ['issue.save', { ...gas, priority: 'urgent' }],
  ]);
  const headingsOf = (page) => () => page.getByRole('group').getByRole('heading').allInnerTexts();
  const row = (page, name, words) => card(page.getByRole('group', { name, exact: true }), words);

  const cleanerPhone = (await morningOf(cleaner)).page;
  await eventually(headingsOf(cleanerPhone), ['Overdue', 'Today', 'Saturday']);
  await row(cleanerPhone, 'Saturday', 'Ready offline').waitFor();
  await checkScreen(cleanerPhone, 'home-cleaner');

  const { page, context } = await morningOf(owner);
  const first = ['Overdue', 'High and urgent issues'];
  await eventually(headingsOf(page), [...first, 'To reassign', 'To review', 'Today']);
  await row(page, 'Today', /Harbour Loft.*Today, 11:00\sAM · Carla · 1 of 2 done/).waitFor();
  await card(page, /Casa Azul.*Yesterday.*Overdue.*No open issues/).waitFor();
  await checkScreen(page, 'home-host');

  await context.setOffline(true);
  await page.clock.fastForward('16:00:00');
  await row(page, 'Overdue', /Harbour Loft.*Yesterday/).waitFor();
  await button(page, 'Reassign: Pine Cabin').click();
  await page.getByText('This person has left the team').waitFor();
  await dropdown(page, 'Cleaner').selectOption(cleaner.memberId);
  await button(page, 'Save').click();
  await eventually(headingsOf(page), [...first, 'To review', 'Today']);
  await row(page, 'Today', 'Pine Cabin').waitFor();
  await row(page, 'High and urgent issues', /Gas smell.*Urgent.*Dune House/).click();
  await page.waitForURL(new RegExp(gas.id));
  await context.setOffline(false);
  const cleanerOf = ({ turnovers }) => turnovers.find(({ id }) => id === left.id).cleanerId;
  await onServer(owner, cleanerOf, cleaner.memberId);
});

test('a long list is in natural order, can be searched, and scrolls to its end', async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  const names = Array.from({ length: 30 }, (_, index) => `Flat ${index + 1}`);
  await owner.performAll(
    names.map((name) => ['property.save', { id: randomUUID(), name, timezone: 'UTC' }]),
  );
  const { page } = await phoneOf(t, world, owner);
  const shown = page.getByText(/^Flat \d+$/);
  await text(page, 'Nothing needs you right now.').waitFor();
  await checkScreen(page, 'home-calm');
  const search = page.getByRole('searchbox', { name: 'Search properties' });
  await search.fill('flat 3');
  await eventually(() => shown.allInnerTexts(), ['Flat 3', 'Flat 30']);
  await search.fill('castle');
  await text(page, 'No property has that name or address').waitFor();
  await button(page, 'Clear search').click();
  await shown.first().hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 600);
    return (await shown.allInnerTexts()).slice(-22);
  }, names.slice(-22));
});
