import { z } from 'zod';
import { newInvite } from '#domain/crew/schemas.js';
import { deleteRecord } from '#server/db/records.js';
import { conflict } from '#server/http/refusals.js';
import { getActiveMember } from '../members/queries.js';
import { invite } from '../replies.js';
import { insertInvite, listInvites } from './queries.js';

export const routes = [
  {
    call: 'GET /invite-codes',
    operation: 'listInvites',
    summary: 'List the codes that still work',
    access: 'owner',
    reply: z.array(invite),
    handle: listInvites,
  },
  {
    call: 'POST /invite-codes',
    operation: 'createInvite',
    summary: 'Make a code that lets one person join within 7 days',
    access: 'owner',
    body: newInvite,
    status: 201,
    reply: invite,
    async handle(ctx) {
      const casual = ctx.body.memberId && (await getActiveMember(ctx, ctx.body.memberId));
      if (casual?.email) throw conflict('has_login', `${casual.name} already has a login.`);
      ctx.announce('invite');
      return insertInvite(ctx, ctx.body);
    },
  },
  {
    call: 'DELETE /invite-codes/:id',
    operation: 'revokeInvite',
    summary: 'Revoke a code',
    access: 'owner',
    reply: z.object({}),
    async handle(ctx) {
      await deleteRecord(ctx, 'invite_codes', ctx.params.id);
      ctx.announce('invite');
    },
  },
];
