import { useState } from 'react';
import { boatOn, holdsSeats, suggestBoat } from '#domain/bookings/seats.js';
import { count } from '#domain/words.js';
import { Button, Empty, Loaded, Page } from '@/components';
import { requireSeats, useBookingWrite } from '@/hooks/bookings';
import { useManifest } from '@/hooks/departures';
import { departureScreen } from '@/components/departures/with-manifest';
import { toastSaveState } from './party-fields';
import { SeatPicker, TripPicker } from './seat-pickers';

/** Also restores a cancelled booking, since its old seats may have gone. */
function Move({ booking, from, navigation }) {
  const { id, partySize } = booking;
  const [departureId, setDepartureId] = useState(from.id);
  const [chosenBoatId, setBoatId] = useState();
  const target = useManifest(departureId);
  const write = useBookingWrite();

  const verb = holdsSeats(booking) ? 'Move' : 'Restore';
  const departure = target.data?.departure;
  const ownBoatId = holdsSeats(booking) && departureId === from.id ? booking.boatId : undefined;
  const others = departure?.boats.filter(({ boatId }) => boatId !== ownBoatId) ?? [];
  const boatId = ((departure && boatOn(departure, chosenBoatId)) ?? suggestBoat(others, partySize))
    ?.boatId;

  async function save() {
    requireSeats(departure, boatId, partySize);
    const edits = { departureId, boatId, ...(!holdsSeats(booking) && { status: 'confirmed' }) };
    toastSaveState(await write.edit(booking, edits));
    navigation.popTo('Booking', { id, departureId });
  }

  return (
    <Page
      title={`${verb} booking`}
      subtitle={`${booking.guestName}, ${count(partySize, 'guest')}`}
      footer={
        <Button
          kind="main"
          label={`${verb} here`}
          disabled={!boatId || boatId === ownBoatId}
          onPress={save}
        />
      }
    >
      <TripPicker from={from} partySize={partySize} value={departureId} onChange={setDepartureId} />
      <Loaded of={target}>
        {() => (
          <SeatPicker
            {...{ departure, partySize, ownBoatId }}
            value={boatId}
            onChange={setBoatId}
          />
        )}
      </Loaded>
    </Page>
  );
}

function MoveBooking({ manifest, params, navigation }) {
  // Held, because a queued move takes the booking off this manifest before the server has answered.
  const [booking] = useState(manifest.bookings.find(({ id }) => id === params.id));
  if (booking) return <Move booking={booking} from={manifest.departure} navigation={navigation} />;
  return (
    <Page title="Move booking">
      <Empty icon="swap-horizontal" title="That booking has moved already" />
    </Page>
  );
}

export const MoveBookingScreen = departureScreen('Move booking', MoveBooking);
