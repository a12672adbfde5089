import { ticketOfBooking } from '#server/bookings/tickets/queries.js';
import { stillHolds, writeLetter } from './letters.js';
import { claimDue, dropMessage, recordFailed, recordSent } from './outbox.js';

const AT_ONCE = 4;

// A wrong password or sender is the operator's to mend, after which the mail should still go.
const isFinal = (error) => error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

/** Gives the problem, if there was one. */
async function deliver({ db, mailer, settings, live, log }, { id, kind, companyId, bookingId }) {
  // Written as it is sent, so that mail that waited says what is true now.
  const ticket = await ticketOfBooking(db, companyId, bookingId);
  if (!stillHolds(kind, ticket)) return void (await dropMessage(db, id));

  const letter = await writeLetter(kind, ticket, settings);
  const problem = await mailer.send(ticket, letter).then(
    () => null,
    (err) => {
      log.warn({ err, messageId: id }, 'An email was not sent');
      return isFinal(err) ? 'rejected' : 'unreachable';
    },
  );
  await (problem ? recordFailed(db, id, problem) : recordSent(db, id));
  live.publish(companyId, [{ topic: 'message', payload: { departureId: ticket.departureId } }]);
  return problem;
}

export const jobs = [
  {
    name: 'Send queued mail',
    every: 500,
    when: (settings) => Boolean(settings.SMTP_URL),
    async run(deps) {
      const messages = await claimDue(deps.db, AT_ONCE);
      const problems = await Promise.all(messages.map((message) => deliver(deps, message)));
      // Drawing tickets for a server that is down would only take time from bookings.
      return messages.length === AT_ONCE && problems.some((problem) => problem !== 'unreachable');
    },
  },
];
