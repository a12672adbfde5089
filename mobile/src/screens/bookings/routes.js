import { BookingFormScreen } from './BookingFormScreen';
import { BookingScreen } from './BookingScreen';
import { EditBookingScreen } from './EditBookingScreen';
import { GuestSearchScreen } from './GuestSearchScreen';
import { MoveBookingScreen } from './MoveBookingScreen';

export const routes = {
  BookingForm: { load: () => BookingFormScreen, path: 'departures/:departureId/book' },
  Booking: { load: () => BookingScreen, path: 'departures/:departureId/bookings/:id' },
  EditBooking: { load: () => EditBookingScreen, path: 'departures/:departureId/bookings/:id/edit' },
  MoveBooking: { load: () => MoveBookingScreen, path: 'departures/:departureId/bookings/:id/move' },
  GuestSearch: { load: () => GuestSearchScreen, path: 'search' },
};
