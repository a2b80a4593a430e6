import * as z from 'zod';
import { ensure } from '../errors.js';
import { fields, PRIORITIES } from '../fields.js';
import { LIMITS } from '../limits.js';
import { can, canEditIssue, isActive, isHost, wasEverAssigned } from '../roles.js';
import { needProperty } from './property.js';
import { requireFields } from './scope.js';

export const mergeIssue = (scope, issue, changes) => {
  const merged = scope.merge('issues', issue, changes);
  const resolvedAt = merged.status === 'resolved' ? (merged.resolvedAt ?? scope.at) : null;
  return scope.update('issues', merged, { resolvedAt });
};

export const needIssueToEdit = async (scope, id) => {
  const issue = await scope.need('issues', id);
  const turnover = await scope.find('turnovers', issue.turnoverId);
  ensure(canEditIssue(scope.actor, issue, turnover), 'forbidden');
  return issue;
};

const worksAt = async (scope, propertyId) =>
  isHost(scope.actor) ||
  (await scope.where('turnovers', 'propertyId', propertyId)).some((turnover) =>
    wasEverAssigned(scope.actor, turnover),
  );

const raiseIssue = async (scope, payload) => {
  requireFields(payload, ['propertyId', 'title']);
  const { id, propertyId, turnoverItemId = null } = payload;
  const item = turnoverItemId && (await scope.need('turnoverItems', turnoverItemId));
  const turnoverId = item?.turnoverId ?? payload.turnoverId ?? null;
  if (turnoverId) {
    const turnover = await scope.need('turnovers', turnoverId);
    ensure(isHost(scope.actor) || wasEverAssigned(scope.actor, turnover), 'not_assigned');
    ensure(turnover.propertyId === propertyId, 'not_found');
  } else {
    ensure(await worksAt(scope, propertyId), 'forbidden');
  }
  const property = await needProperty(scope, propertyId);
  return scope.insert('issues', {
    id,
    propertyId,
    propertyNameSnapshot: property.name,
    turnoverId,
    turnoverItemId,
    createdBy: scope.actor.id,
    createdAt: scope.at,
  });
};

const ensureAssignable = async (scope, assigneeId) => {
  // Assigning shows the issue to someone new, which a cleaner may not decide.
  ensure(can(scope.actor, 'review') || assigneeId === scope.actor.id, 'forbidden');
  ensure(isActive(await scope.find('members', assigneeId)), 'invalid_assignee');
};

const mergePhotoIds = async (scope, issue, { photoIds = [], removePhotoIds = [] }) => {
  for (const photoId of photoIds) {
    ensure((await scope.find('photos', photoId))?.issueId === issue.id, 'photo_unknown');
  }
  const merged = [...new Set([...issue.photoIds, ...photoIds])].filter(
    (photoId) => !removePhotoIds.includes(photoId),
  );
  ensure(merged.length <= LIMITS.issuePhotos, 'too_many_photos');
  return merged;
};

const tellOfIssue = async (scope, before, { id, title, assigneeId, priority }) => {
  const tell = (memberId, type) =>
    memberId !== scope.actor.id && scope.notify(memberId, type, { targetId: id, subject: title });
  if (assigneeId && assigneeId !== before.assigneeId) await tell(assigneeId, 'issue_assigned');
  const rankOf = (name) => PRIORITIES.indexOf(name);
  if (rankOf(priority) <= Math.max(rankOf(before.priority), rankOf('medium'))) return;
  const team = await scope.activeMembers();
  for (const host of team.filter(isHost)) await tell(host.id, 'issue_reported');
};

export const issueOps = {
  'issue.save': {
    subject: 'issues',
    duringGrace: true,
    payload: z
      .object({
        propertyId: fields.id,
        turnoverId: fields.id.nullable(),
        turnoverItemId: fields.id.nullable(),
        title: fields.name,
        note: fields.note,
        priority: fields.priority,
        status: fields.issueStatus,
        assigneeId: fields.id.nullable(),
        // Adds to the issue's photos, so that two people's additions both survive.
        photoIds: z.array(fields.id).max(50),
        removePhotoIds: z.array(fields.id).max(50),
      })
      .partial()
      .extend({ id: fields.id }),
    async run(scope, payload) {
      const { id, title, note, priority, status, assigneeId } = payload;
      const before = (await scope.find('issues', id))
        ? await needIssueToEdit(scope, id)
        : await raiseIssue(scope, payload);
      if (assigneeId && assigneeId !== before.assigneeId) await ensureAssignable(scope, assigneeId);

      const photoIds = await mergePhotoIds(scope, before, payload);
      const changes = { title, note, priority, status, assigneeId };
      const after = mergeIssue(scope, { ...before, photoIds }, changes);
      await tellOfIssue(scope, before, after);
    },
  },
};
