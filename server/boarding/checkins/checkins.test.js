import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { tally } from '#domain/boarding/aboard.js';
import { boatProblems } from '#domain/boarding/problems.js';
import { atTheJetty, minutesAgo } from '#testing/boarding.js';
import { bookingFor, refused, signUp } from '#testing/company.js';
import { scanCases } from '#testing/scan-cases.js';
import { testServer } from '#testing/server.js';

const { url } = await testServer();
const owner = await signUp(url);
const { deckhand, scan, admit, board, aboard, flagsOn } = await atTheJetty(owner);

test('the table of scan cases', async () => {
  for (const { code, target, verdict } of await scanCases(owner)) {
    const reply = await deckhand.call('POST /checkins', { code, ...target });
    expect(reply).toMatchObject(verdict);
    expect(reply.id !== null, `${verdict.reason} records only if green`).toBe(
      verdict.result === 'green',
    );
    if (verdict.reason === 'unknown') expect(reply.booking).toBeNull();
  }
});

test('the earliest check-in wins, and a time in the future becomes now', async () => {
  const booking = await owner.book(await owner.addTrip());
  const first = await scan(booking, { checkedInAt: minutesAgo(-600) }, owner);
  expect(first.booking.checkedInAt <= minutesAgo(0)).toBe(true);
  const earlier = minutesAgo(10);
  await scan(booking, { checkedInAt: earlier });
  expect(await scan(booking, { checkedInAt: minutesAgo(5) }, owner)).toMatchObject({
    result: 'amber',
    booking: { checkedInAt: earlier, checkedInBy: deckhand.member.uid, guestsAboard: 2 },
  });
});

test('a count can be lowered and the rest boarded later, with nothing flagged', async () => {
  const trip = await owner.addTrip();
  const booking = await owner.book(trip, 5);
  const { id } = await scan(booking);
  expect(
    (await scan(booking, { guests: 3, replaces: id, admitted: true })).booking.guestsAboard,
  ).toBe(3);
  expect(await scan(booking)).toMatchObject({
    reason: 'partly_aboard',
    booking: { guestsAboard: 3 },
  });
  expect(
    (await scan(booking, { guests: 5, topUp: true, admitted: true })).booking.guestsAboard,
  ).toBe(5);
  expect(await flagsOn(trip)).toEqual([]);
});

test('a replay answers as the first time, and never revives an undone check-in', async () => {
  const booking = await owner.book(await owner.addTrip());
  const fields = { id: randomUUID(), admitted: true };
  await scan(booking, fields);
  expect((await scan(booking, fields)).result).toBe('green');
  await deckhand.call(`DELETE /checkins/${fields.id}`);
  expect((await scan(booking, fields)).booking).toMatchObject({
    guestsAboard: 0,
    checkedInAt: null,
  });
});

test('boarding is a fact: cancelled, doubled, moved and unsaved parties count once and are flagged', async () => {
  const trip = await owner.addTrip({ boats: [20] });
  const [cancelled, doubled, moved] = [
    await owner.book(trip, 1),
    await owner.book(trip, 2),
    await owner.book(trip, 4),
  ];
  await owner.call(`PATCH /bookings/${cancelled.id}`, { status: 'cancelled' });
  await owner.call(`PATCH /bookings/${moved.id}`, { departureId: (await owner.addTrip()).id });
  for (const booking of [cancelled, doubled, doubled, moved, { id: randomUUID(), partySize: 8 }]) {
    await scan(booking, { ...bookingFor(trip), guests: booking.partySize, admitted: true });
  }
  expect(tally(await owner.manifest(trip))).toMatchObject({ expected: 2, aboard: 15, toCome: 0 });
  const flags = await flagsOn(trip);
  expect(flags.map(({ kind }) => kind)).toEqual([
    'unknown',
    'other_departure',
    'already_aboard',
    'booking_cancelled',
  ]);
  await owner.call(`DELETE /flags/${flags[0].id}`);
  expect(await flagsOn(trip)).toHaveLength(3);
});

test('a ticket admitted on two boats counts once on each, and is flagged with both counts', async () => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  const party = await owner.book(trip, 5);
  await admit(party);
  await admit(party, { boatId: trip.boats[1].boatId, guests: 3 });
  expect(await aboard(trip)).toEqual([5, 3]);
  expect(await flagsOn(trip)).toMatchObject([
    { detail: 'Ana Díaz was admitted twice on one ticket: 5 on Boat A, and 3 on Boat B' },
  ]);
});

test('a no-show admitted offline, whose seats went to a walk-up, overloads the boat and is flagged', async () => {
  const trip = await owner.addTrip({ boats: [12] });
  await board(trip, 8);
  const absent = await owner.book(trip, 4);
  await deckhand.call(`PUT /bookings/${absent.id}/no-show`, { noShow: true });
  await owner.call(`POST /bookings/${absent.id}/release`);
  await board(trip, 4);
  await admit(absent);
  const overload = { kind: 'over_capacity', detail: '16 guests on Boat A, which has 12 seats' };
  expect(await flagsOn(trip)).toMatchObject([{ kind: 'booking_cancelled' }, overload]);
  expect(boatProblems(await owner.manifest(trip), absent.boatId)).toEqual([
    { ...overload, tone: 'red' },
  ]);
});

test('undoing the rest of a party leaves those who boarded first', async () => {
  const trip = await owner.addTrip();
  const party = await owner.book(trip, 5);
  await scan(party, { guests: 3 });
  await deckhand.call(`DELETE /checkins/${(await scan(party, { guests: 5 })).id}`);
  expect(await aboard(trip)).toEqual([3]);
});

test('a no-show’s seats are released without an email, unless the party has boarded after all', async () => {
  const trip = await owner.addTrip();
  const [absent, late] = [
    await owner.book(trip, 4, { guestEmail: 'ana@example.com' }),
    await owner.book(trip, 3),
  ];
  for (const { id } of [absent, late])
    await deckhand.call(`PUT /bookings/${id}/no-show`, { noShow: true });
  await scan(late);
  expect(await owner.request(`POST /bookings/${late.id}/release`)).toMatchObject(
    refused(409, 'not_no_show'),
  );
  await owner.call(`POST /bookings/${absent.id}/release`);
  expect((await owner.reload(trip)).seatsBooked).toBe(3);
  expect(await owner.call(`GET /message-logs?departureId=${trip.id}`)).toMatchObject([
    { kind: 'ticket' },
  ]);
});

test('the CSV keeps every script, runs nothing as a formula, and holds no ticket code', async () => {
  const trip = await owner.addTrip();
  await owner.book(trip, 2, {
    guestName: '=HYPERLINK("x")',
    guestPhone: '+351912',
    notes: '@a, "b"\nc',
  });
  await owner.book(trip, 1, { guestName: '王小明', guestPhone: '07700900123' });
  const reply = await fetch(`${url}/departures/${trip.id}/manifest.csv`, {
    headers: { Authorization: `Bearer ${owner.token}` },
  });
  const rows = Buffer.from(await reply.arrayBuffer())
    .toString()
    .split('\r\n');
  expect(rows).toEqual([
    '\uFEFFBoat,Guest,Party,Aboard,Status,Checked in,Phone,Email,Notes',
    `Boat A,"'=HYPERLINK(""x"")",2,0,Expected,,"'+351912",,"'@a, ""b""\nc"`,
    `Boat A,王小明,1,0,Expected,,"'07700900123",,`,
  ]);
});
