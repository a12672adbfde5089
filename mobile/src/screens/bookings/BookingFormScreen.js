import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { party } from '#domain/bookings/schemas.js';
import { boatOn, splitParty } from '#domain/bookings/seats.js';
import { tripName } from '#domain/words.js';
import { Awaiting, FormPage, Option } from '@/components';
import { useBookingWrite, useRefusedBooking } from '@/hooks/bookings';
import { useManifest } from '@/hooks/departures';
import { useSchemaForm } from '@/hooks/form';
import { departureScreen } from '@/components/departures/with-manifest';
import { PartyFields, partyValues, toastSaveState } from './party-fields';
import { SeatPicker, TripPicker } from './seat-pickers';

/** The chosen boat, or else the suggested one, or else a split over several. */
function seatsFor(departure, partySize, chosenBoatId) {
  const whole = (boatId) => [{ boatId, partySize }];
  if (boatOn(departure, chosenBoatId)) return whole(chosenBoatId);
  return splitParty(departure.boats, partySize) ?? whole(departure.boats[0].boatId);
}

function Seats({ departure, partySize, boatId, onChange }) {
  const seats = seatsFor(departure, partySize, boatId);
  const split = seatsFor(departure, partySize);
  return (
    <>
      <SeatPicker
        {...{ departure, partySize, onChange }}
        value={seats.length === 1 && seats[0].boatId}
      />
      {split.length > 1 && (
        <Option
          label={`Split over ${split.length} boats`}
          detail={split
            .map((part) => `${part.partySize} on ${boatOn(departure, part.boatId).name}`)
            .join(', ')}
          chosen={seats.length > 1}
          onPress={() => onChange(undefined)}
        />
      )}
    </>
  );
}

/** With `retry`, the id of a refused booking, this opens on what was typed and offers other trips. */
function BookingForm({ departure: first, params, navigation }) {
  const [refused] = useState(useRefusedBooking(params.retry));
  const [departureId, setDepartureId] = useState(first.id);
  const [boatId, setBoatId] = useState();
  const target = useManifest(departureId);
  const departure = target.data?.departure;
  const write = useBookingWrite(refused);

  const form = useSchemaForm({
    schema: party,
    values: partyValues(refused?.args.guest),
    onDiscard: write.discard,
    async save(guest) {
      if (!departure) throw new Error('That departure has not loaded yet.');
      toastSaveState(
        await write.book(departure, guest, seatsFor(departure, guest.partySize, boatId)),
      );
      navigation.popTo('Departure', { id: departureId, tab: 'manifest' });
    },
  });
  const partySize = Number(useWatch({ control: form.control, name: 'partySize' })) || 1;
  const splits = departure && seatsFor(departure, partySize, boatId).length > 1;

  return (
    <FormPage
      form={form}
      title={refused ? 'Rebook' : 'New booking'}
      subtitle={departure && tripName(departure)}
      saveLabel={splits ? 'Split and save' : 'Save'}
    >
      <PartyFields form={form} autoFocus={!refused}>
        {refused && (
          <TripPicker
            from={first}
            partySize={partySize}
            value={departureId}
            onChange={setDepartureId}
          />
        )}
        {departure ? (
          <Seats {...{ departure, partySize, boatId }} onChange={setBoatId} />
        ) : (
          <Awaiting of={target} />
        )}
      </PartyFields>
    </FormPage>
  );
}

export const BookingFormScreen = departureScreen('New booking', BookingForm);
