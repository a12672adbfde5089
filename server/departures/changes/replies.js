import { z } from 'zod';
import { hold } from '#server/bookings/holds/replies.js';
import { departure } from '../replies.js';

const id = z.guid();
const named = departure.pick({ activityName: true, date: true, time: true });

const problem = named
  .extend({
    departureId: id,
    code: z.string(),
    message: z.string(),
    otherDepartureId: id.optional().meta({ description: 'The trip that has the boat' }),
    bookingId: id.optional().meta({ description: 'The party whose chosen trip has no room' }),
  })
  .meta({ id: 'DepartureProblem' });

const party = z.object({
  bookingId: id,
  partyId: id.nullable(),
  guestName: z.string(),
  partySize: z.int(),
  activityId: id,
  fromDepartureId: id,
  was: departure.pick({ date: true, time: true, private: true }),
});

export const move = party.extend({ departureId: id, boatId: id });
export const unseatedParty = party.extend({ dropped: z.boolean() });

export const preview = z
  .object({
    fingerprint: z.string(),
    trips: z.int(),
    guests: z.int(),
    crew: z.int(),
    guestsAboard: z.int().meta({ description: 'Those who would be logged as stepped off' }),
    holds: z
      .array(hold.pick({ label: true, seatsLeft: true, forDevice: true }))
      .meta({ description: 'The seats held on trips that would be cancelled, by label' }),
    tellsGuests: z.boolean(),
    problems: z.array(problem),
    warnings: z.array(problem),
    following: z.array(id).meta({ description: 'Trips that would make room by shifting too' }),
    moves: z.array(move),
    unseated: z.array(unseatedParty),
    targets: z.array(
      departure
        .pick({ id: true, activityId: true, date: true, time: true })
        .extend({ seatsFree: z.int() }),
    ),
  })
  .meta({ id: 'DepartureChange' });

export const change = preview.extend({ changeId: id.nullable() });

export const choice = departure
  .pick({
    id: true,
    activityId: true,
    activityName: true,
    meetingPoint: true,
    date: true,
    time: true,
    seatsBooked: true,
  })
  .extend({
    boatNames: z.array(z.string()),
    ahead: z.boolean().meta({ description: 'It has neither left nor ended' }),
  });

export const unseatedBookings = z.array(
  named.extend({
    id,
    departureId: id,
    guestName: z.string(),
    bookingIds: z.array(id),
    partySize: z.int(),
  }),
);
