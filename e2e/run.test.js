import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { runTurnover } from '../server/test/support/index.js';
import {
  button,
  eventually,
  field,
  onServer,
  roomPhoto,
  showsPicture,
  tab,
  text,
} from './hostSteps.js';
import {
  ADDRESS_NOTE,
  aimingAt,
  finish,
  itemCard,
  openRun,
  planTurnover,
  shoot,
  shutter,
} from './runSteps.js';
import { checkScreen, signIn, startWorld } from './support/index.js';

const FLAT = {
  Bathroom: [
    { title: 'Towels folded', instruction: 'Two large and two small, folded in thirds.' },
    'Mirror clean',
    { title: 'Soap refilled', photoRequired: false },
  ],
  Kitchen: ['Sink clean', 'Oven empty'],
};

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

const phoneFor = async (t, options) => {
  const phone = await world.newPhone(options);
  t.after(() => phone.context.close());
  return phone;
};

const startRun = async (t, { rooms = FLAT, photoFor, ...phoneOptions } = {}) => {
  const story = await planTurnover(world.server, { rooms, photoFor });
  const phone = await phoneFor(t, phoneOptions);
  await openRun(phone.page, story.cleaner);
  return { ...story, ...phone };
};

const statuses = ({ turnoverItems }) =>
  Object.fromEntries(turnoverItems.map((item) => [item.titleSnapshot, item.status]));
const stateOf = ({ turnovers }) => turnovers[0].state;

test('Finish waits for the required photo, which then sits beside its reference', async (t) => {
  const { page, owner } = await startRun(t, { rooms: { Bathroom: ['Towels folded'] } });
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

test('the camera walks through the rooms, with retake, skip and N/A in reach', async (t) => {
  const { page, owner, turnover } = await startRun(t);
  await text(page, 'Ready offline').waitFor();
  await checkScreen(page, 'run-start');
  await button(page, 'Take photos').click();
  await shutter(page).click({ trial: true });
  await page.getByRole('switch', { name: 'Torch' }).click();
  await shoot(page, 'Towels folded');
  await aimingAt(page, 'Mirror clean').waitFor();
  await showsPicture(button(page, 'Retake: Towels folded'));
  await checkScreen(page, 'camera');
  await button(page, 'Reference: Mirror clean').click();
  await checkScreen(page, 'camera-reference');

  await button(page, 'Retake: Towels folded').click();
  await shoot(page, 'Towels folded');
  await aimingAt(page, 'Mirror clean').waitFor();
  await button(page, 'Skip').click();
  await aimingAt(page, 'Sink clean').waitFor();
  await button(page, 'N/A').click();
  await field(page, 'Why does this not apply?').fill('no');
  await button(page, 'Mark N/A').click();
  await text(page, 'Enter 3 to 200 characters.').waitFor();
  await checkScreen(page, 'camera-na');
  await page.getByRole('radio', { name: 'Broken or missing' }).click();
  await button(page, 'Mark N/A').click();
  await shoot(page, 'Oven empty');

  await text(page, 'Reason: Broken or missing').waitFor();
  await text(page, '1 photo missing: Mirror clean').waitFor();
  await checkScreen(page, 'run-kitchen');
  await button(page, 'Take photos').click();
  await shoot(page, 'Mirror clean');
  await text(page, '4 of 5 done').waitFor();
  await button(page, 'Finish').click();
  await page.getByText('1 optional item is not marked done: Soap refilled').waitFor();
  await checkScreen(page, 'run-confirm');
  await button(page, 'Cancel').click();
  await button(itemCard(page, 'Soap refilled'), 'Mark done').click();
  await tab(page, 'Bathroom, 3 of 3 done').waitFor();
  await button(itemCard(page, 'Towels folded'), 'Retake').click();
  await shoot(page, 'Towels folded');
  await finish(page);

  await onServer(owner, stateOf, 'submitted');
  const rows = await owner.sync();
  assert.deepEqual(statuses(rows), {
    'Towels folded': 'done',
    'Mirror clean': 'done',
    'Soap refilled': 'done',
    'Sink clean': 'na',
    'Oven empty': 'done',
  });
  const towels = rows.turnoverItems.find(({ id }) => id === turnover.items[0].id);
  const takes = rows.photos
    .filter((photo) => photo.turnoverItemId === towels.id)
    .sort((a, b) => a.capturedAt.localeCompare(b.capturedAt));
  assert.deepEqual(
    takes.map(({ id, width, height }) => [id === towels.photoId, width, height]),
    [
      [false, 1600, 1200],
      [false, 1600, 1200],
      [true, 1600, 1200],
    ],
  );
});

test('a double tap takes one photo', async (t) => {
  const { page, owner } = await startRun(t);
  await button(page, 'Take photos').click();
  await shutter(page).click({ trial: true });
  // Both taps are stamped now, however long this machine takes to deliver the second.
  const taps = await page.evaluateHandle(() =>
    [1, 2].map(() => new MouseEvent('click', { bubbles: true })),
  );
  const tap = () => shutter(page).evaluate((node, left) => node.dispatchEvent(left.shift()), taps);
  await tap();
  await aimingAt(page, 'Mirror clean').waitFor();
  await tap();
  await showsPicture(button(page, 'Retake: Towels folded'));
  await button(page, 'Close camera').click();
  await text(page, '1 of 5 done').waitFor();
  await onServer(owner, ({ photos }) => photos.filter((photo) => photo.turnoverId).length, 1);
});

test('a camera that has stopped takes no stale photo, and starts again', async (t) => {
  const { page } = await startRun(t);
  await button(page, 'Take photos').click();
  await shutter(page).click({ trial: true });
  await page.locator('video').evaluate((video) => video.srcObject.getTracks()[0].stop());
  await shoot(page, 'Towels folded');
  await text(page, 'No photo was taken. Try again.').waitFor();
  await shoot(page, 'Towels folded');
  await aimingAt(page, 'Mirror clean').waitFor();
});

test('"Report issue" starts from the item', async (t) => {
  const { page, owner, turnover } = await startRun(t);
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

test('with the camera denied, the screen says how to allow it and N/A still works', async (t) => {
  const { page, owner } = await startRun(t, { rooms: { Hall: ['Keys in box'] }, camera: false });
  await button(page, 'Take photos').click();
  await text(page, 'Camera access is off').waitFor();
  assert.ok(await shutter(page).isDisabled());
  await checkScreen(page, 'camera-denied');
  await button(page, 'Open settings').click();
  await page.getByText('set Camera to Allow').waitFor();
  await button(page, 'Cancel').click();

  await button(page, 'N/A').click();
  await field(page, 'Why does this not apply?').fill('My camera is blocked');
  await button(page, 'Mark N/A').click();
  await finish(page);
  await onServer(owner, statuses, { 'Keys in box': 'na' });
});

test('low storage is shown before the turnover starts', async (t) => {
  const { owner, cleaner } = await planTurnover(world.server, { rooms: FLAT });
  const { page, context } = await phoneFor(t);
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
  const { page } = await phoneFor(t);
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

test('a turnover cancelled in mid-run closes the camera and says so', async (t) => {
  const { page, owner, turnover } = await startRun(t);
  await button(page, 'Take photos').click();
  await shoot(page, 'Towels folded');
  await owner.perform('turnover.cancel', { id: turnover.id });
  await text(page, 'This turnover was cancelled').waitFor();
  await checkScreen(page, 'run-cancelled');
  assert.equal(await page.locator('video').count(), 0);
  const arrived = ({ photos }) => photos.filter((photo) => photo.turnoverId && photo.uploadedAt);
  await onServer(owner, (rows) => arrived(rows).length, 1);
});

test('a turnover given to someone else says so', async (t) => {
  const { page, owner, turnover } = await startRun(t);
  await onServer(owner, stateOf, 'in_progress');
  await owner.perform('turnover.reassign', { id: turnover.id, cleanerId: owner.memberId });
  await text(page, 'This turnover is assigned to someone else').waitFor();
  await checkScreen(page, 'run-reassigned');
});

test('the run fits a small phone in German, a phone held sideways and a laptop', async (t) => {
  const { page } = await startRun(t, {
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
  await page.addInitScript(() => {
    Object.defineProperties(navigator, { language: { value: 'de' }, languages: { value: ['de'] } });
  });
  await page.reload();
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
