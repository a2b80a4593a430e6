import pLimit from 'p-limit';
import { deriveId } from '@rental-checklist/core';
import { createConnection } from './database/connection.js';
import { readMeta, writeMeta } from './database/meta.js';
import { migrate } from './database/migrations.js';
import { findRows } from './database/rows.js';
import { createEmitter } from '../utils/emitter.js';
import { createOverlay } from './outbox/overlay.js';
import { trackFolder } from './photos/folder.js';
import { createUncheckedTurnovers } from './photos/references.js';
import { withSafetyCopies } from './photos/safetyCopies.js';

/** Names the database and the photo folder of one user on one server. */
export const vaultNameOf = (serverUrl, user) => deriveId(serverUrl, user.id);

const readDeviceId = async (db, newId) => {
  const stored = (await db.read(readMeta)).deviceId;
  const deviceId = stored ?? newId();
  if (!stored) await db.write((sql) => writeMeta(sql, { deviceId }));
  return deviceId;
};

const openFolder = (platform, name) => {
  const folder = platform.photoFiles.openFolder(name);
  return platform.photoFiles.flushesWrites ? folder : withSafetyCopies(folder, name, platform);
};

/** All that this device holds for one account. It needs no token and no network. */
export const openVault = async (platform, { serverUrl, user, onNotification }) => {
  const name = vaultNameOf(serverUrl, user);
  const db = createConnection(await platform.database.open(name));
  let deviceId;
  try {
    await migrate(db);
    deviceId = await readDeviceId(db, platform.newId);
  } catch (error) {
    await db.close();
    throw error;
  }
  const nowIso = () => new Date(platform.clock.now()).toISOString();
  const overlay = createOverlay({ user, deviceId, nowIso });
  const files = trackFolder(openFolder(platform, name));
  const inUserOrder = pLimit(1);

  return {
    name,
    user,
    platform,
    db,
    overlay,
    onNotification,
    files,
    /** Emits the ids of photos whose file or row has changed, or null if any may have. */
    photoChanges: createEmitter(),
    uncheckedTurnovers: createUncheckedTurnovers(),
    /** Keeps the user's actions in order, though some of them write a file first. */
    inUserOrder,
    oneDecodeAtATime: pLimit(1),
    nowIso,

    /** A transaction that may rebase the overlay. */
    rewrite: (work) =>
      db.write(work).catch((error) => {
        overlay.forgetLookups();
        throw error;
      }),

    close: () => inUserOrder(() => db.close().finally(files.close)),
  };
};

export const MEMBERSHIP_TABLES = ['members', 'workspaces', 'meta'];

export const readMemberships = async (sql, user) => {
  const { cursor, historyLoaded } = await readMeta(sql);
  const workspaces = await findRows(sql, 'workspaces');
  const own = [
    ...(await findRows(sql, 'members', { userId: user.id, state: 'active' })),
    ...(await findRows(sql, 'members', { email: user.email, state: 'invited' })),
  ];
  const pairs = own
    .map((member) => ({
      member,
      workspace: workspaces.find(({ id }) => id === member.workspaceId),
    }))
    .filter(({ workspace }) => workspace)
    .sort((a, b) => (a.workspace.name + a.member.id < b.workspace.name + b.member.id ? -1 : 1));
  return {
    loaded: cursor !== null,
    historyLoaded,
    memberships: pairs.filter(({ member }) => member.state === 'active'),
    invites: pairs.filter(({ member }) => member.state === 'invited'),
  };
};
