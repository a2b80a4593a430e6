import { fromWallClock, toWallClock } from '@rental-checklist/core';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { colors, layout, radius } from '../../theme';

const instantIn = (input, timeZone) =>
  input.validity.valid ? fromWallClock(input.value, timeZone) : null;

/** While the date is half typed, the value is null. */
const DateTimeInput = ({ label, value, timeZone, onChange }) => {
  const input = useRef(null);
  // Only a value that came from elsewhere is written, so that typing is never disturbed.
  useEffect(() => {
    if (value && value !== instantIn(input.current, timeZone))
      input.current.value = toWallClock(value, timeZone);
  }, [value, timeZone]);
  return (
    <View style={layout.field}>
      <input
        ref={input}
        type="datetime-local"
        aria-label={label}
        required
        min="2000-01-01T00:00"
        max="2999-12-31T23:59"
        onChange={({ target }) => onChange(instantIn(target, timeZone))}
        style={inputStyle}
      />
    </View>
  );
};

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
