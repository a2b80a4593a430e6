import assert from 'node:assert/strict';
import { test } from 'node:test';
import { displayState, progressOf, TURNOVER_STATES } from '../index.js';
import { id, photoOfTowels, TOWELS, TURNOVER, WINDOW, withTurnover } from './support.js';

const FIRST = { id: TURNOVER, round: 1 };
const STEPS = [
  ['cleaner', 'turnover.open', FIRST],
  ['cleaner', 'turnoverItem.complete', { id: WINDOW }],
  ['cleaner', 'turnover.submit', FIRST],
  ['inspector', 'turnoverItem.review', { id: TOWELS, verdict: 'ok' }],
  ['inspector', 'turnover.requestFixes', FIRST],
  ['inspector', 'turnover.approve', FIRST],
];
const NO = 'invalid_transition';

// For each of STEPS: the state after it, or its refusal.
const OUTCOMES = {
  scheduled: ['in_progress', NO, NO, NO, NO, NO],
  in_progress: [NO, 'in_progress', 'submitted', NO, NO, NO],
  submitted: [NO, NO, NO, 'submitted', 'nothing_to_fix', 'approved'],
  needs_fixes: ['in_progress', NO, NO, NO, NO, NO],
  approved: STEPS.map(() => 'turnover_sealed'),
};

const shownState = ({ get, all }) => displayState(get('turnovers', TURNOVER), all('photos'));

for (const state of TURNOVER_STATES) {
  test(`each step from ${state}`, async () => {
    const outcomes = [];
    for (const step of STEPS) {
      const workspace = await withTurnover(state);
      const result = await workspace.attempt(...step);
      outcomes.push(result === 'applied' ? shownState(workspace) : result);
      if (result !== 'applied') assert.equal(shownState(workspace), state);
    }
    assert.deepEqual(outcomes, OUTCOMES[state]);
  });
}

test('Finish waits for the required items only', async () => {
  const { attempt, perform, all } = await withTurnover('scheduled');
  await perform('cleaner', 'turnover.open', FIRST);
  assert.equal(await attempt('cleaner', 'turnover.submit', FIRST), 'items_pending');
  assert.equal(await attempt('cleaner', 'turnoverItem.complete', { id: TOWELS }), 'photo_required');
  await perform('cleaner', 'turnoverItem.skip', { id: TOWELS, naReason: 'Still in the wash' });
  assert.deepEqual(progressOf(all('turnoverItems')), { completed: 1, total: 2 });
  await perform('cleaner', 'turnover.submit', FIRST);
});

test('approval and the notification wait for the last photo', async () => {
  const workspace = await withTurnover('submitted', { arrives: false });
  const { attempt, perform, upload, all } = workspace;
  const told = () =>
    all('notifications')
      .filter(({ type }) => type === 'turnover_submitted')
      .map(({ memberId }) => memberId);
  assert.equal(shownState(workspace), 'waiting_upload');
  assert.equal(await attempt('owner', 'turnover.approve', FIRST), 'photos_waiting');
  assert.deepEqual(told(), []);

  const { uploadedAt } = await upload(id('first shot'));
  assert.equal((await upload(id('first shot'))).uploadedAt, uploadedAt);
  assert.deepEqual(told(), [id('owner'), id('inspector')]);
  await perform('owner', 'turnover.approve', FIRST);
});

test('a lost photo is not waited for, and the approval lists it as missing', async () => {
  const { perform, get } = await withTurnover('submitted', { arrives: false });
  await perform('cleaner', 'photo.reportLost', { id: id('first shot') });
  await perform('owner', 'turnover.approve', FIRST);
  assert.deepEqual(get('turnovers', TURNOVER).missingAtSeal, [id('first shot')]);
});

test('a cancelled turnover never changes state, but still takes a photo', async () => {
  const { attempt, perform } = await withTurnover('in_progress');
  await perform('owner', 'turnover.cancel', { id: TURNOVER });
  for (const step of STEPS.filter(([, op]) => op.startsWith('turnover.'))) {
    assert.equal(await attempt(...step), 'turnover_cancelled');
  }
  await perform('cleaner', 'photo.add', photoOfTowels('taken offline'));
});

test('an approved turnover takes no photo, cancellation or new cleaner', async () => {
  const { attempt } = await withTurnover('approved');
  for (const step of [
    ['cleaner', 'photo.add', photoOfTowels('late')],
    ['owner', 'turnover.cancel', { id: TURNOVER }],
    ['owner', 'turnover.reassign', { id: TURNOVER, cleanerId: id('owner') }],
  ]) {
    assert.equal(await attempt(...step), 'turnover_sealed');
  }
});

test('a property cannot be deleted while a turnover there is under way', async () => {
  for (const state of ['in_progress', 'submitted', 'needs_fixes']) {
    const { attempt, perform } = await withTurnover(state);
    const casa = { id: id('casa') };
    assert.equal(await attempt('owner', 'property.delete', casa), 'turnover_in_progress');
    await perform('owner', 'turnover.cancel', { id: TURNOVER });
    await perform('owner', 'property.delete', casa);
  }
});
