import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import { CURRENT_SEAL_FORMAT } from '#core';
import { MIGRATIONS } from './migrations/index.js';

const FROM_NEWER_RELEASE =
  'A newer release of rental-checklist wrote this data. Install that release or a later one. Nothing was changed.';

// A release may add a seal format and no migration. Its seals would show as broken here.
const findNewerSeal = (db) =>
  db
    .selectFrom('turnovers')
    .select('id')
    .where('sealFormat', '>', CURRENT_SEAL_FORMAT)
    .limit(1)
    .executeTakeFirst();

/** The name of the last migration that has run, if any. Refuses what a newer release wrote. */
export const readVersion = async (db) => {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const has = (table, column) =>
    tables.some(({ name, columns }) => name === table && columns.some((c) => c.name === column));
  if (!has(DEFAULT_MIGRATION_TABLE, 'name')) return undefined;
  const run = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').orderBy('name').execute();
  const isNewer =
    run.some(({ name }) => !MIGRATIONS[name]) ||
    (has('turnovers', 'sealFormat') && (await findNewerSeal(db)));
  if (isNewer) throw new Error(FROM_NEWER_RELEASE);
  return run.at(-1)?.name;
};

/** Runs the missing migrations in one transaction: all of them, or those up to `version`. */
export const migrate = async (db, version) => {
  await readVersion(db);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await (version ? migrator.migrateTo(version) : migrator.migrateToLatest());
  if (error) throw error;
};
