import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#core';
import {
  addPhoto,
  approvedTurnover,
  createClock,
  submittedTurnover,
  uploadAll,
} from '../tests/support/index.js';
import {
  button,
  card,
  openAs,
  roomPhoto,
  scrollTo,
  sees,
  setUpProperty,
  showsImages,
} from './reviewSupport.js';
import { checkScreen, signIn, startWorld } from './support/index.js';

const clock = createClock(Date.now() - 25 * HOUR_MS);
let world;
before(async () => (world = await startWorld({ now: clock.now })));
after(() => world.close());

// Tokyo has no daylight saving, so the expected text needs no timezone rules.
const inTokyo = (iso) =>
  new RegExp(`${new Date(Date.parse(iso) + 9 * HOUR_MS).toISOString().slice(11, 19)} UTC\\+09:00`);

test('times are the property’s wherever the viewer is, and a late upload is noted', async (t) => {
  const { team, checklist } = await setUpProperty(world, { timezone: 'Asia/Tokyo' });
  const { id, photos } = await submittedTurnover(team, checklist, {
    upload: false,
    photoFor: roomPhoto,
  });
  clock.advance(DAY_MS - HOUR_MS);
  await uploadAll(team.cleaner, [photos[1]]);
  clock.advance(2 * HOUR_MS);
  await uploadAll(team.cleaner, [photos[0]]);
  await team.owner.perform('turnover.approve', { id, round: 1 });

  const far = { timezoneId: 'America/Los_Angeles' };
  const { page } = await openAs(t, world, team.owner, `/evidence/${id}`, far);
  const [late, prompt] = ['Towels folded', 'Sink clean'].map((title) =>
    card(page, `Turnover photo: ${title}`),
  );
  await sees(late, 'captured offline');
  await sees(late, inTokyo(photos[0].capturedAt));
  await sees(late, inTokyo(photos[0].uploadedAt));
  await sees(prompt, inTokyo(photos[1].uploadedAt));
  assert.equal(await prompt.getByText('captured offline').count(), 0);
  await sees(page, /property’s timezone, Asia\/Tokyo/);
  await showsImages(late, 1);
  await checkScreen(page, 'evidence');
  await card(page, 'Reference: Towels folded').scrollIntoViewIfNeeded();
  await checkScreen(page, 'evidence-photos');
});

test('history opens read-only evidence that a checklist edit does not change', async (t) => {
  const { team, checklist } = await setUpProperty(world, { timezone: 'Asia/Tokyo' });
  const turnover = await approvedTurnover(team, checklist, { photoFor: roomPhoto });
  const [item] = checklist.items;
  const editPath = `/edit-item?roomId=${item.roomId}&itemId=${item.id}`;
  const { page } = await openAs(t, world, team.owner, editPath);
  await page.getByRole('textbox', { name: /^Title/ }).fill('Towels rolled');
  await button(page, 'Save').click();
  await button(page, 'Save').waitFor({ state: 'detached' });
  await page.goto(`/property/${checklist.propertyId}`);
  await page.getByRole('tab', { name: /Checklist/ }).click();
  await sees(page, 'Towels rolled');
  await page.getByRole('tab', { name: /Turnovers/ }).click();
  await page.getByRole('button', { name: /Approved/ }).click();

  await sees(page, 'Sealed');
  for (const [index, { title, reference }] of turnover.items.entries()) {
    const shown = { 'Turnover photo': turnover.photos[index], Reference: reference };
    for (const [kind, { capturedAt, uploadedAt }] of Object.entries(shown)) {
      const photo = card(page, `${kind}: ${title}`);
      await showsImages(photo, 1);
      const text = await photo.innerText();
      assert.match(text.match(/Captured\s+(.*)/)[1], inTokyo(capturedAt));
      assert.match(text.match(/Uploaded\s+(.*)/)[1], inTokyo(uploadedAt));
      assert.match(text, kind === 'Reference' ? /Taken by\s+Olivia/ : /Taken by\s+Carla/);
    }
  }
  assert.equal(await page.getByText('Towels rolled').filter({ visible: true }).count(), 0);
  const controls = await page
    .getByRole('button')
    .evaluateAll((all) => all.map((control) => control.ariaLabel ?? control.textContent));
  const harmless =
    /^(Enlarge: .*|Share|Share this photo|Share a copy with a caption|Verify|.*back)$/i;
  assert.deepEqual(
    controls.filter((name) => !harmless.test(name)),
    [],
  );
});

test('every photo is there, with later ones apart and a former member unnamed', async (t) => {
  const { team, checklist } = await setUpProperty(world, { rooms: { Bath: ['Towels folded'] } });
  const { owner, cleaner } = team;
  const { id, propertyId, items } = await submittedTurnover(team, checklist, {
    submit: false,
    photoFor: roomPhoto,
  });
  const shoot = async (client, target, options) =>
    addPhoto(client, target, { bytes: await roomPhoto(), ...options });
  const tomorrow = new Date(clock.now() + DAY_MS).toISOString();
  const retake = await shoot(cleaner, { turnoverItemId: items[0].id }, { capturedAt: tomorrow });
  const issueId = randomUUID();
  await cleaner.performAll([
    ['turnoverItem.complete', { id: items[0].id, photoId: retake.id }],
    ['issue.save', { id: issueId, propertyId, turnoverId: id, title: 'Cracked mirror' }],
  ]);
  const attach = async (client) => {
    const photoIds = [(await shoot(client, { issueId })).id];
    await client.perform('issue.save', { id: issueId, photoIds });
  };
  await attach(cleaner);
  await cleaner.perform('turnover.submit', { id, round: 1 });
  await owner.perform('turnover.approve', { id, round: 1 });
  await attach(owner);
  await owner.perform('issue.save', { id: issueId, title: 'Mirror is fine', note: 'Closet code' });
  await owner.perform('member.remove', { id: cleaner.memberId });

  const { page } = await openAs(t, world, owner, `/evidence/${id}`);
  await sees(card(page, 'Summary'), 'Former member');
  await sees(card(page, 'Turnover photo: Towels folded'), /clock may have been wrong/);
  await sees(card(page, 'Replaced: Towels folded'), 'Former member');
  const issuePhotos = card(page, 'Issue photo: Cracked mirror');
  await scrollTo(page, issuePhotos.nth(1));
  await sees(page, 'After the seal');
  assert.doesNotMatch(await issuePhotos.first().innerText(), /Not sealed/);
  assert.match(await issuePhotos.last().innerText(), /Not sealed.*Olivia/s);
  await showsImages(issuePhotos.last(), 1);
  assert.equal(await page.getByText(/Mirror is fine|Closet code/).count(), 0);
  await checkScreen(page, 'evidence-later');

  await page.getByRole('radio', { name: 'Timeline' }).click();
  await sees(page, 'Former member took 3 photos');
  await page.getByText('Olivia approved the turnover').scrollIntoViewIfNeeded();
  assert.equal(await page.getByText('Carla').filter({ visible: true }).count(), 0);
  await checkScreen(page, 'evidence-timeline');
});

test('found stands beside cleaned, and one tap shows how the item was last approved', async (t) => {
  const { team, checklist } = await setUpProperty(world, {
    timezone: 'Asia/Tokyo',
    rooms: { Bedroom: ['Bed made'] },
  });
  const earlier = await approvedTurnover(team, checklist, { photoFor: roomPhoto });
  clock.advance(HOUR_MS);
  const { id, items } = await submittedTurnover(team, checklist, { photoFor: roomPhoto });
  const place = { turnoverItemId: items[0].id, purpose: 'found' };
  await addPhoto(team.cleaner, place, { bytes: await roomPhoto() });
  await team.owner.perform('turnover.approve', { id, round: 1 });
  clock.advance(HOUR_MS);
  await approvedTurnover(team, checklist);

  const { page } = await openAs(t, world, team.owner, `/evidence/${id}`);
  const sides = ['As found', 'As cleaned'].map((name) =>
    button(page, `Enlarge: ${name}: Bed made`),
  );
  await scrollTo(page, button(page, 'Compare with last approved'));
  await showsImages(card(page, 'Bed made'), 3);
  const [left, right] = await Promise.all(sides.map((side) => side.boundingBox()));
  assert.ok(left.y === right.y && left.x < right.x);
  await checkScreen(page, 'evidence-found');

  await button(page, 'Compare with last approved').click();
  await sees(card(page, 'Last approved'), inTokyo(earlier.photos[0].capturedAt));
  await showsImages(page.getByRole('dialog'), 2);
  await checkScreen(page, 'evidence-compare');
  await button(page, 'Enlarge: Last approved: Bed made').click();
  await page.getByRole('radio', { name: 'As found' }).click();
  await page.getByRole('dialog', { name: 'As found: Bed made' }).waitFor();
});

test('Verify names a stored file that was changed or removed', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const { id, photos } = await approvedTurnover(team, checklist, { photoFor: roomPhoto });
  const { page } = await openAs(t, world, team.owner, `/evidence/${id}`);
  const sheet = page.getByRole('dialog');
  await button(page, 'Verify').click();
  await sees(sheet, 'Everything is intact');
  await checkScreen(page, 'evidence-verified');
  await button(page, 'Close').click();
  await sees(card(page, 'Turnover photo: Towels folded'), 'Intact');

  const [changed, removed] = photos.map((p) => world.server.app.photoStore.pathOf(p.storagePath));
  await rm(changed);
  await writeFile(changed, photos[1].bytes);
  await rm(removed);
  await button(page, 'Verify').click();
  await sees(card(sheet, 'Towels folded'), 'Changed');
  await sees(card(sheet, 'Sink clean'), 'Missing');
  await checkScreen(page, 'evidence-verify-failed');
  await button(page, 'Close').click();
  await sees(page, 'Does not match its seal');
  await sees(card(page, 'Turnover photo: Towels folded'), 'Changed');
  await sees(card(page, 'Reference: Towels folded'), 'Intact');
  await sees(card(page, 'Turnover photo: Sink clean'), 'Missing');

  await page.reload();
  await sees(page, 'Does not match its seal');
  await button(page, 'Share').click();
  await sees(sheet, /damaged on the server will be left out/);
  await checkScreen(page, 'evidence-share-damaged');
});

test('a cancelled turnover keeps its photos, unsealed, for its cleaner too', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const { id } = await submittedTurnover(team, checklist, { submit: false, photoFor: roomPhoto });
  await team.owner.perform('turnover.cancel', { id });
  const { page } = await openAs(t, world, team.cleaner, `/evidence/${id}`);
  await sees(page, 'Cancelled, not sealed');
  await showsImages(card(page, 'Towels folded'), 2);
  await checkScreen(page, 'evidence-cancelled');
  await button(page, 'Verify').click();
  await sees(page, /There is no seal to check/);
});

test('a turnover whose rows have not all arrived says so', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const { id } = await approvedTurnover(team, checklist);
  const { page, context } = await world.newPhone();
  t.after(() => context.close());
  // The events come in a later page than the turnover, as they may in a long history.
  const whole = await team.owner.pull();
  const { events, ...records } = whole.records;
  let sendRest;
  const rest = new Promise((resolve) => (sendRest = resolve));
  let delivered = false;
  await context.route('**/sync/pull*', async (route) => {
    if (delivered) return route.continue();
    if (!route.request().url().includes('since=')) {
      return route.fulfill({ json: { ...whole, records, more: true } });
    }
    await rest;
    return route.fulfill({ json: { ...whole, records: { events } } });
  });
  await signIn(page, team.owner);
  await sees(page, 'Casa Azul');
  await page.goto(`/evidence/${id}`);
  await sees(page, 'Not fully loaded');
  await checkScreen(page, 'evidence-partial');
  delivered = true;
  sendRest();
  await page.getByText('Not fully loaded').waitFor({ state: 'detached' });
});
