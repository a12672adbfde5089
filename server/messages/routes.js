import partition from 'lodash/partition.js';
import { z } from 'zod';
import { id } from '#domain/fields.js';
import { getRecord, updateRecord } from '#server/db/records.js';
import { requireOpen } from '#server/departures/scheduling.js';
import { getDeparture } from '#server/departures/view.js';
import { requirePlan } from '#server/accounts/plan/allowance.js';
import { requireMailer } from './mailer.js';
import { listMessageLog, listRecipients, mailBookings } from './queries.js';

async function planReminders(ctx, departure) {
  const guests = await listRecipients(ctx, departure.id);
  const [skipped, due] = partition(
    guests.filter((guest) => guest.mailable),
    'reminded',
  );
  const toCall = guests.filter((guest) => !guest.mailable || guest.lastFailed);
  return { due, summary: { recipients: due.length, skipped: skipped.length, toCall } };
}

export const routes = [
  {
    call: 'GET /departures/:id/reminders',
    summary: 'How many guests a reminder would reach, and whom to call',
    access: 'member',
    handle: async (ctx) =>
      (await planReminders(ctx, await getDeparture(ctx, ctx.params.id))).summary,
  },
  {
    call: 'POST /departures/:id/reminders',
    summary: 'Remind every guest who has had no reminder in 12 hours',
    access: 'member',
    async handle(ctx) {
      const departure = await getDeparture(ctx, ctx.params.id);
      await requirePlan(ctx, 'reminders');
      const { due, summary } = await planReminders(ctx, requireOpen(departure));
      await mailBookings(
        ctx,
        due.map((guest) => guest.id),
        'reminder',
      );
      ctx.announce('message', { departureId: departure.id });
      return summary;
    },
  },
  {
    call: 'GET /message-logs',
    summary: 'The emails that were sent to a departure’s guests, or failed',
    access: 'member',
    query: z.object({ departureId: id }),
    handle: async (ctx) =>
      listMessageLog(ctx, (await getRecord(ctx, 'departures', ctx.query.departureId)).id),
  },
  {
    call: 'POST /message-logs/:id/retry',
    summary: 'Queue an email again that has failed for good',
    access: 'member',
    async handle(ctx) {
      const message = await getRecord(ctx, 'messages', ctx.params.id);
      requireMailer(ctx);
      // One that is due is queued already, and may be on its way this moment.
      if (message.result !== 'failed' || message.dueAt) return;
      await updateRecord(ctx, 'messages', message.id, { dueAt: ctx.now, attempts: 0 });
      ctx.announce('message');
    },
  },
];
