import { describeExcerpt, fromWallClock, invalidField } from '#core';
import { openDossier } from './dossier.js';
import { readStatements } from './statements.js';

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/** A check-in is usually known by the home's own clock. */
const instantOf = (time, { timezone }) =>
  HAS_OFFSET.test(time) ? time : fromWallClock(time, timezone);

/** What the short report is made from: a turnover's dossier, and its `excerpt` for `query.rooms`. */
export const openShortDossier = async (app, turnover, query, member) => {
  const dossier = await openDossier(app, turnover);
  const excerpt = describeExcerpt(dossier.evidence, query.rooms);
  if (excerpt.rooms.length < new Set(query.rooms).size) {
    throw invalidField('rooms', 'Name only rooms of this turnover, by their ids.');
  }
  const typed = { ...query, checkIn: query.checkIn && instantOf(query.checkIn, dossier.home) };
  const statements = await readStatements(app.db, turnover.propertyId, typed, member);
  return { ...dossier, ...statements, excerpt };
};
