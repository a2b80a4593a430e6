import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../../server/app.js';
import { addFaults } from './faults.js';
import { createTestDatabase, ON_POSTGRES } from './postgres.js';

/**
 * The real server on loopback, with a switch for faults. Takes `buildServer`'s options and `port`.
 * Unless `dataDir` is given its storage is temporary: on PostgreSQL if TEST_DATABASE_URL is set and
 * `inMemory` is not.
 */
export const startTestServer = async ({ port = 0, ...options } = {}) => {
  const temporary = !options.dataDir;
  const dataDir = options.dataDir ?? (await mkdtemp(join(tmpdir(), 'rental-checklist-')));
  const needsDatabase = temporary && ON_POSTGRES && !options.inMemory && !options.databaseUrl;
  const database = needsDatabase ? await createTestDatabase() : null;
  const databaseUrl = options.databaseUrl ?? database?.url;

  const app = await buildServer({ ...options, dataDir, databaseUrl });
  const faults = addFaults(app);
  const url = await app.listen({ port, host: '127.0.0.1' });

  const close = async () => {
    // A browser's spare connection, which never sends a request, does not count as idle.
    const impatience = setInterval(() => app.server.closeAllConnections(), 1000);
    await app.close().finally(() => clearInterval(impatience));
    await database?.drop();
    if (temporary) await rm(dataDir, { recursive: true, force: true });
  };
  return { url, app, dataDir, databaseUrl, faults, now: app.now, close };
};

/** A clock for `now` that runs, and that a test can put forward. */
export const createClock = (start = Date.now()) => {
  let offset = start - Date.now();
  return { now: () => Date.now() + offset, advance: (ms) => void (offset += ms) };
};

/** A server that lives as long as the test `t`. */
export const serverFor = async (t, options) => {
  const server = await startTestServer(options);
  t.after(server.close);
  return server;
};
