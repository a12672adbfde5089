import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { freePort } from './scratch.js';

/** A real SMTP server that keeps what it takes. It knows no mailbox at nowhere.example. */
export async function startSmtp() {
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
          simpleParser(stream, { skipImageLinks: true }).then((mail) => {
            received.push(mail);
            done();
          }, done),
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
    mailTo: (address) =>
      received.filter((mail) => mail.to.value.some((to) => to.address === address)),
  };
}
