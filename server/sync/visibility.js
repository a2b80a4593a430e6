import { sql } from 'kysely';
import { isActive, isHost, TABLES } from '#core';
import { whoSees } from './whoSees.js';

// `whoSees` as SQL conditions on a table named `r`.

export const IS_UNFINISHED = sql`"state" <> 'approved' and "cancelledAt" is null`;

export const viewOf = (member) => {
  if (isHost(member)) return 'host';
  return isActive(member) ? 'assigned' : 'invited';
};

/**
 * Each way in which a row hangs on a held one. `isHeld(column)` tests one column, and `fromHeld` has the
 * database start from the held rows, which is quicker when they are few.
 */
export const pathsTo = (table, isHeld, { fromHeld } = {}) => {
  const { heldBy, namedBy } = whoSees(table);
  const paths = heldBy.map((column) => isHeld(sql.ref(`r.${column}`)));
  if (!namedBy) return paths;
  const [other, column] = [sql.table(namedBy[0]), sql.ref(`n.${namedBy[1]}`)];
  const held = sql`from ${other} as n where ${isHeld(sql.ref(`n.${whoSees(namedBy[0]).heldBy[0]}`))}`;
  const named = fromHeld
    ? sql`r."id" in (select ${column} ${held})`
    : sql`exists (select 1 ${held} and ${column} = r."id")`;
  return [...paths, named];
};

const condition = (table, { memberId, view }, inForce) => {
  const { everyone, own, personal, team } = whoSees(table);
  if (view === 'none') return null;
  if (everyone || (view === 'host' && !personal)) return sql`true`;
  // Nobody writes to an invitee, and to look would search a stranger's workspace.
  if (personal && view === 'invited') return null;
  if (personal || view === 'invited') return own ? sql`${sql.ref(`r.${own}`)} = ${memberId}` : null;
  const granted = (target, holder = memberId) => sql`exists (select 1 from "grants" as g
    where g."targetId" = ${target} and g."holderId" = ${holder} and ${inForce})`;
  if (team) return granted(sql`r."id"`, sql`r."workspaceId"`);
  const paths = pathsTo(table, granted);
  return paths.length > 0 ? sql`(${sql.join(paths, sql` or `)})` : null;
};

/** The properties at which a cleaner or inspector has open work. */
export const readWorkplaces = async (db, member) => {
  if (isHost(member)) return null;
  const { rows } =
    await sql`select distinct "propertyId" from "grants" join "turnovers" on "id" = "targetId"
    where "holderId" = ${member.id} and "untilSeq" is null and ${IS_UNFINISHED}`.execute(db);
  return new Set(rows.map((row) => row.propertyId));
};

/** Null for a table whose rows are never dropped. */
export const isDropped = (table) => ('dropped' in TABLES[table] ? sql`r."dropped" = 1` : null);

const unlessDropped = (table, visible) =>
  visible && isDropped(table) ? sql`(${visible} and not ${isDropped(table)})` : visible;

const bornBy = (seq, visible) => visible && sql`(r."firstSeq" <= ${seq} and ${visible})`;

// Each gives null where the viewer sees nothing of the table.

/** The rows that the viewer may see now. */
export const visibleNow = (table, viewer) => condition(table, viewer, sql`g."untilSeq" is null`);

/** The rows that the viewer has had the right to see from `viewer.seq` until now. */
export const visibleSince = (table, viewer) =>
  bornBy(
    viewer.seq,
    unlessDropped(
      table,
      condition(table, viewer, sql`g."fromSeq" <= ${viewer.seq} and g."untilSeq" is null`),
    ),
  );

/** The rows that the viewer had the right to see at `viewer.seq`. */
export const visibleAt = (table, { seq, ...viewer }) =>
  bornBy(
    seq,
    condition(table, viewer, sql`g."fromSeq" <= ${seq} and coalesce(g."untilSeq" > ${seq}, true)`),
  );
