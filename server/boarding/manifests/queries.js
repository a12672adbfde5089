import groupBy from 'lodash/groupBy.js';
import { manifestFrom } from '#domain/boarding/manifest.js';
import { BOOKING_COLUMNS } from '#server/bookings/view.js';
import { getDepartures } from '#server/departures/view.js';
import { found } from '#server/http/refusals.js';
import { getLogs, VOUCHERS } from '../log.js';

/** Two queries, however many departures there are. */
export async function manifestsOf(ctx, departures) {
  const bookings = await ctx.db.rows(
    `select ${BOOKING_COLUMNS}, ${VOUCHERS} from bookings b
     where b.departure_id = any($1) order by b.search_text, b.id`,
    [departures.map(({ id }) => id)],
  );
  const byTrip = groupBy(bookings, 'departureId');
  const logs = await getLogs(ctx, departures);
  return logs.map((log) => manifestFrom({ ...log, bookings: byTrip[log.departure.id] ?? [] }));
}

/** In time order. Another company's ids give nothing. */
export const getManifests = async (ctx, ids) =>
  ids.length ? manifestsOf(ctx, await getDepartures(ctx, ids)) : [];

export const getManifest = async (ctx, id) => found((await getManifests(ctx, [id]))[0]);
