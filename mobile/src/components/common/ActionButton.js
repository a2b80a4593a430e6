import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { colors, radius, space } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import { useBusyAction } from './useBusyAction';

const VARIANTS = {
  filled: { fill: colors.accentStrong, ink: colors.onDark },
  grey: { fill: colors.grey, ink: colors.ink },
  outline: { fill: colors.card, ink: colors.accentStrong, border: colors.accent },
  danger: { fill: colors.danger, ink: colors.onDark },
  text: { fill: 'transparent', ink: colors.accentStrong },
  dangerText: { fill: 'transparent', ink: colors.dangerStrong },
};

/** An async `onPress` shows a spinner, ignores further taps, and toasts its error. */
const ActionButton = ({
  title,
  onPress,
  variant = 'filled',
  icon,
  small,
  disabled,
  style,
  ...props
}) => {
  const [press, busy] = useBusyAction(onPress);
  const { fill, ink, border = fill } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={title}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: fill, borderColor: border },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {icon && !busy && <Icon name={icon} color={ink} size={small ? 18 : 20} />}
      <Text
        style={[styles.label, small && styles.smallLabel, { color: ink }, busy && styles.hidden]}
      >
        {title}
      </Text>
      {busy && <ActivityIndicator aria-hidden color={ink} style={StyleSheet.absoluteFill} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 14,
    paddingHorizontal: 20,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  small: { paddingVertical: space.sm, paddingHorizontal: space.md, gap: 6 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 16, fontWeight: '600', textAlign: 'center' },
  smallLabel: { fontSize: 14 },
  hidden: { opacity: 0 },
});

export default ActionButton;
