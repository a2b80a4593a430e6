import { after, before, test } from 'node:test';
import { openBuilder, outline } from './builderSteps.js';
import { card, eventually, onServer } from './hostSteps.js';
import { startWorld } from './support/index.js';

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

/** Slides a finger `distance` down from `from`, and rests before lifting it. */
const swipe = async (page, from, distance) => {
  const device = await page.context().newCDPSession(page);
  const touch = async (type, ...touchPoints) => {
    await device.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  };
  await touch('touchStart', from);
  for (let step = 1; step <= 25; step += 1) {
    await touch('touchMove', { x: from.x, y: from.y + (distance * Math.min(step, 15)) / 15 });
  }
  await touch('touchEnd');
};

const handleOf = async (page, name) => {
  const handle = page.getByTestId(`drag ${name}`);
  // Waits until the row has stopped moving.
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

// The list clears its last drag once the browser is idle, which would end the next one.
const settled = (page) => page.evaluate(() => new Promise((done) => requestIdleCallback(done)));

/** Drags one row's handle to a little past another's. */
const drag = async (page, name, pastName) => {
  await settled(page);
  const [from, to] = [await handleOf(page, name), await handleOf(page, pastName)];
  await swipe(page, from, to.y - from.y + Math.sign(to.y - from.y) * 20);
};

test('rooms and items are dragged into order, also far down a long list', async (t) => {
  const shelves = Array.from({ length: 12 }, (_, index) => `Shelf ${index + 1}`);
  const rooms = { Bathroom: ['Towels', 'Mirror', 'Shower'], Kitchen: [], Pantry: shelves };
  const { owner, page } = await openBuilder(t, world, { rooms });

  await drag(page, 'Towels', 'Shower');
  const bathroom = ['Bathroom', 'Mirror', 'Shower', 'Towels'];
  await onServer(owner, outline, [bathroom, ['Kitchen'], ['Pantry', ...shelves]]);
  await drag(page, 'Kitchen', 'Bathroom');
  await onServer(owner, outline, [['Kitchen'], bathroom, ['Pantry', ...shelves]]);

  await settled(page);
  const { x, y } = await handleOf(page, 'Mirror');
  await handleOf(page, 'Kitchen');
  await page.mouse.down();
  await page.mouse.move(x, y - 20, { steps: 30 });
  await page.mouse.up();
  await onServer(owner, outline, [bathroom, ['Kitchen'], ['Pantry', ...shelves]]);

  await card(page, 'Pantry').click();
  await card(page, 'Shelf 12').waitFor();
  // To the very end, since a drag near the edge would scroll the rest of the way.
  for (const distance of [-500, -300]) await swipe(page, { x: 200, y: 680 }, distance);
  await eventually(async () => (await card(page, 'Shelf 12').boundingBox()).y < 700, true);
  const pantryEnd = (rows) => outline(rows)[2].slice(-4);
  await drag(page, 'Shelf 11', 'Shelf 9');
  await onServer(owner, pantryEnd, ['Shelf 11', 'Shelf 9', 'Shelf 10', 'Shelf 12']);
  await drag(page, 'Shelf 10', 'Shelf 11');
  await onServer(owner, pantryEnd, ['Shelf 10', 'Shelf 11', 'Shelf 9', 'Shelf 12']);
});
