import { sql } from 'kysely';

const STATEMENTS = [
  // Numbers a user's refusals, so that the oldest can be dropped.
  `alter table "opResults" add "refusalNumber" bigint`,
  `update "opResults" set "refusalNumber" = numbered."number" from (
    select "userId", "opId", row_number() over (partition by "userId") as "number"
    from "opResults" where "error" is not null) as numbered
    where "opResults"."userId" = numbered."userId" and "opResults"."opId" = numbered."opId"`,
  `create index "opResults_refusals" on "opResults" ("userId", "refusalNumber")
    where "refusalNumber" is not null`,
  // The workspaces and properties whose purge has begun, and the ways to their rows.
  `create table "purges" ("table" text not null, "id" text not null, "workspaceId" text,
    constraint "purges_key" primary key ("table", "id"))`,
  `create index "opResults_workspaceId" on "opResults" ("workspaceId")`,
  `create index "grants_workspaceId" on "grants" ("workspaceId")`,
  `create index "seals_workspaceId" on "seals" ("workspaceId")`,
  `create index "sealedPhotos_workspaceId" on "sealedPhotos" ("workspaceId")`,
  `create index "issues_propertyId" on "issues" ("propertyId")`,
  `create index "photos_itemId" on "photos" ("itemId") where "itemId" is not null`,
];

export const up = async (db) => {
  for (const text of STATEMENTS) await sql.raw(text).execute(db);
};
