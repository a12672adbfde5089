// Finds the departure that each entry names, or describes the one that is missing.
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import { formatDate, formatTime, formatWhen, wallClock } from '../../time.js';
import { tripName } from '../../words.js';
import { nameKey } from './cells.js';
import { settled } from './entries.js';

const slotOf = ({ activityId, date, time }) => [activityId, date, time].join(' ');

/** Gives a function from a name in the file to an activity, "skip" or nothing. */
function activityFinder(activities, chosen) {
  const inUse = activities.filter((activity) => !activity.retired);
  const known = new Map([...activities, ...inUse].map((each) => [nameKey(each.name), each]));
  if (inUse.length === 1) known.set('', inUse[0]);
  for (const [key, id] of Object.entries(chosen)) {
    const choice = id === 'skip' ? id : activities.find((activity) => activity.id === id);
    if (choice) known.set(key, choice);
  }
  return (key) => known.get(key);
}

/** A trip that was postponed here is still known to a seller by the time that it had. */
function tripFinder(departures, { timeZone }) {
  const starts = departures.flatMap((trip) => [
    { trip, date: trip.date, time: trip.time, rank: trip.cancelled ? 2 : 0 },
    ...(trip.postponedFrom
      ? [{ trip, ...wallClock(trip.postponedFrom, timeZone), rank: trip.cancelled ? 3 : 1 }]
      : []),
  ]);
  const byDate = groupBy(sortBy(starts, 'rank'), 'date');
  return ({ activityId, date, time }) => {
    const fitting = (byDate[date] ?? []).filter(
      (start) =>
        (!time || start.time === time) && (!activityId || start.trip.activityId === activityId),
    );
    return fitting.filter(({ rank }) => rank === fitting[0].rank).map(({ trip }) => trip);
  };
}

/** Gives the `tripIds` that fit, or a `newTrip` that could be added, or `noTrip` to say why neither. */
function locate(wanted, { activity, couldBeAfternoon }, findTrips, company) {
  const found = findTrips(wanted);
  const [trip] = found;
  if (trip && found.every((other) => slotOf(other) === slotOf(trip))) {
    const time = wanted.time ?? trip.time;
    const hasMoved = trip.date !== wanted.date || trip.time !== time;
    const tripNote = hasMoved && `The trip now leaves ${formatWhen(trip, company)}.`;
    return { tripIds: found.map(({ id }) => id), time, tripNote };
  }
  const day = formatDate(wanted.date);
  if (!wanted.time)
    return {
      noTrip: `It has no time, and ${day} has ${found.length ? 'several trips' : 'no trip'}.`,
    };
  const later = `${Number(wanted.time.slice(0, 2)) + 12}${wanted.time.slice(2)}`;
  if (couldBeAfternoon && findTrips({ ...wanted, time: later }).length > 0)
    return {
      noTrip: `Is it the trip at ${formatTime(later, company)}? Write the time with am or pm.`,
    };
  if (!activity) return { noTrip: 'It names no activity. Choose one for it.', needsActivity: true };
  const newTrip = { ...wanted, activityName: activity.name };
  return { newTrip, noTrip: `There is no ${tripName(newTrip, company)}.` };
}

/**
 * Adds to each entry its `slot`, which is the trip as the file gives it, and where that leads.
 * Also gives the activities that the file names, as `{ key, name, activityId, rows }`.
 */
export function locateEntries(entries, { activities, departures, company, chosen }) {
  const findActivity = activityFinder(activities, chosen);
  const findTrips = tripFinder(departures, company);
  const keyOf = memoize(nameKey);
  const places = new Map();
  const named = new Map();

  function withTrip(entry) {
    const key = keyOf(entry.activity);
    const activity = findActivity(key);
    const wanted = { activityId: activity?.id, date: entry.date, time: entry.time };
    const slot = slotOf({ ...wanted, activityId: key && (activity?.id ?? key) });
    if (!places.has(slot)) {
      const isUnknown = key && !activity?.id;
      const unknown = { noTrip: `No activity is called “${entry.activity}”. Choose one for it.` };
      places.set(
        slot,
        isUnknown ? unknown : locate(wanted, { ...entry, activity }, findTrips, company),
      );
    }
    const place = places.get(slot);
    if (entry.status === 'confirmed' && (key || place.needsActivity || '' in chosen)) {
      const activityId = activity === 'skip' ? activity : (activity?.id ?? null);
      if (!named.has(key)) named.set(key, { key, name: entry.activity, activityId, rows: 0 });
      named.get(key).rows++;
    }
    if (activity === 'skip') return settled(entry, 'skipped', 'Its activity is left out.');
    return { ...entry, ...place, slot, activityName: activity?.name ?? entry.activity };
  }

  return {
    entries: entries.map((entry) => (entry.outcome || !entry.date ? entry : withTrip(entry))),
    activities: [...named.values()],
  };
}

/**
 * The departures that would have to be added for some entries, by `newTripKey`. Each has the boats
 * that the file names, or else the activity's default boats, or the company's only boat.
 */
export function missingTrips(entries, { activities, boats }) {
  const active = boats.filter((boat) => boat.active);
  const idByName = new Map(active.map((boat) => [nameKey(boat.name), boat.id]));
  const idsOf = (names) => [...new Set(names)].flatMap((name) => idByName.get(nameKey(name)) ?? []);

  return Object.entries(groupBy(entries, newTripKey)).map(([key, rows]) => {
    const [{ newTrip, meetingPoint, tripBoats }] = rows;
    const { defaultBoatIds } = activities.find(({ id }) => id === newTrip.activityId);
    const usual = active.filter(({ id }) => active.length === 1 || defaultBoatIds.includes(id));
    const named = idsOf([...tripBoats, ...rows.flatMap(({ boat }) => boat ?? [])]);
    const boatIds = named.length > 0 ? [...new Set(named)] : usual.map(({ id }) => id);
    return { ...newTrip, key, boatIds, meetingPoint, private: rows[0].private, rows: rows.length };
  });
}

/** An activity can have two departures at one time, on different boats. */
export const newTripKey = ({ newTrip, tripBoats }) => `${slotOf(newTrip)} ${tripBoats}`;
