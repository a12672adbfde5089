import { ticketOfBooking } from '../tickets/queries.js';
import { stillHolds, writeLetter } from './letters.js';
import { claimDue, dropMessage, recordFailed, recordSent } from './outbox.js';

const AT_ONCE = 4;

// A wrong password or sender is the operator's to mend, after which the mail should still go.
const isFinal = (error) => error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

async function deliver({ db, mailer, settings, live, log }, { id, kind, companyId, bookingId }) {
  // Written as it is sent, so that mail that waited says what is true now.
  const ticket = await ticketOfBooking(db, companyId, bookingId);
  if (!stillHolds(kind, ticket)) return dropMessage(db, id);

  const letter = await writeLetter(kind, ticket, settings);
  await mailer.send(ticket, letter).then(
    () => recordSent(db, id),
    (err) => {
      log.warn({ err, messageId: id }, 'An email was not sent');
      return recordFailed(db, id, isFinal(err) ? 'rejected' : 'unreachable');
    },
  );
  live.publish(companyId, [{ topic: 'message', payload: { departureId: ticket.departureId } }]);
}

export const jobs = [
  {
    name: 'Send queued mail',
    every: 500,
    when: (settings) => Boolean(settings.SMTP_URL),
    async run(parts) {
      const messages = await claimDue(parts.db, AT_ONCE);
      await Promise.all(messages.map((message) => deliver(parts, message)));
      return messages.length === AT_ONCE;
    },
  },
];
