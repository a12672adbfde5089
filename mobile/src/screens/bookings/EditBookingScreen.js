import { party } from '#domain/bookings/schemas.js';
import { holdsSeats } from '#domain/bookings/seats.js';
import { tripName } from '#domain/words.js';
import { FormPage } from '@/components';
import { requireSeats, useBookingWrite } from '@/hooks/bookings';
import { useSchemaForm } from '@/hooks/form';
import { bookingScreen } from '@/components/departures/with-manifest';
import { PartyFields, partyValues, toastSaveState } from './party-fields';

function EditBooking({ booking, departure, navigation }) {
  const write = useBookingWrite();
  const form = useSchemaForm({
    schema: party,
    values: partyValues(booking),
    onDiscard: write.discard,
    async save(_values, changed) {
      if (changed.partySize && holdsSeats(booking))
        requireSeats(departure, booking.boatId, changed.partySize - booking.partySize);
      if (Object.keys(changed).length) toastSaveState(await write.edit(booking, changed));
      navigation.goBack();
    },
  });
  return (
    <FormPage form={form} title="Edit booking" subtitle={tripName(departure)}>
      <PartyFields form={form} />
    </FormPage>
  );
}

export const EditBookingScreen = bookingScreen('Edit booking', EditBooking);
