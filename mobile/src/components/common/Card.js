import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import Tappable from './Tappable';

/** With `onPress` the whole card is one button, so it must not hold another. */
const Card = ({ highlighted, style, ...props }) => {
  const Frame = props.onPress ? Tappable : View;
  return <Frame style={[styles.card, highlighted && styles.highlighted, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.unreadBorder, backgroundColor: colors.unread },
});

export default Card;
