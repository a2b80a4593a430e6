// In the time that it takes to store one row. A search may pass over much history.
const EFFORT = { lookUp: 1, search: 8, read: 1 / 10, filter: 1 / 100 };

export const hasValues = (row, values) =>
  Object.keys(values).every((field) => row[field] === values[field]);

/**
 * The rows that a batch of ops reads and writes. Each row is read at most once and writes are held
 * back, so the owner can store a whole batch with one statement per table. Rows are never mutated.
 *
 * `read(table, field, values, only)` resolves to the stored rows whose `field` is one of `values`.
 * It may leave out those that lack the values in `only`, so that history costs nothing.
 * `admit(changes)` sees what each attempt has written, and may throw to take it back.
 */
export const createWorkingSet = (read, admit) => {
  const tables = new Map();
  let attempted = [];
  let readingEffort = 0;

  const readRows = async (table, field, ...rest) => {
    const rows = await read(table, field, ...rest);
    readingEffort += (field === 'id' ? EFFORT.lookUp : EFFORT.search) + rows.length * EFFORT.read;
    return rows;
  };

  const tableOf = (name) => {
    if (!tables.has(name)) {
      tables.set(name, { stored: new Map(), written: new Map(), indexes: new Map() });
    }
    return tables.get(name);
  };

  const current = ({ stored, written }, id) => written.get(id) ?? stored.get(id) ?? null;

  const loadIds = async (name, ids) => {
    const { stored } = tableOf(name);
    const unread = [...new Set(ids)].filter((id) => id && !stored.has(id));
    if (unread.length === 0) return;
    const rows = await readRows(name, 'id', unread);
    for (const id of unread) stored.set(id, null);
    for (const row of rows) stored.set(row.id, row);
  };

  const loadMatches = async (name, field, values, only = {}) => {
    const { stored, written, indexes } = tableOf(name);
    const key = Object.keys(only).reduce((text, each) => `${text} ${each}=${only[each]}`, field);
    if (!indexes.has(key)) indexes.set(key, { field, index: new Map() });
    const { index } = indexes.get(key);
    const unread = values.filter((value) => value && !index.has(value));
    if (unread.length === 0) return index;
    const rows = await readRows(name, field, [...new Set(unread)], only);
    for (const value of unread) index.set(value, new Set());
    for (const row of rows) stored.set(row.id, row);
    for (const row of [...rows, ...written.values()]) index.get(row[field])?.add(row.id);
    return index;
  };

  const load = (name, field, values, only) =>
    field === 'id' ? loadIds(name, values) : loadMatches(name, field, values, only);

  return {
    load,

    async get(name, id) {
      const table = tableOf(name);
      if (!table.stored.has(id) && !table.written.has(id)) await loadIds(name, [id]);
      return current(table, id);
    },

    async where(name, field, value, only = {}) {
      const index = await loadMatches(name, field, [value], only);
      const ids = [...(index.get(value) ?? [])];
      const table = tableOf(name);
      readingEffort += ids.length * EFFORT.filter;
      return ids
        .map((id) => current(table, id))
        .filter((row) => row?.[field] === value && hasValues(row, only));
    },

    put(name, row) {
      const table = tableOf(name);
      const { written, indexes } = table;
      const isFirst = !written.has(row.id);
      attempted.push({ table: name, before: current(table, row.id), after: row, isFirst });
      written.set(row.id, row);
      for (const { field, index } of indexes.values()) index.get(row[field])?.add(row.id);
      return row;
    },

    /** Runs `work`, and takes back its writes if it throws. */
    async attempt(work) {
      attempted = [];
      try {
        await work();
        await admit?.(attempted);
      } catch (error) {
        for (const { table, before, after, isFirst } of attempted.reverse()) {
          if (isFirst) tableOf(table).written.delete(after.id);
          else tableOf(table).written.set(after.id, before);
        }
        throw error;
      }
    },

    /** The work so far, storing included, counted in stored rows. */
    effort: () =>
      [...tables.values()].reduce((sum, { written }) => sum + written.size, readingEffort),

    /** Every written row as `{table, before, after}`; `before` is null for a new row. */
    changes: () =>
      [...tables].flatMap(([table, { stored, written }]) =>
        [...written.values()].map((after) => ({
          table,
          before: stored.get(after.id) ?? null,
          after,
        })),
      ),
  };
};
