import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import AppText from '../common/AppText';

/** A label and its value on one line, or on two where they do not fit. */
const Fact = ({ label, value, valueStyle }) => (
  <View style={styles.fact}>
    <AppText variant="meta" style={styles.label}>
      {label}
    </AppText>
    <AppText selectable variant="label" style={[layout.shrink, styles.value, valueStyle]}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  label: { minWidth: 84 },
  value: { fontSize: 13 },
});

export default Fact;
