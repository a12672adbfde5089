import { afterAll, expect, test } from 'vitest';
import { newEmail, refused, signUp } from '#testing/company.js';
import { WRONG_SEATS } from '#testing/seat-audit.js';
import { testServer } from '#testing/server.js';
import { startSmtp } from '#testing/smtp.js';
import { addDaily, makeChange, previewChange } from '#testing/trip-changes.js';

const smtp = await startSmtp();
afterAll(smtp.stop);
const { url, sql } = await testServer({ SMTP_URL: smtp.url });

/** Today's trip with parties of these sizes, and the same trip with 10 seats on each of two more days. */
async function storm(sizes, fields = () => ({})) {
  const owner = await signUp(url);
  const trip = await owner.addTrip({ boats: [30] });
  const later = await addDaily(owner, 1, 2);
  const bookings = [];
  for (const size of sizes) bookings.push(await owner.book(trip, size, fields()));
  const change = { action: 'rebook', from: owner.day(1), to: owner.day(2), reason: 'weather' };
  const preview = (more) => previewChange(owner, [trip], { ...change, ...more });
  const reload = ({ id }) => owner.call(`GET /bookings/${id}`);
  return { owner, trip, later, bookings, change, preview, reload };
}

const idsIn = (parties) => parties.map(({ bookingId }) => bookingId);

test('parties move whole, keep their tickets and get one email with the reason and new time', async () => {
  const { owner, trip, later, bookings, preview, reload } = await storm([4, 4, 3, 3, 3, 3], () => ({
    guestEmail: newEmail(),
  }));
  await expect
    .poll(() => bookings.flatMap(({ guestEmail }) => smtp.mailTo(guestEmail)))
    .toHaveLength(6);
  await owner.call('POST /checkins', { bookingId: bookings[0].id });

  const plan = await preview();
  expect(plan).toMatchObject({ trips: 1, guests: 20, guestsAboard: 4, unseated: [] });
  expect((await plan.confirm()).body.moves).toEqual(plan.moves);
  expect(await plan.confirm()).toMatchObject(refused(409, 'bookings_changed'));

  expect(await owner.call(`GET /departures?from=${owner.today}&to=${owner.day(2)}`)).toMatchObject([
    { id: trip.id, status: 'cancelled', seatsBooked: 0, boats: [{ guestsAboard: 0 }] },
    ...later.map(({ id }) => ({ id, seatsBooked: 10 })),
  ]);
  for (const booking of bookings) {
    const { departureId } = plan.moves.find(({ bookingId }) => bookingId === booking.id);
    expect(await reload(booking)).toMatchObject({
      departureId,
      ticketCode: booking.ticketCode,
      checkedInAt: null,
    });
    await expect.poll(() => smtp.mailTo(booking.guestEmail)[1]?.text).toMatch(/weather[^]*09:00/);
  }
  expect(await sql('select from messages where company_id = $1', [owner.company.id])).toHaveLength(
    12,
  );
  expect(await sql(WRONG_SEATS)).toEqual([]);
});

test('no guest goes onto a private trip, another activity, a broken boat or held seats', async () => {
  const { owner, later, preview } = await storm([4]);
  await owner.call(`PATCH /departures/${later[0].id}`, { private: true });
  await owner.call('POST /holds', {
    departureId: later[1].id,
    boatId: later[1].boats[0].boatId,
    seats: 7,
    label: 'Hotel',
  });
  await owner.addTrip({
    date: owner.day(1),
    activityId: (await owner.addActivity({ name: 'Fishing' })).id,
  });
  const broken = await owner.addTrip({ date: owner.day(1) });
  await owner.call('POST /faults', {
    boatId: broken.boats[0].boatId,
    description: 'No steering',
    canSail: false,
  });
  await owner.addTrip({ time: '01:00' });

  expect(await preview({ from: owner.today })).toMatchObject({
    moves: [],
    unseated: [{ partySize: 4 }],
  });
});

test('those who do not fit are told, and need attention until moved or dismissed', async () => {
  const { owner, trip, bookings, change, preview } = await storm([11, 12, 2], () => ({
    guestEmail: newEmail(),
  }));
  await (await preview()).confirm();
  const waiting = async () =>
    (await owner.call('GET /unseated-bookings')).map(({ partySize }) => partySize).sort();
  expect(await waiting()).toEqual([11, 12]);
  await expect
    .poll(() =>
      smtp
        .mailTo(bookings[0].guestEmail)
        .map(({ subject }) => subject)
        .join(),
    )
    .toMatch(/Cancelled/);

  await owner.addTrip({ boats: [11], date: owner.day(3) });
  await makeChange(owner, [trip], { ...change, to: owner.day(3) });
  expect(await waiting()).toEqual([12]);
  await owner.call(`DELETE /unseated-bookings/${bookings[1].id}`);
  expect(await waiting()).toEqual([]);
  expect(
    await sql(`select from messages where booking_id = $1 and kind = 'cancel'`, [bookings[1].id]),
  ).toHaveLength(1);
});

test('the Owner can send a party to a trip, drop one, or name the only trip to use', async () => {
  const { owner, later, bookings, preview, reload } = await storm([6, 6, 2]);
  const choose = (...departureIds) => ({
    choices: departureIds.map((departureId, index) => ({
      bookingId: bookings[index].id,
      departureId,
    })),
  });
  expect((await preview(choose(later[1].id, later[1].id))).problems).toMatchObject([
    { code: 'boat_full' },
  ]);
  expect((await preview({ targetIds: [later[1].id] })).moves).toMatchObject(
    Array(2).fill({ departureId: later[1].id }),
  );

  const plan = await preview(choose(later[1].id, null));
  expect(plan.unseated).toMatchObject([{ bookingId: bookings[1].id, dropped: true }]);
  await plan.confirm();
  expect((await reload(bookings[0])).departureId).toBe(later[1].id);
  expect((await reload(bookings[2])).departureId).toBe(later[0].id);
  expect(await owner.call('GET /unseated-bookings')).toEqual([]);
});

test('the parts of a split party go on one trip, or none of them goes', async () => {
  const { owner, change } = await storm([]);
  const trip = await owner.addTrip({ boats: [8, 8] });
  await owner.call('POST /split-bookings', {
    departureId: trip.id,
    guestName: 'Wedding',
    parts: trip.boats.map(({ boatId }) => ({ boatId, partySize: 7 })),
  });
  expect((await makeChange(owner, [trip], change)).moves).toEqual([]);
  const waiting = await owner.call('GET /unseated-bookings');
  expect(waiting).toMatchObject([{ partySize: 14 }]);
  await owner.call(`DELETE /unseated-bookings/${waiting[0].id}`);
  expect(await owner.call('GET /unseated-bookings')).toEqual([]);

  const { id: departureId } = await owner.addTrip({ boats: [8, 8], date: owner.day(2) });
  expect((await makeChange(owner, [trip], change)).moves).toMatchObject([
    { departureId },
    { departureId },
  ]);
});

test('a plan holds while its seats are free, even if a new one would differ', async () => {
  const { owner, later, bookings, preview, reload } = await storm([4]);
  const inTheWay = await owner.book(later[0], 8);
  const plan = await preview();
  await owner.call(`PATCH /bookings/${inTheWay.id}`, { status: 'cancelled' });
  await owner.book(later[1], 6);
  await owner.addTrip({ boats: [2], date: owner.day(1), time: '06:00' });
  expect((await preview()).moves).toMatchObject([{ departureId: later[0].id }]);

  expect(idsIn((await plan.confirm()).body.moves)).toEqual([bookings[0].id]);
  expect((await reload(bookings[0])).departureId).toBe(later[1].id);
});

test.each([
  ['its seats are sold', ({ owner, later }) => owner.book(later[0], 7)],
  ['the called-off trip gains a party', ({ owner, trip }) => owner.book(trip, 1)],
  [
    'a party grows',
    ({ owner, bookings }) => owner.call(`PATCH /bookings/${bookings[0].id}`, { partySize: 5 }),
  ],
  [
    'its trip moves',
    ({ owner, later }) => owner.call(`PATCH /departures/${later[0].id}`, { time: '15:00' }),
  ],
  [
    'its trip turns private',
    ({ owner, later }) => owner.call(`PATCH /departures/${later[0].id}`, { private: true }),
  ],
])('a plan no longer holds once %s', async (_, meanwhile) => {
  const day = await storm([4]);
  const plan = await day.preview();
  await meanwhile(day);
  expect(await plan.confirm()).toMatchObject(refused(409, 'bookings_changed'));
  expect((await day.owner.reload(day.trip)).status).toBe('scheduled');
});
