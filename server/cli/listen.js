import { existsSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { buildServer } from '../app.js';
import { WEB_ROOT } from '../web/paths.js';

// Past this many connections not yet accepted, the system drops new ones. Node's default is 511.
const WAITING_CONNECTIONS = 4096;

/** Serves the app and its API until SIGINT or SIGTERM, after which `stopped` resolves. */
export const listen = async (settings) => {
  const { host, port } = settings;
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
  // The handlers stay on, because under npm one Ctrl-C arrives twice.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  return { url, stopped: signalled.then(() => app.close()) };
};
