import { listTables } from '#server/db/backups/catalogue.js';
import { issueResetCode } from '#server/accounts/passwords/queries.js';
import { createDemoCompany } from '../demo/company.js';
import { zoneWhereItIs } from './company.js';

const SHARED_TABLES = ['migrations', 'guesses', 'socket_io_attachments', 'deleted_companies'];

/** Every row of a company, by table. The catalogue is walked, so new tables join by themselves. */
export async function rowsOf(db, companyId) {
  const rows = {};
  for (const table of (await listTables(db)).filter((name) => !SHARED_TABLES.includes(name))) {
    const column = table === 'companies' ? 'id' : 'company_id';
    rows[table] = await db.rows(
      `select * from ${table} t where ${column} = $1 order by t::text collate "C"`,
      [companyId],
    );
  }
  return rows;
}

/** The demo company, with a row in every table. */
export async function createFullCompany({ url, deps }, domain) {
  const people = await createDemoCompany(url, { timeZone: zoneWhereItIs(6), domain });
  const { call, company, member } = people.owner;
  const [booking] = await call('GET /bookings?q=guest0.0');
  await call(
    `PATCH /bookings/${booking.id}`,
    { notes: 'Line\u2028break \\ "quoted" 🌊' },
    { 'Idempotency-Key': 'one' },
  );
  await call('POST /checkins', { bookingId: booking.id, admitted: true });
  await call('POST /downtimes', { boatId: booking.boatId, reason: 'Engine' });
  await issueResetCode(deps.db, member.email);

  const rows = await rowsOf(deps.db, company.id);
  const empty = Object.keys(rows).filter((table) => rows[table].length === 0);
  if (empty.length) throw new Error(`Give the full company a row in: ${empty}`);
  return { ...people, rows };
}
