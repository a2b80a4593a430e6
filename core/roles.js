const HOST_RIGHTS = ['manage', 'clean', 'review'];

/** `manage` covers properties, checklists, turnovers, the team and seeing everything. */
const RIGHTS = {
  owner: ['own', ...HOST_RIGHTS],
  cohost: HOST_RIGHTS,
  cleaner: ['clean'],
  inspector: ['review'],
};

export const ROLES = Object.keys(RIGHTS);

export const isActive = (member) => member?.state === 'active';
export const can = (member, right) => isActive(member) && RIGHTS[member.role].includes(right);
export const isHost = (member) => can(member, 'manage');

/** A turnover is nobody's while its property is deleted. */
export const assigneesOf = ({ cleanerId, inspectorId, withdrawnAt }) =>
  withdrawnAt ? [] : [cleanerId, inspectorId].filter(Boolean);

export const isAssigned = (member, turnover) =>
  isActive(member) && assigneesOf(turnover).includes(member.id);

export const everCleanerIds = (turnover) => [turnover.cleanerId, ...turnover.formerCleanerIds];

/** They may have worked on it offline, not knowing that it was taken from them. */
export const wasEverAssigned = ({ id }, turnover) =>
  [...everCleanerIds(turnover), turnover.inspectorId, ...turnover.formerInspectorIds].includes(id);

export const canSeeTurnover = (member, turnover) => isHost(member) || isAssigned(member, turnover);

// Assignment alone counts, so a change of role never strands work done offline.
export const canRun = (member, turnover) => isActive(member) && turnover.cleanerId === member.id;

export const canReview = (member, turnover) =>
  isHost(member) || (can(member, 'review') && turnover.inspectorId === member.id);

const holdsIssue = (member, issue) =>
  isHost(member) || (isActive(member) && [issue.createdBy, issue.assigneeId].includes(member.id));

/** `turnover` is the issue's own, if it has one. */
export const canSeeIssue = (member, issue, turnover) =>
  holdsIssue(member, issue) || Boolean(turnover && isAssigned(member, turnover));

export const canEditIssue = (member, issue, turnover) =>
  holdsIssue(member, issue) || Boolean(turnover && canReview(member, turnover));
