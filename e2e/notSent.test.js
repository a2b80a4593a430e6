import { after, before, test } from 'node:test';
import { button, onServer, showsPicture, text } from './hostSteps.js';
import { aimingAt, reloadInGerman, shoot, startRun, stateOf } from './runSteps.js';
import { checkScreen, startWorld } from './support/index.js';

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
  await aimingAt(page, 'Mirror clean').waitFor();
  await button(page, 'Kamera schließen').click();
  const banner = page.getByRole('button', { name: /Offline · 1 Foto wartet auf Upload/ });
  await banner.waitFor();
  await checkScreen(page, 'banner-de');
  await banner.click();
  await page.getByText('Es besteht keine Verbindung. Alles ist auf diesem Gerät').waitFor();
  await checkScreen(page, 'outbox-waiting-de');

  world.server.faults.refuse('photo_too_large', { path: '/photos' });
  await context.setOffline(false);
  await text(page, 'Bitte prüfen').waitFor();
  await page.getByText(/5 MB/).first().waitFor();
  await page.getByText('Es bleibt auf diesem Gerät.').waitFor();
  await showsPicture(page);
  await checkScreen(page, 'outbox-refused-de');

  world.server.faults.clear();
  await button(page, 'Wiederholen').click();
  await text(page, 'Alles ist gesendet').waitFor();
  const arrived = ({ photos }) => photos.filter((photo) => photo.turnoverId && photo.uploadedAt);
  await onServer(owner, (rows) => arrived(rows).length, 1);
});
