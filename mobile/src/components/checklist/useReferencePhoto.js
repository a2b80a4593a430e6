import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { closeDraft, discardDraft } from '../../store/actions';
import { useReopenedDraft } from '../camera/useReopenedDraft';

/**
 * The photo in an item's form: `photoId` is the linked one, a draft (`draftId`) or null.
 * A form that goes away unasked leaves its draft to "Not sent".
 */
export const useReferencePhoto = (item) => {
  const navigation = useNavigation();
  const [linkedPhotoId] = useState(item?.referencePhotoId ?? null);
  const [photoId, setPhotoId] = useState(linkedPhotoId);
  // A slow camera answers after later renders, or after the form has gone.
  const latest = useRef({ draftId: null, gone: false });

  const show = (draftId) => {
    latest.current.draftId = draftId;
    setPhotoId(draftId);
    // In the address, so that a reloaded page shows the photo again.
    navigation.setParams({ draftId: draftId ?? undefined });
  };

  const replace = async (draftId) => {
    const { draftId: earlierId, gone } = latest.current;
    if (gone) return closeDraft(draftId);
    show(draftId);
    if (earlierId) await discardDraft(earlierId).finally(() => closeDraft(earlierId));
  };

  /** Empties the form for the next item. Unlike `remove`, it deletes nothing. */
  const reset = () => {
    closeDraft(latest.current.draftId);
    show(null);
  };

  useReopenedDraft(replace);
  useEffect(() => {
    const form = latest.current;
    form.gone = false;
    return () => {
      form.gone = true;
      closeDraft(form.draftId);
    };
  }, []);

  const draftId = photoId === linkedPhotoId ? null : photoId;
  return { photoId, draftId, linkedPhotoId, replace, reset, remove: () => replace(null) };
};
