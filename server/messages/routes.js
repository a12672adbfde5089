import { z } from 'zod';
import { id } from '#domain/fields.js';
import { requirePlan } from '#server/accounts/plan/allowance.js';
import { getRecord, updateRecord } from '#server/db/records.js';
import { requireOpen } from '#server/departures/scheduling.js';
import { getDeparture } from '#server/departures/view.js';
import { mailTrouble, requireMailer } from './mailer.js';
import { listMessageLog } from './queries.js';
import { planReminders, queueReminders } from './reminders.js';
import { messageLog, reminders } from './replies.js';

export const routes = [
  {
    call: 'GET /departures/:id/reminders',
    operation: 'previewReminders',
    summary: 'How many guests a reminder would reach, and whom to call',
    access: 'member',
    reply: reminders,
    handle: async (ctx) =>
      (await planReminders(ctx, await getDeparture(ctx, ctx.params.id))).summary,
  },
  {
    call: 'POST /departures/:id/reminders',
    operation: 'sendReminders',
    summary: 'Remind every guest who has had no reminder in 12 hours',
    access: 'member',
    reply: reminders,
    async handle(ctx) {
      const departure = await getDeparture(ctx, ctx.params.id);
      await requirePlan(ctx, 'reminders');
      const { due, summary } = await planReminders(ctx, requireOpen(departure));
      await queueReminders(ctx, due);
      ctx.announce('message', { departureId: departure.id });
      return summary;
    },
  },
  {
    call: 'GET /message-logs',
    operation: 'listMessageLogs',
    summary: 'The emails that were sent to a departure’s guests, or failed',
    access: 'member',
    query: z.object({ departureId: id }),
    reply: z.array(messageLog),
    async handle(ctx) {
      const departure = await getRecord(ctx, 'departures', ctx.query.departureId);
      return listMessageLog(ctx, departure.id, mailTrouble(ctx));
    },
  },
  {
    call: 'POST /message-logs/:id/retry',
    operation: 'retryMessage',
    summary: 'Queue an email again that has failed for good',
    access: 'member',
    params: z.object({ id: id.meta({ table: 'messages' }) }),
    reply: z.object({}),
    async handle(ctx) {
      const message = await getRecord(ctx, 'messages', ctx.params.id);
      requireMailer(ctx);
      // One that is due is queued already, and may be on its way this moment.
      if (message.result !== 'failed' || message.dueAt || message.withdrawn) return;
      await updateRecord(ctx, 'messages', message.id, { dueAt: ctx.now, attempts: 0 });
      ctx.announce('message');
    },
  },
];
