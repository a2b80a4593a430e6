import pLimit from 'p-limit';
import { MINUTE_MS } from '@rental-checklist/core';
import { IN_LIST } from '../database/connection.js';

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
  const { clock, database, photoFiles, sha256 } = platform;
  const databaseName = `${folderName}-copies`;
  const inTurn = pLimit(1);
  const timers = new Map();
  let sqlite, mended;

  const forget = async (names) => {
    const held = names.filter((name) => timers.has(name));
    if (held.length === 0) return;
    await sqlite.runAsync(`DELETE FROM copies WHERE name ${IN_LIST}`, [JSON.stringify(held)]);
    for (const name of held) {
      clock.clearTimeout(timers.get(name));
      timers.delete(name);
    }
  };

  const expireLater = (name) => {
    const expire = async () => {
      if (timers.get(name) !== timer) return;
      await forget([name]);
      if (timers.size === 0) await sqlite.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
    };
    // A copy that stays, as on a full disk, expires after the next launch.
    const timer = clock.setTimeout(() => void inTurn(expire).catch(() => {}), KEEP_MS);
    if (timers.has(name)) clock.clearTimeout(timers.get(name));
    timers.set(name, timer);
  };

  const keep = async (name, bytes) => {
    if ((await photoFiles.freeBytes()) < MIN_FREE_BYTES) return forget([name]);
    await sqlite.runAsync('INSERT OR REPLACE INTO copies VALUES (?, ?)', [name, bytes]);
    expireLater(name);
  };

  const mend = async () => {
    sqlite ??= await database.open(databaseName);
    await sqlite.execAsync(SCHEMA);
    for (const { name } of await sqlite.getAllAsync('SELECT name FROM copies', [])) {
      const [copy] = await sqlite.getAllAsync('SELECT bytes FROM copies WHERE name = ?', [name]);
      const found = await folder.read(name);
      const isWhole = found && (await sha256(found)) === (await sha256(copy.bytes));
      if (!isWhole) await folder.write(name, copy.bytes);
      expireLater(name);
    }
  };

  const onceMended =
    (work) =>
    async (...args) => {
      await (mended ??= inTurn(mend).catch((error) => {
        mended = null;
        throw error;
      }));
      return work(...args);
    };

  const keepFile = onceMended(async (name) => inTurn(keep, name, await folder.read(name)));

  return {
    read: onceMended(folder.read),
    uriOf: onceMended(folder.uriOf),
    formPart: onceMended(folder.formPart),
    list: onceMended(folder.list),

    // The move comes first, because from then on a killed app cannot lose the shot.
    async adopt(name, uri) {
      await folder.adopt(name, uri);
      await keepFile(name);
    },

    write: onceMended(async (name, bytes) => {
      await inTurn(keep, name, bytes);
      await folder.write(name, bytes);
    }),

    remove: onceMended(async (names) => {
      await folder.remove(names);
      await inTurn(forget, names);
    }),

    close: () =>
      inTurn(async () => {
        timers.forEach((timer) => clock.clearTimeout(timer));
        await sqlite?.closeAsync();
      }),

    /** Call it after `close`. */
    async removeAll() {
      await folder.removeAll();
      if (sqlite) await database.remove(databaseName);
    },
  };
};
