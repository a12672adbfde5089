import { memberChanges, newMember, ownChanges } from '#domain/crew/schemas.js';
import { z } from 'zod';
import { insertRecord, updateRecord } from '#server/db/records.js';
import { conflict, invalid } from '#server/http/refusals.js';
import { notifyOwners } from '#server/messages/notices/queries.js';
import * as queries from './queries.js';

async function changeMember(ctx, id, changes) {
  await updateRecord(ctx, 'members', id, changes);
  if ((await queries.listOwnerIds(ctx)).length === 0) {
    throw conflict('last_owner', 'A company needs an Owner. Make someone else one first.');
  }
  ctx.announce('member', { id });
  return queries.getMember(ctx, id);
}

export const routes = [
  {
    call: 'GET /members',
    summary: 'List the crew',
    access: 'member',
    query: z.object({ include: z.literal('removed').optional() }),
    handle: async (ctx) =>
      (await queries.listMembers(ctx)).filter((member) => member.active || ctx.query.include),
  },
  {
    call: 'POST /members',
    summary: 'Add casual crew, who have no login',
    access: 'owner',
    body: newMember,
    status: 201,
    async handle(ctx) {
      const { id } = await insertRecord(ctx, 'members', ctx.body);
      ctx.announce('member', { id });
      return queries.getMember(ctx, id);
    },
  },
  {
    call: 'PATCH /members/:id',
    summary: 'Change a member’s role, name or phone',
    access: 'owner',
    body: memberChanges,
    async handle(ctx) {
      const member = await queries.getActiveMember(ctx, ctx.params.id);
      if (ctx.body.role === 'owner' && !member.email)
        throw invalid({ role: 'An Owner needs a login. Invite them first' });
      return changeMember(ctx, member.id, ctx.body);
    },
  },
  {
    call: 'DELETE /members/:id',
    summary: 'Remove a member: their login and coming trips go, their name stays on past ones',
    access: 'owner',
    async handle(ctx) {
      const { id } = ctx.params;
      const noLogin = { email: null, passwordHash: null, phone: null, pushToken: null };
      const removed = await changeMember(ctx, id, { active: false, ...noLogin });
      await queries.forgetPersonalRecords(ctx, id);
      await queries.dropFromUsualCrews(ctx, id);
      for (const trip of await queries.clearComingPlaces(ctx, id)) ctx.announce('departure', trip);
      ctx.announce('access');
      return removed;
    },
  },
  {
    call: 'PATCH /me',
    summary: 'Change one’s own name, phone or push token',
    access: 'member',
    body: ownChanges,
    handle: (ctx) => changeMember(ctx, ctx.member.id, ctx.body),
  },
  {
    call: 'POST /me/deletion-request',
    summary: 'Ask the Owners to delete one’s account',
    access: 'member',
    handle: (ctx) =>
      notifyOwners(ctx, {
        title: `${ctx.member.name} asks for their account to be deleted`,
        body: 'Remove them under Fleet, Crew. That deletes their login and contact details.',
      }),
  },
];
