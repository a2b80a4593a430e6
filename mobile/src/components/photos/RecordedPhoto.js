import { shapeOf } from '@rental-checklist/core';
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
  aspectRatio: photo ? Math.min(Math.max(shapeOf(photo), 3 / 4), 16 / 9) : 4 / 3,
});

/** Until a photo is uploaded, only the person who took it can have its file. */
export const useHasFile = (photo, neverArrived) => {
  const { member } = useAccount();
  return !neverArrived && Boolean(photo.uploadedAt || photo.takenBy === member?.id);
};

const ABSENCE_ICONS = {
  waiting: 'cloud-upload-outline',
  neverArrived: 'cloud-offline-outline',
  undecodable: 'alert-circle-outline',
};

/** The picture of a photo, or why there is none. Other props are `ZoomablePhoto`'s. */
const RecordedPhoto = ({
  photo,
  neverArrived = photo.neverArrived,
  style = frameOf(photo),
  ...props
}) => {
  const { t } = useTranslation();
  const hasFile = useHasFile(photo, neverArrived);
  if (hasFile && !photo.undecodable) {
    return <ZoomablePhoto photoId={photo.id} fit="contain" style={style} {...props} />;
  }
  const noFile = neverArrived ? 'neverArrived' : 'waiting';
  const absence = hasFile ? 'undecodable' : noFile;
  return (
    <Photo
      emptyIcon={ABSENCE_ICONS[absence]}
      emptyText={t(`trail.absence.${absence}`)}
      style={style}
    />
  );
};

export default RecordedPhoto;
