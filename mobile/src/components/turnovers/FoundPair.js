import { useState } from 'react';
import ActionButton from '../common/ActionButton';
import Photo from '../photos/Photo';
import RecordedPhoto, { frameOf } from '../photos/RecordedPhoto';
import SideBySide from '../photos/SideBySide';
import LastApprovedSheet from './LastApprovedSheet';
import { useTrail } from './TrailContext';
import { viewOf } from './viewOf';

/**
 * An item as it was found beside its `result`, if it has one, and the button that compares it with
 * how it was last left. The photos are rows, or those of `describeEvidence`.
 */
const FoundPair = ({ title, found, result }) => {
  const trail = useTrail();
  const { t } = trail;
  const [comparing, setComparing] = useState(false);
  const captions = [t('trail.kind.found'), t('trail.compare.cleaned')];
  const photos = [found, result].filter(Boolean);
  const set = photos.map((photo, side) => viewOf(photo, captions[side], title, trail));
  const style = frameOf(found);
  const [left, right] = photos.map((photo, side) => (
    <RecordedPhoto key={photo.id} label={set[side].label} {...{ photo, set, style }} />
  ));

  return (
    <>
      <SideBySide
        captions={captions}
        reference={left}
        result={
          right ?? <Photo emptyIcon="camera-outline" emptyText={t('trail.noPhoto')} style={style} />
        }
      />
      <ActionButton
        small
        variant="outline"
        icon="git-compare-outline"
        title={t('trail.compare.action')}
        onPress={() => setComparing(true)}
      />
      {comparing && <LastApprovedSheet {...{ title, found }} onClose={() => setComparing(false)} />}
    </>
  );
};

export default FoundPair;
