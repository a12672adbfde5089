import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import { boatOn, holdsSeats } from '#domain/bookings/seats.js';
import { boatObstacles } from '#domain/fleet/obstacles.js';
import { planTrip } from '#domain/fleet/reseating.js';
import { formatTimeOf } from '#domain/time.js';
import { listBookingsOn } from '#server/bookings/view.js';
import { requireOpen } from '#server/departures/scheduling.js';
import { digest } from '#server/http/digest.js';
import { conflict, found, invalid } from '#server/http/refusals.js';
import { loadFleet } from '../facts.js';
import { listBoatsInUse } from './queries.js';

function requireAtJetty(boat, company) {
  if (!boat.lastLeg) return boat;
  throw boat.lastLeg === 'out'
    ? conflict(
        'at_sea',
        `${boat.name} left at ${formatTimeOf(boat.castOffAt, company)} and is at sea.`,
      )
    : conflict('departure_closed', `${boat.name} has already sailed this trip.`);
}

/** Refuses a replacement that cannot take the trip, and gives the warnings about one that can. */
function checkReplacement({ id, name }, trip, fleet) {
  if (boatOn(trip, id)) throw invalid({ replacementId: `${name} is already on this trip` });
  const obstacles = boatObstacles(id, trip, fleet);
  if (obstacles[0]?.blocks)
    throw conflict('boat_busy', `${name} is not free. ${obstacles[0].message}.`);
  return obstacles.map((obstacle) => pick(obstacle, 'code', 'message'));
}

/** Covers all that the Owner agrees to, so that a booking which changes none of it spoils nothing. */
const fingerprintOf = ({ boats, ...rest }) =>
  digest(JSON.stringify([boats.map(({ boatId }) => boatId), rest]));

/** A plan for each of a boat's trips. Those never overlap, so no two plans want one spare at once. */
export async function planTrips(ctx, boatId, trips, { replacementId, findSpare }) {
  const ids = trips.map(({ id }) => id);
  const fleet = await loadFleet(ctx, await listBoatsInUse(ctx, ids));
  const replacement = replacementId && found(fleet.boats.find(({ id }) => id === replacementId));
  const booked = (await listBookingsOn(ctx, ids)).filter(
    (booking) => booking.boatId === boatId && holdsSeats(booking),
  );
  const byTrip = groupBy(booked, 'departureId');

  return trips.map((trip) => {
    const leaving = requireAtJetty(found(boatOn(requireOpen(trip), boatId)), ctx.company);
    const warnings = replacement ? checkReplacement(replacement, trip, fleet) : [];
    const parties = (byTrip[trip.id] ?? []).map((booking) =>
      pick(booking, 'id', 'guestName', 'guestPhone', 'partySize'),
    );
    const plan = {
      departureId: trip.id,
      ...pick(trip, 'activityName', 'date', 'time'),
      ...planTrip({ trip, leaving, parties, replacement, findSpare }, fleet),
      warnings,
    };
    return { ...plan, fingerprint: fingerprintOf(plan) };
  });
}
