import { setTimeout as sleep } from 'node:timers/promises';
import { PostgresAdapter, sql } from 'kysely';
import { createLane } from '../turns.js';

// The few things that SQLite and PostgreSQL spell differently.

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** A list of strings as a table with one column, `value`. One parameter, whatever its length. */
export const listTable = (db, values) =>
  isPostgres(db)
    ? sql`(select unnest(${values}::text[]) as value)`
    : sql`json_each(${JSON.stringify(values)})`;

export const oneOf = (db, column, values) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(${values}::text[])`
    : sql`${sql.ref(column)} in (select value from ${listTable(db, values)})`;

/** A condition that holds for at most `count` of the rows that meet `condition`. */
export const someOf = (db, table, condition, count) => {
  const rows = sql`from ${sql.table(table)} where ${condition} limit ${sql.lit(count)}`;
  return isPostgres(db)
    ? sql`ctid = any(array(select ctid ${rows}))`
    : sql`rowid in (select rowid ${rows})`;
};

export const quoteName = (name) => `"${name}"`;

/** A query that yields `rows` with the given columns of `table`, from one parameter. */
export const selectGiven = (db, table, columns, rows) => {
  if (isPostgres(db)) {
    const given = sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
    return sql`select ${sql.raw(columns.map(quoteName).join())} from ${given}`;
  }
  const tuples = rows.map((row) => columns.map((column) => row[column]));
  const picks = columns.map((column, index) => `value ->> ${index} as ${quoteName(column)}`);
  return sql`select ${sql.raw(picks.join())} from jsonb_each(${JSON.stringify(tuples)})`;
};

/** JSON text of `columns`, of which `flags` hold 0 or 1 and `documents` hold JSON text. */
export const jsonObject = (db, columns, { flags, documents }) => {
  const postgres = isPostgres(db);
  const valueOf = (column) => {
    const name = quoteName(column);
    if (documents.includes(column)) return postgres ? `${name}::json` : `json(${name})`;
    if (!flags.includes(column)) return name;
    return postgres ? `${name} = 1` : `json(iif(${name}, 'true', 'false'))`;
  };
  if (!postgres) return sql.raw(`json_object(${columns.map((key) => `'${key}',${valueOf(key)}`)})`);
  const picks = columns.map((key) => `${valueOf(key)} as ${quoteName(key)}`);
  return sql.raw(`(select row_to_json(shown)::text from (select ${picks}) as shown)`);
};

const inLockOrder = (keys) => [...new Set(keys)].sort();

/**
 * Holds `keys` until the transaction ends, across processes. SQLite has one writer at a time, so
 * there any write, even of nothing, takes the only lock.
 */
export const lock = (trx, keys) =>
  (isPostgres(trx)
    ? sql`select pg_advisory_xact_lock(hashtextextended(value, 0))
          from ${listTable(trx, inLockOrder(keys))} as keys`
    : sql`delete from "meta" where false`
  ).execute(trx);

const LOST_A_RACE = ['23505', '40P01', 'SQLITE_CONSTRAINT_PRIMARYKEY'];
const TRIES = 3;

const writeWithRetries = async (db, keys, work) => {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await db.transaction().execute(async (trx) => {
        await lock(trx, keys);
        return work(trx);
      });
    } catch (error) {
      if (attempt === TRIES || !LOST_A_RACE.includes(error.code)) throw error;
    }
  }
};

// Whoever waits for a key within this process does so without a connection.
const holding = createLane({ alike: true });

/** Runs `work(trx)` holding `keys`. It is run again if it collides with another transaction. */
export const writeLocked = (db, keys, work) =>
  holding(inLockOrder(keys), () => writeWithRetries(db, keys, work));

/** Runs `work(trx)` on one unchanging state of the database. */
export const readSnapshot = (db, work) =>
  db.transaction().setIsolationLevel('repeatable read').execute(work);

/** Moves SQLite's write-ahead log into its file now. Otherwise that would prolong a later commit. */
export const checkpoint = async (db) => {
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(passive)`.execute(db);
};

const FLUSH = { tries: 200, pauseMs: 50 };

// Left to itself, SQLite would wait for readers with the whole server at a standstill.
const tryToEmptyLog = (db) =>
  db.connection().execute(async (connection) => {
    const pragma = async (text) => (await sql.raw(`pragma ${text}`).execute(connection)).rows[0];
    const { timeout } = await pragma('busy_timeout');
    await pragma('busy_timeout = 0');
    const emptied = pragma('wal_checkpoint(truncate)');
    return !(await emptied.finally(() => pragma(`busy_timeout = ${timeout}`))).busy;
  });

/** Drops the old copies of deleted rows that SQLite's write-ahead log still holds. */
export const flushDeleted = async (db) => {
  if (isPostgres(db)) return;
  for (let tries = 1; !(await tryToEmptyLog(db)) && tries < FLUSH.tries; tries += 1) {
    await sleep(FLUSH.pauseMs);
  }
};
