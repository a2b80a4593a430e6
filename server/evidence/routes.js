import * as z from 'zod';
import { damageReportFileName, evidenceFileName, fields, shortReportFileName } from '#core';
import { readRows } from '../db/rows.js';
import { optional } from '../http/query.js';
import { streamArchive } from './archive.js';
import { needPicture, streamCaptioned } from './caption.js';
import { checkEvidence } from './check.js';
import { openDamageDossier } from './damageDossier.js';
import { openDossier } from './dossier.js';
import { serveChecked, serveExport } from './exportRoute.js';
import { streamDamageReport, streamReport, streamShortReport } from './report/stream.js';
import { openShortDossier } from './shortDossier.js';

const PDF = 'application/pdf';

const rooms = optional(z.array(z.string()), (ids) => ids.toLowerCase().match(/[^\s,]+/g));

const checkIn = optional(
  z.iso.datetime({ local: true, offset: true, error: 'Give a time such as 2027-01-06T15:00.' }),
  // An offset's plus that was not escaped arrives as a space.
  (time) =>
    time
      .trim()
      .replace(/^(\S{10}) /, '$1T')
      .replace(' ', '+'),
);

const before = optional(z.guid('Give the id of a photo.').toLowerCase());

const evidenceRoutes = async (app) => {
  app.get('/evidence-key', { schema: { summary: 'The public keys of the seals' } }, (_, reply) =>
    reply
      .type('application/x-pem-file')
      .send(app.signingKey.published.map((key) => key.publicPem).join('')),
  );

  serveChecked(
    app,
    { table: 'turnovers', path: 'verify', summary: 'Check the stored evidence against its seal' },
    async ({ inTurn }) => (await inTurn((turnover) => checkEvidence(app, turnover))).verdict,
  );

  const wholeEvidence = (extension) => ({
    table: 'turnovers',
    path: `evidence.${extension}`,
    nameOf: (turnover) => evidenceFileName(turnover, extension),
    open: openDossier,
  });
  serveExport(app, {
    ...wholeEvidence('pdf'),
    summary: 'The evidence report',
    type: PDF,
    stream: streamReport,
  });
  serveExport(app, {
    ...wholeEvidence('zip'),
    summary: 'The evidence with originals',
    type: 'application/zip',
    stream: streamArchive,
  });

  serveExport(app, {
    table: 'turnovers',
    path: 'claim.pdf',
    summary: 'The short report',
    query: {
      reservation: optional(fields.statement),
      checkIn,
      rooms,
    },
    type: PDF,
    nameOf: shortReportFileName,
    open: openShortDossier,
    stream: streamShortReport,
  });

  serveExport(app, {
    table: 'turnovers',
    path: 'captioned.jpg',
    summary: 'A copy of one photo, above a strip with its times',
    query: { photo: fields.id },
    type: 'image/jpeg',
    nameOf: (turnover) => evidenceFileName(turnover, 'jpg'),
    async open(_, turnover, query) {
      const dossier = await openDossier(app, turnover);
      return { ...dossier, photo: needPicture(dossier, query.photo) };
    },
    stream: streamCaptioned,
  });

  serveExport(app, {
    table: 'issues',
    path: 'claim.pdf',
    summary: 'The damage report',
    query: {
      before,
      cost: optional(fields.statement),
      reservation: optional(fields.statement),
    },
    type: PDF,
    async nameOf(issue) {
      const [{ name, timezone }] = await readRows(app.db, 'properties', 'id', [issue.propertyId]);
      return damageReportFileName({ ...issue, propertyName: name, timezone });
    },
    open: openDamageDossier,
    stream: streamDamageReport,
  });
};

export default evidenceRoutes;
