import { readRows } from '../db/rows.js';

/** The rows that core's `buildEvidence` takes. */
export const readEvidenceRows = async (db, turnover) => {
  const ofTurnover = (table) => readRows(db, table, 'turnoverId', [turnover.id]);
  const turnoverItems = (await ofTurnover('turnoverItems')).filter((item) => !item.dropped);
  const referenceIds = turnoverItems.map((item) => item.referencePhotoIdSnapshot).filter(Boolean);
  const references = await readRows(db, 'photos', 'id', referenceIds);
  return {
    turnover,
    turnoverItems,
    photos: [...references, ...(await ofTurnover('photos'))],
    events: await ofTurnover('events'),
    issues: await ofTurnover('issues'),
  };
};
