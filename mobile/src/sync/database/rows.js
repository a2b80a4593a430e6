import { TABLES, withDefaults } from '@rental-checklist/core';
import { IN_LIST, LIMIT } from './connection.js';

// Names go into SQL as text, so each is checked against the catalogue of tables.
const tableName = (table) => {
  if (!Object.hasOwn(TABLES, table)) throw new Error(`No table named ${table}.`);
  return table;
};

const column = (table, field) => {
  if (field === 'id') return 'id';
  if (field === 'workspaceId' || Object.hasOwn(TABLES[table], field)) return `data->>'${field}'`;
  throw new Error(`${table} has no field named ${field}.`);
};

/** `[test, ...params]` for a value, a list of values, null, `{not}` any of these, or `{between}`. */
const condition = (wanted) => {
  if (wanted?.between) return ['BETWEEN ? AND ?', ...wanted.between];
  const not = wanted?.not === undefined ? '' : 'NOT';
  const value = not ? wanted.not : wanted;
  if (value === null) return [`IS ${not} NULL`];
  if (Array.isArray(value)) return [`${not} ${IN_LIST}`, value];
  return [not ? 'IS NOT ?' : '= ?', typeof value === 'boolean' ? Number(value) : value];
};

const source = (table, where = {}) => {
  const from = `FROM ${tableName(table)}`;
  const filters = Object.entries(where)
    .filter(([, wanted]) => wanted !== undefined)
    .map(([field, wanted]) => [column(table, field), ...condition(wanted)]);
  const tests = filters.map(([name, test]) => `${name} ${test}`);
  return {
    text: `${from} WHERE ${tests.join(' AND ') || 'true'}`,
    params: filters.flatMap((filter) => filter.slice(2)),
  };
};

const ordering = (table, orderBy) =>
  orderBy
    .split(',')
    .map((term) => term.trim().split(/\s+/))
    .map(([field, direction]) => `${column(table, field)} ${/desc/i.test(direction) ? 'DESC' : ''}`)
    .join(', ');

/** The JSON text of the matching rows. */
export const findTexts = (sql, table, { where, orderBy, limit = -1 } = {}) => {
  const { text, params } = source(table, where);
  const order = orderBy ? `ORDER BY ${ordering(table, orderBy)}` : '';
  return sql.column(`SELECT data ${text} ${order} ${LIMIT}`, ...params, limit);
};

export const parseRow = (table, text) => withDefaults(table, JSON.parse(text));

export const findRows = async (sql, table, where) =>
  (await findTexts(sql, table, { where })).map((text) => parseRow(table, text));

export const getRow = async (sql, table, id) => (await findRows(sql, table, { id }))[0] ?? null;

/** `[value, count]` for each value of `field` among the matching rows, or one total. */
export const countRows = async (sql, table, where, field) => {
  const { text, params } = source(table, where);
  const [value, group] = field ? [column(table, field), 'GROUP BY 1'] : ['NULL', ''];
  const rows = await sql.all(`SELECT ${value} AS value, count(*) AS n ${text} ${group}`, ...params);
  return rows.map((row) => [row.value, row.n]);
};

/** `rows` is a list or its JSON text. Without the OFFSET, SQLite would write each row out twice. */
export const putRows = (sql, table, rows) =>
  sql.run(
    `INSERT OR REPLACE INTO ${tableName(table)}
     SELECT value->>'id', value FROM (SELECT value FROM json_each(?) LIMIT -1 OFFSET 0)`,
    rows,
  );

export const deleteRows = (sql, table, where) => {
  const { text, params } = source(table, where);
  return sql.run(`DELETE ${text}`, ...params);
};
