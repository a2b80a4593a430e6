import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { drawPhoto, submittedTurnover } from '../tests/support/index.js';
import {
  approve,
  button,
  card,
  flag,
  openAs,
  requestFixes,
  roomPhoto,
  scrollTo,
  sees,
  serverRow,
  setUpProperty,
  showsImages,
} from './reviewSupport.js';
import { checkScreen, eventually, signIn, startWorld } from './support/index.js';

let world;
before(async () => (world = await startWorld({ cachesApp: true })));
after(() => world.close());

test('a long turnover is reviewed offline on the previews that came ahead', async (t) => {
  const titles = Array.from({ length: 40 }, (_, index) => `Shelf ${index + 1}`);
  const { team, checklist } = await setUpProperty(world, {
    rooms: { Pantry: titles },
    photoFor: undefined,
  });
  await submittedTurnover(team, checklist, {
    photoFor: (item) => drawPhoto(item.id, 640),
  });
  const { page, context } = await world.newPhone();
  t.after(() => context.close());
  const fetched = [];
  context.on('requestfinished', (request) => {
    if (request.url().includes('/photos/')) fetched.push(request.url());
  });
  await signIn(page, team.owner);
  await page.evaluate(() => navigator.serviceWorker.ready);
  for (const count of [20, 40, 60, 80])
    await eventually(() => new Set(fetched).size >= count, true);
  // Loading a page instead could cut short the storing of the last preview.
  await page.getByText('Casa Azul').first().click();
  await showsImages(card(page, 'Shelf 1'), 2);
  assert.deepEqual(
    fetched.filter((url) => !url.endsWith('size=thumb')),
    [],
  );
  assert.equal(await card(page, 'Shelf 40').count(), 0, 'the list draws only what is near');

  await context.setOffline(true);
  await scrollTo(page, card(page, 'Shelf 40'));
  await showsImages(card(page, 'Shelf 40'), 2);
  fetched.length = 0;
  await page.reload();
  await scrollTo(page, card(page, 'Shelf 40'));
  await showsImages(card(page, 'Shelf 40'), 2);
  await button(page, 'Enlarge: Result: Shelf 40').click();
  await sees(page, /This is a preview/);
  await showsImages(page.getByRole('dialog'), 1);
  await button(page, 'Close').click();

  await flag(page, 'Shelf 40', 'Dusty');
  await approve(page);
  await button(page, 'View evidence').click();
  await sees(page, 'Waiting for the seal');
  await checkScreen(page, 'evidence-pending');
  await context.setOffline(false);
  await sees(page, 'Sealed');
  await serverRow(team.owner, 'turnoverItems', ({ reviewNote }) => reviewNote === 'Dusty');
  assert.deepEqual(fetched, [], 'the second visit fetches no preview again');
});

const twoReviewers = async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const turnover = await submittedTurnover(team, checklist, { photoFor: roomPhoto });
  const host = await openAs(t, world, team.owner, `/review/${turnover.id}`);
  const inspector = await openAs(t, world, team.inspector, `/review/${turnover.id}`);
  for (const { page } of [host, inspector]) await showsImages(card(page, 'Sink clean'), 2);
  return { team, host, inspector };
};

test('a reviewer whose verdict lost to a later one is told', async (t) => {
  const { team, host, inspector } = await twoReviewers(t);
  await button(host.page, 'OK: Sink clean').click();
  await sees(card(inspector.page, 'Sink clean'), 'Marked OK by Olivia');
  await flag(inspector.page, 'Sink clean', 'Crumbs');
  await sees(card(host.page, 'Sink clean'), 'Ines flagged this after you marked it OK');

  await inspector.context.setOffline(true);
  await flag(inspector.page, 'Towels folded', 'Stain on towel');
  // Longer than the error of a clock that is corrected over one request.
  await host.page.waitForTimeout(3000);
  await button(host.page, 'OK: Towels folded').click();
  await serverRow(team.owner, 'turnoverItems', ({ status }) => status === 'ok');
  await sees(card(host.page, 'Towels folded'), 'Marked OK by Olivia');
  await checkScreen(host.page, 'review-overruled');
  await inspector.context.setOffline(false);

  await sees(inspector.page, 'Your decision was not applied');
  await sees(card(inspector.page, 'Towels folded'), 'Marked OK by Olivia');
  await checkScreen(inspector.page, 'review-lost');
  await button(inspector.page, 'See details').click();
  await sees(inspector.page, 'You flagged “Towels folded”');
  await sees(inspector.page, 'Your note: Stain on towel');
  await checkScreen(inspector.page, 'review-lost-sheet');
  await button(inspector.page, 'Got it').click();
  await button(inspector.page, 'See details').waitFor({ state: 'detached' });
});

test('an offline approval loses to fixes that were requested meanwhile', async (t) => {
  const { team, host, inspector } = await twoReviewers(t);
  await host.context.setOffline(true);
  await approve(host.page);
  await sees(host.page, 'Waiting for the seal');
  await flag(inspector.page, 'Towels folded', 'Stain on towel');
  await requestFixes(inspector.page);
  await serverRow(team.owner, 'turnovers', ({ state }) => state === 'needs_fixes');

  await host.context.setOffline(false);
  await sees(host.page, 'Ines requested fixes');
  await button(host.page, 'See details').click();
  await sees(host.page, 'You approved the turnover');
});
