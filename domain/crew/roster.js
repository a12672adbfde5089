import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { minutesOf, weekdayOf } from '../time.js';

export const STAFF_ROLES = ['captain', 'deckhand'];
export const ROLES = ['owner', ...STAFF_ROLES];

export const isOwner = (member) => member.role === 'owner';
export const canSkipper = (member) => member.role !== 'deckhand';
export const crewOf = (boat) => [boat.captainId, ...boat.deckhandIds].filter(Boolean);

/** A rota by person: each member with their days off, certificates and duties, under their id. */
export function buildRoster({ members, unavailability, certificates, departures }) {
  const daysOff = groupBy(unavailability, 'memberId');
  const papers = groupBy(certificates, 'memberId');
  const roster = new Map(
    members.map((member) => [
      member.id,
      {
        ...member,
        daysOff: daysOff[member.id] ?? [],
        certificates: papers[member.id] ?? [],
        duties: [],
      },
    ]),
  );
  for (const trip of departures.filter(({ status }) => status !== 'cancelled')) {
    for (const boat of trip.boats) {
      for (const id of crewOf(boat)) roster.get(id)?.duties.push({ trip, boat });
    }
  }
  return roster;
}

export const activePeople = (roster) => [...roster.values()].filter((person) => person.active);

/** Marked absences and the regular day off. One with no times lasts the whole day. */
export function absencesOn(person, date) {
  const marked = person.daysOff.filter((absence) => absence.date === date);
  const regular = person.weeklyDaysOff.includes(weekdayOf(date));
  return regular ? [...marked, { date, note: 'Regular day off' }] : marked;
}

export const absenceHours = ({ fromTime, toTime }) =>
  fromTime ? `${fromTime}–${toTime}` : 'all day';

/** A trip's hours count towards the date on which it leaves. */
export const minutesWorked = (person, { from, to }) =>
  sumBy(person.duties, ({ trip }) => (trip.date >= from && trip.date <= to ? minutesOf(trip) : 0));
