// People plan by the clock, and tickets show it. So in a new zone, or under newer rules for the
// same one, plans keep their local times and their instants move. What was logged stays as it is.
import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { addMinutes, endOfDay, firstInstantFrom, minutesOf, startOfDay } from '#domain/time.js';
import { offsetByRules, offsetByRuntime } from '#domain/zones.js';
import { getStoredZone, setZone } from '../queries.js';
import { listInstants, listTripsFrom, setInstants, setTripInstants } from './queries.js';

/** Plans that are stored only as instants. A hold's release time follows its trip by itself. */
const PLANNED = [
  { table: 'departures', columns: ['postponed_from'] },
  { table: 'downtimes', columns: ['start_at', 'end_at'] },
];

/** A clock change can fold a short span to nothing, and then it keeps its length. */
const endAfter = (startAt, endAt, before) =>
  endAt > startAt ? endAt : addMinutes(startAt, minutesOf(before));

function retimed(trip, timeZone, now) {
  const startAt = firstInstantFrom(trip.date, trip.time, timeZone);
  const dayEnd = endOfDay(trip.endDate, timeZone);
  const endAt =
    trip.endTime === '24:00' ? dayEnd : firstInstantFrom(trip.endDate, trip.endTime, timeZone);
  // The change neither completes a trip nor reopens one.
  const closesAt = trip.closesAt > now && dayEnd > now ? dayEnd : trip.closesAt;
  // A postponed trip boards from the start of its day, which may now come sooner.
  const boardingFrom = min([trip.boardingFrom, max([now, startOfDay(trip.date, timeZone)])]);
  return { ...trip, startAt, endAt: endAfter(startAt, endAt, trip), closesAt, boardingFrom };
}

/** Gives the trips whose instants moved. With no `newZone`, only the rules are new. */
export async function keepLocalTimes(ctx, newZone) {
  const old = await getStoredZone(ctx);
  const timeZone = newZone ?? old.timeZone;

  function oldClock(instant) {
    const millis = Date.parse(instant);
    const offset = old.zoneRules
      ? offsetByRules(millis, old.zoneRules)
      : offsetByRuntime(millis, old.timeZone);
    return addMinutes(instant, offset);
  }

  function sameClock(instant) {
    const [, date, time, seconds] = /(.+)T(.{5})(.+)/.exec(oldClock(instant));
    return firstInstantFrom(date, time, timeZone).slice(0, 16) + seconds;
  }

  for (const place of PLANNED) {
    const rows = (await listInstants(ctx, place)).map(({ id, instants: [startAt, endAt] }) => {
      const start = sameClock(startAt);
      return {
        id,
        instants: [start, endAt && endAfter(start, sameClock(endAt), { startAt, endAt })],
      };
    });
    await setInstants(ctx, place, rows);
  }

  const trips = await listTripsFrom(ctx, oldClock(ctx.now).slice(0, 10));
  const moved = trips
    .map((trip) => retimed(trip, timeZone, ctx.now))
    .filter((trip, at) => !isEqual(trip, trips[at]));
  await setTripInstants(ctx, moved);
  await setZone(ctx, timeZone);
  for (const topic of ['company', 'boat', 'departure']) ctx.announce(topic);
  return moved;
}
