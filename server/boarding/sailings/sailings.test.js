import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addMinutes } from '#domain/time.js';
import { atTheJetty, minutesAgo } from '#testing/boarding.js';
import { bookingFor, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { tellOfOverdueBoats } from './jobs.js';

const { url, deps } = await testServer();
const owner = await signUp(url);
const { deckhand, scan, admit, board, castOff, backAshore, aboard, atSea, flagsOn, noticesOn } =
  await atTheJetty(owner);

const sailingOn = async (trip) => (await owner.manifest(trip)).sailings[0];
const statusOf = async (trip) => (await owner.reload(trip)).status;
const takeBack = ({ id }, leg, fields) =>
  deckhand.call(`POST /sailings/${id}/take-back`, { leg, ...fields });

async function twoRides() {
  const boats = [await owner.addBoat()];
  return [await owner.addTrip({ boats }), await owner.addTrip({ boats, time: '12:00' })];
}

test('counts flag overloading and differences, and the last return completes the trip', async () => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  await backAshore(trip, 7, { countedAt: minutesAgo(20) });
  await castOff(trip, 8, { countedAt: minutesAgo(60) });
  await castOff(trip, 11, { boat: 1, countedAt: minutesAgo(60) });
  expect(await statusOf(trip)).toBe('scheduled');
  await backAshore(trip, 11, { boat: 1, countedAt: minutesAgo(10) });
  expect(await flagsOn(trip)).toMatchObject([
    { kind: 'over_capacity', detail: '11 guests on Boat B, which has 10 seats' },
    { detail: 'Boat A left with 8 guests and 2 crew, and came back with 7 and 2' },
  ]);
  expect(await statusOf(trip)).toBe('completed');

  expect(await owner.request('POST /bookings', bookingFor(trip))).toMatchObject(
    refused(409, 'departure_closed'),
  );
  const walkUp = await owner.book(trip, 1, { createdAt: minutesAgo(70) });
  expect(await scan(walkUp)).toMatchObject({ reason: 'trip_over', leftAt: expect.any(String) });
  expect((await scan(walkUp, { checkedInAt: minutesAgo(65) })).result).toBe('green');
});

test('a late guest is amber, with when the boat left, until the crew say that they are aboard', async () => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  const late = await owner.book(trip);
  const { countedAt: leftAt } = await castOff(trip, 2);
  const tooLate = { id: null, result: 'amber', reason: 'boat_left', leftAt };
  expect(await scan(late)).toMatchObject(tooLate);
  await backAshore(trip, 2);
  expect(await scan(late)).toMatchObject(tooLate);
  expect((await owner.reload(trip)).boats).toMatchObject([
    { guestsAboard: 0, seatsFree: 0 },
    { seatsFree: 10 },
  ]);
  await admit(late);
  expect(await aboard(trip)).toEqual([2, 0]);
  expect(await flagsOn(trip)).toEqual([]);
});

test('a cast-off that differs from the check-ins is marked until they agree', async () => {
  const trip = await owner.addTrip({ boats: [20] });
  await board(trip, 10);
  const extra = await board(trip, 2);
  await castOff(trip, 10);
  await backAshore(trip, 10);
  const differs = {
    kind: 'checkins_differ',
    detail: 'Boat A cast off with 10 guests, but has 12 checked in',
  };
  expect((await sailingOn(trip)).problems).toEqual([{ ...differs, tone: 'amber' }]);
  expect(await flagsOn(trip)).toMatchObject([differs]);
  await deckhand.call(`DELETE /checkins/${extra.checkins[0].id}`);
  expect(await flagsOn(trip)).toEqual([]);
});

test('undoing every check-in at sea is marked, and making the boat inactive is no overload', async () => {
  const trip = await owner.addTrip();
  const party = await board(trip, 5);
  await castOff(trip, 5);
  await deckhand.call(`DELETE /checkins/${party.checkins[0].id}`);
  await owner.call(`PATCH /bookings/${party.id}`, { status: 'cancelled' });
  await owner.call(`PATCH /boats/${party.boatId}`, { active: false });
  for (const marks of [(await sailingOn(trip)).problems, await flagsOn(trip)])
    expect(marks).toMatchObject([{ kind: 'checkins_differ' }]);
});

test('a recount changes only the figure, and hides neither the earlier one nor its flag', async () => {
  const trip = await owner.addTrip({ boats: [20] });
  const out = await castOff(trip, 13, { countedAt: minutesAgo(60) });
  const back = await backAshore(trip, 11, { countedAt: minutesAgo(5) });
  await castOff(trip, 12);
  await backAshore(trip, 12, { corrects: back.id });
  expect(await sailingOn(trip)).toMatchObject({
    castOffAt: out.countedAt,
    backAt: back.countedAt,
    problems: [],
    counts: [13, 11, 12, 12].map((guests, place) => ({ guests, superseded: place < 2 })),
  });
  expect([await statusOf(trip), await atSea(trip)]).toEqual(['completed', []]);
  expect((await flagsOn(trip))[0].detail).toMatch(/12 guests .* 11 and 2 \(since corrected\)/);
});

test('a flag that was cleared comes back only if its figures change', async () => {
  const trip = await owner.addTrip();
  await castOff(trip, 11);
  await owner.call(`DELETE /flags/${(await flagsOn(trip))[0].id}`);
  await backAshore(trip, 11);
  expect(await flagsOn(trip)).toEqual([]);
  await castOff(trip, 12);
  expect(await flagsOn(trip)).toHaveLength(2);
});

test('each leg can be taken back, and neither a replay nor a late recount revives it', async () => {
  const trip = await owner.addTrip();
  const id = randomUUID();
  const sailing = await castOff(trip, 4, { id });
  await backAshore(trip, 4);
  await takeBack(sailing, 'back');
  expect([await statusOf(trip), (await atSea(trip)).length]).toEqual(['scheduled', 1]);
  await takeBack(sailing, 'out');
  await castOff(trip, 4, { id });
  await castOff(trip, 5, { corrects: id });
  const manifest = await owner.manifest(trip);
  expect(manifest).toMatchObject({ sailings: [], departure: { boats: [{ lastLeg: null }] } });
  expect(manifest.headCounts[0]).toMatchObject({ guests: 4, takenBackBy: 'Sam deckhand' });
});

test('a take-back that arrives late spares a colleague’s cast-off', async () => {
  const trip = await owner.addTrip();
  const mistaken = await castOff(trip, 0, { countedAt: minutesAgo(20) });
  const { countedAt } = await castOff(trip, 7);
  await takeBack(mistaken, 'out', { countIds: [mistaken.id] });
  expect(await atSea(trip)).toMatchObject([{ guests: 7, castOffAt: countedAt }]);
});

test('a boat is overdue half an hour after it was due, and Owners hear of it once', async () => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  const { countedAt } = await castOff(trip, 6, { countedAt: minutesAgo(151) });
  await castOff(trip, 3, { boat: 1, countedAt: minutesAgo(140) });
  expect(await atSea(trip)).toMatchObject([
    { guests: 6, crew: 2, castOffAt: countedAt, dueAt: addMinutes(countedAt, 120), overdue: true },
    { guests: 3, overdue: false },
  ]);
  await Promise.all([tellOfOverdueBoats(deps), tellOfOverdueBoats(deps)]);
  await castOff(trip, 6, { countedAt: minutesAgo(152) });
  await tellOfOverdueBoats(deps);
  expect(await noticesOn(trip)).toMatchObject([
    { title: 'Boat A is overdue', body: expect.stringContaining('may only lack signal') },
  ]);
});

test('time never closes a sailing; an Owner does, and a late count still takes its place', async () => {
  const trip = await owner.addTrip({ date: owner.day(-2) });
  const sailing = await castOff(trip, 6, { countedAt: minutesAgo(45 * 60) });
  expect([await statusOf(trip), (await atSea(trip)).length]).toEqual(['completed', 1]);
  const close = `POST /sailings/${sailing.id}/close`;
  expect(await deckhand.request(close)).toMatchObject(refused(403, 'forbidden'));
  await owner.call(close);
  expect(await sailingOn(trip)).toMatchObject({
    open: false,
    problems: [{ kind: 'return_not_counted' }],
  });
  await backAshore(trip, 5, { countedAt: minutesAgo(43 * 60) });
  expect(await flagsOn(trip)).toMatchObject([{ kind: 'count_differs' }]);
});

test.each([
  ['in order', [0, 1]],
  ['out of order', [1, 0]],
])('a boat’s next cast-off closes its last sailing, arriving %s', async (_name, order) => {
  const rides = await twoRides();
  for (const ride of order) await castOff(rides[ride], 4, { countedAt: minutesAgo(30 - ride) });
  expect(await atSea(rides[0])).toEqual([]);
  expect(await flagsOn(rides[0])).toMatchObject([{ kind: 'return_not_counted' }]);

  await castOff(rides[0], 5);
  expect(await atSea(rides[1]), 'a recount is no cast-off').toHaveLength(1);
  await takeBack(await sailingOn(rides[1]), 'out');
  expect(await atSea(rides[0])).toMatchObject([{ guests: 5 }]);
  expect(await flagsOn(rides[0])).toEqual([]);
});

test('a closing that arrives late leaves open a sailing that was reopened, or begun afresh, since', async () => {
  const close = ({ id }, reopenedAt) => owner.call(`POST /sailings/${id}/close`, { reopenedAt });
  const trip = await owner.addTrip();
  const mistaken = await castOff(trip, 0);
  await takeBack(mistaken, 'out');
  const real = await castOff(trip, 5);
  await close(mistaken, null);
  expect(await atSea(trip)).toMatchObject([{ id: real.id }]);

  await close(real, null);
  await takeBack(real, 'back');
  await close(real, null);
  expect(await atSea(trip)).toHaveLength(1);
  await close(real, (await sailingOn(trip)).out.reopenedAt);
  expect(await atSea(trip)).toEqual([]);
});
