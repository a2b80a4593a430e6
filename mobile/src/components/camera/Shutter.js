import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import Tappable from '../common/Tappable';

// Nobody aims this fast, so a second tap this soon would shoot the next item by accident.
const DOUBLE_TAP_MS = 400;

const Shutter = ({ camera, onShot }) => {
  const { t } = useTranslation();
  const lastTap = useRef(-Infinity);
  const disabled = camera.status !== 'ready';

  const shoot = async ({ timeStamp }) => {
    if (Math.abs(timeStamp - lastTap.current) < DOUBLE_TAP_MS) return;
    lastTap.current = timeStamp;
    const shot = await camera.shoot();
    if (shot) onShot(shot);
  };

  return (
    <Tappable
      aria-label={t('run.camera.shutter')}
      disabled={disabled}
      onPress={shoot}
      style={[styles.ring, disabled && styles.disabled]}
    >
      <View style={styles.disc} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: 84,
    height: 84,
    padding: space.xs,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: colors.onDark,
  },
  disc: { flex: 1, borderRadius: radius.round, backgroundColor: colors.onDark },
  disabled: { opacity: 0.3 },
});

export default Shutter;
