import { sql } from 'kysely';
import { findMember } from '../auth/membership.js';
import { viewOf, visibleNow } from '../sync/visibility.js';

/** True if the user's pull would hold this photo's row. */
export const canSeePhoto = async (db, user, photo) => {
  const member = await findMember(db, user.id, photo.workspaceId);
  if (!member) return false;
  const visible = visibleNow('photos', { memberId: member.id, view: viewOf(member) });
  const query = sql`select 1 from "photos" as r where r."id" = ${photo.id} and ${visible}`;
  return (await query.execute(db)).rows.length > 0;
};
