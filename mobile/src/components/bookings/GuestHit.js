import { boatOn } from '#domain/bookings/seats.js';
import { formatDate, formatTime } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Card, Fact, Headline } from '@/components';
import { PartyBadges } from '@/components/boarding/PartyBadges';
import { useSession } from '@/hooks/device';

export function GuestHit({ booking, departure, onPress }) {
  const { company } = useSession();
  const { activityName, date, time } = departure;
  const boatName = booking.boatName ?? boatOn(departure, booking.boatId)?.name;
  const line = (...parts) => parts.filter(Boolean).join(' · ');
  return (
    <Card testID="guest-hit" onPress={onPress}>
      <Headline over={count(booking.partySize, 'guest')} name={booking.guestName}>
        <PartyBadges party={booking} departure={departure} />
      </Headline>
      <Fact icon="time-outline">{`${activityName}, ${formatDate(date)}, ${formatTime(time, company)}`}</Fact>
      <Fact icon="boat-outline">{line(boatName, booking.partyId && 'part of a split party')}</Fact>
      <Fact icon="pricetag-outline">{line(booking.source, booking.reference)}</Fact>
    </Card>
  );
}
