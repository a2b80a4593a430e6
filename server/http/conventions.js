import { validatorCompiler } from 'fastify-type-provider-zod';
import { invalidField } from '#core';
import { sendRefusal } from './refusals.js';

const refuseFirstField = ([{ instancePath, message }]) =>
  invalidField(instancePath.slice(1).replaceAll('/', '.') || 'input', message);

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

/** What holds for every route: zod schemas, one error format, and no caching unless a route asks. */
export const applyConventions = (app) => {
  app.setValidatorCompiler(validatorCompiler).setSchemaErrorFormatter(refuseFirstField);
  // Reply schemas describe the API and are checked by its clients, not for each reply here.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(sendRefusal);
  acceptEmptyBodies(app);
};

export const addApiHeaders = (_request, reply, done) => {
  reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  done();
};
