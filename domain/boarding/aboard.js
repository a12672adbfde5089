// What a manifest's parties come to: their status, their boats, and each boat's tally.
import sumBy from 'lodash/sumBy.js';
import { holdsSeats } from '../bookings/seats.js';
import { runsOn } from '../time.js';
import { count } from '../words.js';
import { boatsFinished } from './sailings.js';

/** Bookings, and people aboard whose booking was refused or is now on another trip. */
export const partiesOf = (manifest) => [...manifest.bookings, ...manifest.unlisted];

export const guestsOf = (checkin) => checkin.stillAboard ?? checkin.guests;

export const guestsOn = (party, boatId) =>
  party.aboard.find((place) => place.boatId === boatId)?.guests ?? 0;

/** The boat that a party is on, or else the one that it is booked on. */
export const boatIdOf = (party) =>
  guestsOn(party, party.boatId) || !party.guestsAboard
    ? party.boatId
    : party.aboard.find(({ lastLeg }) => lastLeg !== 'back').boatId;

/** It needs no check-in, since some crews only count heads. */
export const hasHadTrip = (party, departure) =>
  boatsFinished(departure).some(({ boatId }) => boatId === boatIdOf(party));

/** What Undo cancels. */
export const lastCheckin = (party) => party.checkins.at(-1);

/** Those aboard a boat whatever their booking says, and those booked on it who have not boarded. */
export const partiesOn = (manifest, boatId) =>
  partiesOf(manifest).filter((party) => guestsOn(party, boatId) || boatIdOf(party) === boatId);

/** Everyone aboard, as `{ bookingId, boatId, guests }`. */
export const placesAboard = (parties) =>
  parties.flatMap(({ id, aboard }) =>
    aboard.map(({ boatId, guests }) => ({ bookingId: id, boatId, guests })),
  );

const notAboard = (party) => Math.max(0, party.partySize - party.guestsAboard);

export const isNoShow = (party) => Boolean(party.noShow) && party.guestsAboard === 0;

/** On a party that is partly aboard, the mark is for the rest of it. */
export const noShows = (party) => (party.noShow ? notAboard(party) : 0);

export const stillToCome = (party) => (holdsSeats(party) && !party.noShow ? notAboard(party) : 0);

export const canBoard = (party, departure, today) =>
  holdsSeats(party) && departure.status !== 'cancelled' && runsOn(departure, today);

const status = (key, label, tone) => ({ key, label, tone });

export function partyStatus(party, departure) {
  const { guestsAboard, partySize } = party;
  if (guestsAboard > partySize) return status('aboard', `${guestsAboard} aboard`, 'amber');
  if (guestsAboard === partySize) return status('aboard', 'Checked in', 'green');
  if (guestsAboard > 0) {
    const rest = party.noShow ? `, ${count(noShows(party), 'no-show')}` : '';
    return status('partly_aboard', `${guestsAboard} of ${partySize} aboard${rest}`, 'amber');
  }
  if (party.refusal) return status('not_saved', 'Not saved', 'red');
  if (party.status === 'cancelled') return status('cancelled', 'Cancelled', 'red');
  if (departure.status === 'cancelled') return status('trip_cancelled', 'Trip cancelled', 'red');
  if (party.noShow) return status('no_show', 'No-show', 'amber');
  if (departure.status === 'completed') return status('missed', 'Not checked in', 'grey');
  return status('expected', 'Expected', 'grey');
}

/** For one boat, or without a boatId for the whole departure. */
export function tally(manifest, boatId) {
  const parties = partiesOf(manifest);
  const here = (place) => !boatId || place.boatId === boatId;
  const runs = manifest.departure.status !== 'cancelled';
  const booked = parties.filter((party) => runs && holdsSeats(party) && here(party));
  // Life jackets are for those who are aboard and those who are still to come.
  const sailing = parties.filter(
    (party) =>
      party.aboard.some(here) || (runs && here(party) && !party.guestsAboard && stillToCome(party)),
  );
  return {
    expected: sumBy(booked, 'partySize'),
    aboard: sumBy(parties, (party) => sumBy(party.aboard.filter(here), 'guests')),
    toCome: sumBy(booked, stillToCome),
    children: sumBy(sailing, (party) => party.children ?? 0),
    infants: sumBy(sailing, (party) => party.infants ?? 0),
  };
}

/** How many people cancelling, postponing or reseating would log as having stepped off. */
export const guestsAtJetty = (departure, boatId) =>
  sumBy(
    departure.boats.filter((boat) => !boat.lastLeg && (!boatId || boat.boatId === boatId)),
    (boat) => boat.guestsAboard ?? 0,
  );

/** The boats on which a change to a booking would leave some of its party without a seat. */
function unseatedBy(booking, changed) {
  const moves = changed.departureId !== booking.departureId;
  const cancelled = changed.status === 'cancelled';
  const losesSeats =
    moves ||
    changed.boatId !== booking.boatId ||
    changed.partySize < booking.partySize ||
    (cancelled && booking.status !== 'cancelled');
  if (!losesSeats) return [];
  const seatsOn = (boatId) =>
    moves || cancelled || boatId !== changed.boatId ? 0 : changed.partySize;
  return booking.aboard
    .map((place) => ({ ...place, seats: seatsOn(place.boatId) }))
    .filter(({ guests, seats, lastLeg }) => guests > seats && lastLeg !== 'back');
}

/**
 * Why a booking cannot become `changed`, or null. `ashoreAt` is when the Owner said that its guests
 * had stepped off, which says nothing about anyone who has boarded since.
 */
export function whyNotChange(booking, changed, ashoreAt) {
  const places = unseatedBy(booking, changed);
  if (places.length === 0) return null;
  const guests = sumBy(places, (place) => place.guests - place.seats);
  if (places.some(({ lastLeg }) => lastLeg === 'out')) {
    const message = `${booking.guestName} is at sea. Change the booking once the boat is back.`;
    return { code: 'at_sea', guests, message };
  }
  if (ashoreAt && ashoreAt >= lastCheckin(booking).checkedInAt) return null;
  const aboard = count(sumBy(places, 'guests'), 'guest');
  const message = `${booking.guestName} has ${aboard} aboard, so ${guests} must step off first.`;
  return { code: 'guests_aboard', guests, message };
}

/** What is logged when a party has stepped off so that its booking can be changed. */
export const stepsAshoreFor = (booking, changed, steppedAt) =>
  unseatedBy(booking, changed).map(({ boatId, seats }) => ({
    boatId,
    bookingId: booking.id,
    stillAboard: seats,
    steppedAt,
    boardingFrom: null,
  }));
