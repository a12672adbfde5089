import pick from 'lodash/pick.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { hasLeft } from '#domain/boarding/sailings.js';
import { party } from '#domain/bookings/schemas.js';
import { boatOn, holdsSeats, spareSeats } from '#domain/bookings/seats.js';
import { tripName } from '#domain/words.js';
import { FormPage } from '@/components';
import { askIfAboard, requireSeats, seatsWanted } from '@/hooks/booking-checks';
import { editBookings, markAsSailed, useOtherParts } from '@/hooks/bookings';
import { useSession } from '@/hooks/device';
import { useSchemaForm } from '@/hooks/form';
import { bookingScreen } from './booking-screen';
import { PartyFields, partyValues, toastSaveState } from './party-fields';
import { HeldSeatsNotice, SeatPicker } from './SeatPicker';
import { useUntilItFits } from './use-until-it-fits';

const SAME_IN_EVERY_PART = ['guestName', 'guestEmail', 'guestPhone', 'source', 'reference'];
const ONLY_BOAT_FULL = 'Boat full — move the party to another trip first';

function EditBooking({ booking, departure, manifest, navigation }) {
  const { company } = useSession();
  const [chosen, setChosen] = useState();
  const otherParts = useOtherParts(booking, manifest);
  const boat = boatOn(departure, chosen?.boatId) ?? boatOn(departure, booking.boatId);
  const seated = holdsSeats(booking);
  const hasChoice = seated && departure.boats.length > 1;

  const form = useSchemaForm({
    schema: party,
    values: partyValues(booking),
    dependsOn: chosen?.boatId,
    async save(_values, changed) {
      const moves = seated && boat.boatId !== booking.boatId;
      const edits = { ...changed, ...(moves && { boatId: boat.boatId }) };
      if (more.partySize > 0) requireSeats(departure, more, hasChoice ? undefined : ONLY_BOAT_FULL);
      const sailed = moves && hasLeft(boat);
      // The picker has not asked about a boat that left after it was chosen.
      if (sailed && !hasLeft(chosen) && !(await askIfAboard(boat, company))) return;
      if (Object.keys(edits).length) {
        const shared = pick(changed, SAME_IN_EVERY_PART);
        const others = Object.keys(shared).length ? otherParts : [];
        const state = await editBookings([
          { booking, edits },
          ...others.map((part) => ({ booking: part, edits: shared })),
        ]);
        if (!state) return;
        if (sailed) await markAsSailed(departure.id, booking.id);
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
            onChange={setChosen}
          />
        )}
        {seated && <HeldSeatsNotice boats={[boat]} wanted={more} />}
      </PartyFields>
    </FormPage>
  );
}

export const EditBookingScreen = bookingScreen('Edit booking', EditBooking, { keepsTyping: true });
