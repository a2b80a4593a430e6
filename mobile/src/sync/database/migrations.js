const rowIndex = (table, fields) =>
  `CREATE INDEX ${[table, ...fields].join('_')} ON ${table}
         (${fields.map((field) => `data->>'${field}'`).join(', ')});`;

const rowTable = (table, ...indexes) =>
  [
    `CREATE TABLE ${table} (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);`,
    ...indexes.map((fields) => rowIndex(table, fields)),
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
  `
  ALTER TABLE outbox ADD COLUMN about TEXT NOT NULL DEFAULT '{"creates":true}';

  CREATE TABLE captures (
    id TEXT PRIMARY KEY NOT NULL,
    workspaceId TEXT NOT NULL,
    purpose TEXT NOT NULL,
    place TEXT NOT NULL,
    about TEXT NOT NULL DEFAULT '{}',
    source TEXT NOT NULL DEFAULT 'camera',
    capturedAt TEXT NOT NULL,
    clockErrorMs INTEGER,
    fileName TEXT NOT NULL,
    bytes INTEGER,
    sha256 TEXT,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    sentBefore INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX captures_state ON captures (state);

  INSERT OR IGNORE INTO captures (id, workspaceId, purpose, place, capturedAt, clockErrorMs,
    fileName, bytes, sha256, state, lastError, sentBefore)
  SELECT u.photoId, workspaceId,
    CASE WHEN payload->>'turnoverItemId' IS NOT NULL THEN 'result'
      WHEN coalesce(payload->>'itemId', payload->>'$.place.roomId') IS NOT NULL THEN 'reference'
      ELSE 'issue' END,
    coalesce(payload->'place', json_remove(payload,
      '$.id', '$.capturedAt', '$.clockErrorMs', '$.sha256', '$.width', '$.height')),
    payload->>'capturedAt', payload->>'clockErrorMs', fileName, bytes,
    iif(bytes IS NULL, NULL, payload->>'sha256'),
    CASE WHEN o.state = 'unsaved' THEN 'unsaved'
      WHEN u.state = 'file_gone' THEN 'lost'
      WHEN u.state = 'uploaded' THEN
        iif(fileName IN (SELECT fileName FROM cache), 'delivered', 'evicted')
      WHEN 'refused' IN (u.state, o.state) THEN 'refused'
      WHEN u.state != 'local' THEN 'recorded'
      ELSE iif(bytes IS NULL, 'raw', 'ready') END,
    coalesce(u.lastError, o.lastError), u.resent OR u.state = 'uploaded'
  FROM uploads AS u JOIN outbox AS o ON o.photoId = u.photoId AND op = 'photo.add'
  ORDER BY u.rowid;
  DROP TABLE uploads;

  DELETE FROM outbox WHERE state = 'unsaved';
  UPDATE outbox SET state = 'waiting', attempts = 0 WHERE state = 'held';

  -- From here on, only downloads.
  DELETE FROM cache WHERE fileName IN (SELECT fileName FROM captures WHERE state = 'delivered');
  CREATE INDEX cache_photoId ON cache (photoId);

  ${rowTable('links', ['turnoverId'])}

  -- Open work is found without passing over history or cancelled turnovers.
  DROP INDEX turnovers_workspaceId_state_dueAt;
  ${['workspaceId', 'propertyId', 'cleanerId', 'inspectorId']
    .map((field) => rowIndex('turnovers', [field, 'state', 'cancelledAt', 'dueAt']))
    .join('\n')}
  `,
];

/** The name that a raw shot of the first release would have today. Other names stay as they are. */
export const migrateRawName = (name) =>
  name
    .replace(
      /^shot_(.{73})_(.{36})_(\d+)_(-?\d+)/,
      'raw_$1_$4_result_camera_raw_turnoverItemId_$2_round_$3',
    )
    .replace(/^draft_(.{73}_-?\d+)(?=.*_roomId_)/, 'raw_$1_reference_camera_unsaved')
    .replace(/^draft_(.{73}_-?\d+)/, 'raw_$1_issue_camera_unsaved');

export const migrate = async (db, migrations = MIGRATIONS) => {
  const [{ user_version: version }] = await db.read((sql) => sql.all('PRAGMA user_version'));
  if (version > migrations.length) throw new Error('This data needs a newer version of the app.');
  for (let step = version; step < migrations.length; step += 1) {
    await db.write((sql) => sql.exec(`${migrations[step]}; PRAGMA user_version = ${step + 1};`));
  }
};
