import { accountDeletion, companyChanges } from '#domain/accounts/schemas.js';
import { minutesOf } from '#domain/time.js';
import { freeBoats, holdBoats, setSpans } from '#server/departures/queries.js';
import { requireSpan } from '#server/departures/scheduling.js';
import { invalid } from '#server/http/refusals.js';
import { deleteCompany, getCompany, listOpenTrips, updateCompany } from './queries.js';

/** Tickets show local times, so those stay and the instants move. */
async function keepLocalTimes(ctx, timeZone) {
  const trips = await listOpenTrips(ctx);
  const ids = trips.map(({ id }) => id);
  const spans = trips.map((trip) => ({
    id: trip.id,
    ...requireSpan({ ...trip, durationMin: minutesOf(trip) }, timeZone),
  }));
  await freeBoats(ctx, ids);
  await setSpans(ctx, spans);
  await holdBoats(ctx, ids);
  for (const id of ids) ctx.announce('departure', { id });
}

// Phones capitalise, and curl apostrophes, as one types.
const asTyped = (name) =>
  name.normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ');

export const routes = [
  { call: 'GET /company', summary: 'Read the company', access: 'member', handle: getCompany },
  {
    call: 'PATCH /company',
    summary: 'Edit the company. In a new time zone, coming trips keep their local times',
    access: 'owner',
    body: companyChanges,
    async handle(ctx) {
      const { timeZone = ctx.company.timeZone } = ctx.body;
      await updateCompany(ctx, ctx.body);
      if (timeZone !== ctx.company.timeZone) await keepLocalTimes(ctx, timeZone);
      ctx.announce('company');
      return getCompany(ctx);
    },
  },
  {
    call: 'DELETE /account',
    summary: 'Delete the company with all its data and logins',
    access: 'owner',
    body: accountDeletion,
    // One statement, after which there is no company to keep an Idempotency-Key for.
    unlocked: () => true,
    async handle(ctx) {
      if (asTyped(ctx.body.companyName) !== asTyped(ctx.company.name)) {
        throw invalid({ companyName: 'That is not the company’s name' });
      }
      await deleteCompany(ctx);
      ctx.announce('access');
    },
  },
];
