import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import * as z from 'zod';
import { ERRORS, opEnvelope, OPS, replies } from '#core';

const manifest = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

const toJson = (schema, io = 'input') => {
  const { $schema, ...json } = z.toJSONSchema(schema, { io });
  return json;
};

const reference = (name) => ({ $ref: `#/components/schemas/${name}` });

const componentSchemas = () => ({
  Refusal: toJson(
    z.object({ error: replies.refusal.shape.error.extend({ code: z.enum(Object.keys(ERRORS)) }) }),
  ),
  Op: { oneOf: Object.keys(OPS).map(reference) },
  ...Object.fromEntries(
    Object.entries(OPS).map(([op, { payload }]) => [
      op,
      toJson(opEnvelope.extend({ op: z.literal(op), payload })),
    ]),
  ),
});

const describeRoute = ({ schema = {}, url, route }) => {
  const { body = route.config?.form, querystring, params, response = {}, ...rest } = schema;
  const inputs = Object.entries({ body, querystring, params }).filter(([, input]) => input);
  const outputs = Object.entries(response).map(([status, output]) => [status, toJson(output)]);
  const described = {
    ...rest,
    ...Object.fromEntries(inputs.map(([part, input]) => [part, toJson(input)])),
    response: { 200: {}, ...Object.fromEntries(outputs) },
    security: route.onRequest ? [{ token: [] }] : [],
  };
  return { url, schema: described };
};

const addComponents = ({ openapiObject: document }) => {
  document.components.schemas = componentSchemas();
  const refusal = { 'application/json': { schema: reference('Refusal') } };
  for (const operation of Object.values(document.paths).flatMap(Object.values)) {
    operation.responses.default = { description: 'A refusal', content: refusal };
  }
  // The route takes any op so that a malformed one is rejected alone; these are the ones it applies.
  const push = document.paths['/sync/push'].post.requestBody.content['application/json'];
  push.schema.properties.ops.items = reference('Op');
  return document;
};

/** Serves `/openapi.json`, made from the zod schemas of the routes that are added after this. */
export const describeApi = async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: manifest.name, description: manifest.description, version: manifest.version },
      servers: [{ url: app.publicUrl ?? '/' }],
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
    transformObject: addComponents,
  });
  app.get('/openapi.json', { schema: { summary: 'Get this description' } }, () => app.swagger());
};
