import { IN_LIST } from '../database/connection.js';
import { isDeviceFull } from '../../utils/syncError.js';
import { EVICTABLE, forgetFiles } from './heldFiles.js';
import { readPhotosToReview } from './previews.js';
import { readAssignedReferences } from './references.js';

const CACHE_BYTES = 300 * 1024 * 1024;
// Trimming well below the limit spares a full cache a trim after every new photo.
const SHARE_KEPT = 0.9;
// Enough for a few full-size shots.
const CAMERA_ROOM_BYTES = 50 * 1024 * 1024;

const evict = async (vault, entries) => {
  if (entries.length === 0) return;
  // Checked again in the transaction: a restore may just have claimed a file back for upload.
  await vault.db.write(async (sql) => {
    const listed = entries.map((entry) => entry.fileName);
    const names = await sql.column(
      `SELECT fileName FROM ${EVICTABLE} WHERE fileName ${IN_LIST}`,
      listed,
    );
    // The files go first, since a full disk has no room for the journal.
    await vault.files.remove(names);
    await forgetFiles(vault, sql, names);
  });
};

// Downloads go before this device's own photos, which a restored server may ask for again.
const readExcess = async (sql, userId, maxBytes) => {
  let { total } = await sql.first(`SELECT total(bytes) AS total FROM ${EVICTABLE}`);
  if (total <= maxBytes) return [];
  const references = (await readAssignedReferences(sql, userId)).map(({ id }) => id);
  // They would only be downloaded again. A full device gives them up, and downloads none ahead.
  const toReview = maxBytes > 0 ? await readPhotosToReview(sql, userId) : [];
  const candidates = await sql.all(
    `SELECT fileName, bytes FROM ${EVICTABLE} WHERE photoId NOT ${IN_LIST} ORDER BY own, turn`,
    [...references, ...toReview],
  );
  return candidates.filter(({ bytes }) => {
    const over = total > maxBytes * SHARE_KEPT;
    total -= bytes;
    return over;
  });
};

/** Past `maxBytes`, evicts the oldest files, except what open work needs offline. */
export const trimCache = async (vault, maxBytes = CACHE_BYTES) =>
  evict(vault, await vault.db.read((sql) => readExcess(sql, vault.user.id, maxBytes)));

/** Losing access to a photo also takes its cached file. Call it when a pull has caught up. */
export const evictInvisible = async (vault) =>
  evict(
    vault,
    await vault.db.read((sql) =>
      sql.all(`SELECT fileName FROM ${EVICTABLE} WHERE photoId NOT IN (SELECT id FROM photos)`),
    ),
  );

/** A phone's camera writes its own file, and cannot be asked to write it again. */
export const makeRoomForCamera = async (vault) => {
  if ((await vault.platform.photoFiles.freeBytes()) < CAMERA_ROOM_BYTES) await trimCache(vault, 0);
};

/** A new photo matters more than any cached one. */
export const withRoom = async (vault, work) => {
  try {
    return await work();
  } catch (error) {
    if (!isDeviceFull(error)) throw error;
    await trimCache(vault, 0);
    return work();
  }
};
