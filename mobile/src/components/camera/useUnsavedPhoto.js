import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { showInForm } from '../../store/actions';
import { showError } from '../common/errorText';

/** Calls `onPhoto(photoId)` if the form was opened for an unsaved photo: its route's `unsavedId`. */
export const useUnsavedPhoto = (onPhoto) => {
  const unsavedId = useRoute().params?.unsavedId;
  useEffect(() => {
    if (!unsavedId) return;
    showInForm(unsavedId)
      .then((unsaved) => unsaved && onPhoto(unsavedId))
      .catch(showError);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only as the form opens
  }, []);
};
