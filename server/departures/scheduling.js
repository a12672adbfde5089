// Making departures, and holding them still while they change.
import { randomUUID } from 'node:crypto';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { isOpen } from '#domain/bookings/seats.js';
import { emptyPlace, skippedTimeMessage } from '#domain/departures/changes.js';
import { tripSpan } from '#domain/time.js';
import { addUsualCrew } from '#server/crew/assigning.js';
import { getRecords } from '#server/db/records.js';
import { departureClosed, found } from '#server/http/refusals.js';
import { checkBoats, refusalFor } from './boat-checks.js';
import { insertDepartures, insertTripBoats, lockSeats } from './queries.js';
import { announceDepartures, getDepartures } from './view.js';
import { withForecast } from './weather/flag.js';

/** The departures in time order. Refuses unless each is the company's own. */
export async function requireDepartures(ctx, ids) {
  const departures = await getDepartures(ctx, ids);
  return found(departures.length === new Set(ids).size && departures);
}

/** The departures, which take no more bookings until this transaction ends. */
export async function lockDepartures(ctx, ids) {
  await lockSeats(ctx, ids);
  return requireDepartures(ctx, ids);
}

export function requireOpen(departure) {
  if (!isOpen(departure)) throw departureClosed();
  return departure;
}

/** Gives `{ trip, problem }` for each wanted departure. */
async function draftDepartures(ctx, wanted) {
  const byId = async (table, ids) => keyBy(await getRecords(ctx, table, uniq(ids)), 'id');
  const activities = await byId(
    'activities',
    wanted.map(({ activityId }) => activityId),
  );
  const boats = await byId(
    'boats',
    wanted.flatMap(({ boatIds }) => boatIds),
  );

  const drafts = wanted.map(({ boatIds, ...fields }) => {
    const { name, retired, durationMin, meetingPoint } = activities[fields.activityId];
    if (retired) return { problem: { code: 'activity_retired', message: `${name} is retired.` } };
    const span = tripSpan({ ...fields, durationMin }, ctx.company.timeZone);
    if (!span)
      return {
        problem: {
          code: 'invalid',
          field: 'time',
          message: skippedTimeMessage(fields, ctx.company),
        },
      };
    const trip = {
      ...fields,
      ...span,
      id: randomUUID(),
      activityName: name,
      meetingPoint: fields.meetingPoint ?? meetingPoint,
      private: fields.private ?? false,
      boats: boatIds.map((id) => emptyPlace(boats[id])),
    };
    return { trip };
  });

  const { problems } = await checkBoats(
    ctx,
    drafts.flatMap(({ trip }) => trip?.boats.map((boat) => ({ trip, boat, joining: true })) ?? []),
  );
  const firstProblems = keyBy(problems.reverse(), 'departureId');
  return drafts.map(({ trip, problem = firstProblems[trip.id] }) => ({ trip, problem }));
}

/** For each wanted departure, what would refuse it or null. */
export const checkNewDepartures = async (ctx, wanted) =>
  (await draftDepartures(ctx, wanted)).map(({ problem = null }) => problem);

/**
 * Makes all or none of `wanted`, each `{ activityId, date, time, boatIds }` and perhaps `private`,
 * `meetingPoint` or `seriesId`. Gives them in the same order.
 */
export async function createDepartures(ctx, wanted) {
  const drafts = await draftDepartures(ctx, wanted);
  const refused = drafts.find(({ problem }) => problem);
  if (refused) throw refusalFor(refused.problem);

  const trips = await Promise.all(drafts.map(({ trip }) => withForecast(ctx, trip)));
  const ids = trips.map(({ id }) => id);
  const places = trips.flatMap(({ id, boats }) =>
    boats.map(({ boatId }) => ({ departureId: id, boatId })),
  );
  await insertDepartures(ctx, trips);
  await insertTripBoats(ctx, places);
  await addUsualCrew(ctx, places);
  announceDepartures(ctx, ids);
  const saved = keyBy(await getDepartures(ctx, ids), 'id');
  return ids.map((id) => saved[id]);
}
