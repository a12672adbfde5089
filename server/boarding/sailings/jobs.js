import { OVERDUE_MINUTES } from '#domain/boarding/sailings.js';
import { formatInstant } from '#domain/time.js';
import { listOwnerIds } from '#server/crew/members/queries.js';
import { notify } from '#server/messages/notices/queries.js';

// Marking and telling share a transaction, so that of several servers only one tells.
const claimOverdue = (db) =>
  db.rows(
    `update sailings s set overdue_told = true from companies c, boats b
     where (s.id, s.company_id) in (
         select id, company_id from sailings
         where back_at is null and not overdue_told and due_at <= now() - make_interval(mins => $1)
         for update skip locked)
       and c.id = s.company_id and b.id = s.boat_id
     returning s.departure_id, s.due_at, b.name as boat_name,
       json_build_object('id', c.id, 'timeZone', c.time_zone, 'clockHours', c.clock_hours) as company`,
    [OVERDUE_MINUTES],
  );

export async function tellOfOverdueBoats({ db: database, live }) {
  const told = await database.transaction(async (db) => {
    const sailings = await claimOverdue(db);
    for (const { company, departureId, boatName, dueAt } of sailings) {
      const ctx = { db, company, announce: () => {} };
      await notify(ctx, await listOwnerIds(ctx), {
        title: `${boatName} is overdue`,
        body:
          `It was due back ${formatInstant(dueAt, company)}, and no return has been logged. ` +
          'Its phone may only lack signal.',
        departureId,
      });
    }
    return sailings;
  });
  const changes = ['notice', 'sailing'].map((topic) => ({ topic, payload: {} }));
  for (const { company } of told) live.publish(company.id, changes);
}

export const jobs = [{ name: 'Tell of overdue boats', every: 10_000, run: tellOfOverdueBoats }];
