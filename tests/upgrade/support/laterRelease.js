// Opens the database of DATA_DIR and DATABASE_URL as a later release with one more migration would.
// It prints how many statements the migrations ran, or kills itself after as many as its argument.
import { sql } from 'kysely';
import { isPostgres } from '../../../server/db/dialect.js';
import { MIGRATIONS } from '../../../server/db/migrations/index.js';
import { openDatabase } from '../../../server/db/open.js';
import { readSettings } from '../../../server/settings.js';

MIGRATIONS['999-later'] = {
  async up(db) {
    // With no room in memory, SQLite writes to disk before the commit, as it does for large data.
    if (!isPostgres(db)) await sql`pragma cache_size = 1`.execute(db);
    await sql`create table "later" as select * from "events"`.execute(db);
    await sql`alter table "rooms" add column "later" text`.execute(db);
    await sql`update "rooms" set "later" = "name"`.execute(db);
  },
};

let statements = 0;
const counter = {
  transformQuery: ({ node }) => node,
  transformResult({ result }) {
    statements += 1;
    if (statements === Number(process.argv[2])) process.kill(process.pid, 'SIGKILL');
    return result;
  },
};
for (const [name, { up }] of Object.entries(MIGRATIONS)) {
  MIGRATIONS[name] = { up: (db) => up(db.withPlugin(counter)) };
}

await (await openDatabase(readSettings(process.env))).destroy();
console.log(String(statements));
