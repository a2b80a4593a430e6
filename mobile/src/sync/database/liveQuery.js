import { countRows, findTexts, parseRow } from './rows.js';

/** What a screen's query reads through. `reading` notes what it saw. */
const createReader = (sql, reading, earlierRows) => {
  const decode = (table, text) => {
    const row = reading.rows.get(text) ?? earlierRows.get(text) ?? parseRow(table, text);
    reading.rows.set(text, row);
    return row;
  };

  const find = async (table, { where, orderBy, limit } = {}) => {
    reading.tables.add(table);
    const texts = await findTexts(sql, table, { where, orderBy, limit });
    reading.answers.push(texts.join());
    return texts.map((text) => decode(table, text));
  };

  const tally = async (table, where, field) => {
    reading.tables.add(table);
    const counts = await countRows(sql, table, where, field);
    reading.answers.push(counts.join());
    return counts;
  };

  const getMany = async (table, ids) => {
    const wanted = [...new Set(ids)].filter(Boolean);
    if (wanted.length === 0) return [];
    const rows = await find(table, { where: { id: wanted } });
    const byId = new Map(rows.map((row) => [row.id, row]));
    return wanted.filter((id) => byId.has(id)).map((id) => byId.get(id));
  };

  return {
    find,
    getMany,
    get: async (table, id) => (await getMany(table, [id]))[0] ?? null,
    count: async (table, where) => (await tally(table, where))[0][1],
    countBy: async (table, field, where) => Object.fromEntries(await tally(table, where, field)),
    /** For the engine's own queries, which name the tables that they depend on. */
    async direct(tables, read) {
      for (const table of tables) reading.tables.add(table);
      const answer = await read(sql);
      reading.answers.push(JSON.stringify(answer));
      return answer;
    },
  };
};

const isPlain = (value) => Array.isArray(value) || value?.constructor === Object;

/** `next`, in which each part that equals its counterpart in `earlier` is that very object. */
const keepUnchanged = (earlier, next) => {
  if (earlier === next || !isPlain(next) || earlier?.constructor !== next.constructor) return next;
  const byId = Array.isArray(next) && new Map(earlier.map((part) => [part?.id, part]));
  const entries = Object.entries(next).map(([key, part]) => [
    key,
    keepUnchanged(byId && part?.id ? byId.get(part.id) : earlier[key], part),
  ]);
  const equals = (other) =>
    Object.keys(other).length === entries.length &&
    entries.every(([key, part]) => key in other && other[key] === part);
  if (equals(earlier)) return earlier;
  if (equals(next)) return next;
  return byId ? entries.map(([, part]) => part) : Object.fromEntries(entries);
};

const sameAnswers = (a, b) => a?.length === b.length && a.every((text, index) => text === b[index]);

/**
 * Runs `query(reader)` now and after each commit to a table that it read, and calls the listener
 * with `{data}` or `{error}` when the answer differs. Unchanged parts keep their identity.
 * `schedule(refresh)` may put off the run that a commit calls for.
 */
export const watchQuery = (db, query, listener, schedule = (refresh) => refresh()) => {
  let last = { tables: new Set(), rows: new Map(), answers: null };
  let shown;
  let queued = false;
  let stopped = false;

  const evaluate = async (sql) => {
    queued = false;
    if (stopped) return;
    const earlier = last;
    last = { tables: new Set(), rows: new Map(), answers: [] };
    try {
      const data = await query(createReader(sql, last, earlier.rows));
      if (stopped || sameAnswers(earlier.answers, last.answers)) return;
      shown = keepUnchanged(shown, data);
      listener({ data: shown });
    } catch (error) {
      last.answers = null;
      if (!stopped) listener({ error });
    }
  };

  const refresh = () => {
    if (!queued) db.read(evaluate);
    queued = true;
  };

  const unsubscribe = db.onCommit((tables) => {
    if (tables.some((table) => last.tables.has(table))) schedule(refresh);
  });
  refresh();
  return () => {
    stopped = true;
    unsubscribe();
  };
};
