import { expect, test } from 'vitest';
import { timesEvery } from '#domain/departures/timetable.js';
import { boatPath, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';

const { url } = await testServer();
const owner = await signUp(url);
const lisbon = await signUp(url, { timeZone: 'Europe/Lisbon' });
const tryTrip = async (company, fields) =>
  company.request('POST /departures', await company.tripRequest(fields));

test('a boat is on one trip at a time; back-to-back is fine, and cancelling frees it', async () => {
  const boats = [await owner.addBoat()];
  const first = await owner.addTrip({ boats });
  const clash = await tryTrip(owner, { boats, time: '10:59' });
  expect(clash).toMatchObject(refused(409, 'boat_busy', { departureId: first.id }));
  expect(clash.body.message).toMatch(/^Sea Breeze is already on Reef snorkel, .* 09:00–11:00/);
  expect((await tryTrip(owner, { boats, time: '11:00' })).status).toBe(201);
  await owner.call(`POST /departures/${first.id}/cancel`);
  expect((await tryTrip(owner, { boats })).status).toBe(201);
});

test('a trip past midnight counts on both dates, and one that ends at midnight does not', async () => {
  const boats = [await owner.addBoat()];
  const [date, next] = [owner.day(20), owner.day(21)];
  const late = await owner.addTrip({ boats, date, time: '23:00' });
  await owner.addTrip({ date, time: '22:00' });
  expect(await owner.call(`GET /departures?from=${next}&to=${next}`)).toEqual([late]);
  expect(await owner.call(`GET /calendar?from=${date}&to=${next}`)).toMatchObject([
    { date, trips: 2, capacity: 20 },
    { date: next, trips: 1 },
  ]);
  expect(await tryTrip(owner, { boats, date: next, time: '00:30' })).toMatchObject(
    refused(409, 'boat_busy'),
  );
});

test('a skipped local time is refused, and a repeated one means the first', async () => {
  expect((await tryTrip(lisbon, { date: '2040-03-25', time: '01:30' })).body.fields.time).toMatch(
    /clocks skip 01:30/,
  );
  expect((await lisbon.addTrip({ date: '2040-10-28', time: '01:30' })).startAt).toBe(
    '2040-10-28T00:30:00.000Z',
  );
});

test('repeats keep their local time over a clock change, and are saved all or none', async () => {
  const wanted = {
    ...(await lisbon.tripRequest({ date: '2040-03-19' })),
    weekdays: [1, 5],
    until: '2040-03-26',
  };
  const series = await lisbon.call('POST /departure-series', wanted);
  expect(series.map(({ startAt }) => startAt.slice(5, 16))).toEqual([
    '03-19T09:00',
    '03-23T09:00',
    '03-26T08:00',
  ]);
  expect(
    await lisbon.request('POST /departure-series', { ...wanted, date: '2040-03-12' }),
  ).toMatchObject(refused(409, 'boat_busy'));
  expect(await lisbon.call('GET /departures?from=2040-03-12&to=2040-03-18')).toEqual([]);
});

test('a series falls only on its weekdays, at each of its times', async () => {
  const monday = await lisbon.tripRequest({
    date: '2041-03-04',
    until: '2041-03-10',
    weekdays: [6, 0],
  });
  const add = (fields) =>
    lisbon.request('POST /departure-series', { ...monday, time: undefined, ...fields });

  expect(await add({ times: ['09:00', '10:00'] })).toMatchObject(refused(409, 'boat_busy'));
  expect((await add({})).body.fields).toHaveProperty('time');
  expect((await add({ time: '09:00', until: '2041-03-08' })).body.fields).toHaveProperty(
    'weekdays',
  );
  const tooMany = { times: timesEvery(15, '00:00', '23:45'), until: '2042-03-04' };
  expect((await add({ ...tooMany, weekdays: [0, 1, 2] })).body.fields.until).toMatch(/over 10000/);

  const { body: series } = await add({ times: ['14:00', '09:00'], private: true });
  expect(series.map(({ date, time }) => `${date.slice(8)} ${time}`)).toEqual([
    '09 09:00',
    '09 14:00',
    '10 09:00',
    '10 14:00',
  ]);
  expect(series).toMatchObject(Array(4).fill({ private: true, seriesId: series[0].seriesId }));
});

test('a boat leaves a departure only once it holds no bookings', async () => {
  const trip = await owner.addTrip({ boats: [12, 8] });
  expect(trip.capacity).toBe(20);
  const booking = await owner.book(trip);
  const dropFirst = () =>
    owner.request(`PATCH /departures/${trip.id}`, { boatIds: [trip.boats[1].boatId] });
  expect(await dropFirst()).toMatchObject(refused(409, 'has_bookings'));
  await owner.call(`PATCH /bookings/${booking.id}`, { status: 'cancelled' });
  expect((await dropFirst()).body.capacity).toBe(8);
});

test('time and boats change together, where only the new boat is free at the new time', async () => {
  const [a, b] = [await owner.addBoat(), await owner.addBoat()];
  const trip = await owner.addTrip({ boats: [a] });
  await owner.addTrip({ boats: [b] });
  await owner.addTrip({ boats: [a], time: '14:00' });
  expect(
    await owner.call(`PATCH /departures/${trip.id}`, { time: '14:00', boatIds: [b.id] }),
  ).toMatchObject({
    time: '14:00',
    postponedFrom: null,
    boats: [{ boatId: b.id }],
  });
});

test('postponing carries bookings over, rechecks the boats and tells the crew once', async () => {
  const boats = [await owner.addBoat()];
  const trip = await owner.addTrip({ boats });
  await owner.addTrip({ boats, date: owner.day(1) });
  const booking = await owner.book(trip);
  const captain = await owner.addStaff('captain');
  await owner.call(`PUT ${boatPath(trip)}/crew`, { captainId: captain.member.id, deckhandIds: [] });
  const postpone = (time, date = owner.day(1)) =>
    owner.request(`POST /departures/${trip.id}/postpone`, { date, time, reason: 'weather' });

  expect(await postpone('10:00')).toMatchObject(refused(409, 'boat_busy'));
  expect(await postpone('10:00', owner.day(-1))).toMatchObject(refused(400, 'invalid'));
  expect((await postpone('05:00', owner.today)).body.fields.time).toMatch(/has passed/);
  expect((await postpone('09:00', owner.today)).body.fields.time).toMatch(/leaves now/);
  expect((await owner.reload(trip)).startAt).toBe(trip.startAt);
  await postpone('14:00');
  expect((await postpone('14:00')).body).toMatchObject({
    status: 'scheduled',
    time: '14:00',
    endTime: '16:00',
    postponedFrom: trip.startAt,
    postponeReason: 'weather',
    retimedAt: expect.any(String),
    seatsBooked: 2,
  });
  expect(await owner.call(`GET /bookings/${booking.id}`)).toEqual(booking);
  expect((await captain.call('GET /notices')).map(({ title }) => title)).toEqual([
    'Trip postponed',
    'You have 1 new trip',
  ]);
});

test('a trip at sea keeps its time and its boat, until it has turned back', async () => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  const path = `/departures/${trip.id}`;
  const countHeads = (leg) =>
    owner.call(`POST ${boatPath(trip)}/head-counts`, { leg, guests: 6, crew: 1 });
  const postpone = () =>
    owner.request(`POST ${path}/postpone`, {
      date: owner.day(1),
      time: '09:00',
      reason: 'weather',
    });
  await countHeads('out');

  expect(await postpone()).toMatchObject(refused(409, 'at_sea'));
  expect(await owner.request(`POST ${path}/cancel`)).toMatchObject(refused(409, 'at_sea'));
  const keepOnly = (boat) => owner.request(`PATCH ${path}`, { boatIds: [trip.boats[boat].boatId] });
  expect(await keepOnly(1)).toMatchObject(refused(409, 'at_sea'));
  expect((await keepOnly(0)).status).toBe(200);

  await countHeads('back');
  expect((await owner.reload(trip)).status).toBe('completed');
  expect((await postpone()).body).toMatchObject({
    status: 'scheduled',
    date: owner.day(1),
    boats: [{ lastLeg: null }],
  });
});

test('editing or retiring an activity leaves its departures as they are', async () => {
  const { id: activityId } = await owner.addActivity();
  const trip = await owner.addTrip({ activityId });
  await owner.call(`PATCH /activities/${activityId}`, {
    name: 'Other',
    durationMin: 30,
    meetingPoint: 'Beach',
    retired: true,
  });
  expect(await owner.reload(trip)).toEqual(trip);
  expect(await tryTrip(owner, { activityId })).toMatchObject(refused(409, 'activity_retired'));
});
