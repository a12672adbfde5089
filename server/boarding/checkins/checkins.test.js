import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { tally } from '#domain/boarding/aboard.js';
import { MINUTE, toIso } from '#domain/time.js';
import { boatPath, bookingFor, refused, signUp } from '#testing/company.js';
import { scanCases } from '#testing/scan-cases.js';
import { testServer } from '#testing/server.js';

const { url } = await testServer();
const owner = await signUp(url);
const deckhand = await owner.addStaff('deckhand');
const minutesAgo = (minutes) => toIso(Date.now() - minutes * MINUTE);
const scan = (booking, fields, who = deckhand) =>
  who.call('POST /checkins', { bookingId: booking.id, ...fields });
const flagsOn = async (trip) =>
  (await owner.call('GET /flags')).filter(({ departureId }) => departureId === trip.id);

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
  expect(tally(await owner.manifest(trip))).toEqual({ expected: 2, aboard: 15, toCome: 0 });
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

test('after a postponement to another day, earlier check-ins do not count, even late ones', async () => {
  const trip = await owner.addTrip();
  const [early, late] = [await owner.book(trip), await owner.book(trip)];
  await scan(early);
  const postpone = (date) =>
    owner.call(`POST /departures/${trip.id}/postpone`, { date, time: '15:00', reason: 'weather' });
  await postpone(owner.today);
  expect(tally(await owner.manifest(trip)).aboard).toBe(2);
  await postpone(owner.day(1));
  await scan(late, { admitted: true, checkedInAt: minutesAgo(5) });
  expect(tally(await owner.manifest(trip)).aboard).toBe(0);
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

test('head counts flag overloading and differences, and the last return completes the trip', async () => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  const count = (boat, leg, guests, ago) =>
    deckhand.call(`POST ${boatPath(trip, boat)}/head-counts`, {
      leg,
      guests,
      crew: 2,
      countedAt: minutesAgo(ago),
    });
  await count(0, 'back', 7, 20);
  await count(0, 'out', 8, 60);
  await count(1, 'out', 11, 60);
  expect((await owner.reload(trip)).status).toBe('scheduled');
  await count(1, 'back', 11, 10);
  expect((await flagsOn(trip)).map(({ kind }) => kind)).toEqual(['over_capacity', 'count_differs']);
  expect((await owner.reload(trip)).status).toBe('completed');

  expect(await owner.request('POST /bookings', bookingFor(trip))).toMatchObject(
    refused(409, 'departure_closed'),
  );
  const walkUp = await owner.book(trip, 1, { createdAt: minutesAgo(70) });
  expect((await scan(walkUp)).reason).toBe('trip_over');
  expect((await scan(walkUp, { checkedInAt: minutesAgo(65) })).result).toBe('green');
  await count(1, 'out', 10, 0);
  expect((await owner.reload(trip)).status).toBe('scheduled');
});

test('the CSV keeps every script, and runs nothing as a formula', async () => {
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
    .replace(/"[\w-]{19}"/g, 'CODE')
    .split('\r\n');
  expect(rows[0]).toMatch(/^\uFEFF"Boat","Guest"/);
  expect(rows.slice(1)).toEqual([
    `"Boat A","'=HYPERLINK(""x"")",2,0,"Expected",,"'+351912",,CODE,"'@a, ""b""\nc"`,
    `"Boat A","王小明",1,0,"Expected",,"'07700900123",,CODE,""`,
    '',
  ]);
});
