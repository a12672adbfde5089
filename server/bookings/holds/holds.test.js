import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ticketCodeFrom } from '#domain/codes.js';
import { addMinutes } from '#domain/time.js';
import { boatPath, bookingFor, PASSWORD, refused, signUp } from '#testing/company.js';
import { WRONG_SEATS } from '#testing/seat-audit.js';
import { testServer } from '#testing/server.js';
import { listen } from '#testing/sockets.js';
import { expireHolds } from './jobs.js';

const { url, sql, deps } = await testServer();
const owner = await signUp(url);
const FULL = refused(409, 'boat_full');
const FORBIDDEN = refused(403, 'forbidden');

const holdFor = (trip, seats, fields) => ({
  departureId: trip.id,
  boatId: trip.boats[0].boatId,
  seats,
  label: 'Hotel Azul',
  ...fields,
});
const hold = (...args) => owner.call('POST /holds', holdFor(...args));
const boatOf = async (trip) => (await owner.reload(trip)).boats[0];

describe('an Owner’s hold', () => {
  test('keeps its seats from every other path, and counts no guests', async () => {
    const trip = await owner.addTrip({ boats: [10, 5] });
    const { boatId } = trip.boats[0];
    expect(await hold(trip, 6)).toMatchObject({ seats: 6, seatsLeft: 6, forDevice: false });
    const [small, other] = [await owner.book(trip, 2), await owner.book(trip, 3, { boat: 1 })];
    expect(await boatOf(trip)).toMatchObject({ seatsBooked: 2, seatsHeld: 6, seatsFree: 2 });

    for (const call of [
      ['POST /bookings', bookingFor(trip, 3)],
      ['POST /holds', holdFor(trip, 3)],
      [`PATCH /bookings/${small.id}`, { partySize: 5 }],
      [`PATCH /bookings/${other.id}`, { boatId }],
    ])
      expect(await owner.request(...call), call[0]).toMatchObject(FULL);

    await owner.call(`PATCH /bookings/${small.id}`, { status: 'cancelled' });
    for (const call of [
      [`PATCH /boats/${boatId}`, { capacity: 5 }],
      [`PATCH /boats/${boatId}`, { active: false }],
      [`PATCH /departures/${trip.id}`, { boatIds: [trip.boats[1].boatId] }],
    ])
      expect(await owner.request(...call), call[0]).toMatchObject(refused(409, 'has_bookings'));
  });

  test('is drawn on before the free seats, once, and is not refilled by a cancellation', async () => {
    const trip = await owner.addTrip();
    const { id: holdId } = await hold(trip, 6);
    const couple = { id: randomUUID(), holdId };
    expect(await owner.book(trip, 2, couple)).toMatchObject({ source: 'Hotel Azul', holdId });
    expect((await owner.request('POST /bookings', bookingFor(trip, 2, couple))).status).toBe(200);
    expect(await boatOf(trip)).toMatchObject({ seatsHeld: 4, seatsFree: 4 });

    expect(await owner.request('POST /bookings', bookingFor(trip, 9, { holdId }))).toMatchObject(
      FULL,
    );
    expect((await owner.book(trip, 7, { holdId, source: 'Its spa' })).source).toBe('Its spa');
    await owner.call(`PATCH /bookings/${couple.id}`, { status: 'cancelled' });
    expect(await boatOf(trip)).toMatchObject({ seatsHeld: 0, seatsFree: 3, holds: [] });
  });

  test('is made once for one id, serves only its own boat, and is the Owner’s to end', async () => {
    const trip = await owner.addTrip({ boats: [10, 10] });
    const staff = await owner.addStaff('captain');
    const { id } = await hold(trip, 6);
    expect((await owner.request('POST /holds', holdFor(trip, 6, { id }))).status).toBe(200);
    expect(
      await owner.request('POST /bookings', bookingFor(trip, 2, { holdId: id, boat: 1 })),
    ).toMatchObject(refused(400, 'invalid'));
    expect(await staff.request('POST /holds', holdFor(trip, 1))).toMatchObject(FORBIDDEN);
    expect(await staff.request(`DELETE /holds/${id}`)).toMatchObject(FORBIDDEN);
    await staff.call('POST /bookings', bookingFor(trip, 2, { holdId: id }));
    await owner.call(`DELETE /holds/${id}`);
    await owner.call(`DELETE /holds/${id}`);
    expect(await boatOf(trip)).toMatchObject({ seatsHeld: 0, seatsFree: 8 });
  });

  test('ends at its release time, which moves with its trip, or with the trip itself', async () => {
    const [due, later, off] = [await owner.addTrip(), await owner.addTrip(), await owner.addTrip()];
    await hold(later, 4, { releaseAt: addMinutes(later.startAt, -60) });
    await hold(off, 4);
    const moved = await owner.call(`POST /departures/${later.id}/postpone`, {
      date: owner.day(2),
      time: '11:00',
      reason: 'weather',
    });
    await owner.call(`POST /departures/${off.id}/cancel`);
    const socket = await listen(owner);
    await hold(due, 4, { releaseAt: new Date().toISOString() });

    await expireHolds(deps);
    expect(await boatOf(due)).toMatchObject({ seatsHeld: 0, seatsFree: 10 });
    expect((await boatOf(off)).seatsHeld).toBe(0);
    expect((await boatOf(later)).holds).toMatchObject([
      { seatsLeft: 4, releaseAt: addMinutes(moved.startAt, -60) },
    ]);
    await expect.poll(() => socket.heard.filter(([, { id }]) => id === due.id)).toHaveLength(2);
  });

  test('covers later trips that have room, and is released from any of them onwards', async () => {
    const everyDay = { time: '16:20', until: owner.day(3), weekdays: [0, 1, 2, 3, 4, 5, 6] };
    const trips = await owner.call('POST /departure-series', await owner.tripRequest(everyDay));
    await owner.book(trips[2], 8);
    const { holds, skipped } = await owner.call(
      'POST /hold-series',
      holdFor(trips[0], 4, { releaseMinutesBefore: 90 }),
    );
    expect(skipped).toEqual([{ departureId: trips[2].id, date: trips[2].date }]);
    expect(holds.map(({ releaseAt }) => releaseAt)).toEqual(
      [0, 1, 3].map((day) => addMinutes(trips[day].startAt, -90)),
    );
    await owner.call(`DELETE /holds/${holds[1].id}?later=true`);
    const boats = await Promise.all(trips.map(boatOf));
    expect(boats.map(({ seatsHeld }) => seatsHeld)).toEqual([4, 0, 0, 0]);
  });

  test('needs the subscription, and is honoured after that lapses', async () => {
    const lapsing = await signUp(url);
    const trip = await lapsing.addTrip({ boats: [40] });
    const { id: holdId } = await lapsing.call('POST /holds', holdFor(trip, 2));
    for (let made = 0; made < 20; made++) await lapsing.book(trip, 1);
    await lapsing.call('PUT /entitlement', { active: false, expiresAt: null });
    expect((await lapsing.request('POST /holds', holdFor(trip, 2))).status).toBe(402);
    const sell = () => lapsing.request('POST /bookings', bookingFor(trip, 2, { holdId }));
    expect([(await sell()).status, (await sell()).status]).toEqual([201, 402]);
  });
});

describe('a device’s hold', async () => {
  const deckhand = await owner.addStaff('deckhand');
  const signIn = () => owner.enter('login', { email: deckhand.member.email, password: PASSWORD });

  async function keepFour(phone = deckhand) {
    const trip = await owner.addTrip();
    const kept = holdFor(trip, 4, { forDevice: true, label: 'Sam’s phone' });
    const { id: holdId } = await phone.call('POST /holds', kept);
    const sale = (partySize, fields) =>
      bookingFor(trip, partySize, {
        id: randomUUID(),
        holdId,
        ticketCode: ticketCodeFrom(randomUUID()),
        ...fields,
      });
    return { trip, holdId, sale };
  }

  test('serves that sign-in alone, until it signs out', async () => {
    const phone = await signIn();
    const { trip, holdId, sale } = await keepFour(phone);
    expect((await boatOf(trip)).holds).toMatchObject([{ deviceId: phone.deviceId }]);
    for (const other of [owner, deckhand])
      expect(await other.request('POST /bookings', sale(1))).toMatchObject(FORBIDDEN);
    expect(await deckhand.request(`DELETE /holds/${holdId}`)).toMatchObject(FORBIDDEN);

    const sold = sale(1);
    await phone.call('POST /bookings', sold);
    expect((await owner.call('POST /checkins', { code: sold.ticketCode })).result).toBe('green');
    await phone.call('POST /auth/logout');
    expect(await boatOf(trip)).toMatchObject({ seatsHeld: 0, seatsFree: 9 });
  });

  test('outlives a sign-in that expired, for the same member’s next one', async () => {
    const phone = await signIn();
    const { trip, sale } = await keepFour(phone);
    await owner.book(trip, 6);
    await sql('delete from sessions where device_id = $1', [phone.deviceId]);
    expect((await deckhand.request('POST /bookings', sale(4))).status).toBe(201);
  });

  test('is only for today and tomorrow', async () => {
    const trip = await owner.addTrip({ date: owner.day(2) });
    expect(
      await deckhand.request('POST /holds', holdFor(trip, 1, { forDevice: true })),
    ).toMatchObject(refused(400, 'invalid'));
  });

  test('cannot be made on a boat that has left', async () => {
    const trip = await owner.addTrip();
    await owner.call(`POST ${boatPath(trip)}/head-counts`, { leg: 'out', guests: 0, crew: 1 });
    const late = holdFor(trip, 1, { forDevice: true });
    expect(await deckhand.request('POST /holds', late)).toMatchObject(FULL);
  });

  test('follows a postponement, and a sale made for the old time is flagged', async () => {
    const { trip, sale } = await keepFour();
    const [before, after] = [sale(1, { createdAt: new Date(Date.now() - 60_000) }), sale(1)];
    const newTime = { date: owner.day(5), time: '09:00', reason: 'weather' };
    await owner.call(`POST /departures/${trip.id}/postpone`, newTime);
    for (const sold of [before, after]) await deckhand.call('POST /bookings', sold);
    const flags = (await owner.call('GET /flags')).filter((flag) => flag.departureId === trip.id);
    expect(flags).toMatchObject([{ kind: 'promised_old_time', subjectId: before.id }]);
  });

  test('is good on a boat that is overloaded, and together with the device’s others', async () => {
    const { trip, sale } = await keepFour();
    await deckhand.call('POST /holds', holdFor(trip, 2, { forDevice: true }));
    const { id: bookingId } = await owner.book(trip, 4);
    await owner.call('POST /checkins', { bookingId, guests: 7, admitted: true });
    expect((await deckhand.request('POST /bookings', sale(6))).status).toBe(201);
  });

  test('follows the guests to another boat, and so does a sale that names the old one', async () => {
    const { trip, sale } = await keepFour();
    await owner.book(trip, 6);
    const { id: replacementId } = await owner.addBoat({ name: 'Spare' });
    const reseating = `${boatPath(trip)}/reseating`;
    const { fingerprint } = await owner.call(`GET ${reseating}?replacementId=${replacementId}`);
    await owner.call(`POST ${reseating}`, { replacementId, fingerprint });
    expect((await deckhand.call('POST /bookings', sale(4))).boatId).toBe(replacementId);
  });

  test('gets back the seats of a walk-up that its seller undoes', async () => {
    const { trip, sale } = await keepFour();
    const named = await deckhand.call('POST /bookings', sale(1));
    const { id } = await deckhand.call('POST /bookings', sale(3, { guestName: 'Walk-up' }));
    expect(await owner.request(`POST /bookings/${id}/withdraw`)).toMatchObject(FORBIDDEN);
    expect(await deckhand.request(`POST /bookings/${named.id}/withdraw`)).toMatchObject(FORBIDDEN);
    await deckhand.call(`POST /bookings/${id}/withdraw`);
    await deckhand.call(`POST /bookings/${id}/withdraw`);
    expect(await boatOf(trip)).toMatchObject({ seatsBooked: 1, seatsHeld: 3 });
  });

  test('gets them back on a crowded boat too, since the device may have sold them again', async () => {
    const { trip, sale } = await keepFour();
    const { id } = await deckhand.call('POST /bookings', sale(4, { guestName: 'Walk-up' }));
    const unbooked = bookingFor(trip, 10, { bookingId: randomUUID(), guests: 10, admitted: true });
    await owner.call('POST /checkins', unbooked);
    await deckhand.call(`POST /bookings/${id}/withdraw`);
    expect((await deckhand.request('POST /bookings', sale(4))).status).toBe(201);
  });

  test.each([
    ['departure_closed', ({ trip }) => owner.call(`POST /departures/${trip.id}/cancel`)],
    [
      'boat_out_of_service',
      ({ trip }) => owner.call('POST /downtimes', { boatId: trip.boats[0].boatId, reason: 'Oil' }),
    ],
    [
      'boat_full',
      ({ trip, holdId }) => owner.call(`DELETE /holds/${holdId}`).then(() => owner.book(trip, 10)),
    ],
  ])('a sale refused as %s reaches the Owner, until it is rebooked', async (code, mishap) => {
    const kept = await keepFour();
    await mishap(kept);
    const sold = kept.sale(3, { guestPhone: '555 0100', notes: 'Wheelchair', children: 1 });
    expect(await deckhand.request('POST /bookings', sold)).toMatchObject(refused(409, code));

    const flags = async () =>
      (await owner.call('GET /flags')).filter(({ subjectId }) => subjectId === sold.id);
    const detail = expect.stringMatching(/Ana Díaz 3 seats[^]*555 0100[^]*Wheelchair/);
    expect(await flags()).toMatchObject([{ kind: 'promised_seat', booking: sold, detail }]);
    const { id, ticketCode } = sold;
    expect(await owner.book(await owner.addTrip(), 3, { id, ticketCode })).toMatchObject({
      ticketCode,
    });
    expect(await flags()).toEqual([]);
    expect(await sql(WRONG_SEATS)).toEqual([]);
  });
});
