import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

// Times are ISO text, flags 0 or 1 and lists JSON text, so a row is the same in both databases.

// `seq` is the workspace's counter at the row's last write, and `firstSeq` at its first.
const SYNCED_TABLES = {
  workspaces: { text: 'name ownerId createdAt deletedAt erasingAt fieldClocks' },
  members: {
    text: `userId email displayName role state pushToken language inviteCode inviteExpiresAt
      fieldClocks`,
    indexed: 'userId email',
  },
  properties: { text: 'name addressNote timezone deletedAt purgedAt fieldClocks' },
  rooms: {
    text: 'propertyId name fieldClocks',
    bigint: 'sortOrder archived',
    indexed: 'propertyId',
  },
  items: {
    text: 'propertyId roomId title instruction referencePhotoId fieldClocks',
    bigint: 'photoRequired sortOrder archived',
    indexed: 'propertyId',
  },
  turnovers: {
    text: `propertyId propertyNameSnapshot timezoneSnapshot cleanerId inspectorId dueAt state
      createdAt startedAt submittedAt reviewedAt reviewerId cancelledAt sealedAt missingAtSeal
      fieldClocks`,
    bigint: 'round notifiedRound eventCount',
    indexed: 'propertyId',
  },
  turnoverItems: {
    text: `turnoverId itemId roomIdSnapshot roomNameSnapshot titleSnapshot instructionSnapshot
      referencePhotoIdSnapshot status naReason photoId reviewNote reviewerId fieldClocks`,
    bigint: 'photoRequired sortOrder redoRound',
    indexed: 'turnoverId referencePhotoIdSnapshot',
  },
  photos: {
    text: `propertyId turnoverId turnoverItemId itemId issueId takenBy sha256 capturedAt recordedAt
      uploadedAt storagePath lostAt`,
    bigint: `round width height clockErrorAtCaptureMs clockErrorAtSendMs reused resentAfterRestore
      afterSeal`,
    indexed: 'turnoverId issueId sha256,workspaceId,turnoverId',
  },
  issues: {
    text: `propertyId propertyNameSnapshot turnoverId turnoverItemId title note priority status
      assigneeId photoIds createdBy createdAt resolvedAt fieldClocks`,
    indexed: 'turnoverId',
  },
  events: {
    text: 'turnoverId type actorId turnoverItemId photoId memberId note deviceAt serverAt',
    bigint: 'position round',
    indexed: 'turnoverId',
  },
  notifications: { text: 'memberId type targetId subject createdAt readAt' },
};

const OTHER_TABLES = {
  meta: { key: 'name', text: 'value' },
  users: { key: 'id', text: 'email displayName passwordHash createdAt', unique: 'email' },
  tokens: { key: 'hash', text: 'userId createdAt', indexed: 'userId' },
  resetCodes: { key: 'userId', text: 'hash expiresAt' },
  attempts: { key: 'subject', text: 'expiresAt', bigint: 'failures' },
  opResults: { key: 'userId opId', text: 'workspaceId error' },
  counters: { key: 'workspaceId', bigint: 'seq purgeSeq' },
  grants: {
    key: 'targetId holderId',
    numberKey: 'fromSeq',
    text: 'workspaceId',
    bigint: 'untilSeq',
    indexed: 'holderId,fromSeq holderId,untilSeq',
  },
  doomedFiles: { key: 'storagePath' },
  seals: { key: 'turnoverId', text: 'workspaceId manifest signature sealedAt' },
  sealedPhotos: { key: 'turnoverId photoId', text: 'workspaceId', indexed: 'photoId' },
};

const words = (list = '') => list.split(/\s+/).filter(Boolean);

const createTable = async (db, table, { key, numberKey, text, bigint, indexed, unique }) => {
  const required = (column) => column.notNull();
  let builder = db.schema.createTable(table);
  for (const name of words(key)) builder = builder.addColumn(name, 'text', required);
  for (const name of words(numberKey)) builder = builder.addColumn(name, 'bigint', required);
  for (const name of words(text)) builder = builder.addColumn(name, 'text');
  for (const name of words(bigint)) builder = builder.addColumn(name, 'bigint');
  if (unique) builder = builder.addUniqueConstraint(`${table}_${unique}`, [unique]);
  await builder
    .addPrimaryKeyConstraint(`${table}_key`, [...words(key), ...words(numberKey)])
    .execute();

  for (const columns of words(indexed).map((index) => index.split(','))) {
    await db.schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns)
      .where(sql.ref(columns[0]), 'is not', null)
      .execute();
  }
};

export const up = async (db) => {
  for (const [table, { text, bigint = '', indexed = '' }] of Object.entries(SYNCED_TABLES)) {
    await createTable(db, table, {
      key: 'id',
      text: `workspaceId ${text}`,
      bigint: `${bigint} seq firstSeq`,
      indexed: `workspaceId,seq ${indexed}`,
    });
  }
  for (const [table, shape] of Object.entries(OTHER_TABLES)) await createTable(db, table, shape);
  await db
    .insertInto('meta')
    .values({ name: 'cursorKey', value: randomBytes(32).toString('hex') })
    .execute();
};
