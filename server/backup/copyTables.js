import { sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';
import { insertMany } from '../db/rows.js';
import { STORED_TABLES } from '../db/schema.js';

const BATCH = sql.lit(500);

async function* postgresBatches(trx, table) {
  await sql`declare copied cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${BATCH} from copied`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(trx);
}

async function* sqliteBatches(trx, table) {
  for (let after = 0; ;) {
    const { rows } = await sql`select rowid as "_place", * from ${sql.table(table)}
      where rowid > ${after} order by rowid limit ${BATCH}`.execute(trx);
    if (rows.length === 0) break;
    after = rows.at(-1)._place;
    yield rows.map(({ _place, ...row }) => row);
  }
}

// Asked of the database, because an older version has other tables than today's.
const tablesOf = async (sqlite) =>
  (await sqlite.introspection.getTables())
    .map(({ name }) => name)
    .filter((name) => name !== 'meta')
    .sort((a, b) => STORED_TABLES.indexOf(a) - STORED_TABLES.indexOf(b));

/** Copies every row into an empty database of the other kind. Each side is a transaction. */
export const copyTables = async (source, target) => {
  const batchesOf = isPostgres(source) ? postgresBatches : sqliteBatches;
  for (const table of await tablesOf(isPostgres(source) ? target : source)) {
    for await (const rows of batchesOf(source, table)) await insertMany(target, table, rows);
  }
};
