import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { bannerTones, layout, radius, space } from '../../theme';
import ActionButton from '../common/ActionButton';

/** Tells of a `usePass`'s nearly black shot, and leaves the shutter free for the next. */
const DarkNotice = ({ pass: { camera, darkStep, retake, acceptDark } }) => {
  const { t } = useTranslation();
  const retakeLit = () => {
    if (!camera.torch) camera.toggleTorch();
    retake(darkStep);
  };
  return (
    <View role="alert" style={styles.notice}>
      <Text style={styles.text}>{t('run.dark.message', { title: darkStep.title })}</Text>
      <View style={layout.wrap}>
        <ActionButton
          small
          variant="outline"
          title={t('run.dark.keep')}
          onPress={acceptDark}
          style={styles.button}
        />
        <ActionButton
          small
          icon="flash"
          title={t('run.dark.retake')}
          onPress={retakeLit}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: space.sm,
    margin: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: bannerTones.warning.fill,
  },
  text: { fontSize: 15, fontWeight: '700', color: bannerTones.warning.text },
  button: { flexGrow: 1 },
});

export default DarkNotice;
