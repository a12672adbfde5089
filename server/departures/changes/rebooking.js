// Finds seats on other trips for the parties of trips that are called off.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { freeSeats, isOpen } from '#domain/bookings/seats.js';
import { MOST_REBOOKED } from '#domain/departures/schemas.js';
import { boatObstacle } from '#domain/fleet/obstacles.js';
import { planRebooking } from '#domain/fleet/rebooking.js';
import { loadFleet } from '#server/fleet/facts.js';
import { invalid } from '#server/http/refusals.js';
import { lockDepartures } from '../scheduling.js';
import { getDepartures } from '../view.js';
import { previewedPlaces } from './fingerprint.js';
import { listPartiesToRebook, listTripIdsOf } from './queries.js';

const NO_REBOOKING = {
  parties: [],
  targets: [],
  moves: [],
  unseated: [],
  problems: [],
};

async function partiesOf(ctx, trips, sailedIds) {
  const tripsById = keyBy(trips, 'id');
  const parties = await listPartiesToRebook(
    ctx,
    Object.keys(tripsById),
    sailedIds,
    MOST_REBOOKED.parties + 1,
  );
  if (parties.length > MOST_REBOOKED.parties)
    throw invalid({ departureIds: `Rebook at most ${MOST_REBOOKED.parties} parties at a time` });
  return parties.map((party) => {
    const trip = tripsById[party.fromDepartureId];
    return {
      ...party,
      id: party.bookingId,
      ...pick(trip, 'activityId', 'startAt'),
      was: pick(trip, 'date', 'time', 'private'),
    };
  });
}

/** The trips that may take guests, with the seats that each of their boats has `free`. */
async function targetsAmong(ctx, candidates, { departureIds, targetIds }) {
  const [calledOff, only] = [new Set(departureIds), new Set(targetIds)];
  const fleet = await loadFleet(ctx, []);
  return candidates
    .filter((trip) => isOpen(trip) && !trip.private && trip.startAt > ctx.now)
    .filter(({ id }) => !calledOff.has(id) && (!targetIds || only.has(id)))
    .map((trip) => ({
      ...trip,
      boats: trip.boats.map((boat) => ({
        boatId: boat.boatId,
        free: boatObstacle(boat.boatId, trip, fleet) ? 0 : freeSeats(boat),
      })),
    }));
}

function afterSeating(targets, seated) {
  const byPlace = groupBy(seated, ({ departureId, boatId }) => departureId + boatId);
  return targets.map((trip) => ({
    ...trip,
    boats: trip.boats.map(({ boatId, free }) => ({
      boatId,
      free: free - sumBy(byPlace[trip.id + boatId], 'partySize'),
    })),
  }));
}

/** Those of the parties that fit, each with its `departureId` and `boatId`. */
function seat(parties, targets) {
  const partiesById = keyBy(parties, 'id');
  return planRebooking(parties, targets).moves.map((move) => ({
    ...partiesById[move.bookingId],
    ...move,
  }));
}

/** The Owner's own choices are seated first, and everyone else around them. */
function seatAfresh(parties, targets, choices) {
  const [chosen, others] = partition(parties, ({ id }) => choices.has(id));
  const chosenFor = groupBy(chosen, ({ id }) => choices.get(id));
  const first = targets
    .filter(({ id }) => chosenFor[id])
    .flatMap((trip) => seat(chosenFor[trip.id], [trip]));
  return [...first, ...seat(others, afterSeating(targets, first))];
}

/** The seats that the preview showed, or none if they are not all still free. */
function seatAsPreviewed(parties, targets, fingerprint) {
  const places = previewedPlaces(fingerprint, targets);
  const seated = parties.flatMap((party, index) =>
    places[index] ? { ...party, ...places[index] } : [],
  );
  const fits = afterSeating(targets, seated).every(({ boats }) =>
    boats.every(({ free }) => free >= 0),
  );
  return fits ? seated : [];
}

/** The rebooking part of a Plan. A change that has a fingerprint is being confirmed. */
export async function planMoves(ctx, trips, change, sailedIds) {
  if (change.action !== 'rebook') return NO_REBOOKING;
  const { fingerprint } = change;
  const parties = await partiesOf(ctx, trips, sailedIds);
  const ids = await listTripIdsOf(ctx, uniq(trips.map(({ activityId }) => activityId)), change);
  const candidates = await (fingerprint ? lockDepartures : getDepartures)(ctx, ids);
  const targets = await targetsAmong(ctx, candidates, change);
  const choices = new Map(
    change.choices?.map(({ bookingId, departureId }) => [bookingId, departureId]),
  );

  const seated = fingerprint
    ? seatAsPreviewed(parties, targets, fingerprint)
    : seatAfresh(parties, targets, choices);
  const seatedById = keyBy(seated, 'id');
  const unseated = parties
    .filter(({ id }) => !seatedById[id])
    .map((party) => ({ ...party, dropped: choices.get(party.id) === null }));
  const disappointed = fingerprint ? [] : unseated.filter(({ id }) => choices.get(id));

  return {
    parties,
    targets,
    moves: parties.map(({ id }) => seatedById[id]).filter(Boolean),
    unseated,
    problems: disappointed.map(({ bookingId, fromDepartureId, guestName }) => ({
      departureId: fromDepartureId,
      bookingId,
      code: 'boat_full',
      message: `The trip chosen for ${guestName} cannot take them.`,
    })),
  };
}
