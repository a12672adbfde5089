// A rota is all that crew warnings are derived from.
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { listDaysOff } from './availability/queries.js';
import { listOpenItems } from '#server/fleet/dated-items/queries.js';
import { listDepartures } from '#server/departures/view.js';
import { found } from '#server/http/refusals.js';
import { listMembers } from './members/queries.js';
import { listTripsAround } from './queries.js';

export const withPeople = async (ctx, departures, range) => ({
  departures,
  members: await listMembers(ctx),
  unavailability: await listDaysOff(ctx, range),
  certificates: (await listOpenItems(ctx)).filter((item) => item.memberId),
});

const datesOf = (departures, { from, to } = {}) => ({
  from: min([from, ...departures.map(({ date }) => date)]),
  to: max([to, ...departures.map(({ endDate }) => endDate)]),
});

/** A trip past midnight can overlap one outside the range, so that one is taken in too. */
export async function rotaBetween(ctx, { from, to }) {
  const within = await listDepartures(ctx, { from, to });
  const crossing = within
    .filter((trip) => trip.date < from || trip.endDate > to)
    .map(({ id }) => id);
  const departures = crossing.length
    ? sortBy(unionBy(within, await listTripsAround(ctx, crossing), 'id'), 'startAt')
    : within;
  return { from, to, ...(await withPeople(ctx, departures, datesOf(departures, { from, to }))) };
}

export async function rotaAround(ctx, departureIds, memberIds) {
  const departures = await listTripsAround(ctx, departureIds, memberIds);
  found(departures[0]);
  return withPeople(ctx, departures, datesOf(departures));
}
