import { sql } from 'kysely';
import { TABLE_NAMES } from '#core';
import { rowAsJson } from '../db/rows.js';
import { readWorkplaces } from './visibility.js';
import { whoSees } from './whoSees.js';

const byTable = (make) => Object.fromEntries(TABLE_NAMES.map((table) => [table, make(table)]));

const presented = (json, present, viewer) => {
  const row = JSON.parse(json);
  return JSON.stringify({ ...row, ...present(row, viewer) });
};

// Rows are cut off in the database, because 10,000 with the longest notes would fill the memory.
const untilPast = (bytes, rows) => sql`select * from (
    select *, sum(octet_length("json")) over (order by "seq" rows unbounded preceding) as "bytes"
    from (${rows}) as next) as summed
  where "bytes" - octet_length("json") < ${bytes} order by "seq"`;

/**
 * A pull's reply as text. Its `records` are already JSON, row by row. Each table's list has a line
 * to itself, so that a device can store it without parsing it.
 */
export const serializePage = ({ records, ...rest }) => {
  const lists = Object.entries(records).map(([table, rows]) => `\n"${table}":[${rows.join()}]\n`);
  return `${JSON.stringify(rest).slice(0, -1)},"records":{${lists.join()}}}`;
};

/** One pull's reply, filled step by step until it holds `size` rows or has passed `bytes`. */
export const createPage = (db, size, bytes) => {
  let bytesLeft = bytes;
  const records = byTable(() => new Map());
  const removed = byTable(() => new Set());
  const resetWorkspaces = [];

  const page = {
    room: size,

    /** Adds a step's rows beyond `after`. Resolves to where to resume, or null once it is done. */
    async add({ table, removes, above = 0, condition }, { after, member, resuming }) {
      const where = condition({ resuming });
      if (!where) return null;
      const json = removes ? sql`"id"` : rowAsJson(db, table);
      // Without the cast, SQLite compiles the query again each time the limit is bound.
      const next = sql`select "id", "seq", ${json} as "json" from ${sql.table(table)} as r
        where ${where} and r."seq" > ${Math.max(above, after)}
        order by r."seq" limit cast(${page.room} as integer)`;
      const { rows } = await untilPast(bytesLeft, next).execute(db);
      bytesLeft -= rows.at(-1)?.bytes ?? 0;
      page.room = bytesLeft > 0 ? page.room - rows.length : 0;
      const { present } = whoSees(table);
      const viewer = present &&
        !removes &&
        rows.length > 0 && { ...member, worksAt: await readWorkplaces(db, member) };
      for (const row of rows) {
        if (removes) removed[table].add(row.id);
        else records[table].set(row.id, present ? presented(row.json, present, viewer) : row.json);
      }
      return page.room === 0 ? rows.at(-1).seq : null;
    },

    reset: (workspaceId) => resetWorkspaces.push(workspaceId),

    isEmpty: () => page.room === size && resetWorkspaces.length === 0,

    contents: () => ({
      records: byTable((table) => [...records[table].values()]),
      removed: byTable((table) => [...removed[table]]),
      resetWorkspaces,
    }),
  };
  return page;
};
