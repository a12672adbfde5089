import { expect, test } from 'vitest';
import { signUp } from '#testing/company.js';
import { testServer } from '#testing/server.js';
import { addDaily, makeChange } from '#testing/trip-changes.js';
import { jobs } from './jobs.js';

const sky = { gustKmh: 40, waveM: 2 };
const { url, deps } = await testServer({}, { weather: { live: true, forecast: async () => sky } });
const owner = await signUp(url);
const refreshFlags = () => jobs[0].run(deps);

test('the weather flag is set above 40 km/h or 2.0 m, refreshed, and reset by a postponement', async () => {
  const trip = await owner.addTrip();
  expect(trip.weatherFlag).toBe(false);
  sky.gustKmh = 40.1;
  expect((await owner.addTrip()).weatherFlag).toBe(true);
  Object.assign(sky, { gustKmh: 0, waveM: 2.1 });
  await refreshFlags();
  expect((await owner.reload(trip)).weatherFlag).toBe(true);
  sky.waveM = 1;
  const tomorrow = { date: owner.day(1), time: '09:00', reason: 'weather' };
  expect((await owner.call(`POST /departures/${trip.id}/postpone`, tomorrow)).weatherFlag).toBe(
    false,
  );
});

test('a flag set by hand outlasts the forecast, and ends when the trip moves', async () => {
  const trips = await addDaily(owner, 1, 3);
  await makeChange(owner, trips, { action: 'edit', weatherFlag: true });
  await refreshFlags();
  await makeChange(owner, [trips[0]], { action: 'retime', byMinutes: 60 });
  await makeChange(owner, [trips[1]], { action: 'edit', weatherFlag: false });
  const reloaded = await Promise.all(trips.map(owner.reload));
  expect(reloaded.map(({ weatherFlag }) => weatherFlag)).toEqual([false, false, true]);
});
