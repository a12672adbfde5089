import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { DAY } from '#domain/time.js';
import { fillTrips } from '#testing/bulk.js';
import { signUp } from '#testing/company.js';
import { callsIn, hang, noSignal, until } from '#testing/device.js';
import { testServer } from '#testing/server.js';
import { testDevice } from '#testing/test-device.js';
import { manifest } from '@/services/departures';
import { boats } from '@/services/fleet';

const { url, sql } = await testServer();

async function busyDay() {
  const owner = await signUp(url);
  const trips = [await owner.addTrip({ boats: [300] })];
  await fillTrips(sql, owner, { parties: 200 });
  while (trips.length < 8) trips.push(await owner.addTrip());
  // With no socket, every request is one that the test has caused.
  const phone = await testDevice(owner, { connectLive: () => () => {} });
  const traffic = { manifests: [], bytes: 0, toLose: 0 };
  phone.fetch = async (to, request) => {
    if (traffic.toLose-- > 0) return noSignal();
    traffic.manifests.push(...callsIn(to, request).filter((call) => call.endsWith('/manifest')));
    const reply = await fetch(to, request);
    const received = gzipSync(await reply.clone().text());
    traffic.bytes += (request.body?.length ?? 0) + received.length;
    return reply;
  };
  return { owner, trips, phone, traffic, cache: phone.workspace().cache };
}

const readOf = (trip) => `GET ${manifest(trip.id).path}`;

test('one booking on a trip of 200 parties costs another device under 3 kB', async () => {
  const { owner, trips, phone, traffic, cache } = await busyDay();
  await owner.book(trips[0], 2);
  await cache.refresh([{ topic: 'booking', departureId: trips[0].id }]);
  await until(phone.isFresh, 'it is fresh');
  expect(phone.manifest(trips[0])).toEqual(await owner.manifest(trips[0]));
  expect(traffic.bytes).toBeLessThan(3000);
});

test('catching up asks only for the manifests that changed, and renews the age of all', async () => {
  const { owner, trips, phone, traffic, cache } = await busyDay();
  const storedKey = `cache:${manifest(trips[0].id).path}`;
  const yesterday = new Date(Date.now() - DAY).toISOString();
  const old = JSON.stringify({ ...JSON.parse(phone.rows.get(storedKey)), fetchedAt: yesterday });
  phone.rows.set(storedKey, old);
  await cache.refreshAll();
  expect(traffic.manifests).toEqual([]);
  expect(traffic.bytes).toBeLessThan(2000);

  await owner.book(trips[3], 2);
  await cache.refreshAll();
  expect(traffic.manifests).toEqual([readOf(trips[3])]);
  expect(phone.manifest(trips[3]).bookings).toHaveLength(1);

  const { fetchedAt } = cache.answerTo(manifest(trips[0].id));
  phone.fetch = noSignal;
  await phone.restart();
  expect(phone.rows.get(storedKey), 'an unchanged manifest is not stored again').toBe(old);
  expect(phone.workspace().cache.answerTo(manifest(trips[0].id)).fetchedAt).toBe(fetchedAt);
});

test('when the signal comes and goes, only what failed is asked for again', async () => {
  const { owner, trips, phone, traffic, cache } = await busyDay();
  for (const trip of trips.slice(1, 3)) {
    await owner.book(trip, 2);
    Object.assign(traffic, { manifests: [], toLose: 1 });
    await cache.refresh([{ topic: 'booking', departureId: trip.id }]);
    await until(() => phone.manifest(trip).bookings.length, 'the booking shows');
    await phone.settle();
    expect(new Set(traffic.manifests)).toEqual(new Set([readOf(trip)]));
  }
});

test('slow manifests take one connection, and hold up no write or list', async () => {
  const { owner, trips, phone, cache } = await busyDay();
  let hanging = 0;
  phone.fetch = (to, request) =>
    callsIn(to, request).includes(readOf(trips[7]))
      ? (hanging++, hang(to, request))
      : fetch(to, request);

  for (const count of [9, 10]) {
    await owner.addBoat();
    await cache.refresh([{ topic: 'boat' }]);
    expect(phone.workspace().view(boats())).toHaveLength(count);
  }
  await phone.book(trips[0], 2);
  await expect.poll(async () => (await owner.manifest(trips[0])).bookings.length).toBe(201);
  expect(hanging).toBe(1);
});
