// What people do with a device. Each gives nothing if there is nobody to do it to.
import { randomUUID } from 'node:crypto';
import { holdsSeats } from '#domain/bookings/seats.js';

function anyParty({ phone, trips, random }, suits) {
  const parties = phone.manifest(random.pick(trips)).bookings;
  return random.pick(parties.filter((party) => !party.refusal && suits(party)));
}

const withParty = (suits, act) => async (scene) => {
  const party = anyParty(scene, suits);
  if (party) await act(scene, party);
  return party;
};

// A name or a note that is used once lets the audit count how often a write was applied.
const editing = (suits, editsFor) =>
  withParty(suits, (scene, party) =>
    scene.phone.edit(party, { ...editsFor(scene), notes: randomUUID() }),
  );

function book({ phone, trips, random }) {
  const trip = random.pick(trips);
  return phone.book({ ...trip, boats: [random.pick(trip.boats)] }, random.upTo(5), randomUUID());
}

const board = withParty(
  (party) => holdsSeats(party) && party.guestsAboard < party.partySize,
  async ({ phone: { scanner }, random }, party) =>
    party.ticketCode && party.guestsAboard === 0
      ? (await scanner.scan(party.ticketCode)).stored
      : scanner.setAboard(party, random.upTo(party.partySize)),
);

const undo = withParty(
  (party) => party.guestsAboard > 0,
  ({ phone }, party) => phone.scanner.setAboard(party, 0),
);

function elsewhere({ trips, random }) {
  const { id, boats } = random.pick(trips);
  return { departureId: id, boatId: random.pick(boats).boatId };
}

export const STAFF_ACTIONS = { book, board, undo };
export const OWNER_ACTIONS = {
  ...STAFF_ACTIONS,
  move: editing(holdsSeats, elsewhere),
  resize: editing(holdsSeats, ({ random }) => ({ partySize: random.upTo(8) })),
  cancel: editing(holdsSeats, () => ({ status: 'cancelled' })),
  restore: editing(
    (party) => !holdsSeats(party),
    () => ({ status: 'confirmed' }),
  ),
};
