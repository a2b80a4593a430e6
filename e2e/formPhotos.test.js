// A reference or issue photo is on the device from the shutter on, whatever happens to its form.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createChecklist, createTeam } from '../tests/support/index.js';
import {
  button,
  card,
  eventually,
  field,
  goBack,
  onServer,
  phoneOf,
  showsPicture,
  text,
} from './hostSteps.js';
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
  await story.page.waitForURL(/unsavedIds=/);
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
  await showsPicture(button(page, 'Enlarge: Hall'));
  await checkScreen(page, 'not-sent-unsaved');
  await button(page, 'Continue').click();
  await showsPicture(formPhoto(page));
  await checkScreen(page, 'item-continued');
  await saveAndExpectPhoto(story);
});

test('a retake replaces the photo, and leaving deletes it only after asking', async (t) => {
  const { page } = await shootInNewItem(t);
  await page.waitForURL(/unsavedIds=/);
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

test('a photo whose room is deleted stays in its form, and after a kill in "Not sent"', async (t) => {
  const { owner, page, room } = await shootInNewItem(t);
  await owner.perform('room.delete', { id: room.id });
  await page.getByText('You can still save what you entered').waitFor();
  await showsPicture(formPhoto(page));
  await page.goto('/');
  await notSentStrip(page).click();
  await page.getByText('What it was for is gone').waitFor();
  assert.equal(await button(page, 'Continue').count(), 0);
  await button(page, 'Share').waitFor();
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await text(page, 'Everything is sent').waitFor();
  await expectNothingKept(page);
});

const reported = ({ issues, photos }) =>
  issues.map(({ title, turnoverItemId, photoIds }) => [
    title,
    turnoverItemId,
    photos.filter(({ id, uploadedAt }) => uploadedAt && photoIds.includes(id)).length,
  ]);

const shootInNewIssue = async (t) => {
  const story = await startRun(t, world, { rooms: { Hall: ['Mirror clean'] } });
  await button(itemCard(story.page, 'Mirror clean'), 'Report issue').click();
  for (const number of [1, 2]) {
    await takePhoto(story.page);
    await button(story.page, `Remove: Photo ${number}`).waitFor();
  }
  return story;
};

test('a discarded report leaves nothing, on the device or with the host', async (t) => {
  const { owner, page } = await shootInNewIssue(t);
  await button(page, 'Remove: Photo 1').click();
  await goBack(page);
  await text(page, 'The new photo is deleted too.').waitFor();
  await button(page, 'Discard').click();
  await itemCard(page, 'Mirror clean').waitFor();
  await expectNothingKept(page);
  const { issues, photos } = await owner.sync();
  assert.deepEqual([issues, photos.filter(({ issueId }) => issueId)], [[], []]);
});

test('a report outlasts the loss of its turnover, a reload and a kill, with every photo', async (t) => {
  const { owner, page, turnover } = await shootInNewIssue(t);
  await field(page, 'Title').fill('Mirror cracked');
  await owner.perform('turnover.reassign', { id: turnover.id, cleanerId: owner.memberId });
  await page.getByText('You can still save').waitFor();
  assert.equal(await field(page, 'Title').inputValue(), 'Mirror cracked');
  await takePhoto(page);
  await page.waitForURL((url) => url.searchParams.getAll('unsavedIds').length === 3);
  await page.reload();
  await showsPicture(button(page, 'Enlarge: Photo 3'));

  await page.goto('/');
  await card(page, '3 not sent').click();
  await eventually(() => text(page, 'Hall · Mirror clean').count(), 3);
  await button(page, 'Continue').click();
  await showsPicture(button(page, 'Enlarge: Photo 3'));
  await checkScreen(page, 'issue-turnover-gone');
  await page.keyboard.type('Cracked');
  await button(page, 'Save').click();
  await text(page, 'Everything is sent').waitFor();
  await onServer(owner, reported, [['Cracked', turnover.items[0].id, 3]]);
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
  await page.getByText('Photo of an issue').waitFor();
  await button(page, 'Continue').click();
  await showsPicture(button(page, 'Enlarge: Photo 1'));
  await checkScreen(page, 'issue-continued');
  await button(page, 'Save').click();
  await onServer(owner, reported, [['Mirror clean', turnover.items[0].id, 1]]);
});
