import { ScrollView, StyleSheet, Text } from 'react-native';
import { bannerTones, colors, space } from '../../theme';

/** What to fix and how it should look, in full. What would hide too much of the picture scrolls. */
const StepGuidance = ({ step: { id, toFix, instruction } }) => {
  if (!toFix && !instruction) return null;
  return (
    <ScrollView
      key={id}
      tabIndex={0}
      persistentScrollbar
      style={styles.band}
      contentContainerStyle={styles.content}
    >
      {toFix && <Text style={[styles.text, styles.toFix]}>{toFix}</Text>}
      {instruction && <Text style={styles.text}>{instruction}</Text>}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  band: { flexGrow: 0, maxHeight: '50%', backgroundColor: colors.ink, opacity: 0.88 },
  content: { paddingVertical: space.sm, paddingHorizontal: space.page },
  text: { fontSize: 15, color: colors.onDark },
  toFix: { fontWeight: '700', color: bannerTones.warning.border },
});

export default StepGuidance;
