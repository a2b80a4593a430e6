import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, radius, space } from '../../theme';
import Tappable from '../common/Tappable';
import Photo from '../photos/Photo';

const SideButton = ({ title, onPress }) => (
  <Tappable onPress={onPress} style={styles.button}>
    <Text style={styles.label}>{title}</Text>
  </Tappable>
);

/** The row under the thumb. `lastShot` has no `photoId` until it is safe on the device. */
const CaptureControls = ({ shutter, lastShot, onRetake, onNotApplicable, onSkip }) => {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.row]}>
      <View style={[layout.fill, styles.side]}>
        {lastShot && (
          <Tappable
            aria-label={t('run.retakeOf', { title: lastShot.item.titleSnapshot })}
            onPress={onRetake}
            style={styles.retake}
          >
            <Photo photoId={lastShot.photoId} label="" emptyIcon="hourglass" style={styles.last} />
            <Text style={styles.label}>{t('run.retake')}</Text>
          </Tappable>
        )}
      </View>
      {shutter}
      <View style={[layout.fill, styles.side]}>
        <SideButton title={t('common.na')} onPress={onNotApplicable} />
        <SideButton title={t('run.skip')} onPress={onSkip} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: space.md },
  side: { alignItems: 'center', gap: space.sm },
  retake: { alignItems: 'center', gap: space.xs },
  last: { width: 76, backgroundColor: colors.ink },
  button: {
    width: '100%',
    maxWidth: 112,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.body,
    backgroundColor: colors.ink,
  },
  label: { fontSize: 14, fontWeight: '600', textAlign: 'center', color: colors.onDark },
});

export default CaptureControls;
