import * as z from 'zod';
import { canSeeTurnover, ensure, fields, isHost } from '#core';
import { findMember } from '../auth/membership.js';
import { readRows } from '../db/rows.js';
import { holdTurn } from '../http/holdTurn.js';
import { attachment, languageOf } from '../http/negotiation.js';
import { lang } from '../http/query.js';
import { turns } from '../turns.js';
import { readIssuer } from './issuer.js';
import { unlessSlow } from './report/stream.js';

const MAY_READ = { turnovers: canSeeTurnover, issues: isHost };

const needSubject = async (table, { server: { db }, user, params }) => {
  const [row] = await readRows(db, table, 'id', [params.id]);
  const member = row && (await findMember(db, user.id, row.workspaceId));
  ensure(member && MAY_READ[table](member, row), 'not_found');
  return { row, member };
};

/**
 * Serves `/<table>/:id/<path>` to those who may read the row. `answer` gets `inTurn(work)`, which
 * runs `work(row, member)` in the lane for checks.
 */
export const serveChecked = (app, { table, path, ...schema }, answer) =>
  app.get(
    `/${table}/:id/${path}`,
    {
      onRequest: app.authenticate,
      exposeHeadRoute: false,
      schema: { params: z.object({ id: fields.id }), ...schema },
    },
    async (request, reply) => {
      const { row } = await needSubject(table, request);
      const parties = [request.user.id, row.workspaceId];
      // The wait may have been long, so the row and the right to see it are read again.
      const inTurn = (work) =>
        turns.checks(parties, async () => {
          const now = await needSubject(table, request);
          return work(now.row, now.member);
        });
      return answer({ row, parties, inTurn }, request, reply);
    },
  );

/**
 * Serves a download. `open(app, row, query, member)` gives its dossier, which gains the issuer and
 * the parties in whose turns it is drawn, and `stream(opening, language, app)` its bytes.
 */
export const serveExport = (app, { query, type, nameOf, open, stream, ...route }) => {
  const querystring = z.object({ ...query, lang });
  serveChecked(app, { ...route, querystring }, async ({ row, parties, inTurn }, request, reply) => {
    const name = await nameOf(row);
    const withIssuer = async (current, member) => ({
      ...(await open(app, current, request.query, member)),
      issuer: await readIssuer(request, row.workspaceId),
      parties,
    });
    const opening = holdTurn(turns.exports, parties, reply).then(() => inTurn(withIssuer));
    // A failure by then gets its own status. A later one cuts the download short.
    await unlessSlow(opening);
    return reply
      .type(type)
      .header('content-disposition', attachment(name))
      .send(stream(opening, languageOf(request), app));
  });
};
