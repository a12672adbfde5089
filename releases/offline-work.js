import { randomUUID } from 'node:crypto';
import { noSignal, openDevice } from '#testing/device.js';
import * as bookings from '@/services/bookings';
import * as holds from '@/services/holds';
import { guestsToTell } from '@/services/messages';
import * as notices from '@/services/notices';

/** Today's trip on two new boats, with a party to tell, a split party and this device's hold. */
async function prepareTrip({ call }) {
  const [{ activityId, date }] = await call('GET /departures');
  const boatIds = [];
  for (const name of ['Gannet', 'Petrel'])
    boatIds.push((await call('POST /boats', { name, type: 'other', capacity: 12, minCrew: 1 })).id);
  const { id } = await call('POST /departures', { activityId, date, time: '18:00', boatIds });
  const place = { departureId: id, boatId: boatIds[0] };

  for (const guestName of ['Boards', 'Cancels', 'Missing'])
    await call('POST /bookings', { ...place, guestName, partySize: 2 });
  const parts = boatIds.map((boatId) => ({ id: randomUUID(), boatId, partySize: 1 }));
  await call('POST /split-bookings', { departureId: id, guestName: 'Split', partySize: 2, parts });
  await call('POST /holds', { ...place, seats: 4, label: 'This phone', forDevice: true });
  return call(`POST /departures/${id}/postpone`, { date, time: '18:30', reason: 'other' });
}

async function queueBookings(phone, trip, party) {
  const { deviceId } = phone.device.state.getState().identity;
  const [{ boatId, holds: held }] = trip.boats;
  for (const guestName of ['Sold from the hold', 'Walk-up']) {
    const sale = {
      departure: phone.manifest(trip).departure,
      guest: { guestName, partySize: 1 },
      seats: [{ boatId, partySize: 1 }],
      createdAt: phone.device.now(),
    };
    await phone.enqueue(bookings.book(sale, { deviceId, newId: randomUUID }));
  }
  const split = phone.manifest(trip).bookings.filter(({ partyId }) => partyId);
  for (const draft of [
    bookings.withdraw(party('Walk-up')),
    holds.release({ ...held[0], departureId: trip.id }),
    bookings.edit([{ booking: party('Cancels'), edits: { status: 'cancelled' } }]),
    bookings.edit(split.map((booking) => ({ booking, edits: { notes: 'Together' } }))),
    bookings.setNoShow(party('Missing'), true),
    bookings.releaseSeats(party('Missing')),
  ])
    await phone.enqueue(draft);
}

async function queueBoarding({ scanner, manifest }, trip, party) {
  await scanner.setAboard(party('Boards'), 1);
  await scanner.setAboard(party('Boards'), 2);
  await scanner.undoCheckin(party('Boards'));
  for (const code of ['KEPT-1', 'DROPPED-2']) await scanner.linkVoucher(party('Boards'), code);
  await scanner.unlinkVoucher(party('Boards'), 'DROPPED-2');

  const place = { departure: trip, boatId: trip.boats[0].boatId };
  for (const leg of ['out', 'back']) await scanner.countHeads(place, { leg, guests: 1, crew: 2 });
  await scanner.takeBackLeg(manifest(trip).sailings[0], 'back');
  await scanner.closeUncounted(manifest(trip).sailings[0]);
}

async function queueTheRest(phone, trip, { id: memberId, name: memberName }) {
  const days = { memberId, dates: [trip.date] };
  const { view } = phone.workspace();
  const [{ id, guestName }] = view(guestsToTell()).guests;
  const fault = { boatId: trip.boats[0].boatId, description: 'Horn', canSail: true };
  for (const [kind, args] of Object.entries({
    reportFault: { ...fault, id: randomUUID(), reportedAt: phone.device.now(), memberName },
    markDaysOff: days,
    clearDaysOff: days,
    weeklyDaysOff: { memberId, weekdays: [0] },
    markTold: { id, told: true, guestName, memberName },
    readNotices: { ids: view(notices.list()).map((notice) => notice.id) },
  }))
    await phone.enqueue({ kind, args });
}

/**
 * A device's storage with a refused write and a waiting one of every kind, and the manifest that it
 * shows. The company needs a trip today, and gains rows.
 */
export async function workOffline(owner) {
  const trip = await prepareTrip(owner);
  const phone = await openDevice(owner);
  await phone.book(trip, 99, 'Too Many');
  await phone.settle();

  phone.fetch = noSignal;
  const party = (name) => phone.manifest(trip).bookings.find((each) => each.guestName === name);
  await queueBookings(phone, trip, party);
  await queueBoarding(phone, trip, party);
  await queueTheRest(phone, trip, owner.member);

  const kept = { storage: [...phone.rows], manifest: phone.manifest(trip) };
  phone.stop();
  return kept;
}
