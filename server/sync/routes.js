import compress from '@fastify/compress';
import { replies, requests } from '#core';
import { openLongReader } from '../db/longReader.js';
import { serializePage } from './page.js';
import { answerPush } from './push.js';
import { answerPull } from './waitingPull.js';

const syncRoutes = async (app) => {
  // A page of history shrinks several times over even at the fastest level.
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1, chunkSize: 256 * 1024 },
    threshold: 16 * 1024,
    // A stream holds half a megabyte until it ends, too much for each of a crowd's small replies.
    syncThreshold: 256 * 1024,
    globalDecompression: false,
  });
  const longReader = await openLongReader(app.db);
  app.decorate('longReader', longReader ?? app.db);
  app.addHook('onClose', async () => longReader?.destroy());
  const stamped = (reply) => ({ serverTime: new Date(app.now()).toISOString(), ...reply });

  app.post(
    '/sync/push',
    {
      onRequest: app.authenticate,
      config: { tooManyValues: 'too_many_ops' },
      schema: {
        summary: 'Apply a batch of ops',
        body: requests.push,
        response: { 200: replies.push },
      },
    },
    async (request) => stamped(await answerPush(app, request)),
  );

  app.get(
    '/sync/pull',
    {
      onRequest: app.authenticate,
      schema: {
        summary: 'Get what changed since a cursor',
        querystring: requests.pull,
        response: { 200: replies.pull },
      },
    },
    async (request, reply) => {
      const page = stamped(await answerPull(app, request, reply));
      return reply.type('application/json; charset=utf-8').send(Buffer.from(serializePage(page)));
    },
  );
};

export default syncRoutes;
