import { setTimeout as sleep } from 'node:timers/promises';
import times from 'lodash/times.js';
import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import { DAILY_MAIL_LIMIT } from '#domain/messages/problems.js';
import { newEmail, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { smtpAnswer, startSmtp } from '#testing/smtp.js';
import { createMailer } from '../mailer.js';

// How the mail server behaves, for one test.
let mood = {};
afterEach(() => void (mood = {}));

const logins = [];
const smtp = await startSmtp({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  onAuth({ username }, _session, done) {
    logins.push(Date.now());
    done(mood.login, { user: username });
  },
  onRcptTo: (_to, { envelope }, done) => done(mood[envelope.mailFrom.address]),
  beforeAnswer: (mail) => mood.beforeAnswer?.(mail),
});
afterAll(() => smtp.stop());
const SMTP_URL = smtp.url.replace('//', '//desk:secret@');
const { url, sql } = await testServer({
  SMTP_URL,
  PUBLIC_URL: 'https://tours.example',
  SIGNUP: 'open',
});
const owner = await signUp(url);

async function bookGuests(company, number) {
  const trip = await company.addTrip({ boats: [300] });
  const book = () => company.book(trip, 1, { guestEmail: newEmail() });
  return (await Promise.all(times(number, book))).map((guest) => ({ ...guest, trip }));
}
const received = (guests) => guests.map(({ guestEmail }) => smtp.mailTo(guestEmail).length);
const eachGetsOne = (guests) => expect.poll(() => received(guests)).toEqual(guests.map(() => 1));
const statusOf = (company) => expect.poll(() => company.call('GET /mail'));

test('a wrong password is tried on one connection, ever more rarely, and the Owner sees why', async () => {
  mood.login = smtpAnswer('535 5.7.8 Bad credentials');
  const guests = await bookGuests(owner, 12);
  await expect.poll(() => logins).toHaveLength(3);
  expect(logins[1] - logins[0]).toBeGreaterThanOrEqual(1000);
  expect(logins[2] - logins[1]).toBeGreaterThanOrEqual(2000);
  const failure = { problem: 'login_refused', answer: '535 5.7.8 Bad credentials' };
  expect(await owner.call('GET /mail')).toMatchObject({ waiting: 12, ...failure });
  expect(await owner.call('POST /mail/test')).toMatchObject({ result: 'failed', ...failure });

  mood = {};
  expect(await owner.call('POST /mail/test')).toMatchObject({ result: 'sent', problem: null });
  expect(smtp.mailTo(owner.member.email)).toMatchObject([{ subject: 'Test email' }]);
  await eachGetsOne(guests);
});

test('a refused sender blames no guest, holds up no other company, and goes once mended', async () => {
  mood['wrong@example.com'] = smtpAnswer('553 5.7.1 Not your address');
  const company = await signUp(url);
  await company.call('PATCH /company', { replyEmail: 'wrong@example.com' });
  const guests = await bookGuests(company, 3);
  const failure = { problem: 'sender_refused', answer: '553 5.7.1 Not your address' };
  await statusOf(company).toMatchObject({ waiting: 3, ...failure });
  expect(await company.call(`GET /message-logs?departureId=${guests[0].trip.id}`)).toMatchObject(
    guests.map(() => ({ retrying: true, ...failure })),
  );
  await eachGetsOne(await bookGuests(owner, 1));

  await company.call('PATCH /company', { replyEmail: 'right@example.com' });
  await eachGetsOne(guests);
  await statusOf(company).toMatchObject({ waiting: 0, problem: null });
});

test('a retry keeps its Message-ID', async () => {
  mood.beforeAnswer = () => {
    mood = {};
    throw smtpAnswer('451 Try later');
  };
  const [{ guestEmail }] = await bookGuests(owner, 1);
  await expect.poll(() => smtp.mailTo(guestEmail)).toHaveLength(2);
  const [first, second] = smtp.mailTo(guestEmail).map(({ messageId }) => messageId);
  expect(first).toMatch(/^<[\w-]+@example\.com>$/);
  expect(second).toBe(first);
});

test('a reset code is retried, and its text is not kept once it has gone', async () => {
  const { member, call } = await signUp(url);
  mood['desk@example.com'] = smtpAnswer('450 Not now');
  await call('POST /auth/reset-code', { email: member.email });
  const stored = () => sql('select result, letter from messages where member_id = $1', [member.id]);
  await expect.poll(stored).toMatchObject([{ result: 'failed' }]);
  mood = {};
  await expect.poll(stored).toEqual([{ result: 'sent', letter: null }]);
  expect(smtp.mailTo(member.email)[0].text).toMatch(/code is \w{8}/);
});

test('one company’s backlog does not hold up another’s ticket', async () => {
  mood.beforeAnswer = () => sleep(200);
  const stranger = await signUp(url);
  const flood = await bookGuests(stranger, 150);
  await eachGetsOne(await bookGuests(owner, 1));
  expect(received(flood)).toContain(0);
  await stranger.call('DELETE /account', { companyName: stranger.company.name });
});

test('a later company’s mail stops at the daily limit, and the first company’s does not', async () => {
  const stranger = await signUp(url);
  for (const { company } of [stranger, owner]) {
    await sql(
      `insert into messages (company_id, kind, attempts, result, sent_at)
       select $1, 'letter', 1, 'sent', now() from generate_series(1, ${DAILY_MAIL_LIMIT - 2})`,
      [company.id],
    );
  }
  const guests = await bookGuests(stranger, 5);
  await statusOf(stranger).toMatchObject({ waiting: 3, problem: 'over_limit' });
  await eachGetsOne(await bookGuests(owner, 5));
  expect(received(guests).sort()).toEqual([0, 0, 0, 1, 1]);

  await sql(`update messages set sent_at = sent_at - interval '24 hours'`);
  await eachGetsOne(guests);
});

/** This reaches the test's own mail server, by an address that is not loopback's. */
function sendBeyondLoopback(server, query = '') {
  const mailer = createMailer({
    SMTP_URL: server.url.replace('127.0.0.1', 'desk:secret@0.0.0.0') + query,
  });
  onTestFinished(mailer.close);
  return mailer.send(owner.company, { to: newEmail(), text: 'Hello' });
}

test('beyond loopback, a server with no STARTTLS is not given the password', async () => {
  const before = logins.length;
  expect(await sendBeyondLoopback(smtp)).toMatchObject({ problem: 'no_tls' });
  expect(logins).toHaveLength(before);
});

test('after STARTTLS the password and the mail go encrypted, unless the certificate is bad', async () => {
  const sessions = [];
  const secured = await startSmtp({
    disabledCommands: [],
    onAuth({ username, password }, { secure }, done) {
      sessions.push({ username, password, secure });
      done(null, { user: username });
    },
  });
  onTestFinished(secured.stop);

  // The certificate that comes with smtp-server is self-signed, so the second address waives the check.
  expect(await sendBeyondLoopback(secured)).toMatchObject({
    answer: expect.stringContaining('certificate'),
  });
  expect(await sendBeyondLoopback(secured, '?tls.rejectUnauthorized=false')).toBeNull();
  expect(sessions).toEqual([{ username: 'desk', password: 'secret', secure: true }]);
  expect(secured.taken()).toBe(1);
});
