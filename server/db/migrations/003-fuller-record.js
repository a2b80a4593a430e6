import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';
import { changed, sealed, spellingsOf } from './002-immutability.js';

const [TEXT, NUMBER, FLAG, LIST] = ['text', 'bigint', 'bigint default 0', `text default '[]'`];

const COLUMNS = {
  properties: { address: TEXT },
  items: { photoOnArrival: FLAG },
  turnovers: {
    addressSnapshot: TEXT,
    formerCleanerIds: LIST,
    formerInspectorIds: LIST,
    withdrawnAt: TEXT,
    checklistChanged: FLAG,
    sealFormat: NUMBER,
    sealBrokenAt: TEXT,
    damagedAtSeal: LIST,
    issuesAtSeal: LIST,
  },
  turnoverItems: { photoOnArrival: FLAG, note: TEXT, addedAt: TEXT, dropped: FLAG },
  photos: {
    purpose: TEXT,
    fileWidth: NUMBER,
    fileHeight: NUMBER,
    undecodable: FLAG,
    fromGallery: FLAG,
    copiedFromId: TEXT,
    damagedAt: TEXT,
  },
  events: { dueAt: TEXT, earlierDueAt: TEXT, setAside: FLAG },
  notifications: { dueAt: TEXT, timezone: TEXT },
};

const INDEXES = [
  `create index "notifications_targetId" on "notifications" ("targetId")`,
  `create index "turnovers_checklistChanged" on "turnovers" ("workspaceId") where "checklistChanged" = 1`,
];

const EARLIER_CLEANERS = `from "events" where "turnoverId" = "turnovers"."id"
  and "memberId" <> "turnovers"."cleanerId"`;

const fillIn = (listOf) => [
  `update "turnovers" set "formerCleanerIds" = (
    select cast(${listOf}(distinct "memberId") as text) ${EARLIER_CLEANERS})
    where exists (select 1 ${EARLIER_CLEANERS})`,
  `update "turnovers" set "sealFormat" = 1 where "sealedAt" is not null`,
  // Work that has not begun follows its property's timezone.
  `update "turnovers" set "timezoneSnapshot" = (
    select "timezone" from "properties" where "id" = "turnovers"."propertyId")
    where "state" = 'scheduled'`,
  `update "photos" set "purpose" = case when "turnoverItemId" is not null then 'result'
    when "itemId" is not null then 'reference' else 'issue' end`,
];

/** For each table, the updates of its new columns that are refused. */
const REFUSED = {
  turnovers: `${changed(`sealFormat addressSnapshot formerCleanerIds formerInspectorIds
    checklistChanged withdrawnAt damagedAtSeal issuesAtSeal`)} and ${sealed('old."id"')}`,
  turnoverItems: `${changed('photoOnArrival note addedAt dropped')} and ${sealed('old."turnoverId"')}`,
  photos: `${changed('purpose fromGallery copiedFromId')}
    or (${changed('fileWidth fileHeight undecodable')} and old."uploadedAt" is not null)`,
};

export const up = async (db) => {
  const additions = Object.entries(COLUMNS).flatMap(([table, columns]) =>
    Object.entries(columns).map(([name, type]) => `alter table "${table}" add "${name}" ${type}`),
  );
  const guards = Object.entries(REFUSED).flatMap(([table, refused]) =>
    spellingsOf(db).guard(`${table}_update_003`, table, 'update', refused),
  );
  const values = fillIn(isPostgres(db) ? 'json_agg' : 'json_group_array');
  for (const text of [...additions, ...INDEXES, ...values, ...guards])
    await sql.raw(text).execute(db);
};
