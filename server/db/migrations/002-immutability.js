import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

export const sealed = (turnoverId) =>
  `exists (select 1 from "seals" where "turnoverId" = ${turnoverId})`;
const namedBySeal = (id) => `exists (select 1 from "sealedPhotos" where "photoId" = ${id})`;

export const changed = (columns) =>
  `(${columns
    .split(/\s+/)
    .map((column) => `new."${column}" is distinct from old."${column}"`)
    .join(' or ')})`;

const OF_PURGED_PROPERTY = `exists (
  select 1 from "turnovers" join "properties" on "properties"."id" = "turnovers"."propertyId"
  where "turnovers"."id" = old."turnoverId" and "properties"."purgedAt" is not null)`;

const TURNOVER_FACTS = `id workspaceId propertyId propertyNameSnapshot timezoneSnapshot cleanerId
  inspectorId dueAt state round createdAt startedAt submittedAt reviewedAt reviewerId cancelledAt
  sealedAt missingAtSeal eventCount`;

const ITEM_FACTS = `id workspaceId turnoverId itemId roomIdSnapshot roomNameSnapshot titleSnapshot
  instructionSnapshot referencePhotoIdSnapshot photoRequired sortOrder status naReason photoId
  reviewNote reviewerId redoRound`;

const CAPTURE_FACTS = `id workspaceId propertyId turnoverId turnoverItemId itemId issueId round
  takenBy sha256 width height capturedAt recordedAt clockErrorAtCaptureMs clockErrorAtSendMs reused
  afterSeal`;

// SQLite's REPLACE fires no delete trigger on a default connection, so inserts check for it.
const replaces = (table, condition = 'true') =>
  `exists (select 1 from "${table}" as held where held."id" = new."id" and ${condition})`;

/** For each table and statement, the condition under which it is refused. */
const REFUSED = {
  turnovers: {
    insert: sealed('new."id"'),
    update: `${changed(TURNOVER_FACTS)} and (${sealed('old."id"')} or ${sealed('new."id"')})`,
    delete: sealed('old."id"'),
  },
  turnoverItems: {
    insert: `${sealed('new."turnoverId"')}
      or ${replaces('turnoverItems', sealed('held."turnoverId"'))}`,
    update: `${changed('id')} or (${changed(ITEM_FACTS)}
      and (${sealed('old."turnoverId"')} or ${sealed('new."turnoverId"')}))`,
    delete: sealed('old."turnoverId"'),
  },
  events: {
    insert: `${sealed('new."turnoverId"')} or ${replaces('events')}`,
    update: 'true',
    delete: `${sealed('old."turnoverId"')} or not ${OF_PURGED_PROPERTY}`,
  },
  photos: {
    insert: `${replaces('photos')} or (${sealed('new."turnoverId"')} and not (
      new."afterSeal" is not distinct from 1
      and new."issueId" is not null and new."turnoverItemId" is null))`,
    // Late bytes arrive once. A reference photo outlives its seals, so it may still be reported lost.
    update: `${changed(CAPTURE_FACTS)}
      or (${changed('uploadedAt storagePath resentAfterRestore')}
        and (old."uploadedAt" is not null or new."uploadedAt" is null))
      or (${changed('lostAt')} and ${namedBySeal('old."id"')} and (old."itemId" is null
        or old."lostAt" is not null or old."uploadedAt" is not null))`,
    delete: namedBySeal('old."id"'),
  },
  seals: { insert: sealed('new."turnoverId"'), update: 'true', delete: 'true' },
  sealedPhotos: {
    insert: `exists (select 1 from "seals" where "turnoverId" = new."turnoverId"
      and "manifest" not like '%' || new."photoId" || '%')`,
    update: 'true',
    delete: 'true',
  },
};

const MESSAGE = "'evidence is immutable'";

const SQLITE = {
  graceRanOut: `julianday("erasingAt") - julianday("deletedAt") >= 30`,
  setUp: [],
  guard: (name, table, statement, condition) => [
    `create trigger "${name}" before ${statement} on "${table}" when ${condition}
     begin select raise(abort, ${MESSAGE}); end`,
  ],
};

const POSTGRES = {
  graceRanOut: `"erasingAt"::timestamptz - "deletedAt"::timestamptz >= interval '720 hours'`,
  setUp: [
    `create function refuse_truncate() returns trigger language plpgsql as $$
     begin raise exception ${MESSAGE}; end $$`,
    ...Object.keys(REFUSED).map(
      (table) => `create trigger "${table}_truncate" before truncate on "${table}"
        execute function refuse_truncate()`,
    ),
  ],
  guard: (name, table, statement, condition) => [
    `create function "${name}"() returns trigger language plpgsql as $$
     begin
       if ${condition} then raise exception ${MESSAGE}; end if;
       return ${statement === 'delete' ? 'old' : 'new'};
     end $$`,
    `create trigger "${name}" before ${statement} on "${table}"
     for each row execute function "${name}"()`,
  ],
};

export const spellingsOf = (db) => (isPostgres(db) ? POSTGRES : SQLITE);

export const up = async (db) => {
  const { graceRanOut, setUp, guard } = spellingsOf(db);
  const erasing = `exists (
    select 1 from "workspaces" where "workspaces"."id" = old."workspaceId" and ${graceRanOut})`;
  const guards = Object.entries(REFUSED).flatMap(([table, statements]) =>
    Object.entries(statements).flatMap(([statement, refused]) => {
      const condition = statement === 'delete' ? `(${refused}) and not ${erasing}` : refused;
      return guard(`${table}_${statement}`, table, statement, condition);
    }),
  );
  for (const text of [...setUp, ...guards]) await sql.raw(text).execute(db);
};
