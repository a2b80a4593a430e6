import { View } from 'react-native';
import { colors, layout, radius } from '../../theme';
import { fromWallClock, toWallClock } from './wallClock';

/** While the date is half typed, the value is null. */
const DateTimeInput = ({ label, value, timeZone, onChange }) => (
  <View style={layout.field}>
    <input
      type="datetime-local"
      aria-label={label}
      required
      min="2000-01-01T00:00"
      max="2999-12-31T23:59"
      defaultValue={value ? toWallClock(value, timeZone) : ''}
      onChange={({ target }) =>
        onChange(target.validity.valid ? fromWallClock(target.value, timeZone) : null)
      }
      style={inputStyle}
    />
  </View>
);

const inputStyle = {
  height: 46,
  padding: '0 14px',
  border: 0,
  borderRadius: radius.control,
  font: '16px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  color: colors.ink,
  background: 'none',
};

export default DateTimeInput;
