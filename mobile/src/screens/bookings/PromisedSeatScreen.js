import { useState } from 'react';
import { CallButton, Callout, Empty, LoadedPage, Page } from '@/components';
import { departureScreen } from '@/components/departures/with-manifest';
import { useFlags } from '@/hooks/boarding';
import { BookingForm } from './BookingForm';

function Rebook({ flags, departure, params, navigation }) {
  // Kept, because saving the booking clears the flag.
  const [flag] = useState(flags.find(({ id }) => id === params.flagId));
  if (!flag?.booking) {
    return (
      <Page title="Rebook">
        <Empty icon="checkmark-circle-outline" title="That has been dealt with" />
      </Page>
    );
  }
  const { booking, detail } = flag;
  return (
    <BookingForm
      initialDeparture={departure}
      earlier={{ args: { guest: booking, parts: [booking] } }}
      navigation={navigation}
    >
      <Callout
        title={detail.split('\n')[0]}
        detail="Find them seats, and the ticket that they have will work."
      >
        {booking.guestPhone && <CallButton name={booking.guestName} phone={booking.guestPhone} />}
      </Callout>
    </BookingForm>
  );
}

/** A sale that a phone confirmed from its own held seats, and that the server could not save. */
const PromisedSeat = (props) => (
  <LoadedPage loaded={useFlags()} title="Rebook">
    {(flags) => <Rebook flags={flags} {...props} />}
  </LoadedPage>
);

export const PromisedSeatScreen = departureScreen('Rebook', PromisedSeat);
