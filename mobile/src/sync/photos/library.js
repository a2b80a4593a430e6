import pLimit from 'p-limit';
import { IN_LIST } from '../database/connection.js';
import { getRow } from '../database/rows.js';
import { SyncError } from '../../utils/syncError.js';
import { photoFileName } from './fileNames.js';
import { HELD_FILES } from './heldFiles.js';
import { readAssignedReferences } from './references.js';

const DOWNLOADS_AT_ONCE = 4;

const unlessAboutThisPhoto = (error) => {
  if (!error.final && error.code !== 'photo_damaged') throw error;
};

/** Finds a photo's file: this device's own, a cached one, or a download. */
export const createLibrary = (vault, api) => {
  const { db, files, platform } = vault;
  const inTurn = pLimit(DOWNLOADS_AT_ONCE);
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

  const fetchBytes = async (photoId, size) => {
    const photo = await db.read((sql) => getRow(sql, 'photos', photoId));
    if (!photo?.uploadedAt) throw new SyncError('photo_not_arrived', { final: true });
    const bytes = await api.download(photoId, size);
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
      const done = inTurn(fetchIntoCache, photoId, size).finally(() => downloads.delete(key));
      downloads.set(key, done);
    }
    return downloads.get(key);
  };

  const downloadReferences = async (turnoverIds) => {
    const references = await db.read((sql) =>
      readAssignedReferences(sql, vault.user.id, turnoverIds),
    );
    const missing = references.filter(({ held, uploaded }) => uploaded && !held);
    const outcomes = await Promise.allSettled(missing.map(({ id }) => download(id, 'full')));
    vault.photoChanges.emit(missing.map(({ id }) => id));
    const failed = outcomes.find(({ status }) => status === 'rejected');
    if (failed) throw failed.reason;
  };

  return {
    async uriOf(photoId, size) {
      const { full, thumb } = await locate(photoId);
      const thumbUri = thumb && (await files.uriOf(thumb));
      const held = (size === 'thumb' && thumbUri) || (full && (await files.uriOf(full)));
      if (held) return held;
      try {
        return await files.uriOf(await download(photoId, size));
      } catch (error) {
        // Offline, a preview is better than nothing.
        if (thumbUri) return thumbUri;
        throw error;
      }
    },

    async readBytes(photoId) {
      const { full } = await locate(photoId);
      return (full && (await files.read(full))) || fetchBytes(photoId, 'full');
    },

    /** Caches previews one at a time, which leaves room for those on screen. Never rejects. */
    async prefetchPreviews(photoIds) {
      try {
        const cached = await db.read((sql) =>
          sql.column(`SELECT photoId FROM ${HELD_FILES} WHERE photoId ${IN_LIST}`, photoIds),
        );
        for (const photoId of photoIds.filter((id) => !cached.includes(id))) {
          const { full, thumb } = await locate(photoId);
          if (!full && !thumb) await download(photoId, 'thumb').catch(unlessAboutThisPhoto);
        }
      } catch {
        // The server is out of reach; the screen asks again when it is back.
      }
    },

    /** Downloads the reference photos of assigned turnovers, so that they can be run offline. */
    async prefetchReferences() {
      const turnoverIds = vault.uncheckedTurnovers.take();
      if (turnoverIds?.length === 0) return;
      await downloadReferences(turnoverIds).catch((error) => {
        vault.uncheckedTurnovers.addAll();
        throw error;
      });
    },
  };
};
