import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Tappable from '../common/Tappable';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';

/**
 * A `Photo` that a tap opens full screen. `set` lists the photos to flip between there, this one
 * included, each as `{photoId, label, name, caption?}`. With `onOpen` the caller shows the viewer.
 */
const ZoomablePhoto = ({ set, onOpen, ...photo }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { photoId, label } = photo;
  if (!photoId) return <Photo {...photo} />;
  return (
    <>
      <Tappable
        aria-label={t('review.viewer.open', { label })}
        onPress={() => (onOpen ? onOpen(photoId) : setOpen(true))}
      >
        <Photo {...photo} />
      </Tappable>
      {open && (
        <PhotoViewer
          photos={set ?? [{ photoId, label }]}
          firstId={photoId}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default ZoomablePhoto;
