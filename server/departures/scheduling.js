// Making departures and giving them boats.
import difference from 'lodash/difference.js';
import { crewOf } from '#domain/crew/roster.js';
import { isOpen } from '#domain/bookings/seats.js';
import { formatDate, tripSpan } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import { addUsualCrew, tellTakenOff } from '#server/crew/assigning.js';
import { getRecord, getRecords } from '#server/db/records.js';
import { conflict, departureClosed, invalid } from '#server/http/refusals.js';
import { looksRough } from './weather/flag.js';
import {
  deleteTripBoats,
  findClash,
  insertDepartures,
  insertTripBoats,
  lockSeats,
} from './queries.js';
import { getDeparture, getDepartures } from './view.js';

export const skippedTime = ({ date, time }, field = 'time') =>
  invalid({ [field]: `The clocks skip ${time} on ${formatDate(date)}. Choose another time` });

export function requireSpan(start, timeZone) {
  const span = tripSpan(start, timeZone);
  if (!span) throw skippedTime(start);
  return span;
}

/** The departure, which takes no more bookings until this transaction ends. */
export async function lockDeparture(ctx, id) {
  await lockSeats(ctx, id);
  return getDeparture(ctx, id);
}

export function requireOpen(departure) {
  if (!isOpen(departure)) throw departureClosed();
  return departure;
}

/** The database refuses an overlap. This finds the other trip, so that the refusal can name it. */
export async function namingClashes(ctx, departureIds, boatIds, write) {
  await ctx.db.run('savepoint before_boats');
  try {
    await write();
  } catch (error) {
    if (error.constraint !== 'one_trip_at_a_time') throw error;
    await ctx.db.run('rollback to before_boats');
    const other = await findClash(ctx, departureIds, boatIds);
    if (!other) throw error;
    const message = `${other.boatName} is already on ${tripName(other)}–${other.endTime}.`;
    throw conflict('boat_busy', message, { departureId: other.id });
  }
}

export async function addBoats(ctx, departureIds, boatIds) {
  const idle = (await getRecords(ctx, 'boats', boatIds)).find((boat) => !boat.active);
  if (idle) throw conflict('boat_inactive', `${idle.name} is inactive. Make it active first.`);
  await namingClashes(ctx, departureIds, boatIds, () =>
    insertTripBoats(ctx, departureIds, boatIds),
  );
}

export async function createDepartures(ctx, { activityId, time, boatIds }, dates) {
  const activity = await getRecord(ctx, 'activities', activityId);
  if (activity.retired) throw conflict('activity_retired', `${activity.name} is retired.`);

  const spans = await Promise.all(
    dates.map(async (date) => {
      const span = requireSpan(
        { date, time, durationMin: activity.durationMin },
        ctx.company.timeZone,
      );
      return {
        ...span,
        weatherFlag: await looksRough(ctx.deps, { ...span, companyId: ctx.company.id }),
      };
    }),
  );
  const ids = (await insertDepartures(ctx, activity, spans)).map(({ id }) => id);
  await addBoats(ctx, ids, boatIds);
  await addUsualCrew(ctx, ids, boatIds);
  for (const id of ids) ctx.announce('departure', { id });
  return getDepartures(ctx, ids);
}

export async function changeBoats(ctx, departure, boatIds) {
  const leaving = departure.boats.filter(({ boatId }) => !boatIds.includes(boatId));
  const joining = difference(
    boatIds,
    departure.boats.map(({ boatId }) => boatId),
  );
  await addBoats(ctx, [departure.id], joining);
  await deleteTripBoats(
    ctx,
    departure.id,
    leaving.map(({ boatId }) => boatId),
  );
  for (const boat of leaving) await tellTakenOff(ctx, crewOf(boat), departure, boat);
  await addUsualCrew(ctx, [departure.id], joining);
}
