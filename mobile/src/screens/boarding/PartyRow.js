import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { isNoShow } from '#domain/boarding/aboard.js';
import { boatOn } from '#domain/bookings/seats.js';
import { count } from '#domain/words.js';
import { Button, CallButton, Card, Fact, NameLine, Row } from '@/components';
import { setAboard } from '@/hooks/boarding';
import { useSession } from '@/hooks/device';
import { PartyBadges } from '@/components/boarding/PartyBadges';
import { BoardRestButton, firstCheckin } from '@/components/boarding/AboardControls';
import {
  CheckInButton,
  NoShowButtons,
  RebookButton,
  useAwaited,
} from '@/components/boarding/PartyActions';

export const PartyRow = memo(function PartyRow({ party, departure, namesBoat, onCheckIn }) {
  const { id, guestName, guestsAboard } = party;
  const { navigate } = useNavigation();
  const { timeZone } = useSession();
  const awaited = useAwaited(party, departure);
  // An id, because a row of search results is given one party after another.
  const [openedId, setOpenedId] = useState(isNoShow(party) ? id : undefined);
  const opened = awaited && openedId === id;
  const boat = namesBoat && boatOn(departure, party.boatId);
  const call = <CallButton name={guestName} phone={party.guestPhone} />;

  let actions = call;
  if (awaited) {
    actions = (
      <>
        <CheckInButton party={party} onCheckIn={onCheckIn} />
        <Button
          iconOnly
          icon={opened ? 'chevron-up' : 'ellipsis-horizontal'}
          label={`More for ${guestName}`}
          aria-expanded={opened}
          onPress={() => setOpenedId(opened ? undefined : id)}
        />
      </>
    );
  }
  // Undo is not where Check in was, so that a wet thumb's double tap does not take it back.
  if (guestsAboard > 0) {
    actions = (
      <Button
        iconOnly
        icon="arrow-undo-outline"
        label={`Undo check-in of ${guestName}`}
        onPress={() => setAboard(party, 0)}
      />
    );
  }

  return (
    <Card testID="party">
      <NameLine
        name={guestName}
        under={count(party.partySize, 'guest') + (boat ? ` · ${boat.name}` : '')}
        badges={<PartyBadges party={party} />}
        // Someone aboard with no booking has no page to open.
        onPress={party.status && (() => navigate('Booking', { id, departureId: departure.id }))}
      >
        {actions}
      </NameLine>
      <Fact icon="document-text-outline">{party.notes}</Fact>
      {guestsAboard > 0 && <Fact icon="time-outline">{firstCheckin(party, timeZone)}</Fact>}
      {guestsAboard > 0 && <BoardRestButton party={party} />}
      {party.refusal && <RebookButton party={party} />}
      {opened && (
        <Row wrap>
          <NoShowButtons party={party} />
          {call}
        </Row>
      )}
    </Card>
  );
});
