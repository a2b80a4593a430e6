import { sql } from 'kysely';
import { TABLE_NAMES } from '#core';
import { insertRows, readRows, updateRows } from '../db/rows.js';
import { currentHolders, updateGrants } from './grants.js';
import { hostsTopic } from './wakeUps.js';
import { rowToResend, whoSees } from './whoSees.js';

/** Raises a workspace's counter by `count`, and resolves to its new value. */
export const raiseCounter = async (trx, workspaceId, count) => {
  const { rows } = await sql`insert into "counters" ("workspaceId", "seq", "purgeSeq")
    values (${workspaceId}, ${count}, 0)
    on conflict ("workspaceId") do update set "seq" = "counters"."seq" + excluded."seq"
    returning "seq"`.execute(trx);
  return rows[0].seq;
};

const numberChanges = async (trx, changes) => {
  const numbered = [];
  for (const workspaceId of new Set(changes.map(({ after }) => after.workspaceId))) {
    const own = changes.filter(({ after }) => after.workspaceId === workspaceId);
    let seq = (await raiseCounter(trx, workspaceId, own.length)) - own.length;
    for (const change of own) numbered.push({ ...change, after: { ...change.after, seq: ++seq } });
  }
  return numbered;
};

// A change of nothing gives the row a new number, so that pulls bring it again.
const resendsFor = async (trx, changes) => {
  const changedIds = new Set(changes.map(({ after }) => after.id));
  const wanted = changes.map(rowToResend).filter((row) => row?.[1] && !changedIds.has(row[1]));
  const resends = [];
  for (const table of new Set(wanted.map(([name]) => name))) {
    const rows = await readRows(
      trx,
      table,
      'id',
      wanted.map(([, id]) => id),
    );
    resends.push(...rows.map((row) => ({ table, before: row, after: row })));
  }
  return resends;
};

// Only those who may see a change are woken, so one cleaner's upload costs the others nothing.
const audienceOf = async (trx, changes) => {
  const topics = [];
  const targetIds = new Set();
  for (const { table, before, after } of changes) {
    const { everyone, own, personal, team, heldBy, namedBy } = whoSees(table);
    const heldIds = heldBy.map((column) => after[column]).filter(Boolean);
    // Nothing names a new row yet.
    const mayBeNamed = namedBy && before && heldIds.length === 0;
    topics.push(personal ? after[own] : hostsTopic(after.workspaceId), before?.email, after.email);
    if (everyone || team?.(after) || mayBeNamed) topics.push(after.workspaceId);
    for (const id of heldIds) targetIds.add(id);
  }
  return targetIds.size > 0 ? [...topics, ...(await currentHolders(trx, [...targetIds]))] : topics;
};

/** Stores a working set's changes, a table at a time. The caller holds their workspaces' locks. */
export const storeChanges = async (trx, changes, wake) => {
  const numbered = await numberChanges(trx, [...changes, ...(await resendsFor(trx, changes))]);
  for (const table of TABLE_NAMES) {
    const own = numbered.filter((change) => change.table === table);
    const newRows = own.filter(({ before }) => !before).map(({ after }) => after);
    const updates = own.filter(({ before }) => before);
    await insertRows(trx, table, newRows);
    await updateRows(trx, table, updates);
  }
  wake(await updateGrants(trx, numbered));
  wake(await audienceOf(trx, numbered));
};
