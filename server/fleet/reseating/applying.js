import { boatOn } from '#domain/bookings/seats.js';
import { logBoatsEmptied, settleTrips } from '#server/boarding/guards.js';
import { changeBookings } from '#server/bookings/editing.js';
import { moveHolds } from '#server/bookings/holds/queries.js';
import { addUsualCrew, tellOfPlaces } from '#server/crew/assigning.js';
import { deletePlaces, insertPlaces } from '#server/crew/queries.js';
import { deleteTripBoats, insertTripBoats } from '#server/departures/queries.js';
import { lockDepartures } from '#server/departures/scheduling.js';
import { announceDepartures } from '#server/departures/view.js';
import { conflict } from '#server/http/refusals.js';
import { planTrips } from './planning.js';

/** What `part(plan)` lists for each plan, as one list whose entries name their departure. */
const gather = (plans, part) =>
  plans.flatMap((plan) => part(plan).map((each) => ({ ...each, departureId: plan.departureId })));

const idAndBoat = ({ id, boatId }) => ({ id, boatId });
const sparesOf = (plan) => plan.boats.filter(({ spare }) => spare);

async function moveCrew(ctx, old, plans) {
  const moves = gather(plans, (plan) => plan.crew);
  await deletePlaces(
    ctx,
    moves.map((move) => ({ ...move, boatId: old.boatId })),
  );
  await insertPlaces(
    ctx,
    moves.filter(({ boatId }) => boatId),
  );
  const uncrewed = gather(plans, (plan) =>
    sparesOf(plan).filter((spare) => !plan.crew.some(({ boatId }) => boatId === spare.boatId)),
  );
  const moved = plans.flatMap((plan) =>
    plan.crew.map((move) => ({
      ...move,
      trip: { ...plan, id: plan.departureId },
      boat: boatOn(plan, move.boatId),
    })),
  );
  await tellOfPlaces(ctx, [...moved, ...(await addUsualCrew(ctx, uncrewed, { tell: false }))], {
    title: () => 'Your boat has changed',
    line: ({ boat, post }) =>
      boat
        ? `${post} on ${boat.name}, in place of ${old.name}.`
        : `${old.name} does not sail, so you are off this trip.`,
  });
}

/** Carries out previews, given as `[{ departureId, fingerprint }]`, if they all still hold. */
export async function reseatTrips(ctx, boatId, previews, choice) {
  const agreed = new Map(previews.map((each) => [each.departureId, each.fingerprint]));
  const trips = await lockDepartures(ctx, [...agreed.keys()]);
  const all = await planTrips(ctx, boatId, trips, choice);
  if (all.some(({ departureId, fingerprint }) => fingerprint !== agreed.get(departureId))) {
    throw conflict(
      'bookings_changed',
      'The bookings have changed since the preview. Check the new one.',
    );
  }

  const plans = all.filter(({ changes }) => changes);
  const ids = plans.map(({ departureId }) => departureId);
  await logBoatsEmptied(
    ctx,
    gather(plans, () => [{ boatId }]),
  );
  await insertTripBoats(ctx, gather(plans, sparesOf));
  const moves = plans.flatMap((plan) => plan.moves.map(idAndBoat));
  await changeBookings(ctx, moves, { logged: true, announce: false });
  await moveHolds(
    ctx,
    plans.flatMap((plan) => plan.holdMoves.map(idAndBoat)),
  );
  await moveCrew(ctx, boatOn(trips[0], boatId), plans);
  await deleteTripBoats(
    ctx,
    gather(plans, (plan) => (plan.boatLeaves ? [{ boatId }] : [])),
  );
  await settleTrips(ctx, ids);
  announceDepartures(ctx, ids);
  return all;
}
