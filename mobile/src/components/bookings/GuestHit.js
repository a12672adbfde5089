import { formatDate } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Card, Fact, Headline } from '@/components';
import { PartyBadges } from '@/components/boarding/PartyBadges';

export const GuestHit = ({ booking, departure, onPress }) => (
  <Card testID="guest-hit" onPress={onPress}>
    <Headline over={count(booking.partySize, 'guest')} name={booking.guestName}>
      <PartyBadges party={booking} />
    </Headline>
    <Fact icon="boat-outline">{`${departure.activityName}, ${formatDate(departure.date)}, ${departure.time}`}</Fact>
  </Card>
);
