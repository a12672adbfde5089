import { RUNS_IN_RANGE } from './view.js';

const SPAN_COLUMNS = 'start_at, end_at, date, time, end_date, end_time, closes_at';
const SPAN_FIELDS = `"startAt" timestamptz, "endAt" timestamptz, date date, time text,
  "endDate" date, "endTime" text, "closesAt" timestamptz`;

export const insertDepartures = ({ db, company }, activity, spans) =>
  db.rows(
    `insert into departures (company_id, activity_id, activity_name, meeting_point,
       ${SPAN_COLUMNS}, weather_flag)
     select $1, $2, $3, $4, * from json_to_recordset($5) as span(${SPAN_FIELDS}, "weatherFlag" boolean)
     returning id`,
    [company.id, activity.id, activity.name, activity.meetingPoint, JSON.stringify(spans)],
  );

/** Each span has its departure's `id`. */
export const setSpans = ({ db }, spans) =>
  db.rows(
    `update departures set (${SPAN_COLUMNS}) = (select * from json_to_record(span) as t(${SPAN_FIELDS}))
     from json_array_elements($1) span where id = (span ->> 'id')::uuid`,
    [JSON.stringify(spans)],
  );

export const insertTripBoats = ({ db, company }, departureIds, boatIds) =>
  db.rows(
    `insert into departure_boats (company_id, departure_id, boat_id, during, capacity)
     select d.company_id, d.id, b.id, tstzrange(d.start_at, d.end_at), b.seats
     from departures d join boats b using (company_id)
     where d.company_id = $1 and d.id = any($2) and b.id = any($3)`,
    [company.id, departureIds, boatIds],
  );

export const deleteTripBoats = ({ db }, departureId, boatIds) =>
  db.rows('delete from departure_boats where departure_id = $1 and boat_id = any($2)', [
    departureId,
    boatIds,
  ]);

/** Keeps new bookings off the departure until this transaction ends. */
export const lockSeats = ({ db, company }, departureId) =>
  db.rows(
    `select from departure_boats where company_id = $1 and departure_id = $2
     order by boat_id for no key update`,
    [company.id, departureId],
  );

export const freeBoats = ({ db }, departureIds) =>
  db.rows(`update departure_boats set during = 'empty' where departure_id = any($1)`, [
    departureIds,
  ]);

/** Holds the departures' boats for their present times, with the seats that those boats have now. */
export const holdBoats = ({ db }, departureIds) =>
  db.rows(
    `update departure_boats s set during = tstzrange(d.start_at, d.end_at), capacity = b.seats
     from departures d, boats b
     where s.departure_id = any($1) and d.id = s.departure_id and b.id = s.boat_id`,
    [departureIds],
  );

export const findClash = ({ db }, departureIds, boatIds) =>
  db.row(
    `select b.name as boat_name, other.id, other.activity_name, other.date, other.time, other.end_time
     from departures d
     join departure_boats s on s.boat_id = any($2) and s.departure_id <> d.id
       and s.during && tstzrange(d.start_at, d.end_at)
     join departures other on other.id = s.departure_id
     join boats b on b.id = s.boat_id
     where d.id = any($1) order by d.start_at limit 1`,
    [departureIds, boatIds],
  );

export const summariseDays = ({ db, company }, { from, to }) =>
  db.rows(
    `select d.date + day as date, count(*) as trips,
       sum(seats.booked)::integer as seats_booked, sum(seats.capacity)::integer as capacity
     from departures d
     cross join lateral (select sum(seats_booked) as booked, sum(capacity) as capacity
       from departure_boats where departure_id = d.id) seats
     cross join generate_series(0, d.end_date - d.date) day
     where d.company_id = $1 and ${RUNS_IN_RANGE} and not d.cancelled
       and d.date + day between $2 and $3
     group by 1 order by 1`,
    [company.id, from, to],
  );
