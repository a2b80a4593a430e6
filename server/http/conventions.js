import { parseInput } from '#core';
import { sendRefusal } from './refusals.js';

const validatorCompiler =
  ({ schema }) =>
  (value) => {
    try {
      return { value: parseInput(schema, value) };
    } catch (error) {
      return { error };
    }
  };

const acceptEmptyBodies = (app) => {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );
  // Some clients give an empty POST this type.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, _text, done) => done(null),
  );
};

// A connection that falls idle after shutdown has begun would otherwise hold the process open.
const closeConnectionsOnShutdown = (app) => {
  let timer;
  app.addHook('preClose', async () => {
    timer = setInterval(() => app.server.closeIdleConnections(), 50).unref();
  });
  app.addHook('onClose', async () => clearInterval(timer));
};

/** What holds for every route: zod schemas, one error format, and no caching unless a route asks. */
export const applyConventions = (app) => {
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas describe the API and are checked by its clients, not for each reply here.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(sendRefusal);
  acceptEmptyBodies(app);
  closeConnectionsOnShutdown(app);
};

export const addApiHeaders = (_request, reply, done) => {
  reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  done();
};
