import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY, toIso } from '#domain/time.js';
import { bookingFor, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';

const { url, sql } = await testServer();
const limited = (limit) => refused(402, 'plan_limit', { limit });

describe('the free plan', () => {
  test('has one boat, one activity, 20 bookings a month, and no link or reminders', async () => {
    const owner = await signUp(url, { subscribed: false });
    const trip = await owner.addTrip({ boats: [100] });
    await expect(owner.addBoat()).rejects.toThrow('plan_limit');
    await expect(owner.addActivity()).rejects.toThrow('plan_limit');
    const spare = await owner.addBoat({ active: false });
    expect(await owner.request(`PATCH /boats/${spare.id}`, { active: true })).toMatchObject(
      limited('boats'),
    );
    expect(await owner.request('PUT /public-link', { enabled: true })).toMatchObject(
      limited('publicLink'),
    );
    expect(await owner.request(`POST /departures/${trip.id}/reminders`)).toMatchObject(
      limited('reminders'),
    );

    const lastMonth = toIso(Date.now() - 32 * DAY);
    const old = await owner.book(trip, 1);
    await sql('update bookings set received_at = $2 where id = $1', [old.id, lastMonth]);
    const ids = Array.from({ length: 20 }, () => randomUUID());
    for (const id of ids) await owner.book(trip, 1, { id });
    for (const createdAt of [undefined, lastMonth])
      expect(
        await owner.request('POST /bookings', bookingFor(trip, 1, { createdAt })),
      ).toMatchObject(limited('bookings'));
    expect(
      (await owner.request('POST /bookings', bookingFor(trip, 1, { id: ids[19] }))).status,
    ).toBe(200);
    expect((await owner.reload(trip)).seatsBooked).toBe(21);
  });

  test('after a lapse still reads, boards, cancels and postpones', async () => {
    const owner = await signUp(url);
    const trip = await owner.addTrip({ boats: [10, 10] });
    const booking = await owner.book(trip, 2, { boat: 1, guestEmail: 'ana@example.com' });
    const { publicSlug } = await owner.call('PUT /public-link', { enabled: true });
    await owner.call('PUT /entitlement', { active: true, expiresAt: toIso(Date.now() - 1000) });

    expect((await owner.request(`GET /public/${publicSlug}`)).status).toBe(404);
    expect(await owner.call('GET /boats')).toHaveLength(2);
    expect((await owner.call('POST /checkins', { bookingId: booking.id })).result).toBe('green');
    await owner.call(`POST /departures/${trip.id}/postpone`, {
      date: owner.day(1),
      time: '09:00',
      reason: 'weather',
    });
    await owner.call(`POST /departures/${trip.id}/cancel`);
    expect(
      (await owner.call(`GET /message-logs?departureId=${trip.id}`)).map(({ kind }) => kind),
    ).toEqual(['cancel', 'postpone', 'ticket']);
  });
});
