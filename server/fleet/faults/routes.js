import { newFault } from '#domain/fleet/schemas.js';
import { noLaterThan } from '#domain/time.js';
import { findRecord, getRecord, insertRecord, updateRecord } from '#server/db/records.js';
import { notifyOwners } from '#server/messages/notices/queries.js';
import * as replies from '../replies.js';
import { listFaults } from './queries.js';

export const routes = [
  {
    call: 'GET /faults',
    operation: 'listFaults',
    summary: 'Open faults, and those resolved within 90 days',
    access: 'member',
    reply: replies.faults,
    handle: listFaults,
  },
  {
    call: 'POST /faults',
    operation: 'reportFault',
    summary: 'Report a fault. A repeated id answers 200 with the same fault',
    access: 'member',
    body: newFault,
    status: 201,
    reply: replies.fault,
    async handle(ctx) {
      const boat = await getRecord(ctx, 'boats', ctx.body.boatId);
      const earlier = await findRecord(ctx, 'faults', ctx.body.id);
      if (earlier) {
        ctx.status = 200;
        return earlier;
      }
      const reportedAt = noLaterThan(ctx.now, ctx.body.reportedAt);
      const fault = await insertRecord(ctx, 'faults', {
        ...ctx.body,
        reportedAt,
        memberId: ctx.member.id,
      });
      await notifyOwners(ctx, {
        title: fault.canSail ? `Fault on ${boat.name}` : `${boat.name} cannot sail`,
        body: `${ctx.member.name}: ${fault.description}`,
        boatId: boat.id,
      });
      ctx.announce('upkeep');
      return fault;
    },
  },
  {
    call: 'POST /faults/:id/resolve',
    operation: 'resolveFault',
    summary: 'Mark a fault as mended',
    access: 'owner',
    reply: replies.fault,
    handle(ctx) {
      ctx.announce('upkeep');
      return updateRecord(ctx, 'faults', ctx.params.id, { resolvedAt: ctx.now });
    },
  },
];
