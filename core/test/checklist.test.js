import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupByRoom, LIMITS } from '../index.js';
import { ASSIGNMENT, id, withChecklist, withTurnover } from './support.js';

const propertyId = id('casa');
const item = (name, room) => ({ id: id(name), roomId: id(room), title: name });

/** The bathroom's two items, and a kitchen that holds all the rest. */
const withFullChecklist = async () => {
  const workspace = await withChecklist();
  await workspace.perform('owner', 'room.save', { id: id('kitchen'), propertyId, name: 'Kitchen' });
  for (let count = 2; count < LIMITS.checklistItems - 1; count += 1) {
    workspace.put('items', { ...item(`Cup ${count}`, 'kitchen'), propertyId });
  }
  await workspace.perform('owner', 'item.save', item('Last cup', 'kitchen'));
  return workspace;
};

test('a full checklist refuses a new item until one is deleted', async () => {
  const { attempt, perform } = await withFullChecklist();
  assert.equal(await attempt('owner', 'item.save', item('Mirror', 'bathroom')), 'checklist_full');
  await perform('owner', 'item.delete', { id: id('window') });
  await perform('owner', 'item.save', item('Mirror', 'bathroom'));
});

test('a full checklist can be edited, rearranged and run', async () => {
  const { perform, all } = await withFullChecklist();
  await perform('owner', 'item.save', item('towels', 'kitchen'));
  await perform('owner', 'turnover.create', ASSIGNMENT);
  assert.equal(all('turnoverItems').length, LIMITS.checklistItems);
});

test("a deleted room's items count again when they are moved out of it", async () => {
  const { attempt, perform } = await withFullChecklist();
  await perform('owner', 'room.delete', { id: id('bathroom') });
  await perform('owner', 'item.save', item('Oven', 'kitchen'));
  await perform('owner', 'item.save', item('towels', 'kitchen'));
  assert.equal(await attempt('owner', 'item.save', item('window', 'kitchen')), 'checklist_full');
});

test('an empty checklist cannot start a turnover', async () => {
  const { attempt, perform } = await withChecklist();
  await perform('owner', 'room.delete', { id: id('bathroom') });
  assert.equal(await attempt('owner', 'turnover.create', ASSIGNMENT), 'checklist_empty');
});

test('later edits leave a turnover as it began', async () => {
  const { perform, all } = await withTurnover('scheduled');
  await perform('owner', 'item.save', { id: id('towels'), title: 'Towels rolled', sortOrder: 9 });
  await perform('owner', 'item.delete', { id: id('window') });
  await perform('owner', 'room.save', { id: id('bathroom'), name: 'En suite' });
  const [{ name, items }] = groupByRoom(all('turnoverItems'));
  assert.deepEqual(
    [name, ...items.map(({ titleSnapshot }) => titleSnapshot)],
    ['Bathroom', 'Towels folded', 'Window shut'],
  );
});
