// Sorted here because SQLite would put "Flat 10" before "Flat 2", and "Étoile" after "Zoo".
const names = new Intl.Collator(undefined, { numeric: true });

export const readLiveProperties = async (db, workspaceId) => {
  const properties = await db.find('properties', { where: { workspaceId, deletedAt: null } });
  return [...properties].sort((a, b) => names.compare(a.name, b.name));
};
