import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { datesBetween, formatHours, minutesOf, weekdayOf } from '../time.js';

export const STAFF_ROLES = ['captain', 'deckhand'];
export const ROLES = ['owner', ...STAFF_ROLES];

export const isOwner = (member) => member.role === 'owner';
export const canSkipper = (member) => member.role !== 'deckhand';
export const crewOf = (boat) => [boat.captainId, ...boat.deckhandIds].filter(Boolean);

export const datesOf = ({ date, endDate }) =>
  date === endDate ? [date] : datesBetween(date, endDate);

/** A duty is one boat of one trip, as `{ trip, boat }`. */
export function addDuty(person, duty) {
  person.duties.push(duty);
  for (const date of datesOf(duty.trip)) (person.dutiesByDate[date] ??= []).push(duty);
}

export const dutiesOn = (person, date) => person.dutiesByDate[date] ?? [];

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
        dutiesByDate: {},
      },
    ]),
  );
  for (const trip of departures.filter(({ status }) => status !== 'cancelled')) {
    for (const boat of trip.boats) {
      for (const id of crewOf(boat)) if (roster.has(id)) addDuty(roster.get(id), { trip, boat });
    }
  }
  return roster;
}

export const activePeople = (roster) => [...roster.values()].filter((person) => person.active);

/** A skipper who is the whole company has no need of a rota. */
export const isOnePerson = (people) => people.filter(({ active }) => active).length === 1;

/** Marked absences and the regular day off. One with no times lasts the whole day. */
export function absencesOn(person, date) {
  const marked = person.daysOff.filter((absence) => absence.date === date);
  const regular = person.weeklyDaysOff.includes(weekdayOf(date));
  return regular ? [...marked, { date, note: 'Regular day off' }] : marked;
}

export const absenceHours = ({ fromTime, toTime }, company) =>
  fromTime ? formatHours({ time: fromTime, endTime: toTime }, company) : 'all day';

/** A trip's hours count towards the date on which it leaves. */
export const minutesWorked = (person, { from, to }) =>
  sumBy(person.duties, ({ trip }) => (trip.date >= from && trip.date <= to ? minutesOf(trip) : 0));
