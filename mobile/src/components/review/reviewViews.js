/** What a photo is, such as "Result" or "Extra photo". */
export const kindOf = ({ role }, { t }) =>
  t(role === 'item' ? 'common.result' : `trail.kind.${role}`);

/** "Result: Towels folded". */
export const labelOf = (photo, trail) =>
  trail.t('review.photoOf', {
    name: kindOf(photo, trail),
    title: photo.title ?? trail.t('trail.issues.untitled'),
  });

/** Who took a photo and when. A gallery pick has no capture time. */
export const captionOf = ({ takenBy, capturedAt }, { nameOf, shortTimeOf }) =>
  [nameOf(takenBy), capturedAt && shortTimeOf(capturedAt)].filter(Boolean).join(' · ');

/** A photo as the full-screen viewer lists it. */
export const reviewViewOf = (photo, trail, name = kindOf(photo, trail)) => ({
  photoId: photo.id,
  name,
  label: trail.t('review.photoOf', { name, title: photo.title }),
  caption: captionOf(photo, trail),
});

/** Whether there may be a picture to enlarge. This device may hold a sound copy of a damaged one. */
export const isViewable = (photo) => Boolean(photo?.uploadedAt) && !photo.undecodable;
