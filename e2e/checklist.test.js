import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { arrangeChecklist } from '#core';
import { addMember, createTeam } from '../tests/support/index.js';
import { openBuilder, outline } from './builderSteps.js';
import {
  button,
  card,
  dropdown,
  eventually,
  field,
  goBack,
  onServer,
  phoneOf,
  pickFromGallery,
  roomPhoto,
  showsPicture,
  text,
} from './hostSteps.js';
import { checkScreen, startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld({ cachesApp: true });
});
after(() => world.close());

test('acceptance 2: a room, an item and its reference photo are still there after a restart', async (t) => {
  const { owner, page, context } = await openBuilder(t, world, { rooms: {} });
  await checkScreen(page, 'builder-empty');
  await button(page, 'Add room').click();
  await field(page, 'Room name').fill('Bathroom');
  await checkScreen(page, 'builder-new-room');
  await button(page, 'Save').click();
  await button(page, 'Add item').click();
  await field(page, 'Title').fill('Towels folded');
  await pickFromGallery(page, await roomPhoto(0));
  await button(page, 'Remove: Reference photo').waitFor();
  await checkScreen(page, 'item-edit');
  await button(page, 'Save').click();
  await showsPicture(card(page, 'Towels folded'));
  await onServer(
    owner,
    ({ items, photos }) =>
      photos.map(({ id, uploadedAt }) => Boolean(uploadedAt) && id === items[0].referencePhotoId),
    [true],
  );

  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await context.setOffline(true);
  await page.goto('/');
  await card(page, 'Casa Azul').click();
  await page.getByRole('heading', { name: 'Bathroom' }).waitFor();
  await showsPicture(card(page, 'Towels folded'));
});

test('items are added one after another, and a refused one keeps what was typed', async (t) => {
  const { owner, page } = await openBuilder(t, world, { rooms: { Kitchen: [] } });
  await button(page, 'Add item').click();
  await field(page, 'Instruction').fill('No streaks');
  await page.getByRole('switch', { name: 'Photo required' }).click();
  await button(page, 'Save and add another').click();
  await page.getByRole('alert').getByText('1 to 80').waitFor();
  assert.equal(await field(page, 'Instruction').inputValue(), 'No streaks');

  for (const title of ['Hob', 'Sink', 'Fridge']) {
    await page.keyboard.type(title);
    await page.keyboard.press('Enter');
    await eventually(() => field(page, 'Title').inputValue(), '');
  }
  await onServer(owner, outline, [['Kitchen', 'Hob', 'Sink', 'Fridge']]);
  const { items } = await owner.sync();
  const optional = items.filter((item) => !item.photoRequired || item.instruction);
  assert.deepEqual(
    optional.map((item) => [item.title, item.instruction]),
    [['Hob', 'No streaks']],
  );
});

test('rooms and items are moved, renamed and deleted without dragging', async (t) => {
  const { owner, page } = await openBuilder(t, world, {
    rooms: { Bedroom: ['Bed made', 'Wardrobe empty'], Kitchen: ['Sink clean'], Terrace: [] },
    references: true,
    photoFor: (_, index) => roomPhoto(index),
  });
  await page.getByText('due after today that have not begun').waitFor();
  await showsPicture(card(page, 'Bed made'));
  await checkScreen(page, 'builder');

  await button(page, 'Options for Kitchen').press('Enter');
  await button(page, 'Move up').press('Enter');
  await text(page, 'Position 1 of 3').waitFor();
  await checkScreen(page, 'builder-options');
  await field(page, 'Room name').fill('Galley');
  await button(page, 'Rename').click();

  await button(page, 'Options for Terrace').click();
  await button(page, 'Delete room').click();
  await button(page, 'Delete').click();
  await button(page, 'Options for Wardrobe empty').click();
  await button(page, 'Delete item').click();
  await button(page, 'Cancel').click();
  await button(page, 'Close').click();
  await button(page, 'Options for Bed made').click();
  await button(page, 'Delete item').click();
  await button(page, 'Delete').click();

  await card(page, 'Wardrobe empty').click();
  await field(page, 'Title').fill('Hangers in a row');
  await button(page, 'Remove: Reference photo').click();
  await button(page, 'Save').click();
  await onServer(owner, outline, [
    ['Galley', 'Sink clean'],
    ['Bedroom', 'Hangers in a row'],
  ]);
  const { items } = await owner.sync();
  assert.equal(items.find((item) => item.title === 'Hangers in a row').referencePhotoId, null);

  await page.goBack();
  await page.getByRole('heading', { name: 'Galley' }).waitFor();
  await checkScreen(page, 'property-checklist');
});

test('three flats are set up offline from the starter list and from copies', async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  const { page, context } = await phoneOf(t, world, owner);
  const addFlat = async (name) => {
    await button(page, 'Add property').first().click();
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await text(page, 'No rooms yet').waitFor();
  };
  await addFlat('Flat A');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await context.setOffline(true);
  assert.equal(await button(page, 'Copy another checklist').count(), 0);
  await button(page, 'Use the starter list').click();
  await page.getByRole('heading', { name: 'Kitchen' }).waitFor();

  await button(page, 'Edit checklist').click();
  await button(page, 'Options for Hob clean').click();
  await checkScreen(page, 'builder-item-options');
  await button(page, 'Move to Before leaving').click();
  await card(page, 'Hob clean').click();
  await field(page, 'Instruction').fill('Gas off');
  await button(page, 'Save').click();
  await button(page, 'Add room').waitFor();
  await goBack(page);
  await button(page, 'Edit checklist').waitFor();
  await goBack(page);

  await addFlat('Flat B');
  await checkScreen(page, 'checklist-empty');
  await button(page, 'Copy another checklist').click();
  await text(page, '7 items').first().waitFor();
  await checkScreen(page, 'checklist-copy');
  await button(page, 'Copy checklist').click();
  await card(page, 'Worktops wiped').click();
  await field(page, 'Title').fill('Island wiped');
  await button(page, 'Save').click();
  await card(page, 'Island wiped').waitFor();
  await goBack(page);

  await addFlat('Flat C');
  await button(page, 'Copy another checklist').click();
  await dropdown(page, 'Copy from').selectOption('Flat B');
  await button(page, 'Copy checklist').click();
  await card(page, 'Island wiped').waitFor();

  await context.setOffline(false);
  await onServer(owner, ({ items }) => items.length, 90);
  const { properties, rooms, items } = await owner.sync();
  const [a, b, c] = ['Flat A', 'Flat B', 'Flat C'].map((name) => {
    const { id } = properties.find((property) => property.name === name);
    const own = rooms.filter((room) => room.propertyId === id);
    return arrangeChecklist(own, items).flatMap((room) =>
      room.items.map((item) => [room.name, item.title, item.instruction, item.photoRequired]),
    );
  });
  assert.deepEqual(a.slice(-2), [
    ['Before leaving', 'Guest keys in place', null, false],
    ['Before leaving', 'Hob clean', 'Gas off', true],
  ]);
  assert.deepEqual([a[0][1], b[0][1]], ['Worktops wiped', 'Island wiped']);
  assert.deepEqual([b.slice(1), c], [a.slice(1), b]);
});

test("a save leaves another host's edits alone, and of two orders one wins whole", async (t) => {
  const { owner, page, context } = await openBuilder(t, world, {
    rooms: { Hall: ['Mat', 'Mirror', 'Lamp', 'Keys'], Loft: [] },
  });
  const cohost = await addMember(owner, 'cohost');
  const { rooms, items } = await cohost.sync();
  const idOf = (name) => [...rooms, ...items].find((row) => (row.name ?? row.title) === name).id;

  await button(page, 'Options for Hall').click();
  await context.setOffline(true);
  await cohost.performAll([
    ['room.save', { id: idOf('Hall'), name: 'Entrance' }],
    ['item.save', { id: idOf('Mirror'), sortOrder: 0 }],
    ['item.save', { id: idOf('Mat'), sortOrder: 1 }],
  ]);
  await button(page, 'Rename').click();
  await button(page, 'Options for Keys').click();
  await button(page, 'Move up').click();
  await text(page, 'Position 3 of 4').waitFor();
  await button(page, 'Close').click();
  await context.setOffline(false);
  await onServer(owner, outline, [['Entrance', 'Mat', 'Mirror', 'Keys', 'Lamp'], ['Loft']]);

  await card(page, 'Mat').click();
  await field(page, 'Instruction').fill('Shake it out');
  await cohost.perform('item.save', { id: idOf('Mat'), title: 'Rug', roomId: idOf('Loft') });
  await eventually(() => field(page, 'Title').inputValue(), 'Rug');
  await button(page, 'Save').click();
  const rug = (rows) => rows.items.find(({ id }) => id === idOf('Mat'));
  await onServer(owner, (rows) => rug(rows).instruction, 'Shake it out');
  assert.deepEqual(outline(await owner.sync())[1], ['Loft', 'Rug']);

  await button(page, 'Add item').click();
  await field(page, 'Title').fill('Umbrellas');
  await cohost.perform('room.delete', { id: idOf('Hall') });
  await page.getByText('You can still save what you entered').waitFor();
  // In one go, so that the typing falls within the save.
  await field(page, 'Title').evaluate(async (input) => {
    input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    await new Promise((resolve) => setTimeout(resolve));
    document.execCommand('insertText', false, 'Coat hooks');
  });
  await eventually(() => field(page, 'Title').inputValue(), 'Coat hooks');
  await button(page, 'Save').click();
  await onServer(owner, (rows) => outline(rows)[0], ['Entrance', 'Umbrellas', 'Coat hooks']);
});
