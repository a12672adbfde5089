import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { keptSeats } from '#domain/bookings/holds.js';
import { bookingFor, signUp } from '#testing/company.js';
import { noSignal } from '#testing/device.js';
import { testServer } from '#testing/server.js';
import { testDevice } from '#testing/test-device.js';
import * as bookings from '@/services/bookings';
import * as holds from '@/services/holds';

const { url } = await testServer();

/** An Owner's phone that has lost its signal, on a trip with two boats of ten. */
async function offlinePhone({ kept } = {}) {
  const owner = await signUp(url);
  const trip = await owner.addTrip({ boats: [10, 10] });
  const place = { ...bookingFor(trip), seats: kept, label: 'Phone', forDevice: true };
  const hold = kept && (await owner.call('POST /holds', place));
  const phone = await testDevice(owner);
  phone.fetch = noSignal;

  const shown = (id) => phone.manifest(trip).bookings.find((booking) => booking.id === id);
  async function sell(partySize) {
    const write = bookings.book(
      {
        departure: phone.manifest(trip).departure,
        guest: { guestName: 'Walk-up', partySize },
        seats: [{ boatId: place.boatId, partySize }],
      },
      { deviceId: owner.deviceId, newId: randomUUID },
    );
    await phone.enqueue(write);
    return shown(write.args.parts[0].id);
  }
  function sync() {
    phone.fetch = fetch;
    return phone.settle();
  }
  const seatsKept = () => keptSeats(phone.manifest(trip).departure.boats[0], owner.deviceId);
  return { owner, trip, hold, phone, shown, sell, sync, seatsKept };
}

test('a sale within the phone’s hold is sure, one beyond it is pending, and the release comes last', async () => {
  const { owner, trip, hold, phone, shown, sell, sync, seatsKept } = await offlinePhone({
    kept: 4,
  });
  const sure = await sell(3);
  expect(sure).toMatchObject({ promised: true, pending: false, ticketCode: expect.any(String) });
  expect(seatsKept()).toBe(1);
  const unsure = await sell(2);
  expect(unsure).toMatchObject({ promised: false, pending: true, ticketCode: undefined });
  await phone.enqueue(holds.release(hold));

  await owner.book(trip, 6);
  await sync();
  expect((await owner.call(`GET /bookings/${sure.id}`)).ticketCode).toBe(sure.ticketCode);
  expect(shown(unsure.id).refusal.code).toBe('boat_full');
  expect((await owner.reload(trip)).boats[0]).toMatchObject({ seatsHeld: 0, seatsFree: 1 });
  expect(await owner.call('GET /flags')).toEqual([]);
});

test('an undone walk-up refills the hold, so its seats can be promised again', async () => {
  const { owner, trip, hold, phone, sell, sync, seatsKept } = await offlinePhone({ kept: 4 });
  await phone.enqueue(bookings.withdraw(await sell(4), [{ hold, seats: 4 }]));
  expect(seatsKept()).toBe(4);
  expect((await sell(4)).promised).toBe(true);
  await owner.book(trip, 6);
  await sync();
  expect(phone.writes()).toEqual([]);
  expect((await owner.reload(trip)).seatsBooked).toBe(10);
});

test('a refused booking keeps its latest draft, is saved if that fits, and is gone if cancelled', async () => {
  const { owner, trip, phone, shown, sell, sync } = await offlinePhone();
  const [renamed, moved, cancelled] = [await sell(2), await sell(3), await sell(4)];
  const latest = { guestName: 'Bo Lind', partySize: 1, notes: 'Deaf' };
  await phone.edit(renamed, latest);
  await phone.edit(moved, { boatId: trip.boats[1].boatId });
  await phone.edit(cancelled, { status: 'cancelled' });

  await owner.book(trip, 10);
  await sync();
  expect(phone.writes()).toMatchObject([{ kind: 'book', args: { guest: latest } }]);
  expect(shown(renamed.id)).toMatchObject({ ...latest, refusal: { code: 'boat_full' } });
  expect((await owner.call(`GET /bookings/${moved.id}`)).boatId).toBe(trip.boats[1].boatId);
  expect(shown(cancelled.id)).toBeUndefined();
});
