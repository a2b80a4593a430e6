import { sql } from 'kysely';
import { presentRow, TABLE_NAMES } from '#core';
import { decodeRows, rowColumns } from '../db/rows.js';

const byTable = (make) => Object.fromEntries(TABLE_NAMES.map((table) => [table, make(table)]));

/** One pull's reply, filled step by step until it holds `size` rows. */
export const createPage = (db, size) => {
  const records = byTable(() => new Map());
  const removed = byTable(() => new Set());
  const resetWorkspaces = [];

  const page = {
    room: size,

    /** Adds a step's rows beyond `after`. Resolves to where to resume, or null once it is done. */
    async add({ table, removes, above = 0, condition }, after, member) {
      const where = condition();
      if (!where) return null;
      const columns = removes ? sql`"id"` : rowColumns(table, { withClocks: false });
      const { rows } = await sql`select ${columns}, "seq" from ${sql.table(table)} as r
        where ${where} and r."seq" > ${Math.max(above, after)}
        order by r."seq" limit ${page.room}`.execute(db);
      page.room -= rows.length;
      const resumeAfter = page.room === 0 ? rows.at(-1).seq : null;
      if (removes) {
        for (const { id } of rows) removed[table].add(id);
      } else {
        for (const row of decodeRows(table, rows)) {
          // Unlike `delete`, this keeps the row fast to serialise.
          row.seq = undefined;
          records[table].set(row.id, presentRow(table, row, member));
        }
      }
      return resumeAfter;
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
