import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate.js';
import { PostgresClient } from './postgresClient.js';

const CACHED_STATEMENTS = 500;
const FREE_CONNECTION_WAIT_MS = 20_000;

// Kysely prepares every query anew, which costs more than running most of ours.
const cacheStatements = (database) => {
  const prepare = database.prepare.bind(database);
  const statements = new Map();
  database.prepare = (text) => {
    if (!statements.has(text)) {
      if (statements.size === CACHED_STATEMENTS) statements.clear();
      statements.set(text, prepare(text));
    }
    return statements.get(text);
  };
};

// Kysely would migrate SQLite outside a transaction, and a kill would leave half a schema.
class AtomicSqliteDialect extends SqliteDialect {
  createAdapter() {
    return Object.defineProperty(super.createAdapter(), 'supportsTransactionalDdl', {
      value: true,
    });
  }
}

/** The path of SQLite's file in `dataDir`. If it is missing, an empty, private one is made. */
export const makeDatabaseFile = (dataDir) => {
  const file = join(dataDir, 'database.sqlite');
  closeSync(openSync(file, 'a', 0o600));
  return file;
};

const sqliteDialect = (file) => {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  // Without this, REPLACE would delete a sealed row behind the triggers' back.
  database.pragma('recursive_triggers = ON');
  cacheStatements(database);
  return new AtomicSqliteDialect({ database });
};

const postgresDialect = (connectionString) => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    Client: PostgresClient,
    connectionTimeoutMillis: FREE_CONNECTION_WAIT_MS,
  });
  // A lost connection fails the query that needs it, and the pool opens another.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  // Compiling a pull's query would take far longer than running it.
  const onCreateConnection = (connection) =>
    connection.executeQuery(CompiledQuery.raw('set jit = off'));
  return new PostgresDialect({ pool, onCreateConnection });
};

/** PostgreSQL if `databaseUrl` is given, or else SQLite in `dataDir`, once `prepare` has run. */
export const openDatabase = async (
  { dataDir, databaseUrl, inMemory = false },
  prepare = migrate,
) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl
    ? postgresDialect(databaseUrl)
    : sqliteDialect(inMemory ? ':memory:' : makeDatabaseFile(dataDir));
  const db = new Kysely({ dialect });
  try {
    await prepare(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
