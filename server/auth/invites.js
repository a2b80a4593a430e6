import { sql } from 'kysely';
import { storeChanges } from '../sync/storeChanges.js';
import { inviteLimit } from './attempts.js';
import { settleGuess } from './guesses.js';
import { lockMembers, memberChange } from './membership.js';
import { newInviteCode } from './secrets.js';

/** The user's invite that has this code. It need not be among those that their pull shows. */
export const findInvite = (app, { user, body: { code } }) =>
  settleGuess(
    app,
    { limits: [inviteLimit(user.id)], refusal: 'invite_code_wrong' },
    async (trx) => {
      const { rows } = await sql`select m."id", m."workspaceId", "role", "name"
      from "members" as m join "workspaces" as w on w."id" = m."workspaceId"
      where "email" = ${user.email} and "state" = 'invited' and "inviteCode" = ${code}`.execute(
        trx,
      );
      return rows.map(({ name, ...member }) => ({ member, workspace: { name } }))[0];
    },
  );

/** Gives new codes to the pending invites that meet `condition`. They expire as before. */
export const renewInviteCodes = async (trx, wake, condition, inviteRenewedFor) => {
  const invites = await lockMembers(trx, sql`"state" = 'invited' and ${condition}`);
  const changes = invites.map((invite) =>
    memberChange(invite, { inviteCode: newInviteCode(), inviteRenewedFor }),
  );
  await storeChanges(trx, changes, wake);
};
