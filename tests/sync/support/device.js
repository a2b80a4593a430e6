import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { MINUTE_MS, TABLE_NAMES } from '#core';
import { vaultNameOf } from '../../../mobile/src/sync/vault.js';
import { findRows } from '../../../mobile/src/sync/database/rows.js';
import { createEngine } from '../../../mobile/src/sync/engine.js';
import { SyncError } from '../../../mobile/src/utils/syncError.js';
import { selectAccount } from '../../../mobile/src/sync/state.js';
import { byId } from '../../support/replica.js';
import { createPlatform } from './platform.js';
import { memoryStorage } from './storage.js';

/** How long the system may hold a new file in memory only. */
export const FLUSH_MS = MINUTE_MS;

const REAL_CLOCK = { now: Date.now, setTimeout, clearTimeout };
const http = axios.create({ validateStatus: null, proxy: false, maxRedirects: 0 });

/**
 * A phone that runs the app's real engine under Node. Give it `serverUrl`; by default it has memory
 * storage, the real clock and real HTTP. Tests change its fields to make it misbehave.
 */
export const createDevice = (options) => {
  let launch = { alive: false };
  let shots = 0;

  const device = {
    storage: options.storage ?? memoryStorage(),
    clock: REAL_CLOCK,
    transport: { send: (request) => http.request(request) },
    newId: randomUUID,
    // Decoding is the image service's business, so a shot here is a JPEG that needs no work.
    compress(bytes) {
      if (bytes.length === 0) throw new SyncError('photo_unreadable');
      return { bytes, width: 160, height: 120 };
    },
    clockErrorMs: 0,
    connected: true,
    diskFull: false,
    /** Tells the app that its files are flushed, which they are not. */
    trustsItsFiles: false,
    newFiles: [],
    keychain: null,
    keychainLocked: false,
    settings: {},
    allowsNotifications: false,
    /** Called, and awaited, before each access to storage or the network. */
    beforeStep: null,
    cameraRoll: new Map(),
    alerts: [],
    systemNotifications: [],
    crashes: [],
    failedOps: [],
    ...options,

    now: () => device.clock.now() + device.clockErrorMs,
    isRunning: () => launch.alive,

    launch() {
      launch = { alive: true };
      device.engine = createEngine(createPlatform(device, launch));
      device.actions = device.engine.actions;
      device.actions.subscribeToAlerts((alert) => device.alerts.push(alert));
      return device.engine.start();
    },

    /** Ends the process where it stands. SQLite forgets an open transaction. */
    kill() {
      launch.alive = false;
      device.engine.stop();
      for (const database of device.storage.databases.values()) {
        if (database.inTransaction) database.exec('ROLLBACK');
      }
    },

    /** A kill that also empties or loses each file which the system had yet to write out. */
    cutPower() {
      device.kill();
      const unflushed = device.newFiles.filter(({ at }) => at > device.clock.now() - FLUSH_MS);
      for (const [index, { folder, name }] of unflushed.entries()) {
        if (index % 2 === 1) folder.remove(name);
        else if (folder.read(name)) folder.write(name, Buffer.alloc(0));
      }
    },

    /** Kills the app for good and frees its databases. */
    close() {
      if (launch.alive) device.kill();
      for (const database of device.storage.databases.values()) database.close();
    },

    /** As if this session had been signed in before the next launch. */
    remember({ token, user }) {
      const { serverUrl } = device;
      device.settings = { ...device.settings, serverUrl, user };
      device.keychain = { account: vaultNameOf(serverUrl, user), token };
    },

    /** What netinfo reports, which need not be true. */
    setConnected(connected) {
      device.connected = connected;
      if (launch.alive) launch.setConnected(connected);
    },
    setInFront: (inFront) => launch.setInFront(inFront),
    tapNotification: (notification) => launch.tapNotification(notification),

    /** Presses the shutter on a turnover item. Resolves to the photo's id. */
    shoot(turnoverItemId, bytes, round = 1, purpose = 'result') {
      const uri = `camera/${(shots += 1)}`;
      device.cameraRoll.set(uri, bytes);
      const capturedAt = new Date(device.now()).toISOString();
      return device.actions.takePhoto({
        uri,
        capturedAt,
        purpose,
        place: { turnoverItemId, round },
      });
    },

    account: () => selectAccount(device.engine.store.getState()),
    status: () => device.engine.store.getState().sync,
    isDrained: () => device.status().pendingOps + device.status().pendingPhotos === 0,
    async read(work) {
      const session = device.engine.session();
      if (!session) throw new SyncError('unauthorized');
      return session.vault.db.read((sql) => work(sql, session));
    },
    find: (table, where) => device.read(async (sql) => byId(await findRows(sql, table, where))),
    get: async (table, id) => (await device.find(table, { id }))[0],
    outbox: () => device.read((sql, session) => session.readEntries(sql)),
    folder: () => device.storage.folder(device.engine.session().vault.name),

    /** Every row by table, in the form of a replica's `rows()`. */
    async rows() {
      const tables = {};
      for (const table of TABLE_NAMES) tables[table] = await device.find(table);
      return tables;
    },

    /** Resolves once `isDone(state)` holds for the Redux store. */
    until: (isDone) =>
      new Promise((resolve) => {
        const { store } = device.engine;
        const check = () => {
          if (!isDone(store.getState())) return;
          unsubscribe();
          resolve();
        };
        const unsubscribe = store.subscribe(check);
        check();
      }),
  };
  return device;
};
