import multipart from '@fastify/multipart';
import * as z from 'zod';
import { ensure, fields, replies, requests } from '#core';
import { readRows } from '../db/rows.js';
import { turns } from '../turns.js';
import { canSeePhoto } from './access.js';
import { checkPhoto } from './damage.js';
import { FORM_LIMITS } from './form.js';
import { sendPhotoFile } from './send.js';
import { createUploadHandler } from './upload.js';

const FOR_A_YEAR = 'private, max-age=31536000, immutable';

const sendPhoto = async (app, { user, params, query: { size }, headers }, reply) => {
  const [photo] = await readRows(app.db, 'photos', 'id', [params.id]);
  ensure(photo && (await canSeePhoto(app.db, user, photo)), 'not_found');
  ensure(photo.uploadedAt, 'photo_not_arrived');

  const etag = `"${photo.sha256}-${size}"`;
  // `Vary` keeps a browser from answering one account with what another fetched.
  const caching = { etag, 'cache-control': FOR_A_YEAR, vary: 'Authorization' };
  if (headers['if-none-match'] === etag) return reply.code(304).headers(caching).send();
  const status = await turns.downloads([user.id, photo.workspaceId], () => checkPhoto(app, photo));
  ensure(status === 'intact', 'photo_damaged');
  return sendPhotoFile(app, photo, size, reply, caching);
};

const photoRoutes = async (app) => {
  await app.register(multipart, { limits: FORM_LIMITS });

  app.post(
    '/photos',
    {
      onRequest: app.authenticate,
      config: { form: requests.upload.extend({ file: z.file() }) },
      schema: {
        summary: 'Upload the bytes of a recorded photo',
        consumes: ['multipart/form-data'],
        response: { 200: replies.upload },
      },
    },
    createUploadHandler(app),
  );

  app.get(
    '/photos/:id',
    {
      onRequest: app.authenticate,
      schema: {
        summary: "Get a photo's exact bytes, or a preview",
        params: z.object({ id: fields.id }),
        querystring: requests.photo,
      },
    },
    (request, reply) => sendPhoto(app, request, reply),
  );
};

export default photoRoutes;
