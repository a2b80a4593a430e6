import { Pressable, StyleSheet } from 'react-native';
import { layout, TAP_SIZE } from '../../theme';

const Tappable = ({ style, ...props }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, pressed && layout.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TAP_SIZE, minWidth: TAP_SIZE },
});

export default Tappable;
