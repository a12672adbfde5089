import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupedCode } from '#domain/codes.js';
import { bookingFor, refused, signUp } from '#testing/company.js';
import { WRONG_SEATS } from '#testing/seat-audit.js';
import { testServer } from '#testing/server.js';
import { listen } from '#testing/sockets.js';

const { url, sql } = await testServer();
const owner = await signUp(url);
const FULL = refused(409, 'boat_full', { message: 'Boat full' });
const tryBooking = (...args) => owner.request('POST /bookings', bookingFor(...args));
const edit = (booking, ...args) => owner.request(`PATCH /bookings/${booking.id}`, ...args);

test('a boat fills to its last seat and no further', async () => {
  const trip = await owner.addTrip();
  expect(await owner.book(trip, 8)).toMatchObject({
    status: 'confirmed',
    guestsAboard: 0,
    checkedInAt: null,
    ticketCode: expect.stringMatching(/^[^01OIL]{16}$/),
  });
  expect(await tryBooking(trip, 3)).toEqual(FULL);
  expect((await tryBooking(trip, 2)).status).toBe(201);
  expect(await owner.reload(trip)).toMatchObject({ seatsBooked: 10, capacity: 10 });
});

test('a repeated id gives one booking, one ticket, one email and no false "Boat full"', async () => {
  const trip = await owner.addTrip();
  const fields = { id: randomUUID(), guestEmail: ' Ana@Example.com ' };
  const first = await tryBooking(trip, 10, fields);
  expect(first.body.guestEmail).toBe('ana@example.com');
  expect(await tryBooking(trip, 10, fields)).toEqual({ status: 200, body: first.body });
  expect(await owner.call(`GET /message-logs?departureId=${trip.id}`)).toHaveLength(1);
});

test('on a full boat a booking can be renamed or shrunk, but not enlarged or restored', async () => {
  const trip = await owner.addTrip();
  const cancelled = await owner.book(trip, 4, { guestEmail: 'ana@example.com' });
  await edit(cancelled, { status: 'cancelled' });
  await edit(cancelled, { status: 'cancelled' });
  const booking = await owner.book(trip, 10);
  expect(await edit(cancelled, { status: 'confirmed' })).toEqual(FULL);
  expect(await edit(booking, { partySize: 11, guestName: 'Lost' })).toEqual(FULL);
  expect(await owner.call(`GET /bookings/${booking.id}`)).toEqual(booking);
  expect((await edit(booking, { guestName: 'Bo' })).status).toBe(200);
  expect((await edit(booking, { partySize: 6 })).body).toMatchObject({
    guestName: 'Bo',
    ticketCode: booking.ticketCode,
  });
  const log = await owner.call(`GET /message-logs?departureId=${trip.id}`);
  expect(log.map(({ kind }) => kind)).toEqual(['cancel', 'ticket']);
  expect((await edit(cancelled, { status: 'confirmed' })).status).toBe(200);
});

test('a party moved to another departure keeps its ticket, gets it again and boards afresh', async () => {
  const [from, to] = [await owner.addTrip(), await owner.addTrip({ time: '14:00' })];
  const booking = await owner.book(from, 3, { guestEmail: 'ana@example.com' });
  await owner.call('POST /checkins', { bookingId: booking.id });
  expect((await edit(booking, { departureId: to.id, ashore: true })).body).toMatchObject({
    ticketCode: booking.ticketCode,
    boatId: to.boats[0].boatId,
    checkedInAt: null,
  });
  expect([(await owner.reload(from)).seatsBooked, (await owner.reload(to)).seatsBooked]).toEqual([
    0, 3,
  ]);
  expect((await owner.manifest(from)).unlisted).toEqual([]);
  expect(await owner.call(`GET /message-logs?departureId=${to.id}`)).toHaveLength(2);
  expect(await owner.call(`GET /bookings/${booking.id}/history`)).toMatchObject([
    { memberName: 'Olive Owner', changes: null },
    {
      changes: {
        departureId: {
          from: expect.stringContaining('09:00'),
          to: expect.stringContaining('14:00'),
        },
      },
    },
  ]);
});

test('a replayed edit does not undo what came after it', async () => {
  const booking = await owner.book(await owner.addTrip());
  const cancel = () => edit(booking, { status: 'cancelled' }, { 'Idempotency-Key': 'one' });
  const first = await cancel();
  await edit(booking, { status: 'confirmed' });
  expect(await cancel()).toEqual(first);
  expect((await owner.call(`GET /bookings/${booking.id}`)).status).toBe('confirmed');
});

test('a split party is saved whole or not at all', async () => {
  const trip = await owner.addTrip({ boats: [6, 4] });
  const split = (...sizes) =>
    owner.request('POST /split-bookings', {
      departureId: trip.id,
      guestName: 'School',
      parts: sizes.map((partySize, n) => ({ partySize, boatId: trip.boats[n].boatId })),
    });
  expect(await split(5, 5)).toEqual(FULL);
  expect((await owner.manifest(trip)).bookings).toEqual([]);
  expect((await split(6, 3)).body).toMatchObject([{ partySize: 6 }, { partySize: 3 }]);
});

test('a trip takes bookings until its day is over, and later if they were made in time', async () => {
  expect((await tryBooking(await owner.addTrip({ time: '01:00' }))).status).toBe(201);
  const past = await owner.addTrip({ date: owner.day(-1) });
  expect(past.status).toBe('completed');
  expect(await tryBooking(past)).toMatchObject(refused(409, 'departure_closed'));
  expect((await tryBooking(past, 2, { createdAt: past.endAt })).status).toBe(201);
  const cancelled = await owner.addTrip();
  await owner.call(`POST /departures/${cancelled.id}/cancel`);
  expect(await tryBooking(cancelled)).toMatchObject(refused(409, 'departure_closed'));
});

test('search ignores case, accents, word order and how a phone or code is typed', async () => {
  const company = await signUp(url);
  const trip = await company.addTrip({ boats: [50] });
  const { ticketCode } = await company.book(trip, 1, {
    guestName: 'Ana Díaz',
    guestPhone: '+44 (7700) 900-123',
    guestEmail: 'sailor@example.com',
  });
  for (const guestName of ['Søren Holm', 'Łukasz O’Neil', '王小明', "100% x'); --"])
    await company.book(trip, 1, { guestName });
  const find = async (q) =>
    (await company.call(`GET /bookings?q=${encodeURIComponent(q)}`)).map(
      ({ guestName }) => guestName,
    );

  for (const q of [
    'DIAZ ana',
    '07700 900123',
    'Sailor@Example.com',
    groupedCode(ticketCode).toLowerCase(),
  ])
    expect(await find(q)).toEqual(['Ana Díaz']);
  expect(await find('soren')).toEqual(['Søren Holm']);
  expect(await find("o'neil lukasz")).toEqual(['Łukasz O’Neil']);
  expect(await find('小明')).toEqual(['王小明']);
  for (const q of ['example', 'sailor@example.org', 'ia']) expect(await find(q)).toEqual([]);
  expect(await find('%')).toEqual(["100% x'); --"]);
});

test('only the company’s own sockets hear of a booking, with no guest data', async () => {
  const trip = await owner.addTrip();
  const [own, other] = [await listen(owner), await listen(await signUp(url))];
  await tryBooking(trip, 11);
  const { id } = await owner.book(trip);
  await expect.poll(() => own.heard).toEqual([['booking:changed', { id, departureId: trip.id }]]);
  expect(other.heard).toEqual([]);
});

test('random operations keep every seat count true and within capacity', async () => {
  const step = fc.record({
    kind: fc.constantFrom(
      'book',
      'book',
      'resize',
      'move',
      'cancel',
      'restore',
      'capacity',
      'postpone',
    ),
    pick: fc.nat(99),
    size: fc.integer({ min: 1, max: 7 }),
  });
  const statuses = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 60 }), async (steps) => {
      const trips = [
        await owner.addTrip({ boats: [8, 5] }),
        await owner.addTrip({ boats: [6, 9] }),
      ];
      const bookings = [await owner.book(trips[0])];
      for (const { kind, pick, size } of steps) {
        const { departureId, boatId } = bookingFor(trips[pick % 2], size, {
          boat: (pick >> 1) % 2,
        });
        const booking = bookings[pick % bookings.length];
        const { status, body } = await {
          book: () =>
            owner.request('POST /bookings', {
              departureId,
              boatId,
              guestName: 'Guest',
              partySize: size,
            }),
          resize: () => edit(booking, { partySize: size }),
          move: () => edit(booking, { departureId, boatId }),
          cancel: () => edit(booking, { status: 'cancelled' }),
          restore: () => edit(booking, { status: 'confirmed' }),
          capacity: () => owner.request(`PATCH /boats/${boatId}`, { capacity: size + 2 }),
          postpone: () =>
            owner.request(`POST /departures/${departureId}/postpone`, {
              date: owner.day(size),
              time: '09:00',
              reason: 'other',
            }),
        }[kind]();
        if (status === 201) bookings.push(body);
        statuses.add(status);
        expect(await sql(WRONG_SEATS)).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 6 },
  );
  expect([...statuses].sort()).toEqual([200, 201, 409]);
});
