import { z } from 'zod';

const id = z.guid();

export const hold = z
  .object({
    id,
    departureId: id,
    boatId: id,
    label: z.string(),
    seats: z.int(),
    seatsLeft: z.int(),
    releaseAt: z.iso.datetime().nullable(),
    seriesId: id.nullable(),
    memberId: id,
    deviceId: id.nullable(),
    forDevice: z.boolean(),
  })
  .meta({ id: 'Hold' });

export const holdSeries = z.object({
  holds: z.array(hold),
  skipped: z.array(z.object({ departureId: id, date: z.iso.date() })),
});

/** The fields that each of a departure's boats has about its seats. */
export const boatSeats = {
  seatsHeld: z.int(),
  guestsUnseated: z.int(),
  seatsFree: z.int(),
  holds: z.array(hold),
};
