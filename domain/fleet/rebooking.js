import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { MINUTE } from '../time.js';
import { pack } from './packing/pack.js';

const minuteOf = ({ startAt }) => Date.parse(startAt) / MINUTE;

/** The parts of a split party go on the nearest trip that takes them all, or on none. */
function seatTogether(parts, gapsByTrip) {
  const roomy = gapsByTrip.filter((gaps) => sumBy(gaps, 'free') >= sumBy(parts, 'size'));
  for (const gaps of sortBy(roomy, ([{ at }]) => Math.abs(at - parts[0].at))) {
    const seating = pack(parts, gaps);
    if (seating.size < parts.length) continue;
    for (const [part, gap] of seating) gap.free -= part.size;
    return [...seating];
  }
  return [];
}

function planActivity(bookings, trips) {
  const gapsByTrip = trips.map((trip) =>
    trip.boats.map(({ boatId, free }) => ({
      departureId: trip.id,
      boatId,
      free,
      at: minuteOf(trip),
    })),
  );
  const parties = Object.values(
    groupBy(bookings, ({ id, partyId, startAt }) => `${partyId ?? id} ${startAt}`),
  ).map((parts) =>
    parts.map((part) => ({ id: part.id, size: part.partySize, at: minuteOf(part) })),
  );
  const [split, whole] = partition(parties, (parts) => parts.length > 1);

  // Split parties are the largest and the hardest to place, so they choose first.
  const together = sortBy(split, (parts) => -sumBy(parts, 'size')).flatMap((parts) =>
    seatTogether(parts, gapsByTrip),
  );
  return [...together, ...pack(whole.flat(), gapsByTrip.flat())];
}

/**
 * Moves parties whole onto trips of their own activity: as many guests as can be seated, and then
 * as near to their old time as can be.
 * @param {{id, partySize, activityId, startAt, partyId?}[]} bookings With their old trip's start.
 * @param {{id, activityId, startAt, boats: {boatId, free}[]}[]} trips Those that may take them.
 */
export function planRebooking(bookings, trips) {
  const tripsOf = groupBy(trips, 'activityId');
  const seats = new Map(
    Object.entries(groupBy(bookings, 'activityId'))
      .flatMap(([activityId, own]) => planActivity(own, tripsOf[activityId] ?? []))
      .map(([{ id }, { departureId, boatId }]) => [id, { departureId, boatId }]),
  );
  const [moves, unseated] = partition(
    bookings.map(({ id }) => ({ bookingId: id, ...seats.get(id) })),
    'departureId',
  );
  return { moves, unseated };
}
