import { takenFact } from '@rental-checklist/core';

/** A photo as the full-screen viewer lists it. */
export const viewOf = (photo, name, title, trail) => ({
  photoId: photo.id,
  name,
  label: trail.t('review.photoOf', { name, title }),
  caption: takenFact(photo, trail).join(' '),
});
