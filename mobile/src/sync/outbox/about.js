// From the narrowest to the widest, since each row gives the ids of those that hold it.
const LEVELS = {
  issues: ['issueId', (row) => ({ issue: row.title, property: row.propertyNameSnapshot })],
  turnoverItems: [
    'turnoverItemId',
    (row) => ({ item: row.titleSnapshot, room: row.roomNameSnapshot }),
  ],
  turnovers: [
    'turnoverId',
    ({ dueAt, ...row }) => ({
      property: row.propertyNameSnapshot,
      dueAt,
      timezone: row.timezoneSnapshot,
    }),
  ],
  items: ['itemId', (row) => ({ item: row.title })],
  rooms: ['roomId', (row) => ({ room: row.name })],
  properties: ['propertyId', (row) => ({ property: row.name })],
};

/** The ids that a row of `table` holds, its own among them. */
export const idsIn = (table, row) => (LEVELS[table] ? { [LEVELS[table][0]]: row.id } : row);

/**
 * The ids and names of what some work is about. They are stored with it, so that "Not sent" can name
 * it after the rows have left the device. `get(table, id)` reads a row, and `known` is an earlier answer.
 */
export const readAbout = async (get, ids, known) => {
  let about = { ...known };
  for (const [key] of Object.values(LEVELS)) about[key] ??= ids[key] ?? undefined;
  for (const [table, [key, namesOf]] of Object.entries(LEVELS)) {
    const row =
      about[key] && !(table === 'properties' && about.property) && (await get(table, about[key]));
    if (!row) continue;
    for (const wider of ['turnoverItemId', 'turnoverId', 'roomId', 'propertyId'])
      about[wider] ??= row[wider] ?? undefined;
    about = { ...namesOf(row), ...about };
  }
  return about;
};
