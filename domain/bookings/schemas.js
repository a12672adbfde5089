import { z } from 'zod';
import {
  choice,
  id,
  instant,
  LIMITS,
  optionalEmail,
  optionalPhone,
  requiredText,
  text,
  whole,
} from '../fields.js';

export const MOST_GUESTS = LIMITS.capacity * LIMITS.tripBoats;

export const guestName = requiredText('Enter the guest’s name');
export const partySize = whole(1, MOST_GUESTS);

const guest = z.object({
  guestName,
  guestEmail: optionalEmail.optional(),
  guestPhone: optionalPhone.optional(),
  notes: text(LIMITS.notes).optional(),
});
const seats = z.object({ id: id.optional(), boatId: choice('Choose a boat'), partySize });
const trip = {
  departureId: id,
  createdAt: instant.optional().meta({ description: 'When it was made, if it waited on a device' }),
};

export const party = guest.extend({ partySize });

export const newBooking = guest.extend({ ...trip, ...seats.shape });

export const splitBooking = guest.extend({
  ...trip,
  parts: z
    .array(seats)
    .min(2)
    .max(LIMITS.tripBoats)
    .refine(
      (parts) => new Set(parts.map((part) => part.id ?? part)).size === parts.length,
      'Give each part its own id',
    ),
});

export const bookingChanges = party
  .extend({ departureId: id, boatId: id, status: z.enum(['confirmed', 'cancelled']) })
  .partial();

export const guestSearch = z.object({ q: requiredText('Type something to search for', 254) });
