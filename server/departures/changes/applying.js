// Carries out a Plan, in a number of statements that does not grow with it.
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';
import {
  boatsJoining,
  boatsLeaving,
  concernsGuests,
  isCancelled,
  isRetimed,
} from '#domain/departures/changes.js';
import {
  logBoatsEmptied,
  logTripsCancelled,
  logTripsMoved,
  settleTrips,
} from '#server/boarding/guards.js';
import { changeBookings } from '#server/bookings/editing.js';
import { clearNoShows } from '#server/bookings/queries.js';
import { addUsualCrew } from '#server/crew/assigning.js';
import { notifyEach } from '#server/messages/notices/queries.js';
import { tellGuests } from '#server/messages/telling.js';
import {
  deleteTripBoats,
  freeBoats,
  holdBoats,
  insertTripBoats,
  updateDepartures,
} from '../queries.js';
import { announceDepartures } from '../view.js';
import { withForecast } from '../weather/flag.js';
import { crewNotices } from './crew-notices.js';
import { replaceUnseated } from './queries.js';

const idsOf = (edits) => edits.map(({ after }) => after.id);

const placesIn = (edits, boatsOf) =>
  edits.flatMap((edit) =>
    boatsOf(edit).map(({ boatId }) => ({ departureId: edit.after.id, boatId })),
  );

/** A trip that moves loses the weather flag of its old time. */
const rowFor = (ctx, edit, { weatherFlag }) =>
  isRetimed(edit)
    ? withForecast(ctx, { ...edit.after, weatherByHand: weatherFlag ?? false })
    : { ...edit.after, weatherByHand: weatherFlag };

/** Gives the crew places that were filled on boats that joined. */
async function editTrips(ctx, { edits, change, sailedIds }) {
  const [retimed, cancelled] = [edits.filter(isRetimed), edits.filter(isCancelled)];
  const [leaving, joining] = [placesIn(edits, boatsLeaving), placesIn(edits, boatsJoining)];
  const newDates = retimed.map(({ before, after }) => ({ departure: before, date: after.date }));
  const rows = await Promise.all(edits.map((edit) => rowFor(ctx, edit, change)));

  await logTripsCancelled(ctx, map(cancelled, 'before'));
  await logTripsMoved(ctx, newDates);
  await logBoatsEmptied(ctx, leaving);

  // Every boat is let go before any is held again, so that trips can move into each other's times.
  await freeBoats(ctx, idsOf([...retimed, ...cancelled]));
  await deleteTripBoats(ctx, leaving);
  await updateDepartures(ctx, rows);
  await holdBoats(ctx, idsOf(retimed));
  await insertTripBoats(ctx, joining);

  await clearNoShows(ctx, idsOf(retimed), sailedIds);
  await settleTrips(ctx, uniq(map([...leaving, ...joining], 'departureId')));
  return addUsualCrew(ctx, joining, { tell: false });
}

async function moveParties(ctx, { parties, moves, unseated }) {
  if (parties.length === 0) return;
  await changeBookings(
    ctx,
    moves.map(({ id, departureId, boatId }) => ({ id, departureId, boatId })),
    { logged: true, mail: false, announce: false },
  );
  await replaceUnseated(
    ctx,
    parties,
    unseated.filter(({ dropped }) => !dropped),
  );
}

/** Gives the id under which the guests to tell are listed, or null if guests notice nothing. */
export async function applyPlan(ctx, plan) {
  const { change, edits, moves, sailedIds } = plan;
  const newPlaces = await editTrips(ctx, plan);
  await moveParties(ctx, plan);
  await notifyEach(ctx, crewNotices(edits, newPlaces, ctx.company));

  const rebooked = [...map(plan.parties, 'fromDepartureId'), ...map(moves, 'departureId')];
  announceDepartures(ctx, uniq([...idsOf(edits), ...rebooked]));

  const trips = edits.filter(concernsGuests);
  if (trips.length + moves.length === 0) return null;
  return tellGuests(ctx, { reason: change.reason, trips, moves, sailedIds });
}
