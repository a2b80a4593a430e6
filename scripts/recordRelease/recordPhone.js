import { readFileSync } from 'node:fs';
import { MINUTE_MS, SECOND_MS } from '#core';
import { smallPhoto } from './serverStory.js';

const keepStorage = (keep, role, { databases }, folder) => {
  for (const [name, database] of databases) {
    database.pragma('wal_checkpoint(truncate)');
    keep(`phones/${role}/databases/${name}`, readFileSync(database.name));
  }
  for (const name of folder.list()) keep(`phones/${role}/photos/${name}`, folder.read(name));
};

/**
 * Lets `story` use a phone, kills the app and keeps its storage. Resolves to what the same release
 * shows at its next launch with no network, and to what should become of each piece of work.
 */
export const recordPhone = async (stage, role, story) => {
  const { release, world, keep } = stage;
  // A virtual clock cannot wait for files on a real disk.
  const { folder } = release.memoryStorage();
  const storage = { ...release.diskStorage(release.makeFolder()), folder };
  const phone = await world.phoneOf(world.team[role], { storage });
  const photos = [];

  /** `fate` is `arrives`, `retried` (it arrives after Retry), `draft` or `gone`. */
  const take = async (what, fate, press) => {
    const bytes = await smallPhoto();
    const capturedAt = new Date(phone.now()).toISOString();
    photos.push({
      what,
      fate,
      capturedAt,
      sha256: release.sha256Of(bytes),
      id: await press(bytes),
    });
    await world.pass(5 * SECOND_MS);
    const held = phone.folder();
    return { ...photos.at(-1), file: held.list().find((name) => bytes.equals(held.read(name))) };
  };
  const outcomes = await story({ ...stage, phone, take });

  const held = phone.folder();
  phone.kill();
  keepStorage(keep, role, storage, held);

  phone.compress = release.createDevice({}).compress;
  await phone.launch();
  await world.pass(MINUTE_MS);
  const outbox = await phone.outbox();
  // A file with no row got no id at the shutter.
  for (const { id } of [...outbox.waiting, ...outbox.notSent]) {
    const sha256 = await phone.actions.readPhotoBytes(id).then(release.sha256Of, () => null);
    Object.assign(photos.find((photo) => photo.sha256 === sha256) ?? {}, { id });
  }
  const rows = await phone.rows();
  const cachedIds = [];
  for (const { id } of rows.photos.filter((photo) => photo.uploadedAt)) {
    if (await world.finish(phone.actions.readPhotoBytes(id).catch(() => null))) cachedIds.push(id);
  }
  phone.kill();
  const { serverUrl, settings, keychain } = phone;
  return { serverUrl, settings, keychain, rows, outbox, cachedIds, photos, outcomes };
};
