// What people do to bookings and holds. A pickup or a note that is used once lets the audit count
// how often a write was applied.
import { randomUUID } from 'node:crypto';
import max from 'lodash/max.js';
import { guestsOn, isNoShow, lastCheckin, whyNotChange } from '#domain/boarding/aboard.js';
import { WALK_UP } from '#domain/bookings/details.js';
import { drawOnHolds, holdsOn, ownHolds, seatsWithin } from '#domain/bookings/holds.js';
import { boatOn, holdsSeats, isOpen, spareSeats } from '#domain/bookings/seats.js';
import * as bookings from '@/services/bookings';
import * as holds from '@/services/holds';
import { identityOf, withAny, withParty } from './choices.js';

async function bookSeats({ phone, manifest: { departure } }, guest, seats) {
  const { deviceId } = identityOf(phone);
  const fits = (part) =>
    part.partySize <= seatsWithin(boatOn(departure, part.boatId), { ...part, deviceId });
  if (!isOpen(departure) || !seats.every(fits)) return false;
  const partySize = seats.reduce((sum, part) => sum + part.partySize, 0);
  const draft = bookings.book(
    {
      departure,
      guest: { guestName: 'Ana Díaz', ...guest, pickup: randomUUID(), partySize },
      seats,
      createdAt: phone.device.now(),
    },
    { deviceId, newId: randomUUID },
  );
  await phone.enqueue(draft);
  return draft.args.parts[0].id;
}

const seatsOn = ({ boatId }, random) => ({ boatId, partySize: random.upTo(4) });
const boatsIn = ({ manifest }) => manifest.departure.boats;

const book = withAny(boatsIn, (scene, boat) =>
  bookSeats(scene, { children: scene.random.upTo(2) - 1 }, [seatsOn(boat, scene.random)]),
);

const bookSplit = (scene) =>
  bookSeats(
    scene,
    {},
    boatsIn(scene).map((boat) => seatsOn(boat, scene.random)),
  );

const holdsWhere =
  (suits) =>
  ({ manifest, phone }) =>
    holdsOn(manifest.departure).filter((hold) => suits(hold.deviceId, identityOf(phone).deviceId));

const bookFromHold = withAny(
  holdsWhere((holder, own) => !holder || holder === own),
  (scene, hold) =>
    bookSeats(scene, {}, [
      { ...seatsOn(hold, scene.random), holdId: hold.deviceId ? undefined : hold.id },
    ]),
);

const undoWalkUp = withAny(boatsIn, async (scene, boat) => {
  const { phone, manifest, random } = scene;
  const seats = seatsOn(boat, random);
  const id = await bookSeats(scene, { guestName: WALK_UP }, [seats]);
  if (!id) return false;
  const own = ownHolds(boat, identityOf(phone).deviceId);
  const draws = own.length ? drawOnHolds(own, own[0], seats.partySize) : [];
  const drawn = draws.map((draw, index) => ({ hold: own[index], seats: draw.seats }));
  await phone.enqueue(
    bookings.withdraw({ ...seats, id, departureId: manifest.departure.id }, drawn),
  );
});

function hasRoom(phone, booking, changed) {
  if (changed.status === 'cancelled') return true;
  const { departure } = phone.manifest({ id: changed.departureId });
  const boat = boatOn(departure, changed.boatId);
  const sameTrip = changed.departureId === booking.departureId;
  const booked = sameTrip && holdsSeats(booking) && changed.boatId === booking.boatId;
  if (booked && changed.partySize <= booking.partySize) return true;
  const own = max([
    booked ? booking.partySize : 0,
    sameTrip ? guestsOn(booking, changed.boatId) : 0,
  ]);
  return boat && isOpen(departure) && spareSeats(boat) >= Math.max(1, changed.partySize - own);
}

/** The Owner can see whether a boat is out, and never says that someone on it has stepped off. */
function edit({ phone, tally }, parties, wanted) {
  const changes = parties.map((booking) => [booking, { ...booking, ...wanted }]);
  const refusals = changes.flatMap((change) => whyNotChange(...change) ?? []);
  const hasSailed = ({ departureId }) =>
    tally.loads.some((load) => load.departureId === departureId && load.sailing?.open);
  if (!changes.every((change) => hasRoom(phone, ...change))) return false;
  if (refusals.some(({ code }) => code === 'at_sea' || hasSailed(parties[0]))) return false;

  const boarded = parties.map((party) => lastCheckin(party)?.checkedInAt);
  const ashore = refusals.length && {
    ashore: true,
    ashoreAt: max([phone.device.now(), ...boarded]),
  };
  const editsFor = (booking) => ({ booking, edits: { ...wanted, ...ashore, notes: randomUUID() } });
  return phone.enqueue(bookings.edit(parties.map(editsFor)));
}

const editing = (suits, editsFor) =>
  withParty(suits, (scene, party) => edit(scene, [party], editsFor(scene)));

function elsewhere({ phone, manifest, trips, random }) {
  const { id, boats } = (phone.manifest(random.pick(trips)) ?? manifest).departure;
  return { departureId: id, boatId: random.pick(boats).boatId };
}

const cancelSplit = withParty(
  (party) => party.partyId && holdsSeats(party),
  (scene, { partyId }) =>
    edit(
      scene,
      scene.manifest.bookings.filter((part) => part.partyId === partyId),
      { status: 'cancelled' },
    ),
);

const releasing = (suits) =>
  withAny(holdsWhere(suits), ({ phone }, hold) => phone.enqueue(holds.release(hold)));

export const STAFF = {
  book: [12, book],
  'book over two boats': [2, bookSplit],
  'book from a hold': [8, bookFromHold],
  'undo a walk-up': [1, undoWalkUp],
  'give back seats': [1, releasing((holder, own) => holder === own)],
  'no-show': [
    2,
    withParty(holdsSeats, ({ phone }, party) =>
      phone.enqueue(bookings.setNoShow(party, !party.noShow)),
    ),
  ],
};

export const OWNER = {
  move: [5, editing(holdsSeats, elsewhere)],
  resize: [4, editing(holdsSeats, ({ random }) => ({ partySize: random.upTo(6) }))],
  cancel: [5, editing(holdsSeats, () => ({ status: 'cancelled' }))],
  'cancel a split party': [3, cancelSplit],
  restore: [
    2,
    editing(
      (party) => !holdsSeats(party),
      () => ({ status: 'confirmed' }),
    ),
  ],
  'release a no-show': [
    4,
    withParty(
      (party) => holdsSeats(party) && isNoShow(party),
      ({ phone }, party) => phone.enqueue(bookings.releaseSeats(party)),
    ),
  ],
  'take back a hold': [1, releasing(() => true)],
};
