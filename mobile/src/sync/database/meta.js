const DEFAULTS = {
  deviceId: null,
  cursor: null,
  historyLoaded: false,
  // Device clock minus server clock at the last pull.
  clockErrorMs: null,
  // Raised by each restore, so that a reply from before it is not believed.
  restores: 0,
  // The fields of each op that the server knew at the last pull.
  serverOps: null,
  // The workspaces that the user has lost, until they have read why.
  departures: [],
};

export const readMeta = async (sql) => {
  const rows = await sql.all('SELECT key, value FROM meta');
  const stored = rows.map(({ key, value }) => [key, JSON.parse(value)]);
  return { ...DEFAULTS, ...Object.fromEntries(stored) };
};

export const writeMeta = (sql, values) =>
  sql.run(
    `INSERT INTO meta SELECT value->>0, value->1 FROM json_each(?) WHERE true
     ON CONFLICT (key) DO UPDATE SET value = excluded.value WHERE value != excluded.value`,
    Object.entries(values),
  );
