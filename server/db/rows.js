import { sql } from 'kysely';
import { newRow, TABLE_NAMES } from '#core';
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

/** A column that holds core's row, less its clocks, as JSON: three times faster than via objects. */
export const rowAsJson = (db, table) => {
  const { columns, flags, documents } = SHAPES[table];
  const shown = columns.filter((column) => column !== 'fieldClocks');
  return jsonObject(db, shown, { flags, documents });
};

/** Turns stored rows into core's, in place. */
const decodeRows = (table, rows) => {
  const { flags, documents } = SHAPES[table];
  for (const row of rows) {
    for (const column of flags) row[column] = row[column] === 1;
    for (const column of documents) if (row[column]) row[column] = JSON.parse(row[column]);
  }
  return rows;
};

const encodeRow = (table, row) => {
  const { flags, documents } = SHAPES[table];
  const stored = { ...row };
  for (const column of flags) stored[column] = Number(row[column]);
  for (const column of documents) stored[column] = JSON.stringify(row[column]);
  return stored;
};

export const selectRows = async (db, table, condition) => {
  const query = sql`select ${nameList(SHAPES[table].columns)} from ${sql.table(table)} where ${condition}`;
  return decodeRows(table, (await query.execute(db)).rows);
};

export const readRows = (db, table, field, values) =>
  selectRows(db, table, oneOf(db, field, values));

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

export const updateRows = async (db, table, rows) => {
  if (rows.length === 0) return;
  const columns = [...SHAPES[table].columns, 'seq'];
  const stored = rows.map((row) => encodeRow(table, row));
  const assignments = columns
    .filter((column) => column !== 'id' && column !== 'workspaceId')
    .map((column) => `${quoteName(column)} = given.${quoteName(column)}`);
  await sql`update ${sql.table(table)} as held set ${sql.raw(assignments.join())}
    from (${selectGiven(db, table, columns, stored)}) as given
    where held."id" = given."id"`.execute(db);
};
