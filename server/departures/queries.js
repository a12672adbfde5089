import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';
import { crewOf } from '#domain/crew/roster.js';
import { RUNS_IN_RANGE, selectDepartures } from './view.js';

const SPAN_COLUMNS = 'start_at, end_at, date, time, end_date, end_time, closes_at';
const SPAN_FIELDS = `"startAt" timestamptz, "endAt" timestamptz, date date, time text,
  "endDate" date, "endTime" text, "closesAt" timestamptz`;

const withoutBoats = (trips) => JSON.stringify(trips.map(({ boats: _, ...trip }) => trip));

/** A place is one boat on one trip: `{ departureId, boatId }`. */
const placeColumns = (places) => [map(places, 'departureId'), map(places, 'boatId')];

export const insertDepartures = ({ db, company }, trips) =>
  db.rows(
    `insert into departures (company_id, id, activity_id, activity_name, meeting_point, private,
       series_id, weather_flag, ${SPAN_COLUMNS})
     select $1, * from json_to_recordset($2) as n(id uuid, "activityId" uuid, "activityName" text,
       "meetingPoint" text, private boolean, "seriesId" uuid, "looksRough" boolean, ${SPAN_FIELDS})`,
    [company.id, withoutBoats(trips)],
  );

/** All but their boats. A weather flag that a trip does not give stays as it is. */
export const updateDepartures = ({ db }, trips) =>
  db.rows(
    `update departures d
     set (${SPAN_COLUMNS}) =
         (n."startAt", n."endAt", n.date, n.time, n."endDate", n."endTime", n."closesAt"),
       retimed_at = case when start_at = n."startAt" then retimed_at else now() end,
       meeting_point = n."meetingPoint", private = n.private,
       cancelled = n.status = 'cancelled', cancel_reason = n."cancelReason",
       postponed_from = n."postponedFrom", postpone_reason = n."postponeReason",
       weather_flag = coalesce(n."looksRough", weather_flag),
       weather_by_hand = coalesce(n."weatherByHand", weather_by_hand)
     from json_to_recordset($1) as n(id uuid, "meetingPoint" text, private boolean, status text,
       "cancelReason" text, "postponedFrom" timestamptz, "postponeReason" text,
       "looksRough" boolean, "weatherByHand" boolean, ${SPAN_FIELDS})
     where d.id = n.id`,
    [withoutBoats(trips)],
  );

export const insertTripBoats = ({ db, company }, places) =>
  db.rows(
    `insert into departure_boats (company_id, departure_id, boat_id, during, capacity)
     select $1, departure_id, boat_id,
       (select tstzrange(start_at, end_at) from departures where id = departure_id),
       (select seats from boats where id = boat_id)
     from unnest($2::uuid[], $3::uuid[]) place(departure_id, boat_id)`,
    [company.id, ...placeColumns(places)],
  );

export const deleteTripBoats = ({ db }, places) =>
  db.rows(
    `delete from departure_boats
     where (departure_id, boat_id) in (select * from unnest($1::uuid[], $2::uuid[]))`,
    placeColumns(places),
  );

/** Keeps new bookings off the departures until this transaction ends. */
export const lockSeats = ({ db, company }, departureIds) =>
  db.rows(
    `select from departure_boats where company_id = $1 and departure_id = any($2)
     order by departure_id, boat_id for no key update`,
    [company.id, departureIds],
  );

export const freeBoats = ({ db }, departureIds) =>
  db.rows(`update departure_boats set during = 'empty' where departure_id = any($1)`, [
    departureIds,
  ]);

/** Holds the departures' boats for their present times, with the seats that those boats have now. */
export const holdBoats = ({ db }, departureIds) =>
  db.rows(
    `update departure_boats
     set during = (select tstzrange(start_at, end_at) from departures where id = departure_id),
       capacity = (select seats from boats where id = boat_id)
     where departure_id = any($1)`,
    [departureIds],
  );

/**
 * Selects the ids of company $1's departures that run while any row of `own` does. That has a
 * departure's `date`, `end_date`, `start_at` and `end_at`, and is read in one pass however large.
 */
export const overlappingIdsSql = (own) => `
  with own as materialized (${own})
  select id from departures
  where company_id = $1
    and date = any(array(select distinct date + day from own, generate_series(-2, end_date - date) day))
    and tstzrange(start_at, end_at) && (select range_agg(tstzrange(start_at, end_at)) from own)`;

const GIVEN_SPANS = `select * from unnest($2::date[], $3::date[], $4::timestamptz[], $5::timestamptz[])
  as span(date, end_date, start_at, end_at)`;

/** The other departures that run while any of these trips does, with any of their boats or crew. */
export function listOverlapping(ctx, trips) {
  const boats = trips.flatMap((trip) => trip.boats);
  return selectDepartures(
    ctx,
    `d.id = any(array(${overlappingIdsSql(GIVEN_SPANS)} except select unnest($6::uuid[])))
     and not d.cancelled
     and ($7 && array(select boat_id from departure_boats where departure_id = d.id)
       or $8 && array(select member_id from crew_places where departure_id = d.id))
     order by d.start_at, d.id`,
    [
      ...['date', 'endDate', 'startAt', 'endAt', 'id'].map((field) => map(trips, field)),
      uniq(map(boats, 'boatId')),
      uniq(boats.flatMap(crewOf)),
    ],
  );
}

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
