import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { formatDate, wallClock } from '#domain/time.js';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };

/**
 * Picks a date (YYYY-MM-DD) or a time (HH:mm), as `mode` says. The picker runs in UTC, so that the
 * phone's own time zone cannot shift the company's wall clock.
 */
export function ClockPicker({ mode, value, onChange, label, testID, boxStyle, textStyle }) {
  const [open, setOpen] = useState(false);
  const inline = Platform.OS === 'ios';

  function pick(_event, picked) {
    setOpen(inline && mode === 'time');
    onChange(wallClock(picked, 'UTC')[mode]);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value}
        testID={testID}
        style={boxStyle}
        onPress={() => setOpen(!open)}
      >
        <Text style={textStyle}>{mode === 'date' ? formatDate(value) : value}</Text>
      </Pressable>
      {open && (
        <DateTimePicker
          mode={mode}
          value={new Date(mode === 'date' ? `${value}T12:00:00Z` : `2020-01-01T${value}:00Z`)}
          timeZoneName="UTC"
          is24Hour
          display={inline ? IOS_DISPLAYS[mode] : 'default'}
          themeVariant="light"
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
