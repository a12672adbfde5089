// What stays marked on a manifest, and is flagged to the Owner. Each is `{ kind, tone, detail }`.
import { boatOn } from '../bookings/seats.js';
import { addMinutes, formatTimeOf, formatWhen } from '../time.js';
import { count } from '../words.js';
import { sailingOf } from './sailings.js';

// A boat whose guests have all come may leave this early without anything being amiss.
const EARLY_MINUTES = 30;

export const heads = ({ guests, crew }) => `${count(guests, 'guest')} and ${crew} crew`;

export function overload(guests, { name, capacity }) {
  if (!(guests > capacity)) return [];
  const detail = `${count(guests, 'guest')} on ${name}, which has ${count(capacity, 'seat')}`;
  return [{ kind: 'over_capacity', tone: 'red', detail }];
}

export function sailingProblems(sailing, departure) {
  const { boatId, boatName: name, out, back, checkedIn, counts = [] } = sailing;
  // A boat that was made inactive since has no seats on the trip, but had them when it left.
  const capacity = boatOn(departure, boatId)?.capacity || out?.boatCapacity;
  const problems = overload(Math.max(out?.guests ?? 0, checkedIn), { name, capacity });
  if (!out) return problems;
  const left = `${name} left with ${heads(out)}`;

  if (back?.guests === null) {
    const detail = `${left}, and its return was not counted`;
    problems.push({ kind: 'return_not_counted', tone: 'amber', detail });
  } else if (back && (back.guests !== out.guests || back.crew !== out.crew)) {
    const detail = `${left}, and came back with ${back.guests} and ${back.crew}`;
    problems.push({ kind: 'count_differs', tone: 'red', detail });
  }
  // A count remembers its check-ins, so undoing them all after the boat left does not hide a mismatch.
  const hasCheckins = [sailing, ...counts].some((each) => each.checkedIn > 0 && !each.takenBackAt);
  if (hasCheckins && checkedIn !== out.guests) {
    const detail = `${name} cast off with ${count(out.guests, 'guest')}, but has ${checkedIn} checked in`;
    problems.push({ kind: 'checkins_differ', tone: 'amber', detail });
  }
  return problems;
}

export function boatProblems(manifest, boatId) {
  const boat = boatOn(manifest.departure, boatId);
  return sailingOf(manifest, boatId)?.problems ?? (boat ? overload(boat.guestsAboard, boat) : []);
}

/** What a count would be marked with, so that its form can ask before recording it. */
export function countProblems(manifest, boatId, headCount, sailing = sailingOf(manifest, boatId)) {
  const boat = boatOn(manifest.departure, boatId);
  const before = sailing ?? { boatId, boatName: boat?.name, checkedIn: boat?.guestsAboard ?? 0 };
  if (headCount.leg === 'out')
    return sailingProblems({ ...before, out: headCount, back: null }, manifest.departure);
  const problems = sailingProblems({ ...before, back: headCount }, manifest.departure);
  return problems.filter(({ kind }) => kind === 'count_differs');
}

function changeOfPlan({ boatId, castOffAt, round }, { departure, stepsAshore }, company) {
  if (departure.status === 'cancelled') return 'the trip is cancelled';
  if (!boatOn(departure, boatId)) return 'it was taken off the trip';
  const emptied = stepsAshore.findLast((step) => step.boatId === boatId && !step.bookingId);
  if (emptied && !emptied.boardingFrom) return 'its guests were reseated';
  // A boat that turned back and casts off again has plainly heard of its new time.
  const early = !emptied && castOffAt < addMinutes(departure.startAt, -EARLY_MINUTES);
  const moved = round > 0 || (departure.postponedFrom && early);
  return moved && `the trip was moved to ${formatWhen(departure, company)}`;
}

/** For a cast-off whose crew had not heard what the office had done to their trip. */
export function unplannedSailing(sailing, manifest, company) {
  const change = changeOfPlan(sailing, manifest, company);
  if (!change) return null;
  const left = `${sailing.boatName} cast off at ${formatTimeOf(sailing.castOffAt, company)}`;
  return {
    kind: 'unplanned_sailing',
    detail: `${left} with ${heads(sailing.out)}, although ${change}`,
  };
}
