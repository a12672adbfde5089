import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { boatOn } from '#domain/seats.js';
import { count } from '#domain/words.js';
import { CallButton, Card, Fact, Headline, Stack, Touch } from '@/components';
import { PartyBadges } from '../bookings/PartyBadges';
import { PartyActions } from './PartyActions';

export const PartyRow = memo(function PartyRow({ party, departure, namesBoat }) {
  const { navigate } = useNavigation();
  // Someone aboard with no booking has no page to open.
  const Summary = party.status ? Touch : Stack;
  const boat = namesBoat && boatOn(departure, party.boatId);
  return (
    <Card testID="party">
      <Summary onPress={() => navigate('Booking', { id: party.id, departureId: departure.id })}>
        <Headline
          over={count(party.partySize, 'guest') + (boat ? ` · ${boat.name}` : '')}
          name={party.guestName}
        >
          <PartyBadges party={party} />
        </Headline>
        <Fact icon="document-text-outline">{party.notes}</Fact>
      </Summary>
      <PartyActions party={party} departure={departure}>
        <CallButton name={party.guestName} phone={party.guestPhone} />
      </PartyActions>
    </Card>
  );
});
