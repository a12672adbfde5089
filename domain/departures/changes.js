// The rules for changing a trip, which are the same for one as for thousands.
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { boatsFinished, canReschedule, hasFinished } from '../boarding/sailings.js';
import { holdsOn } from '../bookings/holds.js';
import { boatOn, isOpen, withTotals } from '../bookings/seats.js';
import { formatDate, formatTime, minutesOf, tripSpan } from '../time.js';
import { count } from '../words.js';
import { minutesApart, shifted } from './timetable.js';

/**
 * @typedef {{ departureId: string, code: string, message: string, field?: string,
 *   otherDepartureId?: string }} Problem
 * @typedef {{ before: Departure, after: Departure, guests: number }} Edit `guests` counts those
 *   who are booked and have yet to have their trip.
 */

export const cancels = ({ action }) => action === 'cancel' || action === 'rebook';

export const isCancelled = ({ before, after }) =>
  after.status === 'cancelled' && before.status !== 'cancelled';
export const isRetimed = ({ before, after }) => after.startAt !== before.startAt;
export const meetsElsewhere = ({ before, after }) => after.meetingPoint !== before.meetingPoint;
const changesTickets = (edit) => isCancelled(edit) || isRetimed(edit) || meetsElsewhere(edit);
export const concernsGuests = (edit) => edit.guests > 0 && changesTickets(edit);

const boatsOnlyOn = (trip, other) => trip.boats.filter(({ boatId }) => !boatOn(other, boatId));
export const boatsJoining = ({ before, after }) => boatsOnlyOn(after, before);
export const boatsLeaving = ({ before, after }) => boatsOnlyOn(before, after);
export const boatsConcerned = ({ before }) =>
  before.boats.filter((boat) => !hasFinished(boat, before));

export const changesAnything = (edit) =>
  changesTickets(edit) ||
  boatsJoining(edit).length + boatsLeaving(edit).length > 0 ||
  ['private', 'weatherFlag'].some((field) => edit.after[field] !== edit.before[field]);

/** The seats that are held on some trips, added up for each hotel or phone. */
export const heldByLabel = (trips) =>
  Object.entries(groupBy(trips.flatMap(holdsOn), 'label')).map(([label, holds]) => ({
    label,
    seatsLeft: sumBy(holds, 'seatsLeft'),
    forDevice: holds[0].forDevice,
  }));

export const skippedTimeMessage = ({ date, time }, company) =>
  `The clocks skip ${formatTime(time, company)} on ${formatDate(date)}. Choose another time`;

export const startAfter = (trip, { byMinutes, date = trip.date, time = trip.time }) =>
  byMinutes ? shifted(trip, byMinutes) : { date, time };

/** What is wrong with a new start, as `{ field, message }`. `clock` is the local date and time. */
export function whyTooEarly(start, clock) {
  if (start.date < clock.date) return { field: 'date', message: 'Choose today or a later date' };
  if (minutesApart(clock, start) < 0)
    return { field: 'time', message: 'That time has passed. Choose a later one' };
  return null;
}

/** A boat as it joins a trip. */
export const emptyPlace = ({ id, name, seats, minCrew }) => ({
  boatId: id,
  name,
  minCrew,
  active: seats > 0,
  capacity: seats,
  seatsBooked: 0,
  seatsHeld: 0,
  captainId: null,
  deckhandIds: [],
});

const atSea = ({ message }) => ({ code: 'at_sea', message });

const CLOSED = { code: 'departure_closed', message: 'This departure is cancelled or completed.' };

const partlySailed = ({ name }) => ({
  ...CLOSED,
  message: `${name} has already sailed this trip. Call it off and rebook the other guests.`,
});

function cancelled(trip, { reason = null }, { clock, sailings }) {
  if (sailings[trip.id]) return { problem: atSea(sailings[trip.id][0]) };
  if (trip.status === 'cancelled') return { after: trip };
  if (!canReschedule(trip, clock.date)) return { problem: CLOSED };
  return { after: { ...trip, status: 'cancelled', cancelReason: reason } };
}

function retimed(trip, start, change, { clock, company, sailings }) {
  if (sailings[trip.id]) return { problem: atSea(sailings[trip.id][0]) };
  if (!canReschedule(trip, clock.date)) return { problem: CLOSED };
  const span = tripSpan({ ...start, durationMin: minutesOf(trip) }, company.timeZone);
  const wrong = span
    ? whyTooEarly(start, clock)
    : { field: 'time', message: skippedTimeMessage(start, company) };
  if (wrong) return { problem: { code: 'invalid', ...wrong } };

  // On another day every boat boards afresh, so guests who have had the trip would be expected again.
  const [finished] = boatsFinished(trip);
  if (finished && start.date !== trip.date) return { problem: partlySailed(finished) };

  // Guests hold tickets for the old time, so moving their trip is marked even with no reason given.
  const { reason = trip.seatsBooked > 0 ? 'other' : null } = change;
  const marks = { postponedFrom: reason && trip.startAt, postponeReason: reason };
  return { after: { ...trip, ...span, ...marks, status: 'scheduled', weatherFlag: false } };
}

function boatProblem(edit, { boats, sailings }) {
  const leaving = boatsLeaving(edit);
  const out = sailings[edit.before.id]?.find((sailing) =>
    leaving.some(({ boatId }) => boatId === sailing.boatId),
  );
  if (out) return atSea(out);
  const taken = (boat) => boat.seatsBooked + boat.seatsHeld;
  const booked = leaving.find(taken);
  if (booked) {
    const what = booked.seatsBooked ? 'holds bookings. Move or cancel' : 'has held seats. Release';
    return { code: 'has_bookings', message: `${booked.name} still ${what} them first.` };
  }
  // A trip that has ended keeps the seats that it ran with, and gets the present ones if it moves.
  const seatsNow = (boat) => boats[boat.boatId].seats;
  const shrunk = isRetimed(edit) && edit.after.boats.find((boat) => taken(boat) > seatsNow(boat));
  if (!shrunk) return null;
  const message = `${shrunk.name} now has ${count(seatsNow(shrunk), 'seat')}, and ${taken(shrunk)} are taken.`;
  return { code: 'boat_full', message };
}

/**
 * Gives `{ after }`, the trip as the change leaves it, or `{ problem }`. Other trips are not looked
 * at. `facts` has the `company`, its local date and time as `clock`, its `boats` by id and
 * its open `sailings` by departure, each with the `message` that says so.
 */
export function changeTrip(before, change, facts) {
  if (cancels(change)) return cancelled(before, change, facts);

  const start = startAfter(before, change);
  const stays = isOpen(before) ? { after: before } : { problem: CLOSED };
  const timed = minutesApart(before, start) ? retimed(before, start, change, facts) : stays;
  if (timed.problem) return timed;

  const after = withTotals({
    ...timed.after,
    ...pick(change, 'meetingPoint', 'private', 'weatherFlag'),
    boats:
      change.boatIds?.map((id) => boatOn(before, id) ?? emptyPlace(facts.boats[id])) ??
      before.boats,
  });
  const problem = boatProblem({ before, after }, facts);
  return problem ? { problem } : { after };
}
