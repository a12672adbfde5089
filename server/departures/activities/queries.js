export const listActivities = ({ db, company }) =>
  db.rows('select * from activities where company_id = $1 order by retired, lower(name), id', [
    company.id,
  ]);
