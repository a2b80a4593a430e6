import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { button, card, field, goBack, onServer, showsPicture, tab, text } from './hostSteps.js';
import { aimingAt, itemCard, reloadInGerman, shoot, startRun, stateOf } from './runSteps.js';
import { checkScreen, startWorld } from './support/index.js';

const JPEG_MARK = 0xd8;

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

test('a cleaner is told in German what is waiting, why, and what to do', async (t) => {
  const viewport = { width: 320, height: 568 };
  const { page, context, owner } = await startRun(t, world, { viewport });
  await onServer(owner, stateOf, 'in_progress');
  await reloadInGerman(page);
  await button(page, 'Fotografieren').click();
  await context.setOffline(true);
  await shoot(page, 'Towels folded', 'Foto aufnehmen');
  await shoot(page, 'Mirror clean', 'Foto aufnehmen');
  await aimingAt(page, 'Mirror clean').waitFor({ state: 'hidden' });
  await button(page, 'Kamera schließen').click();
  const banner = page.getByRole('button', { name: /Offline · 2 Fotos warten auf Upload/ });
  await banner.waitFor();
  await checkScreen(page, 'banner-de');
  await banner.click();
  await page.getByText('Es besteht keine Verbindung. Alles ist auf diesem Gerät').waitFor();
  await checkScreen(page, 'outbox-waiting-de');

  world.server.faults.refuse('photo_too_large', { path: '/photos' });
  await context.setOffline(false);
  await text(page, 'Bitte prüfen').waitFor();
  await button(page, 'Jetzt senden').waitFor({ state: 'hidden' });
  await page.getByRole('group', { name: 'Casa Azul' }).getByText(/5 MB/).waitFor();
  await page.getByText('Es bleibt auf diesem Gerät.').waitFor();
  await showsPicture(page.getByRole('group', { name: 'Casa Azul' }));
  await checkScreen(page, 'outbox-refused-de');

  world.server.faults.clear();
  await button(page, 'Wiederholen').click();
  await text(page, 'Alles ist gesendet').waitFor();
  const arrived = ({ photos }) => photos.filter((photo) => photo.turnoverId && photo.uploadedAt);
  await onServer(owner, (rows) => arrived(rows).length, 2);
});

test('after a removal, a turnover’s work is one named card, to share and discard', async (t) => {
  const titles = ['Towels folded', 'Mirror clean', 'Tub dry', 'Bin empty'];
  const rooms = { Bathroom: [...titles, 'Floor mopped'] };
  const { page, context, owner, cleaner } = await startRun(t, world, { rooms });
  await onServer(owner, stateOf, 'in_progress');
  await context.setOffline(true);
  await button(itemCard(page, 'Mirror clean'), 'Report issue').click();
  await field(page, 'Title').fill('Mirror cracked');
  await field(page, 'Note').fill('Top left corner.');
  await button(page, 'Save').click();
  await button(page, 'Take photos').click();
  for (const title of titles) await shoot(page, title);
  await aimingAt(page, 'Floor mopped').waitFor();
  await button(page, 'Close camera').click();
  await goBack(page);
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await text(page, 'Sign out with unsent work?').waitFor();
  await button(page, 'Cancel').click();
  await card(page, 'Not sent').click();
  const work = page.getByRole('group', { name: 'Casa Azul' });
  await page.getByText('There is no connection.').waitFor();
  await button(work, 'Show all 5').waitFor();
  await showsPicture(button(work, 'Enlarge: Bathroom · Towels folded'));
  await checkScreen(page, 'outbox-waiting');

  await owner.perform('member.remove', { id: cleaner.memberId });
  await context.setOffline(false);
  await page.getByText('You are no longer a member of Seaside Stays').waitFor();
  await page.goto('/not-sent');
  await text(work, 'You are no longer a member of this workspace.').waitFor();
  await button(page, 'Send now').waitFor({ state: 'hidden' });
  await work.getByText('Seaside Stays · Due').waitFor();
  await work.getByText('Top left corner.').waitFor();
  await showsPicture(work);
  await checkScreen(page, 'outbox-refused');
  await button(work, 'Show all 5').click();
  await button(work, 'Enlarge: Bathroom · Bin empty').click();
  await showsPicture(page.getByRole('dialog'));
  await button(page, 'Close').click();

  const downloading = page.waitForEvent('download');
  await button(work, 'Share').click();
  const download = await downloading;
  assert.equal(download.suggestedFilename(), 'Casa-Azul_not-sent.zip');
  const { 'notes.txt': notes, ...photos } = unzipSync(await readFile(await download.path()));
  assert.match(strFromU8(notes), /Mirror cracked\nTop left corner\./);
  assert.deepEqual(
    Object.entries(photos).map(([name, bytes]) => [name.split('_')[2], bytes[1]]),
    titles.map((title) => [`Bathroom-${title.replace(' ', '-')}`, JPEG_MARK]),
  );

  await button(work, 'Discard').click();
  await page.getByText('Its 4 photos are deleted.').waitFor();
  await button(page.getByRole('dialog'), 'Discard').click();
  await text(page, 'Everything is sent').waitFor();
  await goBack(page);
  await button(page, 'Create workspace').waitFor();
});
