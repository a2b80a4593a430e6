import { sql } from 'kysely';
import { newRow, TABLE_NAMES, TABLES } from '#core';
import { jsonObject, oneOf, quoteName, selectGiven } from './dialect.js';

const shapeOf = (table) => {
  const defaults = newRow(table, { id: null, workspaceId: null });
  const columns = Object.keys(defaults);
  return {
    columns,
    flags: columns.filter((column) => typeof defaults[column] === 'boolean'),
    documents: columns.filter((column) => defaults[column] instanceof Object),
  };
};

const SHAPES = Object.fromEntries(TABLE_NAMES.map((table) => [table, shapeOf(table)]));

const nameList = (columns) => sql.raw(columns.map(quoteName).join());

// A row that leaves the database as JSON text comes three times faster than as an object.
const asJson = (db, table, leftOut) => {
  const { columns, flags, documents } = SHAPES[table];
  const shown = columns.filter((column) => column !== leftOut);
  return jsonObject(db, shown, { flags, documents });
};

/** A column that holds core's row, less its clocks, as JSON. */
export const rowAsJson = (db, table) => asJson(db, table, 'fieldClocks');

const encodeRow = (table, row) => {
  const { flags, documents } = SHAPES[table];
  const stored = { ...row };
  for (const column of flags) stored[column] = Number(row[column]);
  for (const column of documents) stored[column] = JSON.stringify(row[column]);
  return stored;
};

export const selectRows = async (db, table, condition) => {
  const query = sql`select ${asJson(db, table)} as "json" from ${sql.table(table)} where ${condition}`;
  return (await query.execute(db)).rows.map(({ json }) => JSON.parse(json));
};

/** The conditions under which a stored row has each of `values`. */
export const withValues = (values = {}) =>
  Object.entries(values).map(([column, value]) => {
    if (value === null) return sql`${sql.ref(column)} is null`;
    return sql`${sql.ref(column)} = ${typeof value === 'boolean' ? Number(value) : value}`;
  });

export const readRows = (db, table, field, values, only) =>
  selectRows(db, table, sql.join([oneOf(db, field, values), ...withValues(only)], sql` and `));

/** Inserts any number of plain rows with one statement. */
export const insertMany = async (db, table, rows) => {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const given = selectGiven(db, table, columns, rows);
  await sql`insert into ${sql.table(table)} (${nameList(columns)}) ${given}`.execute(db);
};

/** Core rows, each with its `seq`. A taken id fails the statement: nothing is overwritten. */
export const insertRows = (db, table, rows) =>
  insertMany(
    db,
    table,
    rows.map((row) => Object.assign(encodeRow(table, row), { firstSeq: row.seq })),
  );

/** Takes `{before, after}` pairs. It sets only the columns that changed, to spare their indexes. */
export const updateRows = async (db, table, changes) => {
  if (changes.length === 0) return;
  const differs = (column) => changes.some(({ before, after }) => before[column] !== after[column]);
  const columns = [...Object.keys(TABLES[table]), 'fieldClocks', 'seq'].filter(differs);
  const stored = changes.map(({ after }) => encodeRow(table, after));
  const assignments = columns.map((column) => `${quoteName(column)} = given.${quoteName(column)}`);
  await sql`update ${sql.table(table)} as held set ${sql.raw(assignments.join())}
    from (${selectGiven(db, table, ['id', ...columns], stored)}) as given
    where held."id" = given."id"`.execute(db);
};
