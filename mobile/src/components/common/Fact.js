import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

/** One line of small print on a card, after its icon. */
const Fact = ({ icon, color, children }) => (
  <View style={[layout.row, styles.fits]}>
    <Icon name={icon} size={15} color={color} />
    <AppText variant="meta" style={[styles.fits, color && { color }]}>
      {children}
    </AppText>
  </View>
);

// Without these a long word widens the line instead of breaking.
const styles = StyleSheet.create({ fits: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });

export default Fact;
