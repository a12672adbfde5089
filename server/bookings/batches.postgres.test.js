import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bookingFor, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { bookInBatch } from './batches.js';

const { url, deps, sql } = await testServer();

/** A company with one trip. Bookings that it starts to `save` in the same tick go as one batch. */
async function desk() {
  const owner = await signUp(url);
  const trip = await owner.addTrip();
  const session = await deps.sessions.find(owner.token);
  const ctx = { ...session, session, deps, now: new Date().toISOString(), announce: () => {} };
  return {
    owner,
    trip,
    save: (partySize, id) => bookInBatch(ctx, bookingFor(trip, partySize, { id })),
    send: (partySize, person = owner, id) =>
      person.request('POST /bookings', bookingFor(trip, partySize, { id })),
  };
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

test('a full boat saves none of its batch, and then refuses only the party that does not fit', async () => {
  const { owner, trip, save, send } = await desk();
  expect((await Promise.all([save(2), save(11), save(3)])).filter(Boolean)).toEqual([]);
  expect(await Promise.all([send(2), send(11), send(3)])).toMatchObject([
    { body: { partySize: 2 } },
    refused(409, 'boat_full'),
    { body: { partySize: 3 } },
  ]);
  expect((await owner.reload(trip)).seatsBooked).toBe(5);
});

test('a booking that the database fails on does not fail the others of its batch', async () => {
  const { save } = await desk();
  expect(await Promise.all([save(2), save(-1)])).toEqual([undefined, undefined]);
});

test('a locked boat holds up only its own bookings', async () => {
  const [locked, free] = [await desk(), await desk()];
  let waiting;
  await deps.db.transaction(async (db) => {
    await db.rows('select from departure_boats where departure_id = $1 for update', [
      locked.trip.id,
    ]);
    expect(await Promise.all([locked.save(2), free.save(3)])).toEqual([undefined, undefined]);
    waiting = locked.send(2);
    expect(await free.send(3)).toMatchObject({ body: { partySize: 3 } });
  });
  expect(await waiting).toMatchObject({ body: { partySize: 2 } });
});

const ENDINGS = {
  removed: ({ owner }, staff) => owner.call(`DELETE /members/${staff.member.id}`),
  'signed out': (_desk, staff) => staff.call('POST /auth/logout'),
  expired: (_desk, { member }) =>
    sql(`update sessions set used_at = now() - '91 days'::interval where member_id = $1`, [
      member.id,
    ]),
};

test.each(Object.keys(ENDINGS))('someone just %s can book and read nothing', async (ending) => {
  const own = await desk();
  const nextRequests = [() => [1], ({ id }) => [1, id], () => [0]];
  for (const next of nextRequests) {
    const staff = await own.owner.addStaff('deckhand');
    const [partySize, id] = next((await own.send(1, staff)).body);
    await ENDINGS[ending](own, staff);
    expect(await own.send(partySize, staff, id)).toMatchObject(refused(401, 'unauthenticated'));
  }
  expect((await own.owner.reload(own.trip)).seatsBooked).toBe(nextRequests.length);
});

test('a subscription that has just ended holds from the next booking', async () => {
  const owner = await signUp(url);
  const trip = await owner.addTrip({ boats: [30] });
  for (let n = 0; n < 20; n++) await owner.book(trip, 1);
  await owner.call('PUT /entitlement', { active: false });
  expect(await owner.request('POST /bookings', bookingFor(trip))).toMatchObject(
    refused(402, 'plan_limit'),
  );
});
