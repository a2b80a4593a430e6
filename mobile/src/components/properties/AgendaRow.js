import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import AppText from '../common/AppText';
import Tappable from '../common/Tappable';

/** A title beside its `pills`, above one line of `details`. `action` is a button of its own. */
const AgendaRow = ({ title, pills, details, action, onPress, children }) => (
  <View style={styles.row}>
    <Tappable onPress={onPress} style={styles.summary}>
      <View style={[layout.wrap, styles.top]}>
        <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {pills}
      </View>
      <AppText variant="meta">{details.filter(Boolean).join(' · ')}</AppText>
      {children}
    </Tappable>
    {action}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  summary: { flex: 1, gap: 2, paddingVertical: space.sm, paddingHorizontal: space.md },
  top: { rowGap: 2, columnGap: 6 },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', fontSize: 15 },
});

export default AgendaRow;
