import { StyleSheet, Text } from 'react-native';
import { colors, radius, space } from '../../theme';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import { useBusyAction } from '../common/useBusyAction';

const CameraButton = ({ title, icon, onPress, style }) => {
  const [press] = useBusyAction(onPress);
  return (
    <Tappable aria-label={title} onPress={press} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} color={colors.onDark} />}
      <Text style={styles.label}>{title}</Text>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.body,
    backgroundColor: colors.ink,
  },
  label: {
    flexShrink: 1,
    fontSize: 14,
    fontWeight: '600',
    textAlign: 'center',
    color: colors.onDark,
  },
});

export default CameraButton;
