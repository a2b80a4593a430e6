import { photoWords, sharedPhotoFileName } from '@rental-checklist/core';
import { StyleSheet, View } from 'react-native';
import { sharePhoto } from '../../store/sharing';
import { layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Pill from '../common/Pill';
import Photo from '../photos/Photo';
import RecordedPhoto, { useHasFile } from '../photos/RecordedPhoto';
import { useTrail } from '../turnovers/TrailContext';
import { viewOf } from '../turnovers/viewOf';

const SEAL_TONES = { sealed: 'green', unsealed: 'yellow', broken: 'red' };

/** Keeps the place of the "before", so that a damage photo is not taken for it. */
export const NoBefore = () => {
  const { t } = useTrail();
  return (
    <View style={styles.tile}>
      <AppText variant="cardTitle">{t('evidence.damage.before')}</AppText>
      <Photo emptyText={t('evidence.damage.noBefore')} />
    </View>
  );
};

/** One photo of a damage report, with its original a tap away. */
const DamagePhoto = ({ photo, isBefore, title, home }) => {
  const trail = useTrail();
  const { t } = trail;
  const when = t(isBefore ? 'evidence.damage.before' : 'evidence.damage.after');
  const { name } = photoWords(photo, trail);
  const view = viewOf(photo, when, isBefore ? photo.title : name, trail);
  const hasOriginal = useHasFile(photo, photo.neverArrived) && photo.recordedAt;
  const named = { ...home, title: `${when} ${title}`, capturedAt: photo.capturedAt };
  return (
    <View role="group" aria-label={view.label} style={styles.tile}>
      <View style={[layout.row, styles.heading]}>
        <AppText variant="cardTitle">{when}</AppText>
        <Pill
          tone={SEAL_TONES[photo.sealState]}
          label={t(`trail.seal.${photo.sealState}.title`)}
          style={styles.pill}
        />
      </View>
      <RecordedPhoto photo={photo} label={view.label} set={[view]} style={styles.picture} />
      <AppText variant="meta" style={styles.caption}>
        {`${isBefore ? photo.title : name}\n${view.caption}`}
      </AppText>
      {hasOriginal && (
        <ActionButton
          small
          variant="grey"
          icon="share-outline"
          title={t('evidence.damage.original')}
          onPress={() => sharePhoto(photo.id, sharedPhotoFileName(named))}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { width: '48%', alignSelf: 'stretch', gap: space.xs, marginBottom: space.xs },
  heading: { gap: space.xs },
  pill: { flexShrink: 1, alignSelf: 'center' },
  picture: { width: '100%', aspectRatio: 4 / 3 },
  caption: { flexGrow: 1 },
});

export default DamagePhoto;
