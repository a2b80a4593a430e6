import * as z from 'zod';
import { ensure, fields, requests, sharedPhotoFileName } from '#core';
import { openDossier } from '../evidence/dossier.js';
import { readIssuer } from '../evidence/issuer.js';
import { wordingFor } from '../evidence/wording.js';
import { attachment, languageOf, prefersHtml } from '../http/negotiation.js';
import { lang } from '../http/query.js';
import { prepareRefusal, sendRefusal } from '../http/refusals.js';
import { checkPhoto } from '../photos/damage.js';
import { sendPhotoFile } from '../photos/send.js';
import { turns } from '../turns.js';
import { useLink } from './access.js';
import { LINK_HEADERS } from './frame.js';
import { evidencePage, refusalPage } from './page.js';
import { needShownPhoto } from './photos.js';

const HTML = 'text/html; charset=utf-8';
const params = z.object({ token: z.string() });

const sendPage = async (request, reply) => {
  const page = await useLink(request, 'page', turns.checks, async ({ link, turnover }) => {
    const dossier = await openDossier(request.server, turnover);
    const issuer = await readIssuer(request, link.workspaceId);
    return evidencePage({ ...dossier, ...wordingFor(dossier, languageOf(request)), link, issuer });
  });
  return reply.type(HTML).send(page);
};

const sendPhoto = async (request, reply) => {
  const { server: app, params, query } = request;
  const { photo, name } = await useLink(request, 'photo', turns.downloads, async ({ turnover }) => {
    const { photo, item } = await needShownPhoto(app.db, turnover, params.id);
    ensure((await checkPhoto(app, photo)) === 'intact', 'photo_damaged');
    const name = sharedPhotoFileName({
      propertyName: turnover.propertyNameSnapshot,
      timezone: turnover.timezoneSnapshot,
      title: item.titleSnapshot,
      capturedAt: !photo.fromGallery && photo.capturedAt,
    });
    return { photo, name };
  });
  // Inline, so that a tap on the picture enlarges it. The page's other link saves it.
  const headers = { 'content-disposition': attachment(name, 'inline') };
  return sendPhotoFile(app, photo, query.size, reply, headers);
};

// Whoever opens a link in a browser has never seen the API's JSON.
const sendAnyRefusal = (error, request, reply) => {
  if (!prefersHtml(request)) return sendRefusal(error, request, reply);
  const { code } = prepareRefusal(error, request, reply);
  return reply
    .type(HTML)
    .send(refusalPage(code, wordingFor({ evidence: {} }, languageOf(request))));
};

const linkRoutes = async (app) => {
  app.addHook('onRequest', async (_request, reply) => void reply.headers(LINK_HEADERS));
  app.setErrorHandler(sendAnyRefusal);

  app.get(
    '/shared/:token',
    {
      schema: {
        summary: "An approved turnover's page, for whoever has its link",
        params,
        querystring: z.object({ lang }),
      },
    },
    sendPage,
  );

  app.get(
    '/shared/:token/photos/:id',
    {
      schema: {
        summary: 'A photo of that page, or its preview',
        params: params.extend({ id: fields.id }),
        querystring: requests.photo,
      },
    },
    sendPhoto,
  );
};

export default linkRoutes;
