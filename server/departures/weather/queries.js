/** A page of every company's coming trips, after the given one. */
export const listTripsToForecast = (db, after) =>
  db.rows(
    `select id, company_id, start_at, end_at, weather_flag from departures
     where end_at >= $1 and (end_at, id) > ($1, $2) and not cancelled
     order by end_at, id limit 1000`,
    [after?.endAt ?? new Date(), after?.id ?? '00000000-0000-0000-0000-000000000000'],
  );

/** Does nothing to a trip that has moved since its forecast was asked for. */
export const setWeatherFlag = (db, { id, startAt }, rough) =>
  db.rows('update departures set weather_flag = $3 where id = $1 and start_at = $2', [
    id,
    startAt,
    rough,
  ]);
