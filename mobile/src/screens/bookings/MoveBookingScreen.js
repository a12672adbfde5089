import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { hasLeft } from '#domain/boarding/sailings.js';
import { boatOn, freeSeats, holdsSeats, suggestBoat } from '#domain/bookings/seats.js';
import { pack } from '#domain/fleet/packing/pack.js';
import { count } from '#domain/words.js';
import { Awaiting, Button, Callout, Fact, Option, Page } from '@/components';
import {
  askIfAboard,
  askIfPrivate,
  requireSeats,
  seatsWanted,
  whoIsAboard,
} from '@/hooks/booking-checks';
import { editBookings, markAsSailed, useOtherParts } from '@/hooks/bookings';
import { useManifest } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { bookingScreen } from './booking-screen';
import { toastSaveState } from './party-fields';
import { HeldSeatsNotice, SeatPicker } from './SeatPicker';
import { TripPicker, useTripChoice } from './TripPicker';

/** Gives each part of a party as `{ booking, boat }`, with no boat for one that does not fit. */
function placeParts(parts, departure) {
  const parties = parts.map((booking) => ({ booking, size: booking.partySize, at: 0 }));
  const seating = pack(
    parties,
    departure.boats.map((boat) => ({ boat, free: freeSeats(boat), at: 0 })),
  );
  return parties.map((party) => ({ booking: party.booking, boat: seating.get(party)?.boat }));
}

const Placement = ({ places }) =>
  places.every(({ boat }) => boat) ? (
    <Fact icon="boat-outline">
      {places.map(({ booking, boat }) => `${booking.partySize} on ${boat.name}`).join(', ')}
    </Fact>
  ) : (
    <Fact tone="red">This trip’s boats have no room for every part. Choose another trip.</Fact>
  );

/** Also restores a cancelled booking, since its old seats may have gone. */
function MoveBooking({ booking: latest, departure: from, manifest, navigation }) {
  // Kept as it was on opening: a queued move shows in `latest` at once, and would change this screen.
  const [booking] = useState(latest);
  const { id, partySize } = booking;
  const { company } = useSession();
  const seated = holdsSeats(booking);
  const verb = seated ? 'Move' : 'Restore';

  const trip = useTripChoice(from);
  const { departureId } = trip;
  const target = useManifest(departureId);
  const departure = target.data?.departure;

  const [together, setTogether] = useState(true);
  const companions = useOtherParts(booking, manifest).filter(
    (part) => part.status === booking.status && !(seated && part.departureId === departureId),
  );
  const staysOnTrip = seated && departureId === booking.departureId;
  const party = staysOnTrip ? [booking] : [booking, ...companions];
  const wholeParty = together && party.length > 1;

  const [chosen, setChosen] = useState();
  const ownBoatId = staysOnTrip ? booking.boatId : undefined;
  const others = departure?.boats.filter(({ boatId }) => boatId !== ownBoatId) ?? [];
  const boat =
    departure && chosen?.departureId === departureId
      ? boatOn(departure, chosen.boatId)
      : suggestBoat(others, partySize);
  const places = departure && wholeParty ? placeParts(party, departure) : [{ booking, boat }];

  async function save() {
    const changes = places.map((place) => ({
      booking: place.booking.id === id ? latest : place.booking,
      edits: { departureId, boatId: place.boat.boatId, ...(!seated && { status: 'confirmed' }) },
      to: departure,
    }));
    for (const change of changes)
      requireSeats(departure, seatsWanted(change.booking, change.edits));
    if (!staysOnTrip && !(await askIfPrivate(departure))) return;
    const sailed = !wholeParty && hasLeft(boat);
    // The picker has not asked about a boat that left after it was chosen.
    if (sailed && !hasLeft(chosen) && !(await askIfAboard(boat, company))) return;
    const state = await editBookings(changes);
    if (!state) return;
    if (sailed) await markAsSailed(departureId, id);
    toastSaveState(state);
    navigation.popTo('Booking', { id, departureId });
  }

  const aboard = whoIsAboard([{ booking: latest, edits: { departureId, boatId: boat?.boatId } }]);
  const isReady = places.every((place) => place.boat && place.boat.boatId !== ownBoatId);
  return (
    <Page
      title={`${verb} booking`}
      subtitle={`${booking.guestName}, ${count(partySize, 'guest')}`}
      footer={<Button kind="main" label={`${verb} here`} disabled={!isReady} onPress={save} />}
    >
      {aboard?.code === 'at_sea' && <Callout tone="red" title={aboard.message} />}
      <TripPicker choice={trip} partySize={partySize} />
      {party.length > 1 && (
        <Option
          several
          label={`${verb} the whole party`}
          detail={`${sumBy(party, 'partySize')} guests, in ${party.length} parts`}
          chosen={together}
          onPress={() => setTogether(!together)}
        />
      )}
      {!departure && departureId && <Awaiting of={target} />}
      {departure && wholeParty && <Placement places={places} />}
      {departure && !wholeParty && (
        <>
          <SeatPicker
            {...{ departure, partySize, ownBoatId }}
            value={boat?.boatId}
            onChange={({ boatId, lastLeg }) => setChosen({ departureId, boatId, lastLeg })}
          />
          <HeldSeatsNotice
            boats={others.filter((other) => !boat || other === boat)}
            wanted={{ partySize }}
          />
        </>
      )}
    </Page>
  );
}

export const MoveBookingScreen = bookingScreen('Move booking', MoveBooking, { keepsTyping: true });
