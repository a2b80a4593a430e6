import { MANIFEST_FORMAT, PHOTO_FOLDER } from './format.js';

// ASCII, so that `unzip` and `sha256sum` agree on the names in any locale.
const slug = (text) =>
  (
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  )
    .join('-')
    .slice(0, 48)
    .replace(/-$/, '');

/** Gives each photo that has arrived its place in the ZIP. */
export const withFiles = (photos, items, folder) => {
  const titles = new Map(items.map((item) => [item.id, `${item.roomName} ${item.title}`]));
  return photos.map((photo, index) => {
    const name = [
      String(index + 1).padStart(4, '0'),
      slug(titles.get(photo.turnoverItemId) ?? ''),
      photo.kind !== 'item' && photo.kind,
      photo.replaced && 'replaced',
    ];
    const file = photo.uploadedAt && `${folder}/${name.filter(Boolean).join('-')}.jpg`;
    return { id: photo.id, file, ...photo };
  });
};

export const writeManifest = (record) => {
  const photos = withFiles(record.photos, record.items, PHOTO_FOLDER);
  return `${JSON.stringify({ format: MANIFEST_FORMAT, ...record, photos }, null, 2)}\n`;
};
