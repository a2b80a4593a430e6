import { sql } from 'kysely';

const STATEMENTS = [
  `create table "links" ("id" text not null, "workspaceId" text, "propertyId" text,
    "turnoverId" text, "token" text, "createdBy" text, "createdAt" text, "expiresAt" text,
    "revokedAt" text, "revokedFor" text, "seq" bigint, "firstSeq" bigint,
    constraint "links_key" primary key ("id"))`,
  `create index "links_workspaceId_seq" on "links" ("workspaceId", "seq")`,
  `create index "links_propertyId" on "links" ("propertyId")`,
  `create index "links_turnoverId" on "links" ("turnoverId")`,
  `create index "links_createdBy" on "links" ("createdBy")`,
  `create unique index "links_token" on "links" ("token") where "token" is not null`,
];

export const up = async (db) => {
  for (const text of STATEMENTS) await sql.raw(text).execute(db);
};
