import { describeNote } from '@rental-checklist/core';
import Remark from '../common/Remark';
import { useTrail } from '../turnovers/TrailContext';
import { kindOf } from './reviewViews';

/** What is odd about photos other than an item's result, each remark under its photo's kind. */
const PhotoRemarks = ({ photos }) => {
  const trail = useTrail();
  const { t } = trail;
  const remarksOn = (photo) =>
    [
      photo.absence === 'damaged' && t('trail.absence.damaged'),
      // A reference is meant to be old, and may well come from the gallery.
      ...(photo.kind === 'reference' ? [] : photo.notes).map((code) =>
        describeNote(code, photo, t),
      ),
    ]
      .filter(Boolean)
      .map((title) => t('review.photoOf', { name: kindOf(photo, trail), title }));

  return [...new Set(photos.filter(Boolean).flatMap(remarksOn))].map((text) => (
    <Remark key={text} tone="info" icon="information-circle" text={text} />
  ));
};

export default PhotoRemarks;
