import { MAIL_PROBLEMS } from '#domain/messages/problems.js';
import { getCompany } from '#server/accounts/company/queries.js';
import { getRecord } from '#server/db/records.js';
import { mailTrouble, requireMailer } from '../mailer.js';
import { countWaiting } from '../queries.js';
import { mailStatus, testResult } from '../replies.js';

const explained = (failure) => ({
  problem: failure?.problem ?? null,
  message: MAIL_PROBLEMS[failure?.problem] ?? null,
  answer: failure?.answer ?? null,
});

export const routes = [
  {
    call: 'GET /mail',
    operation: 'getMailStatus',
    summary: 'How many emails are waiting, and what holds them up',
    access: 'owner',
    reply: mailStatus,
    async handle(ctx) {
      const waiting = await countWaiting(ctx);
      return { waiting, ...explained(waiting > 0 ? mailTrouble(ctx) : null) };
    },
  },
  {
    call: 'POST /mail/test',
    operation: 'sendTestEmail',
    summary: 'Email oneself now, and give the mail server’s answer',
    access: 'owner',
    reply: testResult,
    // No connection to the database is held while SMTP answers.
    unlocked: () => true,
    async handle(ctx) {
      const mailer = requireMailer(ctx);
      await ctx.deps.limits.testMail(ctx.company.id);
      const { email: to } = await getRecord(ctx, 'members', ctx.member.id);
      const failure = await mailer.send(await getCompany(ctx), {
        to,
        subject: 'Test email',
        text: 'Email works. Your guests’ tickets come from the same sender as this message.',
      });
      ctx.announce('message');
      return { to, result: failure ? 'failed' : 'sent', ...explained(failure) };
    },
  },
];
