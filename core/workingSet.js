/**
 * The rows that a batch of ops reads and writes. Each row is read at most once and writes are held
 * back, so the owner can store a whole batch with one statement per table. Rows are never mutated.
 *
 * `read(table, field, values)` resolves to the stored rows whose `field` is one of `values`.
 */
export const createWorkingSet = (read) => {
  const tables = new Map();
  let undoLog = [];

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
    const rows = await read(name, 'id', unread);
    for (const id of unread) stored.set(id, null);
    for (const row of rows) stored.set(row.id, row);
  };

  const loadMatches = async (name, field, values) => {
    const { stored, written, indexes } = tableOf(name);
    if (!indexes.has(field)) indexes.set(field, new Map());
    const index = indexes.get(field);
    const unread = [...new Set(values)].filter((value) => value && !index.has(value));
    if (unread.length === 0) return;
    const rows = await read(name, field, unread);
    for (const value of unread) index.set(value, new Set());
    for (const row of rows) stored.set(row.id, row);
    for (const row of [...rows, ...written.values()]) index.get(row[field])?.add(row.id);
  };

  const load = (name, field, values) =>
    field === 'id' ? loadIds(name, values) : loadMatches(name, field, values);

  return {
    load,

    async get(name, id) {
      const table = tableOf(name);
      if (!table.stored.has(id) && !table.written.has(id)) await loadIds(name, [id]);
      return current(table, id);
    },

    async where(name, field, value) {
      await loadMatches(name, field, [value]);
      const table = tableOf(name);
      return [...(table.indexes.get(field).get(value) ?? [])]
        .map((id) => current(table, id))
        .filter((row) => row?.[field] === value);
    },

    put(name, row) {
      const { written, indexes } = tableOf(name);
      undoLog.push([written, row.id, written.get(row.id)]);
      written.set(row.id, row);
      for (const [field, index] of indexes) index.get(row[field])?.add(row.id);
      return row;
    },

    /** Runs `work`, and takes back its writes if it throws. */
    async attempt(work) {
      undoLog = [];
      try {
        return await work();
      } catch (error) {
        for (const [written, id, earlier] of undoLog.reverse()) {
          if (earlier) written.set(id, earlier);
          else written.delete(id);
        }
        throw error;
      }
    },

    size: () =>
      [...tables.values()].reduce(
        (sum, { stored, written }) => sum + stored.size + written.size,
        0,
      ),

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
