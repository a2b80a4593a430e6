/** Each purpose that a photo can have, and the field that names what it is of. */
export const PHOTO_PARENTS = {
  result: 'turnoverItemId',
  found: 'turnoverItemId',
  extra: 'turnoverItemId',
  reference: 'itemId',
  issue: 'issueId',
};

/** The purpose of a photo that states none. */
export const usualPurposeOf = (photo) =>
  Object.keys(PHOTO_PARENTS).find((purpose) => photo[PHOTO_PARENTS[purpose]]);
