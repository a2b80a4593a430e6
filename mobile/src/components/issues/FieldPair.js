import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';

/** Short fields side by side, or one under the other where they do not fit. */
const FieldPair = ({ children }) => (
  <View style={[layout.wrap, styles.pair]}>
    {Children.map(children, (child) => child && <View style={styles.field}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 130 },
});

export default FieldPair;
