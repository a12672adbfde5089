// The database refuses a boat that is on two trips at once. This looks first, so that every clash
// can be listed and each can name the other trip.
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import { boatOn } from '#domain/bookings/seats.js';
import { clashesAmong } from '#domain/departures/clashes.js';
import { boatObstacles } from '#domain/fleet/obstacles.js';
import { formatTime } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import { loadFleet } from '#server/fleet/facts.js';
import { conflict, invalid } from '#server/http/refusals.js';
import { listOverlapping } from './queries.js';

const withHours = (trip, company) =>
  `${tripName(trip, company)}–${formatTime(trip.endTime, company)}`;

/**
 * Checks `places`, each a `{ trip, boat, joining }` as it would be. Gives Problems: the `problems`
 * that refuse it and the `warnings` that do not. `nearby` are the departures that were looked at.
 */
export async function checkBoats(ctx, places) {
  if (places.length === 0) return { problems: [], warnings: [], nearby: [] };
  const trips = [...new Set(places.map(({ trip }) => trip))];
  const nearby = await listOverlapping(ctx, trips);
  const nearbyById = keyBy(nearby, 'id');
  const fleet = await loadFleet(ctx, nearby);

  const clash = (trip, boat, other, verb) => ({
    departureId: trip.id,
    otherDepartureId: other.id,
    code: 'boat_busy',
    message: `${boat.name} ${verb} on ${withHours(other, ctx.company)}.`,
  });
  const obstacles = places.flatMap(({ trip, boat, joining }) =>
    boatObstacles(boat.boatId, trip, fleet)
      .filter(({ code }) => joining || code !== 'boat_inactive')
      .map(({ code, message, departureId }) =>
        code === 'boat_busy'
          ? clash(trip, boat, nearbyById[departureId], 'is already')
          : { departureId: trip.id, code, message: `${boat.name} · ${message}` },
      ),
  );
  const clashes = clashesAmong(trips).map(({ trip, boatId, other }) =>
    clash(trip, boatOn(trip, boatId), other, 'would still be'),
  );
  // A downtime only warns, so that a season's series can run across one. Such a boat sells no seats.
  const [problems, warnings] = partition([...obstacles, ...clashes], ({ code }) =>
    ['boat_busy', 'boat_inactive'].includes(code),
  );
  return { problems, warnings, nearby };
}

/** A Problem as the answer to a call about one departure. */
export const refusalFor = ({ code, message, field, otherDepartureId }) =>
  field
    ? invalid({ [field]: message })
    : conflict(code, message, { departureId: otherDepartureId });
