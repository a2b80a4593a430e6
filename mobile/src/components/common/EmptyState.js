import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

/** Children are the way forward, usually a button. */
const EmptyState = ({ icon, title, message, children }) => (
  <View style={styles.frame}>
    <View style={styles.badge}>
      <Icon name={icon} size={34} color={colors.accent} />
    </View>
    <AppText variant="section" style={layout.centred}>
      {title}
    </AppText>
    {Boolean(message) && <AppText style={[layout.centred, styles.message]}>{message}</AppText>}
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 48,
    paddingHorizontal: space.page,
  },
  badge: { padding: space.page, borderRadius: radius.round, backgroundColor: colors.accentSoft },
  message: { maxWidth: 360 },
});

export default EmptyState;
