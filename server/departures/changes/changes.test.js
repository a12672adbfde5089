import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MOST_TRIPS } from '#domain/departures/schemas.js';
import { boatPath, newEmail, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { addDaily, makeChange, previewChange } from '#testing/trip-changes.js';

const { url, sql } = await testServer();
const owner = await signUp(url);

const reloadAll = (trips) => Promise.all(trips.map(owner.reload));
const timesOf = async (trips) => (await reloadAll(trips)).map(({ time }) => time);
const codesOf = ({ problems }) => problems.map(({ departureId, code }) => [departureId, code]);
const newsFor = async ({ id }) =>
  (
    await sql('select kind from messages where booking_id = $1 and change_id is not null', [id])
  ).map(({ kind }) => kind);

async function captainOf(trips) {
  const captain = await owner.addStaff('captain');
  for (const trip of trips)
    await owner.call(`PUT ${boatPath(trip)}/crew`, {
      captainId: captain.member.id,
      deckhandIds: [],
    });
  const earlier = (await captain.call('GET /notices')).length;
  return { ...captain, news: async () => (await captain.call('GET /notices')).slice(0, -earlier) };
}

test('a series leaves earlier: the preview changes nothing, and everyone hears once', async () => {
  const trips = await addDaily(owner, 1, 8, { time: '17:00' });
  const booking = await owner.book(trips[1], 3, { guestEmail: newEmail() });
  const captain = await captainOf(trips);

  const plan = await previewChange(owner, trips, {
    action: 'retime',
    byMinutes: -30,
    reason: 'other',
  });
  expect(plan).toMatchObject({
    trips: 8,
    guests: 3,
    crew: 1,
    problems: [],
    moves: [],
    unseated: [],
  });
  expect(await timesOf(trips)).toEqual(Array(8).fill('17:00'));

  const late = await owner.book(trips[2]);
  const key = { 'Idempotency-Key': randomUUID() };
  const first = await plan.confirm(key);
  expect(first.status).toBe(200);
  expect(await plan.confirm(key)).toEqual(first);
  expect(await plan.confirm()).toMatchObject(refused(409, 'bookings_changed'));

  expect(await timesOf(trips)).toEqual(Array(8).fill('16:30'));
  expect([await newsFor(booking), await newsFor(late)]).toEqual([['postpone'], ['postpone']]);
  const [notice, ...others] = await captain.news();
  expect([notice.title, others]).toEqual(['Leaves earlier: 8 of your trips', []]);
  expect(notice.body).toMatch(
    /^Reef snorkel, 17:00, on 8 days from .* to .*: now leaves at 16:30\.$/,
  );
});

test('each problem is listed, any one refuses the whole change, and the rest go without them', async () => {
  const boats = [await owner.addBoat()];
  const trips = await addDaily(owner, 0, 3, { boats });
  const other = await owner.addTrip({ boats, date: owner.day(1), time: '14:30' });
  await owner.call(`POST ${boatPath(trips[0])}/head-counts`, { leg: 'out', guests: 0, crew: 1 });
  await owner.call(`POST /departures/${trips[2].id}/cancel`);

  const change = { action: 'retime', time: '14:00' };
  const plan = await previewChange(owner, trips, change);
  expect(codesOf(plan)).toEqual([
    [trips[0].id, 'at_sea'],
    [trips[1].id, 'boat_busy'],
    [trips[2].id, 'departure_closed'],
  ]);
  expect(plan.problems[1].otherDepartureId).toBe(other.id);
  expect(await plan.confirm()).toMatchObject(refused(409, 'at_sea', { problems: plan.problems }));
  expect(await timesOf(trips)).toEqual(Array(4).fill('09:00'));

  await makeChange(owner, [trips[3]], change);
  expect(await owner.reload(trips[3])).toMatchObject({ time: '14:00', postponedFrom: null });
});

test('a time that the clocks skip is a problem, whether it is named or reached by minutes', async () => {
  const lisbon = await signUp(url, { timeZone: 'Europe/Lisbon' });
  const trips = await addDaily(lisbon, 0, 0, {
    date: '2040-03-24',
    until: '2040-03-26',
    time: '02:15',
  });
  for (const fields of [{ time: '01:30' }, { byMinutes: -45 }]) {
    const { problems } = await previewChange(lisbon, trips, { action: 'retime', ...fields });
    expect(problems).toMatchObject([
      { departureId: trips[1].id, message: expect.stringMatching(/clocks skip 01:30/) },
    ]);
  }
});

test('a late ride offers the rides that follow, as far as the first gap that absorbs it', async () => {
  const { id: activityId } = await owner.addActivity({ durationMin: 30 });
  const rides = await addDaily(owner, 1, 1, {
    activityId,
    times: ['09:00', '09:30', '10:00', '10:30', '11:30'],
  });
  const change = { action: 'retime', byMinutes: 15 };
  const plan = await previewChange(owner, [rides[1]], change);
  expect(codesOf(plan)).toEqual([[rides[1].id, 'boat_busy']]);
  expect(plan.following).toEqual([rides[2].id, rides[3].id]);

  await makeChange(owner, rides.slice(1, 4), change);
  expect(await timesOf(rides)).toEqual(['09:00', '09:45', '10:15', '10:45', '11:30']);

  const piledUp = await previewChange(owner, rides.slice(0, 2), {
    action: 'retime',
    time: '15:00',
  });
  expect(codesOf(piledUp)).toEqual([[rides[1].id, 'boat_busy']]);
});

test('a preview warns of a downtime and of crew who are needed elsewhere', async () => {
  const [trip, other] = [await owner.addTrip(), await owner.addTrip({ date: owner.day(1) })];
  await captainOf([trip, other]);
  const from = { date: owner.day(1), time: '00:00' };
  await owner.call('POST /downtimes', { boatId: trip.boats[0].boatId, from, reason: 'Engine' });
  const plan = await previewChange(owner, [trip], { action: 'retime', byMinutes: 1440 });
  expect(plan.problems).toEqual([]);
  expect(plan.warnings.map(({ code }) => code)).toEqual(['boat_out_of_service', 'crew_conflict']);
});

test('a new meeting point reaches tickets, guests and crew; privacy concerns none of them', async () => {
  const trips = await addDaily(owner, 1, 2);
  const booking = await owner.book(trips[0]);
  const captain = await captainOf([trips[1]]);

  expect(await makeChange(owner, trips, { action: 'edit', private: true })).toMatchObject({
    trips: 2,
    changeId: null,
  });
  await makeChange(owner, trips, { action: 'edit', meetingPoint: 'North pier' });
  expect(
    await makeChange(owner, trips, { action: 'edit', meetingPoint: 'North pier' }),
  ).toMatchObject({ trips: 0 });

  expect(await reloadAll(trips)).toMatchObject(
    Array(2).fill({ meetingPoint: 'North pier', private: true, postponedFrom: null }),
  );
  expect(await owner.call(`GET /t/${booking.ticketCode}`)).toContain('North pier');
  expect(await newsFor(booking)).toHaveLength(1);
  expect(await captain.news()).toMatchObject([
    { title: 'New meeting point', departureId: trips[1].id },
  ]);
});

test('boats change on many trips, except where one holds bookings or is inactive', async () => {
  const trips = await addDaily(owner, 1, 3);
  const [spare, idle] = [
    await owner.addBoat({ name: 'Spare' }),
    await owner.addBoat({ active: false }),
  ];
  const captain = await captainOf(trips);
  await owner.call(`PUT /boats/${spare.id}/usual-crew`, {
    captainId: captain.member.id,
    deckhandIds: [],
  });
  await owner.book(trips[0]);

  const change = { action: 'edit', boatIds: [spare.id] };
  expect(codesOf(await previewChange(owner, trips, change))).toEqual([
    [trips[0].id, 'has_bookings'],
  ]);
  expect(
    codesOf(await previewChange(owner, [trips[1]], { ...change, boatIds: [idle.id] })),
  ).toEqual([[trips[1].id, 'boat_inactive']]);

  await makeChange(owner, trips.slice(1), change);
  expect((await owner.reload(trips[2])).boats).toMatchObject([
    { name: 'Spare', captainId: captain.member.id },
  ]);
  expect(await captain.news()).toMatchObject([{ title: 'Your boat has changed: 2 of your trips' }]);
});

test('a cancelled trip leaves the calendar only if it never had a booking', async () => {
  const trips = await addDaily(owner, 30, 33);
  const replaced = await owner.book(trips[0]);
  const outdated = await previewChange(owner, trips, { action: 'cancel' });
  await owner.call(`PATCH /bookings/${replaced.id}`, { status: 'cancelled' });
  const stays = await owner.book(trips[0]);
  expect(await outdated.confirm()).toMatchObject(refused(409, 'bookings_changed'));

  const moved = await owner.book(trips[1]);
  await owner.call(`PATCH /bookings/${moved.id}`, { departureId: trips[0].id });

  const place = { departureId: trips[2].id, boatId: trips[2].boats[0].boatId };
  await owner.call('POST /holds', { ...place, seats: 4, label: 'Hotel' });

  const made = await makeChange(owner, trips, { action: 'cancel', reason: 'weather' });
  expect(made).toMatchObject({ trips: 4, guests: 4, holds: [{ label: 'Hotel', seatsLeft: 4 }] });
  expect(
    await owner.call(`GET /departures?from=${owner.day(30)}&to=${owner.day(33)}`),
  ).toMatchObject(
    trips.slice(0, 2).map(({ id }) => ({ id, status: 'cancelled', cancelReason: 'weather' })),
  );
  expect(await newsFor(stays)).toEqual(['cancel']);
});

test('guests at the jetty stay aboard for a delay, and step off for another day', async () => {
  const trip = await owner.addTrip();
  await owner.call('POST /checkins', { bookingId: (await owner.book(trip, 4)).id });
  const aboard = async () => (await owner.reload(trip)).boats[0].guestsAboard;

  expect(await makeChange(owner, [trip], { action: 'retime', byMinutes: 30 })).toMatchObject({
    guestsAboard: 0,
  });
  expect(await aboard()).toBe(4);
  expect(await makeChange(owner, [trip], { action: 'retime', byMinutes: 1440 })).toMatchObject({
    guestsAboard: 4,
  });
  expect(await aboard()).toBe(0);
});

test('trips are chosen by activity and time, series, day or downtime', async () => {
  const fresh = await signUp(url);
  const series = await addDaily(fresh, 1, 3, { times: ['09:00', '14:00'] });
  const single = await fresh.addTrip({ date: fresh.day(5) });
  await fresh.addTrip({ date: fresh.day(-1) });
  await fresh.call(`POST /departures/${series[5].id}/cancel`);
  const downtime = await fresh.call('POST /downtimes', {
    boatId: series[0].boats[0].boatId,
    from: { date: fresh.day(2), time: '12:00' },
    reason: 'Engine',
  });

  const chosen = async (query) =>
    (await fresh.call(`GET /departure-choices?${new URLSearchParams(query)}`)).map(({ id }) => id);
  const ids = series.map(({ id }) => id);
  expect(
    await chosen({ activityId: single.activityId, time: '09:00', from: fresh.day(2) }),
  ).toEqual([ids[2], ids[4], single.id]);
  expect(await chosen({ seriesId: series[0].seriesId })).toEqual(ids.slice(0, 5));
  expect(await chosen({ from: fresh.day(-1), to: fresh.day(1) })).toEqual(ids.slice(0, 2));
  expect(await chosen({ downtimeId: downtime.id })).toEqual([ids[3], ids[4]]);
});

test.each([
  [{ action: 'retime' }, 'time'],
  [{ action: 'retime', time: '10:00', byMinutes: 5 }, 'time'],
  [{ action: 'edit' }, 'action'],
  [{ action: 'sink' }, 'action'],
  [{ action: 'rebook', from: '2040-01-01', to: '2040-06-01', reason: 'other' }, 'to'],
  [
    { action: 'cancel', departureIds: Array.from({ length: MOST_TRIPS + 1 }, () => randomUUID()) },
    'departureIds',
  ],
])('a change that makes no sense, or is too large, names its field (%#)', async (change, field) => {
  const reply = await owner.request('POST /departure-changes/preview', {
    departureIds: [randomUUID()],
    ...change,
  });
  expect(reply).toMatchObject(refused(400, 'invalid', { fields: { [field]: expect.any(String) } }));
});
