import { useState } from 'react';
import { useUnsavedPhotos } from '../camera/useUnsavedPhotos';

/** The photo in an item's form: `photoId` is the linked one, a new one (`unsavedId`) or null. */
export const useReferencePhoto = (item) => {
  const { ids, replace, discard, release, onLeaving } = useUnsavedPhotos();
  const [removedId, setRemovedId] = useState(null);
  const linkedPhotoId = item?.referencePhotoId ?? null;
  const unsavedId = ids.at(-1) ?? null;
  const photoId = unsavedId ?? (linkedPhotoId === removedId ? null : linkedPhotoId);
  const remove = () => {
    setRemovedId(linkedPhotoId);
    return discard();
  };
  return { photoId, unsavedId, linkedPhotoId, replace, reset: release, remove, onLeaving };
};
