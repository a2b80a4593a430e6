import {
  canBeBefore,
  describeDamage,
  describeLoosePhotos,
  ensure,
  findUsualBefore,
  invalidField,
} from '#core';
import { readRows } from '../db/rows.js';
import { checkPhotos } from '../photos/damage.js';
import { measurePhoto } from '../photos/measure.js';
import { openDossier } from './dossier.js';
import { readStatements } from './statements.js';

const readChosen = async (db, issue, photoId) => {
  const [photo] = await readRows(db, 'photos', 'id', [photoId], { propertyId: issue.propertyId });
  ensure(photo, 'not_found');
  if (canBeBefore(photo, issue)) return photo;
  throw invalidField('before', 'Choose an uploaded photo that was taken before the report.');
};

const describeLoose = async (app, photos) => {
  const statuses = await checkPhotos(app, photos);
  const verdict = { photos: [] };
  for (const { id, fileWidth, storagePath, workspaceId } of photos) {
    const status = statuses.get(id);
    // The first release took a photo's size on trust.
    const measured =
      status === 'intact' &&
      !fileWidth &&
      (await measurePhoto(app.photoStore.pathOf(storagePath), workspaceId));
    verdict.photos.push({ id, status, measured });
  }
  const unmarked = photos.map((photo) => ({ ...photo, damagedAt: null }));
  return describeLoosePhotos(unmarked, verdict);
};

/**
 * What a damage report is made from: `damage`, core's description of the issue, and the `dossiers`
 * of the turnovers that it draws on, each checked just now.
 */
export const openDamageDossier = async (app, issue, query, member) => {
  const { db } = app;
  const getMany = (table, ids) => readRows(db, table, 'id', ids);
  const turnovers = await readRows(db, 'turnovers', 'propertyId', [issue.propertyId]);
  const usual = await findUsualBefore(getMany, issue, turnovers);
  const isBeforeChosen = Boolean(query.before) && query.before !== usual?.id;
  const before = isBeforeChosen ? await readChosen(db, issue, query.before) : usual;
  const rows = [before, ...(await readRows(db, 'photos', 'issueId', [issue.id]))].filter(Boolean);

  const dossiers = [];
  for (const id of new Set([before?.turnoverId, issue.turnoverId].filter(Boolean))) {
    dossiers.push(
      await openDossier(
        app,
        turnovers.find((turnover) => turnover.id === id),
      ),
    );
  }
  const loose = await describeLoose(
    app,
    rows.filter((photo) => !photo.turnoverId),
  );
  const sources = [...dossiers.map(({ evidence }) => evidence), loose];
  const damage = describeDamage(issue, before?.id, sources);
  ensure(damage.after.length > 0, 'issue_without_photo');

  const [property] = await getMany('properties', [issue.propertyId]);
  const members = await readRows(db, 'members', 'workspaceId', [issue.workspaceId]);
  return {
    ...(await readStatements(db, issue.propertyId, query, member)),
    damage,
    dossiers,
    isBeforeChosen,
    home: damage.turnover ?? { propertyName: property.name, timezone: property.timezone },
    madeAt: new Date(app.now()).toISOString(),
    members: new Map(members.map((member) => [member.id, member])),
    pathOf: (photo) =>
      dossiers.find(({ evidence }) => evidence === photo.source)?.pathOf(photo) ??
      app.photoStore.pathOf(photo.storagePath),
  };
};
