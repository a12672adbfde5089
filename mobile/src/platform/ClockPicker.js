import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { formatDate, formatTime, toIso } from '#domain/time.js';

const MODES = {
  date: {
    display: 'inline',
    format: formatDate,
    toDate: (date) => new Date(`${date}T12:00:00Z`),
    fromDate: (picked) => toIso(picked).slice(0, 10),
  },
  time: {
    display: 'spinner',
    format: formatTime,
    toDate: (time) => new Date(`2020-01-01T${time}:00Z`),
    fromDate: (picked) => toIso(picked).slice(11, 16),
  },
};

/**
 * Picks a date (YYYY-MM-DD) or a time (HH:mm), as `mode` says. The picker runs in UTC, so that the
 * phone's own time zone cannot shift the company's wall clock.
 */
export function ClockPicker({ mode, value, onChange, company, label, boxStyle, textStyle }) {
  const [open, setOpen] = useState(false);
  const { display, format, toDate, fromDate } = MODES[mode];
  const picker = {
    mode,
    value: toDate(value),
    timeZoneName: 'UTC',
    is24Hour: company.clockHours !== 12,
    onValueChange(_event, picked) {
      if (mode === 'date') setOpen(false);
      onChange(fromDate(picked));
    },
  };

  // As a component, Android's dialog would snap back to `value` whenever the form is redrawn.
  const press = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, firstDayOfWeek: company.weekStartsOn })
      : setOpen(!open);
  // iOS takes its clock from a locale.
  const clockLocale = picker.is24Hour ? 'en-GB' : 'en-US';

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={format(value, company)}
        style={boxStyle}
        onPress={press}
      >
        <Text style={textStyle}>{format(value, company)}</Text>
      </Pressable>
      {open && (
        <DateTimePicker
          {...picker}
          display={display}
          locale={mode === 'time' ? clockLocale : undefined}
          themeVariant="light"
        />
      )}
    </>
  );
}
