// Waiting photos against what the system does to an app's folders, through the native services.
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { engine, store } from '../src/store';
import { takePhoto, perform, signIn, syncNow } from '../src/store/actions';
import { signInCleaner } from './cleaner';
import { disk, nativeFileSystem } from './device/disk';
import { setOnline } from './device/http';
import './steps';

const host = signInCleaner();

const shownUri = (photoId) => engine.session().library.uriOf(photoId, 'full');
const hashOf = (uri) =>
  createHash('sha256')
    .update(readFileSync(disk.pathOf(uri)))
    .digest('hex');

const shootOffline = async () => {
  const turnover = await host.ask('schedule', { rooms: { Bathroom: ['Towels folded'] } });
  await syncNow();
  setOnline(false);
  await perform('turnover.open', { id: turnover.id, round: 1 });
  const uri = disk.uriOf(join(disk.cache, 'shot.jpg'));
  const create = { width: 320, height: 240, channels: 3, background: 'teal' };
  writeFileSync(disk.pathOf(uri), await sharp({ create }).jpeg().toBuffer());
  const target = { turnoverItemId: turnover.items[0].id, round: 1 };
  const id = await takePhoto({
    uri,
    capturedAt: new Date().toISOString(),
    purpose: 'result',
    place: target,
  });
  await waitFor(async () => expect(await shownUri(id)).toMatch(`/${id}.jpg`));
  return { id, sha256: hashOf(await shownUri(id)) };
};

const expectToArrive = async (photo) => {
  setOnline(true);
  await waitFor(() => expect(store.getState().sync.pendingPhotos).toBe(0));
  const { photos } = await host.ask('rows');
  expect(photos).toContainEqual(
    expect.objectContaining({ ...photo, uploadedAt: expect.any(String) }),
  );
};

test('the system clears the cache folder while a photo waits', async () => {
  const photo = await shootOffline();
  for (const name of readdirSync(disk.cache)) rmSync(join(disk.cache, name), { recursive: true });
  await expectToArrive(photo);
});

test('a power cut leaves the file of a waiting photo empty', async () => {
  const photo = await shootOffline();
  const path = disk.pathOf(await shownUri(photo.id));
  await engine.stop();
  writeFileSync(path, '');
  await signIn(await host.ask('signInDetails').finally(() => setOnline(true)));
  await expectToArrive(photo);
});

test('an update moves the documents folder while a photo waits', async () => {
  const photo = await shootOffline();
  const moved = `${disk.documents}-updated`;
  mkdirSync(moved);
  renameSync(join(disk.documents, 'photos'), join(moved, 'photos'));
  jest.replaceProperty(nativeFileSystem, 'documentDirectory', disk.uriOf(moved));

  const uri = await shownUri(photo.id);
  expect(uri).toContain(disk.uriOf(moved));
  expect(hashOf(uri)).toBe(photo.sha256);
  await expectToArrive(photo);
});
