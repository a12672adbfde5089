// An email is written as it is sent, so that one that waited says what is true now.
import { ticketLink, wordNews } from '#domain/messages/wording.js';
import { tripName } from '#domain/words.js';
import { ticketOfBooking } from '#server/bookings/tickets/queries.js';
import { partFacts, ticketQr, tripFacts } from '#server/bookings/tickets/ticket.js';
import { template } from '#server/http/pages/render.js';

const html = template(new URL('./letter.hbs', import.meta.url));

const isFuture = (instant) => Date.parse(instant) > Date.now();
const asLines = (facts) => facts.map(({ label, value }) => `${label}: ${value}`).join('\n');

/** The bookings of the party that a message is still true of. */
function partsConcerned({ kind, was, departureId }, ticket) {
  if (kind === 'cancel') return ticket.parts.filter((part) => part.cancelled);
  const isTooLate = (was || kind !== 'ticket') && !isFuture(ticket.closesAt);
  if (isTooLate || departureId !== ticket.departureId) return [];
  return ticket.parts.filter((part) => !part.cancelled);
}

async function writeToGuest({ db, company, settings }, message) {
  const ticket = await ticketOfBooking(db, company.id, message.bookingId);
  const parts = ticket ? partsConcerned(message, ticket) : [];
  if (parts.length === 0) return null;

  const valid = message.kind !== 'cancel';
  const letter = {
    ...wordNews(message, ticket, company),
    companyName: company.name,
    greeting: `Hello ${ticket.guestName},`,
    facts: tripFacts(ticket, company),
    parts: parts.map((part, index) => ({
      cid: valid && `ticket-qr-${index + 1}`,
      facts: partFacts(part),
    })),
    link: valid && settings.PUBLIC_URL && ticketLink(settings.PUBLIC_URL, parts[0].ticketCode),
    closing: `Questions? Reply to this email to reach ${company.name}.`,
  };
  // Attachments, because mail clients drop data: images.
  const attach = async (part, index) => {
    const { cid } = letter.parts[index];
    return { cid, filename: `${cid}.png`, content: await ticketQr(part) };
  };
  const facts = [letter, ...letter.parts].map((each) => asLines(each.facts));
  const address = ticket.guestEmail;
  return {
    to: address && { name: ticket.guestName.replace(/\s+/g, ' '), address },
    subject: `${letter.heading}: ${tripName(ticket, company)}`,
    text: [letter.greeting, letter.opening, ...facts, letter.link, letter.closing]
      .filter(Boolean)
      .join('\n\n'),
    html: html(letter),
    attachments: valid ? await Promise.all(parts.map(attach)) : [],
  };
}

/** The email for a queued message, or null if it is no longer true. Its `to` may have been removed. */
export function writeLetter(ctx, message) {
  if (message.kind !== 'letter') return writeToGuest(ctx, message);
  const { expiresAt, ...letter } = message.letter;
  return isFuture(expiresAt) ? letter : null;
}
