import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Kysely, sql, SqliteDialect, SqliteDriver } from 'kysely';
import { isPostgres } from './dialect.js';

const THREAD = new URL('readerThread.js', import.meta.url);
// By default each thread would keep 48 MB for its short-lived objects.
const THREAD_MEMORY = { maxYoungGenerationSizeMb: 6 };

const connect = (file) => {
  const thread = new Worker(THREAD, {
    workerData: file,
    execArgv: [],
    resourceLimits: THREAD_MEMORY,
  });
  const exited = new Promise((resolve) => thread.once('exit', resolve));
  const connection = {
    failure: null,

    async executeQuery(query) {
      if (connection.failure) throw connection.failure;
      thread.postMessage({ sql: query.sql, parameters: query.parameters });
      const [{ rows, error }] = await once(thread, 'message');
      if (error) throw Object.assign(new Error(error.message), error);
      return { rows };
    },

    close() {
      thread.postMessage(null);
      return exited;
    },
  };
  thread.on('error', (error) => (connection.failure = error));
  return connection;
};

/** Starts as many threads as are used at once. */
class ThreadDriver extends SqliteDriver {
  #file;
  #all = [];
  #idle = [];

  constructor(file) {
    super({});
    this.#file = file;
  }

  async acquireConnection() {
    if (this.#idle.length > 0) return this.#idle.pop();
    this.#all.push(connect(this.#file));
    return this.#all.at(-1);
  }

  async releaseConnection(connection) {
    if (!connection.failure) this.#idle.push(connection);
  }

  async destroy() {
    await Promise.all(this.#all.map((connection) => connection.close()));
  }
}

/**
 * `db` for reads that may take long. SQLite would run them on the main thread, so a file gets
 * read-only connections in other threads. Null for PostgreSQL and for a database in memory.
 */
export const openLongReader = async (db) => {
  const file = !isPostgres(db) && (await sql`pragma database_list`.execute(db)).rows[0].file;
  if (!file) return null;
  const createDriver = () => new ThreadDriver(file);
  return new Kysely({ dialect: Object.assign(new SqliteDialect({}), { createDriver }) });
};
