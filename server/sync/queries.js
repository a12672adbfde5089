export async function listMissingBookings({ db, company }, ids) {
  const missing = await db.rows(
    `select id from unnest($2::uuid[]) wanted (id)
     where not exists (select from bookings b where b.id = wanted.id and b.company_id = $1)`,
    [company.id, ids],
  );
  return missing.map(({ id }) => id);
}
