export const listDowntimes = ({ db, company }) =>
  db.rows(
    `select * from downtimes
     where company_id = $1 and (end_at is null or end_at > now() - interval '90 days')
     order by start_at, id`,
    [company.id],
  );

/** Waits for bookings under way on the overlapped trips, so that none lands after the downtime. */
export const lockOverlappedTrips = ({ db }, { boatId, startAt, endAt }) =>
  db.rows(
    `select departure_id as id from departure_boats
     where boat_id = $1 and during && tstzrange($2, $3)
     order by during for no key update`,
    [boatId, startAt, endAt],
  );

/** The same downtime again, as when two Owners stop a boat for one fault. */
export const findRepeat = ({ db, company }, { boatId, reason, startAt, endAt }) =>
  db.row(
    `select id, boat_id, reason, start_at, end_at from downtimes
     where company_id = $1 and boat_id = $2 and reason = $3
       and start_at <= $4 and end_at is not distinct from $5`,
    [company.id, boatId, reason, startAt, endAt],
  );

const STRANDED = `
  select distinct s.departure_id, s.boat_id, s.during, s.seats_booked from downtimes t
  join departure_boats s on s.boat_id = t.boat_id and s.during && tstzrange(t.start_at, t.end_at)
  join departures d on d.id = s.departure_id
  where t.company_id = $1 and (t.end_at is null or t.end_at > now())
    and upper(s.during) > now() and s.last_leg is null and d.closes_at > now()`;

/** Every coming trip for which a boat, or the given one, is out of service. */
export async function listStrandedIds({ db, company }, boatId) {
  const trips = await db.rows(
    `select departure_id as id from (${STRANDED}) s where $2::uuid is null or boat_id = $2
     group by departure_id, during order by during, departure_id`,
    [company.id, boatId],
  );
  return trips.map(({ id }) => id);
}

export const listStrandedBoats = ({ db, company }) =>
  db.rows(
    `select b.id, b.name, count(*) as trips, sum(s.seats_booked) as guests
     from (${STRANDED}) s join boats b on b.id = s.boat_id
     group by b.id order by guests desc, b.name, b.id`,
    [company.id],
  );
