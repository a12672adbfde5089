import nodemailer from 'nodemailer';
import { conflict } from '#server/http/refusals.js';

/** Null where no SMTP server is set. */
export function createMailer({ SMTP_URL, MAIL_FROM }) {
  if (!SMTP_URL) return null;
  const url = new URL(SMTP_URL);
  // Far shorter than the outbox's lease, so that a stalled send ends before another server retries.
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    url.searchParams.set(name, 20_000);
  const transport = nodemailer.createTransport(url.href);

  return {
    send: ({ companyName, replyEmail }, mail) =>
      transport.sendMail({
        from: MAIL_FROM ?? { name: companyName, address: replyEmail },
        replyTo: replyEmail,
        ...mail,
      }),
  };
}

export function requireMailer({ deps }) {
  if (!deps.mailer) throw conflict('mail_not_set_up', 'Email is not set up on this server.');
  return deps.mailer;
}
