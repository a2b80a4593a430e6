import { TURNOVER_STATES } from '@rental-checklist/core';
import { IN_LIST } from '../database/connection.js';
import { HELD_FILES } from './heldFiles.js';

export const REFERENCE_TABLES = ['members', 'turnovers', 'turnoverItems', 'photos', 'cache'];

const OPEN_STATES = TURNOVER_STATES.filter((state) => state !== 'approved');

const HELD = `EXISTS (SELECT 1 FROM ${HELD_FILES}
  WHERE photoId = referenceId AND (own OR fileName = referenceId || '.jpg'))`;

/** The reference photos of these turnovers, as `{id, held, uploaded, lost}`. */
const readReferences = (sql, turnoverIds) =>
  sql.all(
    `SELECT referenceId AS id, ${HELD} AS held,
       photos.data->>'uploadedAt' IS NOT NULL AS uploaded,
       photos.data->>'lostAt' IS NOT NULL AS lost
     FROM (SELECT DISTINCT data->>'referencePhotoIdSnapshot' AS referenceId FROM turnoverItems
           WHERE data->>'turnoverId' ${IN_LIST})
     LEFT JOIN photos ON photos.id = referenceId WHERE referenceId IS NOT NULL`,
    turnoverIds,
  );

/** The reference photos of the open turnovers that this user cleans or inspects, or some of them. */
export const readAssignedReferences = async (sql, userId, amongIds) => {
  const [among, ...params] = amongIds
    ? [`turnovers.id ${IN_LIST}`, amongIds]
    : [`turnovers.data->>'workspaceId' = members.data->>'workspaceId'`];
  const turnoverIds = await sql.column(
    `SELECT turnovers.id FROM members CROSS JOIN turnovers
     WHERE ${among} AND members.data->>'userId' = ?
       AND turnovers.data->>'state' ${IN_LIST} AND turnovers.data->>'cancelledAt' IS NULL
       AND members.id IN (turnovers.data->>'cleanerId', turnovers.data->>'inspectorId')`,
    ...params,
    userId,
    OPEN_STATES,
  );
  return turnoverIds.length > 0 ? readReferences(sql, turnoverIds) : [];
};

/** The turnovers that may lack a reference photo, so that a sync need look at no others. */
export const createUncheckedTurnovers = () => {
  // Null stands for all of them, as at launch.
  let ids = null;
  return {
    addAll() {
      ids = null;
    },

    addPulled({ records: { turnovers = [], turnoverItems = [], photos = [] }, unread }) {
      if (unread.turnoverItems || unread.photos || photos.some((photo) => photo.itemId)) ids = null;
      for (const { id } of turnovers) ids?.add(id);
      for (const { turnoverId } of turnoverItems) ids?.add(turnoverId);
    },

    take() {
      const taken = ids && [...ids];
      ids = new Set();
      return taken;
    },
  };
};

export const isReadyOffline = async (sql, turnoverId) =>
  Boolean(
    await sql.first(`SELECT 1 FROM turnoverItems WHERE data->>'turnoverId' = ?`, turnoverId),
  ) &&
  (await readReferences(sql, [turnoverId])).every(
    ({ held, uploaded, lost }) => held || (lost && !uploaded),
  );
