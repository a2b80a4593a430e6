import { sql } from 'kysely';

const STATEMENTS = [
  // Left empty: the server's next start enters the key that it finds in DATA_DIR.
  `create table "publicKeys" ("position" bigint not null, "pem" text, "endorsement" text,
    constraint "publicKeys_key" primary key ("position"))`,
  `create index "photos_damagedAt" on "photos" ("damagedAt") where "damagedAt" is not null`,
  `alter table "workspaces" add "keptUntil" text`,
  `alter table "properties" add "keptUntil" text`,
];

export const up = async (db) => {
  for (const text of STATEMENTS) await sql.raw(text).execute(db);
};
