import { existsSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { SECOND_MS } from '#core';
import { buildServer } from '../app.js';
import { ensureWritableFolder } from '../backup/dataFolder.js';
import { WEB_ROOT } from '../web/paths.js';

const PATIENCE_MS = 25 * SECOND_MS;
// Past this many connections not yet accepted, the system drops new ones. Node's default is 511.
const WAITING_CONNECTIONS = 4096;

/** Closing lets open requests finish, but waits for no browser's spare connection. */
const closeOnSignal = (app) => {
  let openRequests = 0;
  app.server.on('request', (request, response) => {
    openRequests += 1;
    response.on('close', () => (openRequests -= 1));
  });

  const close = async () => {
    const deadline = Date.now() + PATIENCE_MS;
    const watch = setInterval(() => {
      if (openRequests === 0 || Date.now() > deadline) app.server.closeAllConnections();
    }, 100);
    await app.close().finally(() => clearInterval(watch));
  };

  // The handlers stay on, because under npm one Ctrl-C arrives twice.
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  }).then(close);
};

/** Serves the app and its API until SIGINT or SIGTERM, after which `stopped` resolves. */
export const listen = async (settings) => {
  const { host, port, dataDir } = settings;
  ensureWritableFolder(dataDir);
  const isBuilt = existsSync(WEB_ROOT);
  const app = await buildServer({ ...settings, webRoot: isBuilt ? WEB_ROOT : undefined });
  try {
    await app.listen({ host, port, backlog: WAITING_CONNECTIONS });
  } catch (error) {
    await app.close();
    throw error;
  }
  if (!isBuilt) console.warn('Serving the API only. Run "npm run build" to add the web app.');
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${app.server.address().port}`;
  return { url, stopped: closeOnSignal(app) };
};
