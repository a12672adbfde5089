import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { isTicketCode } from '../codes.js';
import { choice, code, explained, id, instant, LIMITS, requiredText, whole } from '../fields.js';
import { DETAILS, MOST_GUESTS } from './details.js';

export const guestName = DETAILS.guestName.schema;
export const partySize = whole(1, MOST_GUESTS);

export const TOO_MANY_CHILDREN = 'Children and infants count within the party size';

const withChildrenInside = (schema, sizeOf = (party) => party.partySize) =>
  schema.refine((party) => (party.children ?? 0) + (party.infants ?? 0) <= sizeOf(party), {
    path: ['children'],
    error: TOO_MANY_CHILDREN,
    when: ({ issues }) => issues.length === 0,
  });

const details = z.object({ ...mapValues(DETAILS, ({ schema }) => schema.optional()), guestName });

const seats = z.object({
  id: id.optional(),
  boatId: choice('Choose a boat'),
  partySize,
  holdId: explained(id, 'A hold on that boat, which is drawn on before the free seats'),
  ticketCode: explained(
    code.refine(isTicketCode, 'Must be a ticket code').meta({ example: 'ABCDEFGH23456789' }),
    'The code of a ticket that a device has already shown to the guest',
  ),
});

const trip = {
  departureId: id,
  createdAt: explained(instant, 'When it was made, if it waited on a device'),
};

const partsOf = (part, least) =>
  z
    .array(part)
    .min(least)
    .max(LIMITS.tripBoats)
    .refine(
      (parts) => new Set(parts.map((one) => one.id ?? one)).size === parts.length,
      'Give each part its own id',
    );

export const party = withChildrenInside(details.extend({ partySize }));

export const newBooking = withChildrenInside(details.extend({ ...trip, ...seats.shape }));

export const splitBooking = withChildrenInside(
  details.extend({ ...trip, parts: partsOf(seats, 2) }),
  ({ parts }) => parts.reduce((total, part) => total + part.partySize, 0),
);

const changes = details
  .extend({ partySize, departureId: id, boatId: id, status: z.enum(['confirmed', 'cancelled']) })
  .partial();
const steppedOff = {
  ashore: explained(z.boolean(), 'Guests who lose their seats by this have stepped off'),
  ashoreAt: explained(instant, 'When they did, if the change waited on a device'),
};

export const bookingChanges = changes.extend(steppedOff);

export const partyChanges = z.object({
  parts: partsOf(changes.extend({ id: id.meta({ table: 'bookings' }) }), 1),
  ...steppedOff,
});

export const guestSearch = z.object({ q: requiredText('Type something to search for', 254) });

const heldSeats = z.object({
  departureId: id,
  boatId: choice('Choose a boat'),
  seats: whole(1, LIMITS.capacity),
  label: requiredText('Enter who the seats are for'),
});

export const newHold = heldSeats
  .extend({
    id: id.optional(),
    releaseAt: explained(instant.nullable(), 'When the seats that are left become free'),
    forDevice: explained(z.boolean(), 'Only this sign-in may draw on it'),
  })
  .refine((hold) => !(hold.forDevice && hold.releaseAt), {
    path: ['releaseAt'],
    error: 'Seats that are held for a device have no release time',
  });

export const newHoldSeries = heldSeats.extend({
  releaseMinutesBefore: explained(
    whole(0, 60 * 24 * 90).nullable(),
    'How long before each departure its seats become free',
  ),
});

export const holdRelease = z.object({
  later: explained(z.stringbool(), 'Also release the later holds of its series'),
});
