export const listOpenItems = ({ db, company }) =>
  db.rows(
    'select * from dated_items where company_id = $1 and done_on is null order by due_on, id',
    [company.id],
  );

/** `holderId` is a boat's or a member's. */
export const listDoneItems = ({ db, company }, holderId) =>
  db.rows(
    `select * from dated_items
     where company_id = $1 and done_on is not null and coalesce(boat_id, member_id) = $2
     order by done_on desc, id`,
    [company.id, holderId],
  );
