import { formatInstant } from '#domain/time.js';
import { listOwnerIds } from '#server/crew/members/queries.js';
import { notify } from '#server/messages/notices/queries.js';
import { claimOverdue } from './queries.js';

// Marking and telling share a transaction, so that of several servers only one tells.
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
