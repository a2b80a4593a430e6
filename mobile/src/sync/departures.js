import { readMeta, writeMeta } from './database/meta.js';
import { readMemberships } from './vault.js';

const reasonIn = ({ restored, resetWorkspaces }, workspaceId) => {
  if (restored) return 'restored';
  return resetWorkspaces.includes(workspaceId) ? 'erased' : 'removed';
};

/**
 * Call before a pulled page is stored, and call the result after it. That keeps a note of each
 * membership which the page ended, since nothing else of its workspace stays to explain it.
 */
export const watchDepartures = async (sql, user, page, { departures }) => {
  const mayEndOne =
    page.restored || page.resetWorkspaces.length > 0 || page.removed.members?.length > 0;
  if (!mayEndOne && departures.length === 0) return () => {};

  const readWorkspaces = async () =>
    (await readMemberships(sql, user)).memberships.map(({ workspace }) => workspace);
  const before = await readWorkspaces();
  return async () => {
    const keptIds = (await readWorkspaces()).map(({ id }) => id);
    const notes = [
      ...departures,
      ...before.map(({ id, name }) => ({ id, name, reason: reasonIn(page, id) })),
    ];
    // A later page of the same pull may bring the workspace back.
    const certain = (note) => ({ ...note, isCertain: note.isCertain || !page.more });
    await writeMeta(sql, {
      departures: notes.filter(({ id }) => !keptIds.includes(id)).map(certain),
    });
  };
};

/** The `{id, name, reason}` of each workspace that the user has lost. */
export const readDepartures = async (sql) =>
  (await readMeta(sql)).departures.filter(({ isCertain }) => isCertain);

export const forgetDeparture = async (sql, workspaceId) => {
  const { departures } = await readMeta(sql);
  await writeMeta(sql, { departures: departures.filter(({ id }) => id !== workspaceId) });
};
