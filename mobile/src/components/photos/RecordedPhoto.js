import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/hooks';
import Photo from './Photo';
import ZoomablePhoto from './ZoomablePhoto';

// An upright photo at a laptop's width would not fit the window.
const TALLEST = 520;

/** A photo's own shape, within reason, so that no corner of the room is cropped away. */
export const frameOf = (photo) => ({
  width: '100%',
  maxHeight: TALLEST,
  aspectRatio: photo ? Math.min(Math.max(photo.width / photo.height, 3 / 4), 16 / 9) : 4 / 3,
});

/** Until a photo is uploaded, only the person who took it can have its file. */
export const useHasFile = (photo, neverArrived) => {
  const { member } = useAccount();
  return !neverArrived && Boolean(photo.uploadedAt || photo.takenBy === member?.id);
};

/** The picture of a photo row, or why there is none. Other props are `ZoomablePhoto`'s. */
const RecordedPhoto = ({ photo, neverArrived, style = frameOf(photo), ...props }) => {
  const { t } = useTranslation();
  if (useHasFile(photo, neverArrived)) {
    return <ZoomablePhoto photoId={photo.id} fit="contain" style={style} {...props} />;
  }
  return (
    <Photo
      emptyIcon={neverArrived ? 'cloud-offline-outline' : 'cloud-upload-outline'}
      emptyText={t(neverArrived ? 'trail.neverArrived' : 'trail.waiting')}
      style={style}
    />
  );
};

export default RecordedPhoto;
