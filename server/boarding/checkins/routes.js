import { z } from 'zod';
import { newCheckin } from '#domain/boarding/schemas.js';
import { code } from '#domain/fields.js';
import { findByTicket } from '#server/bookings/view.js';
import { getDeparture } from '#server/departures/view.js';
import { found } from '#server/http/refusals.js';
import { scanResult, ticket } from '../replies.js';
import { recordScan, undoCheckin } from './recording.js';

export const routes = [
  {
    call: 'POST /checkins',
    operation: 'createCheckin',
    summary: 'Judge a scan and record it. The earliest check-in gives checkedInAt',
    access: 'member',
    body: newCheckin,
    reply: scanResult,
    handle: (ctx) => recordScan(ctx, ctx.body),
  },
  {
    call: 'DELETE /checkins/:id',
    operation: 'undoCheckin',
    summary: 'Undo a check-in for good',
    access: 'member',
    reply: z.object({}),
    async handle(ctx) {
      found(await undoCheckin(ctx, ctx.params.id));
    },
  },
  {
    call: 'GET /tickets/:code',
    operation: 'getTicket',
    summary: 'The booking and departure of a ticket, recording nothing',
    access: 'member',
    params: z.object({ code }),
    reply: ticket,
    async handle(ctx) {
      const booking = found(await findByTicket(ctx, ctx.params.code));
      return { booking, departure: await getDeparture(ctx, booking.departureId) };
    },
  },
];
