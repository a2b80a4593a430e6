import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { API_PATH, HASHED_FILE, SETTINGS_MARK } from './paths.js';

const DSN_TAG = '<meta name="sentry-dsn" content="';
const HIDDEN = { schema: { hide: true } };

// No upgrade-insecure-requests and no HSTS: the same headers serve localhost and an HTTPS proxy.
const securityHeaders = (sentryDsn) => ({
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web writes its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** Serves the app's web build, and its page for every path that is neither a file nor the API. */
export default async (app, { webRoot, sentryDsn = '' }) => {
  await app.register(helmet, securityHeaders(sentryDsn));
  await app.register(fastifyStatic, {
    root: webRoot,
    serve: false,
    preCompressed: true,
    dotfiles: 'ignore',
    setHeaders: (response) => response.setHeader('vary', 'accept-encoding'),
  });

  const sendFilledIn = async (reply, name, type, mark, text) => {
    const template = await readFile(join(webRoot, name), 'utf8');
    return reply
      .type(`${type}; charset=utf-8`)
      .header('cache-control', 'no-cache')
      .send(template.replace(mark, () => text));
  };

  // A change of settings changes the worker, so browsers replace their cached page.
  const settingsHash = createHash('sha256').update(sentryDsn).digest('hex');
  app.get('/sw.js', HIDDEN, (request, reply) =>
    sendFilledIn(reply, 'sw.js', 'text/javascript', SETTINGS_MARK, settingsHash),
  );

  const dsnTag = DSN_TAG + encodeURIComponent(sentryDsn);
  app.get('/*', HIDDEN, (request, reply) => {
    const path = request.params['*'];
    if (API_PATH.test(request.url)) return reply.callNotFound();
    if (HASHED_FILE.test(path)) return reply.sendFile(path, { immutable: true, maxAge: '1y' });
    if (extname(path) && path !== 'index.html') return reply.sendFile(path);
    return sendFilledIn(reply, 'index.html', 'text/html', DSN_TAG, dsnTag);
  });
};
