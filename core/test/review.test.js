import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  id,
  photoOfTowels,
  shootTowels,
  TOWELS,
  TURNOVER,
  WINDOW,
  withTurnover,
} from './support.js';

const round = (number) => ({ id: TURNOVER, round: number });
const verdict = (value, note) => ['turnoverItem.review', { id: TOWELS, verdict: value, note }];
const pick = (row, ...names) => names.map((name) => row[name]);

const resubmitted = async () => {
  const workspace = await withTurnover('needs_fixes');
  await workspace.perform('cleaner', 'turnover.open', round(1));
  await shootTowels(workspace, 'second shot', { round: 2 });
  await workspace.perform('cleaner', 'turnover.submit', round(2));
  return workspace;
};

test('reopening starts a round in which only the flagged items are pending', async () => {
  const { attempt, perform, get } = await withTurnover('submitted');
  await perform('inspector', ...verdict('flagged', 'Stain on towel'));
  await perform('inspector', 'turnoverItem.review', { id: WINDOW, verdict: 'ok' });
  await perform('inspector', 'turnover.requestFixes', round(1));
  await perform('cleaner', 'turnover.open', round(1));

  assert.equal(get('turnovers', TURNOVER).round, 2);
  const towels = pick(get('turnoverItems', TOWELS), 'status', 'photoId', 'reviewNote');
  assert.deepEqual(towels, ['pending', null, 'Stain on towel']);
  assert.equal(get('turnoverItems', WINDOW).status, 'ok');
  assert.equal(await attempt('cleaner', 'turnover.submit', round(2)), 'items_pending');
});

test('a photo that never arrived is reason enough to request fixes', async () => {
  const { perform, get } = await withTurnover('submitted', { arrives: false });
  await perform('inspector', 'turnover.requestFixes', round(1));
  await perform('cleaner', 'turnover.open', round(1));
  assert.equal(get('turnoverItems', TOWELS).status, 'pending');
});

test('each round notifies once, and keeps the photos of the last', async () => {
  const { all } = await resubmitted();
  const typesFor = (who) =>
    all('notifications')
      .filter(({ memberId }) => memberId === id(who))
      .map(({ type }) => type);
  assert.deepEqual(typesFor('owner'), ['turnover_submitted', 'turnover_submitted']);
  assert.deepEqual(typesFor('cleaner'), ['turnover_assigned', 'fixes_requested']);
  assert.deepEqual(
    all('photos').map((photo) => photo.round),
    [1, 2],
  );
});

test('a decision made on an earlier round is refused', async () => {
  const { attempt } = await resubmitted();
  for (const step of [
    ['turnoverItem.review', { id: TOWELS, verdict: 'ok', round: 1 }],
    ['turnover.requestFixes', round(1)],
    ['turnover.approve', round(1)],
  ]) {
    assert.equal(await attempt('owner', ...step), 'stale_round');
  }
});

test('a photo from an earlier round is kept, and not waited for', async () => {
  const { perform, get } = await resubmitted();
  await perform('cleaner', 'photo.add', photoOfTowels('straggler', 1));
  await perform('owner', 'turnover.approve', round(2));
  assert.equal(get('turnoverItems', TOWELS).photoId, id('second shot'));
  assert.deepEqual(get('turnovers', TURNOVER).missingAtSeal, [id('straggler')]);
});

test('an item has one issue, which follows its verdicts', async () => {
  const { perform, all } = await withTurnover('submitted');
  const issuesAfter = async (...step) => {
    await perform('inspector', ...verdict(...step));
    return all('issues').map((issue) => [issue.status, issue.note, Boolean(issue.resolvedAt)]);
  };
  assert.deepEqual(await issuesAfter('ok'), []);
  assert.deepEqual(await issuesAfter('flagged', 'Stain'), [['open', 'Stain', false]]);
  assert.deepEqual(await issuesAfter('flagged', 'Two stains'), [['open', 'Two stains', false]]);
  assert.deepEqual(await issuesAfter('ok'), [['resolved', 'Two stains', true]]);
  assert.deepEqual(await issuesAfter('flagged', 'A hole'), [['open', 'A hole', false]]);
  const link = pick(all('issues')[0], 'title', 'turnoverId', 'turnoverItemId');
  assert.deepEqual(link, ['Towels folded', TURNOVER, TOWELS]);
});

test("flagging again keeps a host's work on the issue, and so does approval", async () => {
  const { perform, all } = await withTurnover('submitted');
  await perform('inspector', ...verdict('flagged', 'Stain'));
  const work = { id: all('issues')[0].id, status: 'in_progress', priority: 'urgent' };
  await perform('owner', 'issue.save', work);
  await perform('inspector', ...verdict('flagged', 'Wine stain'));
  await perform('inspector', 'turnover.approve', round(1));
  assert.deepEqual(pick(all('issues')[0], 'status', 'priority'), ['in_progress', 'urgent']);
});

test("a verdict made offline yields to another reviewer's later one", async () => {
  const { attempt, perform, all, get } = await withTurnover('submitted');
  await perform('owner', ...verdict('ok'));
  const late = await attempt('inspector', ...verdict('flagged', 'Stain'), { minutesAgo: 2 });
  assert.equal(late, 'superseded');
  assert.equal(get('turnoverItems', TOWELS).status, 'ok');
  assert.deepEqual(all('issues'), []);
});
