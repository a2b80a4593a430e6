import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';

const ProgressBar = ({ progress: { completed, total }, style }) => {
  const { t } = useTranslation();
  const backgroundColor = completed === total ? colors.success : colors.accent;
  return (
    <View
      role="progressbar"
      aria-label={t('run.progress', { completed, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={completed}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${(100 * completed) / total}%`, backgroundColor }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  bar: { height: '100%', borderRadius: radius.round },
});

export default ProgressBar;
