import { z } from 'zod';
import { STAFF_ROLES } from '#domain/crew/roster.js';

const id = z.guid();
const party = z.object({
  id,
  guestName: z.string(),
  guestPhone: z.string().nullable(),
  partySize: z.int(),
});
const hold = z.object({ id, label: z.string(), seatsLeft: z.int() });

const boat = z.object({
  boatId: id,
  name: z.string(),
  capacity: z.int(),
  seatsBooked: z.int(),
  seatsHeld: z.int(),
  captainId: id.nullable(),
  spare: z.boolean().optional().meta({ description: 'It joins the trip' }),
});

export const reseating = z
  .object({
    departureId: id,
    activityName: z.string(),
    date: z.iso.date(),
    time: z.string(),
    boats: z.array(boat).meta({ description: 'Those that can take guests, as they are now' }),
    moves: z.array(party.extend({ boatId: id })),
    unseated: z.array(party),
    holdMoves: z.array(hold.extend({ boatId: id })),
    holdsLeft: z.array(hold),
    crew: z.array(z.object({ memberId: id, boatId: id.nullable(), post: z.enum(STAFF_ROLES) })),
    guestsAboard: z.int().meta({ description: 'They will be logged as stepped off' }),
    boatLeaves: z.boolean(),
    changes: z.boolean().meta({ description: 'False if nothing can be done for this trip' }),
    warnings: z.array(z.object({ code: z.string(), message: z.string() })),
    fingerprint: z.string(),
  })
  .meta({ id: 'Reseating' });

export const reseatings = z.array(reseating);

export const preview = z.object({
  trips: reseatings,
  later: z.int().meta({ description: 'How many more trips are affected' }),
});
