export const listTripsFrom = ({ db, company }, date) =>
  db.rows(
    `select id, date, time, end_date, end_time, start_at, end_at, closes_at, boarding_from, cancelled
     from departures
     where company_id = $1 and date >= $2::date - 3 and (end_date >= $2 or closes_at > now())`,
    [company.id, date],
  );

/** Moves trips and their boats' time with them. Seats stay as they are. */
export async function setTripInstants({ db, company }, trips) {
  const values = [company.id, trips.map(({ id }) => id)];
  // Emptied first, because the overlap rule is checked row by row.
  await db.rows(
    `update departure_boats set during = 'empty' where company_id = $1 and departure_id = any($2)`,
    values,
  );
  await db.rows(
    `update departures d set start_at = "startAt", end_at = "endAt", closes_at = "closesAt",
       boarding_from = "boardingFrom"
     from json_to_recordset($2) as t(id uuid, "startAt" timestamptz, "endAt" timestamptz,
       "closesAt" timestamptz, "boardingFrom" timestamptz)
     where d.company_id = $1 and d.id = t.id`,
    [company.id, JSON.stringify(trips)],
  );
  // A trip of an earlier day keeps its instants, and gives up a boat that is now wanted then.
  await db.rows(
    `update departure_boats earlier set during = 'empty'
     from departures d join departure_boats s on s.departure_id = d.id
     where d.company_id = $1 and d.id = any($2) and not d.cancelled and d.start_at < now()
       and earlier.boat_id = s.boat_id and earlier.during && tstzrange(d.start_at, d.end_at)`,
    values,
  );
  await db.rows(
    `update departure_boats s set during = tstzrange(d.start_at, d.end_at) from departures d
     where d.company_id = $1 and d.id = any($2) and not d.cancelled and s.departure_id = d.id`,
    values,
  );
}

export const listInstants = ({ db, company }, { table, columns }) =>
  db.rows(
    `select id, array[${columns.map((column) => `iso(${column})`)}] as instants from ${table}
     where company_id = $1 and ${columns[0]} is not null`,
    [company.id],
  );

export const setInstants = ({ db, company }, { table, columns }, rows) =>
  db.rows(
    `update ${table} own set ${columns.map((column, at) => `${column} = t.instants[${at + 1}]`)}
     from json_to_recordset($2) as t(id uuid, instants timestamptz[])
     where own.company_id = $1 and own.id = t.id`,
    [company.id, JSON.stringify(rows)],
  );
