import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flagIssueIdFor } from '../index.js';
import { id, photoOfTowels, shootTowels, TOWELS, TURNOVER, withTurnover } from './support.js';

const FIRST = { id: TURNOVER, round: 1 };
const LAMP = { id: id('lamp'), propertyId: id('casa'), turnoverId: TURNOVER, title: 'Broken lamp' };
const FLAG_ISSUE = flagIssueIdFor(TOWELS);
const flag = (note) => ({ id: TOWELS, verdict: 'flagged', note });

const PLACES = { issue: { turnoverItemId: null, issueId: LAMP.id }, found: {}, extra: {} };
for (const [purpose, place] of Object.entries(PLACES)) {
  const finishedWithoutIt = async () => {
    const workspace = await withTurnover('in_progress');
    await workspace.perform('cleaner', 'issue.save', LAMP);
    await workspace.perform('cleaner', 'photo.add', {
      ...photoOfTowels('slow'),
      purpose,
      ...place,
    });
    await workspace.perform('cleaner', 'turnover.submit', FIRST);
    return workspace;
  };

  test(`the notice and the approval wait for a photo with the purpose ${purpose}`, async () => {
    const { all, attempt, perform, upload } = await finishedWithoutIt();
    const isTold = () => all('notifications').some(({ type }) => type === 'turnover_submitted');
    assert.deepEqual(
      [isTold(), await attempt('owner', 'turnover.approve', FIRST)],
      [false, 'photos_waiting'],
    );
    await upload(id('slow'));
    assert.ok(isTold());
    await perform('owner', 'turnover.approve', FIRST);
  });

  test(`a reviewer may expressly do without a photo with the purpose ${purpose}`, async () => {
    const { get, perform } = await finishedWithoutIt();
    await perform('owner', 'turnover.approve', { ...FIRST, withoutPhotoIds: [id('slow')] });
    assert.deepEqual(get('turnovers', TURNOVER).missingAtSeal, [id('slow')]);
  });
}

test("no reviewer can do without an item's result", async () => {
  const { attempt } = await withTurnover('submitted', { arrives: false });
  assert.equal(
    await attempt('owner', 'turnover.approve', { ...FIRST, withoutPhotoIds: [id('first shot')] }),
    'photos_waiting',
  );
});

test('the seal tells a photo that was damaged from one that never arrived', async () => {
  const { get, perform, put, upload } = await withTurnover('submitted');
  const [rotted, slow] = ['rotted', 'slow'].map((name) => photoOfTowels(name));
  for (const photo of [rotted, slow]) {
    await perform('cleaner', 'photo.add', { ...photo, purpose: 'extra' });
  }
  put('photos', { ...(await upload(rotted.id)), damagedAt: rotted.capturedAt });
  await perform('owner', 'turnover.approve', { ...FIRST, withoutPhotoIds: [rotted.id, slow.id] });
  const { missingAtSeal, damagedAtSeal } = get('turnovers', TURNOVER);
  assert.deepEqual([missingAtSeal, damagedAtSeal], [[rotted.id, slow.id].sort(), [rotted.id]]);
});

test('an approval covers only the flags that its reviewer saw', async () => {
  const { attempt, perform } = await withTurnover('submitted');
  await perform('owner', 'turnoverItem.review', flag('Stain'));
  const approve = (seenFlags, minutesAgo) =>
    attempt('inspector', 'turnover.approve', { ...FIRST, seenFlags }, { minutesAgo });
  assert.equal(await approve(undefined, 2), 'flagged_since');
  assert.equal(await approve([], 0), 'flagged_since');
  assert.equal(await approve([TOWELS], 0), 'applied');
});

test('the seal keeps an issue as it was reported, and a redone item closes its issue', async () => {
  const workspace = await withTurnover('needs_fixes');
  const { get, perform } = workspace;
  await perform('cleaner', 'turnover.open', FIRST);
  await perform('cleaner', 'issue.save', LAMP);
  await shootTowels(workspace, 'redone');
  await perform('cleaner', 'turnover.submit', { ...FIRST, round: 2 });
  await perform('owner', 'turnover.approve', { ...FIRST, round: 2 });
  await perform('owner', 'issue.save', { id: LAMP.id, title: 'Lamp is fine' });
  assert.equal(get('issues', FLAG_ISSUE).status, 'resolved');
  const sealed = get('turnovers', TURNOVER).issuesAtSeal.find((issue) => issue.id === LAMP.id);
  assert.deepEqual([sealed.title, sealed.createdBy], ['Broken lamp', id('cleaner')]);
});

test("a flag's note outlasts a slip on OK, and never overwrites what was written in the issue", async () => {
  const { get, perform } = await withTurnover('submitted');
  const notes = () => [get('turnoverItems', TOWELS).reviewNote, get('issues', FLAG_ISSUE).note];
  await perform('owner', 'turnoverItem.review', flag('Stain'));
  await perform('owner', 'turnoverItem.review', { id: TOWELS, verdict: 'ok' });
  await perform('owner', 'turnoverItem.review', flag());
  assert.deepEqual(notes(), ['Stain', 'Stain']);
  await perform('owner', 'issue.save', { id: FLAG_ISSUE, note: 'Stain. New ones ordered.' });
  await perform('owner', 'turnoverItem.review', flag('Wine stain'));
  assert.deepEqual(notes(), ['Wine stain', 'Stain. New ones ordered.']);
});
