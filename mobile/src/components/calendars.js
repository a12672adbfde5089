import chunk from 'lodash/chunk.js';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  addMonths,
  datesBetween,
  formatDay,
  formatMonth,
  weekdaysOf,
  weekOf,
} from '#domain/time.js';
import { useSession } from '@/hooks/device';
import { Row, Stack, Text, Touch } from './basics';
import { Button } from './buttons';
import { centred, corner, outline, palette, TARGET, tones } from './theme';

const dayAndMonth = (date) => formatDay(date).slice(4);

const PERIODS = {
  day: { step: addDays, name: formatDay },
  week: {
    step: (date, weeks) => addDays(date, 7 * weeks),
    name: (date, company) => Object.values(weekOf(date, company)).map(dayAndMonth).join(' – '),
  },
  month: { step: addMonths, name: formatMonth },
};

/** Steps a date by a `period`: a day, a week or a month. */
export function Pager({ period, date, onChange }) {
  const { company } = useSession();
  const { step, name } = PERIODS[period];
  return (
    <Row spread>
      <Button
        iconOnly
        repeatable
        icon="chevron-back"
        label={`Previous ${period}`}
        onPress={() => onChange(step(date, -1))}
      />
      <Text kind="heading" centre>
        {name(date, company)}
      </Text>
      <Button
        iconOnly
        repeatable
        icon="chevron-forward"
        label={`Next ${period}`}
        onPress={() => onChange(step(date, 1))}
      />
    </Row>
  );
}

/** One of seven cells in a line. `spoken` says what its `text`, `note` and `tone` mean. */
export function DayCell({ text, note, spoken, tone, chosen, ringed, ...touch }) {
  const ink = chosen ? 'light' : tone;
  return (
    <Touch
      aria-label={`${text} ${note ?? ''}: ${spoken}${chosen ? ', chosen' : ''}`}
      style={[
        styles.cell,
        styles.day,
        ink && { backgroundColor: tones[ink].fill },
        ringed && styles.ringed,
      ]}
      {...touch}
    >
      <Text kind="mono" tone={ink} maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
      <Text kind="tiny" tone={ink} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {note ?? '\u00a0'}
      </Text>
    </Touch>
  );
}

export const WeekLine = (props) => <View style={styles.week} {...props} />;

const WeekdayNames = () => (
  <WeekLine aria-hidden>
    {weekdaysOf(useSession().company).map(({ label }) => (
      <Text key={label} kind="tiny" centre style={styles.cell}>
        {label}
      </Text>
    ))}
  </WeekLine>
);

/** The days of a range, in weeks. `describe(date)` gives a day's other DayCell props. */
export function DayGrid({ range: { from, to }, today, describe, onPress }) {
  const { company } = useSession();
  function cell(date) {
    if (date < from || date > to) return <View key={date} style={[styles.cell, styles.blank]} />;
    const { spoken, ...look } = describe(date);
    const label = [formatDay(date), spoken].filter(Boolean).join(', ');
    return (
      <DayCell
        key={date}
        testID={`day-${date}`}
        text={Number(date.slice(8))}
        spoken={label}
        ringed={date === today}
        onPress={() => onPress(date)}
        {...look}
      />
    );
  }
  return (
    <Stack gap="hair">
      <WeekdayNames />
      {chunk(datesBetween(weekOf(from, company).from, weekOf(to, company).to), 7).map((week) => (
        <WeekLine key={week[0]}>{week.map(cell)}</WeekLine>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: 3 },
  cell: { flex: 1 },
  blank: outline('transparent'),
  day: {
    ...centred,
    ...outline(palette.line, corner.control),
    minHeight: TARGET,
    backgroundColor: palette.card,
  },
  ringed: { borderColor: palette.accent },
});
