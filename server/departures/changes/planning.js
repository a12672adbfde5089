// Works out all that a change would do to some departures, and writes nothing.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { hasHadTrip } from '#domain/boarding/aboard.js';
import { boatsFinished } from '#domain/boarding/sailings.js';
import { holdsSeats } from '#domain/bookings/seats.js';
import { buildRoster, crewOf } from '#domain/crew/roster.js';
import { crewWarnings } from '#domain/crew/warnings.js';
import {
  boatsJoining,
  cancels,
  changesAnything,
  changeTrip,
  isRetimed,
} from '#domain/departures/changes.js';
import { pushedAlong } from '#domain/departures/clashes.js';
import { minutesApart } from '#domain/departures/timetable.js';
import { wallClock } from '#domain/time.js';
import { atSeaMessage } from '#server/boarding/guards.js';
import { listOpenSailings } from '#server/boarding/sailings/queries.js';
import { listBookingsOn } from '#server/bookings/view.js';
import { withPeople } from '#server/crew/rota.js';
import { listBoats } from '#server/fleet/boats/queries.js';
import { found } from '#server/http/refusals.js';
import { checkBoats } from '../boat-checks.js';
import { digestBookings, listTripsOn } from './queries.js';
import { planMoves } from './rebooking.js';

/**
 * @typedef {object} Plan
 * @property {object} change What was asked for.
 * @property {Departure[]} trips Those that were chosen, as they are.
 * @property {Edit[]} edits Those that would change.
 * @property {string[]} sailedIds Bookings whose boat has finished the trip. None is moved or told.
 * @property {?string} agreedBookings A digest of the parties on trips that are to be cancelled.
 * @property {Problem[]} problems Each refuses the whole change.
 * @property {Problem[]} warnings
 * @property {string[]} following Other trips that would make room by shifting too.
 * @property {object[]} moves Rebooking's, as are `parties`, `unseated` and `targets`.
 */

/** A boat is checked afresh if it joins a trip, or its trip moves. */
const placesToCheck = (edit) =>
  edit.after.boats
    .map((boat) => ({ trip: edit.after, boat, joining: boatsJoining(edit).includes(boat) }))
    .filter(({ joining }) => joining || isRetimed(edit));

async function checkCrew(ctx, moved, nearby) {
  const crewed = moved.filter((trip) => trip.boats.some((boat) => crewOf(boat).length));
  if (crewed.length === 0) return [];
  const dates = crewed.flatMap(({ date, endDate }) => [date, endDate]).sort();
  const range = { from: dates[0], to: dates.at(-1) };
  const roster = buildRoster(await withPeople(ctx, [...crewed, ...nearby], range));
  return crewed.flatMap((trip) =>
    trip.boats
      .flatMap((boat) => crewWarnings(roster, trip, { ...boat, outOfService: null }, ctx.company))
      .filter(({ memberId }) => memberId)
      .map(({ message }) => ({ departureId: trip.id, code: 'crew_conflict', message })),
  );
}

/** By how many minutes the trips shift, if they all shift alike within their days. */
function shiftOf({ byMinutes }, trips, [moved]) {
  return (
    byMinutes ??
    (trips.length === 1 && moved?.date === trips[0].date && minutesApart(trips[0], moved))
  );
}

async function listFollowing(ctx, { change, trips, moved, problems }) {
  const minutes = shiftOf(change, trips, moved);
  const clashing = new Set(problems.map(({ departureId }) => departureId));
  const pushing = moved.filter(({ id }) => clashing.has(id));
  if (!minutes || pushing.length === 0) return [];
  const chosen = new Set(trips.map(({ id }) => id));
  const sameDays = await listTripsOn(
    ctx,
    uniq(pushing.flatMap(({ date, endDate }) => [date, endDate])),
  );
  return pushedAlong(
    pushing,
    sameDays.filter(({ id }) => !chosen.has(id)),
    minutes,
  );
}

async function listSailedBookings(ctx, trips) {
  const partlySailed = keyBy(
    trips.filter((trip) => boatsFinished(trip).length > 0),
    'id',
  );
  const bookings = await listBookingsOn(ctx, Object.keys(partlySailed));
  return bookings.filter(
    (booking) => holdsSeats(booking) && hasHadTrip(booking, partlySailed[booking.departureId]),
  );
}

/** @returns {Promise<Plan>} */
export async function planChange(ctx, trips, change) {
  const sailings = await listOpenSailings(ctx);
  const facts = {
    company: ctx.company,
    clock: wallClock(ctx.now, ctx.company.timeZone),
    boats: keyBy(await listBoats(ctx), 'id'),
    sailings: groupBy(
      sailings.map((sailing) => ({ ...sailing, message: atSeaMessage(sailing) })),
      'departureId',
    ),
  };
  change.boatIds?.forEach((id) => found(facts.boats[id]));

  const sailed = await listSailedBookings(ctx, trips);
  const sailedIds = sailed.map(({ id }) => id);
  const sailedOn = groupBy(sailed, 'departureId');
  const outcomes = trips.map((before) => ({
    before,
    guests: before.seatsBooked - sumBy(sailedOn[before.id], 'partySize'),
    ...changeTrip(before, change, facts),
  }));
  const allowed = outcomes.filter(({ after }) => after);
  const edits = allowed.filter(changesAnything);
  const moved = edits.filter(isRetimed).map(({ after }) => after);
  const boats = await checkBoats(ctx, edits.flatMap(placesToCheck));
  const rebooking = await planMoves(
    ctx,
    allowed.map(({ before }) => before),
    change,
    sailedIds,
  );

  const tripsById = keyBy(trips, 'id');
  const inTimeOrder = (...lists) =>
    sortBy(lists.flat(), ({ departureId }) => tripsById[departureId].startAt);
  const refusals = outcomes
    .filter(({ problem }) => problem)
    .map(({ before, problem }) => ({ departureId: before.id, ...problem }));
  return {
    ...rebooking,
    change,
    trips,
    edits,
    sailedIds,
    // A booking made since the preview spoils only a cancellation, as the Owner has not seen it.
    agreedBookings: cancels(change) ? await digestBookings(ctx, Object.keys(tripsById)) : null,
    problems: inTimeOrder(refusals, boats.problems, rebooking.problems),
    warnings: inTimeOrder(boats.warnings, await checkCrew(ctx, moved, boats.nearby)),
    following: await listFollowing(ctx, { change, trips, moved, ...boats }),
  };
}
