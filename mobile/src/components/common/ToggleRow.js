import { StyleSheet, Switch, View } from 'react-native';
import { colors, layout, TAP_SIZE } from '../../theme';
import AppText from './AppText';

const ToggleRow = ({ label, hint, value, onChange }) => (
  <View style={[layout.row, styles.row]}>
    <View style={layout.fill}>
      <AppText variant="label">{label}</AppText>
      {hint && <AppText variant="meta">{hint}</AppText>}
    </View>
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={12}
      trackColor={{ true: colors.accentBorder, false: colors.chipBorder }}
      activeThumbColor={colors.accentStrong}
      style={styles.toggle}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { minHeight: TAP_SIZE },
  toggle: { height: 28 },
});

export default ToggleRow;
