import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import AppText from '../common/AppText';

/** Each `[label, value]` on one line, or on two where they do not fit. A falsy row is left out. */
const ValueList = ({ rows, labelWidth = 84 }) => (
  <View style={styles.list}>
    {rows.filter(Boolean).map(([label, value]) => (
      <View key={label} style={styles.row}>
        <AppText variant="meta" style={{ minWidth: labelWidth }}>
          {label}
        </AppText>
        <AppText selectable variant="label" style={[layout.shrink, styles.value]}>
          {value}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  value: { fontSize: 13 },
});

export default ValueList;
