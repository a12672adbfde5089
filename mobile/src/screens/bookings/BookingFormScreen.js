import { useState } from 'react';
import { departureScreen } from '@/components/departures/with-manifest';
import { useRefusedBooking } from '@/hooks/bookings';
import { BookingForm } from './BookingForm';

/** `params.retry` is the id of a refused booking that is to be put right. */
function NewBooking({ departure, params, navigation }) {
  const [refused] = useState(useRefusedBooking(params.retry));
  return (
    <BookingForm
      initialDeparture={departure}
      boatId={params.boatId}
      earlier={refused}
      navigation={navigation}
    />
  );
}

export const BookingFormScreen = departureScreen('New booking', NewBooking);
