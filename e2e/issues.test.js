import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { flagIssueIdFor } from '#core';
import {
  addPhoto,
  createChecklist,
  createTeam,
  scheduleTurnover,
  submittedTurnover,
} from '../tests/support/index.js';
import {
  button,
  card,
  dropdown,
  eventually,
  field,
  goBack,
  onServer,
  phoneOf,
  pickFromGallery,
  roomPhoto,
  showsPicture,
  tab,
  text,
} from './hostSteps.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

const photoFor = (_, index) => roomPhoto(index);

const raise = async (client, { propertyId }, title, details) => {
  const id = randomUUID();
  await client.perform('issue.save', { id, propertyId, title, ...details });
  return id;
};

const attachPhoto = async (client, issueId, index) => {
  const { id } = await addPhoto(client, { issueId }, { bytes: await roomPhoto(index) });
  await client.perform('issue.save', { id: issueId, photoIds: [id] });
  return id;
};

test('acceptance 10: filtering to urgent shows only urgent issues', async (t) => {
  const { owner, cleaner } = await createTeam(world.server);
  const azul = await createChecklist(owner, { references: false });
  const loft = await createChecklist(owner, { name: 'Harbour Loft', references: false });
  const { page } = await phoneOf(t, world, owner);
  await tab(page, 'Issues').click();
  await page.getByRole('heading', { name: 'No open issues' }).waitFor();
  await checkScreen(page, 'issues-empty');

  await attachPhoto(owner, await raise(owner, azul, 'Gas smell', { priority: 'urgent' }), 1);
  await raise(owner, azul, 'Loose handle', { priority: 'low' });
  await raise(owner, loft, 'No hot water', {
    priority: 'urgent',
    status: 'in_progress',
    assigneeId: cleaner.memberId,
  });
  await raise(owner, loft, 'Torn curtain', { priority: 'high' });
  await raise(owner, loft, 'Broken lock', { priority: 'urgent', status: 'resolved' });
  const titles = async () => {
    const rows = await card(page, /Low|High|Urgent/).allInnerTexts();
    return rows.map((row) => row.split('\n')[0]);
  };
  await eventually(titles, ['No hot water', 'Gas smell', 'Torn curtain', 'Loose handle']);
  const chosenStatus = dropdown(page, 'Status').locator('option:checked');
  assert.equal(await chosenStatus.textContent(), 'Open');
  await showsPicture(card(page, 'Gas smell'));
  await checkScreen(page, 'issues');

  await page.getByRole('radio', { name: 'Urgent' }).click();
  await eventually(titles, ['No hot water', 'Gas smell']);
  await dropdown(page, 'Status').selectOption('All');
  await eventually(titles, ['No hot water', 'Gas smell', 'Broken lock']);
  await dropdown(page, 'Property').selectOption('Casa Azul');
  await eventually(titles, ['Gas smell']);
  await dropdown(page, 'Status').selectOption('Resolved');
  await button(page, 'Clear filters').click();

  await owner.perform('property.delete', { id: loft.propertyId });
  await eventually(titles, ['Gas smell', 'Loose handle']);
});

test('a cleaner reports an issue with photos from a run item while offline', async (t) => {
  const team = await createTeam(world.server);
  const turnover = await scheduleTurnover(team, await createChecklist(team.owner, { photoFor }));
  const { page, context } = await phoneOf(t, world, team.cleaner);
  await card(page, 'Ready offline').click();
  await page.getByRole('button', { name: /^Report issue/ }).waitFor();
  await context.setOffline(true);
  await page.getByRole('button', { name: /^Report issue/ }).click();
  assert.equal(await field(page, 'Title').inputValue(), 'Towels folded');

  for (const number of [1, 2]) {
    await button(page, 'Camera').click();
    await page.getByRole('button', { name: /^Take photo/ }).click();
    await button(page, `Remove: Photo ${number}`).waitFor();
  }
  await page.getByRole('radio', { name: 'High' }).click();
  await field(page, 'Note').fill('x'.repeat(2001));
  await button(page, 'Save').click();
  await page.getByRole('alert').getByText('2000').waitFor();
  assert.equal((await field(page, 'Note').inputValue()).length, 2001);
  await field(page, 'Note').fill('One towel is torn.');
  await checkScreen(page, 'issue-new');
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /2 photos/ }).waitFor();
  assert.deepEqual((await team.owner.sync()).issues, []);

  await context.setOffline(false);
  const reported = ({ issues, photos }) =>
    issues.map(({ note, priority, turnoverItemId, photoIds }) => ({
      note,
      priority,
      turnoverItemId,
      uploaded: photos.filter(({ id, uploadedAt }) => uploadedAt && photoIds.includes(id)).length,
    }));
  await onServer(team.owner, reported, [
    {
      note: 'One towel is torn.',
      priority: 'high',
      turnoverItemId: turnover.items[0].id,
      uploaded: 2,
    },
  ]);
});

test('an edit sends only what changed, so it merges with a co-host’s', async (t) => {
  const { owner, cohost } = await createTeam(world.server, { roles: ['cohost'] });
  const id = await raise(owner, await createChecklist(owner, { references: false }), 'Stain');
  const removed = await attachPhoto(owner, id, 0);
  const { page, context } = await phoneOf(t, world, owner);
  await tab(page, 'Issues').click();
  await card(page, 'Stain').click();
  await button(page, 'Remove: Photo 1').waitFor();
  await context.setOffline(true);

  await cohost.perform('issue.save', { id, note: 'Red wine', priority: 'high' });
  const kept = await attachPhoto(cohost, id, 1);
  await field(page, 'Title').fill('Stain on the sofa');
  await dropdown(page, 'Assignee').selectOption(cohost.memberId);
  await button(page, 'Remove: Photo 1').click();
  await pickFromGallery(page, await roomPhoto(2));
  await button(page, 'Remove: Photo 1').waitFor();
  await button(page, 'Save').click();
  await card(page, 'Stain on the sofa').waitFor();
  await context.setOffline(false);

  await onServer(
    owner,
    ({ issues: [issue] }) => [issue.title, issue.note, issue.priority, issue.assigneeId],
    ['Stain on the sofa', 'Red wine', 'high', cohost.memberId],
  );
  const [{ photoIds }] = (await owner.sync()).issues;
  assert.deepEqual([photoIds.length, photoIds[0], photoIds.includes(removed)], [2, kept, false]);
});

test('two hosts add to one note, and Discard then touches no old photo', async (t) => {
  const { owner, cohost } = await createTeam(world.server, { roles: ['cohost'] });
  const azul = await createChecklist(owner, { references: false });
  const id = await raise(owner, azul, 'Leak', { note: 'Under the sink.' });
  const photoId = await attachPhoto(owner, id, 0);
  const { page } = await phoneOf(t, world, owner);
  await tab(page, 'Issues').click();
  await card(page, 'Leak').click();
  await field(page, 'Note').fill('Under the sink. Guest told.');
  await cohost.perform('issue.save', {
    id,
    title: 'Leak in the kitchen',
    note: 'Under the sink. Plumber called.',
  });
  await button(page, 'Keep both').scrollIntoViewIfNeeded();
  assert.equal(await field(page, 'Title').inputValue(), 'Leak in the kitchen');
  await button(page, 'Save').click();
  await page.getByText('Choose what to keep').waitFor();
  await checkScreen(page, 'issue-clash');
  await button(page, 'Keep both').click();
  await button(page, 'Save').click();

  await card(page, 'Leak').click();
  await button(page, 'Remove: Photo 1').click();
  await pickFromGallery(page, await roomPhoto(1));
  await button(page, 'Remove: Photo 1').waitFor();
  await goBack(page);
  await button(page, 'Discard').click();
  await tab(page, 'Settings').click();
  await text(page, 'Everything is sent').waitFor();
  await onServer(
    owner,
    ({ issues: [issue], photos }) => [issue.note, issue.photoIds, photos.length],
    ['Under the sink. Plumber called.\nGuest told.', [photoId], 1],
  );
});

test('what an assignee has typed stays when the issue is taken from them', async (t) => {
  const { owner, cleaner } = await createTeam(world.server);
  const azul = await createChecklist(owner, { references: false });
  const id = await raise(owner, azul, 'Leak', { assigneeId: cleaner.memberId });
  const { page, context } = await phoneOf(t, world, cleaner);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await tab(page, 'Issues').click();
  await card(page, 'Leak').click();
  await field(page, 'Note').fill('The washer is worn.');
  await owner.perform('issue.save', { id, assigneeId: null });
  await text(page, 'This can no longer be saved').waitFor();
  await checkScreen(page, 'issue-stranded');
  await button(page, 'Copy my text').click();
  await eventually(
    () => page.evaluate(() => navigator.clipboard.readText()),
    'Leak\nThe washer is worn.',
  );
});

test('a new issue needs a property and a title, and takes five photos', async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  await createChecklist(owner, { references: false });
  const loft = await createChecklist(owner, { name: 'Harbour Loft', references: false });
  const { page } = await phoneOf(t, world, owner, { viewport: { width: 320, height: 640 } });
  await tab(page, 'Issues').click();
  await button(page, 'Report issue').click();
  await button(page, 'Save').click();
  await eventually(() => page.getByRole('alert').count(), 2);
  await checkScreen(page, 'issue-errors-320');

  await dropdown(page, 'Property').selectOption('Harbour Loft');
  for (const number of [1, 2, 3, 4, 5]) {
    await pickFromGallery(page, await roomPhoto(number));
    await button(page, `Remove: Photo ${number}`).waitFor();
  }
  assert.equal(await button(page, 'Gallery').count(), 0);
  await field(page, 'Title').fill('Scratched floor');
  await button(page, 'Save').click();
  await onServer(
    owner,
    ({ issues }) =>
      issues.map(({ propertyId, title, photoIds }) => [propertyId, title, photoIds.length]),
    [[loft.propertyId, 'Scratched floor', 5]],
  );
});

test('a flag’s issue shows its item and photo, and the cleaner can only read it', async (t) => {
  const team = await createTeam(world.server);
  const checklist = await createChecklist(team.owner, { photoFor });
  const turnover = await submittedTurnover(team, checklist, { photoFor });
  const [{ id }] = turnover.items;
  await team.owner.perform('turnoverItem.review', {
    id,
    verdict: 'flagged',
    note: 'Stain on towel',
  });

  const { page } = await phoneOf(t, world, team.cleaner);
  await tab(page, 'Issues').click();
  await card(page, 'Towels folded').click();
  await text(page, 'Stain on towel').waitFor();
  assert.equal(await button(page, 'Save').count(), 0);
  await showsPicture(page.getByRole('button', { name: 'Towels folded' }));
  await checkScreen(page, 'issue-read-only');

  const host = (await phoneOf(t, world, team.owner)).page;
  await host.goto(`/edit-issue?issueId=${flagIssueIdFor(id)}`);
  await text(host, 'Bathroom · Towels folded').waitFor();
  await showsPicture(host.getByRole('button', { name: 'Towels folded' }));
  await checkScreen(host, 'issue-edit');
  await button(host, 'Open turnover').click();
  await host.waitForURL(new RegExp(`/review/${turnover.id}`));
});

test('an issue’s photo survives the app being killed before Save', async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  await createChecklist(owner, { references: false });
  const { page } = await phoneOf(t, world, owner);
  await tab(page, 'Issues').click();
  await button(page, 'Report issue').click();
  await pickFromGallery(page, await roomPhoto(0));
  await button(page, 'Remove: Photo 1').waitFor();
  await page.waitForURL(/unsavedIds=/);
  await page.reload();
  await field(page, 'Title').fill('Stain');
  await button(page, 'Save').click();

  const arrived = ({ issues, photos }) =>
    photos.filter(({ id, uploadedAt }) => uploadedAt && issues[0].photoIds.includes(id)).length;
  await onServer(owner, arrived, 1);
});
