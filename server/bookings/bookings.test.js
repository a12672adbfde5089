import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { boatPath, bookingFor, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { listen } from '#testing/sockets.js';

const { url } = await testServer();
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
  expect(await owner.call(`GET /message-logs?departureId=${to.id}`)).toContainEqual(
    expect.objectContaining({ kind: 'ticket' }),
  );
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

test('only the company’s own sockets hear of a booking, with no guest data', async () => {
  const trip = await owner.addTrip();
  const [own, other] = [await listen(owner), await listen(await signUp(url))];
  await tryBooking(trip, 11);
  const { id } = await owner.book(trip);
  await expect.poll(() => own.heard).toEqual([['booking:changed', { id, departureId: trip.id }]]);
  expect(other.heard).toEqual([]);
});

test.each([true, false])(
  'one Idempotency-Key is one booking (subscribed: %s)',
  async (subscribed) => {
    const company = await signUp(url, { subscribed });
    const trip = await company.addTrip();
    const send = (fields) =>
      company.request('POST /bookings', bookingFor(trip, 10, fields), { 'Idempotency-Key': 'one' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(first.status).toBe(201);
    expect([second, await send({ id: randomUUID() })]).toEqual([first, first]);
    expect((await company.manifest(trip)).bookings).toHaveLength(1);
  },
);

test('a party aboard is changed only once it has stepped off, and never at sea', async () => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  const booking = await owner.book(trip, 8);
  await owner.call('POST /checkins', { bookingId: booking.id });
  const unseating = [{ partySize: 1 }, { status: 'cancelled' }, { boatId: trip.boats[1].boatId }];
  for (const changes of unseating)
    expect(await edit(booking, changes)).toMatchObject(refused(409, 'guests_aboard'));
  expect((await edit(booking, { partySize: 2, ashore: true })).body.guestsAboard).toBe(2);

  await owner.call(`POST ${boatPath(trip)}/head-counts`, { leg: 'out', guests: 2, crew: 1 });
  for (const changes of unseating)
    expect(await edit(booking, { ...changes, ashore: true })).toMatchObject(refused(409, 'at_sea'));
  expect((await edit(booking, { guestName: 'Bo', partySize: 3 })).status).toBe(200);
});

test('a booking keeps its details, with children and infants inside the party', async () => {
  const trip = await owner.addTrip();
  const details = {
    children: 2,
    infants: 1,
    source: 'Hotel Azul',
    reference: 'R-1',
    pickup: 'Gate',
  };
  const booking = await owner.book(trip, 4, { ...details, guestNames: [' Bo "B", {Jr} ', ''] });
  expect(booking).toMatchObject({ ...details, guestNames: ['Bo "B", {Jr}'] });
  expect(await owner.call(`GET /bookings/${booking.id}`)).toEqual(booking);

  const TOO_MANY = refused(400, 'invalid', { fields: { children: expect.any(String) } });
  expect(await tryBooking(trip, 2, details)).toMatchObject(TOO_MANY);
  expect(await edit(booking, { partySize: 2 })).toMatchObject(TOO_MANY);
  expect((await edit(booking, { pickup: '' })).body).toEqual({ ...booking, pickup: null });
  expect(await tryBooking(trip, 1, { ticketCode: booking.ticketCode })).toMatchObject(
    refused(400, 'invalid'),
  );
});

test('the parts of a split party stay linked, and change together or not at all', async () => {
  const trip = await owner.addTrip({ boats: [5, 5] });
  const [a, b] = trip.boats.map(({ boatId }) => boatId);
  const [one, two] = await owner.call('POST /split-bookings', {
    ...bookingFor(trip, 9, { guestEmail: 'school@example.com', children: 7 }),
    parts: [
      { boatId: a, partySize: 5 },
      { boatId: b, partySize: 4 },
    ],
  });
  expect([one, two]).toMatchObject([
    { partyId: one.id, children: 4 },
    { partyId: one.id, children: 3 },
  ]);
  expect(await owner.call(`GET /bookings/${two.id}/parts`)).toHaveLength(2);

  const change = (first, second = first) =>
    owner.request('PATCH /split-bookings', {
      parts: [
        { id: one.id, ...first },
        { id: two.id, ...second },
      ],
    });
  expect(await change({ boatId: b })).toEqual(FULL);
  expect((await change({ boatId: b }, { boatId: a })).body).toMatchObject([
    { boatId: b },
    { boatId: a },
  ]);
  await change({ status: 'cancelled' });
  expect((await owner.reload(trip)).seatsBooked).toBe(0);
  const log = await owner.call(`GET /message-logs?departureId=${trip.id}`);
  expect(log.map(({ kind }) => kind)).toEqual(['cancel', 'ticket']);
});
