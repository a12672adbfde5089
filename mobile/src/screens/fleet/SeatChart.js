import { StyleSheet, View } from 'react-native';
import { formatDay } from '#domain/time.js';
import { Row, Stack, Text } from '@/components';
import { palette } from '@/components/theme';

const HEIGHT = 64;

/** A bar a day: the seats that sailed in grey, and those with a guest in them in blue. */
export function SeatChart({ days }) {
  const scale = HEIGHT / Math.max(1, ...days.map(({ seats }) => seats));
  return (
    <Stack gap="hair">
      <View
        role="img"
        aria-label={`Guests and seats on each of the last ${days.length} days`}
        style={styles.chart}
      >
        {days.map(({ date, seats, guests }) => (
          <View key={date} style={[styles.seats, { height: Math.max(1, seats * scale) }]}>
            <View style={{ height: guests * scale, backgroundColor: palette.accent }} />
          </View>
        ))}
      </View>
      <Row spread>
        <Text kind="tiny">{formatDay(days[0].date)}</Text>
        <Text kind="tiny">Today</Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  seats: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.line },
});
