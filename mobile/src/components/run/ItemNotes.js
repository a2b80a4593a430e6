import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { retryEntry } from '../../store/actions';
import { bannerTones, layout, radius, space } from '../../theme';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import { describeErrorCode } from '../common/errorText';
import ZoomablePhoto from '../photos/ZoomablePhoto';

/** Why the reviewer sent an item back, beside the photo that they judged. */
export const RedoReason = ({ item, earlierPhoto }) => {
  const { t } = useTranslation();
  const neverArrived = earlierPhoto && !earlierPhoto.uploadedAt;
  const fallback = neverArrived ? t('run.redo.neverArrived') : t('run.redo.noNote');
  return (
    <View style={[layout.row, styles.reason]}>
      <View style={layout.fill}>
        <Text style={styles.reasonTitle}>{t('run.redo.why')}</Text>
        <AppText variant="label">{item.reviewNote ?? fallback}</AppText>
      </View>
      {earlierPhoto?.uploadedAt && (
        <ZoomablePhoto
          photoId={earlierPhoto.id}
          label={t('run.redo.earlierPhoto', { title: item.titleSnapshot })}
          style={styles.earlier}
        />
      )}
    </View>
  );
};

/** What went wrong with an item's photo, and what to do about it. `stuck` is its Outbox entry. */
export const PhotoProblem = ({ item, stuck, editable, onRetake }) => {
  const { t } = useTranslation();
  // A newer photo, or N/A, has taken the place of the stuck one.
  const entry = stuck && (item.status === 'pending' || stuck.photoId === item.photoId) && stuck;
  if (item.photoLost || entry?.state === 'lost') {
    return (
      <Banner
        tone="error"
        title={t('run.problem.gone')}
        message={editable ? t('run.problem.goneRetake') : t('run.problem.goneHostKnows')}
        actionLabel={editable && t('run.retake')}
        onAction={onRetake}
      />
    );
  }
  if (!entry) return null;
  return (
    <Banner
      tone="error"
      title={t('run.problem.notSent')}
      message={describeErrorCode(entry.lastError)}
      actionLabel={t('common.retry')}
      onAction={() => retryEntry(entry.id)}
    />
  );
};

const styles = StyleSheet.create({
  reason: {
    padding: space.gap,
    borderRadius: radius.control,
    backgroundColor: bannerTones.warning.fill,
  },
  reasonTitle: { fontSize: 13, fontWeight: '800', color: bannerTones.warning.text },
  earlier: { width: 72 },
});
