import { StyleSheet } from 'react-native';
import { Row, Text, useWide } from '@/components';
import { useTallyWords } from './use-tally-words';

function TallyDetails({ manifest, boat }) {
  const { young, progress } = useTallyWords(manifest, boat);
  return (
    <Text kind="aside" numberOfLines={1}>
      {[young, progress].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** One line over a boat's parties. Without a `boat`, over those whose boat was taken off the trip. */
export function BoatHeading({ manifest, boat }) {
  // On a phone, several boats' tallies have no room for their details.
  const detailed = !useWide() && boat;
  return (
    <Row spread testID="boat-heading">
      <Text
        kind="caption"
        role="heading"
        aria-level={2}
        numberOfLines={1}
        style={detailed && styles.name}
      >
        {boat?.name ?? 'Boat taken off this trip'}
      </Text>
      {detailed && <TallyDetails manifest={manifest} boat={boat} />}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 0, maxWidth: '45%' } });
