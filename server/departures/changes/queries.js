import { selectDepartures } from '../view.js';

/** Trips that are not cancelled and run on `from` or later. Each other field given narrows them. */
export const listSelected = (ctx, { from, to, activityId, time, seriesId, downtimeId }, most) =>
  selectDepartures(
    ctx,
    `d.date between $2::date - 2 and coalesce($3::date, 'infinity') and d.end_date >= $2
     and not d.cancelled and ($4::uuid is null or d.activity_id = $4)
     and ($5::text is null or d.time = $5) and ($6::uuid is null or d.series_id = $6)
     and ($7::uuid is null or d.id in (
       select s.departure_id from downtimes t
       join departure_boats s on s.boat_id = t.boat_id and s.during && tstzrange(t.start_at, t.end_at)
       where t.id = $7))
     order by d.start_at, d.id limit $8`,
    [from, to, activityId, time, seriesId, downtimeId, most],
  );

export const listTripsOn = (ctx, dates) =>
  selectDepartures(ctx, 'd.date = any($2) and not d.cancelled order by d.start_at, d.id', [dates]);

export async function listTripIdsOf({ db, company }, activityIds, { from, to }) {
  const trips = await db.rows(
    `select id from departures
     where company_id = $1 and date between $2 and $3 and activity_id = any($4)`,
    [company.id, from, to, activityIds],
  );
  return trips.map(({ id }) => id);
}

export const listPartiesToRebook = ({ db }, departureIds, sailedIds, most) =>
  db.rows(
    `select id as booking_id, departure_id as from_departure_id, party_id, guest_name, party_size
     from bookings where departure_id = any($1) and status = 'confirmed' and id <> all($2)
     order by search_text, id limit $3`,
    [departureIds, sailedIds, most],
  );

const bookingIdsOf = (parties) => parties.map(({ bookingId }) => bookingId);

/** Changes whenever a party joins or leaves any of the departures, or changes its size. */
export async function digestBookings({ db }, departureIds) {
  const { digest } = await db.row(
    `select md5(string_agg(id || ' ' || party_size, ' ' order by id)) as digest
     from bookings where departure_id = any($1) and status = 'confirmed'`,
    [departureIds],
  );
  return digest;
}

export const deleteUnseated = ({ db, company }, bookingIds) =>
  db.rows('delete from unseated_bookings where company_id = $1 and booking_id = any($2)', [
    company.id,
    bookingIds,
  ]);

/** Of these parties, only the `unseated` ones need attention from now on. */
export async function replaceUnseated(ctx, parties, unseated) {
  await deleteUnseated(ctx, bookingIdsOf(parties));
  await ctx.db.rows(
    `insert into unseated_bookings (company_id, booking_id, departure_id)
     select $1, * from unnest($2::uuid[], $3::uuid[])`,
    [
      ctx.company.id,
      bookingIdsOf(unseated),
      unseated.map(({ fromDepartureId }) => fromDepartureId),
    ],
  );
}

/** A split party is one row, under the id of one of its parts. */
export const listUnseated = ({ db, company }) =>
  db.rows(
    `select min(b.id::text) as id, array_agg(b.id order by b.id) as booking_ids, d.id as departure_id,
       min(b.guest_name) as guest_name, sum(b.party_size) as party_size, d.activity_name, d.date, d.time
     from unseated_bookings u
     join bookings b on (b.id, b.company_id, b.departure_id) = (u.booking_id, u.company_id, u.departure_id)
     join departures d on d.id = u.departure_id
     where u.company_id = $1 and b.status = 'confirmed'
     group by d.id, coalesce(b.party_id, b.id) order by d.start_at, min(b.search_text), 1`,
    [company.id],
  );
