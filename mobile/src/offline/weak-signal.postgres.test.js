import { expect, test } from 'vitest';
import { signUp } from '#testing/company.js';
import { hang, noSignal, until } from '#testing/device.js';
import { testServer } from '#testing/server.js';
import { testDevice } from '#testing/test-device.js';
import { boats } from '@/services/fleet';

const { url } = await testServer();

async function busyDay() {
  const owner = await signUp(url);
  const trips = [];
  while (trips.length < 8) trips.push(await owner.addTrip());
  // With no socket, every request is one that the test has caused.
  const phone = await testDevice(owner, { connectLive: () => () => {} });
  return { owner, trips, phone, cache: phone.workspace().cache };
}

test('when the signal comes and goes, only what failed is asked for again', async () => {
  const { owner, trips, phone, cache } = await busyDay();
  const asked = [];
  let toLose = 0;
  phone.fetch = (to, request) => {
    asked.push(new URL(to).pathname);
    return toLose-- > 0 ? noSignal() : fetch(to, request);
  };

  async function loseRefetchOf(trip) {
    await owner.book(trip, 2);
    [asked.length, toLose] = [0, 1];
    await cache.refresh([{ topic: 'booking', departureId: trip.id }]);
    await until(() => phone.manifest(trip).bookings.length && phone.isFresh(), 'it is fresh');
    return new Set(asked.filter((path) => path.endsWith('/manifest')));
  }

  expect((await loseRefetchOf(trips[0])).size, 'the first loss may have been long').toBe(8);
  await phone.settle();
  expect([...(await loseRefetchOf(trips[1]))]).toEqual([`/departures/${trips[1].id}/manifest`]);
});

test('slow manifests leave connections free, and hold up no write or list', async () => {
  const { owner, trips, phone, cache } = await busyDay();
  let hanging = 0;
  phone.fetch = (to, request) =>
    to.endsWith('/manifest') ? (hanging++, hang(to, request)) : fetch(to, request);
  phone.workspace().catchUp();

  await phone.book(trips[0], 2);
  await expect.poll(async () => (await owner.reload(trips[0])).seatsBooked).toBe(2);
  await owner.addBoat();
  await cache.refresh([{ topic: 'boat' }]);
  expect(phone.workspace().view(boats())).toHaveLength(9);
  expect(hanging).toBe(3);
});
