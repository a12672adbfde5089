// Taking one boat's guests, holds and crew to the trip's other boats, or to a spare.
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { boatOn, freeSeats } from '../bookings/seats.js';
import { crewOf } from '../crew/roster.js';
import { boatObstacle } from './obstacles.js';
import { pack } from './packing/pack.js';

export const guestsIn = (parties) => sumBy(parties, 'partySize');

const onBoat = (list, { boatId }) => list.filter((each) => each.boatId === boatId);

/** Gives the records that found a gap, with its boatId, and then the rest. It uses up the gaps. */
function seatIn(gaps, records, sizeField) {
  const parties = records.map((record) => ({ record, size: record[sizeField], at: 0 }));
  const takesAll = gaps.find(({ free }) => free >= sumBy(parties, 'size'));
  const seating = pack(parties, takesAll ? [takesAll] : gaps);
  for (const [{ size }, gap] of seating) gap.free -= size;
  return partition(
    parties.map((party) => ({ ...party.record, boatId: seating.get(party)?.boatId ?? null })),
    'boatId',
  );
}

/**
 * Seats as many guests as can be in the boats' free seats, keeping parties whole, and then the
 * holds. They stay together on the first boat that has room for them all.
 */
export function planReseating(parties, boats, holds = []) {
  const gaps = boats.map((boat) => ({ boatId: boat.boatId, free: freeSeats(boat), at: 0 }));
  const [moves, unseated] = seatIn(gaps, parties, 'partySize');
  const withGuestsFirst = sortBy(gaps, (gap) => -guestsIn(onBoat(moves, gap)));
  const [holdMoves, holdsLeft] = seatIn(withGuestsFirst, holds, 'seatsLeft');
  return { boats, moves, unseated, holdMoves, holdsLeft };
}

const asTripBoat = ({ id, name, capacity, minCrew }) => ({
  boatId: id,
  name,
  capacity,
  minCrew,
  seatsBooked: 0,
  seatsHeld: 0,
  captainId: null,
  deckhandIds: [],
  spare: true,
});

/** The smallest free boat that takes everyone, or else the largest. */
function suggestSpare(trip, seats, fleet) {
  const free = fleet.boats.filter(({ id }) => !boatOn(trip, id) && !boatObstacle(id, trip, fleet));
  const roomy = free.filter(({ capacity }) => capacity >= seats);
  return minBy(roomy, 'capacity') ?? maxBy(free, 'capacity');
}

const seatsLeftOver = (plan) => guestsIn(plan.unseated) + sumBy(plan.holdsLeft, 'seatsLeft');

function chooseSeating({ trip, leaving, parties, replacement, findSpare }, fleet) {
  const others = trip.boats.filter(
    (boat) => boat !== leaving && !boat.lastLeg && !boatObstacle(boat.boatId, trip, fleet),
  );
  const on = (boats) => planReseating(parties, boats, leaving.holds);
  // An Owner who names a boat that takes everyone means to swap the two.
  if (replacement?.capacity >= guestsIn(parties)) return on([asTripBoat(replacement), ...others]);

  const without = on(others);
  if (others.length > 0 && seatsLeftOver(without) === 0) return without;
  const spare = findSpare
    ? suggestSpare(trip, guestsIn(parties) + leaving.seatsHeld, fleet)
    : replacement;
  if (!spare) return without;
  const withSpare = on([asTripBoat(spare), ...others]);
  const helps = seatsLeftOver(withSpare) < seatsLeftOver(without) || seatsLeftOver(withSpare) === 0;
  return helps ? withSpare : without;
}

/** Crew go where their guests go: first to a boat that lacks them, and else with most guests. */
function planCrew(leaving, { boats, moves, unseated }, canStay) {
  const emptied = { ...leaving, captainId: null, deckhandIds: [], guests: guestsIn(unseated) };
  const taking = boats.map((boat) => ({ ...boat, guests: guestsIn(onBoat(moves, boat)) }));
  const choices = sortBy(
    [...(canStay ? [emptied] : []), ...taking].filter(({ guests, spare }) => guests > 0 || spare),
    ({ guests }) => -guests,
  ).map((boat) => ({ ...boat, crew: crewOf(boat) }));

  return crewOf(leaving).flatMap((memberId) => {
    const held = memberId === leaving.captainId ? 'captain' : 'deckhand';
    const open = choices.filter(({ crew }) => !crew.includes(memberId));
    const helm = held === 'captain' && open.find(({ captainId }) => !captainId);
    const boat = helm || (open.find(({ crew, minCrew }) => crew.length < minCrew) ?? open[0]);
    if (!boat) return unseated.length > 0 ? [] : [{ memberId, boatId: null, post: held }];
    boat.crew.push(memberId);
    if (boat.boatId === leaving.boatId) return [];
    return [{ memberId, boatId: boat.boatId, post: helm ? 'captain' : 'deckhand' }];
  });
}

/**
 * The whole plan for one boat of one trip. In `crew`, a null boatId takes that person off the trip.
 * @param {object} job
 * @param {object} job.trip
 * @param {object} job.leaving One of the trip's boats.
 * @param {{id: string, partySize: number}[]} job.parties Those booked on it.
 * @param {object} [job.replacement] A boat that the Owner chose.
 * @param {boolean} [job.findSpare] Whether to choose one, where one is needed.
 */
export function planTrip(job, fleet) {
  const { trip, leaving } = job;
  const seating = chooseSeating(job, fleet);
  const boatLeaves = seating.boats.length > 0 && seatsLeftOver(seating) === 0;
  const changes = boatLeaves || seating.moves.length + seating.holdMoves.length > 0;
  const canStay = !boatObstacle(leaving.boatId, trip, fleet);
  return {
    ...seating,
    crew: changes ? planCrew(leaving, seating, canStay) : [],
    guestsAboard: leaving.guestsAboard,
    boatLeaves,
    changes,
  };
}
