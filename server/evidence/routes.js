import contentDisposition from 'content-disposition';
import Negotiator from 'negotiator';
import * as z from 'zod';
import { canSeeTurnover, ensure, evidenceFileName, fields, LANGUAGES } from '#core';
import { findMember } from '../auth/membership.js';
import { readRows } from '../db/rows.js';
import { holdTurn } from '../http/holdTurn.js';
import { turns } from '../turns.js';
import { streamArchive } from './archive.js';
import { checkEvidence } from './check.js';
import { openDossier } from './dossier.js';
import { streamReport, unlessSlow } from './report/stream.js';

const EXPORTS = {
  pdf: { type: 'application/pdf', stream: streamReport, summary: 'The evidence report' },
  zip: { type: 'application/zip', stream: streamArchive, summary: 'The evidence with originals' },
};

const params = z.object({ id: fields.id });
const querystring = z.object({ lang: fields.language.optional() });

const languageOf = (request) =>
  request.query.lang ?? new Negotiator(request).language(LANGUAGES) ?? 'en';

// Old clients read only the ASCII name; the library's own stand-in for it holds question marks.
const attachment = (name) => contentDisposition(name, { fallback: name.replace(/[^ -~]/g, '_') });

const needTurnover = async (db, { user, params }) => {
  const [turnover] = await readRows(db, 'turnovers', 'id', [params.id]);
  const member = turnover && (await findMember(db, user.id, turnover.workspaceId));
  ensure(member && canSeeTurnover(member, turnover), 'not_found');
  return turnover;
};

const evidenceRoutes = async (app) => {
  const serveTurnover = (path, schema, answer) =>
    app.get(
      `/turnovers/:id/${path}`,
      { onRequest: app.authenticate, exposeHeadRoute: false, schema: { params, ...schema } },
      async (request, reply) => {
        const turnover = await needTurnover(app.db, request);
        const parties = [request.user.id, turnover.workspaceId];
        // The wait may have been long, so the turnover and the right to see it are read again.
        const inTurn = (open) =>
          turns.checks(parties, async () => open(app, await needTurnover(app.db, request)));
        return answer({ turnover, parties, inTurn }, request, reply);
      },
    );

  app.get('/evidence-key', { schema: { summary: 'The public keys of the seals' } }, (_, reply) =>
    reply
      .type('application/x-pem-file')
      .send(app.signingKey.published.map((key) => key.publicPem).join('')),
  );

  serveTurnover(
    'verify',
    { summary: 'Check the stored evidence against its seal' },
    async ({ inTurn }) => (await inTurn(checkEvidence)).verdict,
  );

  for (const [extension, { type, stream, summary }] of Object.entries(EXPORTS)) {
    const send = async ({ turnover, parties, inTurn }, request, reply) => {
      const opening = holdTurn(turns.exports, parties, reply).then(() => inTurn(openDossier));
      // A failure by then gets its own status. A later one cuts the download short.
      await unlessSlow(opening);
      return reply
        .type(type)
        .header('content-disposition', attachment(evidenceFileName(turnover, extension)))
        .send(stream(opening, languageOf(request), app));
    };
    serveTurnover(`evidence.${extension}`, { summary, querystring }, send);
  }
};

export default evidenceRoutes;
