import {
  applyOp,
  createWorkingSet,
  eventIdFor,
  followChecklist,
  parseOp,
  preloadOps,
} from '@rental-checklist/core';
import { readMeta } from '../database/meta.js';
import { deleteRows, findRows, putRows } from '../database/rows.js';
import { tooNewFor } from './olderServer.js';
import { selectOps, toWire, UNSENT } from './table.js';

// A resent op is old news: showing it again would hide what others have done since.
const SHOWN = `(${UNSENT} OR state = 'acked') AND NOT resent`;

const storeChanges = async (sql, workingSet, now) => {
  for (const { after } of workingSet.changes()) {
    if (after.checklistChanged) await followChecklist(workingSet, after.id, now);
  }
  const changes = workingSet.changes();
  if (changes.length === 0) return;
  await sql.run(
    'INSERT OR IGNORE INTO shadows SELECT value->>0, value->>1, value->>2 FROM json_each(?)',
    changes.map(({ table, before, after }) => [table, after.id, before]),
  );
  for (const table of new Set(changes.map((change) => change.table))) {
    const rows = changes.filter((change) => change.table === table);
    await putRows(
      sql,
      table,
      rows.map(({ after: { fieldClocks, ...row } }) => row),
    );
    const droppedIds = rows.filter(({ after }) => after.dropped).map(({ after }) => after.id);
    if (droppedIds.length > 0) await deleteRows(sql, table, { id: droppedIds });
  }
};

const revert = async (sql) => {
  for (const table of await sql.column('SELECT DISTINCT tableName FROM shadows')) {
    const shadows = `FROM shadows WHERE tableName = '${table}'`;
    await sql.run(`DELETE FROM ${table} WHERE id IN (SELECT id ${shadows})`);
    await sql.run(`INSERT INTO ${table} SELECT id, data ${shadows} AND data IS NOT NULL`);
  }
  await sql.run('DELETE FROM shadows');
};

/** The tables hold the server's rows with the effects of this device's unsent ops on top. */
export const createOverlay = ({ user, deviceId, nowIso }) => {
  // The lookups that those ops made, as table → field → values. Unknown until they have run once.
  const lookups = new Map();
  let lookupsKnown = false;

  const noteLookup = (table, field, values) => {
    if (!lookups.has(table)) lookups.set(table, new Map());
    const fields = lookups.get(table);
    if (!fields.has(field)) fields.set(field, new Set());
    for (const value of values) fields.get(field).add(value);
  };

  const workingSetOn = (sql) =>
    createWorkingSet(async (table, field, values) => {
      const rows = await findRows(sql, table, { [field]: values });
      const ids = rows.map((row) => row.id);
      noteLookup(table, field, values);
      noteLookup(table, 'id', ids);
      return rows;
    });

  const run = (rows, op) => applyOp(rows, op, { user, deviceId, now: op.at });

  // The server takes a device's ops in order, so one op's event vouches for all before it.
  const withoutArrived = async (sql, rows, ops) => {
    const eventIds = ops.map((op) => eventIdFor(user.id, op.id));
    await rows.load('events', 'id', eventIds);
    const lastArrived = new Map();
    for (const [index, op] of ops.entries()) {
      if (await rows.get('events', eventIds[index])) lastArrived.set(op.workspaceId, index);
    }
    if (lastArrived.size === 0) return ops;
    const overtaken = tooNewFor((await readMeta(sql)).serverOps, ops);
    return ops.filter(
      (op, index) => overtaken.includes(op) || index > (lastArrived.get(op.workspaceId) ?? -1),
    );
  };

  const replay = async (sql) => {
    const shown = await selectOps(sql, `${SHOWN} ORDER BY seq`);
    const rows = workingSetOn(sql);
    const ops = (await withoutArrived(sql, rows, shown)).map((op) => parseOp(toWire(op)));
    await preloadOps(rows, ops, { user });
    for (const op of ops) await run(rows, op);
    await storeChanges(sql, rows, nowIso());
    if (shown.length === 0) lookups.clear();
    lookupsKnown = true;
  };

  return {
    /** Calls `work(run, rows)`, where `run(op)` applies a parsed op, then stores the effects. */
    async extend(sql, work) {
      const rows = workingSetOn(sql);
      const result = await work((op) => run(rows, op), rows);
      await storeChanges(sql, rows, nowIso());
      return result;
    },

    /** Takes the ops' effects off, lets `change` work on the server's rows, and puts them back. */
    async rebase(sql, change) {
      await revert(sql);
      await change?.();
      await replay(sql);
    },

    /** Whether a pulled page could change what any of the ops does. */
    isTouchedBy: ({ records, unread, removed }) =>
      !lookupsKnown ||
      [...lookups].some(
        ([table, fields]) =>
          table in unread ||
          removed[table]?.some((id) => fields.get('id').has(id)) ||
          [...fields].some(([field, values]) =>
            records[table]?.some((row) => values.has(row[field])),
          ),
      ),

    /** After a failed transaction, the lookups may describe a state that was never stored. */
    forgetLookups() {
      lookupsKnown = false;
    },
  };
};
