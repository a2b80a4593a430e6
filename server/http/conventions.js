import { validatorCompiler } from 'fastify-type-provider-zod';
import { invalidField } from '#core';
import { readBodiesInTurn } from './bodies.js';
import { sendRefusal } from './refusals.js';

const refuseFirstField = ([{ instancePath, message }]) =>
  invalidField(instancePath.slice(1).replaceAll('/', '.') || 'input', message);

/** What holds for every route: zod schemas, one error format, and no caching unless a route asks. */
export const applyConventions = (app) => {
  app.setValidatorCompiler(validatorCompiler).setSchemaErrorFormatter(refuseFirstField);
  // Reply schemas describe the API and are checked by its clients, not for each reply here.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(sendRefusal);
  readBodiesInTurn(app);
};

export const addApiHeaders = (_request, reply, done) => {
  reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  done();
};
