import { migrateRawName } from '../database/migrations.js';

// A raw shot's name says all about it, so the file alone is enough to recover the photo.

export const rawNameOf = ({ id, workspaceId, capturedAt, purpose, source, state, place }) => {
  const facts = [id, workspaceId, Date.parse(capturedAt), purpose, source, state];
  return `raw_${[...facts, ...Object.entries(place).flat()].join('_')}.jpg`;
};

/** Null for any other file. */
export const parseRawName = (fileName) => {
  const [, text] = /^raw_(.*)\.jpg$/.exec(migrateRawName(fileName)) ?? [];
  if (!text) return null;
  const [id, workspaceId, time, purpose, source, state, ...pairs] = text.split('_');
  const place = {};
  while (pairs.length > 0) place[pairs.shift()] = pairs.shift();
  if (place.round) place.round = Number(place.round);
  const capturedAt = new Date(Number(time)).toISOString();
  return { id, workspaceId, capturedAt, purpose, source, state, place, fileName };
};
