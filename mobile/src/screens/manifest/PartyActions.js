import { useNavigation } from '@react-navigation/native';
import { isNoShow } from '#domain/boarding.js';
import { holdsSeats, isOpen } from '#domain/seats.js';
import { runsOn } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, Row, Stack, Text } from '@/components';
import { setAboard } from '@/hooks/boarding';
import { releaseSeats, setNoShow } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';
import { firstCheckin } from './AboardControls';

const Release = ({ party }) => (
  <Button
    grow
    kind="danger"
    label="Release seats"
    confirm={{
      title: `Release ${count(party.partySize, 'seat')}?`,
      body: `This cancels ${party.guestName}’s booking, without an email.`,
    }}
    onPress={() => releaseSeats(party)}
  />
);

/** What can be done with a party at the gangway. `children` are shown while it has yet to board. */
export function PartyActions({ party, departure, children }) {
  const { navigate } = useNavigation();
  const { owner, today, timeZone } = useSession();
  const { guestName, guestsAboard, partySize } = party;
  const boardAll = () => setAboard(party, partySize);

  if (party.refusal) {
    return (
      <Button
        label="Choose another boat or trip"
        onPress={() => navigate('BookingForm', { departureId: departure.id, retry: party.id })}
      />
    );
  }
  // Undo is not where Check in was, so that a wet thumb's double tap does not take it back.
  if (guestsAboard > 0) {
    return (
      <Row>
        <Stack grow>
          <Text kind="aside">{firstCheckin(party, timeZone)}</Text>
        </Stack>
        {guestsAboard < partySize && (
          <Button kind="main" label="Board the rest" onPress={boardAll} />
        )}
        <Button
          iconOnly
          icon="arrow-undo-outline"
          label={`Undo check-in of ${guestName}`}
          onPress={() => setAboard(party, 0)}
        />
      </Row>
    );
  }
  if (!holdsSeats(party) || !isOpen(departure) || !runsOn(departure, today)) {
    return party.guestPhone && children ? (
      <Row spread>
        <Text kind="aside">{party.guestPhone}</Text>
        {children}
      </Row>
    ) : null;
  }

  const absent = isNoShow(party);
  return (
    <Row wrap>
      <Button
        grow
        kind={absent ? 'plain' : 'main'}
        label="Check in"
        spoken={`Check in ${guestName}`}
        onPress={boardAll}
      />
      {children}
      <Button
        iconOnly
        icon={absent ? 'person-add-outline' : 'person-remove-outline'}
        label={absent ? `Expect ${guestName} again` : `Mark ${guestName} as a no-show`}
        onPress={() => setNoShow(party, !absent)}
      />
      {absent && owner && <Release party={party} />}
    </Row>
  );
}
