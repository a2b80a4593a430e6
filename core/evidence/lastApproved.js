import { turnoverItemIdFor } from '../ids.js';

// Nearly always the latest turnover has it, so a long history is read a little at a time.
const TURNOVERS_AT_ONCE = 10;

/**
 * A checklist item's result in the latest approved turnover that was finished by `before` and has
 * one: a photo row, or null. `getMany(table, ids)` reads rows, in any order.
 */
export const findLastApproved = async (getMany, { turnovers, itemId, before }) => {
  const earlier = turnovers
    .filter(({ state, submittedAt }) => state === 'approved' && submittedAt <= before)
    .sort((a, b) => (a.submittedAt < b.submittedAt ? 1 : -1));
  while (earlier.length > 0) {
    const ids = earlier.splice(0, TURNOVERS_AT_ONCE).map(({ id }) => turnoverItemIdFor(id, itemId));
    const items = await getMany('turnoverItems', ids);
    const photos = await getMany('photos', items.map((item) => item.photoId).filter(Boolean));
    const [latest] = ids.flatMap((id) =>
      photos.filter(
        (photo) => photo.turnoverItemId === id && photo.uploadedAt && !photo.undecodable,
      ),
    );
    if (latest) return latest;
  }
  return null;
};
