import { entitlement } from '#domain/accounts/schemas.js';
import * as replies from '../replies.js';
import { usage } from './allowance.js';
import { setEntitlement } from './queries.js';

export const routes = [
  {
    call: 'PUT /entitlement',
    operation: 'reportEntitlement',
    summary: 'Report a purchase, so that every device of the company has it',
    access: 'owner',
    body: entitlement,
    reply: replies.entitlement,
    async handle(ctx) {
      await setEntitlement(ctx, ctx.body);
      ctx.announce('company');
      return ctx.body;
    },
  },
  {
    call: 'GET /usage',
    operation: 'getUsage',
    summary: 'What counts against the free plan',
    access: 'member',
    reply: replies.usage,
    handle: usage,
  },
];
