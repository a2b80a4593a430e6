import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { TABLE_NAMES } from '#core';
import { readRows } from '../../server/db/rows.js';
import { STORED_TABLES } from '../../server/db/schema.js';
import { byId } from './replica.js';
import { visibleRows } from './visibleRows.js';

const byTable = async (tables, read) =>
  Object.fromEntries(await Promise.all(tables.map(async (table) => [table, await read(table)])));

/** Core's rows of one workspace, by table, straight from the database. */
export const readWorkspace = (server, workspaceId) =>
  byTable(TABLE_NAMES, async (table) =>
    byId(await readRows(server.app.db, table, 'workspaceId', [workspaceId])),
  );

/** What the rules let a user hold of these workspaces, in the form of `replica.rows()`. */
export const allowedRows = (user, workspaces) => {
  const views = workspaces.flatMap((all) =>
    all.members
      .filter(({ state, userId, email }) =>
        state === 'invited' ? email === user.email : userId === user.id,
      )
      .map((viewer) => visibleRows(viewer, all)),
  );
  return Object.fromEntries(
    TABLE_NAMES.map((table) => [table, byId(views.flatMap((view) => view[table]))]),
  );
};

export const dumpDatabase = (server) =>
  byTable(STORED_TABLES, (table) => server.app.db.selectFrom(table).selectAll().execute());

/** Every file under `folder` of the data folder, as sorted relative paths. */
export const listFiles = async ({ dataDir }, folder) => {
  const root = join(dataDir, folder);
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(root, join(entry.parentPath, entry.name)))
    .sort();
};

/** The most memory that a process has held so far. Linux only. */
export const peakMegabytes = async (pid) =>
  (/VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${pid}/status`, 'utf8'))[1] * 1024) / 1e6;

/** A reply's refusal as `[status, code]`. */
export const refusalOf = ({ status, body }) => [status, body.error?.code];

export const until = async (check) => {
  while (!(await check())) await new Promise((resolve) => setTimeout(resolve, 10));
};

/** Syncs a client of a server in this process, and resolves once its next pull is held open. */
export const startWaiting = async (client) => {
  await client.sync();
  const { wakeUps } = client.server.app;
  const { subscribe } = wakeUps;
  let wakes = 0;
  const held = new Promise((resolve) => {
    wakeUps.subscribe = (topics, listener) => {
      wakeUps.subscribe = subscribe;
      resolve();
      return subscribe(topics, () => {
        wakes += 1;
        listener();
      });
    };
  });
  const reply = client.request('GET', `/sync/pull?wait=50&since=${client.replica.cursor}`);
  await held;
  return { reply, wakes: () => wakes };
};
