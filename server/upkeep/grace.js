import { sql } from 'kysely';
import { DAY_MS, endOfGrace, HOUR_MS, LIMITS } from '#core';
import { selectRows } from '../db/rows.js';
import { storeChanges } from '../sync/storeChanges.js';
import { transact } from '../sync/transact.js';

// Nobody can undo a deletion in time that the server did not see pass. It notes the time every hour,
// and cannot tell whether a gap is an outage, a clock that jumped, or old data put back.

const WHOLE_GRACE_MS = LIMITS.graceDays * DAY_MS;
const USUAL_GAP_MS = 2 * HOUR_MS;
const LONG_GAP_MS = 3 * DAY_MS;
const AFTER_SHORT_GAP_MS = DAY_MS;
const AFTER_LONG_GAP_MS = 7 * DAY_MS;

const iso = (time) => new Date(time).toISOString();

/** The time up to which every grace is right. It is NaN after a restore or an upgrade. */
export const readNotedTime = async (db) => {
  const { rows } = await sql`select "value" from "meta" where "name" = 'notedTime'`.execute(db);
  return Date.parse(rows[0]?.value);
};

/** Starts every grace over. */
export const forgetNotedTime = (db) =>
  db.deleteFrom('meta').where('name', '=', 'notedTime').execute();

/** How long from now a deletion has to stay undoable, or null if its grace is right as it is. */
const timeToUndo = (row, noted, now) => {
  if (Number.isNaN(noted)) return WHOLE_GRACE_MS;
  const end = endOfGrace(row);
  if (Math.abs(now - noted) > LONG_GAP_MS) {
    return Math.min(WHOLE_GRACE_MS, Math.max(AFTER_LONG_GAP_MS, end - noted));
  }
  // Or a server that is off every night might never erase anything.
  if (end === Date.parse(row.keptUntil)) return null;
  // Long due at the last note, yet still here: it was deleted since, under a clock that was behind.
  if (noted - end > USUAL_GAP_MS) return WHOLE_GRACE_MS;
  return now - end > USUAL_GAP_MS ? AFTER_SHORT_GAP_MS : null;
};

const correctionOf = (row, noted, now) => {
  if (!row.deletedAt) return { keptUntil: null };
  const leftMs = timeToUndo(row, noted, now);
  // A deletion is in the future if the clock was ahead then.
  const deletedAt = iso(Math.min(now, Date.parse(row.deletedAt)));
  return leftMs && { deletedAt, keptUntil: iso(now + leftMs) };
};

/** `{table, row}` for all that is deleted but not yet purged, or still has a `keptUntil`. */
export const readInGrace = async (db) => {
  const found = [];
  for (const table of ['workspaces', 'properties']) {
    const rows = await selectRows(db, table, sql`coalesce("deletedAt", "keptUntil") is not null`);
    found.push(...rows.filter((row) => !row.purgedAt).map((row) => ({ table, row })));
  }
  return found;
};

/** Notes the time, and moves the end of each deletion's grace past any gap since the last note. */
export const noteTime = async (app) => {
  const workspaceIds = new Set((await readInGrace(app.db)).map(({ row }) => row.workspaceId));
  await transact(app, ['notedTime', ...workspaceIds], async (trx, wake) => {
    const [noted, now] = [await readNotedTime(trx), app.now()];
    const changes = (await readInGrace(trx)).flatMap(({ table, row: before }) => {
      const correction = workspaceIds.has(before.workspaceId) && correctionOf(before, noted, now);
      return correction ? { table, before, after: { ...before, ...correction } } : [];
    });
    await storeChanges(trx, changes, wake);
    await sql`insert into "meta" ("name", "value") values ('notedTime', ${iso(now)})
      on conflict ("name") do update set "value" = excluded."value"`.execute(trx);
  });
};
