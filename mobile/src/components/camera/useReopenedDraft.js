import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { reopenDraft } from '../../store/actions';
import { showError } from '../common/errorText';

/** Calls `onDraft(photoId)` if the form was opened for an unsaved photo: its route's `draftId`. */
export const useReopenedDraft = (onDraft) => {
  const draftId = useRoute().params?.draftId;
  useEffect(() => {
    if (!draftId) return;
    reopenDraft(draftId)
      .then((unsaved) => unsaved && onDraft(draftId))
      .catch(showError);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only as the form opens
  }, []);
};
