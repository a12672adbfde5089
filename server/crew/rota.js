// A rota is all that crew warnings are derived from.
import max from 'lodash/max.js';
import { addDays } from '#domain/time.js';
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

/** Takes in a day either side, since a trip past midnight can overlap one there. */
export async function rotaBetween(ctx, { from, to }) {
  const wider = { from: addDays(from, -1), to: addDays(to, 1) };
  return { from, to, ...(await withPeople(ctx, await listDepartures(ctx, wider), wider)) };
}

export async function rotaAround(ctx, departureIds) {
  const departures = await listTripsAround(ctx, departureIds);
  const range = {
    from: found(departures[0]).date,
    to: max(departures.map(({ endDate }) => endDate)),
  };
  return withPeople(ctx, departures, range);
}
