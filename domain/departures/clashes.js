// Trips that want the same boat at the same time.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { isOpen } from '../bookings/seats.js';
import { addMinutes, overlaps } from '../time.js';

/**
 * Each boat goes to the earliest of the trips that want it. Gives `{ trip, boatId, other }` for
 * every trip that then finds one of its boats on another.
 */
export function clashesAmong(trips) {
  const latest = new Map();
  const clashes = [];
  for (const trip of sortBy(trips, 'startAt')) {
    const taken = trip.boats.find(({ boatId }) => latest.get(boatId)?.endAt > trip.startAt);
    if (taken) clashes.push({ trip, boatId: taken.boatId, other: latest.get(taken.boatId) });
    else for (const { boatId } of trip.boats) latest.set(boatId, trip);
  }
  return clashes;
}

/**
 * The ids of the `others` that must shift by the same minutes to make room for the `moved` trips:
 * those that they run into, those that these then run into, and so on.
 */
export function pushedAlong(moved, others, minutes) {
  const onDate = groupBy(others.filter(isOpen), 'date');
  const pushed = new Set();
  const pushing = [...moved];
  for (const trip of pushing) {
    const sharesBoat = ({ boatId }) => trip.boats.some((boat) => boat.boatId === boatId);
    for (const other of [trip.date, trip.endDate].flatMap((date) => onDate[date] ?? [])) {
      if (pushed.has(other.id) || !overlaps(trip, other) || !other.boats.some(sharesBoat)) continue;
      pushed.add(other.id);
      const [startAt, endAt] = [other.startAt, other.endAt].map((at) => addMinutes(at, minutes));
      pushing.push({ ...other, startAt, endAt });
    }
  }
  return [...pushed];
}
