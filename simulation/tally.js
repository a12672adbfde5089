// What really happened at the jetty: who crossed onto which boat, and which boats went out. It is
// kept from what people did, with none of the product's rules, so that it can judge them.
import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';
import sum from 'lodash/sum.js';

/** When something happened, by the true clock and by a device's, which may be half an hour out. */
export function moment(...claimed) {
  const times = [Date.now(), ...claimed.map((at) => new Date(at).getTime())];
  return { from: Math.min(...times), to: Math.max(...times) };
}

const surelyBefore = (first, second) => first.to < second.from;

export function createTally() {
  // One for each time that a boat takes guests for a trip.
  const loads = [];
  const crossings = new Map();
  const sentAshore = new Map();
  let castOffs = 0;

  function loadOf({ departureId, boatId }) {
    const isIt = (load) => load.departureId === departureId && load.boatId === boatId;
    const present = loads.findLast((load) => isIt(load) && !load.ended);
    return present ?? loads[loads.push({ departureId, boatId, emptied: [] }) - 1];
  }

  const sailingsOf = (boatId) =>
    loads.flatMap((load) => (load.boatId === boatId && load.sailing) || []);
  const loadWith = (countId) => loads.find((load) => load.sailing?.countIds.includes(countId));

  function castOff({ id, departureId, boatId, guests }) {
    const forgotten = sailingsOf(boatId).filter((sailing) => sailing.open);
    for (const sailing of forgotten) sailing.open = false;
    const sailing = { departureId, countIds: [id], out: guests, open: true, forgotten };
    sailing.number = ++castOffs;
    loadOf({ departureId, boatId }).sailing = sailing;
  }

  const ON_WRITE = {
    checkIn({ id, bookingId, guests, checkedInAt, replaces, ...place }) {
      crossings.delete(replaces);
      crossings.set(id, { load: loadOf(place), bookingId, guests, ...moment(checkedInAt) });
    },
    undoCheckIn: ({ checkinId }) => crossings.delete(checkinId),
    editBooking({ booking, edits }) {
      if (!edits.ashore) return;
      sentAshore.set(booking.id, moment(edits.ashoreAt, sentAshore.get(booking.id)?.to ?? 0));
    },
    editParty: ({ parts }) => parts.forEach(ON_WRITE.editBooking),
    countHeads(count) {
      if (count.leg === 'out' && !count.corrects) return castOff(count);
      const sailing = count.corrects
        ? loadWith(count.corrects).sailing
        : sailingsOf(count.boatId).find(({ open }) => open);
      sailing.countIds.push(count.id);
      sailing[count.leg] = count.guests;
      if (count.leg === 'back') sailing.open = false;
    },
    closeSailing: ({ boatId }) => sailingsOf(boatId).forEach((sailing) => (sailing.open = false)),
    takeBackLeg({ countIds, leg }) {
      const load = countIds.map(loadWith).find(Boolean);
      if (leg === 'back') return Object.assign(load.sailing, { open: true, back: undefined });
      for (const sailing of load.sailing.forgotten) sailing.open = true;
      load.sailing = undefined;
    },
  };

  const boardedOnce = ({ bookingId, load }) =>
    [...crossings.values()].filter(
      (other) => other.bookingId === bookingId && other.load.departureId === load.departureId,
    ).length === 1;

  // Where wrong clocks leave it open whether a guest boarded before being sent ashore, either is right.
  function stayed(crossing) {
    const { load, bookingId } = crossing;
    if (sentAshore.has(bookingId) && !surelyBefore(sentAshore.get(bookingId), crossing))
      return false;
    if (load.begun && !surelyBefore(load.begun, crossing)) return false;
    if (load.ended && !surelyBefore(crossing, load.ended)) return false;
    if (!load.sailing && (load.postponed || load.ended)) return false;
    const boardedAfter = load.emptied.every((emptied) => surelyBefore(emptied, crossing));
    return boardedAfter || (load.sailing && boardedOnce(crossing));
  }

  return {
    loads,
    loadOf,
    sailingsOf,
    lastSailingOf: (boatId) => maxBy(sailingsOf(boatId), 'number'),

    /** For each write, as the person makes it. */
    note: ({ kind, args }) => ON_WRITE[kind]?.(args),

    /** After turning back, a boat takes its guests aboard afresh. */
    beginAgain(load, when) {
      load.ended = when;
      loadOf(load).begun = when;
    },

    /** How many of each party are surely on a boat, by booking, and how many that is in all. */
    peopleOn(load) {
      const parties = new Map();
      for (const crossing of crossings.values()) {
        const { bookingId, guests } = crossing;
        if (crossing.load === load && stayed(crossing))
          parties.set(bookingId, max([guests, parties.get(bookingId)]));
      }
      return { parties, total: sum([...parties.values()]) };
    },
  };
}
