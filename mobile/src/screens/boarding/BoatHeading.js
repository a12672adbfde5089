import { Row, Text } from '@/components';
import { tallyWords } from './tally-words';

/** One line over a boat's parties. Without a `boat`, over those whose boat has left the trip. */
export function BoatHeading({ manifest, boat }) {
  const { young, progress } = boat ? tallyWords(manifest, boat) : {};
  return (
    <Row spread testID="boat-heading">
      <Text kind="caption" role="heading" aria-level={2} numberOfLines={1}>
        {boat?.name ?? 'Boat taken off this trip'}
      </Text>
      <Text kind="aside" numberOfLines={1}>
        {[young, progress].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}
