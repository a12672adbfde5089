import { expect, test } from 'vitest';
import { addMonths } from '#domain/time.js';
import { boatPath, bookingFor, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { addDaily } from '#testing/trip-changes.js';

const { url } = await testServer();
const owner = await signUp(url);

test('capacity cannot strand guests, and ended trips keep the capacity that they ran with', async () => {
  const boat = await owner.addBoat();
  const [ended, coming] = [
    await owner.addTrip({ boats: [boat], time: '01:00' }),
    await owner.addTrip({ boats: [boat] }),
  ];
  await owner.book(ended, 9);
  await owner.book(coming, 6);
  for (const change of [{ capacity: 5 }, { active: false }]) {
    expect(await owner.request(`PATCH /boats/${boat.id}`, change)).toMatchObject(
      refused(409, 'has_bookings', { departures: [{ id: coming.id }] }),
    );
  }
  await owner.call(`PATCH /boats/${boat.id}`, { capacity: 6 });
  expect([(await owner.reload(ended)).capacity, (await owner.reload(coming)).capacity]).toEqual([
    10, 6,
  ]);
  const later = { date: owner.day(1), time: '09:00', reason: 'weather' };
  expect(await owner.request(`POST /departures/${ended.id}/postpone`, later)).toMatchObject(
    refused(409, 'boat_full'),
  );
});

test('an inactive boat gives no seats, and one with history is never deleted', async () => {
  const trip = await owner.addTrip({ boats: [12, 8] });
  const { boatId } = trip.boats[0];
  await owner.call(`PATCH /boats/${boatId}`, { active: false });
  expect((await owner.reload(trip)).capacity).toBe(8);
  expect((await owner.request('POST /bookings', bookingFor(trip))).status).toBe(409);
  expect(await owner.request(`DELETE /boats/${boatId}`)).toMatchObject(refused(409, 'has_history'));
  expect((await owner.request(`DELETE /boats/${(await owner.addBoat()).id}`)).status).toBe(200);
});

test('downtime from 08:00 to 12:00 flags the 09:00 trip and leaves the 14:00 alone', async () => {
  const company = await signUp(url);
  const boat = await company.addBoat();
  const [morning, afternoon] = [
    await company.addTrip({ boats: [boat] }),
    await company.addTrip({ boats: [boat], time: '14:00' }),
  ];
  const booking = await company.book(morning, 4);
  const { publicSlug } = await company.call('PUT /public-link', { enabled: true });
  const at = (time) => ({ date: company.today, time });
  const downtime = await company.call('POST /downtimes', {
    boatId: boat.id,
    reason: 'Engine',
    from: at('08:00'),
    until: at('12:00'),
  });

  expect(await company.call('GET /stranded-trips')).toMatchObject([
    { id: morning.id, boats: [{ outOfService: 'Engine' }] },
  ]);
  expect(await company.request('POST /bookings', bookingFor(morning))).toMatchObject(
    refused(409, 'boat_out_of_service'),
  );
  expect((await company.request(`PATCH /bookings/${booking.id}`, { partySize: 3 })).status).toBe(
    200,
  );
  await company.book(afternoon);
  expect(await company.call(`GET /public/${publicSlug}`)).toMatchObject([
    { seatsLeft: 0 },
    { seatsLeft: 8 },
  ]);
  await company.call(`POST /downtimes/${downtime.id}/end`);
  expect(await company.call('GET /stranded-trips')).toEqual([]);
});

test('held seats count in a capacity refusal, which lists every trip', async () => {
  const boat = await owner.addBoat();
  const trips = await addDaily(owner, 1, 7, { boats: [boat] });
  for (const { id: departureId } of trips)
    await owner.call('POST /holds', { departureId, boatId: boat.id, seats: 6, label: 'Hotel Mar' });
  expect(await owner.request(`PATCH /boats/${boat.id}`, { capacity: 5 })).toMatchObject(
    refused(409, 'has_bookings', { departures: trips.map(({ id }) => ({ id, seatsHeld: 6 })) }),
  );
});

test('people aboard with no seat keep a boat from shrinking, but never from growing', async () => {
  const trip = await owner.addTrip();
  const { id: bookingId } = await owner.book(trip, 8);
  await owner.call(`PATCH /bookings/${bookingId}`, { status: 'cancelled' });
  await owner.book(trip, 5);
  await owner.call('POST /checkins', { bookingId, admitted: true });
  const resize = (capacity) => owner.request(`PATCH /boats/${trip.boats[0].boatId}`, { capacity });
  expect(await resize(9)).toMatchObject(refused(409, 'has_bookings'));
  expect((await resize(11)).status).toBe(200);
});

test('a trip that is added in a downtime, or moved into one, sells no seats', async () => {
  const boats = [await owner.addBoat()];
  const moved = await owner.addTrip({ boats });
  const date = owner.day(1);
  await owner.call('POST /downtimes', {
    boatId: boats[0].id,
    reason: 'Engine',
    from: { date, time: '00:00' },
  });
  await owner.call(`PATCH /departures/${moved.id}`, { date });
  for (const trip of [moved, await owner.addTrip({ boats, date, time: '14:00' })])
    expect(await owner.request('POST /bookings', bookingFor(trip))).toMatchObject(
      refused(409, 'boat_out_of_service'),
    );
});

test('a trip that a downtime held up can sail late, once that is over', async () => {
  const trip = await owner.addTrip({ time: '05:50' });
  const [{ boatId }] = trip.boats;
  const at = (time) => ({ date: owner.today, time });
  await owner.call('POST /downtimes', {
    boatId,
    reason: 'Fuel',
    from: at('05:00'),
    until: at('05:54'),
  });
  await owner.book(trip);

  const stop = () => owner.call('POST /downtimes', { boatId, reason: 'Engine', from: at('05:55') });
  const { id } = await stop();
  expect((await stop()).id, 'stopping it twice makes one downtime').toBe(id);
  expect((await owner.reload(trip)).boats).toMatchObject([
    { outOfService: 'Engine', seatsFree: 0 },
  ]);
  await owner.call(`POST /downtimes/${id}/end`);
  expect((await owner.reload(trip)).boats).toMatchObject([{ outOfService: null, seatsFree: 8 }]);
});

test('a laid-up boat’s 117 empty trips are all listed, and hide no other boat’s guests', async () => {
  const company = await signUp(url);
  const laidUp = await company.addBoat();
  const empty = await addDaily(company, 1, 117, { boats: [laidUp] });
  const booked = await company.addTrip({ date: company.day(120) });
  await company.book(booked, 4);
  for (const boatId of [laidUp.id, booked.boats[0].boatId])
    await company.call('POST /downtimes', { boatId, reason: 'Engine' });

  expect(await company.call('GET /stranded-boats')).toMatchObject([
    { trips: 1, guests: 4 },
    { trips: 117, guests: 0 },
  ]);
  expect((await company.call('GET /stranded-trips')).at(-1).id).toBe(booked.id);
  expect(await company.call(`GET /stranded-trips?boatId=${laidUp.id}`)).toHaveLength(117);
  expect((await company.call(`GET /boats/${laidUp.id}`)).comingCount).toBe(117);
  expect(
    await company.call(`GET /boats/${laidUp.id}/coming-trips?after=${empty[99].endAt}`),
  ).toMatchObject(empty.slice(100).map(({ id }) => ({ id })));
});

test('the logbook keeps a sailing with its corrections, even once its trip is cancelled', async () => {
  const trip = await owner.addTrip();
  const log = (count) => owner.call(`POST ${boatPath(trip)}/head-counts`, { crew: 1, ...count });
  const first = await log({ leg: 'out', guests: 5 });
  await log({ leg: 'out', guests: 6, corrects: first.id });
  await log({ leg: 'back', guests: 6 });
  await owner.call(`POST /departures/${trip.id}/cancel`);
  const counts = [{ guests: 5, superseded: true }, { superseded: false }, { superseded: false }];
  expect(await owner.call(`GET /boats/${trip.boats[0].boatId}/logbook`)).toMatchObject([
    { status: 'cancelled', sailings: [{ out: { guests: 6 }, back: { guests: 6 }, counts }] },
  ]);
});

test('a boat’s page counts 30 days of use, and its logbook has past trips with head counts', async () => {
  const boat = await owner.addBoat();
  const past = await owner.addTrip({ boats: [boat], date: owner.day(-2) });
  const coming = await owner.addTrip({ boats: [boat] });
  await owner.addTrip({ boats: [boat], date: owner.day(-30) });
  await owner.book(past, 7, { createdAt: past.startAt });
  await owner.call(`POST ${boatPath(past)}/head-counts`, {
    leg: 'out',
    guests: 6,
    crew: 1,
    countedAt: past.startAt,
  });

  const page = await owner.call(`GET /boats/${boat.id}`);
  expect(page.comingTrips).toEqual([coming]);
  expect(page.days).toHaveLength(30);
  expect(page.days.filter(({ trips }) => trips)).toEqual([
    { date: past.date, trips: 1, guests: 7, seats: 10 },
  ]);
  expect(await owner.call(`GET /boats/${boat.id}/logbook`)).toMatchObject([
    { id: past.id, headCounts: [{ guests: 6 }] },
    { headCounts: [] },
  ]);
  expect(await owner.call(`GET /boats/${boat.id}/logbook?before=${past.endAt}`)).toHaveLength(1);
});

test('any crew member reports a fault, and the Owner is told and resolves it', async () => {
  const deckhand = await owner.addStaff('deckhand');
  const fault = await deckhand.call('POST /faults', {
    boatId: (await owner.addBoat()).id,
    description: 'No steering',
    canSail: false,
  });
  expect(await owner.call('GET /notices')).toMatchObject([{ title: 'Sea Breeze cannot sail' }]);
  await owner.call(`POST /faults/${fault.id}/resolve`);
  expect(await deckhand.call('GET /faults')).toMatchObject([
    { memberName: 'Sam deckhand', resolvedAt: expect.any(String) },
  ]);
});

test('marking a recurring item done, even twice, keeps its history and sets one next date', async () => {
  const boat = await owner.addBoat();
  const item = await owner.call('POST /dated-items', {
    boatId: boat.id,
    title: 'Insurance',
    dueOn: owner.day(10),
    repeatMonths: 12,
  });
  await owner.call(`POST /dated-items/${item.id}/done`);
  await owner.call(`POST /dated-items/${item.id}/done`);
  expect(await owner.call('GET /dated-items')).toMatchObject([
    { title: 'Insurance', dueOn: addMonths(owner.day(10), 12) },
  ]);
  expect(await owner.call(`GET /boats/${boat.id}/done-items`)).toMatchObject([
    { id: item.id, doneOn: owner.today },
  ]);
});
