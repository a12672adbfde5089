// Where a boat is, worked out from its head counts.
import sortBy from 'lodash/sortBy.js';
import { boatOn, isOpen } from '../bookings/seats.js';
import { addMinutes, minutesOf } from '../time.js';

/**
 * @typedef {object} HeadCount
 * @property {string} id
 * @property {string} boatId
 * @property {'out' | 'back'} leg
 * @property {number} guests
 * @property {number} crew
 * @property {string} countedAt
 * @property {number} checkedIn How many were checked in on the boat at the time.
 * @property {?string} corrects For a recount, a count of the same leg.
 * @property {?string} takenBackAt
 * @property {?string} closedAt On a cast-off whose return was not counted.
 * @property {?string} reopenedAt On a cast-off, when its return was last taken back.
 *
 * @typedef {object} Sailing A boat's way from Cast off to Back ashore.
 * @property {string} id That of its first count.
 * @property {string} boatId
 * @property {?string} castOffAt Null while only its return has reached the server.
 * @property {?string} backAt
 * @property {boolean} open
 * @property {number} round
 * @property {?HeadCount} out The latest count of the cast-off.
 * @property {?HeadCount} back Likewise; with null figures if the return was not counted.
 * @property {HeadCount[]} counts Every figure, oldest first.
 */

export const LEG_NAMES = { out: 'Cast off', back: 'Back ashore' };
export const OVERDUE_MINUTES = 30;

export const hasLeft = (boat) => Boolean(boat.lastLeg);
export const isAtSea = (boat) => boat.lastLeg === 'out';
export const isOverdue = ({ dueAt, backAt }, now) =>
  !backAt && now >= addMinutes(dueAt, OVERDUE_MINUTES);

const dueBack = (castOffAt, departure) => addMinutes(castOffAt, minutesOf(departure));

const isBackEarly = ({ castOffAt, backAt }, departure) =>
  Boolean(castOffAt && backAt) && backAt < dueBack(castOffAt, departure);

export const boatsTurnedBack = (departure) =>
  departure.boats.filter((boat) => isBackEarly(boat, departure));

/** Back from the whole trip, so that a later change to the trip no longer concerns it. */
export const hasFinished = (boat, departure) =>
  boat.lastLeg === 'back' && !isBackEarly(boat, departure);

export const boatsFinished = (departure) =>
  departure.boats.filter((boat) => hasFinished(boat, departure));

/** Every boat that left was in before it was due, and the trip's day is not over. */
function turnedBack(departure, today) {
  const sailed = departure.boats.filter(hasLeft);
  const current = departure.status !== 'cancelled' && today <= departure.endDate;
  return current && sailed.length > 0 && sailed.every((boat) => isBackEarly(boat, departure));
}

export const canReschedule = (departure, today) =>
  isOpen(departure) || turnedBack(departure, today);

/** The code with which postponing or cancelling a trip is refused, or null. */
export function whyNotChangeable(departure, today) {
  if (departure.boats.some(isAtSea)) return 'at_sea';
  return canReschedule(departure, today) ? null : 'departure_closed';
}

/**
 * A boat boards afresh when its trip moves to another day, or moves after the boat turned back.
 * Gives a function from a boat and an instant to its round of boarding: 0 for the present one, 1
 * for the one before, and so on.
 */
export function roundsOf({ departure: { boardingFrom }, stepsAshore }) {
  // A move back to an earlier day overrides the start that an earlier move had set.
  const starts = stepsAshore
    .filter((step) => step.boardingFrom && (step.boatId || step.boardingFrom < boardingFrom))
    .concat({ boardingFrom });
  return (boatId, at) =>
    starts.filter((start) => (start.boatId ?? boatId) === boatId && at < start.boardingFrom).length;
}

/** None if only recounts are left, or a late recount would bring back a leg that was taken back. */
function countsOfLeg(counts, leg) {
  const active = counts.filter((count) => count.leg === leg && !count.takenBackAt);
  return active.some((count) => !count.corrects) ? active : [];
}

/** A boat sails once in a round, so a second count of a leg corrects the first. */
function groupCounts(log) {
  const roundAt = roundsOf(log);
  const groups = [];
  const has = (group, leg) => countsOfLeg(group?.counts ?? [], leg).length > 0;

  function groupFor({ boatId, leg, corrects, countedAt }) {
    const own = groups.filter((group) => group.boatId === boatId);
    const round = roundAt(boatId, countedAt);
    const inRound = own.find((group) => group.round === round);
    const corrected = own.find(({ counts }) => counts.some(({ id }) => id === corrects));
    const stillOut =
      leg === 'back' &&
      !has(inRound, 'out') &&
      own.findLast((group) => has(group, 'out') && !has(group, 'back'));
    const group = corrected || stillOut || inRound || { boatId, round, counts: [] };
    if (!own.includes(group)) groups.push(group);
    return group;
  }

  const inOrder = sortBy(log.headCounts, (count) => Boolean(count.corrects), 'countedAt', 'id');
  for (const count of inOrder) groupFor(count).counts.push(count);
  return groups;
}

const uncountedReturn = (castOff) =>
  castOff && {
    ...castOff,
    leg: 'back',
    guests: null,
    crew: null,
    countedAt: castOff.closedAt,
    memberName: castOff.closedBy,
  };

/** A leg keeps the time of its first count, and has the figures of its last. */
function sailingFrom({ boatId, round, counts: unsorted }, departure) {
  const counts = sortBy(unsorted, 'countedAt', 'id');
  const [outs, backs] = [countsOfLeg(counts, 'out'), countsOfLeg(counts, 'back')];
  const [castOff, arrival] = [outs, backs].map((leg) => leg.find((count) => !count.corrects));
  if (!castOff && !arrival) return [];
  const out = outs.at(-1) ?? null;
  const back = backs.at(-1) ?? uncountedReturn(outs.find((count) => count.closedAt)) ?? null;
  return {
    id: (castOff ?? arrival).id,
    departureId: departure.id,
    boatId,
    boatName: counts[0].boatName,
    castOffAt: castOff?.countedAt ?? null,
    dueAt: castOff ? dueBack(castOff.countedAt, departure) : null,
    backAt: (arrival ?? back)?.countedAt ?? null,
    open: !back,
    round,
    current: !back || round === 0,
    out,
    back,
    counts: counts.map((count) => ({ ...count, superseded: count !== out && count !== back })),
  };
}

/** @returns {Sailing[]} Of a trip's `{ departure, headCounts, stepsAshore }`, earliest first. */
export const sailingsFrom = (log) =>
  log.headCounts.length
    ? groupCounts(log).flatMap((group) => sailingFrom(group, log.departure))
    : [];

/** The sailing that says where a boat is. One that is still open counts, whatever was planned since. */
export function sailingOf({ sailings }, boatId) {
  const current = sailings.filter((sailing) => sailing.boatId === boatId && sailing.current);
  return current.findLast((sailing) => sailing.open) ?? current.at(-1);
}

export function whereabouts(sailing) {
  if (!sailing) return { lastLeg: null, castOffAt: null, backAt: null };
  const { open, castOffAt, backAt } = sailing;
  return { lastLeg: open ? 'out' : 'back', castOffAt, backAt };
}

/** A manifest's rows in the list of boats at sea. */
export const atSeaOn = ({ departure, sailings }) =>
  sailings
    .filter((sailing) => sailing.open)
    .map(({ id, boatId, boatName, out, castOffAt, dueAt }) => {
      const boat = boatOn(departure, boatId);
      return {
        id,
        boatId,
        boatName,
        departureId: departure.id,
        activityName: departure.activityName,
        date: departure.date,
        time: departure.time,
        guests: out.guests,
        crew: out.crew,
        castOffAt,
        dueAt,
        captainId: boat?.captainId ?? null,
        deckhandIds: boat?.deckhandIds ?? [],
        countedBy: out.memberName,
      };
    });

/** Boats at sea as they are listed: the one that is due first leads. */
export const listedAtSea = (rows, now) =>
  sortBy(rows, 'dueAt', 'id').map((row) => ({ ...row, overdue: isOverdue(row, now) }));
