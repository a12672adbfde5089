import sum from 'lodash/sum.js';
import { expect, test } from 'vitest';
import { DAY } from '#domain/time.js';
import { fillTrips } from '#testing/bulk.js';
import { signUp } from '#testing/company.js';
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
  expect(sum(sizes)).toBeLessThan(3e6);
});

test('old answers are pruned, but never one that boarding needs', async () => {
  const rows = new Map();
  const storage = {
    put: (path, json) => rows.set(path, json),
    remove: (path) => rows.delete(path),
  };
  const stored = createStoredReads({ storage, isNeeded: (path) => path === '/needed' });
  for (const [path, days] of Object.entries({ '/needed': 0, '/old': 0, '/recent': 2, '/new': 4 }))
    await stored.save({ path, fetchedAt: new Date(days * DAY).toISOString() });
  expect([...rows.keys()]).toEqual(['/needed', '/recent', '/new']);
});

test('an answer that Android could not read back is reported and not stored, in any script', async () => {
  const stored = createStoredReads({ storage: { put() {} }, isNeeded: () => true });
  expect(await stored.save({ path: '/latin', body: 'a'.repeat(700_000) })).toBe(true);
  expect(await stored.save({ path: '/chinese', body: '船'.repeat(700_000) })).toBe(false);
  expect(stored.state.getState().unstored).toEqual(['/chinese']);
});
