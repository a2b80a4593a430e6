import { after, before, test } from 'node:test';
import { button, eventually, field, onServer, text } from './hostSteps.js';
import { itemCard, reloadInGerman, startRun, stateOf } from './runSteps.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

test('the banner says when ops or references fail while pulls work', async (t) => {
  const { faults } = world.server;
  const failReferences = () => faults.fail(502, { path: '/photos/' });
  failReferences();
  const { page, owner } = await startRun(t, world, { viewport: { width: 320, height: 568 } });
  const banner = (name) => page.getByRole('button', { name });
  const returnToApp = () =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await banner('Trouble downloading').waitFor();
  await onServer(owner, stateOf, 'in_progress');

  faults.fail(502, { path: '/sync/push' });
  await button(itemCard(page, 'Towels folded'), 'Report issue').click();
  await eventually(() => field(page, 'Title').inputValue(), 'Towels folded');
  await button(page, 'Save').click();
  await banner('Trouble sending · 1 change waiting to send').waitFor();
  await reloadInGerman(page);
  await banner('Probleme beim Senden').waitFor();
  await checkScreen(page, 'trouble-banner-de');
  await banner('Probleme beim Senden').click();
  await text(page, 'Probleme beim Laden').waitFor();
  await checkScreen(page, 'trouble-outbox-de');

  faults.clear();
  failReferences();
  await returnToApp();
  await onServer(owner, ({ issues }) => issues.length, 1);
  await button(page, 'Wiederholen').waitFor();
  await checkScreen(page, 'trouble-downloads-de');
  faults.clear();
  await returnToApp();
  await text(page, 'Probleme beim Laden').waitFor({ state: 'detached' });
});
