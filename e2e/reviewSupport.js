import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { drawRoom } from '../scripts/demo/drawRoom.js';
import { ROOMS } from '../scripts/demo/roomScenes.js';
import { createChecklist, createTeam } from '../tests/support/index.js';
import { button, eventually, phoneOf } from './support/index.js';

export { button };

let takes = 0;

const samplePhoto = (index) => {
  const folder = join(process.env.PHOTO_SAMPLES, 'rooms');
  const names = readdirSync(folder);
  return sharp(join(folder, names[index % names.length])).resize(1600, 1200 - (takes % 97));
};

/** A photo of item `index`'s room. No two have the same bytes, which evidence would note. */
export const roomPhoto = (item, index = 0) => {
  takes += 1;
  const picture = process.env.PHOTO_SAMPLES
    ? samplePhoto(index)
    : drawRoom({ room: ROOMS[index % ROOMS.length], take: takes, width: 800 });
  return picture.jpeg({ quality: 70 }).toBuffer();
};

/** A team with every role, and a property with `createChecklist`'s options. */
export const setUpProperty = async (world, options) => {
  const team = await createTeam(world.server, { roles: ['cleaner', 'inspector'] });
  const checklist = await createChecklist(team.owner, { photoFor: roomPhoto, ...options });
  return { team, checklist };
};

/** A phone on which `account` is signed in, at `path`. It is closed when the test `t` ends. */
export const openAs = async (t, world, account, path, options) => {
  const phone = await phoneOf(t, world, account, options);
  await phone.page.getByRole('tab', { name: /Properties/ }).waitFor();
  if (path) await phone.page.goto(path);
  return phone;
};

export const card = (within, name) => within.getByRole('group', { name, exact: true });

/** Waits for a text that is on screen. Screens further down the stack hold hidden copies. */
export const sees = (within, text) =>
  within
    .getByText(text, { exact: typeof text === 'string' })
    .filter({ visible: true })
    .first()
    .waitFor();

/** Waits until `count` images inside `locator` have been decoded. */
export const showsImages = (locator, count) =>
  eventually(async () => {
    const widths = await locator
      .locator('img')
      .evaluateAll((all) => all.map((i) => i.naturalWidth));
    return widths.filter(Boolean).length >= count;
  }, true);

/** The first row of `table` on the server that passes `test`, once there is one. */
export const serverRow = async (client, table, test) => {
  const find = async () => (await client.sync())[table].find(test);
  await eventually(async () => Boolean(await find()), true);
  return find();
};

/** Scrolls the list until it has drawn `locator`. */
export const scrollTo = async (page, locator) => {
  await page.mouse.move(160, 300);
  await eventually(async () => (await locator.count()) > 0 || page.mouse.wheel(0, 700), true);
  await locator.scrollIntoViewIfNeeded();
};

export const flag = async (page, title, note) => {
  await button(page, `Flag: ${title}`).click();
  await page.getByLabel('Note', { exact: true }).fill(note);
  await button(page, 'Flag item').click();
  await card(page, title).getByText(note, { exact: true }).waitFor();
};

export const approve = async (page) => {
  await button(page, 'Approve').click();
  await button(page, 'Approve and seal').click();
};

export const requestFixes = async (page) => {
  await button(page, 'Request fixes').click();
  await button(page, 'Send request').click();
};

/** Photographs the first item with the app's camera, which then closes, and finishes the run. */
export const shootAndFinish = async (page) => {
  await button(page, 'Take photos').click();
  await button(page, 'Take photo').click();
  await button(page, 'Finish').click();
  await button(page, 'Finish and send').click();
  await sees(page, 'Sent for review');
};
