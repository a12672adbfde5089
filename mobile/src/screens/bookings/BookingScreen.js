import { boatOn, holdsSeats } from '#domain/bookings/seats.js';
import { count, tripName } from '#domain/words.js';
import {
  Age,
  Button,
  CallButton,
  Card,
  FactRow,
  Headline,
  LinkRow,
  Page,
  Row,
  Section,
} from '@/components';
import { editBooking } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';
import { bookingScreen } from '@/components/departures/with-manifest';
import { AboardControls } from '@/components/boarding/AboardControls';
import {
  CheckInButton,
  NoShowButtons,
  RebookButton,
  useAwaited,
} from '@/components/boarding/PartyActions';
import { History } from './History';
import { PartyBadges } from '@/components/boarding/PartyBadges';
import { TicketCard } from './TicketCard';

function OwnerActions({ booking, open }) {
  const { mailReady } = useSession().server;
  const told =
    booking.guestEmail && mailReady
      ? 'The guest gets an email.'
      : 'No email is sent, so tell the guest yourself.';
  return (
    <Row wrap>
      <Button grow label="Edit" onPress={() => open('EditBooking')} />
      <Button
        grow
        label={holdsSeats(booking) ? 'Move' : 'Restore'}
        onPress={() => open('MoveBooking')}
      />
      {holdsSeats(booking) && (
        <Button
          grow
          kind="danger"
          label="Cancel booking"
          confirm={{
            title: `Cancel ${booking.guestName}’s booking?`,
            body: `This frees ${count(booking.partySize, 'seat')}. ${told}`,
          }}
          onPress={() => editBooking(booking, { status: 'cancelled' })}
        />
      )}
    </Row>
  );
}

function Booking({ booking, departure, loaded, params, navigation }) {
  const { owner } = useSession();
  const awaited = useAwaited(booking, departure);
  return (
    <Page
      title="Booking"
      subtitle={tripName(departure)}
      actions={<CallButton name={booking.guestName} phone={booking.guestPhone} />}
    >
      <Age of={loaded} />
      <Card>
        <Headline over={count(booking.partySize, 'guest')} name={booking.guestName}>
          <PartyBadges party={booking} />
        </Headline>
        <FactRow label="Boat">{boatOn(departure, booking.boatId)?.name}</FactRow>
        <FactRow label="Phone">{booking.guestPhone}</FactRow>
        <FactRow label="Email">{booking.guestEmail}</FactRow>
        <FactRow label="Notes">{booking.notes}</FactRow>
        {booking.guestsAboard > 0 && <AboardControls party={booking} />}
        {booking.refusal && <RebookButton party={booking} />}
        {awaited && (
          <Row wrap>
            <CheckInButton party={booking} />
            <NoShowButtons party={booking} />
          </Row>
        )}
      </Card>
      {owner && !booking.refusal && (
        <OwnerActions booking={booking} open={(screen) => navigation.navigate(screen, params)} />
      )}
      {booking.ticketCode && holdsSeats(booking) && (
        <Section title="Ticket">
          <TicketCard booking={booking} departure={departure} />
        </Section>
      )}
      <LinkRow
        icon="boat-outline"
        label="Open the manifest"
        detail={tripName(departure)}
        onPress={() => navigation.popTo('Departure', { id: departure.id, tab: 'manifest' })}
      />
      {booking.ticketCode && (
        <Section title="History">
          <History booking={booking} />
        </Section>
      )}
    </Page>
  );
}

export const BookingScreen = bookingScreen('Booking', Booking);
