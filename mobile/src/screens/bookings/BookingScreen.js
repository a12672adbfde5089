import sumBy from 'lodash/sumBy.js';
import { filledDetails } from '#domain/bookings/details.js';
import { boatOn, holdsSeats } from '#domain/bookings/seats.js';
import { count, tripName } from '#domain/words.js';
import {
  Age,
  Button,
  CallButton,
  Callout,
  Card,
  FactRow,
  Headline,
  LinkRow,
  Page,
  Row,
  Section,
} from '@/components';
import { BoardingControls } from '@/components/boarding/BoardingControls';
import { PartyBadges } from '@/components/boarding/PartyBadges';
import { whoIsAboard } from '@/hooks/booking-checks';
import { editBookings, isOnServer, useOtherParts } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { bookingScreen } from './booking-screen';
import { History } from './History';
import { TicketCard } from './TicketCard';

const cancelling = (parts) => parts.map((booking) => ({ booking, edits: { status: 'cancelled' } }));

function CancelButton({ booking, otherParts }) {
  const { mailReady } = useSession().server;
  const party = [booking, ...otherParts.filter(holdsSeats)];
  const told =
    booking.guestEmail && mailReady
      ? 'The guest gets an email.'
      : 'No email is sent, so tell the guest yourself.';
  const question =
    party.length === 1
      ? { body: `This frees ${count(booking.partySize, 'seat')}. ${told}`, yes: 'Cancel booking' }
      : {
          body: `This part is ${booking.partySize} of a party of ${sumBy(party, 'partySize')}. ${told}`,
          yes: 'Cancel the whole party',
          or: 'Cancel only this part',
        };

  async function cancel() {
    const aboard = whoIsAboard(cancelling([booking]));
    if (aboard?.code === 'at_sea') throw new Error(aboard.message);
    const title = `Cancel ${booking.guestName}’s booking?`;
    const answer = await ask({ title, danger: true, ...question });
    if (answer) await editBookings(cancelling(answer === 'or' ? [booking] : party));
  }
  return <Button grow kind="danger" label="Cancel booking" onPress={cancel} />;
}

function Booking({ booking, departure, manifest, loaded, params, navigation }) {
  const { owner, company } = useSession();
  const otherParts = useOtherParts(booking, manifest);
  const open = (screen, { id, departureId } = booking) =>
    navigation.navigate(screen, { id, departureId });
  const calledOff = holdsSeats(booking) && departure.status === 'cancelled';
  // Straight after booking, the ticket is what the guest is waiting for.
  const ticketFirst = params.show === 'ticket';
  const ticket = booking.ticketCode && holdsSeats(booking) && !calledOff && (
    <Section title={ticketFirst ? 'Booked: give them this ticket' : 'Ticket'}>
      <TicketCard booking={booking} departure={departure} />
    </Section>
  );
  return (
    <Page
      title="Booking"
      subtitle={tripName(departure, company)}
      actions={<CallButton name={booking.guestName} phone={booking.guestPhone} />}
    >
      <Age of={loaded} />
      {ticketFirst && ticket}
      <Card>
        <Headline over={count(booking.partySize, 'guest')} name={booking.guestName}>
          <PartyBadges party={booking} departure={departure} />
        </Headline>
        <FactRow label="Boat">{boatOn(departure, booking.boatId)?.name}</FactRow>
        {filledDetails(booking).map(([label, text]) => (
          <FactRow key={label} label={label}>
            {text}
          </FactRow>
        ))}
        <BoardingControls party={booking} departure={departure} />
      </Card>
      {calledOff && (
        <Callout
          tone="red"
          title="This trip is cancelled"
          detail="The ticket works again once the party is moved to another trip."
        />
      )}
      {owner && !booking.refusal && (
        <Row wrap>
          <Button grow label="Edit" onPress={() => open('EditBooking')} />
          <Button
            grow
            label={holdsSeats(booking) ? 'Move' : 'Restore'}
            onPress={() => open('MoveBooking')}
          />
          {holdsSeats(booking) && <CancelButton booking={booking} otherParts={otherParts} />}
        </Row>
      )}
      {otherParts.length > 0 && (
        <Section title="The rest of the party">
          {otherParts.map((part) => (
            <LinkRow
              key={part.id}
              testID="other-part"
              icon="people-outline"
              label={`${count(part.partySize, 'guest')} on ${part.boatName ?? 'another boat'}`}
              detail={part.status === 'cancelled' ? 'Cancelled' : tripName(part.departure, company)}
              onPress={() => open('Booking', part)}
            />
          ))}
        </Section>
      )}
      {!ticketFirst && ticket}
      <LinkRow
        icon="boat-outline"
        label="Open the manifest"
        detail={tripName(departure, company)}
        onPress={() => navigation.popTo('Departure', { id: departure.id, tab: 'manifest' })}
      />
      {isOnServer(booking) && (
        <Section title="History">
          <History booking={booking} />
        </Section>
      )}
    </Page>
  );
}

export const BookingScreen = bookingScreen('Booking', Booking);
