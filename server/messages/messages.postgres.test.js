import { PNG } from 'pngjs';
import { afterAll, expect, test } from 'vitest';
import { boatPath, newEmail, PASSWORD, refused, signUp } from '#testing/company.js';
import { readQrCode } from '#testing/qr-codes.js';
import { testServer } from '#testing/server.js';
import { startSmtp } from '#testing/smtp.js';
import { makeChange } from '#testing/trip-changes.js';
import { createLog } from '#server/log.js';
import { jobs } from './email/jobs.js';

const smtp = await startSmtp();
afterAll(() => smtp.stop());
const logged = [];
const log = createLog({ LOG_LEVEL: 'debug' }, { write: (line) => logged.push(line) });
const { url, sql, deps } = await testServer(
  { SMTP_URL: smtp.url, PUBLIC_URL: 'https://tours.example/', SIGNUP: 'open' },
  { log },
);
const owner = await signUp(url);

// The worker is run by hand too, so that no test waits out its pause.
const stillQueued = () =>
  jobs[0].run(deps).then(() => sql('select id from messages where due_at is not null'));
const drained = () => expect.poll(stillQueued).toEqual([]);
const subjects = ({ guestEmail }) =>
  smtp.mailTo(guestEmail).map(({ subject }) => subject.split(':')[0]);
const logOf = (trip) => owner.call(`GET /message-logs?departureId=${trip.id}`);
const guestOn = (trip, fields) => owner.book(trip, 2, { guestEmail: newEmail(), ...fields });
const postpone = ({ id, date }, time, person = owner) =>
  person.call(`POST /departures/${id}/postpone`, { date, time, reason: 'weather' });

test('a ticket has the trip’s facts and an inline QR that decodes on black', async () => {
  const trip = await owner.addTrip();
  const { guestEmail, ticketCode } = await guestOn(trip);
  await drained();
  const [mail] = smtp.mailTo(guestEmail);
  expect(mail.replyTo.text).toBe('desk@example.com');
  for (const fact of [
    ticketCode,
    '09:00',
    'Boat A',
    'Main jetty',
    `https://tours.example/t/${ticketCode}`,
  ]) {
    expect(mail.text).toContain(fact);
    expect(mail.html).toContain(fact);
  }
  expect(mail.html).toContain(`cid:${mail.attachments[0].cid}`);
  expect(await logOf(trip)).toMatchObject([{ kind: 'ticket', result: 'sent' }]);

  const qr = PNG.sync.read(mail.attachments[0].content);
  const dark = new PNG({ width: 600, height: 600 });
  dark.data.fill(Buffer.from([0, 0, 0, 255]));
  PNG.bitblt(qr, dark, 0, 0, qr.width, qr.height, 150, 150);
  expect(await readQrCode(PNG.sync.write(dark))).toBe(ticketCode);
});

test('HTML, quotes and line breaks stay text in emails and pages', async () => {
  const name = '<img src=x> "Bo"\r\nBcc: thief@example.com';
  const company = await signUp(url, { name });
  const trip = await company.addTrip({
    activityId: (await company.addActivity({ name, meetingPoint: name })).id,
    boats: [await company.addBoat({ name })],
  });
  const booking = await company.book(trip, 1, { guestName: name, guestEmail: newEmail() });
  const { publicSlug } = await company.call('PUT /public-link', { enabled: true });
  const pages = [
    await company.call(`GET /t/${booking.ticketCode}`),
    await company.call(`GET /public/${publicSlug}`, undefined, { Accept: 'text/html' }),
  ];
  await company.call(`POST /departures/${trip.id}/postpone`, {
    date: company.day(1),
    time: '10:00',
    reason: 'other',
  });
  await company.call(`POST /departures/${trip.id}/reminders`);
  await drained();
  await company.call(`POST /departures/${trip.id}/cancel`);
  await drained();

  const mails = smtp.mailTo(booking.guestEmail);
  expect(mails).toHaveLength(4);
  for (const mail of mails)
    expect([mail.bcc, mail.to.value.length, mail.from.value.length]).toEqual([undefined, 1, 1]);
  for (const html of [...pages, ...mails.map((mail) => mail.html)]) {
    expect(html).toContain('&lt;img src&#x3D;x&gt; &quot;Bo&quot;');
    expect(html).not.toContain('<img src=x>');
  }
});

test('the ticket page follows the trip, and has no contact details or notes', async () => {
  const trip = await owner.addTrip();
  const { ticketCode, guestEmail } = await guestOn(trip, {
    guestPhone: '555 0199',
    notes: 'Diabetic',
  });
  const page = () => owner.call(`GET /t/${ticketCode}`);
  await owner.call(`POST /departures/${trip.id}/postpone`, {
    date: owner.day(1),
    time: '16:45',
    reason: 'weather',
  });
  expect(await page()).toMatch(/Postponed from[^]*16:45/);
  expect(await page()).not.toMatch(new RegExp(`555 0199|Diabetic|${guestEmail}`));
  await owner.call(`POST /departures/${trip.id}/cancel`);
  expect(await page()).toContain('This trip is cancelled.');
});

test('reminders go once in 12 hours, even for two taps at once, and list whom to call', async () => {
  const trip = await owner.addTrip();
  const [guest, cancelled] = [await guestOn(trip), await guestOn(trip)];
  await owner.book(trip, 1, { guestName: 'No Mail', guestPhone: '555' });
  await owner.call(`PATCH /bookings/${cancelled.id}`, { status: 'cancelled' });
  await drained();
  const remind = () => owner.call(`POST /departures/${trip.id}/reminders`);

  expect(await owner.call(`GET /departures/${trip.id}/reminders`)).toMatchObject({
    recipients: 1,
    skipped: 0,
    toCall: [{ guestName: 'No Mail', guestPhone: '555' }],
  });
  await Promise.all([remind(), remind()]);
  await drained();
  expect(await remind()).toMatchObject({ recipients: 0, skipped: 1 });
  expect(subjects(guest)).toEqual(['Your ticket', 'Reminder']);
  await sql(
    `update bookings set last_reminder_at = last_reminder_at - interval '12 hours' where id = $1`,
    [guest.id],
  );
  expect((await remind()).recipients).toBe(1);
});

test('postponing and cancelling twice tell a guest once, and postponing resets the reminder', async () => {
  const trip = await owner.addTrip();
  const guest = await guestOn(trip);
  const postponement = { date: owner.day(1), time: '10:00', reason: 'weather' };
  for (const action of ['reminders', 'postpone', 'reminders', 'cancel']) {
    await drained();
    await owner.call(`POST /departures/${trip.id}/${action}`, postponement);
    await owner.call(`POST /departures/${trip.id}/${action}`, postponement);
  }
  await drained();
  expect(subjects(guest)).toEqual([
    'Your ticket',
    'Reminder',
    'Postponed',
    'Reminder',
    'Cancelled',
  ]);
  expect(smtp.mailTo(guest.guestEmail)[2].text).toMatch(
    /09:00 is postponed because of the weather[^]*10:00/,
  );
});

test('with SMTP down mail waits and then goes out, less a reminder for a cancelled booking', async () => {
  await smtp.stop();
  const trip = await owner.addTrip();
  const [staying, leaving] = [await guestOn(trip), await guestOn(trip)];
  await owner.call(`POST /departures/${trip.id}/reminders`);
  await expect
    .poll(() => logOf(trip))
    .toMatchObject(Array(4).fill({ result: 'failed', retrying: true }));
  expect(await owner.call(`POST /departures/${trip.id}/reminders`)).toMatchObject({
    recipients: 2,
    skipped: 0,
    toCall: [{}, {}],
  });
  await owner.call(`PATCH /bookings/${leaving.id}`, { status: 'cancelled' });
  await smtp.start();
  await drained();
  expect([subjects(staying).sort(), subjects(leaving)]).toEqual([
    ['Reminder', 'Your ticket'],
    ['Cancelled'],
  ]);
});

test('a rejected reminder does not start the 12 hours, can be retried, and is logged with no address', async () => {
  const trip = await owner.addTrip();
  const { id } = await guestOn(trip, { guestEmail: 'typo@nowhere.example' });
  await owner.call(`POST /departures/${trip.id}/reminders`);
  await drained();
  expect(await owner.call(`GET /departures/${trip.id}/reminders`)).toMatchObject({
    recipients: 1,
    toCall: [{ id }],
  });
  expect(logged.join()).toContain('An email was not sent');
  expect(logged.join()).not.toContain('typo');

  const mended = await owner.call(`PATCH /bookings/${id}`, { guestEmail: newEmail() });
  const failed = (await logOf(trip)).find(({ kind }) => kind === 'reminder');
  expect(failed).toMatchObject({ result: 'failed', problem: 'rejected', retrying: false });
  await owner.call(`POST /message-logs/${failed.id}/retry`);
  await drained();
  expect(subjects(mended).sort()).toEqual(['Reminder', 'Your ticket']);
});

test('a corrected address ends the 12 hours, and a boat that has left gets no reminders', async () => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  const [waiting, gone] = [await guestOn(trip), await guestOn(trip, { boat: 1 })];
  await owner.call(`POST ${boatPath(trip, 1)}/head-counts`, { leg: 'out', guests: 2, crew: 1 });
  const remind = () => owner.call(`POST /departures/${trip.id}/reminders`);
  expect(await remind()).toEqual({ recipients: 1, skipped: 0, toCall: [] });
  await drained();
  const corrected = await owner.call(`PATCH /bookings/${waiting.id}`, { guestEmail: newEmail() });
  expect((await remind()).recipients).toBe(1);
  await drained();
  expect(subjects(corrected).sort()).toEqual(['Reminder', 'Your ticket']);
  expect(subjects(gone)).toEqual(['Your ticket']);
});

test('a trip that leaves earlier is never called postponed, and times follow the company’s clock', async () => {
  const company = await signUp(url);
  await company.call('PATCH /company', { clockHours: 12 });
  const trip = await company.addTrip({ time: '17:00' });
  const { guestEmail, ticketCode } = await company.book(trip, 2, { guestEmail: newEmail() });
  await drained();
  await postpone(trip, '16:30', company);
  await drained();

  const { subject, text } = smtp.mailTo(guestEmail)[1];
  const page = await company.call(`GET /t/${ticketCode}`);
  expect(subject).toMatch(/^Leaves earlier: .*4:30 pm/);
  expect(text).toMatch(/5:00 pm leaves earlier[^]*at 4:30 pm/);
  expect(page).toMatch(/Leaves earlier than .*5:00 pm[^]*at 4:30 pm/);
  expect(text + page).not.toMatch(/postpone/i);
});

test('two postponements while mail is down make one email, from the time that the guest knew', async () => {
  const trip = await owner.addTrip();
  const guest = await guestOn(trip);
  await drained();
  await smtp.stop();
  await postpone(trip, '11:00');
  await expect.poll(() => logOf(trip)).toMatchObject([{ retrying: true }, { result: 'sent' }]);
  await postpone(trip, '15:00');
  await smtp.start();
  await drained();
  expect(subjects(guest)).toEqual(['Your ticket', 'Postponed']);
  expect(smtp.mailTo(guest.guestEmail)[1].text).toMatch(/09:00 is postponed[^]*15:00/);
  expect(smtp.mailTo(guest.guestEmail)[1].text).not.toContain('11:00');
});

test('a moved guest’s messages stay in the log of the trip that they were about', async () => {
  const [first, second] = [await owner.addTrip(), await owner.addTrip()];
  const { id } = await guestOn(first);
  await postpone(first, '11:00');
  await drained();
  await owner.call(`PATCH /bookings/${id}`, { departureId: second.id });
  await drained();
  expect((await logOf(first)).map(({ kind }) => kind)).toContain('postpone');
  expect(await logOf(second)).toMatchObject([{ kind: 'ticket' }]);
});

test('a new meeting point and a rebooking each make one email that says what changed, and why', async () => {
  const company = await signUp(url);
  const trip = await company.addTrip();
  const date = company.day(1);
  await company.addTrip({ date, time: '10:30', boats: [3] });
  const moved = await company.book(trip, 3, { guestEmail: newEmail() });
  const left = await company.book(trip, 4, { guestEmail: newEmail() });
  await drained();
  await makeChange(company, [trip], { action: 'edit', meetingPoint: 'North quay' });
  await drained();
  await makeChange(company, [trip], {
    action: 'rebook',
    from: date,
    to: date,
    reason: 'weather',
  });
  await drained();

  expect(subjects(moved)).toEqual(['Your ticket', 'New meeting point', 'Rebooked']);
  expect(subjects(left)).toEqual(['Your ticket', 'New meeting point', 'Cancelled']);
  const [, place, rebooking] = smtp.mailTo(moved.guestEmail);
  expect(place.text).toContain('The meeting point is now North quay.');
  expect(rebooking.text).toMatch(/09:00 cannot sail because of the weather.*10:30.*Main jetty/);
  expect(rebooking.text).toContain(moved.ticketCode);
  expect(await company.call(`GET /message-logs?departureId=${trip.id}`)).toHaveLength(6);
});

test('a split party gets one email with every ticket, and hears each thing once', async () => {
  const trip = await owner.addTrip({ boats: [4, 4] });
  const parts = await owner.call('POST /split-bookings', {
    departureId: trip.id,
    guestName: 'Bo Lind',
    guestEmail: newEmail(),
    parts: trip.boats.map(({ boatId }) => ({ boatId, partySize: 3 })),
  });
  await drained();
  await owner.call(`POST /departures/${trip.id}/reminders`);
  await drained();
  await postpone(trip, '11:00');
  await drained();
  const page = await owner.call(`GET /t/${parts[1].ticketCode}`);
  await owner.call(`POST /departures/${trip.id}/cancel`);
  await drained();

  expect(subjects(parts[0])).toEqual(['Your ticket', 'Reminder', 'Postponed', 'Cancelled']);
  const [ticket] = smtp.mailTo(parts[0].guestEmail);
  expect(ticket.attachments).toHaveLength(2);
  for (const { ticketCode } of parts) {
    expect(ticket.text).toContain(ticketCode);
    expect(page).toContain(ticketCode);
  }
});

test('an emailed code resets a password once, and ends the old sign-ins', async () => {
  const old = await signUp(url);
  const { email } = old.member;
  expect(await old.request('POST /auth/reset-code', { email })).toEqual(
    await old.request('POST /auth/reset-code', { email: newEmail() }),
  );
  await expect.poll(() => smtp.mailTo(email)).toHaveLength(1);
  const reset = {
    email,
    code: /code is (\w+)/.exec(smtp.mailTo(email)[0].text)[1],
    password: 'a new password',
  };
  expect((await old.enter('reset', reset)).member.email).toBe(email);
  expect(await old.request('POST /auth/reset', reset)).toMatchObject(refused(400, 'invalid'));
  expect((await old.request('GET /boats')).status).toBe(401);
  expect((await old.request('POST /auth/login', { email, password: PASSWORD })).status).toBe(401);
});
