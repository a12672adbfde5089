import { withoutVoucher, withVoucher } from '#domain/boarding/tickets.js';

/** Takes `{ bookingId, departureId, guestName, code }`. */
const voucherChange = (action, words, vouchersFor) => ({
  request: ({ bookingId, code }) => ({
    call: `POST /bookings/${bookingId}/${action}`,
    body: { code },
  }),
  invalidates: ({ departureId }) => [{ topic: 'booking', departureId }],
  subjects: ({ bookingId }) => [bookingId],
  described: ({ guestName }) => `${words} ${guestName}`,
  applied: {
    manifest({ bookings }, { bookingId, code }) {
      const booking = bookings.get(bookingId);
      if (booking) bookings.set(bookingId, { ...booking, vouchers: vouchersFor(booking, code) });
    },
  },
});

export const linkVoucher = voucherChange('link-voucher', 'Link a voucher to', withVoucher);
export const unlinkVoucher = voucherChange('unlink-voucher', 'Unlink a voucher of', withoutVoucher);
