import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { useLingering } from '../../utils/useLingering';
import Tappable from '../common/Tappable';

// Nobody aims this fast, so a second tap this soon would shoot the next item by accident.
const DOUBLE_TAP_MS = 400;
// A quicker shot would only make the button flicker.
const SLOW_SHOT_MS = 150;

const Shutter = ({ camera, onShot }) => {
  const { t } = useTranslation();
  const lastTap = useRef(-Infinity);
  const [shooting, setShooting] = useState(false);
  const busy = useLingering(shooting, SLOW_SHOT_MS);
  const disabled = busy || camera.status !== 'ready';

  const shoot = async ({ timeStamp }) => {
    if (camera.isShooting() || Math.abs(timeStamp - lastTap.current) < DOUBLE_TAP_MS) return;
    lastTap.current = timeStamp;
    setShooting(true);
    const shot = await camera.shoot();
    setShooting(false);
    if (shot) onShot(shot);
  };

  return (
    <Tappable
      aria-label={t('run.camera.shutter')}
      aria-busy={busy}
      disabled={disabled}
      onPress={shoot}
      style={[styles.ring, disabled && styles.disabled]}
    >
      <View style={styles.disc}>
        {busy && <ActivityIndicator aria-hidden color={colors.dark} />}
      </View>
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
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.onDark,
  },
  disabled: { opacity: 0.3 },
});

export default Shutter;
