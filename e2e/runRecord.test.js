import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createChecklist, createTeam } from '../tests/support/index.js';
import { button, field, goBack, onServer, phoneOf, showsPicture, text } from './hostSteps.js';
import { aimingAt, finish, itemCard, shoot, shutter, startRun, stateOf } from './runSteps.js';
import { checkScreen, eventually, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld({ cachesApp: true });
});
after(() => world.close());

const LONG_INSTRUCTION = `${'Pull it out, vacuum behind it and plump every cushion. '.repeat(8)}Put the throw back.`;

const ROOMS = {
  Lounge: [
    { title: 'Sofa', photoOnArrival: true, instruction: LONG_INSTRUCTION },
    { title: 'Table', photoOnArrival: true },
    { title: 'Rug', photoOnArrival: true, photoRequired: false },
  ],
};

const arrived = ({ photos, turnoverItems }) =>
  photos
    .filter((photo) => photo.turnoverId && photo.uploadedAt)
    .map(({ purpose, turnoverItemId }) => {
      const item = turnoverItems.find(({ id }) => id === turnoverItemId);
      return item ? `${purpose} ${item.titleSnapshot}` : purpose;
    })
    .sort();

/** The camera's next frame is that of an unlit room. */
const switchLightOff = (page) =>
  page.evaluate(() => {
    const Frame = VideoFrame;
    const unlit = new OffscreenCanvas(1920, 1440);
    const context = unlit.getContext('2d');
    context.fillStyle = '#0c0a08';
    context.fillRect(0, 0, 1920, 1440);
    window.VideoFrame = new Proxy(Frame, {
      construct() {
        window.VideoFrame = Frame;
        return new Frame(unlit, { timestamp: 0 });
      },
    });
  });

const darkNotice = (page, title) =>
  text(page, `The photo “${title}” is saved, but it is very dark.`);

test('a run records what hosts need, offline', async (t) => {
  const { page, context, owner, turnover } = await startRun(t, world, { rooms: ROOMS });
  await text(page, 'Ready offline').waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await t.test('it opens with the as-found pass, one tap each', async () => {
    await text(page, 'Before you clean').waitFor();
    await showsPicture(itemCard(page, 'Rug'));
    await checkScreen(page, 'run-arrival');
    await button(page, 'Photograph as found').click();
    await shoot(page, 'Sofa');
    await showsPicture(button(page, 'Reference: Table'));
    await showsPicture(button(page, 'Retake: Sofa'));
    await checkScreen(page, 'camera-found');
    await shoot(page, 'Table');
    await aimingAt(page, 'Rug').waitFor();
    await button(page, 'Skip').click();
    await showsPicture(button(page, 'Enlarge: As found: Sofa'));
    await text(page, '0 of 3 done').waitFor();
    await button(itemCard(page, 'Rug'), 'As found').waitFor();
  });

  await t.test('the camera shows the whole instruction', async () => {
    await button(page, 'Take photos').click();
    await shutter(page).click({ trial: true });
    const hiddenPx = await text(page, LONG_INSTRUCTION).evaluate((node) => {
      const band = node.closest('[tabindex]');
      return node.scrollHeight - node.clientHeight + band.scrollHeight - band.clientHeight;
    });
    assert.equal(hiddenPx, 0);
    await checkScreen(page, 'camera-instruction');
  });

  await t.test('damage is reported from the camera in at most 7 taps', async () => {
    await page.evaluate(() => {
      window.taps = 0;
      addEventListener('pointerup', () => (window.taps += 1), true);
    });
    await button(page, 'Report issue').click();
    await shoot(page, 'Wide shot');
    await showsPicture(button(page, 'Retake: Wide shot'));
    await checkScreen(page, 'camera-report');
    await shoot(page, 'Close-up');
    await showsPicture(button(page, 'Enlarge: Photo 2'));
    await page.keyboard.type('Torn cushion');
    await page.getByRole('radio', { name: 'High' }).click();
    await checkScreen(page, 'camera-report-form');
    await button(page, 'Save').click();
    await aimingAt(page, 'Sofa').waitFor();
    assert.equal(await page.evaluate(() => window.taps), 5);
  });

  await t.test('a nearly black shot is kept, and the torch is one tap away', async () => {
    await switchLightOff(page);
    await shoot(page, 'Sofa');
    await darkNotice(page, 'Sofa').waitFor();
    await aimingAt(page, 'Table').waitFor();
    await checkScreen(page, 'camera-dark');
    await button(page, 'Retake with torch').click();
    await page.getByRole('switch', { name: 'Torch', checked: true }).waitFor();
    await shoot(page, 'Sofa');
    await showsPicture(button(page, 'Retake: Sofa'));

    // The last shot would close the camera.
    await switchLightOff(page);
    await shoot(page, 'Table');
    await darkNotice(page, 'Table').waitFor();
    await button(page, 'Keep it').click();
    await text(page, '2 of 3 done').waitFor();
  });

  await t.test('an extra photo and a note leave the result alone', async () => {
    const sofa = itemCard(page, 'Sofa');
    await button(sofa, 'Extra photo').click();
    await shoot(page, 'Sofa');
    await showsPicture(button(page, 'Enlarge: Extra photo: Sofa'));
    await button(sofa, 'Note').click();
    await field(page, 'Note for the host').fill('The stain came out.');
    await checkScreen(page, 'run-note');
    await button(page, 'Save').click();
    await sofa.getByText('The stain came out.').scrollIntoViewIfNeeded();
    await checkScreen(page, 'run-extras');
  });

  await t.test('Finish does without the skipped item, and counts every photo', async () => {
    await finish(page);
    await page.getByText('8 photos left to upload').waitFor();
    await context.setOffline(false);
    await text(page, 'Nothing is left to upload, and the host has been told.').waitFor();
    const rows = await owner.sync();
    assert.equal(stateOf(rows), 'submitted');
    assert.deepEqual(arrived(rows), [
      'extra Sofa',
      'found Sofa',
      'found Table',
      'issue',
      'issue',
      'result Sofa',
      'result Sofa',
      'result Table',
    ]);
    const sofa = rows.turnoverItems.find(({ id }) => id === turnover.items[0].id);
    assert.equal(sofa.note, 'The stain came out.');
    assert.equal(rows.photos.find(({ id }) => id === sofa.photoId).purpose, 'result');
    const [{ title, priority, turnoverItemId, photoIds }] = rows.issues;
    assert.deepEqual(
      [title, priority, turnoverItemId, photoIds.length],
      ['Torn cushion', 'high', sofa.id, 2],
    );
  });
});

test('the arrival can be skipped, and a photo left in a form is not called sent', async (t) => {
  const { page, turnover } = await startRun(t, world, { rooms: { Lounge: [ROOMS.Lounge[1]] } });
  await button(page, 'Skip').click();
  await button(page, 'Take photos').click();
  await button(page, 'Report issue').click();
  await shoot(page, 'Wide shot');
  await showsPicture(button(page, 'Retake: Wide shot'));
  await button(page, 'Close camera').click();
  await button(page, 'Cancel').click();
  await page.goto(`/run/${turnover.id}`);

  await button(page, 'Skip').click();
  await button(page, 'Take photo: Table').click();
  await shoot(page, 'Table');
  await finish(page);
  await text(page, '1 photo of this turnover was not sent').waitFor();
  await checkScreen(page, 'run-stopped');
  await button(page, 'See why').click();
  await button(page, 'Continue').click();
  await showsPicture(button(page, 'Enlarge: Photo 1'));
  await button(page, 'Save').click();
  await text(page, 'Everything is sent').waitFor();
  await goBack(page);
  await text(page, 'Sent for review').waitFor();
});

test('a host shoots the reference photos in one pass', async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  const rooms = { Bathroom: ['Towels', 'Mirror'], Kitchen: ['Sink'] };
  const { propertyId } = await createChecklist(owner, { rooms, references: false });
  const { page } = await phoneOf(t, world, owner);
  await page.getByText('Casa Azul').first().waitFor();
  await page.goto(`/checklist/${propertyId}`);
  const withReference = ({ items, photos }) =>
    items
      .filter((item) =>
        photos.some(({ id, uploadedAt }) => id === item.referencePhotoId && uploadedAt),
      )
      .map((item) => item.title)
      .sort();

  await button(page, 'Shoot reference photos').click();
  await shoot(page, 'Towels');
  await showsPicture(button(page, 'Retake: Towels'));
  await checkScreen(page, 'camera-references');
  await button(page, 'Skip').click();
  await shoot(page, 'Sink');
  await button(page, 'Add room').waitFor();
  await onServer(owner, withReference, ['Sink', 'Towels']);
  await checkScreen(page, 'checklist-references');

  await button(page, 'Shoot reference photos').click();
  await shoot(page, 'Mirror');
  await eventually(() => page.locator('video').count(), 0);
  await onServer(owner, withReference, ['Mirror', 'Sink', 'Towels']);
});
