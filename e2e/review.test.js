import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  addPhoto,
  runTurnover,
  scheduleTurnover,
  submittedTurnover,
  uploadAll,
} from '../tests/support/index.js';
import {
  approve,
  button,
  card,
  flag,
  openAs,
  requestFixes,
  roomPhoto,
  scrollTo,
  sees,
  serverRow,
  setUpProperty,
  shootAndFinish,
  showsImages,
} from './reviewSupport.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

test('a flag opens an issue, and the cleaner redoes that item in a second round', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const turnover = await submittedTurnover(team, checklist, { photoFor: roomPhoto });
  const { page } = await openAs(t, world, team.owner, `/review/${turnover.id}`);
  const towels = card(page, 'Towels folded');
  await showsImages(towels, 2);
  await sees(page, 'To request fixes, flag an item first.');
  assert.ok(await button(page, 'Request fixes').isDisabled());
  await checkScreen(page, 'review');

  await button(page, 'Flag: Towels folded').click();
  await button(page, 'Flag item').click();
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await checkScreen(page, 'review-flag-sheet');
  await button(page, 'Close').click();
  await flag(page, 'Towels folded', 'Stain on towel');
  await button(page, 'OK: Sink clean').click();
  await sees(card(page, 'Sink clean'), 'Marked OK by Olivia');
  await checkScreen(page, 'review-flagged');

  const issue = await serverRow(team.owner, 'issues', () => true);
  assert.deepEqual(
    [issue.status, issue.note, issue.turnoverItemId],
    ['open', 'Stain on towel', turnover.items[0].id],
  );
  await button(towels, 'View issue').click();
  assert.equal(await page.getByRole('textbox', { name: /^Note/ }).inputValue(), 'Stain on towel');
  await page.goBack();

  await button(page, 'Request fixes').click();
  await sees(page, 'Carla will be asked to redo 1 item.');
  await checkScreen(page, 'review-confirm-fixes');
  await button(page, 'Send request').click();
  await sees(page, 'Carla has 1 item to redo.');
  await serverRow(team.cleaner, 'turnovers', ({ state }) => state === 'needs_fixes');
  await serverRow(team.cleaner, 'notifications', ({ type }) => type === 'fixes_requested');
  await checkScreen(page, 'review-needs-fixes');

  const cleaner = await openAs(t, world, team.cleaner, `/run/${turnover.id}`);
  await sees(card(cleaner.page, 'Towels folded'), 'Stain on towel');
  assert.equal(await card(cleaner.page, 'Sink clean').count(), 0);
  await shootAndFinish(cleaner.page);

  await page.getByRole('radio', { name: 'Needs a look (1)' }).click();
  await sees(towels, 'Redone');
  await sees(towels, 'Sent back with: Stain on towel');
  await card(page, 'Sink clean').waitFor({ state: 'detached' });
  await showsImages(towels, 2);
  await checkScreen(page, 'review-second-round');
  await button(towels, 'Enlarge: Result: Towels folded').click();
  await page.getByRole('radio', { name: 'Round 1' }).click();
  await page.getByRole('dialog', { name: 'Round 1: Towels folded' }).waitFor();
  await button(page, 'Close').click();

  await button(page, 'OK: Towels folded').click();
  await button(towels, 'Resolved issue').waitFor();
  await approve(page);
  await sees(page, 'Sealed');
  assert.equal(await button(page, 'OK: Towels folded').count(), 0);
  await checkScreen(page, 'review-approved');

  await button(page, 'View evidence').click();
  await sees(card(page, 'Turnover photo: Towels folded'), 'Round 2');
  await sees(card(page, 'Replaced: Towels folded'), 'Round 1');
});

test('an inspector goes from the notification to sealed evidence', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const turnover = await scheduleTurnover(team, checklist);
  const { page } = await openAs(t, world, team.inspector, `/review/${turnover.id}`);
  await sees(page, 'Carla has not started yet');
  for (const name of ['Approve', 'Reassign or cancel', 'OK: Towels folded']) {
    assert.equal(await button(page, name).count(), 0, name);
  }

  await runTurnover(team.cleaner, turnover, { photoFor: roomPhoto });
  await page.goto('/inbox');
  await page
    .getByRole('button', { name: /Casa Azul/ })
    .first()
    .click();
  await button(page, 'OK: Towels folded').click();
  await flag(page, 'Sink clean', 'Tap drips');
  await button(page, 'Approve').click();
  await sees(page, /Approval is final.*1 item stays flagged.*1 issue stays open/s);
  await checkScreen(page, 'review-confirm-approve');
  await button(page, 'Approve and seal').click();

  await button(page, 'View evidence').click();
  await sees(page, 'Sealed');
  await sees(card(page, 'Summary'), 'Ines');
  const sealed = await serverRow(team.owner, 'turnovers', ({ sealedAt }) => sealedAt);
  assert.equal(sealed.reviewerId, team.inspector.memberId);
  assert.equal((await serverRow(team.owner, 'issues', () => true)).status, 'open');
});

test('a host follows the work, and what is unusual stands out', async (t) => {
  const optional = (title) => ({ title, photoRequired: false });
  const { team, checklist } = await setUpProperty(world, {
    rooms: {
      Bedroom: [{ title: 'Bed made', instruction: 'Two pillows a side' }, 'Balcony swept'],
      Kitchen: ['Sink clean', optional('Plants watered'), optional('Bins emptied')],
    },
  });
  const { id, items } = await scheduleTurnover(team, checklist);
  const [bed, balcony, sink, , bins] = items;
  const { cleaner } = team;
  const shoot = async (item, upload) => {
    const bytes = await roomPhoto(item, items.indexOf(item));
    const photo = await addPhoto(cleaner, { turnoverItemId: item.id }, { bytes, upload });
    await cleaner.perform('turnoverItem.complete', { id: item.id, photoId: photo.id });
    return photo;
  };
  const { page } = await openAs(t, world, team.owner, `/review/${id}`);
  await cleaner.perform('turnover.open', { id, round: 1 });
  await shoot(bed, true);
  await sees(page, /1 of 5 done/);
  await showsImages(card(page, 'Bed made'), 2);
  await checkScreen(page, 'review-in-progress');
  await button(page, 'Reassign or cancel').click();
  await page.waitForURL(`**/plan?turnoverId=${id}`);
  await page.goBack();

  const late = await shoot(sink, false);
  await cleaner.performAll([
    ['turnoverItem.skip', { id: balcony.id, naReason: 'Door was locked' }],
    ['turnoverItem.complete', { id: bins.id }],
    ['turnover.submit', { id, round: 1 }],
  ]);
  await sees(page, '1 photo is waiting to upload. You can approve once it arrives.');
  assert.ok(await button(page, 'Approve').isDisabled());
  await scrollTo(page, card(page, 'Bins emptied'));
  await sees(card(page, 'Bins emptied'), 'Marked done. No photo was required.');
  await page.getByRole('radio', { name: 'Needs a look (3)' }).click();
  await sees(card(page, 'Balcony swept'), 'Not applicable: Door was locked');
  await sees(card(page, 'Sink clean'), 'Waiting to upload');
  await sees(card(page, 'Plants watered'), 'Left undone. This item is optional.');
  await card(page, 'Balcony swept').evaluate((element) => element.scrollIntoView());
  await checkScreen(page, 'review-unusual');

  await uploadAll(cleaner, [late]);
  await page.getByRole('radio', { name: 'All (5)' }).click();
  await showsImages(card(page, 'Sink clean'), 2);
  await button(page, 'Approve').click({ trial: true });
});

test('a photo that was lost can be asked for again without a flag', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const { id, photos } = await submittedTurnover(team, checklist, { upload: false });
  await uploadAll(team.cleaner, [photos[1]]);
  await team.cleaner.perform('photo.reportLost', { id: photos[0].id });
  const { page } = await openAs(t, world, team.owner, `/review/${id}`);
  await sees(card(page, 'Towels folded'), 'Never arrived');
  await button(page, 'Approve').click();
  await sees(page, /1 photo will be listed as never arrived/);
  await button(page, 'Cancel').click();
  await requestFixes(page);
  await sees(card(page, 'Towels folded'), 'To redo');
  await serverRow(team.cleaner, 'turnovers', ({ state }) => state === 'needs_fixes');
});
