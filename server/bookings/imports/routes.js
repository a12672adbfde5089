import { IMPORT_LIMITS } from '#domain/bookings/imports/fields.js';
import { importOptions } from '#domain/bookings/imports/schemas.js';
import { inCompanyTransaction } from '#server/http/calls.js';
import { planImport } from './planning.js';
import { listFormats } from './queries.js';
import { readInThread } from './reader.js';
import { importReport } from './replies.js';
import { reportOf } from './report.js';
import { saveImport } from './saving.js';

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
    // The file is read before the company is locked.
    unlocked: () => true,
    async handle(ctx) {
      const options = ctx.query;
      // Not even the refusal of a preview is stored, since it quotes columns that will be dropped.
      if (options.preview) ctx.writeKey = null;
      const file = await readInThread(ctx.body, { ...options, formats: await listFormats(ctx) });
      if (options.preview) return reportOf(file, await planImport(ctx, file, options));

      return inCompanyTransaction(ctx, async () => {
        const plan = await planImport(ctx, file, options);
        return reportOf(file, plan, await saveImport(ctx, file, plan, options));
      });
    },
  },
];
