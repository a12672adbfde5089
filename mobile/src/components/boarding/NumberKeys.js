import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text, Touch } from '@/components';
import { centred, corner, outline, palette, TARGET } from '@/components/theme';

/** A grid of large keys, `inset` where they type into a field. `spoken` gives a key's name for screen readers. */
export function NumberKeys({ keys, columns, chosen, inset, spoken = String, onPress, ...touch }) {
  const key = (value) => (
    <Touch
      key={value}
      aria-label={spoken(value)}
      style={[styles.place, styles.key, inset && styles.inset, value === chosen && styles.chosen]}
      onPress={() => onPress(value)}
      {...touch}
    >
      <Text
        kind={typeof value === 'number' ? 'figure' : 'strong'}
        tone={value === chosen ? 'light' : undefined}
      >
        {value}
      </Text>
    </Touch>
  );
  return (
    <Stack gap="tight">
      {chunk(keys, columns).map((row) => (
        <Row key={row[0]}>
          {row.map(key)}
          {range(row.length, columns).map((column) => (
            <View key={`gap ${column}`} style={styles.place} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  place: { ...outline('transparent', corner.control), flex: 1 },
  key: { ...centred, minHeight: TARGET, borderColor: palette.edge, backgroundColor: palette.card },
  inset: { borderColor: palette.line, backgroundColor: palette.line },
  chosen: { borderColor: palette.ink, backgroundColor: palette.ink },
});
