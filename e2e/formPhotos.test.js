// A reference or issue photo is on the device from the shutter on, whatever happens to its form.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createChecklist, createTeam } from '../tests/support/index.js';
import { button, card, field, onServer, phoneOf, showsPicture, text } from './hostSteps.js';
import { itemCard, shutter, startRun } from './runSteps.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

const formPhoto = (page) => button(page, 'Enlarge: Reference photo');
const notSentStrip = (page) => card(page, '1 not sent');

const takePhoto = async (page) => {
  await button(page, 'Camera').click();
  await shutter(page).click();
};

const shootInNewItem = async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  const { rooms } = await createChecklist(owner, { rooms: { Hall: [] }, references: false });
  const { page } = await phoneOf(t, world, owner);
  await card(page, 'Casa Azul').click();
  await button(page, 'Edit checklist').click();
  await button(page, 'Add item').click();
  await takePhoto(page);
  await showsPicture(formPhoto(page));
  return { owner, page, room: rooms[0], shownAt: new Date().toISOString() };
};

const saveAndExpectPhoto = async ({ owner, page, shownAt }) => {
  await showsPicture(formPhoto(page));
  await field(page, 'Title').fill('Coat rack');
  await button(page, 'Save').click();
  const arrived = ({ items, photos }) =>
    photos.map(({ id, uploadedAt, capturedAt }) => ({
      linked: id === items[0].referencePhotoId,
      uploaded: Boolean(uploadedAt),
      timeOfShutter: capturedAt <= shownAt,
    }));
  await onServer(owner, arrived, [{ linked: true, uploaded: true, timeOfShutter: true }]);
};

const expectNothingKept = async (page) => {
  await page.goto('/not-sent');
  await text(page, 'Everything is sent').waitFor();
};

test('a reloaded item form still shows its photo', async (t) => {
  const story = await shootInNewItem(t);
  await story.page.waitForURL(/unsavedId=/);
  await story.page.reload();
  await saveAndExpectPhoto(story);
  await expectNothingKept(story.page);
});

test('after a kill, an unsaved reference photo is offered on the first screen', async (t) => {
  const story = await shootInNewItem(t);
  const { page } = story;
  assert.equal(await notSentStrip(page).count(), 0);
  await page.goto('/');
  await notSentStrip(page).click();
  await text(page, 'Its form closed before it was saved.').waitFor();
  await showsPicture(page.locator('body'));
  await checkScreen(page, 'not-sent-unsaved');
  await button(page, 'Continue').click();
  await showsPicture(formPhoto(page));
  await checkScreen(page, 'item-continued');
  await saveAndExpectPhoto(story);
});

test('a retake replaces the photo, and leaving deletes it only after asking', async (t) => {
  const { page } = await shootInNewItem(t);
  await page.waitForURL(/unsavedId=/);
  const firstAddress = page.url();
  await takePhoto(page);
  await page.waitForURL((url) => url.href !== firstAddress);

  await page.getByRole('link', { name: /back/i }).click();
  await text(page, 'The new photo is deleted too.').waitFor();
  await checkScreen(page, 'item-discard');
  await button(page, 'Discard').click();
  await button(page, 'Add room').waitFor();
  await expectNothingKept(page);
});

test('a photo whose room is deleted under the form waits in "Not sent"', async (t) => {
  const { owner, page, room } = await shootInNewItem(t);
  await owner.perform('room.delete', { id: room.id });
  await notSentStrip(page).click();
  await button(page, 'Share').waitFor();
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await text(page, 'Everything is sent').waitFor();
  await expectNothingKept(page);
});

test('an issue’s photo that was killed before it had a row is reported after all', async (t) => {
  const { owner, page, turnover } = await startRun(t, world, { rooms: { Hall: ['Mirror clean'] } });
  await button(itemCard(page, 'Mirror clean'), 'Report issue').click();
  // The file reaches the disk, and the app never hears of it.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (bytes, name) {
      if (name.startsWith('raw_')) {
        this.transaction.addEventListener('complete', (event) => {
          event.stopImmediatePropagation();
          window.shotOnDisk = true;
        });
      }
      return put.call(this, bytes, name);
    };
  });
  await takePhoto(page);
  await page.waitForFunction(() => window.shotOnDisk);

  await page.goto('/');
  await notSentStrip(page).click();
  await text(page, 'Photo of an issue').waitFor();
  await button(page, 'Continue').click();
  await showsPicture(button(page, 'Enlarge: Photo 1'));
  await checkScreen(page, 'issue-continued');
  const reported = ({ issues, photos }) =>
    issues.map(({ title, turnoverItemId, photoIds }) => [
      title,
      turnoverItemId,
      photos.filter(({ id, uploadedAt }) => uploadedAt && photoIds.includes(id)).length,
    ]);
  await onServer(owner, reported, [['Mirror clean', turnover.items[0].id, 1]]);
});
