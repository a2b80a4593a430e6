import { assigneesOf, isActive, isHost, workersOf } from '#core';

/**
 * Who sees the rows of each table. Pulls, photo downloads and wake-ups all follow from this.
 * Hosts see every row but those that are `personal`. Others see a row by one of these:
 * - `everyone`: invitees too
 * - `own`: the column that names the one member who sees it, even as an invitee
 * - `team(row)`: whether all active members do
 * - `heldBy`: columns that name a row of which they are one of the `holders(row)`
 * - `namedBy`: `[table, column]` of a row that they hold, and that names this one
 *
 * `present(row, viewer)` gives the fields that differ for a viewer, who `worksAt` some properties.
 * `resendsNamed(before, after)` says that a change alters what its holders get of the row it names.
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
  properties: {
    namedBy: ['turnovers', 'propertyId'],
    // The note may hold a door code.
    present: ({ id }, viewer) =>
      !isHost(viewer) && !viewer.worksAt.has(id) && { addressNote: null },
  },
  turnovers: {
    heldBy: ['id'],
    holders: assigneesOf,
    resendsNamed: (before, after) =>
      before && workersOf(before).some((id) => !workersOf(after).includes(id)),
  },
  turnoverItems: {
    heldBy: ['turnoverId'],
    resendsNamed: (before, after) =>
      before ? before.referencePhotoIdSnapshot !== after.referencePhotoIdSnapshot : after.addedAt,
  },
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

/** `[table, id]` of the row that a change has to be sent with, if any. */
export const rowToResend = ({ table, before, after }) => {
  if (!WHO_SEES[table]?.resendsNamed?.(before, after)) return null;
  const [named, { namedBy }] = Object.entries(WHO_SEES).find(
    ([, rule]) => rule.namedBy?.[0] === table,
  );
  return [named, after[namedBy[1]]];
};

/** A table that is not listed is for hosts alone. */
export const whoSees = (table) => ({ heldBy: [], ...WHO_SEES[table] });
