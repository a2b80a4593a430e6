import assert from 'node:assert/strict';
import { test } from 'node:test';
import { partsToReassign } from '../index.js';
import {
  ASSIGNMENT,
  id,
  photoOfTowels,
  shootTowels,
  TOWELS,
  TURNOVER,
  WINDOW,
  withTurnover,
} from './support.js';

const FIRST = { id: TURNOVER, round: 1 };
const CASA = { id: id('casa') };
const giveTo = ({ perform }, who) =>
  perform('owner', 'turnover.reassign', { id: TURNOVER, cleanerId: id(who) });
const resultOf = ({ get }, itemId) => {
  const { status, photoId, naReason } = get('turnoverItems', itemId);
  return photoId ?? naReason ?? status;
};
const newsFor = ({ all }, who) =>
  all('notifications')
    .filter(({ memberId, readAt }) => memberId === id(who) && !readAt)
    .map(({ type, subject }) => `${type} ${subject}`);
const damage = { id: id('damage'), propertyId: id('casa'), turnoverItemId: TOWELS, title: 'Torn' };

for (const [op, payload] of [
  ['turnover.cancel', { id: TURNOVER }],
  ['property.delete', CASA],
]) {
  test(`after ${op}, work done offline stays on its items`, async () => {
    const workspace = await withTurnover('scheduled');
    await workspace.perform('owner', op, payload);
    assert.notEqual(await workspace.attempt('cleaner', 'turnover.open', FIRST), 'applied');
    await shootTowels(workspace, 'offline', { round: 1 });
    await workspace.perform('cleaner', 'issue.save', damage);
    assert.equal(resultOf(workspace, TOWELS), id('offline'));
    for (const who of ['cleaner', 'inspector'])
      assert.deepEqual(newsFor(workspace, who), ['turnover_withdrawn Casa Azul']);
  });
}

test("a former cleaner's work is kept under their name, changes no item, and returns with them", async () => {
  const workspace = await withTurnover('scheduled');
  const { all, get, attempt, perform } = workspace;
  await giveTo(workspace, 'owner');
  const items = all('turnoverItems');
  assert.equal(await attempt('cleaner', 'turnover.open', FIRST), 'not_assigned');
  await shootTowels(workspace, 'shot', { round: 1 });
  await shootTowels(workspace, 'retake', { round: 1 });
  await perform('cleaner', 'turnoverItem.annotate', { id: TOWELS, note: 'Frayed' });
  await perform('cleaner', 'turnoverItem.skip', { id: WINDOW, naReason: 'Stuck' });
  await perform('cleaner', 'issue.save', damage);
  assert.deepEqual(all('turnoverItems'), items);
  assert.deepEqual(
    [get('photos', id('retake')).takenBy, get('issues', damage.id).createdBy],
    [id('cleaner'), id('cleaner')],
  );
  assert.equal(
    await attempt('inspector', 'photo.add', photoOfTowels('never its cleaner')),
    'not_assigned',
  );

  await giveTo(workspace, 'cleaner');
  assert.deepEqual(
    [TOWELS, WINDOW].map((item) => resultOf(workspace, item)),
    [id('retake'), 'Stuck'],
  );
  assert.equal(get('turnoverItems', TOWELS).note, 'Frayed');
  await perform('cleaner', 'turnover.open', FIRST);
  await perform('cleaner', 'turnover.submit', FIRST);
});

test('returning work does not replace what the other cleaner did meanwhile', async () => {
  const workspace = await withTurnover('in_progress');
  await giveTo(workspace, 'owner');
  await workspace.perform('owner', 'turnoverItem.skip', { id: TOWELS, naReason: 'In the wash' });
  await shootTowels(workspace, 'late', { round: 1 });
  await workspace.perform('cleaner', 'turnoverItem.complete', { id: WINDOW });
  await giveTo(workspace, 'cleaner');
  assert.deepEqual(
    [TOWELS, WINDOW].map((item) => resultOf(workspace, item)),
    ['In the wash', 'done'],
  );
});

test('fixes made offline return when the round is opened', async () => {
  const workspace = await withTurnover('needs_fixes');
  await giveTo(workspace, 'owner');
  await shootTowels(workspace, 'redone', { round: 2 });
  await giveTo(workspace, 'cleaner');
  await workspace.perform('cleaner', 'turnover.open', FIRST);
  assert.equal(resultOf(workspace, TOWELS), id('redone'));
});

test('a move is logged, and told to those who stay; the newcomer hears only of the assignment', async () => {
  const workspace = await withTurnover('scheduled');
  workspace.put('members', { id: id('other'), userId: 'other', role: 'cleaner', state: 'active' });
  const dueAt = '2027-01-06T18:00:00.000Z';
  for (let times = 0; times < 2; times += 1) {
    await workspace.perform('owner', 'turnover.reassign', {
      id: TURNOVER,
      dueAt,
      cleanerId: id('other'),
    });
  }
  assert.deepEqual(
    ['cleaner', 'other', 'inspector', 'owner'].map((who) => newsFor(workspace, who)),
    [
      ['turnover_withdrawn Casa Azul'],
      ['turnover_assigned Casa Azul'],
      ['turnover_assigned Casa Azul', 'turnover_moved Casa Azul'],
      [],
    ],
  );
  const moves = workspace.all('events').filter(({ type }) => type === 'moved');
  assert.deepEqual(
    moves.map((event) => [event.earlierDueAt, event.dueAt]),
    [[new Date(ASSIGNMENT.dueAt).toISOString(), dueAt]],
  );
});

test('hosts hear of an issue that is made or raised to high or urgent, unless they did it', async () => {
  const workspace = await withTurnover('in_progress');
  const counts = [];
  for (const [who, priority] of [
    ['cleaner', 'medium'],
    ['cleaner', 'high'],
    ['cleaner', 'high'],
    ['cleaner', 'urgent'],
    ['cleaner', 'high'],
    ['owner', 'urgent'],
  ]) {
    await workspace.perform(who, 'issue.save', { ...damage, priority });
    counts.push(newsFor(workspace, 'owner').length);
  }
  assert.deepEqual(counts, [0, 1, 1, 2, 2, 2]);
  assert.equal(newsFor(workspace, 'owner')[0], 'issue_reported Torn');
});

test('a restored property gives its turnovers back', async () => {
  const workspace = await withTurnover('scheduled');
  await workspace.perform('owner', 'property.delete', CASA);
  await workspace.perform('owner', 'property.restore', CASA);
  assert.deepEqual(newsFor(workspace, 'cleaner'), ['turnover_assigned Casa Azul']);
  await workspace.perform('cleaner', 'turnover.open', FIRST);
});

test('fixes are not sent to a cleaner who has left, and the host is asked to reassign', async () => {
  const workspace = await withTurnover('submitted');
  const { all, get, attempt, perform } = workspace;
  await perform('owner', 'turnoverItem.review', { id: TOWELS, verdict: 'flagged' });
  await perform('owner', 'member.remove', { id: id('cleaner') });
  await perform('owner', 'member.setRole', { id: id('inspector'), role: 'cleaner' });
  assert.deepEqual(partsToReassign(get('turnovers', TURNOVER), all('members')), [
    'cleanerId',
    'inspectorId',
  ]);
  assert.equal(await attempt('owner', 'turnover.requestFixes', FIRST), 'cleaner_gone');
  await giveTo(workspace, 'owner');
  await perform('owner', 'turnover.requestFixes', FIRST);
});

test('Mark done can be undone, and a note leaves the result alone', async () => {
  const workspace = await withTurnover('in_progress');
  const { get, attempt, perform } = workspace;
  await perform('cleaner', 'turnoverItem.complete', { id: WINDOW, note: 'Stiff' });
  await perform('cleaner', 'turnoverItem.undo', { id: WINDOW });
  await perform('cleaner', 'turnoverItem.complete', { id: TOWELS, note: 'Frayed' });
  await perform('cleaner', 'photo.add', { ...photoOfTowels('close-up'), purpose: 'extra' });
  assert.equal(
    await attempt('cleaner', 'turnoverItem.complete', { id: TOWELS, photoId: id('close-up') }),
    'photo_unknown',
  );
  assert.deepEqual(
    [TOWELS, WINDOW].map((item) => [resultOf(workspace, item), get('turnoverItems', item).note]),
    [
      [id('first shot'), 'Frayed'],
      ['pending', 'Stiff'],
    ],
  );
});
