import { noSignal } from '#testing/device.js';

/**
 * Each day opens with the worst that chance could bring, so that even a short run meets it. A boat
 * with no signal leaves overloaded and a guest goes missing, while the office moves one of its
 * parties and postpones the trip. Its sister boat is still out when the signal returns.
 */
export async function sailUnheard({ owner, office, phones: [, phone] }) {
  // Out of play, or someone might send the moved party ashore and so undo the overload.
  const trip = await office.addTrip({ inPlay: false });
  const other = await office.addTrip({ inPlay: false });
  const [sister, { boatId }] = trip.boats;
  const moved = await owner.book(trip, 8, { boat: 1 });
  await phone.settle();
  phone.fetch = noSignal;
  await phone.scanner.setAboard(moved, 8);

  await owner.call(`PATCH /bookings/${moved.id}`, { departureId: other.id });
  await phone.scanner.setAboard(await owner.book(trip, 8, { boat: 1 }), 8);
  await office.changes.postpone(trip);

  const count = (boat, leg, guests) =>
    phone.scanner.countHeads({ departure: trip, boatId: boat }, { leg, guests, crew: 2 });
  await count(boatId, 'out', 12);
  await count(boatId, 'back', 11);
  await count(sister.boatId, 'out', 0);
  phone.fetch = phone.network;
}
