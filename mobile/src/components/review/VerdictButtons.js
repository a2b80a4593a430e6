import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import IconButton from '../common/IconButton';

/** OK and Flag for one of `describeReview`'s entries: one over the other, unless `abreast`. */
const VerdictButtons = ({ entry: { id, title, verdict }, abreast, onAccept, onFlag }) => {
  const { t } = useTranslation();
  const [ok, flagged] = [verdict === 'ok', verdict === 'flagged'];
  const named = (name) => t('review.photoOf', { name, title });
  return (
    <View style={[styles.buttons, abreast && styles.abreast]}>
      <IconButton
        icon="checkmark"
        label={named(t('trail.status.ok'))}
        aria-pressed={ok}
        color={ok ? colors.onDark : colors.success}
        onPress={() => ok || onAccept(id)}
        style={[styles.button, ok && styles.ok]}
      />
      <IconButton
        icon={flagged ? 'flag' : 'flag-outline'}
        size={20}
        label={named(t(flagged ? 'review.editNote' : 'review.flag'))}
        color={flagged ? colors.onDark : colors.dangerStrong}
        onPress={() => onFlag(id)}
        style={[styles.button, flagged && styles.flagged]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: space.sm, alignSelf: 'flex-start' },
  abreast: { flexDirection: 'row' },
  button: {
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  ok: { borderColor: colors.success, backgroundColor: colors.success },
  flagged: { borderColor: colors.danger, backgroundColor: colors.danger },
});

export default VerdictButtons;
