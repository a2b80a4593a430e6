import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import Pill from '../common/Pill';
import Photo from '../photos/Photo';
import RecordedPhoto, { frameOf } from '../photos/RecordedPhoto';
import { useTrail } from '../turnovers/TrailContext';
import { isViewable, labelOf } from './reviewViews';

/** The reference and the result: side by side, or with `large`, the result at the full width. */
const ReviewPair = ({ reference, result, large, onOpen }) => {
  const trail = useTrail();
  const { t } = trail;
  const enlarged = large && result;
  const style = frameOf(enlarged ? reference : (result ?? reference));
  // A photo that is still on its way from this device opens by itself.
  const opening = (photo) => ({
    label: labelOf(photo, trail),
    ...(isViewable(photo) && { onOpen }),
  });

  const referenceSide = reference ? (
    <>
      <RecordedPhoto photo={reference} {...opening(reference)} style={style} />
      <Pill label={t('common.reference')} style={styles.badge} />
    </>
  ) : (
    <Photo emptyText={t('common.noReference')} style={style} />
  );
  const resultSide = result ? (
    <RecordedPhoto photo={result} {...opening(result)} size={enlarged ? 'full' : 'thumb'} />
  ) : (
    <Photo emptyIcon="camera-outline" emptyText={t('trail.noPhoto')} style={style} />
  );

  return enlarged ? (
    <>
      {resultSide}
      {reference && <View style={styles.beneath}>{referenceSide}</View>}
    </>
  ) : (
    <View style={styles.pair}>
      <View style={layout.fill}>{referenceSide}</View>
      <View style={layout.fill}>{resultSide}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.xs },
  beneath: { width: '40%' },
  badge: { position: 'absolute', left: space.xs, bottom: space.xs, pointerEvents: 'none' },
});

export default ReviewPair;
