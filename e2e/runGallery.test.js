import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { createChecklist, createTeam } from '../tests/support/index.js';
import { assertStored, readablePictures, unreadableFiles } from '../tests/photos/cases.js';
import { button, eventually, field, onServer, phoneOf, text } from './hostSteps.js';
import { startWorld } from './support/index.js';

const ERROR_TEXTS = JSON.parse(
  readFileSync(new URL('../mobile/src/locales/errors.json', import.meta.url)),
).en;
const TYPES = { jpg: 'image/jpeg', png: 'image/png', HEIC: 'image/heic', txt: 'text/plain' };

let world;
before(async () => {
  world = await startWorld();
});
after(() => world.close());

const openNewItem = async (t) => {
  const { owner } = await createTeam(world.server, { roles: [] });
  const { rooms } = await createChecklist(owner, { rooms: { Hall: [] }, references: false });
  const { page } = await phoneOf(t, world, owner);
  await page.getByText('Casa Azul').waitFor();
  await page.goto(`/edit-item?roomId=${rooms[0].id}`);
  return { owner, page };
};

const pick = async (page, { name, buffer }) => {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  const mimeType = TYPES[name.split('.').at(-1)];
  await (await choosing).setFiles({ name: basename(name), mimeType, buffer });
};

test('gallery pictures arrive upright, at most 1600 px, and claim no capture time', async (t) => {
  const clear = { width: 300, height: 200, channels: 4, background: 'transparent' };
  const pictures = [
    ...(await readablePictures()),
    {
      name: 'clear.png',
      size: [300, 200],
      buffer: await sharp({ create: clear }).png().toBuffer(),
    },
  ];
  const { owner, page } = await openNewItem(t);
  for (const picture of pictures) {
    await field(page, 'Title').fill(picture.name);
    await pick(page, picture);
    await button(page, 'Remove: Reference photo').waitFor();
    await page.getByRole('button', { name: /^Save and add/ }).click();
    await eventually(() => field(page, 'Title').inputValue(), '');
  }

  const uploaded = ({ photos }) => photos.filter((photo) => photo.uploadedAt).length;
  await onServer(owner, uploaded, pictures.length);
  const { items, photos } = await owner.sync();
  for (const picture of pictures) {
    const { referencePhotoId } = items.find(({ title }) => title === picture.name);
    const photo = photos.find(({ id }) => id === referencePhotoId);
    const { body } = await owner.download(photo.id);
    await assertStored(body, picture);
    assert.deepEqual([photo.width, photo.height], picture.size);
    assert.equal(photo.fromGallery, true);
    assert.equal((await sharp(body).metadata()).exif, undefined);
  }
});

test('a file that the browser cannot decode is refused by name, and the form is kept', async (t) => {
  const { page } = await openNewItem(t);
  await field(page, 'Title').fill('Coat rack');
  const notes = { name: 'notes.txt', code: 'photo_unreadable', buffer: Buffer.from('notes') };
  for (const file of [notes, ...unreadableFiles()]) {
    await pick(page, file);
    await text(page, ERROR_TEXTS[file.code]).waitFor();
  }
  assert.match(ERROR_TEXTS.photo_format_heic, /HEIC/);
  assert.equal(await field(page, 'Title').inputValue(), 'Coat rack');
  assert.equal(await button(page, 'Remove: Reference photo').count(), 0);
});
