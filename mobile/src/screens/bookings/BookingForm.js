import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { party } from '#domain/bookings/schemas.js';
import { tripName } from '#domain/words.js';
import { Awaiting, FormPage } from '@/components';
import { askIfBookedAlready, askIfPrivate } from '@/hooks/booking-checks';
import { markAsSailed, useBookingWrite } from '@/hooks/bookings';
import { useManifest } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { useSchemaForm } from '@/hooks/form';
import { NewSeats, useSeatChoice } from './NewSeats';
import { PartyFields, partyValues, toastSaveState } from './party-fields';
import { TripPicker, useTripChoice } from './TripPicker';
import { useUntilItFits } from './use-until-it-fits';

/**
 * With `earlier`, a booking write that was refused, this opens on what was typed and offers other
 * trips. `boatId` is suggested first, if the party fits it. `children` go above the fields.
 */
export function BookingForm({ initialDeparture, boatId, earlier, navigation, children }) {
  const { company, server } = useSession();
  const trip = useTripChoice(initialDeparture);
  const departureId = earlier ? trip.departureId : initialDeparture.id;
  const target = useManifest(departureId);
  const departure = target.data?.departure;
  const write = useBookingWrite(earlier);
  const [picked, setPicked] = useState();

  function showSaved({ state, args: { guest, parts } }) {
    const [{ id, promised }] = parts;
    navigation.popTo('Departure', { id: departureId, tab: 'manifest' });
    const isMailed = guest.guestEmail && server.mailReady;
    const handOverTicket = state === 'accepted' ? guest.guestPhone && !isMailed : promised;
    if (handOverTicket) navigation.navigate('Booking', { id, departureId, show: 'ticket' });
    else toastSaveState(state);
  }

  const form = useSchemaForm({
    schema: party,
    values: partyValues(earlier?.args.guest),
    onDiscard: write.discard,
    dependsOn: JSON.stringify([departureId, picked]),
    async save(guest) {
      if (!departure) throw new Error('Choose a departure.');
      if (choice.seats.length === 0)
        throw new Error('No boat is at the jetty. If this party is aboard one, choose it.');
      const agreed =
        (await choice.confirm()) &&
        (await askIfBookedAlready(guest, target.data)) &&
        (await askIfPrivate(departure));
      if (!agreed) return;

      const saved = await write.book(departure, guest, choice.seats);
      if (choice.aboard) await markAsSailed(departureId, saved.args.parts[0].id);
      showSaved(saved);
    },
  });
  const partySize = Number(useWatch({ control: form.control, name: 'partySize' })) || 1;
  const choice = useSeatChoice(departure ?? initialDeparture, partySize, {
    picked,
    setPicked,
    boatId,
  });

  return (
    <FormPage
      form={useUntilItFits(form, choice.fits)}
      title={earlier ? 'Rebook' : 'New booking'}
      subtitle={departure && tripName(departure, company)}
      saveLabel={departure && choice.seats.length > 1 ? 'Split and save' : 'Save'}
    >
      {children}
      <PartyFields form={form} autoFocus={!earlier}>
        {earlier && <TripPicker choice={trip} partySize={partySize} />}
        {departure && <NewSeats {...{ departure, partySize, choice }} />}
        {!departure && departureId && <Awaiting of={target} />}
      </PartyFields>
    </FormPage>
  );
}
