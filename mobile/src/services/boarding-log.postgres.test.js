import { expect, test } from 'vitest';
import { HOUR, toIso } from '#domain/time.js';
import { signUp } from '#testing/company.js';
import { noSignal } from '#testing/device.js';
import { testServer } from '#testing/server.js';
import { testDevice } from '#testing/test-device.js';

const { url } = await testServer();

async function withNoSignal() {
  const owner = await signUp(url);
  const trip = await owner.addTrip();
  await owner.book(trip, 5);
  await owner.book(trip, 2, { guestName: 'Bo' });
  const phone = await testDevice(owner);
  phone.fetch = noSignal;
  return { owner, trip, phone, party: (place = 0) => phone.manifest(trip).bookings[place] };
}

test('Undo takes back one action, and other parties stay the same objects', async () => {
  const { phone, party } = await withNoSignal();
  const other = party(1);
  for (const guests of [5, 3, 5]) await phone.scanner.setAboard(party(), guests);
  await phone.scanner.undoCheckin(party());
  expect(party().guestsAboard).toBe(3);
  expect(party(1)).toBe(other);
});

test('a boat is at sea, then overdue, then back with its trip completed', async () => {
  const { trip, phone } = await withNoSignal();
  const place = { departure: trip, boatId: trip.boats[0].boatId };
  await phone.scanner.countHeads(place, { leg: 'out', guests: 7, crew: 2 });
  await phone.restart();
  expect(phone.scanner.boatsAtSea()).toMatchObject([{ guests: 7, crew: 2, overdue: false }]);
  expect(phone.scanner.boatsAtSea(toIso(Date.now() + 3 * HOUR))).toMatchObject([{ overdue: true }]);
  await phone.scanner.countHeads(place, { leg: 'back', guests: 7, crew: 2 });
  expect(phone.scanner.boatsAtSea()).toEqual([]);
  expect(phone.manifest(trip).departure.status).toBe('completed');
});

test('a party boards again after stepping off, though the phone’s clock is behind', async () => {
  const { owner, trip, phone, party } = await withNoSignal();
  await owner.call('POST /checkins', { bookingId: party().id });
  await owner.call(`PATCH /bookings/${party().id}`, { partySize: 1, ashore: true });
  await owner.call(`PATCH /bookings/${party().id}`, { partySize: 4 });
  phone.fetch = fetch;
  await phone.settle();
  Object.assign(phone, { fetch: noSignal, skew: -HOUR });
  for (const guests of [4, 3]) await phone.scanner.setAboard(party(), guests);
  phone.fetch = fetch;
  await phone.settle();
  expect((await owner.reload(trip)).boats).toMatchObject([{ guestsAboard: 3 }]);
});
