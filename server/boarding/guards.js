// What a change of plan must ask of the boat's log, and tell it, before that change is written.
import max from 'lodash/max.js';
import sortBy from 'lodash/sortBy.js';
import { stepsAshoreFor, whyNotChange } from '#domain/boarding/aboard.js';
import { boatsTurnedBack } from '#domain/boarding/sailings.js';
import { startOfDay } from '#domain/time.js';
import { conflict } from '#server/http/refusals.js';
import { insertStepsAshore } from './queries.js';
import { listOpenSailings } from './sailings/queries.js';
import { changeLoggedTrips, loggedAt } from './writing.js';

export const atSeaMessage = ({ boatName }) =>
  `${boatName} is at sea on this trip. Log Back ashore first.`;

async function refuseAtSea(ctx, places) {
  const open = await listOpenSailings(
    ctx,
    places.map(({ departureId }) => departureId),
  );
  const sailing = open.find((each) =>
    places.some(
      ({ departureId, boatId = each.boatId }) =>
        departureId === each.departureId && boatId === each.boatId,
    ),
  );
  if (!sailing) return;
  const { departureId, boatId } = sailing;
  throw conflict('at_sea', atSeaMessage(sailing), { departureId, boatId });
}

// Logged even for an empty boat, since check-ins from before may still be waiting on a device.
const logSteps = (ctx, steps) =>
  steps.length > 0 &&
  changeLoggedTrips(
    ctx,
    steps.map(({ departureId }) => departureId),
    () => insertStepsAshore(ctx, steps),
  );

const everyoneOff = (place, steppedAt = loggedAt()) => ({ ...place, stillAboard: 0, steppedAt });

/** The boats that turned back board afresh, and their sailings stay in the log. */
function afterTurningBack(departure) {
  const at = loggedAt();
  return boatsTurnedBack(departure).map(({ boatId }) =>
    everyoneOff({ departureId: departure.id, boatId, boardingFrom: at }, at),
  );
}

/** `changes` are `{ booking, changed }`. Refuses any that would unseat people who are aboard. */
export async function stepPartiesAshore(ctx, changes, { ashore, ashoreAt } = {}) {
  const at = ashore && loggedAt(ashoreAt);
  const [refusal] = sortBy(
    changes.flatMap(({ booking, changed }) => whyNotChange(booking, changed, at) ?? []),
    ({ code }) => code !== 'at_sea',
  );
  if (refusal) throw conflict(refusal.code, refusal.message, { guests: refusal.guests });

  const steps = changes.flatMap(({ booking, changed }) =>
    stepsAshoreFor(booking, changed, at).map((step) => ({
      ...step,
      departureId: booking.departureId,
    })),
  );
  await logSteps(ctx, steps);
}

export async function logTripsCancelled(ctx, departures) {
  const places = departures.map(({ id }) => ({ departureId: id }));
  await refuseAtSea(ctx, places);
  await logSteps(ctx, [
    ...departures.flatMap(afterTurningBack),
    ...places.map((place) => everyoneOff(place)),
  ]);
}

/** `moves` are `{ departure, date }`. Guests at the jetty stay aboard through a mere delay. */
export async function logTripsMoved(ctx, moves) {
  await refuseAtSea(
    ctx,
    moves.map(({ departure }) => ({ departureId: departure.id })),
  );
  const steps = moves.flatMap(({ departure, date }) => {
    if (date === departure.date) return afterTurningBack(departure);
    const boardingFrom = max([loggedAt(), startOfDay(date, ctx.company.timeZone)]);
    return everyoneOff({ departureId: departure.id, boardingFrom });
  });
  await logSteps(ctx, steps);
}

/** For boats, each `{ departureId, boatId }`, that are reseated or taken off their trips. */
export async function logBoatsEmptied(ctx, boats) {
  const steps = boats.map(({ departureId, boatId }) => everyoneOff({ departureId, boatId }));
  await refuseAtSea(ctx, steps);
  await logSteps(ctx, steps);
}

/**
 * Works out the trips' stored results again after boats have joined or left. A boat that rejoins may
 * have a log already, and taking off the last one still to sail completes the trip.
 */
export const settleTrips = (ctx, departureIds) => changeLoggedTrips(ctx, departureIds, () => {});
