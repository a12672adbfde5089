import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { partiesOf, placesAboard } from '#domain/boarding/aboard.js';
import { boatOn, countSeats, isOpen, seatsLeft, spareSeats } from '#domain/bookings/seats.js';
import { boatPath, bookingFor, refused, signUp } from '#testing/company.js';
import { WRONG_SEATS } from '#testing/seat-audit.js';
import { testServer } from '#testing/server.js';

const { url, sql } = await testServer();

test('seats with people on them are not for sale, except to those people', async () => {
  const owner = await signUp(url);
  const trip = await owner.addTrip();
  const { id } = await owner.book(trip, 8);
  const edit = (changes) => owner.request(`PATCH /bookings/${id}`, changes);
  await edit({ status: 'cancelled' });
  await owner.call('POST /checkins', { bookingId: id, admitted: true });

  expect((await owner.reload(trip)).boats).toMatchObject([{ seatsBooked: 0, seatsFree: 2 }]);
  const three = bookingFor(trip, 3, { seats: 3, label: 'Hotel' });
  for (const call of ['POST /bookings', 'POST /holds'])
    expect(await owner.request(call, three)).toMatchObject(refused(409, 'boat_full'));
  await owner.book(trip, 2);
  expect((await edit({ status: 'confirmed' })).status).toBe(200);
});

// Each gives a request. `place` is a boat of a trip, and `booking` and `hold` are earlier ones.
const STEPS = {
  book: ({ place }) => ['POST /bookings', place],
  resize: ({ booking, size }) => [`PATCH /bookings/${booking.id}`, { partySize: size }],
  move: ({ booking, place: { departureId, boatId } }) => [
    `PATCH /bookings/${booking.id}`,
    { departureId, boatId, ashore: true },
  ],
  cancel: ({ booking }) => [`PATCH /bookings/${booking.id}`, { status: 'cancelled' }],
  restore: ({ booking }) => [`PATCH /bookings/${booking.id}`, { status: 'confirmed' }],
  hold: ({ place, size }) => ['POST /holds', { ...place, seats: size, label: 'Hotel' }],
  draw: ({ place, hold: { id, departureId, boatId } }) => [
    'POST /bookings',
    { ...place, holdId: id, departureId, boatId },
  ],
  release: ({ hold }) => [`DELETE /holds/${hold.id}`],
  board: ({ booking, place, size }) => [
    'POST /checkins',
    { ...place, bookingId: size > 5 ? randomUUID() : booking.id, guests: size, admitted: true },
  ],
  capacity: ({ place, size }) => [`PATCH /boats/${place.boatId}`, { capacity: size + 6 }],
  postpone: ({ trip, size }) => [
    `POST /departures/${trip.id}/postpone`,
    { date: trip.date, time: `1${size}:00`, reason: 'other' },
  ],
  mishap: ({ trip, place, size }) =>
    size % 2
      ? ['POST /downtimes', { boatId: place.boatId, reason: 'Engine' }]
      : [`POST ${boatPath(trip)}/head-counts`, { leg: 'out', guests: size, crew: 1 }],
};

test('after any steps, SQL, the domain and the public link agree, and nothing is oversold', async () => {
  const step = fc.record({
    kind: fc.constantFrom('book', 'book', ...Object.keys(STEPS)),
    pick: fc.nat(99),
    size: fc.integer({ min: 1, max: 7 }),
  });
  const succeeded = new Set();

  async function run(steps) {
    const owner = await signUp(url);
    const { publicSlug } = await owner.call('PUT /public-link', { enabled: true });
    const trips = [
      await owner.addTrip({ boats: [12, 8] }),
      await owner.addTrip({ boats: [9, 14] }),
    ];
    const bookings = [await owner.book(trips[0])];
    const holds = [await owner.call(...STEPS.hold({ place: bookingFor(trips[1]), size: 3 }))];

    for (const { kind, pick, size } of steps) {
      const trip = await owner.reload(trips[pick % 2]);
      const place = bookingFor(trip, size, { boat: (pick >> 1) % 2 });
      const [booking, hold] = [bookings, holds].map((list) => list[pick % list.length]);
      const { status, body } = await owner.request(
        ...STEPS[kind]({ trip, place, size, booking, hold }),
      );
      expect(status).toBeLessThan(500);
      if (status < 300) succeeded.add(kind);
      if (status === 201) ({ book: bookings, draw: bookings, hold: holds })[kind]?.push(body);
      if (kind === 'book')
        expect(status === 201).toBe(isOpen(trip) && size <= spareSeats(boatOn(trip, place.boatId)));

      const manifest = await owner.manifest(trip);
      const aboard = placesAboard(partiesOf(manifest));
      for (const boat of manifest.departure.boats)
        expect(boat).toEqual(countSeats(boat, manifest.bookings, aboard));
      expect(await sql(WRONG_SEATS)).toEqual([]);
    }
    const onSale = (figures) => figures.filter(Boolean).sort();
    const slots = await owner.call(`GET /public/${publicSlug}`);
    expect(onSale(slots.map((slot) => slot.seatsLeft))).toEqual(
      onSale((await Promise.all(trips.map(owner.reload))).map(seatsLeft)),
    );
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 35, maxLength: 40 }), run), {
    seed: 1,
    numRuns: 6,
    unbiased: true,
    endOnFailure: true,
  });
  expect([...succeeded].sort()).toEqual(Object.keys(STEPS).sort());
});
