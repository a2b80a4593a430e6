import { sql } from 'kysely';
import { isActive, isHost } from '#core';

// Core's `visibleRows` as SQL conditions on a table named `r`. A property test keeps the two equal.

export const viewOf = (member) => {
  if (isHost(member)) return 'host';
  return isActive(member) ? 'assigned' : 'invited';
};

const anyOf = (...conditions) => sql`(${sql.join(conditions, sql` or `)})`;

const assignedCondition = (table, memberId, inForce) => {
  const granted = (target, holder = sql.val(memberId)) =>
    sql`exists (select 1 from "grants" as g
      where g."targetId" = ${sql.raw(target)} and g."holderId" = ${holder} and ${inForce})`;
  const ofTurnover = granted('r."turnoverId"');
  switch (table) {
    case 'workspaces':
      return sql`true`;
    case 'members':
      return granted('r."id"', sql`r."workspaceId"`);
    case 'properties':
      return sql`exists (select 1 from "turnovers" as t
        where t."propertyId" = r."id" and ${granted('t."id"')})`;
    case 'turnovers':
      return granted('r."id"');
    case 'turnoverItems':
    case 'events':
      return ofTurnover;
    case 'issues':
      return anyOf(ofTurnover, granted('r."id"'));
    case 'photos':
      return anyOf(
        ofTurnover,
        granted('r."issueId"'),
        sql`(r."itemId" is not null and exists (select 1 from "turnoverItems" as i
          where i."referencePhotoIdSnapshot" = r."id" and ${granted('i."turnoverId"')}))`,
      );
    default:
      return null;
  }
};

const condition = (table, { memberId, view }, inForce) => {
  if (view === 'none') return null;
  if (view === 'invited') {
    return { workspaces: sql`true`, members: sql`r."id" = ${memberId}` }[table] ?? null;
  }
  if (table === 'notifications') return sql`r."memberId" = ${memberId}`;
  return view === 'host' ? sql`true` : assignedCondition(table, memberId, inForce);
};

const bornBy = (seq, visible) => visible && sql`(r."firstSeq" <= ${seq} and ${visible})`;

// Each gives null where the viewer sees nothing of the table.

/** The rows that the viewer may see now. */
export const visibleNow = (table, viewer) => condition(table, viewer, sql`g."untilSeq" is null`);

/** The rows that the viewer has had the right to see from `viewer.seq` until now. */
export const visibleSince = (table, viewer) =>
  bornBy(
    viewer.seq,
    condition(table, viewer, sql`g."fromSeq" <= ${viewer.seq} and g."untilSeq" is null`),
  );

/** The rows that the viewer had the right to see at `viewer.seq`. */
export const visibleAt = (table, { seq, ...viewer }) =>
  bornBy(
    seq,
    condition(table, viewer, sql`g."fromSeq" <= ${seq} and coalesce(g."untilSeq" > ${seq}, true)`),
  );
