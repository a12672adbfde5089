import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { party } from '#domain/bookings/schemas.js';
import { boatOn, holdsSeats, spareSeats } from '#domain/bookings/seats.js';
import { tripName } from '#domain/words.js';
import { FormPage } from '@/components';
import { requireSeats, seatsWanted } from '@/hooks/booking-checks';
import { editBookings } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';
import { useSchemaForm } from '@/hooks/form';
import { bookingScreen } from './booking-screen';
import { PartyFields, partyValues, toastSaveState } from './party-fields';
import { HeldSeatsNotice, SeatPicker } from './SeatPicker';
import { useUntilItFits } from './use-until-it-fits';

const ONLY_BOAT_FULL = 'Boat full — move the party to another trip first';

function EditBooking({ booking, departure, navigation }) {
  const { company } = useSession();
  const [chosenBoatId, setBoatId] = useState();
  const boat = boatOn(departure, chosenBoatId) ?? boatOn(departure, booking.boatId);
  const seated = holdsSeats(booking);
  const hasChoice = seated && departure.boats.length > 1;

  const form = useSchemaForm({
    schema: party,
    values: partyValues(booking),
    dependsOn: chosenBoatId,
    async save(_values, changed) {
      const moves = seated && boat.boatId !== booking.boatId;
      const edits = { ...changed, ...(moves && { boatId: boat.boatId }) };
      if (more.partySize > 0) requireSeats(departure, more, hasChoice ? undefined : ONLY_BOAT_FULL);
      if (Object.keys(edits).length) {
        const state = await editBookings([{ booking, edits }]);
        if (!state) return;
        toastSaveState(state);
      }
      navigation.goBack();
    },
  });
  const partySize = Number(useWatch({ control: form.control, name: 'partySize' })) || 1;
  const more = seatsWanted(booking, { partySize, boatId: boat?.boatId });
  const fits = !seated || more.partySize <= spareSeats(boat);

  return (
    <FormPage
      form={useUntilItFits(form, fits)}
      title="Edit booking"
      subtitle={tripName(departure, company)}
    >
      <PartyFields form={form}>
        {hasChoice && (
          <SeatPicker
            {...{ departure, partySize }}
            ownBoatId={booking.boatId}
            value={boat.boatId}
            onChange={({ boatId }) => setBoatId(boatId)}
          />
        )}
        {seated && <HeldSeatsNotice boats={[boat]} wanted={more} />}
      </PartyFields>
    </FormPage>
  );
}

export const EditBookingScreen = bookingScreen('Edit booking', EditBooking, { keepsTyping: true });
