import { usualPurposeOf } from './photos.js';

/**
 * The synced tables, parents first, each with its fields and the value a new row starts with.
 * Every row also has `id` and `workspaceId`. People are named by member id.
 */
export const TABLES = {
  workspaces: { name: null, ownerId: null, createdAt: null, deletedAt: null, keptUntil: null },
  members: {
    userId: null,
    email: null,
    displayName: '',
    role: null,
    state: 'invited',
    pushToken: null,
    language: 'en',
    inviteCode: null,
    inviteExpiresAt: null,
    // `host_left` or `restore`, if the code was replaced though no host had asked.
    inviteRenewedFor: null,
  },
  properties: {
    name: null,
    address: null,
    addressNote: null,
    timezone: null,
    deletedAt: null,
    // Set if the server has put off the purge, as after a restore.
    keptUntil: null,
    purgedAt: null,
  },
  rooms: { propertyId: null, name: null, sortOrder: 0, archived: false },
  items: {
    propertyId: null,
    roomId: null,
    title: null,
    instruction: null,
    referencePhotoId: null,
    photoRequired: true,
    photoOnArrival: false,
    sortOrder: 0,
    archived: false,
  },
  turnovers: {
    propertyId: null,
    propertyNameSnapshot: null,
    addressSnapshot: null,
    timezoneSnapshot: null,
    cleanerId: null,
    inspectorId: null,
    // Those from whom it was ever taken. What they did offline meanwhile is still accepted.
    formerCleanerIds: [],
    formerInspectorIds: [],
    dueAt: null,
    state: 'scheduled',
    round: 1,
    createdAt: null,
    startedAt: null,
    submittedAt: null,
    reviewedAt: null,
    reviewerId: null,
    cancelledAt: null,
    // Set while its property is deleted.
    withdrawnAt: null,
    // True between an edit of the checklist and its copy to this turnover.
    checklistChanged: false,
    // Server time of the approval.
    sealedAt: null,
    sealFormat: null,
    // Set while the latest check found its signature or its record wrong.
    sealBrokenAt: null,
    // Photos that the seal lists without a file, even if their bytes come later.
    missingAtSeal: [],
    // Those of them that had arrived.
    damagedAtSeal: [],
    // Its issues as they stood at the approval.
    issuesAtSeal: [],
    notifiedRound: 0,
    eventCount: 0,
  },
  turnoverItems: {
    turnoverId: null,
    itemId: null,
    roomIdSnapshot: null,
    roomNameSnapshot: null,
    titleSnapshot: null,
    instructionSnapshot: null,
    referencePhotoIdSnapshot: null,
    photoRequired: true,
    photoOnArrival: false,
    // Position in the whole turnover, rooms in order.
    sortOrder: 0,
    status: 'pending',
    naReason: null,
    // The cleaner's.
    note: null,
    photoId: null,
    reviewNote: null,
    reviewerId: null,
    // The round in which the cleaner has to redo this item.
    redoRound: null,
    // Set if it joined the checklist after the turnover was planned.
    addedAt: null,
    // It left the checklist before the turnover began. Only the server keeps such a row.
    dropped: false,
  },
  photos: {
    purpose: null,
    propertyId: null,
    // Set for an item's photo, and for the photo of an issue that belongs to a turnover.
    turnoverId: null,
    turnoverItemId: null,
    itemId: null,
    issueId: null,
    round: null,
    takenBy: null,
    sha256: null,
    width: null,
    height: null,
    // What the server found in the file.
    fileWidth: null,
    fileHeight: null,
    undecodable: false,
    // For a photo `fromGallery`, when it was picked.
    capturedAt: null,
    fromGallery: false,
    // The approved result whose file this reference shares.
    copiedFromId: null,
    // Server time at which the hash arrived, ahead of the bytes.
    recordedAt: null,
    uploadedAt: null,
    storagePath: null,
    // The device reported the file gone.
    lostAt: null,
    // Set while the server's file is missing or changed.
    damagedAt: null,
    // Device clock minus server clock.
    clockErrorAtCaptureMs: null,
    clockErrorAtSendMs: null,
    reused: false,
    resentAfterRestore: false,
    afterSeal: false,
  },
  issues: {
    propertyId: null,
    // An assignee may hold an issue without being allowed to see its property.
    propertyNameSnapshot: null,
    turnoverId: null,
    turnoverItemId: null,
    title: null,
    note: '',
    priority: 'medium',
    status: 'open',
    assigneeId: null,
    photoIds: [],
    createdBy: null,
    createdAt: null,
    resolvedAt: null,
  },
  events: {
    turnoverId: null,
    position: null,
    type: null,
    round: null,
    actorId: null,
    turnoverItemId: null,
    photoId: null,
    // The cleaner that a `created` or `reassigned` event names.
    memberId: null,
    note: null,
    // The due times after and before a `moved` event.
    dueAt: null,
    earlierDueAt: null,
    // Its actor no longer had the turnover, so it changed no item.
    setAside: false,
    deviceAt: null,
    serverAt: null,
  },
  notifications: {
    memberId: null,
    type: null,
    targetId: null,
    // The property's name or the issue's title.
    subject: null,
    dueAt: null,
    timezone: null,
    createdAt: null,
    readAt: null,
  },
  links: {
    propertyId: null,
    turnoverId: null,
    // Made by the server, and forgotten at the revocation.
    token: null,
    createdBy: null,
    createdAt: null,
    expiresAt: null,
    revokedAt: null,
    // `host_left` or `restore`, if it was revoked though no host had asked.
    revokedFor: null,
  },
};

export const TABLE_NAMES = Object.keys(TABLES);

/** Tables whose rows also carry `fieldClocks` (see merge.js). The server never sends it. */
const MERGED_TABLES = [
  'workspaces',
  'members',
  'properties',
  'rooms',
  'items',
  'turnovers',
  'turnoverItems',
  'issues',
];

export const EVENT_TYPES = [
  'created',
  'reassigned',
  'moved',
  'cancelled',
  'opened',
  'photo',
  'photo_lost',
  'done',
  'na',
  'undone',
  'noted',
  'submitted',
  'ok',
  'flagged',
  'fixes_requested',
  'approved',
];

export const NOTIFICATION_TYPES = [
  'turnover_submitted',
  'fixes_requested',
  'issue_assigned',
  'turnover_assigned',
  'turnover_moved',
  'turnover_withdrawn',
  'issue_reported',
];

/** A row from an earlier release, or from an older server, gains the fields added since. */
export const withDefaults = (table, row) => ({
  ...TABLES[table],
  ...(table === 'photos' && { purpose: usualPurposeOf(row) }),
  ...row,
});

// Spreading these into a literal is ten times slower, and one op may make 500 rows.
export const newRow = (table, ...values) =>
  Object.assign({}, TABLES[table], MERGED_TABLES.includes(table) && { fieldClocks: {} }, ...values);
