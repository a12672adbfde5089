import { hasFinishedSql, isCancelledSql } from '#server/boarding/sailings/finished.js';
import { BOOKING_COLUMNS } from '../view.js';

const inRange =
  (text) =>
  ({ db, company }, { from, to }) =>
    db.rows(text, [company.id, from, to], { prepare: false });

const TRIPS = 'd.company_id = $1 and d.date between $2 and $3';

// Trip by trip, or the planner may read a whole table to find one week's rows.
const ofTrip = (table) => `lateral (select * from ${table} where departure_id = d.id offset 0)`;

const BOARDED = `(select coalesce(sum(guests), 0) from parties_aboard
  where departure_id = d.id and booking_id = b.id)`;

export const listBookingsIn = inRange(`
  with d as materialized (
    select d.*, a.name as activity,
      array(select boat.name from departure_boats s join boats boat on boat.id = s.boat_id
        where s.departure_id = d.id order by boat.name) as trip_boats
    from departures d join activities a on a.id = d.activity_id where ${TRIPS}
  )
  select ${BOOKING_COLUMNS}, d.date, d.time, d.activity, d.trip_boats, d.meeting_point, d.private,
    ${isCancelledSql('b')} as cancelled, boat.name as boat_name, ${BOARDED} as boarded
  from d join bookings b on b.departure_id = d.id join boats boat on boat.id = b.boat_id
  order by d.start_at, d.id, b.guest_name, b.party_id, b.id is distinct from b.party_id, b.id`);

export const countBySource = inRange(`
  select min(b.source) as source, count(distinct coalesce(b.party_id, b.id)) as parties,
    sum(b.party_size) as guests, sum(b.children) as children, sum(b.infants) as infants,
    sum(${BOARDED})::integer as boarded
  from departures d, ${ofTrip('bookings')} b
  where ${TRIPS} and not ${isCancelledSql('b')}
  group by lower(b.source) order by guests desc, source`);

// Someone on two boats of one departure made one trip. A sailing whose return was not counted has no length.
export const countCrewWork = inRange(`
  select m.name, m.role, count(trip.member_id) as trips, count(*) filter (where trip.skippered) as skippered,
    coalesce(extract(epoch from sum(trip.planned)), 0)::float / 3600 as hours,
    coalesce(extract(epoch from sum(trip.logged)), 0)::float / 3600 as hours_logged
  from members m left join (
    select p.member_id, bool_or(p.post = 'captain') as skippered, d.end_at - d.start_at as planned,
      max((select sum(s.back_at - s.cast_off_at)
        from sailings s join head_counts h on h.id = s.id and h.company_id = s.company_id
        where s.departure_id = d.id and s.boat_id = p.boat_id and h.closed_at is null)) as logged
    from departures d, ${ofTrip('crew_places')} p
    where ${TRIPS} and (not d.cancelled or ${hasFinishedSql('p.boat_id')})
    group by d.id, p.member_id
  ) trip on trip.member_id = m.id
  where m.company_id = $1 and (m.active or trip.member_id is not null)
  group by m.id order by m.name, m.id`);
