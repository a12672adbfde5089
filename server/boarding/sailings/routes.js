import { z } from 'zod';
import { newHeadCount, takenBackLeg, uncountedReturn } from '#domain/boarding/schemas.js';
import { boatAtSea, loggedCount } from '../shapes.js';
import { closeSailing, logCount, takeBackLeg } from './counting.js';
import { listAtSea } from './queries.js';

export const routes = [
  {
    call: 'GET /at-sea',
    operation: 'listBoatsAtSea',
    summary: 'Every open sailing, the one that is due first leading',
    access: 'member',
    snapshot: true,
    reply: z.array(boatAtSea),
    handle: listAtSea,
  },
  {
    call: 'POST /departures/:id/boats/:boatId/head-counts',
    operation: 'createHeadCount',
    summary:
      'Log a cast-off (out) or a return (back). A second count of a leg only corrects its figures',
    access: 'member',
    body: newHeadCount,
    status: 201,
    reply: loggedCount,
    handle: (ctx) =>
      logCount(ctx, { ...ctx.body, departureId: ctx.params.id, boatId: ctx.params.boatId }),
  },
  {
    call: 'POST /sailings/:id/take-back',
    operation: 'takeBackLeg',
    summary: 'Take back a leg that was logged by mistake. A cast-off takes its return with it',
    access: 'member',
    body: takenBackLeg,
    reply: z.object({}),
    handle: (ctx) => takeBackLeg(ctx, ctx.params.id, ctx.body),
  },
  {
    call: 'POST /sailings/:id/close',
    operation: 'closeSailing',
    summary: 'Close an open sailing as “return not counted”',
    access: 'owner',
    body: uncountedReturn.default({}),
    reply: z.object({}),
    handle: (ctx) => closeSailing(ctx, ctx.params.id, ctx.body),
  },
];
