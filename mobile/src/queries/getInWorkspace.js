/** The row, or null if it is gone or belongs to another of the user's workspaces. */
export const getInWorkspace = async (db, table, id, workspaceId) => {
  const row = id ? await db.get(table, id) : null;
  return row?.workspaceId === workspaceId ? row : null;
};
