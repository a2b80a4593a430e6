import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { discardUnsaved, leaveUnsaved, showInForm } from '../../store/actions';
import { showError } from '../common/errorText';

/** A route's `unsavedIds`. A list of one comes back from the address as that id alone. */
export const unsavedIdsOf = ({ params }) => [params?.unsavedIds ?? []].flat();

/**
 * The unsaved photos in this screen's form, beginning with those that it was opened with. They are
 * kept in the route, so that a reloaded page shows them again. A form that goes away unasked leaves
 * them to "Not sent".
 */
export const useUnsavedPhotos = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [ids, setIds] = useState(() => unsavedIdsOf(route));
  // A slow camera answers after later renders, or after the form has closed.
  const latest = useRef({ ids, closed: false }).current;

  const show = (shown) => {
    if (latest.closed) return shown.forEach(leaveUnsaved);
    latest.ids = shown;
    setIds(shown);
    navigation.setParams({ unsavedIds: shown.length > 0 ? shown : undefined });
  };
  const hide = (hidden) => show(latest.ids.filter((id) => !hidden.includes(id)));

  const discard = async (unwanted = latest.ids) => {
    hide(unwanted);
    for (const id of unwanted) {
      await discardUnsaved(id).catch(showError);
      leaveUnsaved(id);
    }
  };

  useEffect(() => {
    latest.closed = false;
    for (const id of latest.ids) {
      showInForm(id).then((unsaved) => unsaved || hide([id]), showError);
    }
    return () => {
      latest.closed = true;
      latest.ids.forEach(leaveUnsaved);
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only as the form opens and closes
  }, []);

  const add = (id) => show([...latest.ids, id]);
  const count = ids.length;
  return {
    ids,
    add,
    discard,

    async replace(id) {
      const earlier = latest.closed ? [] : latest.ids;
      add(id);
      await discard(earlier);
    },

    /** Empties a form that stays open after its Save. */
    release() {
      latest.ids.forEach(leaveUnsaved);
      show([]);
    },

    /** For `useDiscardGuard`. Leaving is the only way out of a stranded form, so it costs no photo. */
    onLeaving: ({ stranded }) =>
      stranded
        ? { message: count > 0 ? t('forms.photosWait', { count }) : undefined }
        : {
            message: count > 0 ? t('forms.photosGoToo', { count }) : undefined,
            onDiscard: discard,
          },
  };
};
