import { sql } from 'kysely';
import pMap from 'p-map';
import { checkFile } from '../checksums.js';
import { selectRows } from '../db/rows.js';
import { storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';

const FILES_AT_ONCE = 4;
const RECHECKED_AT_ONCE = sql.lit(100);

const statusOf = ({ photoStore }, { storagePath, sha256 }) =>
  checkFile(photoStore.pathOf(storagePath), sha256);

// Every row that names the file: a copied reference shares it with the result.
const mark = (app, { workspaceId, sha256, storagePath }, isDamaged) =>
  transact(app, [workspaceId], async (trx, wake) => {
    const sameFile = sql`"sha256" = ${sha256} and "storagePath" = ${storagePath}`;
    const damagedAt = isDamaged ? new Date(app.now()).toISOString() : null;
    const changes = (await selectRows(trx, 'photos', sameFile))
      .filter((photo) => Boolean(photo.damagedAt) !== isDamaged)
      .map((before) => ({ table: 'photos', before, after: { ...before, damagedAt } }));
    await storeChanges(trx, changes, wake);
  });

/**
 * Reads a stored photo's file, and resolves to `intact`, `changed` or `missing`. It brings the row's
 * `damagedAt` into line, so call it outside any transaction.
 */
export const checkPhoto = async (app, photo) => {
  let status = await statusOf(app, photo);
  // The file is read again after each write, since an upload may have mended it meanwhile.
  for (let marked = Boolean(photo.damagedAt); marked !== (status !== 'intact'); marked = !marked) {
    await mark(app, photo, !marked);
    status = await statusOf(app, photo);
  }
  if (status !== 'intact') {
    const file = app.photoStore.pathOf(photo.storagePath);
    const problem = status === 'missing' ? 'is missing or unreadable' : 'has changed';
    app.log.error({ file }, `a photo ${problem}: copy it back from a backup`);
  }
  return status;
};

/** A Map from the id of each photo that has arrived to its status. */
export const checkPhotos = async (app, photos) => {
  const stored = photos.filter(({ storagePath }) => storagePath);
  const check = async (photo) => [photo.id, await checkPhoto(app, photo)];
  return new Map(await pMap(stored, check, { concurrency: FILES_AT_ONCE }));
};

/** Takes the mark off photos that have been copied back, even if nobody asks for them. */
export const noticeMendedPhotos = async (app) => {
  const some = sql`"id" in (select "id" from "photos" where "damagedAt" is not null
    order by random() limit ${RECHECKED_AT_ONCE})`;
  for (const photo of await selectRows(app.db, 'photos', some)) {
    if ((await statusOf(app, photo)) === 'intact') await checkPhoto(app, photo);
  }
};
