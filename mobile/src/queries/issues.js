import { canEditIssue, ISSUE_STATUSES, PRIORITIES } from '@rental-checklist/core';
import { getCapture } from '../sync/captures/table.js';
import { readAbout } from '../sync/outbox/about.js';
import { getInWorkspace } from './getInWorkspace.js';
import { readProperties } from './propertyList.js';

export const UNRESOLVED = ISSUE_STATUSES.filter((status) => status !== 'resolved');

const STATUS_GROUPS = { unresolved: UNRESOLVED, all: ISSUE_STATUSES };

// The list runs from the most urgent unresolved issues to the resolved ones. Each stretch of it is
// read by itself, newest first, so that an index finds a page without sorting every issue.
const stretchesOf = ({ status, priority }) => {
  const statuses = STATUS_GROUPS[status] ?? [status];
  const priorities = priority ? [priority] : [...PRIORITIES].reverse();
  const unresolved = statuses.filter((one) => UNRESOLVED.includes(one));
  return [
    ...priorities.map((one) => ({ status: unresolved, priority: one })),
    { status: statuses.filter((one) => one === 'resolved'), priority: priorities },
  ].filter((stretch) => stretch.status.length > 0);
};

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** `status` is an issue's, `unresolved` or `all`. `propertyId` and `priority` may be null. */
export const issueListQuery = async (db, { workspaceId, propertyId, limit, ...filter }) => {
  const { all: properties, deletedIds } = await readProperties(db, workspaceId);
  const place = propertyId ? { propertyId } : { workspaceId, propertyId: { not: deletedIds } };

  const issues = [];
  for (const stretch of stretchesOf(filter)) {
    if (issues.length === limit) break;
    const page = { orderBy: 'createdAt desc', limit: limit - issues.length };
    issues.push(...(await db.find('issues', { where: { ...place, ...stretch }, ...page })));
  }

  const itemIds = issues.map((issue) => issue.turnoverItemId);
  const items = byId(await db.getMany('turnoverItems', itemIds));
  const members = byId(await db.find('members', { where: { workspaceId } }));
  const places = byId(properties);
  const rows = issues.map((issue) => ({
    ...issue,
    propertyName: places.get(issue.propertyId)?.name ?? issue.propertyNameSnapshot,
    assignee: members.get(issue.assigneeId),
    coverId: issue.photoIds[0] ?? items.get(issue.turnoverItemId)?.photoId,
  }));
  return { rows };
};

export const propertyChoicesQuery = async (db, { workspaceId }) =>
  (await readProperties(db, workspaceId)).live;

const aboutOfPhoto = (db, id, workspaceId) =>
  db.direct(['captures'], async (sql) => {
    const capture = id && (await getCapture(sql, id));
    return capture?.workspaceId === workspaceId ? capture.about : {};
  });

/**
 * An issue with what it is `about`, or what a new one would be about. If a new one's place has left
 * the device (`placeGone`), its unsaved photos still know it.
 */
export const issueQuery = async (db, { member, issueId, unsavedIds = [], ...place }) => {
  const { workspaceId } = member;
  const get = (table, id) => getInWorkspace(db, table, id, workspaceId);
  const issue = await get('issues', issueId);
  if (issueId && !issue) return null;

  const { propertyId, turnoverId, turnoverItemId } = issue ?? place;
  const item = await get('turnoverItems', turnoverItemId);
  const turnover = await get('turnovers', item?.turnoverId ?? turnoverId);
  const property = await get('properties', turnover?.propertyId ?? propertyId);
  const placeGone =
    !issue &&
    Boolean((turnoverItemId && !item) || (turnoverId && !turnover) || (propertyId && !property));
  const known = placeGone
    ? await aboutOfPhoto(db, unsavedIds[0], workspaceId)
    : { ...(property && { property: property.name }) };
  if (placeGone && !known.propertyId) return null;

  const about = await readAbout(get, { issueId, propertyId, turnoverId, turnoverItemId }, known);
  return {
    issue,
    item,
    turnover,
    about,
    placeGone,
    editable: !issue || canEditIssue(member, issue, turnover),
    members: await db.find('members', { where: { workspaceId } }),
    propertyChoices: about.propertyId ? [] : await propertyChoicesQuery(db, member),
  };
};
