// A fingerprint is a digest of what a preview showed, then the number of the place that it gave
// each party. Planning again could seat everyone differently after one new booking elsewhere, so
// the confirmation takes its seats from here.
import keyBy from 'lodash/keyBy.js';
import { isCancelled } from '#domain/departures/changes.js';
import { digest } from '#server/http/digest.js';

const keyOf = ({ departureId, boatId }) => departureId + boatId;

const shown = (trip) => [
  trip.id,
  trip.status === 'cancelled',
  trip.startAt,
  trip.meetingPoint,
  trip.private,
  trip.boats.map(({ boatId }) => boatId),
];

export function fingerprintOf({ change, trips, edits, parties, places, targets, moves }) {
  const movesById = keyBy(moves, 'bookingId');
  const targetsById = keyBy(targets, 'id');
  const numbers = new Map(places.map((place, index) => [keyOf(place), index]));
  const facts = [
    change.action,
    trips.map(shown),
    // A new booking goes along with a trip that moves, but nobody has agreed to cancel it.
    edits.map((edit) => [shown(edit.after), isCancelled(edit) && edit.before.seatsBooked]),
    parties.map(({ bookingId, partySize }) => [bookingId, partySize]),
    moves.map((move) => [move.bookingId, keyOf(move), targetsById[move.departureId].startAt]),
  ];
  const seats = parties.map(
    ({ bookingId }) => movesById[bookingId] && numbers.get(keyOf(movesById[bookingId])),
  );
  return [digest(JSON.stringify(facts)), ...seats].join('.');
}

/** For each party in turn, its place in the preview if it had one. */
export const previewedPlaces = (fingerprint, places) =>
  fingerprint
    .split('.')
    .slice(1)
    .map((number) => places[parseInt(number, 10)]);
