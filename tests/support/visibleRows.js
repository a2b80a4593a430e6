// Who sees what, said again in plain JavaScript, for tests to compare the server's answers with.
import { canSeeIssue, isActive, isAssigned, isHost, isOpenWork, TABLE_NAMES } from '#core';

/** A row as `viewer`, a member of its workspace, receives it. */
const presentRow = (table, row, viewer, all) => {
  const { fieldClocks, ...shown } = row;
  if (table === 'workspaces') {
    return isActive(viewer) ? shown : { ...shown, ownerId: null, createdAt: null };
  }
  if (table === 'properties' && !isHost(viewer)) {
    const here = all.turnovers.filter(({ propertyId }) => propertyId === row.id);
    const hasWork = here.some((turnover) => isOpenWork(turnover) && isAssigned(viewer, turnover));
    return hasWork ? shown : { ...shown, addressNote: null };
  }
  if (table !== 'members') return shown;
  const own = row.id === viewer.id;
  return {
    ...shown,
    ...(!own && { pushToken: null }),
    ...(!isHost(viewer) && { inviteCode: null }),
    ...(!isHost(viewer) && !own && { email: null, userId: null }),
  };
};

const idsOf = (rows, field = 'id') => new Set(rows.map((row) => row[field]));

const assignedRows = (viewer, all) => {
  const turnovers = all.turnovers.filter((turnover) => isAssigned(viewer, turnover));
  const turnoverById = new Map(turnovers.map((turnover) => [turnover.id, turnover]));
  const ofTurnovers = (row) => turnoverById.has(row.turnoverId);
  const turnoverItems = all.turnoverItems.filter(ofTurnovers);
  const issues = all.issues.filter((issue) =>
    canSeeIssue(viewer, issue, turnoverById.get(issue.turnoverId)),
  );
  const propertyIds = idsOf(turnovers, 'propertyId');
  const referenceIds = idsOf(turnoverItems, 'referencePhotoIdSnapshot');
  const issueIds = idsOf(issues);
  return {
    workspaces: all.workspaces,
    members: all.members.filter((member) => member.state !== 'invited'),
    properties: all.properties.filter((property) => propertyIds.has(property.id)),
    turnovers,
    turnoverItems,
    photos: all.photos.filter(
      (photo) => ofTurnovers(photo) || referenceIds.has(photo.id) || issueIds.has(photo.issueId),
    ),
    issues,
    events: all.events.filter(ofTurnovers),
  };
};

const allowedRows = (viewer, all) => {
  if (viewer.state === 'invited') return { workspaces: all.workspaces, members: [viewer] };
  if (!isActive(viewer)) return {};
  return {
    ...(isHost(viewer) ? all : assignedRows(viewer, all)),
    notifications: all.notifications.filter(({ memberId }) => memberId === viewer.id),
  };
};

/**
 * Who sees what: given every row of a workspace by table, the ones that `viewer` may hold.
 * The server's pulls must add up to exactly this.
 */
export const visibleRows = (viewer, all) => {
  const allowed = allowedRows(viewer, all);
  return Object.fromEntries(
    TABLE_NAMES.map((table) => [
      table,
      (allowed[table] ?? [])
        .filter((row) => !row.dropped)
        .map((row) => presentRow(table, row, viewer, all)),
    ]),
  );
};
