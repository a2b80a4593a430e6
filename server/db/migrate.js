import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import { MIGRATIONS } from './migrations/index.js';

const FROM_NEWER_RELEASE =
  'A newer release of rental-checklist wrote this data. Install that release or a later one. Nothing was changed.';

/** The name of the last migration that has run, if any. Refuses one that this release lacks. */
export const readVersion = async (db) => {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return undefined;
  const run = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').orderBy('name').execute();
  if (run.some(({ name }) => !MIGRATIONS[name])) throw new Error(FROM_NEWER_RELEASE);
  return run.at(-1)?.name;
};

/** Runs the missing migrations in one transaction: all of them, or those up to `version`. */
export const migrate = async (db, version) => {
  await readVersion(db);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await (version ? migrator.migrateTo(version) : migrator.migrateToLatest());
  if (error) throw error;
};
