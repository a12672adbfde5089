import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from './scratch.js';

/** What a handler gives smtp-server to answer with, such as "553 5.7.1 Not your address". */
export const smtpAnswer = (line) =>
  Object.assign(new Error(line.slice(4)), { responseCode: Number(line.slice(0, 3)) });

/**
 * A real SMTP server that keeps what it is given. It knows no mailbox at nowhere.example.
 * `beforeAnswer(mail)` may delay its answer to a message, or throw one. The rest are smtp-server's.
 */
export async function startSmtp({ beforeAnswer = () => {}, ...options } = {}) {
  const port = await freePort();
  const received = [];
  let server;

  const start = () =>
    new Promise((resolve) => {
      server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo: ({ address }, _session, done) =>
          done(address.endsWith('@nowhere.example') ? new Error(`No mailbox ${address}`) : null),
        onData: (stream, _session, done) =>
          simpleParser(stream, { skipImageLinks: true })
            .then((mail) => {
              received.push(mail);
              return beforeAnswer(mail);
            })
            .then(() => done(), done),
        ...options,
      });
      // A sender that is killed leaves in the middle of a message.
      server.on('error', () => {});
      server.listen(port, '127.0.0.1', resolve);
    });

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
    taken: () => received.length,
    mailTo: (address) =>
      received.filter((mail) => mail.to.value.some((to) => to.address === address)),
  };
}
