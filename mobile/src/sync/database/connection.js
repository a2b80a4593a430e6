import pLimit from 'p-limit';
import { createEmitter } from '../../utils/emitter.js';
import { nameFullDisk } from '../../utils/syncError.js';

const WRITTEN_TABLE = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM) (\w+)/;

/** Matches the members of one JSON array parameter, however many there are. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** With a bare parameter as its LIMIT, SQLite compiles a statement again each time it runs. */
export const LIMIT = 'LIMIT CAST(? AS INTEGER)';

/**
 * All access to one expo-sqlite database. It goes through one queue, because overlapping
 * transactions on a connection are not atomic, and a read must not see half of one.
 */
export const createConnection = (sqlite) => {
  const inTurn = pLimit(1);
  const commits = createEmitter();

  // Arrays and objects travel as JSON text.
  const bind = (params) =>
    params.map((value) => (value && typeof value === 'object' ? JSON.stringify(value) : value));
  const all = (text, ...params) => sqlite.getAllAsync(text, bind(params));
  const reader = {
    all,
    first: async (text, ...params) => (await all(text, ...params))[0] ?? null,
    column: async (text, ...params) =>
      (await all(text, ...params)).map((row) => Object.values(row)[0]),
  };

  const transact = async (work) => {
    const written = new Set();
    const run = async (text, ...params) => {
      const { changes } = await sqlite.runAsync(text, bind(params));
      if (changes > 0) written.add(WRITTEN_TABLE.exec(text)[1]);
      return changes;
    };
    let result;
    try {
      await sqlite.execAsync('BEGIN');
      result = await work({ ...reader, run, exec: (text) => sqlite.execAsync(text) });
      await sqlite.execAsync('COMMIT');
    } catch (error) {
      // A full disk has already rolled back, and that error is the one to report.
      await sqlite.execAsync('ROLLBACK').catch(() => {});
      throw nameFullDisk(error);
    }
    if (written.size > 0) commits.emit([...written]);
    return result;
  };

  return {
    read: (work) => inTurn(work, reader),
    write: (work) => inTurn(transact, work),
    /** Calls the listener with the names of the tables that each commit changed. */
    onCommit: commits.subscribe,
    /** Has the listeners read these tables again. */
    announce: commits.emit,
    close: () => inTurn(() => sqlite.closeAsync()),
  };
};
