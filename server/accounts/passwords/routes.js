import { z } from 'zod';
import { passwordChange, passwordReset, resetRequest } from '#domain/accounts/schemas.js';
import { getRecord } from '#server/db/records.js';
import { conflict, forbidden, invalid } from '#server/http/refusals.js';
import { requireMailer } from '#server/messages/mailer.js';
import { queueLetter } from '#server/messages/outbox.js';
import { signInAs } from '../identity.js';
import * as replies from '../replies.js';
import { hashPassword, passwordMatches } from '../secrets.js';
import { issueResetCode, redeemResetCode, RESET_MINUTES, setPassword } from './queries.js';

const resetLetter = (to, code) => ({
  to,
  subject: 'Your password reset code',
  text:
    `Your code is ${code}\n\nEnter it in the app within ${RESET_MINUTES} minutes. ` +
    'If you did not ask for it, your password stays as it is.',
});

export const routes = [
  {
    call: 'PUT /me/password',
    operation: 'changePassword',
    summary: 'Change one’s password and end one’s other sign-ins',
    access: 'member',
    body: passwordChange,
    reply: z.object({}),
    // A wrong guess must stay counted, so this cannot be one transaction.
    unlocked: () => true,
    async handle(ctx) {
      const { id, email, passwordHash } = await getRecord(ctx, 'members', ctx.member.id);
      await ctx.deps.limits.guess(ctx.req.ip, email, async () => {
        if (await passwordMatches(ctx.body.currentPassword, passwordHash)) return;
        throw invalid({ currentPassword: 'That is not your password' });
      });
      await setPassword(ctx.db, id, await hashPassword(ctx.body.password), ctx.session.tokenHash);
      ctx.announce('access');
    },
  },
  {
    call: 'POST /auth/reset-code',
    operation: 'emailResetCode',
    summary: 'Email a reset code, if that address has an account',
    access: 'anyone',
    body: resetRequest,
    reply: z.object({}),
    async handle(ctx) {
      const { email } = ctx.body;
      requireMailer(ctx);
      await ctx.deps.limits.resetMail(email);
      const reset = await issueResetCode(ctx.db, email);
      if (reset)
        await queueLetter(ctx.db, reset.companyId, resetLetter(email, reset.code), RESET_MINUTES);
    },
  },
  {
    call: 'POST /members/:id/reset-code',
    operation: 'giveResetCode',
    summary: 'Make a code with which another member sets a new password',
    access: 'owner',
    status: 201,
    reply: replies.resetCode,
    // So that the code is not stored as the answer to an Idempotency-Key.
    unlocked: () => true,
    async handle(ctx) {
      const { id, name, email } = await getRecord(ctx, 'members', ctx.params.id);
      // Or whoever picked up an Owner's phone could take the account without its password.
      if (id === ctx.member.id) throw forbidden('Change your own password under Settings.');
      const reset = await issueResetCode(ctx.db, email);
      if (!reset) throw conflict('no_email', `${name} has no login. Invite them instead.`);
      return { email, code: reset.code, expiresAt: reset.expiresAt };
    },
  },
  {
    call: 'POST /auth/reset',
    operation: 'resetPassword',
    summary: 'Set a new password with a reset code, and sign in',
    access: 'anyone',
    body: passwordReset,
    reply: replies.signedIn,
    handle: (ctx) =>
      ctx.deps.limits.guess(ctx.req.ip, `reset ${ctx.body.email}`, async () => {
        const { email, code, password } = ctx.body;
        const member = await redeemResetCode(ctx.db, email, code);
        if (!member) throw invalid({ code: 'That code is wrong or has expired' });
        await setPassword(ctx.db, member.id, await hashPassword(password));
        await ctx.deps.limits.unlock(email);
        ctx.announce('access');
        return signInAs(ctx, member);
      }),
  },
];
