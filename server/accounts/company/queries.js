export const getCompany = ({ db, company }) =>
  db.row(
    `select id, name, time_zone, clock_hours, week_starts_on, reply_email,
       public_slug, public_enabled, created_at,
       json_build_object('active', plan_active, 'expiresAt', iso(plan_expires_at)) as entitlement
     from companies where id = $1`,
    [company.id],
  );

export const updateCompany = ({ db, company }, { name, timeZone, replyEmail }) =>
  db.rows(
    `update companies set name = coalesce($2, name), time_zone = coalesce($3, time_zone),
       reply_email = coalesce($4, reply_email)
     where id = $1`,
    [company.id, name, timeZone, replyEmail],
  );

export const listOpenTrips = ({ db, company }) =>
  db.rows(
    `select id, date, time, start_at, end_at from departures
     where company_id = $1 and closes_at > now() and not cancelled`,
    [company.id],
  );

/** Every table cascades from here. */
export const deleteCompany = ({ db, company }) =>
  db.rows('delete from companies where id = $1', [company.id]);
