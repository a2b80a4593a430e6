import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, space, TAP_SIZE } from '../../theme';
import Tappable from '../common/Tappable';
import Photo from '../photos/Photo';
import CameraButton from './CameraButton';

/**
 * The row under the thumb. `lastShot` has no `photoId` until it is safe on the device. `actions` are
 * up to two of `{title, onPress}`.
 */
const CaptureControls = ({ shutter, lastShot, onRetake, actions }) => {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.row]}>
      <View style={[layout.fill, styles.side]}>
        {lastShot && (
          <Tappable
            aria-label={t('run.retakeOf', { title: lastShot.step.title })}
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
        {actions.map((action) => (
          <CameraButton key={action.title} {...action} style={styles.button} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // As high as two buttons, so that the shutter never moves.
  row: { gap: space.md, minHeight: 2 * TAP_SIZE + space.sm },
  side: { alignItems: 'center', gap: space.sm },
  retake: { alignItems: 'center', gap: space.xs },
  last: { width: 76, backgroundColor: colors.ink },
  button: {
    width: '100%',
    maxWidth: 112,
    paddingHorizontal: space.xs,
  },
  label: { fontSize: 14, fontWeight: '600', textAlign: 'center', color: colors.onDark },
});

export default CaptureControls;
