import { z } from 'zod';
import { typedTicketCode } from '#domain/bookings/search.js';
import { formatInstant } from '#domain/time.js';
import { conflict, found } from '#server/http/refusals.js';
import { requireMailer } from '#server/messages/mailer.js';
import { mailBookings } from '#server/messages/queries.js';
import { sendPage, template } from '#server/http/pages/render.js';
import { ticketByCode, ticketOfBooking } from './queries.js';
import { ticketFacts, ticketQr } from './ticket.js';

const page = template(new URL('./page.hbs', import.meta.url));

function noticeFor(ticket, now) {
  if (ticket.cancelled) return `This ${ticket.tripCancelled ? 'trip' : 'booking'} is cancelled.`;
  if (ticket.closesAt <= now) return 'This trip is over.';
  return (
    ticket.postponedFrom &&
    `Postponed from ${formatInstant(ticket.postponedFrom, ticket)}. This ticket stays valid.`
  );
}

export const routes = [
  {
    call: 'GET /t/:code',
    summary: 'A guest’s ticket as a page, with the trip’s current time and state',
    access: 'anyone',
    params: z.object({ code: z.string() }),
    async handle({ db, params, res, now }) {
      const ticket = await ticketByCode(db, typedTicketCode(params.code));
      if (!ticket) return sendPage(res.status(404), { title: 'Ticket not found' });
      const qr = !ticket.cancelled && (await ticketQr(ticket)).toString('base64');
      sendPage(res, {
        caption: ticket.companyName,
        title: `Ticket for ${ticket.guestName}`,
        content: page({ qr, notice: noticeFor(ticket, now), facts: ticketFacts(ticket) }),
      });
    },
  },
  {
    call: 'POST /bookings/:id/resend-ticket',
    summary: 'Email a ticket again',
    access: 'member',
    async handle(ctx) {
      const ticket = found(await ticketOfBooking(ctx.db, ctx.company.id, ctx.params.id));
      if (!ticket.guestEmail) throw conflict('no_email', 'This booking has no email address.');
      if (ticket.cancelled) throw conflict('ticket_cancelled', 'This ticket is cancelled.');
      requireMailer(ctx);
      await mailBookings(ctx, [ctx.params.id], 'ticket');
    },
  },
];
