const rowTable = (table, ...indexes) =>
  [
    `CREATE TABLE ${table} (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);`,
    ...indexes.map(
      (fields) =>
        `CREATE INDEX ${[table, ...fields].join('_')} ON ${table}
         (${fields.map((field) => `data->>'${field}'`).join(', ')});`,
    ),
  ].join('\n');

/** Each step runs once, in one transaction with its version. Add steps; never edit one. */
export const MIGRATIONS = [
  `
  ${rowTable('workspaces')}
  ${rowTable('members', ['workspaceId'])}
  ${rowTable('properties', ['workspaceId'])}
  ${rowTable('rooms', ['propertyId'])}
  ${rowTable('items', ['propertyId'], ['roomId'])}
  ${rowTable('turnovers', ['propertyId', 'dueAt'], ['workspaceId', 'state', 'dueAt'])}
  ${rowTable('turnoverItems', ['turnoverId'])}
  ${rowTable('photos', ['turnoverId'])}
  CREATE INDEX photos_issueId ON photos (data->>'issueId') WHERE data->>'issueId' IS NOT NULL;
  ${rowTable('issues', ['workspaceId', 'status', 'priority', 'createdAt'], ['propertyId', 'status', 'priority', 'createdAt'], ['turnoverId'])}
  ${rowTable('events', ['turnoverId'])}
  ${rowTable('notifications', ['memberId', 'createdAt'])}

  CREATE TABLE meta (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  -- The server's version of each row that unsent ops have changed; NULL if it has none.
  CREATE TABLE shadows (
    tableName TEXT NOT NULL, id TEXT NOT NULL, data TEXT, PRIMARY KEY (tableName, id)
  );

  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    op TEXT NOT NULL,
    workspaceId TEXT NOT NULL,
    at TEXT NOT NULL,
    payload TEXT NOT NULL,
    turnoverId TEXT,
    photoId TEXT,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    resent INTEGER NOT NULL DEFAULT 0,
    parked INTEGER NOT NULL DEFAULT 0,
    ackedAt TEXT
  );
  CREATE INDEX outbox_state ON outbox (state);
  CREATE INDEX outbox_photoId ON outbox (photoId) WHERE photoId IS NOT NULL;

  -- Photos taken on this device.
  CREATE TABLE uploads (
    photoId TEXT PRIMARY KEY NOT NULL,
    fileName TEXT NOT NULL,
    bytes INTEGER,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    resent INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX uploads_state ON uploads (state);

  -- Files that the server also holds. Only these are ever evicted.
  CREATE TABLE cache (
    fileName TEXT PRIMARY KEY NOT NULL, photoId TEXT NOT NULL, bytes INTEGER NOT NULL
  );

  -- Notifications that have reached this device once, so that a resync does not repeat them.
  CREATE TABLE announced (id TEXT PRIMARY KEY NOT NULL);
  `,
  `ALTER TABLE outbox ADD COLUMN about TEXT NOT NULL DEFAULT '{"creates":true}'`,
];

export const migrate = async (db, migrations = MIGRATIONS) => {
  const [{ user_version: version }] = await db.read((sql) => sql.all('PRAGMA user_version'));
  if (version > migrations.length) throw new Error('This data needs a newer version of the app.');
  for (let step = version; step < migrations.length; step += 1) {
    await db.write((sql) => sql.exec(`${migrations[step]}; PRAGMA user_version = ${step + 1};`));
  }
};
