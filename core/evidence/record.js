import { formatOf } from './formats/index.js';

const byCreation = (a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);

/**
 * A turnover's evidence. `rows` is `{turnover, turnoverItems, photos, events, issues}`, where
 * `photos` holds the turnover's own rows and its items' reference photos, and no others.
 *
 * `record` is what the seal signs, and once sealed it depends on nothing that can still change.
 * `later` is the rest: photos that were added or arrived after the approval, and the issues as they
 * stand now.
 */
export const buildEvidence = (rows) => {
  const { turnover, issues = [] } = rows;
  const { record, laterPhotos } = formatOf(turnover).buildRecord(rows);
  return { record, later: { photos: laterPhotos, issues: [...issues].sort(byCreation) } };
};

export const photoNotes = (photo, turnover) => formatOf(turnover).photoNotes(photo, turnover);

/** `pending` is an approval made on this device that the server has yet to seal. */
export const sealStateOf = ({ sealed, turnover }) => {
  if (sealed) return 'sealed';
  return turnover.state === 'approved' ? 'pending' : 'unsealed';
};

/** The figures of a record's summary. Photos count once they have arrived, references aside. */
export const countEvidence = ({ items, photos }) => {
  const count = (rows, test) => rows.filter(test).length;
  const taken = photos.filter((photo) => photo.kind !== 'reference');
  return {
    items: items.length,
    withPhoto: count(items, (item) => taken.some((p) => p.id === item.photoId && p.uploadedAt)),
    notApplicable: count(items, (item) => item.naReason),
    flagged: count(items, (item) => item.status === 'flagged'),
    photos: count(taken, (photo) => photo.uploadedAt),
    replaced: count(taken, (photo) => photo.replaced),
    neverArrived: count(taken, (photo) => photo.neverArrived),
    capturedOffline: count(taken, (photo) => photo.capturedOffline),
  };
};
