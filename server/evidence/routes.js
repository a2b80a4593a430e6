import contentDisposition from 'content-disposition';
import Negotiator from 'negotiator';
import * as z from 'zod';
import { canSeeTurnover, ensure, evidenceFileName, fields, LANGUAGES } from '#core';
import { findMember } from '../auth/membership.js';
import { readRows } from '../db/rows.js';
import { holdTurn } from '../http/holdTurn.js';
import { turns } from '../turns.js';
import { streamArchive } from './archive.js';
import { openDossier } from './dossier.js';
import { streamReport } from './report/stream.js';
import { wordingFor } from './wording.js';

const EXPORTS = {
  pdf: { type: 'application/pdf', stream: streamReport, summary: 'The evidence report' },
  zip: { type: 'application/zip', stream: streamArchive, summary: 'The evidence with originals' },
};

const params = z.object({ id: fields.id });
const querystring = z.object({ lang: fields.language.optional() });

const languageOf = (request) =>
  request.query.lang ?? new Negotiator(request).language(LANGUAGES) ?? 'en';

const verdictOf = (dossier) => {
  const { record, later, intact, signatureValid, recordMatches, keyFingerprint } = dossier;
  const results = (photos, afterSeal) =>
    photos
      .filter(({ status }) => status)
      .map(({ id, status }) => ({ id, intact: status === 'intact', status, afterSeal }));
  return {
    intact,
    sealed: dossier.sealState !== 'unsealed',
    sealedAt: record.turnover.sealedAt,
    signatureValid,
    recordMatches,
    keyFingerprint,
    checkedAt: dossier.checkedAt,
    photos: [...results(record.photos, false), ...results(later.photos, true)],
  };
};

// Old clients read only the ASCII name; the library's own stand-in for it holds question marks.
const attachment = (name) => contentDisposition(name, { fallback: name.replace(/[^ -~]/g, '_') });

const needTurnover = async (db, { user, params }) => {
  const [turnover] = await readRows(db, 'turnovers', 'id', [params.id]);
  const member = turnover && (await findMember(db, user.id, turnover.workspaceId));
  ensure(member && canSeeTurnover(member, turnover), 'not_found');
  return turnover;
};

const evidenceRoutes = async (app) => {
  const serveDossier = (path, schema, answer, lane) =>
    app.get(
      `/turnovers/:id/${path}`,
      { onRequest: app.authenticate, exposeHeadRoute: false, schema: { params, ...schema } },
      async (request, reply) => {
        const turnover = await needTurnover(app.db, request);
        const parties = [request.user.id, turnover.workspaceId];
        if (lane) await holdTurn(lane, parties, reply);
        // The wait may have been long, so the turnover and the right to see it are read again.
        const dossier = await turns.checks(parties, async () =>
          openDossier(app, await needTurnover(app.db, request)),
        );
        return answer(dossier, request, reply);
      },
    );

  app.get('/evidence-key', { schema: { summary: 'The public keys of the seals' } }, (_, reply) =>
    reply
      .type('application/x-pem-file')
      .send(app.signingKey.published.map((key) => key.publicPem).join('')),
  );

  serveDossier('verify', { summary: 'Check the stored evidence against its seal' }, verdictOf);

  for (const [extension, { type, stream, summary }] of Object.entries(EXPORTS)) {
    const send = (dossier, request, reply) =>
      reply
        .type(type)
        .header('content-disposition', attachment(evidenceFileName(dossier.record, extension)))
        .send(stream(dossier, wordingFor(dossier, languageOf(request)), app.signingKey));
    serveDossier(`evidence.${extension}`, { summary, querystring }, send, turns.exports);
  }
};

export default evidenceRoutes;
