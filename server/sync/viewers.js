import { sql } from 'kysely';
import { LIMITS } from '#core';

const INVITES_CONSIDERED = sql.lit(1000);

/**
 * Anyone can invite any address, so a pull carries only some invites. Workspace owners take turns,
 * and within a turn the oldest and newest go first: a flood then hides neither the invite that was
 * there before it nor the one that comes after.
 */
const shownInvites = (email) => sql`select "id", "workspaceId", "role", "state" from (
    select m.*,
      row_number() over (partition by o."userId" order by m."inviteExpiresAt" desc, m."id") as "turn",
      2 * row_number() over (order by m."inviteExpiresAt", m."id") - count(*) over () - 1 as "place"
    from (select "id", "workspaceId", "role", "state", "inviteExpiresAt" from "members"
      where "email" = ${email} and "state" = 'invited'
      order by "inviteExpiresAt" desc, "id" desc limit ${INVITES_CONSIDERED}) as m
    left join "workspaces" as w on w."id" = m."workspaceId"
    left join "members" as o on o."id" = w."ownerId") as waiting
  order by "turn", abs("place") desc, "id" limit ${sql.lit(LIMITS.invitesShown)}`;

/** The members as which a user pulls, by workspace id. */
export const readViewers = async (db, user) => {
  const { rows } = await sql`select "id", "workspaceId", "role", "state" from "members"
    where "userId" = ${user.id} and "state" = 'active'
    union all select * from (${shownInvites(user.email)}) as invites`.execute(db);
  return new Map(rows.map((member) => [member.workspaceId, member]));
};
