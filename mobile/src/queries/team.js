import { ROLES } from '@rental-checklist/core';
import { getInWorkspace } from './getInWorkspace.js';

const STATES = ['active', 'invited', 'removed'];

export const listTeam = async (db, { workspaceId }) =>
  [...(await db.find('members', { where: { workspaceId } }))].sort(
    (a, b) =>
      STATES.indexOf(a.state) - STATES.indexOf(b.state) ||
      ROLES.indexOf(a.role) - ROLES.indexOf(b.role) ||
      a.displayName.localeCompare(b.displayName),
  );

export const findTeamMember = async (db, { memberId, workspaceId }) => {
  const member = await getInWorkspace(db, 'members', memberId, workspaceId);
  return member?.state === 'removed' ? null : member;
};
