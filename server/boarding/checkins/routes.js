import { z } from 'zod';
import { newCheckin } from '#domain/boarding/schemas.js';
import { code } from '#domain/fields.js';
import { findByTicket } from '#server/bookings/view.js';
import { getDeparture } from '#server/departures/view.js';
import { found } from '#server/http/refusals.js';
import { undoCheckin } from './queries.js';
import { recordScan } from './recording.js';

export const routes = [
  {
    call: 'POST /checkins',
    summary: 'Judge a scan and record it. The earliest check-in gives checkedInAt',
    access: 'member',
    body: newCheckin,
    handle: (ctx) => recordScan(ctx, ctx.body),
  },
  {
    call: 'DELETE /checkins/:id',
    summary: 'Undo a check-in for good',
    access: 'member',
    async handle(ctx) {
      const { bookingId, departureId } = found(await undoCheckin(ctx, ctx.params.id));
      ctx.announce('booking', { id: bookingId, departureId });
    },
  },
  {
    call: 'GET /tickets/:code',
    summary: 'The booking and departure of a ticket, recording nothing',
    access: 'member',
    params: z.object({ code }),
    async handle(ctx) {
      const booking = found(await findByTicket(ctx, ctx.params.code));
      return { booking, departure: await getDeparture(ctx, booking.departureId) };
    },
  },
];
