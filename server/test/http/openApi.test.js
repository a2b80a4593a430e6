import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ERRORS, OPS } from '#core';
import { createClient, serverFor } from '../../../tests/support/index.js';

const describedBy = async (t) =>
  (await createClient(await serverFor(t)).request('GET', '/openapi.json')).body;

test('the description has each route, op and refusal code', async (t) => {
  const { paths, components } = await describedBy(t);
  const { schemas } = components;
  const bodyOf = (path, type) => paths[path].post.requestBody.content[type].schema;

  assert.deepEqual(bodyOf('/auth/signin', 'application/json').required, ['email', 'password']);
  assert.deepEqual(bodyOf('/photos', 'multipart/form-data').required, ['id', 'capturedAt', 'file']);
  const { $ref } = bodyOf('/sync/push', 'application/json').properties.ops.items;
  assert.equal($ref, '#/components/schemas/Op');
  assert.deepEqual(
    schemas.Op.oneOf.map((op) => schemas[op.$ref.split('/').at(-1)].properties.op.const),
    Object.keys(OPS),
  );
  assert.deepEqual(schemas['turnover.submit'].properties.payload.required, ['id', 'round']);
  assert.deepEqual(schemas.Refusal.properties.error.properties.code.enum, Object.keys(ERRORS));
  assert.deepEqual(paths['/sync/pull'].get.security, [{ token: [] }]);
  assert.deepEqual(paths['/health'].get.security, []);
});
