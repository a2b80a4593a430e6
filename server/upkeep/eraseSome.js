import { sql } from 'kysely';
import { TABLE_NAMES } from '#core';
import { oneOf, someOf } from '../db/dialect.js';
import { insertMany } from '../db/rows.js';

// The slices of a purge. Each resolves to whether more is left.

const ROWS_AT_ONCE = 250;
// A seal holds its whole manifest.
const SEALS_AT_ONCE = 5;

// Files go after the commit, from a list in the database, so that a crash in between loses neither.
const doomFiles = (trx, storagePaths) =>
  insertMany(
    trx,
    'doomedFiles',
    storagePaths.map((storagePath) => ({ storagePath })),
  );

/** Resolves to whether it found any. */
const eraseRows = async (trx, table, condition) => {
  const deletion = sql`delete from ${sql.table(table)} where ${condition}`;
  if (table !== 'photos') return (await deletion.execute(trx)).numAffectedRows > 0;
  const { rows } = await sql`${deletion} returning "storagePath", "copiedFromId"`.execute(trx);
  // A copy shares the file of a sealed photo.
  const originals = rows.filter((photo) => photo.storagePath && !photo.copiedFromId);
  await doomFiles(
    trx,
    originals.map((photo) => photo.storagePath),
  );
  return rows.length > 0;
};

const NOT_SEALED = {
  turnovers: sql`"state" <> 'approved'`,
  photos: sql`not exists (select 1 from "sealedPhotos" where "photoId" = "photos"."id")`,
};

const unlessSealed = (table, condition) => sql`${condition} and ${NOT_SEALED[table] ?? sql`true`}`;

const TARGETED = { notifications: 'targetId', grants: 'targetId' };

// A row goes together with all that hangs on it, so no op between two slices finds half of one.
const PARTS_OF_PROPERTY = [
  ['issues', 25, { ...TARGETED, photos: 'issueId' }],
  [
    'turnovers',
    1,
    { ...TARGETED, events: 'turnoverId', photos: 'turnoverId', turnoverItems: 'turnoverId' },
  ],
  ['items', 25, { photos: 'itemId' }],
  ['rooms', ROWS_AT_ONCE, {}],
  ['links', ROWS_AT_ONCE, {}],
];

export const eraseSomeOfProperty = async (trx, id) => {
  const ofProperty = sql`"propertyId" = ${id}`;
  for (const [table, atOnce, dependants] of PARTS_OF_PROPERTY) {
    const { rows } = await sql`select "id" from ${sql.table(table)}
      where ${unlessSealed(table, ofProperty)} limit ${sql.lit(atOnce)}`.execute(trx);
    if (rows.length === 0) continue;
    const ids = rows.map((row) => row.id);
    for (const [name, column] of Object.entries({ ...dependants, [table]: 'id' })) {
      await eraseRows(trx, name, unlessSealed(name, oneOf(trx, column, ids)));
    }
    return true;
  }
  // Kept only as the heading for its approved turnovers.
  const isBare = sql`not exists (select 1 from "turnovers" where ${ofProperty})`;
  await eraseRows(trx, 'properties', sql`"id" = ${id} and ${isBare}`);
  return false;
};

// The workspace's own row goes last: the triggers read from it that the grace has run out.
const ERASED_TABLES = ['opResults', 'grants', 'seals', 'sealedPhotos', ...TABLE_NAMES.toReversed()];

export const eraseSomeOfWorkspace = async (trx, id) => {
  for (const table of ERASED_TABLES) {
    const atOnce = table === 'seals' ? SEALS_AT_ONCE : ROWS_AT_ONCE;
    const found = await eraseRows(
      trx,
      table,
      someOf(trx, table, sql`"workspaceId" = ${id}`, atOnce),
    );
    if (found && table !== 'workspaces') return true;
  }
  // Its properties' ids are free again, so their own purges must end here.
  await eraseRows(trx, 'purges', sql`"workspaceId" = ${id}`);
  await doomFiles(trx, [id]);
  return false;
};
