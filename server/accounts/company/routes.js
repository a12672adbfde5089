import { z } from 'zod';
import { companyChanges } from '#domain/accounts/company.js';
import { accountDeletion } from '#domain/accounts/schemas.js';
import { formatWhen, toInstant } from '#domain/time.js';
import { invalid } from '#server/http/refusals.js';
import { keepLocalTimes } from './local-times/keeping.js';
import { deleteCompany, getCompany, getStoredZone, updateCompany } from './queries.js';
import * as replies from './replies.js';

async function changeZone(ctx, timeZone) {
  if (timeZone === (await getStoredZone(ctx)).timeZone) return;
  const skipped = (await keepLocalTimes(ctx, timeZone)).find(
    (trip) => !trip.cancelled && !toInstant(trip.date, trip.time, timeZone),
  );
  if (!skipped) return;
  throw invalid({
    timeZone: `The clocks there skip ${formatWhen(skipped, ctx.company)}. Move that trip first`,
  });
}

// Phones capitalise, and curl apostrophes, as one types.
const asTyped = (name) =>
  name.normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ');

export const routes = [
  {
    call: 'GET /company',
    operation: 'getCompany',
    summary: 'Read the company, with its time zone’s offsets',
    access: 'member',
    reply: replies.company,
    handle: getCompany,
  },
  {
    call: 'PATCH /company',
    operation: 'editCompany',
    summary: 'Edit the company. In a new time zone, plans keep their local times',
    access: 'owner',
    body: companyChanges,
    reply: replies.company,
    async handle(ctx) {
      await updateCompany(ctx, ctx.body);
      if (ctx.body.timeZone) await changeZone(ctx, ctx.body.timeZone);
      ctx.announce('company');
      return getCompany(ctx);
    },
  },
  {
    call: 'DELETE /account',
    operation: 'deleteAccount',
    summary: 'Delete the company with all its data and logins',
    access: 'owner',
    body: accountDeletion,
    reply: z.object({}),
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
