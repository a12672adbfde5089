import sum from 'lodash/sum.js';
import { expect, onTestFinished, test } from 'vitest';
import { DAY } from '#domain/time.js';
import { fillTrips } from '#testing/bulk.js';
import { signUp } from '#testing/company.js';
import { noSignal, openDevice } from '#testing/device.js';
import { testServer } from '#testing/server.js';
import { testDevice } from '#testing/test-device.js';
import { createStoredReads } from './stored-reads';

const { url, sql } = await testServer();

test('3,000 boarded bookings fit Android’s 6 MB, in rows under 2 MB', async () => {
  const owner = await signUp(url);
  const trips = [];
  for (let n = 0; n < 10; n++) trips.push(await owner.addTrip({ boats: [300] }));
  await fillTrips(sql, owner, { parties: 300, boardedBefore: 'infinity' });

  const phone = await testDevice(owner);
  phone.stop();
  const stored = trips.map(({ id }) =>
    JSON.parse(phone.rows.get(`cache:/departures/${id}/manifest`)),
  );
  expect(
    stored.flatMap(({ body }) => body.bookings).filter((each) => each.checkedInAt),
  ).toHaveLength(3000);
  const sizes = [...phone.rows.values()].map((row) => Buffer.byteLength(row));
  expect(Math.max(...sizes)).toBeLessThan(2e6);
  expect(sum(sizes)).toBeLessThan(3.5e6);
});

const storedManifests = (phone, trips) =>
  trips.map(({ id }) => phone.rows.has(`cache:/departures/${id}/manifest`));

test('when storage is short, the furthest manifests give way, and every write is stored', async () => {
  const owner = await signUp(url);
  const trips = [];
  for (const date of [owner.today, owner.day(1)])
    for (const time of ['09:00', '12:00', '15:00'])
      trips.push(await owner.addTrip({ date, time, boats: [200] }));
  await fillTrips(sql, owner, { parties: 100 });
  const size = JSON.stringify(await owner.manifest(trips[0])).length;

  const phone = await testDevice(owner, { quota: 5 * size });
  expect(storedManifests(phone, trips)).toEqual([true, true, true, true, false, false]);
  expect(phone.workspace().cache.state.getState().unstored).toHaveLength(2);

  phone.fetch = noSignal;
  let booked = 0;
  for (; storedManifests(phone, trips)[2]; booked++) await phone.book(trips[0], 1);
  await phone.restart();
  expect(storedManifests(phone, trips)).toEqual([true, true, false, false, false, false]);
  expect(phone.manifest(trips[0]).bookings).toHaveLength(100 + booked);
});

test('a device starts on damaged storage, and drops or lists only what it cannot read', async () => {
  const owner = await signUp(url);
  const [trip, other] = [await owner.addTrip(), await owner.addTrip()];
  const phone = await testDevice(owner);
  phone.fetch = noSignal;
  await phone.book(trip, 2);
  const damaged = {
    'cache:/boats': '{"path":"/boats","bo',
    'cache:/members': 'null',
    'cache:/at-sea': '{"body":{}}',
    'cache:/departures': '{"body":[null]}',
    [`cache:/departures/${other.id}/manifest`]: `{"path":"/departures/${other.id}/manifest","body":{}}`,
  };
  for (const [key, json] of Object.entries(damaged)) phone.rows.set(key, json);
  const activities = JSON.parse(phone.rows.get('cache:/activities'));
  phone.rows.set('cache:/activities', JSON.stringify({ ...activities, body: [] }));
  phone.rows
    .set('identity', '{"mem')
    .set('clockOffset', '{')
    .set(`queue:${owner.member.id}:torn`, '{"vers');

  await phone.restart();
  expect(phone.manifest(trip).bookings).toMatchObject([{ pending: true }]);
  expect(Object.keys(damaged).filter((key) => phone.rows.has(key))).toEqual([]);
  expect(phone.workspace().queue.state.getState().unreadable).toEqual(['torn']);
  phone.fetch = fetch;
  await phone.settle();
  expect((await owner.reload(trip)).seatsBooked).toBe(2);
  expect(phone.workspace().view({ path: '/activities', topics: [] })).toEqual(activities.body);
});

test('a device starts, and can sign in, when its keychain throws', async () => {
  const owner = await signUp(url);
  const locked = () => Promise.reject(new Error('The keychain is locked'));
  const tokenStore = { getItem: locked, setItem: locked, removeItem: locked };
  const phone = await openDevice(owner, { tokenStore });
  onTestFinished(phone.stop);
  expect(phone.device.state.getState()).toMatchObject({ started: true, identity: null });
  await phone.signIn(owner);
  expect(phone.device.state.getState().identity.member.id).toBe(owner.member.id);
});

function storedReads(isNeeded) {
  const rows = new Map();
  const stored = createStoredReads({
    storage: { put: async (...row) => rows.set(...row), remove: async (path) => rows.delete(path) },
    policy: { instantOf: (answer) => answer.about },
    now: () => day(4),
    isNeeded,
  });
  return { rows, stored };
}
const day = (days) => new Date(days * DAY).toISOString();

test('old answers are pruned, but never one that boarding needs', async () => {
  const { rows, stored } = storedReads((path) => path === '/needed');
  for (const [path, days] of Object.entries({ '/needed': 0, '/old': 0, '/recent': 2, '/new': 4 }))
    await stored.save({ path, fetchedAt: day(days) });
  expect([...rows.keys()]).toEqual(['/needed', '/recent', '/new']);
});

test('even answers that boarding needs stay within 3.5 MB, nearest to now first', async () => {
  const { rows, stored } = storedReads(() => true);
  for (const days of [6, 4, 5.5, 1, 5])
    await stored.save({ path: `/${days}`, about: day(days), body: 'a'.repeat(1_000_000) });
  expect([...rows.keys()]).toEqual(['/4', '/5.5', '/5']);
});

test('an answer that Android could not read back is reported and not stored, in any script', async () => {
  const { stored } = storedReads(() => true);
  expect(await stored.save({ path: '/latin', body: 'a'.repeat(700_000) })).toBe(true);
  expect(await stored.save({ path: '/chinese', body: '船'.repeat(700_000) })).toBe(false);
  expect(stored.state.getState().unstored).toEqual(['/chinese']);
});
