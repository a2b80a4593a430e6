import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bySortOrder } from '../index.js';
import { ASSIGNMENT, id, shootTowels, TOWELS, TURNOVER, withChecklist } from './support.js';

const FIRST = { id: TURNOVER, round: 1 };
const ALARM = { id: id('alarm'), roomId: id('bathroom'), title: 'Smoke alarm', sortOrder: -1 };

const plannedFor = async (dueAt) => {
  const workspace = await withChecklist();
  await workspace.perform('owner', 'turnover.create', { ...ASSIGNMENT, dueAt });
  return workspace;
};

const titlesIn = ({ all }) =>
  all('turnoverItems')
    .filter((item) => !item.dropped)
    .sort(bySortOrder)
    .map((item) => item.titleSnapshot);

const edit = async ({ perform }) => {
  await perform('owner', 'item.save', ALARM);
  await perform('owner', 'item.save', { id: id('window'), title: 'Window locked' });
  await perform('owner', 'item.delete', { id: id('towels') });
};

test("edits reach a turnover that is due on a later day of the property's", async () => {
  const [today, tomorrow] = await Promise.all(
    ['2027-01-06T23:59:00Z', '2027-01-07T00:01:00Z'].map(plannedFor),
  );
  await Promise.all([today, tomorrow].map(edit));
  assert.deepEqual(titlesIn(today), ['Towels folded', 'Window shut']);
  assert.deepEqual(titlesIn(tomorrow), ['Smoke alarm', 'Window locked']);

  await today.perform('owner', 'turnover.reassign', {
    id: TURNOVER,
    dueAt: '2027-01-09T10:00:00Z',
  });
  assert.deepEqual(titlesIn(today), titlesIn(tomorrow));
});

test('edits and a corrected timezone stop at the start of the work', async () => {
  const workspace = await plannedFor('2027-01-13T10:00:00Z');
  const setZone = (timezone) =>
    workspace.perform('owner', 'property.save', { id: id('casa'), timezone });
  await setZone('Europe/Madrid');
  await workspace.perform('cleaner', 'turnover.open', FIRST);
  await setZone('Asia/Tokyo');
  await edit(workspace);
  assert.deepEqual(titlesIn(workspace), ['Towels folded', 'Window shut']);
  assert.equal(workspace.get('turnovers', TURNOVER).timezoneSnapshot, 'Europe/Madrid');
});

test('a cleaner who began offline keeps the work on a removed item, and gets the added one', async () => {
  const workspace = await plannedFor('2027-01-13T10:00:00Z');
  await edit(workspace);
  await workspace.perform('cleaner', 'turnover.open', FIRST);
  await shootTowels(workspace, 'offline');
  assert.equal(workspace.get('turnoverItems', TOWELS).photoId, id('offline'));
  assert.ok(titlesIn(workspace).includes('Towels folded'));
  assert.equal(await workspace.attempt('cleaner', 'turnover.submit', FIRST), 'items_pending');
  assert.deepEqual(
    workspace
      .all('turnoverItems')
      .filter((item) => item.addedAt)
      .map((item) => item.itemId),
    [ALARM.id],
  );
});

test('an item added to a room that was deleted meanwhile brings the room back, with it alone', async () => {
  const workspace = await plannedFor('2027-01-13T10:00:00Z');
  await workspace.perform('owner', 'room.delete', { id: id('bathroom') });
  await workspace.perform('owner', 'item.save', ALARM, { minutesAgo: 3 });
  assert.deepEqual(titlesIn(workspace), ['Smoke alarm']);
});
