import { ZONE_RULES_VERSION, zoneRules } from './time-zones.js';

export const insertCompany = (db, company) => {
  const { name, timeZone, replyEmail, clockHours = 24, weekStartsOn = 1 } = company;
  return db.row(
    `insert into companies (name, time_zone, reply_email, clock_hours, week_starts_on, zone_rules)
     values ($1, $2, $3, $4, $5, $6) returning id`,
    [name, timeZone, replyEmail, clockHours, weekStartsOn, zoneRules(timeZone)],
  );
};

export async function getCompany({ db, company: { id } }) {
  const company = await db.row(
    `select id, name, time_zone, clock_hours, week_starts_on, reply_email,
       public_slug, public_enabled, created_at,
       json_build_object('active', plan_active, 'expiresAt', iso(plan_expires_at)) as entitlement
     from companies where id = $1`,
    [id],
  );
  return company && { ...company, zoneRules: zoneRules(company.timeZone) };
}

export const updateCompany = ({ db, company }, { name, replyEmail, clockHours, weekStartsOn }) =>
  db.rows(
    `update companies set name = coalesce($2, name), reply_email = coalesce($3, reply_email),
       clock_hours = coalesce($4, clock_hours), week_starts_on = coalesce($5, week_starts_on)
     where id = $1`,
    [company.id, name, replyEmail, clockHours, weekStartsOn],
  );

/** The zone, and the rules by which the company's plans were stored. */
export const getStoredZone = ({ db, company }) =>
  db.row('select time_zone, zone_rules from companies where id = $1', [company.id]);

export const setZone = ({ db, company }, timeZone) =>
  db.rows('update companies set time_zone = $2, zone_rules = $3 where id = $1', [
    company.id,
    timeZone,
    zoneRules(timeZone),
  ]);

export const listCompaniesOnOldRules = (db) =>
  db.rows(`select id from companies where coalesce(zone_rules ->> 'version', '') < $1`, [
    ZONE_RULES_VERSION,
  ]);

/** Every table cascades from here. */
export const deleteCompany = ({ db, company }) =>
  db.rows('delete from companies where id = $1', [company.id]);
