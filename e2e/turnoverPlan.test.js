import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS } from '#core';
import {
  addMember,
  approvedTurnover,
  createChecklist,
  createTeam,
  runTurnover,
  scheduleTurnover,
} from '../tests/support/index.js';
import { button, card, dropdown, eventually, onServer, phoneOf, tab, text } from './hostSteps.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

const plans = ({ turnovers }) =>
  turnovers.map(({ cleanerId, inspectorId, dueAt, cancelledAt }) => ({
    cleanerId,
    inspectorId,
    dueAt,
    cancelled: Boolean(cancelledAt),
  }));

test('a host in another timezone starts, reassigns and cancels a turnover', async (t) => {
  const team = await createTeam(world.server, { roles: ['cleaner', 'inspector'] });
  const { owner, cleaner, inspector } = team;
  await createChecklist(owner, { timezone: 'Europe/Madrid' });
  const { page } = await phoneOf(t, world, owner, { timezoneId: 'America/New_York' });
  await card(page, 'Casa Azul').click();
  await button(page, 'Start turnover').click();

  await dropdown(page, 'Inspector').selectOption(inspector.memberId);
  await page.getByLabel('Due time').fill('');
  await button(page, 'Start turnover').click();
  await page.getByRole('alert').getByText('date and time').waitFor();
  // Madrid's clocks went forward that night.
  await page.getByLabel('Due time').fill('2031-03-30T11:00');
  await page.getByText(/Where you are, that is Mar 30, 2031, 5:00\sAM/).waitFor();
  await checkScreen(page, 'plan');
  await button(page, 'Start turnover').click();
  await card(page, /Mar 30, 2031, 11:00\sAM \(Madrid\).*Scheduled.*Carla/).waitFor();
  const plan = {
    cleanerId: cleaner.memberId,
    inspectorId: inspector.memberId,
    dueAt: '2031-03-30T09:00:00.000Z',
    cancelled: false,
  };
  await onServer(owner, plans, [plan]);

  await button(page, 'Reassign or cancel').click();
  assert.equal(await page.getByLabel('Due time').inputValue(), '2031-03-30T11:00');
  await dropdown(page, 'Cleaner').selectOption(owner.memberId);
  await dropdown(page, 'Inspector').selectOption('Nobody');
  // Another host moves it while the form is open.
  const [{ id }] = (await owner.sync()).turnovers;
  plan.dueAt = '2031-04-01T10:00:00.000Z';
  await owner.perform('turnover.reassign', { id, dueAt: plan.dueAt });
  await eventually(() => page.getByLabel('Due time').inputValue(), '2031-04-01T12:00');
  await checkScreen(page, 'plan-edit');
  await button(page, 'Save').click();
  await card(page, /Scheduled.*Olivia/).waitFor();
  const reassigned = { ...plan, cleanerId: owner.memberId, inspectorId: null };
  await onServer(owner, plans, [reassigned]);

  await button(page, 'Reassign or cancel').click();
  await button(page, 'Cancel turnover').click();
  await button(page, 'Yes, call it off').click();
  await card(page, 'Cancelled').waitFor();
  assert.equal(await button(page, 'Reassign or cancel').count(), 0);
  await onServer(owner, plans, [{ ...reassigned, cancelled: true }]);
});

test('the next turnover takes four taps, and a past or second one is questioned', async (t) => {
  const team = await createTeam(world.server, { roles: ['cleaner', 'inspector'] });
  const { owner, cleaner, inspector } = team;
  await addMember(owner, 'cleaner');
  const checklist = await createChecklist(owner, { timezone: 'UTC', references: false });
  const dayIn = (days) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);
  await scheduleTurnover(team, checklist, { dueAt: `${dayIn(-3)}T10:30:00Z` });
  const { page } = await phoneOf(t, world, owner);
  const nextWeek = page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last();

  const taps = [
    card(page, 'No open issues'),
    button(page, 'Start turnover'),
    nextWeek,
    button(page, 'Start turnover'),
  ];
  for (const target of taps) await target.click();
  const dueTimes = (rows) => plans(rows).sort((a, b) => a.dueAt.localeCompare(b.dueAt));
  const onDays = (...days) =>
    days.map((day) => ({
      cleanerId: cleaner.memberId,
      inspectorId: inspector.memberId,
      dueAt: `${dayIn(day)}T10:30:00.000Z`,
      cancelled: false,
    }));
  await onServer(owner, dueTimes, onDays(-3, 7));

  const question = page.getByRole('dialog');
  await button(page, 'Start turnover').click();
  await nextWeek.click();
  await button(page, 'Start turnover').click();
  await question.getByText('already has a turnover that day').waitFor();
  await checkScreen(page, 'plan-duplicate');
  await button(question, 'Cancel').click();
  await page.getByLabel('Due time').fill(`${dayIn(-1)}T10:30`);
  await button(page, 'Start turnover').click();
  await question.getByText('has already passed').waitFor();
  await button(question, 'Keep it').click();
  await onServer(owner, dueTimes, onDays(-3, -1, 7));
});

test('an empty checklist and a team without a cleaner are explained', async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  const { rooms } = await createChecklist(owner, { rooms: { Bathroom: [] } });
  const { page } = await phoneOf(t, world, owner);
  await card(page, 'Casa Azul').click();
  await button(page, 'Start turnover').click();
  await text(page, 'The checklist is empty').waitFor();
  await checkScreen(page, 'plan-empty-checklist');

  await owner.perform('item.save', { id: crypto.randomUUID(), roomId: rooms[0].id, title: 'Tub' });
  await text(page, 'No cleaner on your team yet').waitFor();
  await button(page, 'Start turnover').click();
  await page.getByRole('alert').getByText('required').waitFor();
  await checkScreen(page, 'plan-no-cleaner');
  await dropdown(page, 'Cleaner').selectOption('Olivia · Owner');
  await button(page, 'Start turnover').click();
  await card(page, /Scheduled.*Olivia/).waitFor();
});

test('the history is newest first, and filters by state', async (t) => {
  const team = await createTeam(world.server);
  const { owner, cleaner } = team;
  const checklist = await createChecklist(owner);
  await owner.perform('property.save', {
    id: checklist.propertyId,
    addressNote: 'Rua das Flores 12, 2nd floor. Key box by the door.',
  });
  const dueOn = (day) => scheduleTurnover(team, checklist, { dueAt: `2031-05-0${day}T10:00:00Z` });
  await dueOn(3);
  await runTurnover(cleaner, await dueOn(1), { upload: false });
  await owner.perform('turnover.cancel', { id: (await dueOn(2)).id });
  await approvedTurnover(team, checklist);

  const { page } = await phoneOf(t, world, owner);
  await card(page, /Casa Azul.*No open issues/).click();
  await tab(page, 'Turnovers').click();
  const states = () =>
    card(page, 'Carla')
      .getByText(/^(Scheduled|Cancelled|Waiting to upload|Approved)$/)
      .allInnerTexts();
  await eventually(states, ['Scheduled', 'Cancelled', 'Waiting to upload', 'Approved']);
  await checkScreen(page, 'property-turnovers');

  const expected = {
    Scheduled: ['Scheduled'],
    Submitted: ['Waiting to upload'],
    Approved: ['Approved'],
    Cancelled: ['Cancelled'],
    'Needs fixes': [],
  };
  for (const [label, shown] of Object.entries(expected)) {
    await dropdown(page, 'State').selectOption({ label });
    await eventually(states, shown);
  }
  await text(page, 'No turnovers in this state').waitFor();

  await tab(page, 'Issues').click();
  await page.waitForURL(/\/issues/);
  await page.reload();
  await page.getByText('Anything reported').waitFor();
  await page.getByRole('heading', { name: 'Casa Azul' }).waitFor();
  await checkScreen(page, 'property-issues');
});
