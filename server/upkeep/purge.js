import { endOfGrace } from '#core';
import { flushDeleted, oneOf } from '../db/dialect.js';
import { readRows } from '../db/rows.js';
import { raiseCounter, storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';
import { turns } from '../turns.js';
import { eraseSomeOfProperty, eraseSomeOfWorkspace } from './eraseSome.js';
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

const eraseDoomedFiles = async ({ db, photoStore, previews }) => {
  const doomed = await db.selectFrom('doomedFiles').selectAll().execute();
  const paths = doomed.map((file) => file.storagePath);
  for (const path of paths) {
    await photoStore.erase(path);
    await previews.erase(path);
  }
  await db
    .deleteFrom('doomedFiles')
    .where(oneOf(db, 'storagePath', paths))
    .execute();
};

/** `begin` is the point of no return. `advance` does one slice, and says whether more is left. */
const PURGES = {
  workspaces: {
    async begin(trx, wake, { id }, now) {
      await tellDevices(trx, wake, id);
      await trx.updateTable('workspaces').set({ erasingAt: now }).where('id', '=', id).execute();
      // Without members, nobody can see or change what is left.
      await trx.deleteFrom('members').where('workspaceId', '=', id).execute();
    },
    advance: (trx, _wake, { id }) => eraseSomeOfWorkspace(trx, id),
  },
  properties: {
    begin(trx, wake, before, now) {
      const after = { ...before, purgedAt: now, addressNote: null };
      return storeChanges(trx, [{ table: 'properties', before, after }], wake);
    },
    async advance(trx, wake, { id, workspaceId }) {
      const more = await eraseSomeOfProperty(trx, id);
      if (!more) await tellDevices(trx, wake, workspaceId);
      return more;
    },
  },
};

const advancePurge = (app, purge) =>
  transact(app, [purge.workspaceId], async (trx, wake) => {
    const isThisOne = (where) => where.and(purge);
    // Another process may have finished it.
    if (!(await trx.selectFrom('purges').select('id').where(isThisOne).executeTakeFirst()))
      return false;
    const more = await PURGES[purge.table].advance(trx, wake, purge);
    if (!more) await trx.deleteFrom('purges').where(isThisOne).execute();
    return more;
  });

// The rest waits for the next start.
const SLICES_WHILE_CLOSING = 200;

const finishPurges = async (app) => {
  let slicesLeft = SLICES_WHILE_CLOSING;
  const purges = await app.db.selectFrom('purges').selectAll().execute();
  for (const purge of purges) {
    for (let more = true; more && slicesLeft > 0;) {
      if (app.wakeUps.closed) slicesLeft -= 1;
      more = await turns.longWork([purge.workspaceId], () => advancePurge(app, purge));
      await eraseDoomedFiles(app);
    }
  }
  if (purges.length > 0) await flushDeleted(app.db);
};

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
      if (!isDue(current, time)) return;
      const isNew = await trx
        .insertInto('purges')
        .values({ table, id: row.id, workspaceId: row.workspaceId })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (isNew) await PURGES[table].begin(trx, wake, current, new Date(time).toISOString());
    });
  }
  await eraseDoomedFiles(app);
  await finishPurges(app);
  const now = new Date(app.now()).toISOString();
  for (const table of ['attempts', 'resetCodes']) {
    await app.db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
};
