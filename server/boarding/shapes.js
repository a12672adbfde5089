// The log's own records, as replies give them. Other areas build on these, so it imports none.
import { z } from 'zod';

const id = z.guid();
const instant = z.iso.datetime();
const leg = z.enum(['out', 'back']);
const trip = { departureId: id, activityName: z.string(), date: z.iso.date(), time: z.string() };

export const checkin = z
  .object({
    id,
    bookingId: id,
    guestName: z.string(),
    boatId: id,
    guests: z.int().meta({ description: 'How many of the party it put on that boat in all' }),
    stillAboard: z.int().optional().meta({ description: 'If some have stepped off since' }),
    checkedInAt: instant,
    memberId: id,
    memberName: z.string(),
  })
  .meta({ id: 'Checkin' });

/** The fields that the log gives a party. */
export const partyLog = {
  guestsAboard: z.int(),
  checkedInAt: instant.nullable(),
  checkedInBy: id.nullable(),
  checkins: z.array(checkin),
  aboard: z
    .array(z.object({ boatId: id, guests: z.int(), lastLeg: leg.nullable() }))
    .meta({ description: 'The boats that its check-ins name, whatever the booking says' }),
  vouchers: z.array(z.string()),
};

/** The fields that the log gives each boat of a departure. */
export const boatLog = {
  guestsAboard: z.int(),
  lastLeg: leg.nullable().meta({ description: 'Null at the jetty, and `out` while at sea' }),
  castOffAt: instant.nullable(),
  backAt: instant.nullable(),
};

export const unlistedParty = z
  .object({ id, departureId: id, boatId: id, guestName: z.string(), partySize: z.int() })
  .extend(partyLog)
  .omit({ vouchers: true })
  .meta({ id: 'UnlistedParty' });

export const stepAshore = z
  .object({
    boatId: id.nullable(),
    bookingId: id.nullable(),
    stillAboard: z.int(),
    steppedAt: instant,
    boardingFrom: instant.nullable(),
  })
  .meta({ id: 'StepAshore' });

export const loggedCount = z.object({
  id,
  departureId: id,
  boatId: id,
  leg,
  guests: z.int(),
  crew: z.int(),
  countedAt: instant,
  corrects: id.nullable(),
  takenBackAt: instant.nullable(),
  takenBackBy: z.string().nullable(),
  closedAt: instant.nullable().meta({ description: 'On a cast-off whose return was not counted' }),
  closedBy: z.string().nullable(),
  reopenedAt: instant.nullable().meta({ description: 'When its return was last taken back' }),
});

export const headCount = loggedCount
  .extend({ boatName: z.string(), memberName: z.string() })
  .meta({ id: 'HeadCount' });

const returnCount = headCount.extend({
  guests: z.int().nullable().meta({ description: 'Null if the return was not counted' }),
  crew: z.int().nullable(),
  memberName: z.string().nullable(),
});

export const sailing = z
  .object({
    id,
    departureId: id,
    boatId: id,
    boatName: z.string(),
    castOffAt: instant.nullable(),
    dueAt: instant.nullable(),
    backAt: instant.nullable(),
    open: z.boolean(),
    current: z.boolean().meta({ description: 'False once it is back and its trip boards afresh' }),
    out: headCount.nullable(),
    back: returnCount.nullable(),
    counts: z.array(headCount.extend({ superseded: z.boolean() })),
    checkedIn: z.int(),
    problems: z.array(
      z.object({ kind: z.string(), tone: z.enum(['red', 'amber']), detail: z.string() }),
    ),
  })
  .meta({ id: 'Sailing' });

export const boatAtSea = z
  .object({
    id,
    boatId: id,
    boatName: z.string(),
    ...trip,
    guests: z.int(),
    crew: z.int(),
    castOffAt: instant,
    dueAt: instant,
    overdue: z.boolean(),
    captainId: id.nullable(),
    deckhandIds: z.array(id),
    countedBy: z.string(),
  })
  .meta({ id: 'BoatAtSea' });

export const flag = z
  .object({
    id,
    ...trip,
    subjectId: id.meta({ description: 'A booking or a boat' }),
    kind: z.string(),
    detail: z.string(),
    booking: z.record(z.string(), z.unknown()).nullable(),
    createdAt: instant,
  })
  .meta({ id: 'Flag' });
