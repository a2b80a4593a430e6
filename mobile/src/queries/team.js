import { ROLES, TURNOVER_STATES } from '@rental-checklist/core';
import { readDepartures } from '../sync/departures.js';
import { getInWorkspace } from './getInWorkspace.js';

const STATES = ['active', 'invited', 'declined', 'removed'];

export const hasInviteExpired = ({ inviteExpiresAt }) => Date.parse(inviteExpiresAt) < Date.now();

// A removed row with no user is what is left of an invite, or of a deleted account.
const shownStateOf = (member, team) => {
  if (member.state !== 'removed' || member.userId) return member.state;
  const isLater = (other) =>
    other.email === member.email &&
    (other.state !== 'removed' || other.inviteExpiresAt > member.inviteExpiresAt);
  return member.email && !hasInviteExpired(member) && !team.some(isLater) && 'declined';
};

/** Adds `shownState`, and leaves out the rows that have none. */
export const listTeam = async (db, { workspaceId }) =>
  (await db.find('members', { where: { workspaceId } }))
    .map((member, _, team) => ({ ...member, shownState: shownStateOf(member, team) }))
    .filter(({ shownState }) => shownState)
    .sort(
      (a, b) =>
        STATES.indexOf(a.shownState) - STATES.indexOf(b.shownState) ||
        ROLES.indexOf(a.role) - ROLES.indexOf(b.role) ||
        a.displayName.localeCompare(b.displayName),
    );

export const findTeamMember = async (db, { memberId, workspaceId }) => {
  const member = await getInWorkspace(db, 'members', memberId, workspaceId);
  return member?.state === 'removed' ? null : member;
};

export const listOpenTurnovers = (db, workspaceId) => {
  const state = TURNOVER_STATES.filter((each) => each !== 'approved');
  return db.find('turnovers', { where: { workspaceId, state, cancelledAt: null } });
};

export const listDepartures = (db) => db.direct(['meta'], readDepartures);
