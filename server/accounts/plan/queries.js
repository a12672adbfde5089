export const countUsage = ({ db, company }, monthStart, monthEnd) =>
  db.row(
    `select
       (select count(*) from boats where company_id = $1 and active) as boats,
       (select count(*) from activities where company_id = $1 and not retired) as activities,
       (select count(*) from bookings
        where company_id = $1 and received_at >= $2 and received_at < $3) as bookings`,
    [company.id, monthStart, monthEnd],
  );

export const setEntitlement = ({ db, company }, { active, expiresAt }) =>
  db.rows('update companies set plan_active = $2, plan_expires_at = $3 where id = $1', [
    company.id,
    active,
    expiresAt,
  ]);
