import Fastify from 'fastify';
import { sql } from 'kysely';
import { LIMITS, MINUTE_MS, Refusal } from '#core';
import { finishRestore } from './auth/afterRestore.js';
import authRoutes from './auth/routes.js';
import { authenticateWith, redateTokens } from './auth/tokens.js';
import { ensureWritableFolder } from './backup/dataFolder.js';
import { claimForServer } from './backup/folderLock.js';
import { openDatabase } from './db/open.js';
import { loadSigningKey } from './evidence/key.js';
import evidenceRoutes from './evidence/routes.js';
import { acceptBurstsFirst } from './http/bursts.js';
import { addApiHeaders, applyConventions } from './http/conventions.js';
import { withoutSecrets } from './http/logging.js';
import { describeApi } from './http/openApi.js';
import { sendRefusal } from './http/refusals.js';
import { drainOnClose } from './http/shutdown.js';
import linkRoutes from './links/routes.js';
import { openPhotoStore } from './photos/photoStore.js';
import { createPreviews } from './photos/previews.js';
import photoRoutes from './photos/routes.js';
import { PAGE_SIZES } from './sync/pull.js';
import syncRoutes from './sync/routes.js';
import { createWakeUps } from './sync/wakeUps.js';
import { scheduleUpkeep } from './upkeep/schedule.js';
import webPlugin from './web/plugin.js';

const apiRoutes = async (api) => {
  api.addHook('onRequest', addApiHeaders);
  await describeApi(api);
  api.get('/health', { schema: { summary: 'Check that the server is ready' } }, async () => {
    await sql`select 1`.execute(api.db);
    return { status: 'ok' };
  });
  for (const routes of [authRoutes, syncRoutes, photoRoutes, evidenceRoutes, linkRoutes])
    api.register(routes);
};

const openServices = async (app, { dataDir, databaseUrl, inMemory }) => {
  const { log } = app;
  ensureWritableFolder(dataDir);
  const releaseFolder = claimForServer({ dataDir, databaseUrl });
  app.addHook('onClose', async () => releaseFolder());
  const db = await openDatabase({ dataDir, databaseUrl, inMemory });
  app.addHook('onClose', () => db.destroy());
  const signingKey = await loadSigningKey(db, dataDir);
  const wakeUps = await createWakeUps({ db, databaseUrl, log });
  app.addHook('preClose', wakeUps.close);
  app.addHook('onClose', wakeUps.close);
  const photoStore = await openPhotoStore(dataDir);
  return {
    db,
    wakeUps,
    photoStore,
    previews: createPreviews({ dataDir, photoStore, log }),
    signingKey,
    authenticate: authenticateWith(db),
  };
};

/**
 * The whole server, not yet listening. Takes what `readSettings` gives, and `webRoot` to serve the
 * web app, `logger` (pino's options), and for tests `now`, `inMemory` and `pageSizes`.
 */
export const buildServer = async (options) => {
  const { webRoot, publicUrl, logger, logLevel, now = Date.now, pageSizes = PAGE_SIZES } = options;
  const { signUp = 'open' } = options;
  const app = Fastify({
    logger: Boolean(logger ?? logLevel) && withoutSecrets({ level: logLevel ?? 'info', ...logger }),
    trustProxy: options.trustProxy,
    bodyLimit: LIMITS.pushBytes,
    // Long enough for 5 MB over a poor mobile connection.
    requestTimeout: 10 * MINUTE_MS,
    frameworkErrors: sendRefusal,
  });
  try {
    const services = { ...(await openServices(app, options)), now, pageSizes, publicUrl, signUp };
    for (const [name, service] of Object.entries(services)) app.decorate(name, service);
    await finishRestore(app);
    await redateTokens(app.db, now());
  } catch (error) {
    await app.close();
    throw error;
  }
  app.decorateRequest('user', null).decorateRequest('tokenHash', null);
  acceptBurstsFirst(app);
  applyConventions(app);
  drainOnClose(app);
  scheduleUpkeep(app);
  if (webRoot) app.register(webPlugin, { webRoot, sentryDsn: options.sentryDsn });
  app.register(apiRoutes);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  return app;
};
