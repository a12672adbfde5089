import { IMPORT_LIMITS } from '#domain/bookings/imports/fields.js';
import { importOptions } from '#domain/bookings/imports/schemas.js';
import { inCompanyTransaction } from '#server/http/calls.js';
import { asRefusal } from '#server/http/refusals.js';
import { planImport, stillHolds } from './planning.js';
import { listFormats } from './queries.js';
import { readInThread } from './reader.js';
import { importReport } from './replies.js';
import { reportOf } from './report.js';
import { saveImport } from './saving.js';

/** Saves all of a plan or none. If another write has got in its way, it is made again under the lock. */
function carryOut(ctx, file, firstPlan) {
  const save = (planned) =>
    inCompanyTransaction(ctx, async () => {
      const holds = planned && (await stillHolds(ctx, planned));
      const plan = holds ? planned : await planImport(ctx, file, ctx.query, { lock: true });
      return reportOf(file, plan, await saveImport(ctx, file, plan, ctx.query));
    });
  return save(firstPlan).catch((error) => (asRefusal(error) ? save(null) : Promise.reject(error)));
}

export const routes = [
  {
    call: 'POST /booking-imports',
    operation: 'importBookings',
    summary: 'Import bookings from a CSV or .xlsx file, or preview that. It is safe to repeat',
    access: 'owner',
    query: importOptions,
    rawBody: true,
    bodyLimit: `${IMPORT_LIMITS.megabytes}mb`,
    reply: importReport,
    largeReply: true,
    // The file is read and planned before the company is locked, so that check-ins wait less.
    unlocked: () => true,
    async handle(ctx) {
      const options = ctx.query;
      // Not even the refusal of a preview is stored, since it quotes columns that will be dropped.
      if (options.preview) ctx.writeKey = null;
      const file = await readInThread(ctx.body, { ...options, formats: await listFormats(ctx) });
      const plan = await planImport(ctx, file, options);
      return options.preview ? reportOf(file, plan) : carryOut(ctx, file, plan);
    },
  },
];
