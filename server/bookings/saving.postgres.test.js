import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bookingFor, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { insertBookings } from './saving.js';

const { url, deps, sql } = await testServer();

/** A company with one trip. Bookings that it starts in the same tick go as one batch. */
async function desk() {
  const owner = await signUp(url);
  const trip = await owner.addTrip();
  const ctx = { ...owner, deps, db: deps.db, now: new Date().toISOString() };
  const save = async (partySize, id = randomUUID()) =>
    (await insertBookings(ctx, [bookingFor(trip, partySize, { id })]))[0];
  return { owner, trip, save };
}

test('bookings that arrive together share a commit, and each gets its own answer', async () => {
  const [one, other] = [await desk(), await desk()];
  const id = randomUUID();
  expect(await Promise.all([one.save(2, id), other.save(3, id)])).toMatchObject([
    { departureId: one.trip.id, partySize: 2 },
    { departureId: other.trip.id, partySize: 3 },
  ]);
  expect(await sql('select distinct xmin::text from bookings where id = $1', [id])).toHaveLength(1);
});

test('one id twice in a batch is one booking', async () => {
  const { owner, trip, save } = await desk();
  const id = randomUUID();
  expect((await Promise.all([save(10, id), save(10, id)])).filter(Boolean)).toHaveLength(1);
  expect((await owner.reload(trip)).seatsBooked).toBe(10);
});

test('a full boat refuses only the party that does not fit', async () => {
  const { owner, trip, save } = await desk();
  expect(await Promise.allSettled([save(2), save(11), save(3)])).toMatchObject([
    { value: { partySize: 2 } },
    { reason: { constraint: 'seats_within_capacity' } },
    { value: { partySize: 3 } },
  ]);
  expect((await owner.reload(trip)).seatsBooked).toBe(5);
});

test('a locked boat holds up only its own bookings', async () => {
  const [locked, free] = [await desk(), await desk()];
  let waiting;
  await deps.db.transaction(async (db) => {
    await db.rows('select from departure_boats where departure_id = $1 for update', [
      locked.trip.id,
    ]);
    waiting = locked.save(2);
    expect(await free.save(3)).toMatchObject({ partySize: 3 });
  });
  expect(await waiting).toMatchObject({ partySize: 2 });
});
