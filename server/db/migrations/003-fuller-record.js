import { sql } from 'kysely';
import { changed, sealed, spellingsOf } from './002-immutability.js';

const COLUMNS = {
  turnovers: { sealFormat: 'bigint' },
  photos: { purpose: 'text' },
};

const FILL_IN = [
  `update "turnovers" set "sealFormat" = 1 where "sealedAt" is not null`,
  `update "photos" set "purpose" = case when "turnoverItemId" is not null then 'result'
    when "itemId" is not null then 'reference' else 'issue' end`,
];

/** For each table, the updates of its new columns that are refused. */
const REFUSED = {
  turnovers: `${changed('sealFormat')} and ${sealed('old."id"')}`,
  photos: changed('purpose'),
};

export const up = async (db) => {
  const additions = Object.entries(COLUMNS).flatMap(([table, columns]) =>
    Object.entries(columns).map(([name, type]) => `alter table "${table}" add "${name}" ${type}`),
  );
  const guards = Object.entries(REFUSED).flatMap(([table, refused]) =>
    spellingsOf(db).guard(`${table}_update_003`, table, 'update', refused),
  );
  for (const text of [...additions, ...FILL_IN, ...guards]) await sql.raw(text).execute(db);
};
