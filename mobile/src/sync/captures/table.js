import { IN_LIST } from '../database/connection.js';

/** The states of a photo taken on this device, each with the states that it may move to. */
const MOVES = {
  // Taken in a form that has not been saved.
  unsaved: ['raw', 'discarded'],
  // Its ops have their place in the Outbox, where they wait for its hash.
  raw: ['ready', 'refused', 'lost', 'discarded'],
  // Compressed. Its photo.add is on its way.
  ready: ['recorded', 'refused', 'discarded'],
  // The server has its hash, and waits for the bytes.
  recorded: ['delivered', 'refused', 'lost', 'discarded', 'ready', 'evicted'],
  // The server has the bytes. These two go back if it is restored from a backup.
  delivered: ['evicted', 'ready'],
  evicted: ['ready'],
  // These two are in "Not sent", and Retry takes them back to where they stopped.
  refused: ['raw', 'ready', 'recorded', 'discarded'],
  lost: ['raw', 'ready', 'recorded', 'discarded'],
  discarded: [],
};

/** The server does not have these, so their files are never evicted. */
export const UNDELIVERED = `state IN ('unsaved', 'raw', 'ready', 'recorded', 'refused', 'lost')`;

export const selectCaptures = async (sql, condition, ...params) =>
  (await sql.all(`SELECT * FROM captures WHERE ${condition}`, ...params)).map((row) => ({
    ...row,
    place: JSON.parse(row.place),
    about: JSON.parse(row.about),
  }));

export const getCapture = async (sql, id) => (await selectCaptures(sql, 'id = ?', id))[0];

export const addCapture = (sql, capture) =>
  sql.run(
    `INSERT INTO captures (${Object.keys(capture)}) VALUES (${Object.keys(capture).fill('?')})`,
    ...Object.values(capture),
  );

/** Resolves to how many moved. One whose state forbids it stays: the news was out of date. */
export const moveCaptures = (sql, ids, state, facts) => {
  if (ids.length === 0) return 0;
  const changes = { state, attempts: 0, lastError: null, ...facts };
  return sql.run(
    `UPDATE captures SET ${Object.keys(changes).map((column) => `${column} = ?`)}
     WHERE id ${IN_LIST} AND +state ${IN_LIST}`,
    ...Object.values(changes),
    ids,
    Object.keys(MOVES).filter((from) => MOVES[from].includes(state)),
  );
};

export const countAttempt = (sql, { id, state }, code, tries = 1) =>
  sql.run(
    'UPDATE captures SET attempts = attempts + ?, lastError = ? WHERE id = ? AND state = ?',
    tries,
    code,
    id,
    state,
  );

export const forgetUploadAttempts = (sql) =>
  sql.run(`UPDATE captures SET attempts = 0, lastError = NULL
    WHERE state = 'recorded' AND attempts > 0`);

/** A photo with no file needs its row only while the Outbox could send it again. */
export const pruneCaptures = (sql) =>
  sql.run(`DELETE FROM captures WHERE state IN ('evicted', 'discarded')
    AND NOT EXISTS (SELECT 1 FROM outbox WHERE photoId = captures.id)`);
