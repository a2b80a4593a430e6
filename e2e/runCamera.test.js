import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { button, field, onServer, showsPicture, tab, text } from './hostSteps.js';
import {
  aimingAt,
  finish,
  isBlank,
  itemCard,
  roomsOf,
  shoot,
  shutter,
  sizesOfResults,
  startRun,
  stateOf,
} from './runSteps.js';
import { checkScreen, eventually, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld({ wholeBrowser: true });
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

const setHidden = (page, hidden) =>
  page.evaluate((value) => {
    Object.defineProperties(document, {
      hidden: { value, configurable: true },
      visibilityState: { value: value ? 'hidden' : 'visible', configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

test('every photo arrives at full size through a phone browser’s mishaps', async (t) => {
  const { page, owner } = await startRun(t, world, { rooms: roomsOf(8) });
  await page.evaluate(() => {
    // A grant for one time, on a camera that can focus and has a torch.
    navigator.permissions.query = async () => ({ state: 'prompt' });
    const { prototype } = MediaStreamTrack;
    const { applyConstraints } = prototype;
    window.lens = {};
    prototype.getCapabilities = () => ({ focusMode: ['manual', 'continuous'], torch: true });
    prototype.applyConstraints = function ({ advanced = [], ...size }) {
      Object.assign(window.lens, ...advanced);
      return applyConstraints.call(this, size);
    };

    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...options) {
      window.connection = this;
      return transaction.apply(this, options);
    };
  });

  let shots = 0;
  const shootNext = async () => {
    await shoot(page, `Item ${(shots += 1)}`);
    await onServer(owner, sizesOfResults, Array(shots).fill('1600×1200'));
  };

  await t.test('a camera that another app holds is not called denied', async () => {
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = async () => {
        delete navigator.mediaDevices.getUserMedia;
        throw new DOMException('Device in use', 'NotReadableError');
      };
    });
    await button(page, 'Take photos').click();
    await text(page, 'The camera is not responding').waitFor();
    await button(page, 'Retry').click();
  });

  await t.test('autofocus and size outlast the torch', async () => {
    await shutter(page).click({ trial: true });
    await page.getByRole('switch', { name: 'Torch' }).click();
    const lens = () => page.evaluate(() => window.lens);
    await eventually(lens, { focusMode: 'continuous', torch: true });
    await shootNext();
  });

  await t.test('fault 28: the browser closes the connection to its storage', async () => {
    await page.evaluate(() => window.connection.close());
    await shootNext();
  });

  const IN_A_POCKET = {
    ends: (video) => video.srcObject.getTracks()[0].stop(),
    'stays muted': (video) =>
      void Object.defineProperty(video.srcObject.getTracks()[0], 'muted', { value: true }),
    pauses: (video) => video.pause(),
  };
  for (const [what, mishap] of Object.entries(IN_A_POCKET)) {
    await t.test(
      `faults 29 and 33: a camera that ${what} in a pocket is back with no tap`,
      async () => {
        await setHidden(page, true);
        await page.locator('video').evaluate(mishap);
        await setHidden(page, false);
        await page.waitForFunction(() => {
          const video = document.querySelector('video');
          return video?.srcObject?.active && !video.srcObject.getTracks()[0].muted && !video.paused;
        });
        await shootNext();
      },
    );
  }

  await t.test('an empty frame, as WebKit gives now and then, is not saved', async () => {
    await page.evaluate(() => {
      const copy = createImageBitmap;
      delete window.VideoFrame;
      window.createImageBitmap = () => {
        window.createImageBitmap = copy;
        return copy(new ImageData(1920, 1440));
      };
    });
    await shootNext();
    for (const { id } of (await owner.sync()).photos) {
      assert.equal(await isBlank((await owner.download(id)).body), false);
    }
  });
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
