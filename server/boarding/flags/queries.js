export async function raiseFlag(ctx, departureId, subjectId, { kind, detail }) {
  await ctx.db.rows(
    `insert into flags (company_id, departure_id, subject_id, kind, detail)
     values ($1, $2, $3, $4, $5)
     on conflict (company_id, departure_id, subject_id, kind) do update set detail = excluded.detail`,
    [ctx.company.id, departureId, subjectId, kind, detail],
  );
  ctx.announce('flag');
}

export const listFlags = ({ db, company }) =>
  db.rows(
    `select f.*, d.activity_name, d.date, d.time
     from flags f join departures d on d.id = f.departure_id
     where f.company_id = $1 order by f.created_at desc limit 100`,
    [company.id],
  );
