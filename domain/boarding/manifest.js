// Who is aboard which boat, worked out from a trip's log. No booking has a say in it.
import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { extended } from '../records.js';
import { guestsOf, guestsOn, partiesOf } from './aboard.js';
import { sailingProblems } from './problems.js';
import { roundsOf, sailingOf, sailingsFrom, whereabouts } from './sailings.js';

/**
 * @typedef {object} Checkin Says how many of a party are on a boat in all, so check-ins give the
 *   same result in any order, and a ticket admitted twice counts once on each boat.
 * @property {string} id
 * @property {string} bookingId
 * @property {string} guestName
 * @property {string} boatId
 * @property {number} guests
 * @property {number} [stillAboard] How many of them are left, if some have stepped off.
 * @property {string} checkedInAt
 *
 * @typedef {object} StepAshore
 * @property {?string} boatId Null for every boat of the trip.
 * @property {?string} bookingId Null for everyone.
 * @property {number} stillAboard
 * @property {string} steppedAt
 * @property {?string} boardingFrom Set where it ends a round of boarding.
 *
 * @typedef {object} Manifest
 * @property {object} departure
 * @property {object[]} bookings
 * @property {object[]} unlisted Parties aboard whose booking was refused or is on another trip.
 * @property {Checkin[]} pastCheckins Those that no longer put anyone aboard.
 * @property {StepAshore[]} stepsAshore
 * @property {import('./sailings.js').HeadCount[]} headCounts
 * @property {import('./sailings.js').Sailing[]} sailings With `checkedIn` and `problems`.
 */

const readTrip = (log) => ({
  steps: log.stepsAshore.filter((step) => !step.boardingFrom),
  roundAt: roundsOf(log),
  sailings: sailingsFrom(log),
});

/** How many of a check-in's guests stayed on its boat. `checkins` are all those of its party. */
function guestsLeft(checkin, checkins, { steps, roundAt, sailings }) {
  const { boatId, bookingId, checkedInAt } = checkin;
  const round = roundAt(boatId, checkedInAt);
  const sailing = sailings.find((each) => each.boatId === boatId && each.round === round);

  // The office may log a whole boat off while its crew, with no signal, cast off. So the boat is
  // taken to have sailed with everyone who has not been seen to board again.
  const happened = (step) =>
    !sailing?.castOffAt ||
    (step.steppedAt < sailing.castOffAt &&
      (step.bookingId || checkins.some((later) => later.checkedInAt > step.steppedAt)));

  const own = steps.filter(
    (step) =>
      (step.boatId ?? boatId) === boatId &&
      (step.bookingId ?? bookingId) === bookingId &&
      checkedInAt <= step.steppedAt &&
      happened(step),
  );
  return Math.min(checkin.guests, ...own.map((step) => step.stillAboard));
}

function activeCheckins(checkins, trip) {
  const isCurrent = ({ boatId, checkedInAt }) => {
    const round = trip.roundAt(boatId, checkedInAt);
    return round === 0 || sailingOf(trip, boatId)?.round === round;
  };
  const active = checkins.filter(isCurrent).flatMap(({ stillAboard: _, ...checkin }) => {
    const stillAboard = guestsLeft(checkin, checkins, trip);
    if (stillAboard === checkin.guests) return checkin;
    return stillAboard ? { ...checkin, stillAboard } : [];
  });
  return sortBy(active, 'checkedInAt', 'guests', 'id');
}

const ASHORE = { checkins: [], aboard: [], checkedInAt: null, checkedInBy: null, guestsAboard: 0 };

function boarded(party, ownCheckins, trip) {
  // A party that stays ashore stays the same object, so that a device has nothing to compare or redraw.
  if (!ownCheckins?.length) return party.aboard?.length === 0 ? party : extended(party, ASHORE);
  const checkins = activeCheckins(ownCheckins, trip);
  const aboard = Object.entries(groupBy(checkins, 'boatId')).map(([boatId, onBoat]) => ({
    boatId,
    guests: max(onBoat.map(guestsOf)),
    lastLeg: whereabouts(sailingOf(trip, boatId)).lastLeg,
  }));
  // A party that came back on one boat, and was then given another, has yet to board that one.
  const present = aboard.filter(
    ({ boatId, lastLeg }) => boatId === (party.boatId ?? boatId) || lastLeg !== 'back',
  );
  const first = checkins.find(({ boatId }) => present.some((place) => place.boatId === boatId));
  return extended(party, {
    checkins,
    aboard,
    checkedInAt: first?.checkedInAt ?? null,
    checkedInBy: first?.memberId ?? null,
    guestsAboard: max(present.map(({ guests }) => guests)) ?? 0,
  });
}

/** One booking with what follows from its check-ins, and from the rest of its trip's log. */
export const withBoarding = (booking, log) =>
  boarded(booking, log?.checkins, log?.checkins?.length && readTrip(log));

const withoutBooking = ({ bookingId, guestName }, departure) => ({
  id: bookingId,
  departureId: departure.id,
  guestName,
});

function unlistedParty(checkins, departure, trip) {
  const [first] = sortBy(checkins, 'checkedInAt', 'id');
  const party = boarded(withoutBooking(first, departure), checkins, trip);
  if (party.aboard.length === 0) return [];
  return { ...party, boatId: party.aboard[0].boatId, partySize: party.guestsAboard };
}

/** How many of one party went on a sailing. */
function guestsWhoSailed(checkins, { boatId, round }, trip) {
  const own = checkins.filter(
    (checkin) => checkin.boatId === boatId && trip.roundAt(boatId, checkin.checkedInAt) === round,
  );
  return max(own.map((checkin) => guestsLeft(checkin, checkins, trip))) ?? 0;
}

/** @returns {Manifest} */
export function manifestFrom({ departure, bookings, checkins, stepsAshore, headCounts }) {
  const trip = readTrip({ departure, stepsAshore, headCounts });
  const byParty = groupBy(checkins, 'bookingId');
  const booked = new Set(bookings.map(({ id }) => id));
  const lists = {
    bookings: bookings.map((booking) => boarded(booking, byParty[booking.id], trip)),
    unlisted: sortBy(
      Object.entries(byParty).flatMap(([id, own]) =>
        booked.has(id) ? [] : unlistedParty(own, departure, trip),
      ),
      'guestName',
      'id',
    ),
  };
  const parties = partiesOf(lists);
  const active = new Set(parties.flatMap((party) => party.checkins.map(({ id }) => id)));
  const boats = departure.boats.map((boat) => ({
    ...boat,
    ...whereabouts(sailingOf(trip, boat.boatId)),
    guestsAboard: sumBy(parties, (party) => guestsOn(party, boat.boatId)),
  }));
  const sailings = trip.sailings.map((sailing) => {
    const checkedIn = sumBy(Object.values(byParty), (own) => guestsWhoSailed(own, sailing, trip));
    const problems = sailingProblems({ ...sailing, checkedIn }, departure);
    return { ...sailing, checkedIn, problems };
  });
  const past = checkins.filter(({ id }) => !active.has(id));
  return {
    departure: { ...departure, boats },
    ...lists,
    pastCheckins: sortBy(past, 'checkedInAt', 'id').map(({ stillAboard: _, ...each }) => each),
    stepsAshore,
    headCounts,
    sailings,
  };
}

export const checkinsOf = (manifest) => [
  ...partiesOf(manifest).flatMap((party) => party.checkins),
  ...manifest.pastCheckins,
];

/** The parties that went on a sailing, each with as many `guestsAboard` as did. */
export function sailingList(manifest, sailing) {
  const trip = readTrip(manifest);
  const { boatId } = sailing;
  const { lastLeg } = whereabouts(sailing);
  const known = new Map(partiesOf(manifest).map((party) => [party.id, party]));
  const parties = Object.values(groupBy(checkinsOf(manifest), 'bookingId')).flatMap((own) => {
    const guests = guestsWhoSailed(own, sailing, trip);
    const party = known.get(own[0].bookingId) ?? {
      ...withoutBooking(own[0], manifest.departure),
      ...ASHORE,
      boatId,
      partySize: guests,
    };
    return guests ? { ...party, guestsAboard: guests, aboard: [{ boatId, guests, lastLeg }] } : [];
  });
  return sortBy(parties, (party) => party.guestName.toLowerCase(), 'id');
}
