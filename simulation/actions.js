// What people do with a device. Each gives nothing if there is nobody to do it to.
import { randomUUID } from 'node:crypto';
import { holdsSeats } from '#domain/bookings/seats.js';
import { bookings } from '#testing/device.js';

function anyParty({ phone, trips, dice }, suits) {
  const parties = phone.manifest(dice.pick(trips)).bookings;
  return dice.pick(parties.filter((party) => !party.refusal && suits(party)));
}

const withParty = (suits, act) => async (scene) => {
  const party = anyParty(scene, suits);
  if (party) await act(scene, party);
  return party;
};

// A name or a note that is used once lets the audit count how often a write was applied.
const editing = (suits, editsFor) =>
  withParty(suits, (scene, party) =>
    scene.phone.enqueue(bookings.edit(party, { ...editsFor(scene), notes: randomUUID() })),
  );

function book({ phone, trips, dice }) {
  const trip = dice.pick(trips);
  return phone.book({ ...trip, boats: [dice.pick(trip.boats)] }, dice.upTo(5), randomUUID());
}

const board = withParty(
  (party) => holdsSeats(party) && party.guestsAboard < party.partySize,
  async ({ phone: { gangway }, dice }, party) =>
    party.ticketCode && party.guestsAboard === 0
      ? (await gangway.scan(party.ticketCode)).stored
      : gangway.setAboard(party, dice.upTo(party.partySize)),
);

const undo = withParty(
  (party) => party.guestsAboard > 0,
  ({ phone }, party) => phone.gangway.setAboard(party, 0),
);

function elsewhere({ trips, dice }) {
  const { id, boats } = dice.pick(trips);
  return { departureId: id, boatId: dice.pick(boats).boatId };
}

export const STAFF_ACTIONS = { book, board, undo };
export const OWNER_ACTIONS = {
  ...STAFF_ACTIONS,
  move: editing(holdsSeats, elsewhere),
  resize: editing(holdsSeats, ({ dice }) => ({ partySize: dice.upTo(8) })),
  cancel: editing(holdsSeats, () => ({ status: 'cancelled' })),
  restore: editing(
    (party) => !holdsSeats(party),
    () => ({ status: 'confirmed' }),
  ),
};
