// A fingerprint is a digest of what a preview showed, then a short tag for the place that it gave
// each party. Planning again could seat everyone differently after one new booking elsewhere, so
// the confirmation takes its seats from here.
import keyBy from 'lodash/keyBy.js';
import { digest } from '#server/http/digest.js';

const tagOf = ({ departureId, boatId }) => digest(departureId + boatId).slice(0, 8);

const shown = (trip) => [
  trip.id,
  trip.status === 'cancelled',
  trip.startAt,
  trip.meetingPoint,
  trip.private,
  trip.boats.map(({ boatId }) => boatId),
];

export function fingerprintOf({ change, trips, edits, agreedBookings, parties, targets, moves }) {
  const movesById = keyBy(moves, 'bookingId');
  const targetsById = keyBy(targets, 'id');
  const facts = [
    change.action,
    trips.map(shown),
    edits.map(({ after }) => shown(after)),
    agreedBookings,
    moves.map(({ bookingId, departureId, boatId }) => [
      bookingId,
      departureId,
      boatId,
      targetsById[departureId].startAt,
    ]),
  ];
  const tags = parties.map(({ bookingId }) => movesById[bookingId] && tagOf(movesById[bookingId]));
  return [digest(JSON.stringify(facts)), ...tags].join('.');
}

/** For each party in turn, its place in the preview, if it had one and that is among the `targets`. */
export function previewedPlaces(fingerprint, targets) {
  const places = targets.flatMap(({ id, boats }) =>
    boats.map(({ boatId }) => ({ departureId: id, boatId })),
  );
  const placesByTag = new Map(places.map((place) => [tagOf(place), place]));
  const [, ...tags] = fingerprint.split('.');
  return tags.map((tag) => placesByTag.get(tag));
}
