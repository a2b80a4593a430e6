import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import AppText from '../common/AppText';

/** A label and its value on one line, or on two where they do not fit. */
const LabelledValue = ({ label, value, labelWidth = 84 }) => (
  <View style={styles.line}>
    <AppText variant="meta" style={{ minWidth: labelWidth }}>
      {label}
    </AppText>
    <AppText selectable variant="label" style={[layout.shrink, styles.value]}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  value: { fontSize: 13 },
});

export default LabelledValue;
