import { sql } from 'kysely';

const STATEMENTS = [
  // Left empty, so that an existing token's idle time counts from the server's next start.
  `alter table "tokens" add "usedAt" text`,
  `alter table "members" add "inviteRenewedFor" text`,
  `create index "members_invited" on "members" ("email", "inviteExpiresAt", "id")
    where "state" = 'invited'`,
  `create table "knownSources" ("userId" text not null, "hash" text not null, "usedAt" text,
    constraint "knownSources_key" primary key ("userId", "hash"))`,
];

export const up = async (db) => {
  for (const text of STATEMENTS) await sql.raw(text).execute(db);
};
