import { isLapsedOn } from '../fleet/dated-items.js';
import {
  absenceHours,
  absencesOn,
  canSkipper,
  crewOf,
  datesOf,
  dutiesOn,
  isOnePerson,
} from './roster.js';
import { isOpen } from '../bookings/seats.js';
import { formatDate, formatDay, formatHours, overlaps } from '../time.js';

export const absentDuring = (trip, { date, fromTime, toTime }) =>
  `${date} ${fromTime ?? '00:00'}` < `${trip.endDate} ${trip.endTime}` &&
  `${trip.date} ${trip.time}` < `${date} ${toTime ?? '24:00'}`;

const DESCRIBE = {
  cannot_skipper: () => 'is a deckhand and cannot skipper',
  unavailable: (absence, company) =>
    `is unavailable on ${formatDay(absence.date)}, ${absenceHours(absence, company)}` +
    (absence.note ? ` (${absence.note})` : ''),
  overlap: ({ trip, boat }, company) =>
    `is also on ${boat.name} for ${trip.activityName}, ${formatHours(trip, company)}`,
  certificate: (item) => `has a certificate that expired ${formatDate(item.dueOn)} (${item.title})`,
};

/** All that speaks against one person holding one place. Wording waits until someone reads it. */
export function obstacles(person, { trip, boat, post }) {
  const dates = datesOf(trip);
  const elsewhere = (duty) => duty.trip.id !== trip.id || duty.boat.boatId !== boat.boatId;
  const as = (kind) => (cause) => ({ kind, cause });
  return [
    ...(post === 'captain' && !canSkipper(person) ? [{ kind: 'cannot_skipper' }] : []),
    ...dates
      .flatMap((date) => absencesOn(person, date))
      .filter((absence) => absentDuring(trip, absence))
      .map(as('unavailable')),
    ...[...new Set(dates.flatMap((date) => dutiesOn(person, date)))]
      .filter((duty) => overlaps(duty.trip, trip) && elsewhere(duty))
      .map(as('overlap')),
    ...person.certificates.filter((item) => isLapsedOn(item, trip.endDate)).map(as('certificate')),
  ];
}

export const personWarnings = (person, place, company) =>
  obstacles(person, place).map(({ kind, cause }) => ({
    kind,
    memberId: person.id,
    message: `${person.name} ${DESCRIBE[kind](cause, company)}`,
  }));

/** Whether a boat has yet to sail a trip, and can. Only then has it places to fill. */
export const needsCrew = ({ trip, boat }) =>
  isOpen(trip) && boat.active && !boat.outOfService && !boat.lastLeg;

/** Every crew warning for one boat on one trip. Those about a person carry a memberId. */
export function crewWarnings(roster, trip, boat, company) {
  if (!needsCrew({ trip, boat })) return [];
  const crew = crewOf(boat);
  const warnings = crew
    .filter((id) => roster.has(id))
    .flatMap((id) => {
      const post = id === boat.captainId ? 'captain' : 'deckhand';
      return personWarnings(roster.get(id), { trip, boat, post }, company);
    });
  const ownerSkippers = !boat.captainId && isOnePerson([...roster.values()]);
  const hands = ownerSkippers ? 1 : crew.length;
  if (!boat.captainId && !ownerSkippers)
    warnings.push({ kind: 'no_captain', message: 'No captain' });
  if (hands < boat.minCrew) {
    warnings.push({ kind: 'short_crew', message: `Short of crew: ${hands} of ${boat.minCrew}` });
  }
  return warnings;
}
