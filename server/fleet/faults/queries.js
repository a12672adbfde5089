export const listFaults = ({ db, company }) =>
  db.rows(
    `select f.*, m.name as member_name from faults f join members m on m.id = f.member_id
     where f.company_id = $1 and (f.resolved_at is null or f.resolved_at > now() - interval '90 days')
     order by f.reported_at desc`,
    [company.id],
  );
