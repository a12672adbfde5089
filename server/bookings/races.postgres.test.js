import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { describe, expect, test } from 'vitest';
import { boatPath, bookingFor, signUp } from '#testing/company.js';
import { WRONG_SEATS } from '#testing/seat-audit.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { listen } from '#testing/sockets.js';
import { createClient } from '../../demo/client.js';

/** Two servers that start together on one empty database. */
async function twoServers() {
  const database = await emptyDatabase();
  const [one, two] = await Promise.all([testServer(database), testServer(database)]);
  const owner = await signUp(one.url);
  return {
    owner,
    sql: one.sql,
    other: { ...createClient(two.url, owner.token), token: owner.token },
  };
}

// Each prepares a call that takes, or takes away, six of the ten seats on a trip's first boat.
const PATHS = {
  book: (_owner, trip) => ['POST /bookings', bookingFor(trip, 6)],
  split: (_owner, trip) => [
    'POST /split-bookings',
    { ...bookingFor(trip), parts: trip.boats.map(({ boatId }) => ({ boatId, partySize: 6 })) },
  ],
  hold: (_owner, trip) => ['POST /holds', { ...bookingFor(trip), seats: 6, label: 'Hotel' }],
  async draw(owner, trip) {
    const { id } = await owner.call('POST /holds', { ...bookingFor(trip), seats: 3, label: 'Inn' });
    return ['POST /bookings', bookingFor(trip, 6, { holdId: id })];
  },
  enlarge: async (owner, trip) => [
    `PATCH /bookings/${(await owner.book(trip, 1)).id}`,
    { partySize: 7 },
  ],
  move: async (owner, trip) => [
    `PATCH /bookings/${(await owner.book(trip, 6, { boat: 1 })).id}`,
    { boatId: trip.boats[0].boatId },
  ],
  async restore(owner, trip) {
    const call = `PATCH /bookings/${(await owner.book(trip, 6)).id}`;
    await owner.call(call, { status: 'cancelled' });
    return [call, { status: 'confirmed' }];
  },
  'lower capacity': (_owner, trip) => [`PATCH /boats/${trip.boats[0].boatId}`, { capacity: 4 }],
  postpone: (owner, trip) => [
    `POST /departures/${trip.id}/postpone`,
    { date: owner.day(1), time: '09:00', reason: 'weather' },
  ],
  downtime: (_owner, trip) => [
    'POST /downtimes',
    { boatId: trip.boats[0].boatId, reason: 'Engine' },
  ],
  async swap(owner, trip) {
    await owner.book(trip, 4);
    const { id: replacementId } = await owner.addBoat({ capacity: 4 });
    const { fingerprint } = await owner.call(
      `GET ${boatPath(trip)}/reseating?replacementId=${replacementId}`,
    );
    return [`POST ${boatPath(trip)}/reseating`, { replacementId, fingerprint }];
  },
};

/** Runs a path against twelve single bookings from the other server, spread around it. */
async function race({ owner, other }, path) {
  const trip = await owner.addTrip({ boats: [10, 10] });
  const call = await PATHS[path](owner, trip);
  const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  const [outcome, ...replies] = await Promise.all([
    owner.request(...call),
    ...times(12, (n) =>
      after(n).then(() =>
        other.request('POST /bookings', bookingFor(trip, 1, { guestName: 'Racer' })),
      ),
    ),
  ]);
  return { trip, outcome, replies };
}

/** Eight holds and eight bookings of a seat each. Either kind alone would fit the boat of ten. */
async function holdsAgainstBookings({ owner, other }) {
  const trip = await owner.addTrip();
  const one = bookingFor(trip, 1, { seats: 1, label: 'Phone', forDevice: true });
  const replies = await Promise.all(
    times(16, (n) =>
      n % 2 ? other.request('POST /bookings', one) : owner.request('POST /holds', one),
    ),
  );
  return { trip, holds: replies.map(({ body }) => body).filter((body) => body.seatsLeft) };
}

async function seatsTaken(owner, trip) {
  const { seatsBooked, seatsHeld } = await owner.reload(trip);
  return seatsBooked + seatsHeld;
}

describe('with the guard', async () => {
  const servers = await twoServers();
  const { owner, other, sql } = servers;

  test.each(Object.keys(PATHS))('%s never oversells or loses a booking', async (path) => {
    for (let round = 0; round < 5; round++) {
      const { trip, outcome, replies } = await race(servers, path);
      expect([outcome, ...replies].filter(({ status }) => status >= 500)).toEqual([]);
      const acknowledged = replies
        .filter(({ status }) => status === 201)
        .map(({ body }) => body.id);
      const saved = (await owner.manifest(trip)).bookings.filter(
        ({ guestName }) => guestName === 'Racer',
      );
      expect(saved.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
    }
    expect(await sql(WRONG_SEATS)).toEqual([]);
  });

  test('one id sent to both servers at once is one booking, with no false "Boat full"', async () => {
    const booking = bookingFor(await owner.addTrip(), 10, { id: randomUUID() });
    const replies = await Promise.all(
      times(8, (n) => [owner, other][n % 2].request('POST /bookings', booking)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(7).fill(200), 201]);
  });

  test('holds and bookings that race fill a boat exactly, and each hold is then good', async () => {
    const { trip, holds } = await holdsAgainstBookings(servers);
    expect(await seatsTaken(owner, trip)).toBe(10);
    await Promise.all(
      holds.flatMap(({ id }) => [
        owner.book(trip, 1, { holdId: id }),
        other.request('POST /bookings', bookingFor(trip, 1)),
      ]),
    );
    expect(await owner.reload(trip)).toMatchObject({ seatsBooked: 10, seatsHeld: 0 });
  });

  test('opposite moves do not deadlock', async () => {
    const trip = await owner.addTrip({ boats: [40, 40] });
    const bookings = await Promise.all(times(30, (n) => owner.book(trip, 1, { boat: n % 2 })));
    const replies = await Promise.all(
      bookings.map(({ id }, n) =>
        [owner, other][n % 2].request(`PATCH /bookings/${id}`, {
          boatId: trip.boats[1 - (n % 2)].boatId,
        }),
      ),
    );
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  });

  test('the free plan’s last booking is sold once', async () => {
    const free = await signUp(owner.url, { subscribed: false });
    const trip = await free.addTrip({ boats: [100] });
    const replies = await Promise.all(
      times(30, () => free.request('POST /bookings', bookingFor(trip, 1))),
    );
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(20);
  });

  test('changes and removals reach sockets on the other server', async () => {
    const staff = await owner.addStaff('deckhand');
    const socket = await listen({ url: other.url, token: staff.token });
    const { id, departureId } = await owner.book(await owner.addTrip());
    await expect.poll(() => socket.heard).toContainEqual(['booking:changed', { id, departureId }]);
    await owner.call(`DELETE /members/${staff.member.id}`);
    await expect.poll(() => socket.connected).toBe(false);
  });
});

test('control: without the guard, the same races oversell', async () => {
  const servers = await twoServers();
  await servers.sql('alter table departure_boats drop constraint seats_within_capacity');
  expect(await seatsTaken(servers.owner, (await holdsAgainstBookings(servers)).trip)).toBe(16);
  for (const path of [
    'book',
    'split',
    'hold',
    'draw',
    'enlarge',
    'move',
    'restore',
    'lower capacity',
    'postpone',
  ]) {
    const { trip } = await race(servers, path);
    const [boat] = (await servers.owner.reload(trip)).boats;
    expect(boat.seatsBooked + boat.seatsHeld, path).toBeGreaterThan(boat.capacity);
  }
});
