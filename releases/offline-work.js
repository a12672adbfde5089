import { randomUUID } from 'node:crypto';
import { noSignal, openDevice } from '#testing/device.js';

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
  const report = { boatId: boat.boatId, memberName: member.name };
  for (const [kind, args] of Object.entries({
    editBooking: { booking: party(2), edits: { status: 'cancelled' } },
    countHeads: {
      ...report,
      departureId: trip.id,
      boatName: boat.name,
      leg: 'out',
      guests: 1,
      crew: 2,
      countedAt: phone.device.now(),
    },
    reportFault: { ...report, id: randomUUID(), description: 'Horn', canSail: true },
    markDaysOff: days,
    clearDaysOff: days,
    weeklyDaysOff: { memberId: member.id, weekdays: [0] },
  }))
    await phone.enqueue({ kind, args });

  const kept = { storage: [...phone.rows], manifest: phone.manifest(trip) };
  phone.stop();
  return kept;
}
