import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { parseRawName } from '../mobile/src/sync/captures/rawNames.js';
import { sha256Of } from '../tests/support/index.js';
import { stampOf } from '../tests/photos/cases.js';
import { button, eventually, phoneOf, showsPicture, text } from './hostSteps.js';
import { finish, itemCard, openRun, planTurnover, roomsOf, shoot } from './runSteps.js';
import { checkScreen, startWorld } from './support/index.js';

const ITEMS = 40;

let world;
before(async () => {
  world = await startWorld({ cachesApp: true });
});
after(() => world.close());

/** The name and SHA-256 of every file in the page's IndexedDB, read without the app's help. */
const filesOnDevice = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const files = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [names, contents] = await Promise.all(
          [store.getAllKeys(), store.getAll()].map(result),
        );
        for (const [index, content] of contents.entries()) {
          const digest = await crypto.subtle.digest(
            'SHA-256',
            await new Blob([content]).arrayBuffer(),
          );
          files.push({ name: String(names[index]), digest: [...new Uint8Array(digest)] });
        }
      }
      database.close();
    }
    return files;
  });

test(`${ITEMS} photos taken offline survive reloads, arrive whole and reach the host`, async (t) => {
  const { owner, cleaner, turnover } = await planTurnover(world.server, { rooms: roomsOf(ITEMS) });
  const { page, context } = await world.newPhone({ timezoneId: 'America/St_Johns' });
  await openRun(page, cleaner);
  await text(page, 'Ready offline').waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await page.reload();
  await showsPicture(itemCard(page, 'Item 1'));
  await button(page, 'Take photos').click();
  for (const [index, { title }] of turnover.items.entries()) {
    await shoot(page, title);
    if (index !== ITEMS / 2) continue;
    // The thumbnail means "saved". Compression may still be under way when the page goes.
    await showsPicture(button(page, `Retake: ${title}`));
    await page.reload();
  }
  await finish(page);
  await text(page, 'Waiting to upload').waitFor();
  await page.reload();
  await page.getByText(`${ITEMS} photos left to upload`).waitFor();
  await page.getByRole('button', { name: new RegExp(`Offline.*${ITEMS} photos`) }).waitFor();
  await checkScreen(page, 'run-waiting');
  // On a busy machine the last shots are still raw, and have no final bytes yet.
  await eventually(
    async () => (await filesOnDevice(page)).some(({ name }) => parseRawName(name)),
    false,
  );
  const taken = (await filesOnDevice(page)).map(({ digest }) =>
    Buffer.from(digest).toString('hex'),
  );
  const offlineUntil = new Date().toISOString();
  assert.deepEqual((await owner.sync()).notifications, []);

  const { page: host } = await phoneOf(t, world, owner);
  await host.getByText('Casa Azul').first().waitFor();
  const reconnected = performance.now();
  await context.setOffline(false);
  const toast = host.getByText('Turnover finished');
  await toast.waitFor({ timeout: 120_000 });
  t.diagnostic(`Reconnect to the host's toast: ${Math.round(performance.now() - reconnected)} ms`);
  await toast.click();
  const firstPair = host.getByRole('button', { name: /^Enlarge: .*Item 1$/ });
  await eventually(() => firstPair.count(), 2);
  await showsPicture(firstPair.first());
  await showsPicture(firstPair.last());
  await text(page, 'Sent for review').waitFor();

  const { photos, turnoverItems, notifications } = await owner.sync();
  assert.equal(notifications.length, 1);
  assert.equal(photos.filter((photo) => photo.turnoverId).length, ITEMS);
  for (const item of turnoverItems) {
    const photo = photos.find(({ id }) => id === item.photoId);
    const { body } = await owner.download(photo.id);
    assert.equal(sha256Of(body), photo.sha256);
    assert.ok(taken.includes(photo.sha256), `${item.titleSnapshot} differs from the device's file`);
    assert.deepEqual([photo.width, photo.height], [1600, 1200]);
    assert.ok(photo.capturedAt < offlineUntil && offlineUntil < photo.uploadedAt);
    const stamp = await stampOf(body);
    assert.match(stamp, /-0[23]:30$/);
    assert.equal(new Date(stamp).toISOString(), photo.capturedAt);
  }
});
