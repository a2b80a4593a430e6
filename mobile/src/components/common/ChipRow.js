import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, radius, space } from '../../theme';
import Tappable from './Tappable';

/**
 * One choice among a few `{value, label}` options. With `fill` they share the whole width. With
 * `many`, `value` lists the chosen ones, and `onChange` gets the one that was tapped.
 */
const ChipRow = ({ label, options, value, onChange, fill, many }) => (
  <View role={many ? 'group' : 'radiogroup'} aria-label={label} style={layout.wrap}>
    {options.map((option) => {
      const chosen = many ? value.includes(option.value) : option.value === value;
      return (
        <Tappable
          key={String(option.value)}
          role={many ? 'checkbox' : 'radio'}
          aria-checked={chosen}
          onPress={() => onChange(option.value)}
          style={[styles.chip, fill && styles.filling, chosen && styles.chosen]}
        >
          <Text style={[styles.label, chosen && styles.chosenLabel]}>{option.label}</Text>
        </Tappable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  filling: { flexGrow: 1, paddingHorizontal: space.xs },
  chosen: { borderColor: colors.accentBorder, backgroundColor: colors.accentSoft },
  label: { fontSize: 14, fontWeight: '600', color: colors.body },
  chosenLabel: { color: colors.accentStrong },
});

export default ChipRow;
