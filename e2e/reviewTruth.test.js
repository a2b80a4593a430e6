// What a reviewer is shown and asked before a turnover is sealed.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { flagIssueIdFor } from '#core';
import {
  addMember,
  addPhoto,
  approvedTurnover,
  runTurnover,
  scheduleTurnover,
  submittedTurnover,
} from '../tests/support/index.js';
import {
  approve,
  button,
  card,
  flag,
  openAs,
  requestFixes,
  roomPhoto,
  sees,
  serverRow,
  setUpProperty,
  showsImages,
} from './reviewSupport.js';
import { checkScreen, signIn, startWorld } from './support/index.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const noteField = (page) => page.getByLabel('Note', { exact: true });

test('every kind of photo shows, and an approval names those that it goes without', async (t) => {
  const { team, checklist } = await setUpProperty(world, {
    rooms: { Bedroom: ['Bed made', 'Lamp dusted', 'Rug straight'] },
  });
  const { owner, cleaner } = team;
  await approvedTurnover(team, checklist, { photoFor: roomPhoto });
  const { id, propertyId, items } = await submittedTurnover(team, checklist, {
    submit: false,
    photoFor: (item, index) => (index === 1 ? item.reference.bytes : roomPhoto(item, index)),
  });
  const turnoverItemId = items[0].id;
  const shoot = async (place, upload) =>
    addPhoto(cleaner, place, { bytes: await roomPhoto(null, 3), upload });
  const issueId = randomUUID();
  await cleaner.perform('issue.save', { id: issueId, propertyId, turnoverId: id, title: 'Burn' });
  await shoot({ turnoverItemId, purpose: 'found' });
  await shoot({ turnoverItemId, purpose: 'extra' });
  const picked = await shoot({ issueId, fromGallery: true });
  const late = [
    await shoot({ turnoverItemId, purpose: 'extra' }, false),
    await shoot({ issueId }, false),
  ];
  await cleaner.performAll([
    ['issue.save', { id: issueId, photoIds: [picked.id, late[1].id] }],
    ['turnoverItem.annotate', { id: turnoverItemId, note: 'One pillow is torn' }],
    ['turnover.submit', { id, round: 1 }],
  ]);
  await owner.perform('turnover.reassign', { id, cleanerId: owner.memberId });

  const { page } = await openAs(t, world, owner, `/review/${id}`);
  const bed = card(page, 'Bed made');
  await sees(page, /^Finished by Carla/);
  await sees(page, /^Issue photo: From the gallery/);
  await sees(page, '2 photos are still waiting to upload.');
  await page.getByRole('radio', { name: 'Needs a look (2)' }).click();
  await sees(card(page, 'Lamp dusted'), 'This is the same file as a reference photo.');
  await sees(bed, 'Cleaner’s note: One pillow is torn');
  await showsImages(bed, 5);
  await checkScreen(page, 'review-issue-photos');
  await button(bed, 'Compare with last approved').click();
  await showsImages(card(page, 'Last approved'), 1);
  await button(page, 'Close').click();
  await button(page, 'Enlarge: Result: Lamp dusted').click();
  await page.getByRole('radio', { name: 'Last approved' }).click();
  await showsImages(page.getByRole('dialog', { name: 'Last approved: Lamp dusted' }), 1);
  await button(page, 'Previous item').click();
  await page.getByRole('radio', { name: 'Extra photo' }).click();
  await checkScreen(page, 'review-viewer-extra');
  await button(page, 'Close').click();
  await card(page, 'Lamp dusted').scrollIntoViewIfNeeded();
  await checkScreen(page, 'review-found');

  await button(page, 'Approve').click();
  await sees(page, /2 photos have not arrived.*Extra photo: Bed made.*Issue photo: Burn/s);
  await checkScreen(page, 'review-approve-without');
  await button(page, 'Approve without 2 photos').click();
  const sealed = await serverRow(owner, 'turnovers', (row) => row.id === id && row.sealedAt);
  assert.deepEqual(sealed.missingAtSeal, late.map((photo) => photo.id).sort());
});

test('an offline approval names what was not seen, and is asked again after a flag', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const { id, items, photos } = await submittedTurnover(team, checklist, { photoFor: roomPhoto });
  const { page, context } = await world.newPhone();
  t.after(() => context.close());
  const sinkPhoto = `**/photos/${photos[1].id}*`;
  await context.route(sinkPhoto, (route) => route.fulfill({ status: 503 }));
  await signIn(page, team.inspector);
  await page.goto(`/review/${id}`);
  await showsImages(card(page, 'Towels folded'), 2);
  await showsImages(card(page, 'Sink clean'), 1);

  await context.setOffline(true);
  await context.unroute(sinkPhoto);
  await sees(page, '1 photo is not on this device. Connect to see it.');
  await checkScreen(page, 'review-unseen');
  await team.owner.perform('turnoverItem.review', {
    id: items[0].id,
    verdict: 'flagged',
    note: 'Stain on towel',
  });
  await button(page, 'Approve').click();
  await sees(page, /you would approve it unseen:\s+• Result: Sink clean$/);
  await button(page, 'Approve and seal').click();
  await sees(page, 'Waiting for the seal');

  await context.setOffline(false);
  await sees(page, /Another reviewer has flagged an item since/);
  await sees(card(page, 'Towels folded'), 'Stain on towel');
  await showsImages(card(page, 'Sink clean'), 2);
  await checkScreen(page, 'review-flagged-since');
  await button(page, 'Approve').click();
  await sees(page, /1 item stays flagged in the evidence:\s+• Towels folded/);
  await button(page, 'Approve and seal').click();
  await sees(page, 'Sealed');
  await button(page, 'See details').waitFor({ state: 'detached' });
});

test('a rotted photo is asked for again, from a cleaner who is still there', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const { owner, cleaner } = team;
  const second = await addMember(owner, 'cleaner', { displayName: 'Dora' });
  const turnover = await scheduleTurnover(team, checklist);
  const { id, items } = turnover;
  await owner.perform('turnover.reassign', { id, cleanerId: second.memberId });
  await addPhoto(cleaner, { turnoverItemId: items[1].id }, { bytes: await roomPhoto(null, 4) });
  const { photos } = await runTurnover(second, turnover, { photoFor: roomPhoto });

  const { page } = await openAs(t, world, owner, `/review/${id}`);
  await sees(card(page, 'Sink clean'), /^Not used\s+Carla/);
  await showsImages(card(page, 'Sink clean'), 3);
  await showsImages(card(page, 'Towels folded'), 2);
  await rm(world.server.app.photoStore.pathOf(photos[0].storagePath));
  await approve(page);
  await sees(card(page, 'Towels folded'), /damaged or missing on the server/);
  assert.ok(await button(page, 'Approve').isDisabled());
  await checkScreen(page, 'review-damaged');

  await owner.perform('member.remove', { id: second.memberId });
  await sees(page, /^Finished by Former member/);
  await button(page, 'Request fixes').click();
  await sees(page, 'The cleaner can no longer clean here');
  await button(page, 'Reassign').click();
  await page.getByRole('combobox', { name: 'Cleaner' }).selectOption(cleaner.memberId);
  await button(page, 'Save').click();
  await sees(page, 'Now assigned to Carla');
  await requestFixes(page);
  await sees(page, 'Carla has 1 item to redo.');
  await serverRow(cleaner, 'turnovers', ({ state }) => state === 'needs_fixes');
});

test('no note is lost to an edit, a slip on OK or a turnover that goes', async (t) => {
  const { team, checklist } = await setUpProperty(world);
  const { owner, cleaner, inspector } = team;
  const { id, items } = await submittedTurnover(team, checklist);
  const { page } = await openAs(t, world, inspector, `/review/${id}`);
  const towels = card(page, 'Towels folded');
  const issue = () => serverRow(owner, 'issues', () => true);
  await flag(page, 'Towels folded', 'Stain');
  await issue();
  await owner.perform('issue.save', { id: flagIssueIdFor(items[0].id), note: 'Ordered new ones' });

  await button(page, 'OK: Towels folded').click();
  await sees(towels, 'Marked OK by Ines');
  await button(page, 'Flag: Towels folded').click();
  assert.equal(await noteField(page).inputValue(), 'Stain');
  await button(page, 'Flag item').click();
  await button(page, 'Edit note: Towels folded').click();
  await noteField(page).fill('Stain on both');
  await button(page, 'Flag item').click();
  await serverRow(owner, 'turnoverItems', ({ reviewNote }) => reviewNote === 'Stain on both');
  assert.equal((await issue()).note, 'Ordered new ones');

  await button(page, 'Flag: Sink clean').click();
  await noteField(page).fill('Tap drips');
  await owner.perform('turnover.requestFixes', { id, round: 1 });
  await sees(page, 'This can no longer be saved');
  await cleaner.perform('turnover.open', { id, round: 1 });
  await sees(page, 'Sent back with: Stain on both');
  assert.equal(await page.getByText(/verdictBy|Flagged by/).count(), 0);
  await owner.perform('turnover.reassign', { id, inspectorId: null });
  await checkScreen(page, 'review-flag-stranded');
  assert.equal(await noteField(page).inputValue(), 'Tap drips');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await sees(page, 'Not available');
});
