import { describeExcerpt, invalidField } from '#core';
import { openDossier } from './dossier.js';
import { readStatements } from './statements.js';

/** What the short report is made from: a turnover's dossier, and its `excerpt` for `query.rooms`. */
export const openShortDossier = async (app, turnover, query, member) => {
  const dossier = await openDossier(app, turnover);
  const excerpt = describeExcerpt(dossier.evidence, query.rooms);
  if (excerpt.rooms.length < new Set(query.rooms).size) {
    throw invalidField('rooms', 'Name only rooms of this turnover.');
  }
  const statements = await readStatements(app.db, turnover.propertyId, query, member);
  return { ...dossier, ...statements, excerpt };
};
