import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import AppText from '../common/AppText';
import Photo from '../photos/Photo';
import RecordedPhoto, { frameOf } from '../photos/RecordedPhoto';
import SideBySide from '../photos/SideBySide';
import { useTrail } from '../turnovers/TrailContext';

/** The reference and the result: side by side, or with `large`, the result at the card's width. */
const ReviewPair = ({ title, reference, earlier, photo, neverArrived, large, children }) => {
  const { t } = useTranslation();
  const { timeOf } = useTrail();
  const view = (row, name) => ({
    photoId: row.id,
    name,
    label: t('review.photoOf', { name, title }),
    caption: `${t('trail.captured')} ${timeOf(row.capturedAt)}`,
  });
  const views = {
    reference: reference && view(reference, t('common.reference')),
    earlier: earlier && view(earlier, t('trail.round', { round: earlier.round })),
    result: photo && view(photo, t('common.result')),
  };
  const set = Object.values(views).filter(Boolean);
  const enlarged = large && photo;
  const style = frameOf(enlarged ? reference : (photo ?? reference));

  const referenceSide = reference ? (
    <RecordedPhoto photo={reference} label={views.reference.label} set={set} style={style} />
  ) : (
    <Photo emptyText={t('common.noReference')} style={style} />
  );
  const resultSide = photo ? (
    <RecordedPhoto
      photo={photo}
      neverArrived={neverArrived}
      label={views.result.label}
      size={enlarged ? 'full' : 'thumb'}
      set={set}
    />
  ) : (
    <Photo emptyIcon="camera-outline" emptyText={t('trail.noPhoto')} style={style} />
  );

  if (!enlarged) {
    return (
      <>
        <SideBySide reference={referenceSide} result={resultSide} />
        {children}
      </>
    );
  }
  return (
    <>
      {resultSide}
      <View style={[layout.row, styles.beneath]}>
        <View style={styles.reference}>
          {referenceSide}
          <AppText variant="meta">{t('common.reference')}</AppText>
        </View>
        <View style={layout.fill}>{children}</View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  beneath: { alignItems: 'flex-start' },
  reference: { width: '36%', gap: 2 },
});

export default ReviewPair;
