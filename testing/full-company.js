import { listTables } from '#server/db/backups/catalogue.js';
import { issueResetCode } from '#server/accounts/passwords/queries.js';
import { createDemoCompany } from '../demo/company.js';
import { bookingFor, newEmail, PASSWORD, zoneWhereItIs } from './company.js';
import { makeChange } from './trip-changes.js';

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

async function addRareRows(owner) {
  const { call, enter, company } = owner;
  const trip = (await call('GET /departures')).findLast(
    ({ date }, _, [first]) => date === first.date,
  );
  const [booking] = (await call(`GET /departures/${trip.id}/manifest`)).bookings;
  await call(`POST /bookings/${booking.id}/link-voucher`, { code: 'VOUCHER-1' });
  await call('POST /checkins', { bookingId: booking.id });
  await call(
    'POST /booking-imports',
    `Date,Time,Activity,Name,Guests\n${trip.date},${trip.time},${trip.activityName},Bo Lind,1`,
  );
  await makeChange(owner, [trip], {
    action: 'rebook',
    from: trip.date,
    to: trip.date,
    reason: 'weather',
  });

  const { code } = await call('POST /invite-codes', { role: 'deckhand' });
  const leaver = await enter('join', { code, name: 'Lee', email: newEmail(), password: PASSWORD });
  await call(`DELETE /members/${leaver.member.id}`);
  await leaver.call('POST /handovers', {
    companyId: company.id,
    memberId: leaver.member.id,
    writes: [
      { key: 'one', call: 'POST /bookings', body: bookingFor(trip), description: 'Book Ana' },
    ],
  });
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
  await addRareRows(people.owner);
  await call('POST /downtimes', { boatId: booking.boatId, reason: 'Engine' });
  await issueResetCode(deps.db, member.email);

  const rows = await rowsOf(deps.db, company.id);
  const empty = Object.keys(rows).filter((table) => rows[table].length === 0);
  if (empty.length) throw new Error(`Give the full company a row in: ${empty}`);
  return { ...people, rows };
}
