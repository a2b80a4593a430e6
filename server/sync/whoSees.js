import { isActive, isHost } from '#core';

/**
 * Who sees the rows of each table. Pulls, photo downloads and wake-ups all follow from this.
 * Hosts see every row but those that are `personal`. Others see a row by one of these:
 * - `everyone`: invitees too
 * - `own`: the column that names the one member who sees it, even as an invitee
 * - `team(row)`: whether all active members do
 * - `heldBy`: columns that name a row of which they are one of the `holders(row)`
 * - `namedBy`: `[table, column]` of a row that they hold, and that names this one
 *
 * `present(row, viewer)` gives the fields that differ for a viewer.
 */
const WHO_SEES = {
  workspaces: {
    everyone: true,
    present: (_, viewer) => !isActive(viewer) && { ownerId: null, createdAt: null },
  },
  members: {
    own: 'id',
    team: (member) => member.state !== 'invited',
    present: ({ id }, viewer) => ({
      ...(id !== viewer.id && { pushToken: null }),
      ...(!isHost(viewer) && { inviteCode: null }),
      ...(!isHost(viewer) && id !== viewer.id && { email: null, userId: null }),
    }),
  },
  properties: { namedBy: ['turnovers', 'propertyId'] },
  turnovers: { heldBy: ['id'], holders: ({ cleanerId, inspectorId }) => [cleanerId, inspectorId] },
  turnoverItems: { heldBy: ['turnoverId'] },
  photos: {
    heldBy: ['turnoverId', 'issueId'],
    namedBy: ['turnoverItems', 'referencePhotoIdSnapshot'],
  },
  issues: {
    heldBy: ['turnoverId', 'id'],
    holders: ({ createdBy, assigneeId }) => [createdBy, assigneeId],
  },
  events: { heldBy: ['turnoverId'] },
  notifications: { own: 'memberId', personal: true },
};

/** A table that is not listed is for hosts alone. */
export const whoSees = (table) => ({ heldBy: [], ...WHO_SEES[table] });
