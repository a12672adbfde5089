// What the crew do at the jetty and at sea.
import { randomUUID } from 'node:crypto';
import { canBoard, guestsOn } from '#domain/boarding/aboard.js';
import { hasLeft } from '#domain/boarding/sailings.js';
import { boatOn, isOpen } from '#domain/bookings/seats.js';
import { runsOn, wallClock } from '#domain/time.js';
import { identityOf, withAny, withParty } from './choices.js';

const todayOn = (phone) => wallClock(phone.device.now(), identityOf(phone).company.timeZone).date;

const board = withParty(
  (party, { manifest, phone }) =>
    canBoard(party, manifest.departure, todayOn(phone)) && party.guestsAboard < party.partySize,
  async ({ phone: { scanner }, manifest, random }, party) => {
    const late = hasLeft(boatOn(manifest.departure, party.boatId) ?? {});
    if (late && random.chance(0.8)) return false;
    const code = random.pick([party.ticketCode, ...party.vouchers]);
    if (!code || late || party.guestsAboard)
      return scanner.setAboard(party, random.upTo(party.partySize));
    const { result, stored } = await scanner.scan(code);
    return result === 'green' && stored;
  },
);

const lower = withParty(
  (party) => guestsOn(party, party.boatId) > 1,
  ({ phone }, party) => phone.scanner.setAboard(party, guestsOn(party, party.boatId) - 1),
);

const undo = withParty(
  (party) => party.guestsAboard > 0,
  ({ phone }, party) => phone.scanner.undoCheckin(party),
);

/** How a phone shows a true sailing, if it has heard all that has been logged about it. */
function asShown(phone, { departureId, countIds, open, out, back }) {
  const shown = phone
    .manifest({ id: departureId })
    ?.sailings.find(({ counts }) => countIds.every((id) => counts.some((each) => each.id === id)));
  const figures = [shown?.id, shown?.open, shown?.out?.guests, shown?.back?.guests ?? undefined];
  return [countIds[0], open, out, back].every((truth, place) => truth === figures[place]) && shown;
}

// Whoever counts is on the boat, so their phone is one that knows where the boat has been.
const knowsBoat = ({ phone, tally }, boatId) =>
  tally.sailingsOf(boatId).every((sailing) => asShown(phone, sailing));

const castOff = withAny(
  ({ manifest: { departure }, phone, trips, tally }) =>
    isOpen(departure) && runsOn(departure, todayOn(phone)) && departure.id !== trips.at(-1).id
      ? departure.boats.filter(
          (boat) => !hasLeft(boat) && !tally.loadOf({ ...boat, departureId: departure.id }).sailing,
        )
      : [],
  (scene, { boatId }) => {
    const { phone, manifest, tally, random } = scene;
    if (!knowsBoat(scene, boatId)) return false;
    const { total } = tally.peopleOn(tally.loadOf({ departureId: manifest.departure.id, boatId }));
    const guests = total + (random.chance(0.2) ? random.upTo(8) : 0);
    return phone.scanner.countHeads({ ...manifest, boatId }, { leg: 'out', guests, crew: 2 });
  },
);

/** For an action on the last sailing of one of the trip's boats. */
const withSailing = (suits, act) =>
  withAny(
    (scene) =>
      scene.manifest.sailings.filter((shown) => {
        const last = scene.tally.lastSailingOf(shown.boatId);
        return last?.countIds[0] === shown.id && suits(shown) && knowsBoat(scene, shown.boatId);
      }),
    act,
  );

const someOf = ({ guests }, random) => Math.max(0, guests - (random.chance(0.3) ? 1 : 0));

const backAshore = withSailing(
  (sailing) => sailing.open,
  ({ phone, manifest, random }, { boatId, out }) =>
    phone.scanner.countHeads(
      { ...manifest, boatId },
      { leg: 'back', guests: someOf(out, random), crew: 2 },
    ),
);

const recount = withSailing(Boolean, ({ phone, random }, sailing) => {
  const leg = Number.isInteger(sailing.back?.guests) ? random.pick(['out', 'back']) : 'out';
  return phone.scanner.recount(sailing, { leg, guests: someOf(sailing.out, random), crew: 2 });
});

const takeBack = withSailing(
  (sailing) => sailing.round === 0,
  ({ phone }, sailing) => phone.scanner.takeBackLeg(sailing, sailing.open ? 'out' : 'back'),
);

export const STAFF = {
  board: [24, board],
  'lower a count': [2, lower],
  'undo a check-in': [2, undo],
  'link a voucher': [
    2,
    withParty(Boolean, ({ phone }, party) => phone.scanner.linkVoucher(party, randomUUID())),
  ],
  'unlink a voucher': [
    1,
    withParty(
      (party) => party.vouchers.length,
      ({ phone }, party) => phone.scanner.unlinkVoucher(party, party.vouchers[0]),
    ),
  ],
  'cast off': [3, castOff],
  'back ashore': [6, backAshore],
  recount: [1, recount],
  'take back a leg': [2, takeBack],
};

export const OWNER = {
  'close a sailing': [
    7,
    withSailing(
      (sailing) => sailing.open,
      ({ phone }, sailing) => phone.scanner.closeUncounted(sailing),
    ),
  ],
};
