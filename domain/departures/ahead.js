import { hasLeft } from '../boarding/sailings.js';
import { isOpen } from '../bookings/seats.js';

/** Still to leave. One that is late counts until it would have ended, unless its boats have cast off. */
export const isAhead = (trip, now) =>
  isOpen(trip) && trip.endAt > now && !trip.boats.every(hasLeft);
