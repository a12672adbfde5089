import { z } from 'zod';
import { voucher } from '#domain/boarding/schemas.js';
import { withoutVoucher, withVoucher } from '#domain/boarding/tickets.js';
import { booking } from '#server/bookings/replies.js';
import { getBooking } from '#server/bookings/view.js';
import { ticket } from '../replies.js';
import { findTickets, insertVoucher, keepVouchers } from './queries.js';

const relink = (vouchersFor) => async (ctx) => {
  const before = await getBooking(ctx, ctx.params.id);
  const { id, departureId } = before;
  const vouchers = vouchersFor(before, ctx.body.code);
  if (vouchers.length > before.vouchers.length) await insertVoucher(ctx, id, ctx.body.code);
  else await keepVouchers(ctx, id, vouchers);
  ctx.announce('booking', { id, departureId });
  return { ...before, vouchers };
};

export const routes = [
  {
    call: 'GET /tickets',
    operation: 'findTickets',
    summary: 'The bookings that a ticket code, reference or voucher stands for, recording nothing',
    access: 'member',
    query: voucher,
    reply: z.array(ticket),
    handle: (ctx) => findTickets(ctx, ctx.query.code),
  },
  {
    call: 'POST /bookings/:id/link-voucher',
    operation: 'linkVoucher',
    summary: 'Let a reseller’s code scan as this booking’s ticket',
    access: 'member',
    body: voucher,
    reply: booking,
    handle: relink(withVoucher),
  },
  {
    call: 'POST /bookings/:id/unlink-voucher',
    operation: 'unlinkVoucher',
    summary: 'Remove a linked code',
    access: 'member',
    body: voucher,
    reply: booking,
    handle: relink(withoutVoucher),
  },
];
