// What each kind of email says, and when it is no longer true.
import { formatInstant } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import { template } from '#server/http/pages/render.js';
import { ticketFacts, ticketQr } from '#server/bookings/tickets/ticket.js';

const html = template(new URL('./letter.hbs', import.meta.url));

const isAhead = (ticket) => !ticket.cancelled && Date.parse(ticket.closesAt) > Date.now();
const SHOW_CODE = 'Show this code when you board.';

const KINDS = {
  ticket: {
    heading: 'Your ticket',
    holds: (ticket) => !ticket.cancelled,
    opening: () => `You are booked. ${SHOW_CODE}`,
  },
  reminder: {
    heading: 'Reminder',
    holds: isAhead,
    opening: () => `Your trip is coming up. ${SHOW_CODE}`,
  },
  postpone: {
    heading: 'Postponed',
    holds: (ticket) => isAhead(ticket) && Boolean(ticket.postponedFrom),
    opening: ({ postponedFrom, postponeReason, timeZone }) =>
      `Your trip of ${formatInstant(postponedFrom, { timeZone })} is postponed` +
      `${postponeReason === 'weather' ? ' because of the weather' : ''}. ` +
      'The new time is below, and your ticket stays valid.',
  },
  cancel: {
    heading: 'Cancelled',
    holds: (ticket) => ticket.cancelled,
    opening: ({ tripCancelled }) =>
      tripCancelled ? 'We are sorry: this trip is cancelled.' : 'Your booking is cancelled.',
  },
};

export const stillHolds = (kind, ticket) =>
  Boolean(ticket?.guestEmail) && KINDS[kind].holds(ticket);

export async function writeLetter(kind, ticket, { PUBLIC_URL }) {
  const { heading, opening } = KINDS[kind];
  const valid = !ticket.cancelled;
  const letter = {
    heading,
    companyName: ticket.companyName,
    greeting: `Hello ${ticket.guestName},`,
    opening: opening(ticket),
    facts: ticketFacts(ticket),
    link: valid && PUBLIC_URL && `${PUBLIC_URL}/t/${ticket.ticketCode}`,
    closing: `Questions? Reply to this email to reach ${ticket.companyName}.`,
    valid,
  };
  const facts = letter.facts.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return {
    to: { name: ticket.guestName.replace(/\s+/g, ' '), address: ticket.guestEmail },
    subject: `${heading}: ${tripName(ticket)}`,
    text: [letter.greeting, letter.opening, facts, letter.link, letter.closing]
      .filter(Boolean)
      .join('\n\n'),
    html: html(letter),
    // An attachment, because mail clients drop data: images.
    attachments: valid
      ? [{ filename: 'ticket.png', cid: 'ticket-qr', content: await ticketQr(ticket) }]
      : [],
  };
}
