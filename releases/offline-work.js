import { randomUUID } from 'node:crypto';
import { bookings, noSignal, openDevice } from '#testing/device.js';
import { countHeads } from '@/services/boarding';
import { clearDaysOff, markDaysOff, setWeeklyDaysOff } from '@/services/crew';
import { reportFault } from '@/services/fleet';

/** A device's storage with a refused write and a waiting one of every kind, and the manifest it shows. */
export async function workOffline(owner) {
  const { member } = owner;
  const [, trip] = await owner.call('GET /departures');
  const [boat] = trip.boats.slice(-1);
  const phone = await openDevice(owner);
  await phone.book(trip, 99, 'Too Many');
  await phone.settle();

  phone.fetch = noSignal;
  const party = (index) => phone.manifest(trip).bookings[index];
  await phone.book({ ...trip, boats: [boat] }, 1);
  for (const [index, guests] of [
    [0, 1],
    [1, 1],
    [1, 0],
  ])
    await phone.scanner.setAboard(party(index), guests);
  const days = { memberId: member.id, dates: [trip.date] };
  for (const write of [
    bookings.edit(party(2), { status: 'cancelled' }),
    countHeads(
      { departure: trip, boat, member },
      { leg: 'out', guests: 1, crew: 2, countedAt: phone.device.now() },
    ),
    reportFault(
      { id: randomUUID(), boatId: boat.boatId, description: 'Horn', canSail: true },
      member,
    ),
    markDaysOff(days),
    clearDaysOff(days),
    setWeeklyDaysOff(member.id, [0]),
  ])
    await phone.enqueue(write);

  const kept = { storage: [...phone.rows], manifest: phone.manifest(trip) };
  phone.stop();
  return kept;
}
