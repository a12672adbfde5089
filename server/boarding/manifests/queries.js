import { withCheckins } from '#domain/boarding/aboard.js';
import { CHECKIN_LIST, listBookings, ACTIVE_CHECKINS } from '#server/bookings/view.js';
import { getDeparture } from '#server/departures/view.js';
import { listHeadCounts } from '../head-counts/queries.js';

async function listUnlisted({ db }, departureId) {
  const parties = await db.rows(
    `select d.id as departure_id, party.* from departures d cross join lateral (
       select c.booking_id as id, min(c.guest_name) as guest_name, min(c.boat_id::text) as boat_id,
         max(c.guests) as party_size, ${CHECKIN_LIST} as checkins
       from ${ACTIVE_CHECKINS}
         and c.booking_id not in (select id from bookings where departure_id = $1)
       group by c.booking_id
     ) party where d.id = $1 order by party.guest_name, party.id`,
    [departureId],
  );
  return parties.map((party) => withCheckins(party, party.checkins));
}

export const getManifest = async (ctx, id) => ({
  departure: await getDeparture(ctx, id),
  bookings: await listBookings(ctx, id),
  unlisted: await listUnlisted(ctx, id),
  headCounts: await listHeadCounts(ctx, [id]),
});
