import { ensure } from '#core';
import { readRows } from '../db/rows.js';

/** What a link shows of one of `describeEvidence`'s items, in the order of the work. */
export const photosShownOf = ({ found, result, further }) => [
  ...further.filter(({ role }) => role === 'found'),
  ...[found, result].filter(Boolean),
  ...further.filter(({ role }) => role === 'extra'),
];

/**
 * `{photo, item}` for one of the same photos. It goes by the rows, since describing the turnover
 * again for each of its photos would take time by the square of their number.
 */
export const needShownPhoto = async (db, turnover, id) => {
  const [photo] = await readRows(db, 'photos', 'id', [id]);
  ensure(photo?.turnoverId === turnover.id && photo.turnoverItemId, 'not_found');
  const [item] = await readRows(db, 'turnoverItems', 'id', [photo.turnoverItemId]);
  const isShown = item.photoId === id || ['found', 'extra'].includes(photo.purpose);
  const isSealed = photo.uploadedAt && !turnover.missingAtSeal.includes(id);
  ensure(isShown && isSealed && !photo.undecodable, 'not_found');
  return { photo, item };
};
