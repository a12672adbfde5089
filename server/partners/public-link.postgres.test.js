import { expect, test } from 'vitest';
import { seatsLeft } from '#domain/bookings/seats.js';
import { boatPath, refused, signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';

const { url } = await testServer();

async function published() {
  const owner = await signUp(url);
  const { publicSlug } = await owner.call('PUT /public-link', { enabled: true });
  async function lines() {
    const page = await fetch(`${url}/public/${publicSlug}`, { headers: { accept: 'text/html' } });
    return (await page.text()).match(/<li.*?<\/li>/gs).map((line) =>
      line
        .slice(line.indexOf('<time'))
        .replace(/(<[^>]*>|\s)+/g, ' ')
        .trim(),
    );
  }
  return { ...owner, lines, slots: () => owner.call(`GET /public/${publicSlug}`) };
}

test('the public link shows 60 days of seats, and no trip that has left or is cancelled', async () => {
  const owner = await signUp(url);
  await owner.book(await owner.addTrip({ boats: [12, 8] }), 3);
  await owner.addTrip({ time: '05:00' });
  await owner.call(`POST /departures/${(await owner.addTrip()).id}/cancel`);
  for (const days of [60, 61]) await owner.addTrip({ date: owner.day(days) });
  const visit = ({ publicSlug }) => owner.request(`GET /public/${publicSlug}`);
  const unavailable = refused(404, 'not_found', { message: 'Calendar unavailable' });

  const link = await owner.call('PUT /public-link', { enabled: true });
  expect((await visit(link)).body).toEqual([
    { date: owner.today, time: '09:00', activityName: 'Reef snorkel', seatsLeft: 17 },
    { date: owner.day(60), time: '09:00', activityName: 'Reef snorkel', seatsLeft: 10 },
  ]);
  expect((await visit(await owner.call('POST /public-link/regenerate'))).status).toBe(200);
  expect(await visit(link)).toEqual(unavailable);
  expect(await visit(await owner.call('PUT /public-link', { enabled: false }))).toEqual(
    unavailable,
  );
});

test('its figure is the app’s: less bookings, holds, people aboard with no seat, and boats that left', async () => {
  const owner = await published();
  const trip = await owner.addTrip({ boats: [12, 8] });
  const { boatId } = trip.boats[0];
  await owner.book(trip, 3);
  await owner.call('POST /holds', { departureId: trip.id, boatId, seats: 4, label: 'Hotel Mar' });
  const cancelled = await owner.book(trip, 2);
  await owner.call(`PATCH /bookings/${cancelled.id}`, { status: 'cancelled' });
  await owner.call('POST /checkins', { bookingId: cancelled.id, admitted: true });
  await owner.call(`POST ${boatPath(trip, 1)}/head-counts`, { leg: 'out', guests: 0, crew: 1 });
  expect(await owner.slots()).toMatchObject([{ seatsLeft: 3 }]);
  expect(seatsLeft(await owner.reload(trip))).toBe(3);
});

test('the page tells a full trip from one with no boat, hides a private one, and follows the clock', async () => {
  const owner = await published();
  await owner.book(await owner.addTrip(), 10);
  const [{ boatId }] = (await owner.addTrip({ time: '12:00' })).boats;
  await owner.call('POST /downtimes', { boatId, reason: 'Engine' });
  await owner.addTrip({ time: '14:00', private: true });
  await owner.addTrip({ time: '17:30' });
  expect(await owner.lines()).toEqual([
    '09:00 Reef snorkel Full',
    '12:00 Reef snorkel Unavailable',
    '17:30 Reef snorkel 10 left',
  ]);

  await owner.call('PATCH /company', { clockHours: 12 });
  expect((await owner.lines()).at(-1)).toBe('5:30 pm Reef snorkel 10 left');
  expect((await owner.slots()).at(-1).time).toBe('17:30');
});
