import { isHost, ROLES } from '@rental-checklist/core';
import { IN_LIST } from '../database/connection.js';
import { HELD_FILES } from './heldFiles.js';

const HOST_ROLES = ROLES.filter((role) => isHost({ role, state: 'active' }));

// About 60 MB, so that a large backlog leaves most of the cache to other photos.
const TURNOVERS_AHEAD = 25;
const PREVIEWS_AHEAD = 2000;

/** The ids of the photos of the work that waits for this user's review, the earliest due first. */
export const readPhotosToReview = (sql, userId) =>
  sql.column(
    `WITH waiting AS MATERIALIZED (
       SELECT turnovers.id, turnovers.data->>'dueAt' AS dueAt FROM members CROSS JOIN turnovers
       WHERE members.data->>'userId' = ?
         AND turnovers.data->>'workspaceId' = members.data->>'workspaceId'
         AND turnovers.data->>'state' = 'submitted' AND turnovers.data->>'cancelledAt' IS NULL
         AND (members.data->>'role' ${IN_LIST} OR turnovers.data->>'inspectorId' = members.id)
       ORDER BY dueAt LIMIT ${TURNOVERS_AHEAD}),
     shown AS (
       SELECT photos.id, dueAt FROM waiting CROSS JOIN photos
       WHERE photos.data->>'turnoverId' = +waiting.id
       UNION ALL
       SELECT data->>'referencePhotoIdSnapshot', dueAt FROM waiting CROSS JOIN turnoverItems
       WHERE data->>'turnoverId' = +waiting.id)
     SELECT photos.id FROM shown CROSS JOIN photos
     WHERE photos.id = shown.id AND data->>'uploadedAt' IS NOT NULL
       AND data->>'damagedAt' IS NULL AND data->>'undecodable' IS NOT TRUE
     GROUP BY photos.id ORDER BY min(dueAt) LIMIT ${PREVIEWS_AHEAD}`,
    userId,
    HOST_ROLES,
  );

export const HELD_TABLES = ['captures', 'cache'];

/** Those of these photos of which this device has neither the file nor a preview. */
export const readNotHeld = async (sql, photoIds) => {
  if (photoIds.length === 0) return [];
  const held = new Set(
    await sql.column(`SELECT photoId FROM ${HELD_FILES} WHERE photoId ${IN_LIST}`, photoIds),
  );
  return photoIds.filter((id) => !held.has(id));
};
