// Sorted here because SQLite would put "Flat 10" before "Flat 2", and "Étoile" after "Zoo".
const names = new Intl.Collator(undefined, { numeric: true });

/** A workspace's properties: `all` of them, the `live` ones by name, and the `deletedIds`. */
export const readProperties = async (db, workspaceId) => {
  const all = await db.find('properties', { where: { workspaceId } });
  return {
    all,
    live: all.filter(({ deletedAt }) => !deletedAt).sort((a, b) => names.compare(a.name, b.name)),
    deletedIds: all.filter(({ deletedAt }) => deletedAt).map(({ id }) => id),
  };
};
