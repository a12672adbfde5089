import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY, toIso } from '#domain/time.js';
import { bookingFor, PASSWORD, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { jobs as weatherJobs } from '#server/departures/weather/jobs.js';

const sky = { gustKmh: 40, waveM: 2 };
const { url, deps } = await testServer({}, { weather: { live: true, forecast: async () => sky } });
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

    await owner.book(trip, 1, { createdAt: toIso(Date.now() - 32 * DAY) });
    const ids = Array.from({ length: 20 }, () => randomUUID());
    for (const id of ids) await owner.book(trip, 1, { id });
    expect(await owner.request('POST /bookings', bookingFor(trip))).toMatchObject(
      limited('bookings'),
    );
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

test('the weather flag is set above 40 km/h or 2.0 m, refreshed, and reset by a postponement', async () => {
  const owner = await signUp(url);
  const trip = await owner.addTrip();
  expect(trip.weatherFlag).toBe(false);
  sky.gustKmh = 40.1;
  expect((await owner.addTrip()).weatherFlag).toBe(true);
  Object.assign(sky, { gustKmh: 0, waveM: 2.1 });
  await weatherJobs[0].run(deps);
  expect((await owner.reload(trip)).weatherFlag).toBe(true);
  sky.waveM = 1;
  expect(
    (
      await owner.call(`POST /departures/${trip.id}/postpone`, {
        date: owner.day(1),
        time: '09:00',
        reason: 'weather',
      })
    ).weatherFlag,
  ).toBe(false);
});

test('with no SMTP server, mail has failed and its guests are on the list to call', async () => {
  const owner = await signUp(url);
  const trip = await owner.addTrip();
  const { id } = await owner.book(trip, 2, { guestEmail: 'ana@example.com' });
  expect(owner.server.mailReady).toBe(false);
  expect(await owner.call(`GET /message-logs?departureId=${trip.id}`)).toMatchObject([
    { result: 'failed', problem: 'not_set_up' },
  ]);
  expect(await owner.call(`POST /departures/${trip.id}/reminders`)).toMatchObject({
    recipients: 0,
    toCall: [{ id }],
  });
});

test('changing a password needs the old one, and ends the other sign-ins', async () => {
  const phone = await signUp(url);
  const { email } = phone.member;
  const tablet = await phone.enter('login', { email, password: PASSWORD });
  const change = (currentPassword) =>
    phone.request('PUT /me/password', { currentPassword, password: 'following seas' });
  expect(await change('wrong')).toMatchObject(refused(400, 'invalid'));
  await change(PASSWORD);
  expect([
    (await phone.request('GET /boats')).status,
    (await tablet.request('GET /boats')).status,
  ]).toEqual([200, 401]);
  expect(
    (await phone.request('POST /auth/login', { email, password: 'following seas' })).status,
  ).toBe(200);
});
