import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text } from '@/components';
import { corner, signals, space, tones } from '@/components/theme';

/** A scan's result, told by colour, icon and word at once. */
export function VerdictCard({ result, word, children }) {
  const { ink, fill } = signals[result];
  return (
    <View
      testID={`verdict-${result}`}
      style={[styles.card, { borderColor: fill, backgroundColor: tones[result].fill }]}
    >
      <Row role="alert" aria-live="assertive" style={[styles.band, { backgroundColor: fill }]}>
        <Icon name={tones[result].icon} size={30} color={ink} />
        <Text kind="title" style={{ color: ink }}>
          {word}
        </Text>
      </Row>
      <Stack gap="hair" style={styles.body}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderRadius: corner.card, overflow: 'hidden' },
  band: { paddingHorizontal: space.tight, paddingVertical: space.hair },
  body: { padding: space.tight, paddingTop: space.hair },
});
