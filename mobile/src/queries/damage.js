import {
  canBeBefore,
  describeDamage,
  describeEvidence,
  describeLoosePhotos,
  findUsualBefore,
  turnoversBefore,
} from '@rental-checklist/core';
import { getInWorkspace } from './getInWorkspace.js';
import { turnoverInFull } from './review.js';

const withoutSource = ({ source: _, ...photo }) => photo;

/** What an issue's damage report will show, with `beforeId` as its "before" if that is given. */
export const damageQuery = async (db, { issueId, beforeId, workspaceId }) => {
  const issue = await getInWorkspace(db, 'issues', issueId, workspaceId);
  const property = issue && (await db.get('properties', issue.propertyId));
  if (!property) return null;
  const turnovers = await db.find('turnovers', { where: { propertyId: property.id } });
  const chosen = await getInWorkspace(db, 'photos', beforeId, workspaceId);
  const first = chosen ?? (await findUsualBefore(db.getMany, issue, turnovers));

  const photos = [first, ...(await db.getMany('photos', issue.photoIds))].filter(Boolean);
  const sources = [describeLoosePhotos(photos.filter((photo) => !photo.turnoverId))];
  for (const turnoverId of new Set([first?.turnoverId, issue.turnoverId].filter(Boolean))) {
    const rows = await turnoverInFull(db, { turnoverId, workspaceId });
    if (rows) sources.push(describeEvidence(rows));
  }
  const damage = describeDamage(issue, first?.id, sources);
  return {
    issue,
    words: { ...damage.issue, itemNote: damage.item?.note },
    home: damage.turnover ?? { propertyName: property.name, timezone: property.timezone },
    before: damage.before && withoutSource(damage.before),
    after: damage.after.map(withoutSource),
    earlier: turnoversBefore(issue, turnovers).map(({ id, submittedAt }) => ({ id, submittedAt })),
    members: await db.find('members', { where: { workspaceId } }),
  };
};

/** The results and extra photos of one turnover that could be the issue's "before". */
export const beforeChoicesQuery = async (db, { turnoverId, issue }) => {
  const rows = await turnoverInFull(db, { turnoverId, workspaceId: issue.workspaceId });
  if (!rows) return [];
  const allowed = new Set(rows.photos.filter((row) => canBeBefore(row, issue)).map(({ id }) => id));
  return describeEvidence(rows).photos.filter(
    ({ id, role, absence }) => ['item', 'extra'].includes(role) && !absence && allowed.has(id),
  );
};

/** Whether an issue has a photo to report: one of its own, or its item as found. */
export const hasDamagePhotoQuery = async (db, { photoIds, turnoverId, turnoverItemId }) => {
  if (photoIds.length > 0 || !turnoverItemId) return photoIds.length > 0;
  const photos = await db.find('photos', { where: { turnoverId } });
  return photos.some(
    (photo) => photo.turnoverItemId === turnoverItemId && photo.purpose === 'found',
  );
};
