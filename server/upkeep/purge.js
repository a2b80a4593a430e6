import { sql } from 'kysely';
import { DAY_MS, LIMITS, TABLE_NAMES } from '#core';
import { flushDeleted } from '../db/dialect.js';
import { insertMany, readRows } from '../db/rows.js';
import { raiseCounter, storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';

// Devices whose cursor is older than this point drop the workspace and fetch what is left of it.
const tellDevices = async (trx, wake, workspaceId) => {
  const purgeSeq = await raiseCounter(trx, workspaceId, 1);
  await trx
    .updateTable('counters')
    .set({ purgeSeq })
    .where('workspaceId', '=', workspaceId)
    .execute();
  const members = await readRows(trx, 'members', 'workspaceId', [workspaceId]);
  wake(members.map((member) => member.email));
};

// Files go after the commit, from a list in the database, so that a crash in between loses neither.
const doomFiles = (trx, storagePaths) =>
  insertMany(
    trx,
    'doomedFiles',
    storagePaths.map((storagePath) => ({ storagePath })),
  );

const eraseDoomedFiles = async (app) => {
  for (const { storagePath } of await app.db.selectFrom('doomedFiles').selectAll().execute()) {
    await app.photoStore.erase(storagePath);
    await app.previews.erase(storagePath);
    await app.db.deleteFrom('doomedFiles').where('storagePath', '=', storagePath).execute();
  }
};

const purgeProperty = async (trx, wake, property, now) => {
  const { id, workspaceId } = property;
  const after = { ...property, purgedAt: now, addressNote: null };
  await storeChanges(trx, [{ table: 'properties', before: property, after }], wake);

  const ofProperty = sql`"workspaceId" = ${workspaceId} and "propertyId" = ${id}`;
  const unsealed = sql`select "id" from "turnovers" where ${ofProperty} and "state" <> 'approved'`;
  const issues = sql`select "id" from "issues" where ${ofProperty}`;
  const targets = sql`"workspaceId" = ${workspaceId} and "targetId" in (${unsealed} union ${issues})`;
  const doomed = {
    notifications: targets,
    grants: targets,
    events: sql`"turnoverId" in (${unsealed})`,
    turnoverItems: sql`"turnoverId" in (${unsealed})`,
    turnovers: sql`"id" in (${unsealed})`,
    issues: ofProperty,
    items: ofProperty,
    rooms: ofProperty,
    // Kept only as the heading for its approved turnovers.
    properties: sql`"id" = ${id} and not exists (select 1 from "turnovers" where ${ofProperty})`,
  };
  for (const [table, condition] of Object.entries(doomed)) {
    await sql`delete from ${sql.table(table)} where ${condition}`.execute(trx);
  }
  const { rows: photos } = await sql`delete from "photos" where ${ofProperty}
    and not exists (select 1 from "sealedPhotos" where "photoId" = "photos"."id")
    returning "storagePath", "copiedFromId"`.execute(trx);
  // A copy shares the file of a sealed photo.
  await doomFiles(
    trx,
    photos
      .filter((photo) => !photo.copiedFromId)
      .map((photo) => photo.storagePath)
      .filter(Boolean),
  );
  await tellDevices(trx, wake, workspaceId);
};

// The workspace's own row goes last: the triggers read from it that the grace has run out.
const ERASED_TABLES = ['opResults', 'grants', 'seals', 'sealedPhotos', ...TABLE_NAMES.toReversed()];

const eraseWorkspace = async (trx, wake, { id }, now) => {
  await tellDevices(trx, wake, id);
  await trx.updateTable('workspaces').set({ erasingAt: now }).where('id', '=', id).execute();
  for (const table of ERASED_TABLES) {
    await trx.deleteFrom(table).where('workspaceId', '=', id).execute();
  }
  await doomFiles(trx, [id]);
};

/** Removes what has been deleted for 30 days. Any number of processes may run this at once. */
export const purgeExpired = async (app) => {
  const now = new Date(app.now()).toISOString();
  const deadline = new Date(app.now() - LIMITS.graceDays * DAY_MS).toISOString();
  const isDue = (row) => row?.deletedAt && row.deletedAt <= deadline && !row.purgedAt;

  let purged = false;
  for (const [table, purge] of Object.entries({
    workspaces: eraseWorkspace,
    properties: purgeProperty,
  })) {
    const deleted = app.db.selectFrom(table).selectAll().where('deletedAt', '<=', deadline);
    for (const { id, workspaceId } of (await deleted.execute()).filter(isDue)) {
      await transact(app, [workspaceId], async (trx, wake) => {
        // Another process may have purged it, or a host restored it, before we had the lock.
        const [row] = await readRows(trx, table, 'id', [id]);
        if (isDue(row)) await purge(trx, wake, row, now);
      });
      purged = true;
    }
  }
  await eraseDoomedFiles(app);
  for (const table of ['attempts', 'resetCodes']) {
    await app.db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  if (purged) await flushDeleted(app.db);
};
