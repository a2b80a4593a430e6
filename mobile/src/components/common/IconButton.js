import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import { useBusyAction } from './useBusyAction';

const IconButton = ({
  icon,
  label,
  onPress,
  color = colors.accentStrong,
  size = 24,
  style,
  ...props
}) => {
  const [press] = useBusyAction(onPress);
  return (
    <Tappable aria-label={label} onPress={press} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
