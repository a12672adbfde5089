// What is checked or asked on the device before a booking is made or changed. This spares a wait,
// and with no signal a promise that cannot be kept. The server has the last word.
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { guestsOn, whyNotChange } from '#domain/boarding/aboard.js';
import { hasLeft } from '#domain/boarding/sailings.js';
import { holdsInTheWay, seatsWithin } from '#domain/bookings/holds.js';
import { isSameGuest } from '#domain/bookings/parties.js';
import { boatOn, holdsSeats } from '#domain/bookings/seats.js';
import { formatTimeOf } from '#domain/time.js';
import { count } from '#domain/words.js';
import { ask } from './feedback';

export const BOAT_FULL = 'Boat full — choose another boat';

export const heldFor = (holds) =>
  `${count(sumBy(holds, 'seatsLeft'), 'seat is', 'seats are')} held for ` +
  uniq(holds.map((hold) => hold.label)).join(' and ');

/** `wanted` is `{ boatId, partySize, holdId?, deviceId? }`. */
export function requireSeats(departure, wanted, full = BOAT_FULL) {
  const boat = boatOn(departure, wanted.boatId);
  if (departure.status === 'cancelled') throw new Error('This departure is cancelled.');
  if (boat.outOfService) throw new Error(`${boat.name} is out of service: ${boat.outOfService}`);
  if (wanted.partySize <= seatsWithin(boat, wanted)) return;
  const holds = holdsInTheWay(boat, wanted);
  throw new Error(holds.length ? `${full}. ${heldFor(holds)}.` : full);
}

/** The seats that some edits take, beyond those that the party has or is sitting in on that boat. */
export function seatsWanted(booking, edits) {
  const { departureId, boatId, partySize, status } = { ...booking, ...edits };
  if (status === 'cancelled') return { boatId, partySize: 0 };
  if (departureId !== booking.departureId) return { boatId, partySize };
  const booked = holdsSeats(booking) && boatId === booking.boatId ? booking.partySize : 0;
  return { boatId, partySize: partySize - Math.max(booked, guestsOn(booking, boatId)) };
}

/** Why these changes cannot simply be made, as `{ code, message }`, or null. */
export function whoIsAboard(changes) {
  const reasons = changes.flatMap(
    ({ booking, edits }) => whyNotChange(booking, { ...booking, ...edits }) ?? [],
  );
  if (reasons.length === 0) return null;
  const message = reasons.map((reason) => reason.message).join('\n');
  return reasons.find(({ code }) => code === 'at_sea') ?? { code: 'guests_aboard', message };
}

export function askIfAshore({ code, message }) {
  if (code === 'at_sea') throw new Error(message);
  return ask({ title: 'Have they stepped off?', body: message, yes: 'They have stepped off' });
}

export function askIfPrivate(departure) {
  if (!departure.private || departure.seatsBooked === 0) return true;
  return ask({
    title: 'Add a second party to a private trip?',
    body: `It is already booked for ${count(departure.seatsBooked, 'guest')}.`,
    yes: 'Add them',
  });
}

export function askIfBookedAlready(guest, { departure, bookings }) {
  const twin = bookings.find((booking) => holdsSeats(booking) && isSameGuest(guest, booking));
  if (!twin) return true;
  return ask({
    title: `${twin.guestName} is already on this trip`,
    body: `That booking is for ${count(twin.partySize, 'guest')} on ${boatOn(departure, twin.boatId).name}.`,
    yes: 'Book again',
  });
}

export const whenItLeft = ({ castOffAt }, company) =>
  castOffAt ? `left at ${formatTimeOf(castOffAt, company)}` : 'has left';

export const leftText = (boat, company) => `${boat.name} ${whenItLeft(boat, company)}`;

/** True for a boat at the jetty. For one that has left, only if the person says that `who` sailed. */
export const askIfAboard = (boat, company, who = 'this party') =>
  !hasLeft(boat) ||
  ask({
    title: leftText(boat, company),
    body: `Go on only if ${who} sailed with it.`,
    yes: 'They are aboard',
  });
