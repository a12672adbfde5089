import { BookingFormScreen } from './BookingFormScreen';
import { BookingScreen } from './BookingScreen';
import { EditBookingScreen } from './EditBookingScreen';
import { GuestSearchScreen } from './GuestSearchScreen';
import { HoldFormScreen } from './HoldFormScreen';
import { MoveBookingScreen } from './MoveBookingScreen';
import { PromisedSeatScreen } from './PromisedSeatScreen';

const TRIP = 'departures/:departureId';

export const routes = {
  BookingForm: { load: () => BookingFormScreen, path: `${TRIP}/book` },
  Booking: { load: () => BookingScreen, path: `${TRIP}/bookings/:id` },
  EditBooking: { load: () => EditBookingScreen, path: `${TRIP}/bookings/:id/edit`, owner: true },
  MoveBooking: { load: () => MoveBookingScreen, path: `${TRIP}/bookings/:id/move`, owner: true },
  HoldForm: { load: () => HoldFormScreen, path: `${TRIP}/hold`, owner: true },
  PromisedSeat: { load: () => PromisedSeatScreen, path: `${TRIP}/promised/:flagId`, owner: true },
  GuestSearch: { load: () => GuestSearchScreen, path: 'search' },
};
