import nodemailer from 'nodemailer';
import { MINUTE } from '#domain/time.js';
import { conflict } from '#server/http/refusals.js';
import { isLoopback } from '#server/settings.js';
import { createBackoff } from './email/backoff.js';
import { failureOf } from './email/failures.js';

export const MOST_CONNECTIONS = 4;

function transportFor(SMTP_URL) {
  const url = new URL(SMTP_URL);
  const options = {
    pool: true,
    maxConnections: MOST_CONNECTIONS,
    // The outbox does the retrying.
    maxRequeues: 0,
    connectionTimeout: 20_000,
    // SMTP allows this long for the answer to a message. Giving up sooner would send it twice.
    socketTimeout: 10 * MINUTE,
    ...(url.password && !isLoopback(url.hostname) && { requireTLS: true }),
  };
  for (const [name, value] of Object.entries(options)) url.searchParams.set(name, value);
  return nodemailer.createTransport(url.href);
}

/** Null where no SMTP server is set. */
export function createMailer({ SMTP_URL, MAIL_FROM }) {
  if (!SMTP_URL) return null;
  const transport = transportFor(SMTP_URL);
  const backoff = createBackoff();

  /** Gives null once the server has taken it, or else a Failure. `id` makes its Message-ID. */
  async function send(company, { id, ...mail }) {
    const [domain] = /@[^\s<>@]+(?=[^@]*$)/.exec(MAIL_FROM ?? company.replyEmail) ?? [];
    try {
      await transport.sendMail({
        from: MAIL_FROM ?? { name: company.name, address: company.replyEmail },
        replyTo: company.replyEmail,
        messageId: id && `<${id}${domain}>`,
        ...mail,
      });
      backoff.succeeded(company.id);
      return null;
    } catch (error) {
      const failure = failureOf(error);
      backoff.failed(company.id, failure);
      return failure;
    }
  }

  return { send, backoff, close: () => transport.close() };
}

export function requireMailer({ deps }) {
  if (!deps.mailer) throw conflict('mail_not_set_up', 'Email is not set up on this server.');
  return deps.mailer;
}

/** What holds up the company's waiting mail, if anything does. */
export const mailTrouble = ({ deps, company }) => deps.mailer?.backoff.troubleOf(company.id);
