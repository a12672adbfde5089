import sortBy from 'lodash/sortBy.js';
import { afterAll, expect, test } from 'vitest';
import { newEmail, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { startSmtp } from '#testing/smtp.js';

const smtp = await startSmtp();
afterAll(() => smtp.stop());
const { url } = await testServer({ SMTP_URL: smtp.url });
const owner = await signUp(url);
const deckhand = await owner.addStaff('deckhand');

const listOf = (trip) => owner.call(`GET /guests-to-tell?departureId=${trip.id}`);
const firstOn = async (trip) => (await listOf(trip)).guests[0];
const tick = ({ id }, told = true) => deckhand.call(`PUT /guests-to-tell/${id}`, { told });
const postpone = ({ id, date }, time) =>
  owner.call(`POST /departures/${id}/postpone`, { date, time, reason: 'weather' });
const bookSplit = (trip) =>
  owner.call('POST /split-bookings', {
    departureId: trip.id,
    guestName: 'Bo Lind',
    parts: trip.boats.map(({ boatId }) => ({ boatId, partySize: 3 })),
  });

test('a guest is told by a sent email or a tick, and not while their mail waits or fails', async () => {
  const trip = await owner.addTrip();
  await owner.book(trip, 1, { guestName: 'A', guestEmail: newEmail() });
  await owner.book(trip, 1, { guestName: 'B', guestEmail: 'typo@nowhere.example' });
  const { ticketCode } = await owner.book(trip, 2, { guestName: 'C', guestPhone: '555' });
  expect(await listOf(trip)).toEqual({ total: 0, untold: 0, guests: [] });
  const states = async () =>
    (await listOf(trip)).guests.map((guest) => `${guest.guestName} ${guest.email} ${guest.told}`);

  await smtp.stop();
  await postpone(trip, '11:00');
  expect(await states()).toEqual(['C none false', 'A waiting false', 'B waiting false']);
  const guest = await firstOn(trip);
  expect(guest).toMatchObject({ guestPhone: '555', partySize: 2, ticketCode });
  expect(guest.text).toMatch(/^Reef Runners: .*09:00 is postponed because of the weather.*11:00/);

  await tick(guest);
  await smtp.start();
  await expect.poll(states).toEqual(['B failed false', 'A sent true', 'C none true']);
  expect(await owner.call(`GET /guests-to-tell?changeId=${guest.changeId}`)).toMatchObject({
    total: 3,
    untold: 1,
    guests: [{}, {}, { toldBy: deckhand.member.name }],
  });
  expect((await owner.call('GET /guests-to-tell')).guests).toMatchObject([
    { guestName: 'B' },
    { guestName: 'C' },
  ]);
  await tick(guest, false);
  expect((await listOf(trip)).untold).toBe(2);

  const stranger = await signUp(url);
  expect((await stranger.call(`GET /guests-to-tell?departureId=${trip.id}`)).total).toBe(0);
});

test('a further change unticks a guest, even if the first tick arrives after it', async () => {
  const trip = await owner.addTrip();
  await owner.book(trip);
  await postpone(trip, '11:00');
  const first = await firstOn(trip);
  await tick(first);
  await postpone(trip, '10:00');
  await tick(first);
  expect(await listOf(trip)).toMatchObject({
    total: 1,
    guests: [{ told: false, text: expect.stringMatching(/11:00 leaves earlier.*10:00/) }],
  });

  await postpone(trip, '11:00');
  expect((await listOf(trip)).guests).toMatchObject([{ heading: 'Going ahead' }]);
});

test('a guest of a cancelled trip who is then moved is to be told of the new trip instead', async () => {
  const [trip, other] = [await owner.addTrip(), await owner.addTrip({ time: '14:00' })];
  const { id, ticketCode } = await owner.book(trip);
  await owner.call(`POST /departures/${trip.id}/cancel`);
  expect(await firstOn(trip)).toMatchObject({ heading: 'Cancelled', ticketCode: null });
  await tick(await firstOn(trip));

  await owner.call(`PATCH /bookings/${id}`, { departureId: other.id });
  for (const each of [trip, other]) {
    expect((await listOf(each)).guests).toMatchObject([
      { told: false, ticketCode, text: expect.stringContaining('14:00') },
    ]);
  }
});

test('a cancellation outlives a corrected address, and one that is removed', async () => {
  const trip = await owner.addTrip();
  const corrected = newEmail();
  const addresses = new Map();
  for (const address of [corrected, null])
    addresses.set(await owner.book(trip, 1, { guestEmail: 'typo@nowhere.example' }), address);

  await smtp.stop();
  await owner.call(`POST /departures/${trip.id}/cancel`);
  for (const [{ id }, guestEmail] of addresses)
    await owner.call(`PATCH /bookings/${id}`, { guestEmail });
  await smtp.start();
  await expect
    .poll(async () => (await listOf(trip)).guests)
    .toMatchObject([
      { heading: 'Cancelled', email: expect.not.stringMatching('waiting'), told: false },
      { heading: 'Cancelled', email: 'sent' },
    ]);
  expect(smtp.mailTo(corrected)).toMatchObject([{ subject: expect.stringMatching(/^Cancelled/) }]);
});

test.each([0, 1])('when part %i of a split party moves, both are to be told', async (moved) => {
  const trip = await owner.addTrip({ boats: [4, 4] });
  const other = await owner.addTrip({ time: '14:00' });
  const parts = sortBy(await bookSplit(trip), 'id');
  await postpone(trip, '11:00');
  const { id } = await firstOn(trip);

  await owner.call(`PATCH /bookings/${parts[moved].id}`, { departureId: other.id });
  expect((await listOf(trip)).guests).toMatchObject([
    { id, heading: 'Postponed', ticketCode: parts[1 - moved].ticketCode, told: false },
    { departureId: other.id, ticketCode: parts[moved].ticketCode, told: false },
  ]);
});

test('reminders list a split party once, and a tick lasts through a second tap', async () => {
  const trip = await owner.addTrip({ boats: [4, 4] });
  await bookSplit(trip);
  const remind = () => deckhand.call(`POST /departures/${trip.id}/reminders`);
  expect((await remind()).toCall).toMatchObject([{ partySize: 6 }]);
  await remind();
  expect((await listOf(trip)).guests).toMatchObject([{ kind: 'reminder', partySize: 6 }]);

  await tick(await firstOn(trip));
  expect((await remind()).toCall).toEqual([]);
  expect(await listOf(trip)).toMatchObject({ total: 1, untold: 0 });
});

test('with no SMTP server, mail has failed and its guests are on the list to call', async () => {
  const owner = await signUp((await testServer()).url);
  const trip = await owner.addTrip();
  const { id } = await owner.book(trip, 2, { guestEmail: 'ana@example.com' });
  expect(owner.server.mailReady).toBe(false);
  expect(await owner.call(`GET /message-logs?departureId=${trip.id}`)).toMatchObject([
    { result: 'failed', problem: 'not_set_up' },
  ]);
  expect(await owner.call(`POST /departures/${trip.id}/reminders`)).toMatchObject({
    recipients: 0,
    toCall: [{ id }],
  });
  expect((await owner.call('GET /guests-to-tell')).guests).toMatchObject([
    { bookingId: id, told: false },
  ]);
});
