import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { button, field, onServer, showsPicture, tab, text } from './hostSteps.js';
import {
  aimingAt,
  finish,
  isBlank,
  itemCard,
  shoot,
  shutter,
  sizesOfResults,
  startRun,
  stateOf,
} from './runSteps.js';
import { checkScreen, eventually, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

const statuses = ({ turnoverItems }) =>
  Object.fromEntries(turnoverItems.map((item) => [item.titleSnapshot, item.status]));

test('the camera walks through the rooms, with retake, skip and N/A in reach', async (t) => {
  const { page, owner, turnover } = await startRun(t, world);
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
  const { page, owner } = await startRun(t, world);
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
  const { page } = await startRun(t, world);
  await button(page, 'Take photos').click();
  await shutter(page).click({ trial: true });
  await page.locator('video').evaluate((video) => video.srcObject.getTracks()[0].stop());
  await shoot(page, 'Towels folded');
  await text(page, 'No photo was taken. Try again.').waitFor();
  await shoot(page, 'Towels folded');
  await aimingAt(page, 'Mirror clean').waitFor();
});

const FULL_SIZE = '1600×1200';

/** Opens the camera with a grant that is for one time, so that the query goes on saying `prompt`. */
const openCameraOnce = async (page) => {
  await page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: 'prompt' });
  });
  await button(page, 'Take photos').click();
  await shutter(page).click({ trial: true });
};

const setHidden = (page, hidden) =>
  page.evaluate((value) => {
    Object.defineProperties(document, {
      hidden: { value, configurable: true },
      visibilityState: { value: value ? 'hidden' : 'visible', configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

const cameraTrack = (page) =>
  page.locator('video').evaluateHandle((video) => video.srcObject.getTracks()[0]);

test('a one-time grant gives full-size photos with autofocus, also after the torch', async (t) => {
  const { page, owner } = await startRun(t, world);
  await page.evaluate(() => {
    const { prototype } = MediaStreamTrack;
    const { applyConstraints } = prototype;
    window.lens = {};
    prototype.getCapabilities = () => ({ focusMode: ['manual', 'continuous'], torch: true });
    prototype.applyConstraints = function ({ advanced = [], ...size }) {
      Object.assign(window.lens, ...advanced);
      return applyConstraints.call(this, size);
    };
  });
  await openCameraOnce(page);
  await shoot(page, 'Towels folded');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await eventually(() => page.evaluate(() => window.lens), {
    focusMode: 'continuous',
    torch: true,
  });
  await shoot(page, 'Mirror clean');
  await onServer(owner, sizesOfResults, [FULL_SIZE, FULL_SIZE]);
});

test('faults 29 and 33: back from a pocket, the camera is asked for again with no tap', async (t) => {
  const { page, owner } = await startRun(t, world);
  await openCameraOnce(page);
  const mishaps = {
    'Towels folded': (track) => track.stop(),
    'Mirror clean': (track) => void Object.defineProperty(track, 'muted', { value: true }),
    'Sink clean': () => document.querySelector('video').pause(),
  };
  for (const [title, mishap] of Object.entries(mishaps)) {
    await setHidden(page, true);
    await (await cameraTrack(page)).evaluate(mishap);
    await setHidden(page, false);
    await page.waitForFunction(() => {
      const video = document.querySelector('video');
      return video?.srcObject?.active && !video.srcObject.getTracks()[0].muted && !video.paused;
    });
    await shoot(page, title);
  }
  await onServer(owner, sizesOfResults, [FULL_SIZE, FULL_SIZE, FULL_SIZE]);
});

test('fault 28: a shot is saved after the browser has closed its storage connection', async (t) => {
  const { page, owner } = await startRun(t, world);
  await page.evaluate(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...options) {
      window.connection = this;
      return transaction.apply(this, options);
    };
  });
  await button(page, 'Take photos').click();
  await shoot(page, 'Towels folded');
  await onServer(owner, sizesOfResults, [FULL_SIZE]);
  await page.evaluate(() => window.connection.close());
  await shoot(page, 'Mirror clean');
  await onServer(owner, sizesOfResults, [FULL_SIZE, FULL_SIZE]);
});

test('an empty frame, such as WebKit gives now and then, is not saved as the photo', async (t) => {
  const { page, owner } = await startRun(t, world);
  await page.evaluate(() => {
    const copy = createImageBitmap;
    delete window.VideoFrame;
    window.createImageBitmap = () => {
      window.createImageBitmap = copy;
      return copy(new ImageData(1920, 1440));
    };
  });
  await button(page, 'Take photos').click();
  await shoot(page, 'Towels folded');
  await onServer(owner, sizesOfResults, [FULL_SIZE]);
  const { id } = (await owner.sync()).photos.find((photo) => photo.turnoverId);
  assert.equal(await isBlank((await owner.download(id)).body), false);
});

test('a camera that another app holds is not called denied, and Retry takes it', async (t) => {
  const { page } = await startRun(t, world);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      delete navigator.mediaDevices.getUserMedia;
      throw new DOMException('Device in use', 'NotReadableError');
    };
  });
  await button(page, 'Take photos').click();
  await text(page, 'The camera is not responding').waitFor();
  await button(page, 'Retry').click();
  await shoot(page, 'Towels folded');
  await aimingAt(page, 'Mirror clean').waitFor();
});

test('with the camera denied, the screen says how to allow it and N/A still works', async (t) => {
  const { page, owner } = await startRun(t, world, {
    rooms: { Hall: ['Keys in box'] },
    camera: false,
  });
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

test('a turnover cancelled in mid-run closes the camera and says so', async (t) => {
  const { page, owner, turnover } = await startRun(t, world);
  await button(page, 'Take photos').click();
  await shoot(page, 'Towels folded');
  await owner.perform('turnover.cancel', { id: turnover.id });
  await text(page, 'This turnover was cancelled').waitFor();
  await checkScreen(page, 'run-cancelled');
  assert.equal(await page.locator('video').count(), 0);
  const arrived = ({ photos }) => photos.filter((photo) => photo.turnoverId && photo.uploadedAt);
  await onServer(owner, (rows) => arrived(rows).length, 1);
});
