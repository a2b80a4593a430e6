import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createChecklist, submittedTurnover } from '../tests/support/index.js';
import {
  approve,
  button,
  card,
  openAs,
  roomPhoto,
  sees,
  serverRow,
  setUpProperty,
  showsImages,
} from './reviewSupport.js';
import { checkScreen, eventually, startWorld } from './support/index.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const openViewer = async (t, options) => {
  const { team, checklist } = await setUpProperty(world);
  const turnover = await submittedTurnover(team, checklist, { photoFor: roomPhoto });
  const { page, context } = await openAs(t, world, team.owner, `/review/${turnover.id}`, options);
  await showsImages(card(page, 'Towels folded'), 2);
  if (options) await checkScreen(page, 'review-laptop');
  await button(page, 'Enlarge: Result: Towels folded').click();
  const dialog = page.getByRole('dialog');
  await showsImages(dialog, 2);
  const widths = await dialog.locator('img').evaluateAll((all) => all.map((i) => i.naturalWidth));
  assert.equal(widths.at(-1), turnover.photos[0].payload.width);
  const picture = dialog.getByRole('img', { name: /Towels folded/ });
  // Where the picture is, once it has stopped moving.
  const settled = async () => {
    let last;
    await eventually(async () => {
      const earlier = last;
      last = await picture.boundingBox();
      return Boolean(last) && JSON.stringify(earlier) === JSON.stringify(last);
    }, true);
    return last;
  };
  const becomes = async (test) => {
    await eventually(async () => test(await picture.boundingBox()), true);
    return settled();
  };
  return { page, context, becomes, fitted: await settled() };
};

test('fingers pinch and pan the full-size photo, and the zoom stays on flipping', async (t) => {
  const { page, context, becomes, fitted } = await openViewer(t);
  assert.equal(Math.round(fitted.width), 390);
  await checkScreen(page, 'photo-viewer');
  const browser = await context.newCDPSession(page);
  const touch = async (fingersAt) => {
    for (let step = 0; step <= 10; step += 1) {
      const touchPoints = fingersAt(step).map((x, id) => ({ id, x, y: 400 }));
      const type = step === 0 ? 'touchStart' : 'touchMove';
      await browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };

  await touch((step) => [165 - step * 12, 225 + step * 12]);
  const pinched = await becomes(({ width }) => width > fitted.width * 1.5);
  await touch((step) => [250 - step * 10]);
  const panned = await becomes(({ x }) => x < pinched.x - 30);

  await page.getByRole('radio', { name: 'Reference' }).click();
  await page.getByRole('dialog', { name: 'Reference: Towels folded' }).waitFor();
  await becomes(({ x }) => Math.abs(x - panned.x) < 2);
});

test('a mouse zooms by double click, wheel and buttons, and drags', async (t) => {
  const laptop = { viewport: { width: 1280, height: 800 }, hasTouch: false };
  const { page, becomes, fitted } = await openViewer(t, laptop);
  const isFitted = ({ width }) => Math.abs(width - fitted.width) < 2;

  await button(page, 'Zoom in').click();
  await becomes(({ width }) => Math.abs(width - fitted.width * 2) < 2);
  await button(page, 'Zoom out').click();
  await becomes(isFitted);

  await page.mouse.dblclick(640, 400);
  const zoomed = await becomes(({ width }) => width > fitted.width * 2);
  await page.mouse.down();
  await page.mouse.move(500, 400, { steps: 8 });
  await page.mouse.up();
  await becomes(({ x }) => x < zoomed.x - 50);
  await page.mouse.wheel(0, 2000);
  await becomes(isFitted);

  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
});

test('a host reviews in the viewer, keeps a result as the reference and moves on', async (t) => {
  const { team, checklist } = await setUpProperty(world, {
    rooms: { Bath: [{ title: 'Towels folded', instruction: 'In thirds' }, 'Sink clean'] },
  });
  const { id, photos } = await submittedTurnover(team, checklist, { photoFor: roomPhoto });
  const next = await submittedTurnover(team, await createChecklist(team.owner, { name: 'Loft' }));
  const { page, context } = await openAs(t, world, team.owner, `/review/${id}`);
  const viewer = (title) => page.getByRole('dialog', { name: `Result: ${title}` });
  await button(page, 'Enlarge: Result: Towels folded').click();
  await sees(viewer('Towels folded'), 'In thirds');
  await button(viewer('Towels folded'), 'OK: Towels folded').click();
  await button(page, 'Next item').click();
  await button(viewer('Sink clean'), 'Flag: Sink clean').click();
  await page.getByLabel('Note', { exact: true }).fill('Crumbs');
  await button(page, 'Flag item').click();
  await sees(viewer('Sink clean'), 'Crumbs');
  assert.ok(await button(page, 'Next item').isDisabled());
  assert.equal(await button(page, 'Use as reference').count(), 0, 'it is not approved yet');
  await checkScreen(page, 'review-viewer-flagged');
  await button(page, 'Close').click();
  await sees(page, '2 of 2 reviewed');
  await approve(page);
  await sees(page, 'Sealed');
  await checkScreen(page, 'review-next');

  await button(page, 'View evidence').click();
  await context.setOffline(true);
  await button(page, 'Enlarge: Turnover photo: Towels folded').click();
  await button(page, 'Use as reference').waitFor();
  await checkScreen(page, 'viewer-use-as-reference');
  await button(page, 'Use as reference').click();
  await button(page, 'Set reference').click();
  await sees(page, 'This is the item’s current reference');
  await button(page, 'Close').click();
  await context.setOffline(false);
  const copy = await serverRow(team.owner, 'photos', (row) => row.copiedFromId === photos[0].id);
  await serverRow(team.owner, 'items', (item) => item.referencePhotoId === copy.id);

  await page.goBack();
  await button(page, 'Review next: Loft').click();
  await page.waitForURL(`**/review/${next.id}`);
  await approve(page);
  await button(page, 'View evidence').waitFor();
  assert.equal(await page.getByRole('button', { name: /^Review next/ }).count(), 0);
});

test('review and evidence fit a small phone in German', async (t) => {
  const title = 'Handtücher gefaltet und auf der Badewannenablage ausgerichtet';
  const { team, checklist } = await setUpProperty(world, {
    name: 'Ferienwohnung Donaudampfschifffahrtsblick',
    rooms: { Gästebadezimmer: [title] },
  });
  const { id, items } = await submittedTurnover(team, checklist, { photoFor: roomPhoto });
  const verdict = { id: items[0].id, verdict: 'flagged', note: 'Fleck auf dem Handtuch' };
  await team.inspector.perform('turnoverItem.review', verdict);
  const viewport = { width: 320, height: 568 };
  const { page, context } = await openAs(t, world, team.owner, null, { viewport });
  await context.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', { value: ['de-DE'] }),
  );
  await page.goto(`/review/${id}`);
  await sees(page, 'Beanstandet von Ines');
  await checkScreen(page, 'review-german');

  await button(page, 'Große Fotos').click();
  const result = button(page, `Vergrößern: Ergebnis: ${title}`);
  await eventually(async () => (await result.boundingBox())?.width > 250, true);
  await showsImages(card(page, title), 2);
  await button(page, `OK: ${title}`).scrollIntoViewIfNeeded();
  await checkScreen(page, 'review-german-large');

  await button(page, 'Nachweis').click();
  await sees(page, 'Nicht versiegelt');
  await checkScreen(page, 'evidence-german');
  await page.getByText('SHA-256').last().scrollIntoViewIfNeeded();
  await checkScreen(page, 'evidence-german-photos');
  await button(page, 'Teilen').click();
  await checkScreen(page, 'evidence-german-share');
  const request = page.waitForRequest('**/evidence.pdf?lang=de');
  await button(page, 'Vollständiger Bericht (PDF)').click();
  await request;
});
