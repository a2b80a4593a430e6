import { StyleSheet, Text, View } from 'react-native';
import { bannerTones, colors, space } from '../../theme';

/** What to fix and how it should look, over the live picture so that the picture keeps its size. */
const ItemGuidance = ({ item, round }) => {
  const toFix = item.redoRound === round && item.reviewNote;
  if (!toFix && !item.instructionSnapshot) return null;
  return (
    <View style={styles.band}>
      {toFix && (
        <Text numberOfLines={3} style={[styles.text, styles.toFix]}>
          {toFix}
        </Text>
      )}
      {item.instructionSnapshot && (
        <Text numberOfLines={3} style={styles.text}>
          {item.instructionSnapshot}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: space.sm,
    paddingHorizontal: space.page,
    backgroundColor: colors.ink,
    opacity: 0.88,
  },
  text: { fontSize: 15, color: colors.onDark },
  toFix: { fontWeight: '700', color: bannerTones.warning.border },
});

export default ItemGuidance;
