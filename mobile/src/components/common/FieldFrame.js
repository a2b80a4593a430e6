import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import { describeFieldError } from './errorText';

/** A label above a control, and its hint or react-hook-form error beneath. */
const FieldFrame = ({ label, hint, error, children }) => (
  <View style={styles.frame}>
    <AppText variant="label">{label}</AppText>
    {children}
    {error && (
      <AppText variant="error" role="alert">
        {describeFieldError(error)}
      </AppText>
    )}
    {!error && hint && <AppText variant="meta">{hint}</AppText>}
  </View>
);

const styles = StyleSheet.create({ frame: { gap: 6, marginBottom: 4 } });

export default FieldFrame;
