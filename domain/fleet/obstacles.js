// Whether a boat can take a trip, and why not. Every badge, picker and planner asks here.
import groupBy from 'lodash/groupBy.js';
import { addMinutes, DAY, formatDate, formatHours, formatTimeOf, overlaps } from '../time.js';
import { isLapsedOn } from './dated-items.js';

/**
 * @typedef {object} Fleet All that is known about a company's boats around some trips.
 * @property {object[]} boats
 * @property {object[]} departures At least those that overlap the trips in question.
 * @property {object[]} downtimes
 * @property {object[]} faults
 * @property {object[]} datedItems
 * @property {object[]} atSea The open sailings.
 * @property {object} company
 * @property {string} now
 *
 * @typedef {object} Obstacle
 * @property {string} code
 * @property {string} message
 * @property {boolean} blocks If false it is a warning: the boat is not suggested, but can be chosen.
 */

/** A downtime that is over stops nothing, so a trip that it held up can sail late. */
export const isOver = ({ endAt }, now) => endAt !== null && endAt <= now;

const indexes = new WeakMap();

/** A planner asks about thousands of trips, so a fleet's facts are sorted by boat only once. */
function factsOf(boatId, fleet) {
  if (!indexes.has(fleet)) indexes.set(fleet, new Map());
  const index = indexes.get(fleet);
  if (index.has(boatId)) return index.get(boatId);

  const own = (list) => list.filter((each) => each.boatId === boatId);
  const trips = fleet.departures.filter(
    (trip) => trip.status !== 'cancelled' && own(trip.boats).length > 0,
  );
  const facts = {
    boat: fleet.boats.find(({ id }) => id === boatId),
    tripsByDay: groupBy(trips, dayOf),
    downtimes: own(fleet.downtimes),
    faults: own(fleet.faults).filter((fault) => !fault.canSail && !fault.resolvedAt),
    papers: own(fleet.datedItems),
    sailings: own(fleet.atSea),
  };
  index.set(boatId, facts);
  return facts;
}

const dayOf = (trip) => Math.floor(Date.parse(trip.startAt) / DAY);

/** No trip lasts over a day, so only those that start within a day can overlap. */
const tripsAround = (trip, { tripsByDay }) =>
  [-1, 0, 1].flatMap((days) => tripsByDay[dayOf(trip) + days] ?? []);

/** Once a boat is late nobody knows when it will be back, so the whole next day is in doubt. */
const awayUntil = ({ dueAt }, now) => (dueAt > now ? dueAt : addMinutes(now, 24 * 60));

/**
 * Every Obstacle, the gravest first.
 * @param {{id?: string, startAt: string, endAt: string, endDate: string}} trip
 * @param {Fleet} fleet
 */
export function boatObstacles(boatId, trip, fleet) {
  const { company, now } = fleet;
  const facts = factsOf(boatId, fleet);
  const block = (code, message, more) => ({ code, message, blocks: true, ...more });
  const warn = (code, message) => ({ code, message, blocks: false });
  return [
    ...(facts.boat?.active === false ? [block('boat_inactive', 'Inactive')] : []),
    ...facts.downtimes
      .filter((downtime) => overlaps(downtime, trip) && !isOver(downtime, now))
      .map(({ reason }) => block('boat_out_of_service', `Out of service: ${reason}`)),
    ...tripsAround(trip, facts)
      .filter((other) => other.id !== trip.id && overlaps(other, trip))
      .map((other) =>
        block('boat_busy', `On ${other.activityName}, ${formatHours(other, company)}`, {
          departureId: other.id,
        }),
      ),
    ...facts.faults.map(({ description }) => warn('cannot_sail', `Cannot sail: ${description}`)),
    ...facts.sailings
      .filter(
        (sailing) => sailing.departureId !== trip.id && trip.startAt < awayUntil(sailing, now),
      )
      .map(({ dueAt }) =>
        warn('still_at_sea', `Still at sea, due back ${formatTimeOf(dueAt, company)}`),
      ),
    ...facts.papers
      .filter((paper) => isLapsedOn(paper, trip.endDate))
      .map(({ title, dueOn }) =>
        warn('paper_lapsed', `${title} is out of date after ${formatDate(dueOn)}`),
      ),
  ];
}

/** The gravest Obstacle, or null if the boat is free. */
export const boatObstacle = (boatId, trip, fleet) => boatObstacles(boatId, trip, fleet)[0] ?? null;
