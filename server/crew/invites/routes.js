import { newInvite } from '#domain/crew/schemas.js';
import { deleteRecord } from '#server/db/records.js';
import { conflict } from '#server/http/refusals.js';
import { getActiveMember } from '../members/queries.js';
import { insertInvite, listInvites } from './queries.js';

export const routes = [
  {
    call: 'GET /invite-codes',
    summary: 'List the codes that still work',
    access: 'owner',
    handle: listInvites,
  },
  {
    call: 'POST /invite-codes',
    summary: 'Make a code that lets one person join within 7 days',
    access: 'owner',
    body: newInvite,
    status: 201,
    async handle(ctx) {
      const casual = ctx.body.memberId && (await getActiveMember(ctx, ctx.body.memberId));
      if (casual?.email) throw conflict('has_login', `${casual.name} already has a login.`);
      ctx.announce('invite');
      return insertInvite(ctx, ctx.body);
    },
  },
  {
    call: 'DELETE /invite-codes/:id',
    summary: 'Revoke a code',
    access: 'owner',
    async handle(ctx) {
      await deleteRecord(ctx, 'invite_codes', ctx.params.id);
      ctx.announce('invite');
    },
  },
];
