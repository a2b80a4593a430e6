import { StyleSheet, Text, View } from 'react-native';
import { pillTones, radius } from '../../theme';

const Pill = ({ label, tone = 'grey', style }) => (
  <View style={[styles.pill, { backgroundColor: pillTones[tone].fill }, style]}>
    <Text style={[styles.label, { color: pillTones[tone].text }]}>{label}</Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: 8,
    borderRadius: radius.round,
  },
  label: { fontSize: 11, fontWeight: '700' },
});

export default Pill;
