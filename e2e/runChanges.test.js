import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY_MS } from '#core';
import { runTurnover } from '../tests/support/index.js';
import { button, field, onServer, showsPicture, text } from './hostSteps.js';
import {
  aimingAt,
  finish,
  FLAT,
  itemCard,
  openRun,
  phoneFor,
  planTurnover,
  shoot,
  startRun,
  stateOf,
} from './runSteps.js';
import { checkScreen, eventually, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld({ cachesApp: true });
});
after(() => world.close());

const WHY = 'Why does this not apply?';

const goOffline = async ({ page, context }) => {
  await text(page, 'Ready offline').waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
};

const withPhoto = ({ turnoverItems }) =>
  turnoverItems
    .filter((item) => item.photoId)
    .map((item) => item.titleSnapshot)
    .sort();

test('a slip can be taken back, and no change of plan costs the cleaner work', async (t) => {
  const run = await startRun(t, world);
  const { page, context, owner, cleaner, turnover } = run;
  const giveTo = ({ memberId }) =>
    owner.perform('turnover.reassign', { id: turnover.id, cleanerId: memberId });

  await t.test('Mark done can be undone', async () => {
    await button(itemCard(page, 'Soap refilled'), 'Mark done').click();
    await text(page, '1 of 5 done').waitFor();
    await button(itemCard(page, 'Soap refilled'), 'Undo').click();
    await text(page, '0 of 5 done').waitFor();
  });

  await t.test('N/A asks before it drops a photo', async () => {
    await button(page, 'Take photos').click();
    await shoot(page, 'Towels folded');
    await showsPicture(button(page, 'Retake: Towels folded'));
    await button(page, 'Close camera').click();
    await button(itemCard(page, 'Towels folded'), 'N/A').click();
    await page.getByRole('radio', { name: 'Broken or missing' }).click();
    await button(page, 'Mark N/A').click();
    await text(page, 'Use N/A instead of your photo?').waitFor();
    await button(page, 'Cancel').click();
    await button(page, 'Close').click();
    await showsPicture(button(page, 'Enlarge: Your photo: Towels folded'));
  });

  await t.test('a typed reason outlasts a reassignment, and the work comes back', async () => {
    await onServer(owner, withPhoto, ['Towels folded']);
    await goOffline(run);
    await button(page, 'Take photos').click();
    await shoot(page, 'Mirror clean');
    await aimingAt(page, 'Sink clean').waitFor();
    await button(page, 'N/A').click();
    await field(page, WHY).fill('The water is off');
    await giveTo(owner);
    await context.setOffline(false);
    await button(page, 'Copy my text').waitFor();
    assert.equal(await field(page, WHY).inputValue(), 'The water is off');
    await checkScreen(page, 'run-na-stranded');
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await text(page, 'This turnover is no longer assigned to you').waitFor();
    const sent = ({ photos }) =>
      photos.filter(({ takenBy, uploadedAt }) => takenBy === cleaner.memberId && uploadedAt).length;
    await onServer(owner, sent, 2);

    await giveTo(cleaner);
    await text(page, '2 of 5 done').waitFor();
  });

  await t.test('after a cancellation the photos stay on their items', async () => {
    await button(page, 'Take photos').waitFor();
    await goOffline(run);
    await button(page, 'Take photos').click();
    await shoot(page, 'Sink clean');
    await showsPicture(button(page, 'Retake: Sink clean'));
    await button(page, 'Close camera').click();
    await button(itemCard(page, 'Oven empty'), 'N/A').click();
    await field(page, WHY).fill('There is no oven');
    await owner.perform('turnover.cancel', { id: turnover.id });
    await context.setOffline(false);
    await button(page, 'Copy my text').waitFor();
    assert.equal(await field(page, WHY).inputValue(), 'There is no oven');
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await onServer(owner, withPhoto, ['Mirror clean', 'Sink clean', 'Towels folded']);
    await text(page, 'This turnover was cancelled').waitFor();
    await text(page, '3 of 5 done').waitFor();
    await showsPicture(button(page, 'Enlarge: Your photo: Sink clean'));
    assert.equal(await page.getByText(/not sent/).count(), 0);
  });
});

test('the camera visits an optional item that was sent back, and Finish names it', async (t) => {
  const { owner, cleaner, turnover } = await planTurnover(world.server, { rooms: FLAT });
  await runTurnover(cleaner, turnover);
  const flag = ({ id }, note) => ['turnoverItem.review', { id, verdict: 'flagged', note }];
  await owner.performAll([
    flag(turnover.items[0], 'Stain on towel'),
    flag(turnover.items[2], 'Nearly empty'),
    ['turnover.requestFixes', { id: turnover.id, round: 1 }],
  ]);
  const { page } = await phoneFor(t, world);
  await openRun(page, cleaner);

  await button(page, 'Take photos').click();
  await shoot(page, 'Towels folded');
  await aimingAt(page, 'Soap refilled').waitFor();
  await text(page, 'Nearly empty').waitFor();
  await checkScreen(page, 'camera-redo');
  await button(page, 'Skip').click();
  await button(page, 'Finish').click();
  await page
    .getByRole('dialog')
    .getByText('1 item sent back is not redone: Soap refilled')
    .waitFor();
  await checkScreen(page, 'run-unanswered');
  await button(page, 'Cancel').click();
  await button(page, 'Take photos').click();
  await aimingAt(page, 'Soap refilled').waitFor();
  await button(page, 'Mark done').click();
  await text(page, '5 of 5 done').waitFor();
});

test('a turnover due in days asks first, and one begun offline follows the checklist', async (t) => {
  const { owner, cleaner, turnover } = await planTurnover(world.server, {
    rooms: { Hall: ['Keys in box', 'Mat shaken'] },
    dueAt: new Date(Date.now() + 3 * DAY_MS).toISOString(),
  });
  const phone = await phoneFor(t, world);
  const { page, context } = phone;
  await openRun(page, cleaner);
  await text(page, 'Start this turnover now?').waitFor();
  await checkScreen(page, 'run-early');
  await button(page, 'Just look').click();
  await text(page, 'Not started yet').waitFor();
  await checkScreen(page, 'run-looking');
  assert.equal(stateOf(await owner.sync()), 'scheduled');

  await goOffline(phone);
  await page.reload();
  await button(page, 'Start now').click();
  await button(page, 'Take photos').click();
  await shoot(page, 'Keys in box');
  await shoot(page, 'Mat shaken');
  await finish(page);
  const { items } = await owner.sync();
  const { id, roomId } = items.find(({ title }) => title === 'Keys in box');
  await owner.performAll([
    ['item.delete', { id }],
    ['item.save', { id: randomUUID(), roomId, title: 'Check smoke alarm', sortOrder: 2 }],
  ]);

  await context.setOffline(false);
  await text(page, 'The host added 1 item').waitFor();
  await text(page, '2 of 3 done').waitFor();
  await showsPicture(button(page, 'Enlarge: Your photo: Keys in box'));
  await checkScreen(page, 'run-added');
  await button(page, 'Take photos').click();
  await shoot(page, 'Check smoke alarm');
  await finish(page);
  await onServer(
    owner,
    ({ turnovers }) => turnovers.find((one) => one.id === turnover.id).notifiedRound,
    1,
  );
  await text(page, 'Sent for review').waitFor();
  await eventually(() => page.getByRole('button', { name: /not sent/ }).count(), 0);
  assert.deepEqual(withPhoto(await owner.sync()), [
    'Check smoke alarm',
    'Keys in box',
    'Mat shaken',
  ]);
});
