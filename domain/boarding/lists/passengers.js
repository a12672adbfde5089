// Who is on each boat of a trip, for a port, a rescue service or a clipboard. These lists leave the
// app, so they hold no ticket codes, contact details or notes.
import sumBy from 'lodash/sumBy.js';
import { isWalkUp } from '../../bookings/details.js';
import { boatOn, holdsSeats } from '../../bookings/seats.js';
import { crewOf } from '../../crew/roster.js';
import { formatDate, formatInstant, formatTime } from '../../time.js';
import { count } from '../../words.js';
import { guestsOn, partiesOn, partyStatus, stillToCome } from '../aboard.js';
import { sailingList } from '../manifest.js';
import { boatProblems, heads } from '../problems.js';
import { LEG_NAMES, sailingOf } from '../sailings.js';

/**
 * @typedef {object} PassengerList One sailing, or one boat that is still at the jetty.
 * @property {string} id The sailing's, or else the boat's.
 * @property {string} boatId
 * @property {string} boatName
 * @property {string} trip
 * @property {[label: string, value: string][]} facts
 * @property {{kind: string, tone: string, detail: string}[]} problems
 * @property {{title: string, summary: string, parties: ListedParty[]}[]} groups
 *
 * @typedef {object} ListedParty
 * @property {string} id
 * @property {string} label
 * @property {string|null} name The lead guest's. A walk-up has none.
 * @property {string[]} otherNames
 * @property {number} guests Made up of `adults`, `children` and `infants`, if those are known.
 * @property {number} unnamed
 * @property {string} status
 */

export const youngGuests = ({ children, infants }) =>
  [
    children > 0 && count(children, 'child', 'children'),
    infants > 0 && count(infants, 'infant'),
  ].filter(Boolean);

export const peopleCounted = (headCount) =>
  headCount.guests === null ? 'not counted' : heads(headCount);

function listed(party, guests, status) {
  const {
    id,
    guestName,
    partySize,
    guestNames: otherNames = [],
    children = 0,
    infants = 0,
  } = party;
  const name = isWalkUp(party) ? null : guestName;
  const unnamed = Math.max(0, guests - otherNames.length - (name ? 1 : 0));
  const row = { id, label: guestName, name, otherNames, guests, unnamed, status };
  const young = youngGuests(party);
  // Nobody records which of a party stayed ashore, so all its names are kept and no age is guessed.
  if (guests < partySize && young.length > 0)
    return { ...row, status: `${status}; booked with ${young.join(' and ')}` };
  return { ...row, adults: guests - children - infants, children, infants };
}

function summaryOf(parties) {
  const [guests, adults, children, infants, unnamed] = [
    'guests',
    'adults',
    'children',
    'infants',
    'unnamed',
  ].map((field) => sumBy(parties, field) ?? 0);
  const unknown = guests - adults - children - infants;
  const ages = [
    adults > 0 && count(adults, 'adult'),
    ...youngGuests({ children, infants }),
    unknown > 0 && `${unknown} of unknown age`,
  ].filter(Boolean);
  return `${count(guests, 'guest')} (${ages.join(', ')}), ${unnamed ? `${unnamed} not named` : 'all named'}`;
}

const groupsOf = (byTitle) =>
  Object.entries(byTitle)
    .filter(([, parties]) => parties.length > 0)
    .map(([title, parties]) => ({ title, summary: summaryOf(parties), parties }));

function beforeSailing(manifest, { boatId, name }) {
  const due = (party) =>
    guestsOn(party, boatId) + (party.boatId === boatId ? stillToCome(party) : 0);
  const parties = partiesOn(manifest, boatId)
    .filter(due)
    .map((party) => listed(party, due(party), partyStatus(party, manifest.departure).label));
  return {
    id: boatId,
    boatId,
    boatName: name,
    facts: [[LEG_NAMES.out, 'Not logged']],
    problems: boatProblems(manifest, boatId),
    groups: groupsOf({ 'Expected or aboard': parties }),
  };
}

function ofSailing(manifest, sailing, company) {
  const { id, boatId, boatName, out, back, problems } = sailing;
  const sailed = sailingList(manifest, sailing).map((party) => {
    const { guestsAboard, partySize } = party;
    const status =
      guestsAboard < partySize ? `${guestsAboard} of ${partySize} checked in` : 'Checked in';
    return listed(party, guestsAboard, status);
  });
  // A crew that only counts heads checks nobody in, and these may then be the people aboard.
  const unseen = (sailing.current ? partiesOn(manifest, boatId) : [])
    .filter((party) => holdsSeats(party) && party.guestsAboard === 0)
    .map((party) => listed(party, party.partySize, party.noShow ? 'No-show' : 'Not checked in'));
  const counted = (instant, headCount) =>
    `${formatInstant(instant, company)}, ${peopleCounted(headCount)}`;
  return {
    id,
    boatId,
    boatName,
    facts: [
      [LEG_NAMES.out, out ? counted(sailing.castOffAt, out) : 'Not logged'],
      back
        ? [LEG_NAMES.back, counted(sailing.backAt, back)]
        : ['Due back', formatInstant(sailing.dueAt, company)],
    ],
    problems,
    groups: groupsOf({ 'Checked in': sailed, 'Booked, not checked in': unseen }),
  };
}

/** @returns {PassengerList[]} */
export function passengerLists(manifest, { company, boats, members }) {
  const { departure, sailings } = manifest;
  const trip = `${departure.activityName}, ${formatDate(departure.date)}, ${formatTime(departure.time, company)}`;

  function crewNames(boat) {
    const nameOf = (id) =>
      (members.find((member) => member.id === id)?.name ?? 'Unknown') +
      (id === boat.captainId ? ' (captain)' : '');
    // A company of one person assigns no crew.
    const active = members.filter((member) => member.active);
    const unassigned = active.length === 1 ? active[0].name : 'Not recorded';
    return (boat && crewOf(boat).map(nameOf).join(', ')) || unassigned;
  }

  function withHeading(list) {
    const facts = [
      ['Company', company.name],
      ['Boat', list.boatName],
      ['Registration', boats.find(({ id }) => id === list.boatId)?.registration],
      ['Trip', trip],
      ['Crew', crewNames(boatOn(departure, list.boatId))],
      ...list.facts,
    ];
    return { ...list, trip, facts: facts.filter(([, value]) => value) };
  }

  return [
    ...departure.boats
      .filter(({ boatId }) => !sailingOf(manifest, boatId))
      .map((boat) => beforeSailing(manifest, boat)),
    ...sailings.map((sailing) => ofSailing(manifest, sailing, company)),
  ].map(withHeading);
}
