import pLimit from 'p-limit';
import { MINUTE_MS } from '@rental-checklist/core';
import { IN_LIST } from '../database/connection.js';
import { isDeviceFull, nameFullDisk } from '../../utils/syncError.js';

// Phones write a new file out by themselves within a minute.
const KEEP_MS = 2 * MINUTE_MS;
// Below this, the room is needed for the photos themselves.
const MIN_FREE_BYTES = 50 * 1024 * 1024;

const SCHEMA = `CREATE TABLE IF NOT EXISTS copies
  (name TEXT PRIMARY KEY NOT NULL, bytes BLOB NOT NULL)`;

/**
 * Makes a photo folder's writes outlast a power cut. expo-file-system cannot flush a file, but
 * SQLite can, so each new file is also held there for a while, and is put back at the next launch if
 * it differs. The copies have a database of their own, so that no screen waits behind them.
 */
export const withSafetyCopies = (folder, folderName, platform) => {
  const { clock, crashReports, database, photoFiles, sha256 } = platform;
  const databaseName = `${folderName}-copies`;
  const inTurn = pLimit(1);
  const timers = new Map();
  // These files may still differ from their copies, so they are not read and the copies stay.
  const unmended = new Set();
  let sqlite, opened;

  // Trouble with the copies must never cost a photo, or hold up the other files.
  const tryInTurn = (work, ...args) =>
    inTurn(work, ...args).catch((error) => {
      if (!isDeviceFull(error)) crashReports.reportError(error);
    });

  // This also wipes the bytes of deleted copies.
  const shrinkIfEmpty = async () => {
    if (timers.size + unmended.size > 0) return;
    await sqlite.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
  };

  const forget = async (names) => {
    const held = names.filter((name) => unmended.delete(name) || timers.has(name));
    if (held.length === 0) return;
    await sqlite.runAsync(`DELETE FROM copies WHERE name ${IN_LIST}`, [JSON.stringify(held)]);
    for (const name of held.filter((each) => timers.has(each))) {
      clock.clearTimeout(timers.get(name));
      timers.delete(name);
    }
    await shrinkIfEmpty();
  };

  // A copy that stays, as on a full disk, expires after the next launch.
  const expireLater = (name) => {
    const expire = () => timers.get(name) === timer && forget([name]);
    const timer = clock.setTimeout(() => void tryInTurn(expire), KEEP_MS);
    timers.set(name, timer);
  };

  const keep = async (name, bytes) => {
    if (!sqlite || (await photoFiles.freeBytes()) < MIN_FREE_BYTES) return;
    const copy = [name, bytes ?? (await folder.read(name))];
    await sqlite.runAsync('INSERT OR REPLACE INTO copies VALUES (?, ?)', copy);
    expireLater(name);
  };

  const mend = async (name) => {
    if (!unmended.has(name)) return;
    const [copy] = await sqlite.getAllAsync('SELECT bytes FROM copies WHERE name = ?', [name]);
    const found = await folder.read(name);
    const isWhole = found && (await sha256(found)) === (await sha256(copy.bytes));
    if (!isWhole) await folder.write(name, copy.bytes);
    unmended.delete(name);
    expireLater(name);
  };

  const open = async () => {
    sqlite = await database.open(databaseName);
    await sqlite.execAsync(SCHEMA);
    for (const { name } of await sqlite.getAllAsync('SELECT name FROM copies', [])) {
      unmended.add(name);
      tryInTurn(mend, name);
    }
    tryInTurn(shrinkIfEmpty);
  };

  const ready = () => (opened ??= tryInTurn(open));

  const onceMended = (read) => async (name) => {
    await ready();
    if (unmended.has(name)) {
      await inTurn(mend, name).catch((error) => Promise.reject(nameFullDisk(error)));
    }
    return read(name);
  };

  return {
    read: onceMended(folder.read),
    uriOf: onceMended(folder.uriOf),
    formPart: onceMended(folder.formPart),

    async list() {
      await ready();
      return [...new Set([...unmended, ...(await folder.list())])];
    },

    // The move comes first, because from then on a killed app cannot lose the shot.
    async adopt(name, uri) {
      await folder.adopt(name, uri);
      await ready();
      await tryInTurn(keep, name);
    },

    async write(name, bytes) {
      await ready();
      // An older copy that stayed would replace the new file at the next launch.
      await inTurn(forget, [name]);
      await tryInTurn(keep, name, bytes);
      await folder.write(name, bytes);
    },

    async remove(names) {
      await ready();
      await inTurn(folder.remove, names);
      await tryInTurn(forget, names);
    },

    async close() {
      await opened;
      await inTurn(async () => {
        timers.forEach((timer) => clock.clearTimeout(timer));
        await sqlite?.closeAsync();
      });
    },

    /** Call it after `close`. */
    async removeAll() {
      await folder.removeAll();
      if (opened) await tryInTurn(database.remove, databaseName);
    },
  };
};
