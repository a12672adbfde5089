import { z } from 'zod';
import { typedTicketCode } from '#domain/bookings/search.js';
import { leavesEarlier } from '#domain/departures/moved.js';
import { formatInstant } from '#domain/time.js';
import { sendPage, template } from '#server/http/pages/render.js';
import { conflict, found } from '#server/http/refusals.js';
import { requireMailer } from '#server/messages/mailer.js';
import { mailBookings } from '#server/messages/telling.js';
import { ticketByCode, ticketOfBooking } from './queries.js';
import { partFacts, ticketQr, tripFacts } from './ticket.js';

const page = template(new URL('./page.hbs', import.meta.url));

function noticeFor(ticket, now) {
  if (ticket.cancelled) return `This ${ticket.tripCancelled ? 'trip' : 'booking'} is cancelled.`;
  if (ticket.hadTrip || ticket.closesAt <= now) return 'This trip is over.';
  if (!ticket.postponedFrom) return null;
  const moved = leavesEarlier(ticket) ? 'Leaves earlier than' : 'Postponed from';
  return `${moved} ${formatInstant(ticket.postponedFrom, ticket.company)}. This ticket stays valid.`;
}

/** One link shows a split party all its tickets. A cancelled ticket opens no others. */
function partsShown(ticket, code) {
  const parts = ticket.parts.filter((part) =>
    ticket.cancelled ? part.ticketCode === code : !part.cancelled,
  );
  return Promise.all(
    parts.map(async (part) => ({
      qr: !part.cancelled && (await ticketQr(part)).toString('base64'),
      facts: [...tripFacts(ticket, ticket.company), ...partFacts(part)],
    })),
  );
}

export const routes = [
  {
    call: 'GET /t/:code',
    operation: 'getTicketPage',
    summary: 'A guest’s ticket as a page, with the trip’s current time and state',
    access: 'anyone',
    params: z.object({ code: z.string() }),
    produces: 'text/html',
    async handle({ db, params, res, now }) {
      const code = typedTicketCode(params.code);
      const ticket = await ticketByCode(db, code);
      if (!ticket) return sendPage(res.status(404), { title: 'Ticket not found' });
      sendPage(res, {
        caption: ticket.company.name,
        title: `Ticket for ${ticket.guestName}`,
        content: page({ notice: noticeFor(ticket, now), parts: await partsShown(ticket, code) }),
      });
    },
  },
  {
    call: 'POST /bookings/:id/resend-ticket',
    operation: 'resendTicket',
    summary: 'Email a ticket again',
    access: 'member',
    reply: z.object({}),
    async handle(ctx) {
      const ticket = found(await ticketOfBooking(ctx.db, ctx.company.id, ctx.params.id));
      if (!ticket.guestEmail) throw conflict('no_email', 'This booking has no email address.');
      if (ticket.cancelled) throw conflict('ticket_cancelled', 'This ticket is cancelled.');
      requireMailer(ctx);
      await mailBookings(ctx, [ctx.params.id], 'ticket');
    },
  },
];
