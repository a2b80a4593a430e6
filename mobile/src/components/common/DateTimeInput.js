import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { knownZone } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { colors, layout } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

/** `value` is an ISO instant, picked on the clocks of `timeZone`. */
const DateTimeInput = ({ label, value, timeZone, onChange }) => {
  const { i18n } = useTranslation();
  const picking = { value: new Date(value), timeZoneName: knownZone(timeZone) };
  const onValueChange = (_, date) => onChange(date.toISOString());

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picking}
        mode="datetime"
        aria-label={label}
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.accentStrong}
        onValueChange={onValueChange}
        style={styles.compact}
      />
    );
  }

  // Android has one dialog for the day and another for the time.
  const askTime = (_, day) =>
    DateTimePickerAndroid.open({ ...picking, mode: 'time', value: day, onValueChange });
  const askDay = () =>
    DateTimePickerAndroid.open({ ...picking, mode: 'date', onValueChange: askTime });
  const shown = formatDateTime(value, timeZone);
  return (
    <Tappable
      aria-label={label}
      aria-valuetext={shown}
      onPress={askDay}
      style={[layout.field, layout.row, styles.box]}
    >
      <Icon name="calendar-outline" />
      <AppText style={styles.value}>{shown}</AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start' },
  box: { paddingHorizontal: 14 },
  value: { flex: 1, fontSize: 16, color: colors.ink },
});

export default DateTimeInput;
