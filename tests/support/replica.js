import { TABLE_NAMES } from '#core';

/** What a device holds: the sum of the pull replies given to `apply`. */
export const createReplica = () => {
  const tables = Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()]));
  const replica = {
    cursor: undefined,
    tables,

    apply({ cursor, records, removed, resetWorkspaces, restored }) {
      for (const [table, rows] of Object.entries(tables)) {
        for (const row of restored || resetWorkspaces.length > 0 ? rows.values() : []) {
          if (restored || resetWorkspaces.includes(row.workspaceId)) rows.delete(row.id);
        }
        // An earlier release's server has fewer tables.
        for (const id of removed[table] ?? []) rows.delete(id);
        for (const row of records[table] ?? []) rows.set(row.id, row);
      }
      replica.cursor = cursor;
    },

    /** Arrays of rows by table, in the order of their ids. */
    rows: () =>
      Object.fromEntries(TABLE_NAMES.map((table) => [table, byId(tables[table].values())])),
  };
  return replica;
};

export const byId = (rows) => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));
