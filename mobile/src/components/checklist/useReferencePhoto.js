import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { leaveUnsaved, discardUnsaved } from '../../store/actions';
import { useUnsavedPhoto } from '../camera/useUnsavedPhoto';

/**
 * The photo in an item's form: `photoId` is the linked one, a draft (`unsavedId`) or null.
 * A form that goes away unasked leaves its draft to "Not sent".
 */
export const useReferencePhoto = (item) => {
  const navigation = useNavigation();
  const [linkedPhotoId] = useState(item?.referencePhotoId ?? null);
  const [photoId, setPhotoId] = useState(linkedPhotoId);
  // A slow camera answers after later renders, or after the form has gone.
  const latest = useRef({ unsavedId: null, gone: false });

  const show = (unsavedId) => {
    latest.current.unsavedId = unsavedId;
    setPhotoId(unsavedId);
    // In the address, so that a reloaded page shows the photo again.
    navigation.setParams({ unsavedId: unsavedId ?? undefined });
  };

  const replace = async (unsavedId) => {
    const { unsavedId: earlierId, gone } = latest.current;
    if (gone) return leaveUnsaved(unsavedId);
    show(unsavedId);
    if (earlierId) await discardUnsaved(earlierId).finally(() => leaveUnsaved(earlierId));
  };

  /** Empties the form for the next item. Unlike `remove`, it deletes nothing. */
  const reset = () => {
    leaveUnsaved(latest.current.unsavedId);
    show(null);
  };

  useUnsavedPhoto(replace);
  useEffect(() => {
    const form = latest.current;
    form.gone = false;
    return () => {
      form.gone = true;
      leaveUnsaved(form.unsavedId);
    };
  }, []);

  const unsavedId = photoId === linkedPhotoId ? null : photoId;
  return { photoId, unsavedId, linkedPhotoId, replace, reset, remove: () => replace(null) };
};
