import { sql } from 'kysely';
import { endOfGrace, TABLE_NAMES } from '#core';
import { flushDeleted } from '../db/dialect.js';
import { insertMany, readRows } from '../db/rows.js';
import { raiseCounter, storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';
import { readInGrace } from './grace.js';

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

const PURGES = { workspaces: eraseWorkspace, properties: purgeProperty };

const isDue = (row, time) => row?.deletedAt && !row.purgedAt && endOfGrace(row) <= time;

/**
 * Removes whatever has reached the end of its grace by the time that `readTime(db)` gives. Any number
 * of processes may run this at once.
 */
export const purgeExpired = async (app, readTime = app.now) => {
  const startedAt = await readTime(app.db);
  const due = (await readInGrace(app.db)).filter(({ row }) => isDue(row, startedAt));
  for (const { table, row } of due) {
    await transact(app, [row.workspaceId], async (trx, wake) => {
      // Another process may have purged it, or a host restored it, before we had the lock.
      const [current] = await readRows(trx, table, 'id', [row.id]);
      const time = await readTime(trx);
      if (isDue(current, time))
        await PURGES[table](trx, wake, current, new Date(time).toISOString());
    });
  }
  await eraseDoomedFiles(app);
  const now = new Date(app.now()).toISOString();
  for (const table of ['attempts', 'resetCodes']) {
    await app.db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  if (due.length > 0) await flushDeleted(app.db);
};
