import sortBy from 'lodash/sortBy.js';
import { dueWarning } from './dated-items.js';
import { boatOn, isOpen } from '../bookings/seats.js';
import { overlaps } from '../time.js';

export const BOAT_TYPES = ['catamaran', 'fishing', 'speedboat', 'other'];

export const LOGBOOK_PAGE = 20;

export const groundsBoat = (fault) => !fault.canSail && !fault.resolvedAt;

const covers = (span, now) => span.startAt <= now && (span.endAt === null || now < span.endAt);

export const tripsOf = (boatId, departures) =>
  departures.filter((trip) => trip.status !== 'cancelled' && boatOn(trip, boatId));

/** A logged cast-off or return knows better than the timetable. */
function isAtSea(trip, boatId, now) {
  const { lastLeg } = boatOn(trip, boatId);
  return isOpen(trip) && (lastLeg ? lastLeg === 'out' : covers(trip, now));
}

export function boatState(boat, { departures, downtimes }, now) {
  if (!boat.active) return 'inactive';
  if (downtimes.some((down) => down.boatId === boat.id && covers(down, now))) {
    return 'out_of_service';
  }
  const atSea = tripsOf(boat.id, departures).some((trip) => isAtSea(trip, boat.id, now));
  return atSea ? 'on_trip' : 'ready';
}

/** Why a boat cannot take a trip, or null if it is free. A trip not yet saved has no id. */
export function whyNotFree(boat, trip, { departures, downtimes }) {
  if (!boat.active) return 'Inactive';
  const down = downtimes.find((each) => each.boatId === boat.id && overlaps(each, trip));
  if (down) return `Out of service: ${down.reason}`;
  const other = tripsOf(boat.id, departures).find(
    (each) => each.id !== trip.id && overlaps(each, trip),
  );
  return other ? `On ${other.activityName}, ${other.time}–${other.endTime}` : null;
}

/** A boat's open faults and its services and papers that are due. */
export function boatConcerns(boatId, { faults, datedItems }, today) {
  const reported = faults
    .filter((fault) => fault.boatId === boatId && !fault.resolvedAt)
    .map(({ id, canSail, description }) => ({
      id,
      tone: canSail ? 'amber' : 'red',
      text: `${canSail ? 'Fault' : 'Cannot sail'}: ${description}`,
    }));
  const due = datedItems
    .filter((item) => item.boatId === boatId && dueWarning(item, today))
    .map((item) => ({ id: item.id, ...dueWarning(item, today) }));
  return [...reported, ...due];
}

/** The parts of `whole` that none of the busy spans covers. */
export function gapsBetween(busy, whole) {
  const gaps = [];
  let startAt = whole.startAt;
  for (const span of sortBy(
    busy.filter((each) => overlaps(each, whole)),
    'startAt',
  )) {
    if (span.startAt > startAt) gaps.push({ startAt, endAt: span.startAt });
    const endAt = span.endAt ?? whole.endAt;
    if (endAt > startAt) startAt = endAt;
  }
  return startAt < whole.endAt ? [...gaps, { startAt, endAt: whole.endAt }] : gaps;
}
