// Finds seats for an import's parties, on copies of the departures that keep count as it goes.
import sumBy from 'lodash/sumBy.js';
import { count, tripName } from '../../words.js';
import { boatOn, freeSeats, isOpen, seatsLeft, splitParty } from '../seats.js';
import { nameKey } from './cells.js';

/** A party that gets smaller keeps its boats, whatever has become of them. */
function shrunk(parts, partySize) {
  let left = partySize;
  return parts.flatMap(({ departureId, boatId, partySize: had }) => {
    const kept = Math.min(had, left);
    left -= kept;
    return kept > 0 ? [{ departureId, boatId, partySize: kept }] : [];
  });
}

function seatsOn(trip, { partySize, boatName, ownBoatId, mayJoinPrivate }, company) {
  const refused = (why) => ({ problem: `${tripName(trip, company)} ${why}.` });
  if (!isOpen(trip)) return refused(trip.status === 'cancelled' ? 'is cancelled' : 'is over');
  if (trip.private && !mayJoinPrivate && sumBy(trip.boats, 'seatsBooked') > 0)
    return refused('is private and has its party');
  const isNamed = ({ name }) => name === boatName || nameKey(name) === nameKey(boatName);
  const boats = boatName ? trip.boats.filter(isNamed) : trip.boats;
  if (boats.length === 0) return refused(`has no boat called “${boatName}”`);

  const own = boats.filter((boat) => boat.boatId === ownBoatId && freeSeats(boat) >= partySize);
  const parts = splitParty(own.length > 0 ? own : boats, partySize);
  if (parts) return { seats: parts.map((part) => ({ ...part, departureId: trip.id })) };
  const left = `${count(seatsLeft({ boats }), 'seat')} left${boatName ? ` on ${boats[0].name}` : ''}`;
  return refused(`is too full for ${count(partySize, 'guest')}: ${left}`);
}

export function createSeating(departures, company) {
  const trips = new Map(
    departures.map((trip) => [
      trip.id,
      { ...trip, boats: trip.boats.map((boat) => ({ ...boat })) },
    ]),
  );

  const add = (sign) => (seats) => {
    for (const { departureId, boatId, partySize } of seats)
      boatOn(trips.get(departureId), boatId).seatsBooked += sign * partySize;
  };

  return {
    take: add(1),
    free: add(-1),

    /**
     * Gives `seats`, one for each boat, or a `problem`. `held` are those that the party has just
     * freed, and `tripIds` the departures that it may go on.
     */
    find(tripIds, { partySize, boatName, mayJoinPrivate, held = [] }) {
      const stays = !boatName && held.every(({ departureId }) => tripIds.includes(departureId));
      if (stays && partySize <= sumBy(held, 'partySize')) return { seats: shrunk(held, partySize) };
      const wanted = { partySize, boatName, mayJoinPrivate, ownBoatId: held[0]?.boatId };
      const tries = tripIds.map((id) => seatsOn(trips.get(id), wanted, company));
      return tries.find(({ seats }) => seats) ?? tries[0];
    },
  };
}
