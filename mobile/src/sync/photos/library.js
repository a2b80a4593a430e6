import { getRow } from '../database/rows.js';
import { SyncError } from '../../utils/syncError.js';
import { NoAnswer } from '../link/noAnswer.js';
import { photoFileName } from './fileNames.js';
import { HELD_FILES } from './heldFiles.js';
import { readNotHeld } from './previews.js';
import { readAssignedReferences } from './references.js';

// A photo's row does not tell its size.
const USUAL_BYTES = { thumb: 30_000, full: 200_000 };

export const isAboutOnePhoto = (error) => error.final || error.code === 'photo_damaged';

const unlessAboutThisPhoto = (error) => {
  if (!isAboutOnePhoto(error)) throw error;
};

/** Finds a photo's file: this device's own, a cached one, or a download. */
export const createLibrary = (vault, api) => {
  const { db, files, platform } = vault;
  const downloads = new Map();

  const locate = (photoId) =>
    db.read(async (sql) => {
      const names = await sql.column(
        `SELECT fileName FROM ${HELD_FILES} WHERE photoId = ?`,
        photoId,
      );
      const thumb = names.find((name) => name === photoFileName(photoId, 'thumb'));
      return { thumb, full: names.find((name) => name !== thumb) };
    });

  const fetchInTurn = async (photoId, size, isRetry) => {
    const { enter, enterAhead } = api.lanes.down;
    const passage = await (isRetry ? enterAhead : enter)(USUAL_BYTES[size]);
    try {
      const bytes = await api.download(photoId, size);
      passage.leave({ arrived: true });
      return bytes;
    } catch (error) {
      passage.leave();
      // Straight after a cut, a photo has the longest time until the next.
      if (error instanceof NoAnswer && !isRetry) return fetchInTurn(photoId, size, true);
      throw error;
    }
  };

  const fetchBytes = async (photoId, size) => {
    const photo = await db.read((sql) => getRow(sql, 'photos', photoId));
    if (!photo?.uploadedAt) throw new SyncError('photo_not_arrived', { final: true });
    const bytes = await fetchInTurn(photoId, size);
    if (size === 'full' && (await platform.sha256(bytes)) !== photo.sha256) {
      throw new SyncError('photo_damaged');
    }
    return bytes;
  };

  const fetchIntoCache = async (photoId, size) => {
    const fileName = photoFileName(photoId, size);
    const bytes = await fetchBytes(photoId, size);
    await files.write(fileName, bytes);
    await db.write((sql) =>
      sql.run('INSERT OR REPLACE INTO cache VALUES (?, ?, ?)', fileName, photoId, bytes.length),
    );
    return fileName;
  };

  const download = (photoId, size) => {
    const key = photoFileName(photoId, size);
    if (!downloads.has(key)) {
      const done = fetchIntoCache(photoId, size).finally(() => downloads.delete(key));
      downloads.set(key, done);
    }
    return downloads.get(key);
  };

  const uriOf = async (photoId, size) => {
    const { full, thumb } = await locate(photoId);
    const thumbUri = thumb && (await files.uriOf(thumb));
    const held = (size === 'thumb' && thumbUri) || (full && (await files.uriOf(full)));
    if (held) return held;
    try {
      return await files.uriOf(await download(photoId, size));
    } catch (error) {
      // Offline, a preview is better than nothing.
      if (thumbUri) return thumbUri;
      // A copied reference is the same file as its result, which may be at hand.
      const photo = await db.read((sql) => getRow(sql, 'photos', photoId));
      if (photo?.copiedFromId) return uriOf(photo.copiedFromId, size);
      throw error;
    }
  };

  const prefetchPreview = async (photoId) => {
    const { full, thumb } = await locate(photoId);
    if (full || thumb) return;
    await download(photoId, 'thumb').then(
      () => vault.photoChanges.emit([photoId]),
      unlessAboutThisPhoto,
    );
  };

  return {
    uriOf,
    prefetchPreview,

    async readBytes(photoId) {
      const { full } = await locate(photoId);
      return (full && (await files.read(full))) || fetchBytes(photoId, 'full');
    },

    /** Caches previews one at a time, which leaves room for those on screen. Never rejects. */
    async prefetchPreviews(photoIds) {
      try {
        for (const photoId of await db.read((sql) => readNotHeld(sql, photoIds))) {
          await prefetchPreview(photoId);
        }
      } catch {
        // The server is out of reach; the screen asks again when it is back.
      }
    },

    /** The references that the turnovers which have changed since the last call still lack. */
    async takeMissingReferences() {
      const turnoverIds = vault.uncheckedTurnovers.take();
      if (turnoverIds?.length === 0) return [];
      const references = await db
        .read((sql) => readAssignedReferences(sql, vault.user.id, turnoverIds))
        .catch((error) => {
          vault.uncheckedTurnovers.addAll();
          throw error;
        });
      return references.filter(({ held, uploaded }) => uploaded && !held).map(({ id }) => id);
    },

    async prefetchReference(photoId) {
      // A screen may have fetched it meanwhile.
      if (!(await locate(photoId)).full) await download(photoId, 'full');
      vault.photoChanges.emit([photoId]);
    },
  };
};
