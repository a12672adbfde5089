import { memberChanges, newMember, ownChanges } from '#domain/crew/schemas.js';
import { z } from 'zod';
import { insertRecord, updateRecord } from '#server/db/records.js';
import { announceDepartures } from '#server/departures/view.js';
import { conflict, invalid } from '#server/http/refusals.js';
import { notifyOwners } from '#server/messages/notices/queries.js';
import { tellPlacesLost } from '../assigning.js';
import * as queries from './queries.js';
import * as replies from './replies.js';

async function changeMember(ctx, id, changes) {
  await updateRecord(ctx, 'members', id, changes);
  if ((await queries.listOwnerIds(ctx)).length === 0) {
    throw conflict('last_owner', 'A company needs an Owner. Make someone else one first.');
  }
  ctx.announce('member', { id });
  return queries.getMember(ctx, id);
}

/** Takes someone out of the places that they can no longer fill, and gives those places. */
async function vacatePlaces(ctx, id) {
  await queries.vacateUsualPlaces(ctx, id);
  const places = await queries.vacatePlaces(ctx, id);
  announceDepartures(
    ctx,
    places.map(({ trip }) => trip.id),
  );
  return places;
}

export const routes = [
  {
    call: 'GET /members',
    operation: 'listMembers',
    summary: 'List the crew',
    access: 'member',
    query: z.object({ include: z.literal('removed').optional() }),
    reply: z.array(replies.member),
    handle: async (ctx) =>
      (await queries.listMembers(ctx)).filter((member) => member.active || ctx.query.include),
  },
  {
    call: 'POST /members',
    operation: 'createMember',
    summary: 'Add casual crew, who have no login',
    access: 'owner',
    body: newMember,
    status: 201,
    reply: replies.member,
    async handle(ctx) {
      const { id } = await insertRecord(ctx, 'members', ctx.body);
      ctx.announce('member', { id });
      return queries.getMember(ctx, id);
    },
  },
  {
    call: 'PATCH /members/:id',
    operation: 'editMember',
    summary: 'Change a member’s role, name or phone. A new deckhand loses their places as captain',
    access: 'owner',
    body: memberChanges,
    reply: replies.member,
    async handle(ctx) {
      const member = await queries.getActiveMember(ctx, ctx.params.id);
      if (ctx.body.role === 'owner' && !member.email)
        throw invalid({ role: 'An Owner needs a login. Invite them first' });
      const changed = await changeMember(ctx, member.id, ctx.body);
      if (changed.role !== member.role)
        await tellPlacesLost(ctx, await vacatePlaces(ctx, member.id));
      return changed;
    },
  },
  {
    call: 'DELETE /members/:id',
    operation: 'removeMember',
    summary: 'Remove a member: their login and unsailed trips go, their name stays on the others',
    access: 'owner',
    reply: replies.member,
    async handle(ctx) {
      const { id } = ctx.params;
      const noLogin = { email: null, passwordHash: null, phone: null, pushToken: null };
      const removed = await changeMember(ctx, id, { active: false, ...noLogin });
      await queries.forgetPersonalRecords(ctx, id);
      await vacatePlaces(ctx, id);
      ctx.announce('access');
      return removed;
    },
  },
  {
    call: 'PATCH /me',
    operation: 'editOwnDetails',
    summary: 'Change one’s own name, phone or push token',
    access: 'member',
    body: ownChanges,
    reply: replies.member,
    handle: (ctx) => changeMember(ctx, ctx.member.id, ctx.body),
  },
  {
    call: 'POST /me/deletion-request',
    operation: 'requestOwnDeletion',
    summary: 'Ask the Owners to delete one’s account',
    access: 'member',
    reply: z.object({}),
    handle: (ctx) =>
      notifyOwners(ctx, {
        title: `${ctx.member.name} asks for their account to be deleted`,
        body: 'Remove them under Fleet, Crew. That deletes their login and contact details.',
      }),
  },
];
