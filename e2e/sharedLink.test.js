import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { addPhoto, runTurnover, scheduleTurnover } from '../tests/support/index.js';
import { button, openAs, roomPhoto, sees, setUpProperty, showsImages } from './reviewSupport.js';
import { checkScreen, eventually, startWorld } from './support/index.js';

let world;
before(async () => (world = await startWorld({ cachesApp: true })));
after(() => world.close());

const approveOne = async () => {
  const { team, checklist } = await setUpProperty(world);
  const { owner, cleaner } = team;
  await owner.perform('property.save', { id: checklist.propertyId, address: 'Rua Azul 7, Lisboa' });
  const turnover = await scheduleTurnover(team, checklist);
  const { id, items } = await runTurnover(cleaner, turnover, {
    photoFor: roomPhoto,
    submit: false,
  });
  const bytes = await roomPhoto(items[1], 2);
  await addPhoto(cleaner, { turnoverItemId: items[1].id, purpose: 'found' }, { bytes });
  await cleaner.perform('turnover.submit', { id, round: 1 });
  await owner.perform('turnover.approve', { id, round: 1 });
  return { owner, turnover };
};

test('a host makes a link, a stranger opens it without scripts, and the host revokes it', async (t) => {
  const { owner, turnover } = await approveOne();
  const { page, context } = await openAs(t, world, owner, `/evidence/${turnover.id}`);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share').click();
  await context.setOffline(true);
  await button(page, 'Make a link').click();
  await sees(page, 'The link is not ready yet');
  await context.setOffline(false);
  await button(page, 'Share link').click();
  await sees(page, /^Works until/);
  await checkScreen(page, 'link-share');
  const address = await page.evaluate(() => navigator.clipboard.readText());

  const stranger = await world.newPhone({ javaScriptEnabled: false, locale: 'de-DE' });
  t.after(() => stranger.context.close());
  await stranger.page.goto(address);
  await sees(stranger.page, 'Versiegelt');
  const save = stranger.page.getByRole('link', { name: 'Original herunterladen' }).first();
  const [file] = await Promise.all([stranger.page.waitForEvent('download'), save.click()]);
  assert.match(file.suggestedFilename(), /^Casa-Azul_Towels-folded_.*\.jpg$/);
  assert.deepEqual(await readFile(await file.path()), turnover.photos[0].bytes);

  // The app's service worker must not answer in the page's place.
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  const tab = await context.newPage();
  await tab.goto(address);
  await showsImages(tab.getByRole('main'), 1);
  await checkScreen(tab, 'link-page');
  await tab.close();

  await context.setOffline(true);
  await button(page, 'Revoke').click();
  await button(page.getByRole('dialog', { name: 'Revoke this link?' }), 'Revoke').click();
  await sees(page, 'The revoked link still works');
  assert.equal(await page.getByText('has not sent yet will be left out').count(), 0);
  await checkScreen(page, 'link-revoking');
  await context.setOffline(false);
  await eventually(() => page.getByText('The revoked link still works').count(), 0);
  assert.equal((await stranger.page.reload()).status(), 404);
  await sees(stranger.page, 'Dieser Link funktioniert nicht');
});
