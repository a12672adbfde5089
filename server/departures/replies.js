import { z } from 'zod';
import { boatLog } from '#server/boarding/shapes.js';
import { boatSeats } from '#server/bookings/holds/replies.js';

const id = z.guid();
const instant = z.iso.datetime();
const date = z.iso.date();
const time = z.string().meta({ example: '09:30' });
const reason = z.enum(['weather', 'other']).nullable();

const departureBoat = z
  .object({
    boatId: id,
    name: z.string(),
    active: z.boolean(),
    minCrew: z.int(),
    capacity: z.int(),
    seatsBooked: z.int(),
    captainId: id.nullable(),
    deckhandIds: z.array(id),
    outOfService: z.string().nullable(),
    ...boatSeats,
    ...boatLog,
  })
  .meta({ id: 'DepartureBoat' });

export const departure = z
  .object({
    id,
    activityId: id,
    activityName: z.string(),
    seriesId: id.nullable(),
    meetingPoint: z.string(),
    private: z.boolean(),
    status: z.enum(['scheduled', 'cancelled', 'completed']),
    date,
    time,
    endDate: date,
    endTime: time,
    startAt: instant,
    endAt: instant,
    closesAt: instant,
    boardingFrom: instant,
    postponedFrom: instant.nullable(),
    postponeReason: reason,
    retimedAt: instant.nullable(),
    cancelReason: reason,
    weatherFlag: z.boolean(),
    capacity: z.int(),
    seatsBooked: z.int(),
    seatsHeld: z.int(),
    boats: z.array(departureBoat),
  })
  .meta({ id: 'Departure' });

export const departures = z.array(departure);

export const changedDeparture = departure.extend({
  changeId: id
    .nullable()
    .meta({ description: 'Names the list of guests to tell, if there are any' }),
});

export const calendar = z.array(
  z.object({ date, trips: z.int(), seatsBooked: z.int(), capacity: z.int() }),
);
