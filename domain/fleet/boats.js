import sortBy from 'lodash/sortBy.js';
import { isOverdue } from '../boarding/sailings.js';
import { boatOn, isOpen } from '../bookings/seats.js';
import { overlaps, toIso, wallClock } from '../time.js';
import { dueWarning } from './dated-items.js';
import { boatObstacles } from './obstacles.js';

export const BOAT_TYPES = ['catamaran', 'fishing', 'speedboat', 'other'];

export const TRIPS_A_PAGE = 20;

export const tripsOf = (boatId, departures) =>
  departures.filter((trip) => trip.status !== 'cancelled' && boatOn(trip, boatId));

/** "at_sea", "overdue", "ready", or the code of what would keep a boat from leaving this minute. */
export function boatState(boatId, fleet) {
  const { now, company } = fleet;
  const sailing = fleet.atSea.find((each) => each.boatId === boatId);
  if (sailing) return isOverdue(sailing, now) ? 'overdue' : 'at_sea';
  const moment = {
    startAt: now,
    endAt: toIso(Date.parse(now) + 1),
    endDate: wallClock(now, company.timeZone).date,
  };
  // A boat that is back is free, even if its trip's time is not up.
  const departures = tripsOf(boatId, fleet.departures).filter(
    (trip) => isOpen(trip) && !boatOn(trip, boatId).lastLeg,
  );
  const codes = boatObstacles(boatId, moment, { ...fleet, departures }).map(({ code }) => code);
  return codes.find((code) => code !== 'boat_busy') ?? codes[0] ?? 'ready';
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
