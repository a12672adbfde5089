// Work that was left on a removed member's device. It changes nothing until an Owner accepts it.
import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick.js';
import { z } from 'zod';
import { count } from '#domain/words.js';
import { updateRecord } from '#server/db/records.js';
import { digest } from '#server/http/digest.js';
import { bearerToken } from '#server/http/mount.js';
import { found, invalid, Refusal } from '#server/http/refusals.js';
import { notifyOwners } from '#server/messages/notices/queries.js';
import { resolveCall, runInnerCall } from '../inner-calls.js';
import { handedOverWrite, handoverOutcome } from '../replies.js';
import { handover } from '../schemas.js';
import * as queries from './queries.js';

const MOST_FROM_A_MEMBER = 2000;

// The device's own description may not be true, so the Owner also sees what the call does.
function withSummary(ctx, write, index) {
  const { route } = resolveCall(ctx, write.call) || {};
  if (route && route.method !== 'get')
    return { ...write, summary: route.summary.split(/[.:] /)[0] };
  throw invalid({ [`writes.${index}.call`]: 'Must be a write that a device queues' });
}

// A removed member has no days off or notices left to change.
const isPersonal = ({ call, body }, { id }) =>
  call.includes(' /notices/') || call.includes(id) || body?.memberId === id;

async function receive(ctx, writes) {
  const wanted = writes
    .map((write, index) => withSummary(ctx, write, index))
    .filter((write) => !isPersonal(write, ctx.member));
  const added = await queries.insertWrites(ctx, wanted);
  if ((await queries.countWrites(ctx)) > MOST_FROM_A_MEMBER)
    throw invalid({ writes: `A member can hand over at most ${MOST_FROM_A_MEMBER}` });
  if (added.length === 0) return;
  ctx.announce('handover');
  await notifyOwners(ctx, {
    title: `${ctx.member.name} left ${count(added.length, 'unsent change')}`,
    body: 'Their phone found signal after they were removed. Review its work from Today.',
  });
}

// The row stays without its content, so that the device cannot hand the same write over again.
async function markDecided(ctx, id) {
  await updateRecord(ctx, 'handovers', id, { decided: true, body: null, description: '' });
  ctx.announce('handover');
}

export const routes = [
  {
    call: 'POST /handovers',
    operation: 'handOverWrites',
    summary: 'Learn why a token is refused. If its member was removed, leave writes for an Owner',
    access: 'anyone',
    body: handover,
    bodyLimit: '512kb',
    reply: handoverOutcome,
    async handle(ctx) {
      const { companyId, memberId, writes } = ctx.body;
      const tokenHash = digest(bearerToken(ctx.req) ?? '');
      const ended = await queries.findEndedSession(ctx.db, { companyId, memberId, tokenHash });
      const answer = (outcome) => ({ outcome, restoredAt: ended?.restoredAt ?? null });
      if (!ended) return answer('company_deleted');
      if (ended.active) return answer('signed_out');
      if (!ended.canHandOver) return answer('too_late');

      const member = { id: memberId, name: ended.name };
      Object.assign(ctx, { company: { id: companyId }, member, deviceId: ended.deviceId });
      await ctx.db.transaction((db) => receive({ ...ctx, db }, writes));
      return answer('handed_over');
    },
  },
  {
    call: 'GET /handovers',
    operation: 'listHandedOverWrites',
    summary: 'Removed members’ writes that wait for a decision, in the order they were made',
    access: 'owner',
    reply: z.array(handedOverWrite),
    handle: async (ctx) =>
      (await queries.listWrites(ctx)).map((write) =>
        pick(write, Object.keys(handedOverWrite.shape)),
      ),
  },
  {
    call: 'POST /handovers/:id/accept',
    operation: 'acceptHandedOverWrite',
    summary: 'Make a handed-over write, in the removed member’s name. A refused one stays listed',
    access: 'owner',
    holdsCalls: true,
    reply: z.object({}),
    async handle(ctx) {
      const write = found(await queries.findWrite(ctx, ctx.params.id));
      const member = { id: write.memberId, name: write.memberName, role: write.role };
      const session = { member, company: ctx.company, deviceId: write.deviceId };
      const { status, reply, publish } = await runInnerCall({ ...ctx, session }, write);
      publish?.();
      if (status < 400) return markDecided(ctx, write.id);
      // A new key, or the next try would only be given this refusal again.
      if (status < 500)
        await updateRecord(ctx, 'handovers', write.id, {
          refusal: reply.message,
          retryKey: randomUUID(),
        });
      throw new Refusal(status, reply.code, reply.message, reply);
    },
  },
  {
    call: 'DELETE /handovers/:id',
    operation: 'dismissHandedOverWrite',
    summary: 'Dismiss a handed-over write for good',
    access: 'owner',
    reply: z.object({}),
    handle: (ctx) => markDecided(ctx, ctx.params.id),
  },
];
