import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { runTurnover } from '../tests/support/index.js';
import { button, eventually, field, onServer, roomPhoto, showsPicture, text } from './hostSteps.js';
import {
  ADDRESS_NOTE,
  finish,
  FLAT,
  itemCard,
  openRun,
  phoneFor,
  planTurnover,
  reloadInGerman,
  shoot,
  shutter,
  startRun,
  stateOf,
} from './runSteps.js';
import { checkScreen, signIn, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

test('Finish waits for the required photo, which then sits beside its reference', async (t) => {
  const { page, owner } = await startRun(t, world, { rooms: { Bathroom: ['Towels folded'] } });
  await text(page, '1 photo missing: Towels folded').waitFor();
  await text(page, ADDRESS_NOTE).waitFor();
  assert.ok(await button(page, 'Finish').isDisabled());
  await onServer(owner, stateOf, 'in_progress');

  await button(page, 'Take photo: Towels folded').click();
  await showsPicture(button(page, 'Reference: Towels folded'));
  assert.equal(await page.locator('input[type=file]').count(), 0);
  await shoot(page, 'Towels folded');
  await text(page, '1 of 1 done').waitFor();
  assert.ok(await button(page, 'Finish').isEnabled());

  const reference = button(page, 'Enlarge: Reference: Towels folded');
  const result = button(page, 'Enlarge: Your photo: Towels folded');
  await showsPicture(reference);
  await showsPicture(result);
  const [left, right] = [await reference.boundingBox(), await result.boundingBox()];
  assert.equal(left.y, right.y);
  assert.ok(left.x + left.width <= right.x && left.width > 150 && right.width > 150);
  await checkScreen(page, 'run-complete');

  await button(page, 'Finish').click();
  await button(page, 'Cancel').click();
  await finish(page);
  await text(page, 'Sent for review').waitFor();
  await checkScreen(page, 'run-sent');
  await onServer(owner, stateOf, 'submitted');
});

test('"Report issue" starts from the item', async (t) => {
  const { page, owner, turnover } = await startRun(t, world);
  await button(itemCard(page, 'Mirror clean'), 'Report issue').click();
  await eventually(() => field(page, 'Title').inputValue(), 'Mirror clean');
  await button(page, 'Camera').click();
  await shutter(page).click();
  await showsPicture(page.getByLabel('Photo 1').first().locator('..'));
  await button(page, 'Save').click();
  await itemCard(page, 'Mirror clean').getByText('Issue reported').waitFor();
  await onServer(
    owner,
    ({ issues }) => issues.map((issue) => [issue.turnoverItemId, issue.photoIds.length]),
    [[turnover.items[1].id, 1]],
  );
});

test('low storage is shown before the turnover starts', async (t) => {
  const { owner, cleaner } = await planTurnover(world.server, { rooms: FLAT });
  const { page, context } = await phoneFor(t, world);
  await context.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 1000 * 2 ** 20, usage: 801 * 2 ** 20 });
  });
  await openRun(page, cleaner);
  await text(page, 'Storage is almost full').waitFor();
  await checkScreen(page, 'run-low-storage');
  assert.equal(stateOf(await owner.sync()), 'scheduled');
  await button(page, 'Start anyway').click();
  await button(page, 'Take photos').waitFor();
  await onServer(owner, stateOf, 'in_progress');
});

test('a second round shows only what to redo, and why', async (t) => {
  const { owner, cleaner, turnover } = await planTurnover(world.server, { rooms: FLAT });
  await runTurnover(cleaner, turnover, { photoFor: (item, index) => roomPhoto(index + 1) });
  const { page } = await phoneFor(t, world);
  await signIn(page, cleaner);
  await page.getByText('Casa Azul').first().waitFor();
  await page.goto(`/run/${turnover.id}`);
  await text(page, 'Sent for review').waitFor();

  await owner.performAll([
    [
      'turnoverItem.review',
      { id: turnover.items[0].id, verdict: 'flagged', note: 'Stain on towel' },
    ],
    ['turnoverItem.review', { id: turnover.items[3].id, verdict: 'flagged' }],
    ['turnover.requestFixes', { id: turnover.id, round: 1 }],
  ]);
  await text(page, '2 items to redo').waitFor();
  await button(page, 'Start').waitFor();
  assert.equal(stateOf(await owner.sync()), 'needs_fixes');
  await button(page, 'Start').click();
  await text(page, '2 photos missing: Towels folded, Sink clean').waitFor();
  await itemCard(page, 'Towels folded').getByText('Stain on towel').waitFor();
  assert.equal(await itemCard(page, 'Mirror clean').count(), 0);
  await checkScreen(page, 'run-redo');

  await button(page, 'Take photos').click();
  await shoot(page, 'Towels folded');
  await shoot(page, 'Sink clean');
  await finish(page);
  await onServer(owner, ({ turnovers }) => turnovers[0].notifiedRound, 2);
});

test('a turnover given to someone else says so', async (t) => {
  const { page, owner, turnover } = await startRun(t, world);
  await onServer(owner, stateOf, 'in_progress');
  await owner.perform('turnover.reassign', { id: turnover.id, cleanerId: owner.memberId });
  await text(page, 'This turnover is no longer assigned to you').waitFor();
  await checkScreen(page, 'run-reassigned');
});

test('the run fits a small phone in German, a phone held sideways and a laptop', async (t) => {
  const { page } = await startRun(t, world, {
    rooms: {
      'Badezimmer im Obergeschoss': [
        {
          title: 'Handtücher gefaltet und Duschabtrennung streifenfrei gereinigt',
          instruction: 'Zwei große und zwei kleine Handtücher, gedrittelt, Kante zur Wand.',
        },
        { title: 'Seife aufgefüllt', photoRequired: false },
        'Spiegel',
      ],
      Küche: ['Spüle'],
    },
    photoFor: async (item, index) =>
      sharp(await roomPhoto(index))
        .resize(450, 600)
        .toBuffer(),
  });
  await button(page, 'Take photos').waitFor();
  await reloadInGerman(page);
  const sizes = { small: [320, 568], sideways: [844, 390], laptop: [1280, 800] };
  for (const [name, [width, height]] of Object.entries(sizes)) {
    await page.setViewportSize({ width, height });
    await button(page, 'Fotografieren').waitFor();
    await checkScreen(page, `run-${name}`);
    await button(page, 'Fotografieren').click();
    await button(page, 'Foto aufnehmen').click({ trial: true });
    await checkScreen(page, `camera-${name}`);
    await button(page, 'Kamera schließen').click();
  }
});
