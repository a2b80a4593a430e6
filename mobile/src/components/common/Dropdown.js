import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Sheet from './Sheet';
import Tappable from './Tappable';

const Choices = ({ label, options, value, onChange, style }) => (
  <Picker
    aria-label={label}
    selectedValue={value ?? ''}
    onValueChange={(_, index) => onChange(options[index].value)}
    style={style}
  >
    {options.map((option) => (
      <Picker.Item key={option.value ?? ''} value={option.value ?? ''} label={option.label} />
    ))}
  </Picker>
);

// The wheel reports each value that it comes to rest on, so only Done chooses.
const WheelSheet = ({ label, options, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const [turnedTo, turnTo] = useState();
  const choose = () => {
    onClose();
    if (turnedTo !== undefined && turnedTo !== value) onChange(turnedTo);
  };
  const shown = turnedTo === undefined ? value : turnedTo;
  return (
    <Sheet title={label} onClose={onClose}>
      <Choices label={label} options={options} value={shown} onChange={turnTo} />
      <ActionButton title={t('common.done')} onPress={choose} />
    </Sheet>
  );
};

// iOS draws its picker as a tall wheel, so there it opens in a sheet.
const WheelInSheet = (choice) => {
  const { label, options, value = null } = choice;
  const [open, setOpen] = useState(false);
  const chosenLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={chosenLabel}
        onPress={() => setOpen(true)}
        style={[layout.row, styles.closed]}
      >
        <AppText style={styles.chosen}>{chosenLabel}</AppText>
        <Icon name="chevron-down" size={18} />
      </Tappable>
      {open && <WheelSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
};

/** One choice among `{value, label}` options. A value may be null. */
const Dropdown = ({ hint, error, ...choice }) => (
  <FieldFrame label={choice.label} hint={hint} error={error}>
    <View style={layout.field}>
      {Platform.OS === 'ios' ? (
        <WheelInSheet {...choice} />
      ) : (
        <Choices {...choice} style={styles.picker} />
      )}
    </View>
  </FieldFrame>
);

const styles = StyleSheet.create({
  picker: {
    width: '100%',
    minHeight: 46,
    paddingHorizontal: space.gap,
    borderWidth: 0,
    borderRadius: radius.control,
    fontSize: 16,
    color: colors.ink,
    backgroundColor: 'transparent',
  },
  closed: { flexGrow: 1, paddingHorizontal: 14 },
  chosen: { flex: 1, fontSize: 16, color: colors.ink },
});

export default Dropdown;
