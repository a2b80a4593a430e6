import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { after } from 'node:test';
import { copyTables } from '../../../server/backup/copyTables.js';
import { DATABASE_FILE } from '../../../server/backup/dataFolder.js';
import { migrate, readVersion } from '../../../server/db/migrate.js';
import { openDatabase } from '../../../server/db/open.js';
import { makeFolder } from '../../../server/test/cli/command.js';
import { createTestDatabase, ON_POSTGRES } from '../../support/index.js';

const databases = [];
after(() => Promise.all(databases.map((database) => database.drop())));

/** A server's `{dataDir, databaseUrl}`, on PostgreSQL if TEST_DATABASE_URL is set. */
export const emptyStorage = async () => {
  if (!ON_POSTGRES) return { dataDir: makeFolder() };
  const database = await createTestDatabase();
  databases.push(database);
  return { dataDir: makeFolder(), databaseUrl: database.url };
};

export const asSettings = ({ dataDir, databaseUrl = '' }) => ({
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
});

/** One transaction on the database as it is, whatever its version. */
export const inDatabase = async (storage, work) => {
  const db = await openDatabase(storage, () => {});
  return db
    .transaction()
    .execute(work)
    .finally(() => db.destroy());
};

/** A set's data, not yet migrated. PostgreSQL gets the same rows in the tables of that version. */
export const storageFrom = async (set) => {
  const dataDir = set.copyOf('data');
  const storage = { ...(await emptyStorage()), dataDir };
  if (!ON_POSTGRES) return storage;
  const version = await inDatabase({ dataDir }, readVersion);
  await (await openDatabase(storage, (db) => migrate(db, version))).destroy();
  await inDatabase({ dataDir }, (source) =>
    inDatabase(storage, async (target) => {
      await copyTables(source, target);
      const meta = await source.selectFrom('meta').selectAll().execute();
      await target.deleteFrom('meta').execute();
      await target.insertInto('meta').values(meta).execute();
    }),
  );
  rmSync(join(dataDir, DATABASE_FILE));
  return storage;
};

/** `{table: {columns, rows}}`. Given an earlier dump, it reads only that one's tables and columns. */
export const dump = async (db, earlier) => {
  const tables = {};
  for (const table of await db.introspection.getTables()) {
    if (earlier && !earlier[table.name]) continue;
    const columns = earlier?.[table.name].columns ?? table.columns.map(({ name }) => name);
    const rows = await db.selectFrom(table.name).select(columns).execute();
    tables[table.name] = { columns, rows: rows.map((row) => JSON.stringify(row)).sort() };
  }
  return tables;
};
