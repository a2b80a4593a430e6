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

// iOS draws its picker as a tall wheel, so there it opens in a sheet.
const WheelInSheet = ({ label, chosenLabel, children }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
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
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {children}
          <ActionButton title={t('common.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
};

/** One choice among `{value, label}` options. A value may be null. */
const Dropdown = ({ label, hint, error, options, value, onChange }) => {
  const onIos = Platform.OS === 'ios';
  const picker = (
    <Picker
      aria-label={label}
      selectedValue={value ?? ''}
      onValueChange={(_, index) => onChange(options[index].value)}
      style={!onIos && styles.picker}
    >
      {options.map((option) => (
        <Picker.Item key={option.value ?? ''} value={option.value ?? ''} label={option.label} />
      ))}
    </Picker>
  );
  const chosenLabel = options.find((option) => option.value === (value ?? null))?.label;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={layout.field}>
        {onIos ? <WheelInSheet {...{ label, chosenLabel }}>{picker}</WheelInSheet> : picker}
      </View>
    </FieldFrame>
  );
};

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
