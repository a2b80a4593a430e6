import { IN_LIST } from '../database/connection.js';
import { isDeviceFull } from '../../utils/syncError.js';
import { readAssignedReferences } from './references.js';

const CACHE_BYTES = 300 * 1024 * 1024;
// Trimming well below the limit spares a full cache a trim after every new photo.
const SHARE_KEPT = 0.9;

const evict = async (account, entries) => {
  if (entries.length === 0) return;
  // Checked again in the transaction: a restore may just have claimed a file back for upload.
  await account.db.write(async (sql) => {
    const listed = entries.map((entry) => entry.fileName);
    const names = await sql.column(`SELECT fileName FROM cache WHERE fileName ${IN_LIST}`, listed);
    // A turnover that needs one of them may have come since they were chosen.
    account.uncheckedTurnovers.addAll();
    // The files go first, since a full disk has no room for the journal.
    await account.files.remove(names);
    await sql.run(`DELETE FROM cache WHERE fileName ${IN_LIST}`, names);
  });
};

// Downloads go before this device's own photos, which a restored server may ask for again.
const readExcess = async (sql, userId, maxBytes) => {
  let { total } = await sql.first('SELECT total(bytes) AS total FROM cache');
  if (total <= maxBytes) return [];
  const needed = (await readAssignedReferences(sql, userId)).map(({ id }) => id);
  const candidates = await sql.all(
    `SELECT fileName, bytes FROM cache WHERE photoId NOT ${IN_LIST}
     ORDER BY photoId IN (SELECT photoId FROM uploads), rowid`,
    needed,
  );
  return candidates.filter(({ bytes }) => {
    const over = total > maxBytes * SHARE_KEPT;
    total -= bytes;
    return over;
  });
};

/** Past `maxBytes`, evicts the oldest files, except the references of open work. */
export const trimCache = async (account, maxBytes = CACHE_BYTES) =>
  evict(account, await account.db.read((sql) => readExcess(sql, account.user.id, maxBytes)));

/** Losing access to a photo also takes its cached file. Call it when a pull has caught up. */
export const evictInvisible = async (account) =>
  evict(
    account,
    await account.db.read((sql) =>
      sql.all('SELECT fileName FROM cache WHERE photoId NOT IN (SELECT id FROM photos)'),
    ),
  );

/** A new photo matters more than any cached one. */
export const withRoom = async (account, work) => {
  try {
    return await work();
  } catch (error) {
    if (!isDeviceFull(error)) throw error;
    await trimCache(account, 0);
    return work();
  }
};
