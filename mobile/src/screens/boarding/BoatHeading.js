import { StyleSheet } from 'react-native';
import { Row, Text, useWide } from '@/components';
import { tallyWords } from './tally-words';

/** One line over a boat's parties. Without a `boat`, over those whose boat was taken off the trip. */
export function BoatHeading({ manifest, boat }) {
  // On a phone, several boats' tallies have no room for these.
  const { young, progress } = !useWide() && boat ? tallyWords(manifest, boat) : {};
  return (
    <Row spread testID="boat-heading">
      <Text
        kind="caption"
        role="heading"
        aria-level={2}
        numberOfLines={1}
        style={progress && styles.name}
      >
        {boat?.name ?? 'Boat taken off this trip'}
      </Text>
      <Text kind="aside" numberOfLines={1}>
        {[young, progress].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 0, maxWidth: '45%' } });
